import { count, desc, eq, gte, isNotNull, max, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { range } from "es-toolkit";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import { nameCase } from "@field/rules/platform/name-case";
import type { Town } from "@field/validators/map/basemap";

const VOTERS_SAMPLED = 10_000;
/** Fewer are likely a misspelling. */
const FEWEST_VOTERS = 3;

const median = (column: AnyPgColumn) =>
  sql<number>`percentile_cont(0.5) within group (order by ${column})`;

/** The voters' own cities, largest first, each in the middle of its voters. */
export async function findTowns(scope: CampaignScope): Promise<Town[]> {
  const [last] = await scope.db
    .select({ ordinal: max(voter.ordinal) })
    .from(voter)
    .where(ofCampaign(scope, voter));
  const end = (last?.ordinal ?? 0) + 1;
  const sample = range(0, end, Math.ceil(end / VOTERS_SAMPLED));
  const city = sql<string>`upper(${voter.city})`;
  const towns = await scope.db
    .select({ city, lng: median(voter.lng), lat: median(voter.lat) })
    .from(voter)
    .where(
      ofCampaign(
        scope,
        voter,
        isAnyOf(voter.ordinal, sample),
        isNotNull(voter.city),
        eq(voter.active, true),
      ),
    )
    .groupBy(city, voter.state)
    .having(gte(count(), FEWEST_VOTERS))
    .orderBy(desc(count()), city);
  return towns.map(({ city, lng, lat }) => ({
    name: nameCase(city),
    at: [lng, lat],
  }));
}
