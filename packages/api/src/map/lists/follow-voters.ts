import { arrayContains, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { listRefresh, savedList } from "@field/db/schema/map/lists";

import { mergedOrdinals } from "../../voters";
import type { VoterMerge } from "../../voters";

/** Takes deleted voters out of every saved list, and out of its count. No index need read the lists again, since a deleted voter matches nothing there. */
export async function dropFromLists(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  await scope.sql(
    `update saved_list set (voter_ordinals, count) = (
       select coalesce(array_agg(ordinal), '{}'), count(*) from unnest(voter_ordinals) as ordinal where ordinal <> all ($2))
     where campaign_id = $1 and exists (select from unnest(voter_ordinals) as ordinal where ordinal = any ($2))`,
    [scope.campaignId, ordinals],
  );
  await scope.sql(
    `update list_refresh set earlier_ordinals = array(select unnest(earlier_ordinals) except select unnest($2::int[]) order by 1)
     where campaign_id = $1 and exists (select from unnest(earlier_ordinals) as ordinal where ordinal = any ($2))`,
    [scope.campaignId, ordinals],
  );
}

export async function mergeInLists(
  scope: CampaignScope,
  merge: VoterMerge,
): Promise<void> {
  const { voterOrdinals, count, revision } = savedList;
  await scope.db
    .update(savedList)
    .set({
      voterOrdinals: mergedOrdinals(voterOrdinals, merge),
      count: sql`${count} - (${arrayContains(voterOrdinals, [merge.kept.ordinal])})::int`,
      revision: sql`${revision} + 1`,
    })
    .where(
      ofCampaign(
        scope,
        savedList,
        arrayContains(voterOrdinals, [merge.gone.ordinal]),
      ),
    );
  const { earlierOrdinals } = listRefresh;
  await scope.db
    .update(listRefresh)
    .set({ earlierOrdinals: mergedOrdinals(earlierOrdinals, merge) })
    .where(
      ofCampaign(
        scope,
        listRefresh,
        arrayContains(earlierOrdinals, [merge.gone.ordinal]),
      ),
    );
}
