import { and, eq, inArray } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { streetCounty, streetEdge } from "@field/db/schema/voters/streets";
import type { ParsedAddress } from "@field/geo/address/parse-address";
import type { KnownStreets } from "@field/geo/geocode";
import { rootsOf } from "@field/geo/geocode";
import { sidesByRoot } from "@field/geo/streets/street-sides";
import type { StreetSide } from "@field/geo/streets/street-sides";

import type { Transact } from "../../platform/services";

/** Gives the streets that some addresses may be on. */
export type StreetBook = (addresses: ParsedAddress[]) => Promise<KnownStreets>;

/** About 150 MB. A state's streets do not fit, so a full book starts again. */
const MAX_ENTRIES_KEPT = 300_000;

/** Joins an edge to its county, which leaves out the edges of a load that is unfinished or replaced. */
export const isLoaded = and(
  eq(streetCounty.campaignId, streetEdge.campaignId),
  eq(streetCounty.loadId, streetEdge.loadId),
);

/** Reads a campaign's streets by name as they are asked for, and keeps them for the next batch. */
export async function openStreetBook(transact: Transact): Promise<StreetBook> {
  const loaded = await transact(({ db, campaignId }) =>
    db
      .select({ fips: streetCounty.fips })
      .from(streetCounty)
      .where(eq(streetCounty.campaignId, campaignId)),
  );
  const counties = new Set(loaded.map(({ fips }) => fips));
  let kept = new Map<string, StreetSide[]>();
  let entries = 0;

  return async (addresses) => {
    if (entries > MAX_ENTRIES_KEPT)
      [kept, entries] = [new Map<string, StreetSide[]>(), 0];
    const roots = new Set(counties.size > 0 ? addresses.flatMap(rootsOf) : []);
    const unread = [...roots].filter((root) => !kept.has(root));
    if (unread.length > 0) {
      const edges = await transact((scope) => readEdges(scope, unread));
      const sides = sidesByRoot(edges);
      for (const root of unread) kept.set(root, sides.get(root) ?? []);
      entries += unread.length + edges.length;
    }
    return { counties, sidesOf: (root) => kept.get(root) ?? [] };
  };
}

function readEdges({ db, campaignId }: CampaignScope, roots: string[]) {
  return db
    .select({
      name: streetEdge.name,
      line: streetEdge.line,
      left: streetEdge.leftRange,
      right: streetEdge.rightRange,
    })
    .from(streetEdge)
    .innerJoin(streetCounty, isLoaded)
    .where(
      and(
        eq(streetEdge.campaignId, campaignId),
        inArray(streetEdge.root, roots),
      ),
    )
    .orderBy(streetCounty.fips, streetEdge.position);
}
