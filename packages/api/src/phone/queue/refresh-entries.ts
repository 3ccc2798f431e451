import { groupBy, sumBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";

import { deriveEntries } from "./derive-entries";
import type { EntryFacts, EntryKey } from "./derive-entries";
import { noteEntries } from "./note-entries";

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
  select key.assignment_id as "assignmentId", key.ordinal, locked.* from (
    select id as assignment_id, ordinal from phone_assignment, unnest($2::int[]) as ordinal
    where campaign_id = $1 and coalesce(id = $3, status <> 'closed' or id = any ($7))
    union
    select entry.* from unnest($4::text[]) as given (phone), lateral (
      select assignment_id, voter_ordinal from queue_entry where campaign_id = $1 and phone = given.phone offset 0) entry
    order by 1, 2) key,
  lateral (
    select phone, on_first_list as "onFirstList", time_zone as "timeZone", language, has_phone as "hasPhone" from queue_entry
    where campaign_id = $1 and assignment_id = key.assignment_id and voter_ordinal = key.ordinal for update) locked`;

/** Brings the entries that a change can have affected up to date, and returns the numbers that they had. */
export async function refreshEntries(
  scope: CampaignScope,
  {
    ordinals = [],
    assignmentId,
    evenIfClosed = [],
    phones = [],
    ending = NO_HOLDS,
  }: Affected,
): Promise<string[]> {
  if (!ordinals.length && !phones.length) return [];
  const keys = await scope.prepared<
    EntryKey & EntryFacts & { phone: string | null }
  >(LOCK, [
    scope.campaignId,
    ordinals,
    assignmentId,
    phones,
    ending.phones,
    ending.memberId,
    evenIfClosed,
  ]);
  await noteChanges(scope, keys, await deriveEntries(scope, keys));
  if (!assignmentId) scope.touchVoters(keys.map(({ ordinal }) => ordinal));
  return keys.flatMap(({ phone }) => phone ?? []);
}

/** Seldom has anything to note, and then costs no round trip. */
async function noteChanges(
  scope: CampaignScope,
  before: EntryFacts[],
  after: EntryFacts[],
): Promise<void> {
  const byAssignment = (entries: EntryFacts[]) =>
    groupBy(entries, ({ assignmentId }) => assignmentId);
  const phones = (entries: EntryFacts[]) =>
    sumBy(entries, ({ hasPhone }) => Number(hasPhone));
  const place = ({ timeZone, language }: EntryFacts) =>
    `${timeZone} ${language}`;
  const earlier = byAssignment(before);
  for (const [id, entries] of Object.entries(byAssignment(after))) {
    const known = new Set(earlier[id]!.map(place));
    const gained = phones(entries) - phones(earlier[id]!);
    if (gained || entries.some((entry) => !known.has(place(entry))))
      await noteEntries(scope, id, entries, gained);
  }
}
