import type { Transact } from "../../services";
import { JOIN_VOTER, PRIORITY, VOTER_EXCLUSION } from "./entry-rules";
import { inSlices } from "./in-slices";
import { refreshEntries } from "./refresh-entries";

const ADD_AS_UNTOUCHED = `
  with added as (
    insert into queue_entry (campaign_id, assignment_id, voter_ordinal, priority, phone, time_zone, finished, scored)
    select $1, $2, key.ordinal, ${PRIORITY}, coalesce(v.phone, v.spare_phones[1]), coalesce(v.time_zone, 'UTC'),
           ${VOTER_EXCLUSION}, v.support_score is not null
    from (select (select queue_order from phone_assignment where campaign_id = $1 and id = $2) as queue_order) a
    cross join (select null::int as stated, false as contacted_anywhere, 0 as misses) own
    cross join unnest($3::int[]) as key (ordinal)
    ${JOIN_VOTER}
    returning time_zone)
  update phone_assignment
  set time_zones = array(select time_zone from added union select unnest(time_zones))
  where campaign_id = $1 and id = $2`;

const WITH_HISTORY = `
  select array(
    select voter_ordinal from attempt where campaign_id = $1 and stands
    union
    select entry.voter_ordinal from (
      select phone_dialled as phone from attempt where campaign_id = $1 and stands
      union select phone from do_not_call where campaign_id = $1
      union select phone from phone_hold where campaign_id = $1) known,
    lateral (
      select voter_ordinal from queue_entry
      where campaign_id = $1 and phone = known.phone and assignment_id = $2 offset 0) entry
    order by 1) as ordinals`;

/**
 * Fills a new assignment's queue. Most voters have no history, so all go in the quick way and only the rest are
 * then worked out in full. Nobody may draw from the queue in between.
 */
export async function fillQueue(
  transact: Transact,
  assignmentId: string,
  voterOrdinals: number[],
): Promise<void> {
  const middle = Math.ceil(voterOrdinals.length / 2);
  await Promise.all(
    [voterOrdinals.slice(0, middle), voterOrdinals.slice(middle)].map((half) =>
      inSlices(transact, half, async (scope, slice) => {
        // The commit that opens the assignment takes these to disk with it.
        await scope.sql("set local synchronous_commit = off");
        await scope.prepared(ADD_AS_UNTOUCHED, [
          scope.campaignId,
          assignmentId,
          slice,
        ]);
      }),
    ),
  );
  const [touched] = await transact(
    (scope) =>
      scope.sql<{ ordinals: number[] }>(WITH_HISTORY, [
        scope.campaignId,
        assignmentId,
      ]),
    { keyed: true },
  );
  await inSlices(transact, touched!.ordinals, (scope, ordinals) =>
    refreshEntries(scope, { ordinals, assignmentId }),
  );
}
