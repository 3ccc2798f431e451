import type { SQL } from "drizzle-orm";
import { sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { listRefresh, savedList } from "@field/db/schema/map/lists";

import type { VoterMerge } from "../../voters";

// A list may hold a million voters, so one voter's change neither unnests nor sorts it.

function holdsAny(list: AnyPgColumn, ordinals: number[]): SQL {
  return ordinals.length === 1
    ? sql`${ordinals[0]}::int = any (${list})`
    : sql`exists (select from unnest(${list}) as ordinal where ordinal = any (${sql.param(ordinals)}::int[]))`;
}

function without(list: AnyPgColumn | SQL, ordinals: number[]): SQL {
  return ordinals.length === 1
    ? sql`array_remove(${list}, ${ordinals[0]}::int)`
    : sql`array(select ordinal from unnest(${list}) as ordinal where ordinal <> all (${sql.param(ordinals)}::int[]))`;
}

function merged(list: AnyPgColumn, { kept, gone }: VoterMerge): SQL {
  const upTo = (ordinal: number) => sql`width_bucket(${ordinal}::int, ${list})`;
  return without(
    sql`${list}[:${upTo(kept.ordinal - 1)}] || ${kept.ordinal}::int || ${list}[${upTo(kept.ordinal)} + 1:]`,
    [gone.ordinal],
  );
}

/** Takes deleted voters out of every saved list, and out of its count. No index need read the lists again, since a deleted voter matches nothing there. */
export async function dropFromLists(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  const { voterOrdinals, count } = savedList;
  const staying = without(voterOrdinals, ordinals);
  await scope.db
    .update(savedList)
    .set({
      voterOrdinals: staying,
      count:
        ordinals.length === 1
          ? sql`${count} - 1`
          : sql`cardinality(${staying})`,
    })
    .where(ofCampaign(scope, savedList, holdsAny(voterOrdinals, ordinals)));
  const { earlierOrdinals } = listRefresh;
  await scope.db
    .update(listRefresh)
    .set({ earlierOrdinals: without(earlierOrdinals, ordinals) })
    .where(ofCampaign(scope, listRefresh, holdsAny(earlierOrdinals, ordinals)));
}

export async function mergeInLists(
  scope: CampaignScope,
  merge: VoterMerge,
): Promise<void> {
  const { voterOrdinals, count, revision } = savedList;
  await scope.db
    .update(savedList)
    .set({
      voterOrdinals: merged(voterOrdinals, merge),
      count: sql`${count} - (${holdsAny(voterOrdinals, [merge.kept.ordinal])})::int`,
      revision: sql`${revision} + 1`,
    })
    .where(
      ofCampaign(
        scope,
        savedList,
        holdsAny(voterOrdinals, [merge.gone.ordinal]),
      ),
    );
  const { earlierOrdinals } = listRefresh;
  await scope.db
    .update(listRefresh)
    .set({ earlierOrdinals: merged(earlierOrdinals, merge) })
    .where(
      ofCampaign(
        scope,
        listRefresh,
        holdsAny(earlierOrdinals, [merge.gone.ordinal]),
      ),
    );
}
