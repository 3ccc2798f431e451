import { and, desc, eq, gte, lte } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { streetCounty, streetEdge } from "@field/db/schema/voters/streets";
import type { Bounds } from "@field/rules/platform/bounds";
import type { DrawnStreet } from "@field/validators/voters/streets";

import { isLoaded } from "./street-book";

/** Each block that reaches into the bounds, once, with the major roads first. */
export function streetsInBounds(
  { db, campaignId }: CampaignScope,
  [west, south, east, north]: Bounds,
  { majorOnly, limit }: { majorOnly?: boolean; limit: number },
): Promise<DrawnStreet[]> {
  return db
    .select({
      name: streetEdge.name,
      major: streetEdge.major,
      line: streetEdge.line,
    })
    .from(streetEdge)
    .innerJoin(streetCounty, isLoaded)
    .where(
      and(
        eq(streetEdge.campaignId, campaignId),
        eq(streetEdge.drawn, true),
        majorOnly ? eq(streetEdge.major, true) : undefined,
        lte(streetEdge.south, north),
        gte(streetEdge.north, south),
        lte(streetEdge.west, east),
        gte(streetEdge.east, west),
      ),
    )
    .orderBy(desc(streetEdge.major))
    .limit(limit);
}
