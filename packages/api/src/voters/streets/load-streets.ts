import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";

import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { streetCounty, streetEdge } from "@field/db/schema/voters/streets";
import type { FileEdge } from "@field/geo/streets/read-street-file";
import { streetRoot } from "@field/geo/streets/street-sides";
import { boundsOfPoints } from "@field/rules/platform/bounds";
import type { LoadedStreets } from "@field/validators/voters/streets";

import { parseInWorker } from "../../platform/parsing/parse-in-worker";
import type { Transact } from "../../platform/services";
import { whileCampaignLasts } from "../../platform/while-campaign-lasts";
import { votersPlaced } from "../events";
import { placeZipVoters } from "./place-zip-voters";

/** Adds or replaces one county's streets from a Census ADDRFEAT zip. */
export async function loadStreets(
  transact: Transact,
  zip: Uint8Array,
): Promise<LoadedStreets> {
  const { batches, summary } = parseInWorker("streets", zip);
  const write = whileCampaignLasts(transact);
  const loadId = randomUUID();
  const drawn = new Set<string>();
  const toRow = (
    { blockId, left, right, ...edge }: FileEdge,
    position: number,
  ) => {
    const [west, south, east, north] = boundsOfPoints(edge.line);
    const isFirstOfBlock = !drawn.has(blockId);
    drawn.add(blockId);
    return {
      ...edge,
      loadId,
      position,
      root: streetRoot(edge.name),
      leftRange: left,
      rightRange: right,
      drawn: isFirstOfBlock,
      west,
      south,
      east,
      north,
    };
  };

  let edgeCount = 0;
  for await (const edges of batches) {
    const rows = edges.map((edge) => toRow(edge, edgeCount++));
    await write((scope) =>
      insertRows(
        scope,
        streetEdge,
        rows.map((row) => ({ ...row, campaignId: scope.campaignId })),
      ),
    );
  }
  const county = await summary;
  await write((scope) =>
    switchTo(scope, { fips: county.fips, loadId, edgeCount }),
  );
  const placed = await placeZipVoters(transact);
  if (placed > 0) await votersPlaced.announce(transact);
  return { county, edges: edgeCount, placed };
}

async function switchTo(
  { db, campaignId, now }: CampaignScope,
  load: { fips: string; loadId: string; edgeCount: number },
): Promise<void> {
  const [replaced] = await db
    .delete(streetCounty)
    .where(
      and(
        eq(streetCounty.campaignId, campaignId),
        eq(streetCounty.fips, load.fips),
      ),
    )
    .returning();
  if (replaced)
    await db
      .delete(streetEdge)
      .where(
        and(
          eq(streetEdge.campaignId, campaignId),
          eq(streetEdge.loadId, replaced.loadId),
        ),
      );
  await db
    .insert(streetCounty)
    .values({ ...load, campaignId, loadedAt: now })
    .onConflictDoNothing();
}
