import type { CampaignScope } from "@field/db";

import { deriveEntries } from "./derive-entries";
import type { EntryKey } from "./derive-entries";

interface Affected {
  /** These voters, in `assignmentId` or else in every assignment that is not closed. With `assignmentId`, call `reviseQueue` too. */
  ordinals?: number[];
  assignmentId?: string;
  /** Assignments whose own results changed, so that a closed one's figures still agree with its report. */
  evenIfClosed?: string[];
  /** Everyone on these numbers, in every assignment. */
  phones?: string[];
  /** Holds to end first. It saves the busiest path, a saved result, a round trip. */
  ending?: { memberId: string; phones: string[] };
}

// A null member would make the delete's condition a constant, which Citus cannot route.
const NO_HOLDS = {
  memberId: "00000000-0000-0000-0000-000000000000",
  phones: [],
};

// Always in the same order, so that two transactions seldom wait on each other in a circle.
const LOCK = `
  with ended as (delete from phone_hold where campaign_id = $1 and phone = any ($5) and member_id = $6)
  select key.assignment_id as "assignmentId", key.ordinal from (
    select id as assignment_id, ordinal from phone_assignment, unnest($2::int[]) as ordinal
    where campaign_id = $1 and coalesce(id = $3, status <> 'closed' or id = any ($7))
    union
    select entry.* from unnest($4::text[]) as given (phone), lateral (
      select assignment_id, voter_ordinal from queue_entry where campaign_id = $1 and phone = given.phone offset 0) entry
    order by 1, 2) key,
  lateral (
    select from queue_entry
    where campaign_id = $1 and assignment_id = key.assignment_id and voter_ordinal = key.ordinal for update) locked`;

/** Brings the entries that a change can have affected up to date, and returns them. */
export async function refreshEntries(
  scope: CampaignScope,
  {
    ordinals = [],
    assignmentId,
    evenIfClosed = [],
    phones = [],
    ending = NO_HOLDS,
  }: Affected,
): Promise<EntryKey[]> {
  if (!ordinals.length && !phones.length) return [];
  const keys = await scope.prepared<EntryKey>(LOCK, [
    scope.campaignId,
    ordinals,
    assignmentId,
    phones,
    ending.phones,
    ending.memberId,
    evenIfClosed,
  ]);
  await deriveEntries(scope, keys);
  if (!assignmentId) scope.touchVoters(keys.map(({ ordinal }) => ordinal));
  return keys;
}

/** Tells the standings of every server process to read the whole queue again. */
export async function reviseQueue(
  scope: CampaignScope,
  assignmentId: string,
): Promise<void> {
  await scope.prepared(
    "update phone_assignment set revision = revision + 1 where campaign_id = $1 and id = $2",
    [scope.campaignId, assignmentId],
  );
}
