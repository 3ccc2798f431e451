import type { CampaignScope } from "@field/db";

import type { EntryKey } from "./derive-entries";
import { refreshEntries } from "./refresh-entries";

/** Call after changing or deleting voters, in the same transaction, so that every phone queue follows. */
export async function followVoters(
  scope: CampaignScope,
  ordinals: number[],
): Promise<void> {
  await noteTimeZones(scope, await refreshEntries(scope, { ordinals }));
}

/** Adds these entries' zones to those that their assignments draw from. */
export async function noteTimeZones(
  scope: CampaignScope,
  keys: EntryKey[],
): Promise<void> {
  if (!keys.length) return;
  await scope.prepared(
    `update phone_assignment set time_zones = array(select distinct unnest(time_zones || seen.zones))
     from (
       select key.assignment_id, array_agg(distinct (
         select time_zone from queue_entry
         where campaign_id = $1 and assignment_id = key.assignment_id and voter_ordinal = key.ordinal)) as zones
       from unnest($2::uuid[], $3::int[]) as key (assignment_id, ordinal) group by 1) seen
     where campaign_id = $1 and id = seen.assignment_id and not time_zones @> seen.zones`,
    [
      scope.campaignId,
      keys.map(({ assignmentId }) => assignmentId),
      keys.map(({ ordinal }) => ordinal),
    ],
  );
}
