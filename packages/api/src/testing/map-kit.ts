import { randomUUID } from "node:crypto";
import type { Polygon } from "geojson";

import type { InsertedVoter } from "@field/db";
import { insertRows } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import type { Area } from "@field/validators/map/layers";

import { addToTotals } from "../contacts/member-totals/keep-totals";
import type { Caller } from "./caller";
import type { TestCampaign } from "./test-campaign";

/** Squares of a tenth of a degree, side by side: the nth starts at longitude -87 + n / 10. */
export function nthSquare(nth: number, width = 1): Polygon {
  const [west, east] = [(-870 + nth) / 10, (-870 + nth + width) / 10];
  return {
    type: "Polygon",
    coordinates: [
      [
        [west, 30.6],
        [east, 30.6],
        [east, 30.7],
        [west, 30.7],
        [west, 30.6],
      ],
    ],
  };
}

export function inSquare(nth: number): { lng: number; lat: number } {
  return { lng: (-869.5 + nth) / 10, lat: 30.65 };
}

/** Uploads a GeoJSON layer. An area without a `shape` takes the nth square. */
export async function addTestLayer(
  { admin }: { admin: Caller },
  areas: { shape?: Polygon; name: string; city?: string }[],
  fields: Record<string, string> = {},
): Promise<{ id: string; areas: Area[] }> {
  const features = areas.map(({ shape, ...properties }, nth) => ({
    type: "Feature",
    properties,
    geometry: shape ?? nthSquare(nth),
  }));
  const { status, body } = await admin.upload<{ id: string; areas: Area[] }>(
    "/layers",
    {
      name: "areas.geojson",
      content: JSON.stringify({ type: "FeatureCollection", features }),
    },
    { name: "Test areas", kind: "precinct", ...fields },
  );
  if (status !== 200)
    throw new Error(`The layer was refused: ${JSON.stringify(body)}`);
  return body;
}

/** Writes attempts directly, with no assignment behind them. */
export async function addTestAttempts(
  campaign: TestCampaign,
  attempts: ({ voter: InsertedVoter } & Partial<typeof attempt.$inferInsert>)[],
): Promise<void> {
  await campaign.transact(async (scope) => {
    const rows = attempts.map(({ voter, ...given }) => ({
      campaignId: campaign.id,
      id: randomUUID(),
      voterId: voter.id,
      voterOrdinal: voter.ordinal,
      memberId: campaign.admin.memberId,
      assignmentId: campaign.id,
      channel: "phone" as const,
      outcome: "talked" as const,
      stands: true,
      quality: false,
      answers: {},
      notes: "",
      capturedAt: scope.now,
      syncedAt: scope.now,
      ...given,
    }));
    await insertRows(scope, attempt, rows);
    await addToTotals(
      scope,
      rows.filter(({ stands }) => stands),
    );
    scope.touchVoters(rows.map(({ voterOrdinal }) => voterOrdinal));
  });
}
