import { and, ne } from "drizzle-orm";
import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import { hasTrait, traitSql } from "@field/validators/platform/outcomes";

import type { StoredAttempt } from "../../contacts";
import { recountEntries, reviseQueue } from "../queue/note-entries";
import { writeEntries } from "../queue/write-entries";
import type { Batch } from "../queue/write-entries";
import { findAssignments, queuedOrdinals } from "./load-assignment";
import type { AssignmentRow } from "./load-assignment";

/** Looking up more voters than this takes longer than reading everyone. */
const FEW_VOTERS = 5_000;

const CONTACT_GROUPS = {
  reached: `bool_or(${traitSql("conversation")})`,
  // A later conversation or call-back outweighs a refusal.
  refused:
    "max(captured_at) filter (where outcome = 'refused') = max(captured_at)",
};

/** Each group's members, by calls and doors alike. With `among`, it may leave out everyone else. */
export async function contactGroups(
  { sql, campaignId }: CampaignScope,
  among?: number[],
): Promise<Record<keyof typeof CONTACT_GROUPS, number[]>> {
  const isFew = among && among.length <= FEW_VOTERS;
  const groups = Object.entries(CONTACT_GROUPS);
  const [members] = await sql<Record<keyof typeof CONTACT_GROUPS, number[]>>(
    `select ${groups.map(([name]) => `coalesce(json_agg(voter_ordinal) filter (where ${name}), '[]') as ${name}`).join()} from (
       select voter_ordinal, ${groups.map(([name, rule]) => `${rule} as ${name}`).join()}
       from attempt where campaign_id = $1 and stands and ${traitSql("contact")}
         ${isFew ? "and voter_id = any (array(select id from voter where campaign_id = $1 and ordinal = any ($2)))" : ""}
       group by 1) contacted`,
    isFew ? [campaignId, among] : [campaignId],
  );
  return members!;
}

export function otherOpenBanks(
  scope: CampaignScope,
  id?: string,
): Promise<AssignmentRow[]> {
  return findAssignments(
    scope,
    and(
      ne(phoneAssignment.status, "closed"),
      id ? ne(phoneAssignment.id, id) : undefined,
    ),
  );
}

export async function withoutLeftOut(
  scope: CampaignScope,
  { id, leaveOut }: Pick<AssignmentRow, "id" | "leaveOut">,
  ordinals: number[],
): Promise<number[]> {
  let kept = ordinals;
  const byContact = leaveOut.filter((group) => group !== "in_open_bank");
  if (kept.length && byContact.length) {
    const members = await contactGroups(scope, kept);
    for (const group of byContact) kept = difference(kept, members[group]);
  }
  if (kept.length && leaveOut.includes("in_open_bank"))
    for (const other of await otherOpenBanks(scope, id))
      kept = difference(kept, await queuedOrdinals(scope, other.id));
  return kept;
}

const listedIn = (listId: string): string =>
  `select unnest(voter_ordinals) from saved_list where campaign_id = $1 and id = ${listId}`;

// Only a phone bank that is newer than a result can have left its voter out at the start. One that follows its list needs no help.
const LEFT_OUT = `
  select id, leave_out as "leaveOut",
    array(select unnest($2::int[]) intersect ${listedIn("a.list_id")} except
      select voter_ordinal from queue_entry
      where campaign_id = $1 and assignment_id = a.id and voter_ordinal = any ($2)) as "voterOrdinals",
    array(select unnest($2::int[]) intersect ${listedIn("a.first_list_id")}) as "firstOrdinals"
  from phone_assignment a
  where campaign_id = $1 and status <> 'closed' and leave_out <> '{}' and not follow_list
    and not $2::int[] <@ array(
      select voter_ordinal from queue_entry where campaign_id = $1 and assignment_id = a.id and voter_ordinal = any ($2))
    and created_at >= (select min(captured_at) from attempt where campaign_id = $1 and id = any ($3))`;

/** Gives back their place to voters who were left out for a result that has since been undone or voided. */
export async function readmitLeftOut(
  scope: CampaignScope,
  rejudged: StoredAttempt[],
): Promise<void> {
  const contacts = rejudged.filter(({ outcome }) =>
    hasTrait(outcome, "contact"),
  );
  if (!contacts.length) return;
  const banks = await scope.prepared<
    Pick<AssignmentRow, "id" | "leaveOut"> & Batch
  >(LEFT_OUT, [
    scope.campaignId,
    contacts.map(({ voterOrdinal }) => voterOrdinal),
    contacts.map(({ id }) => id),
  ]);
  for (const bank of banks) {
    const voterOrdinals = await withoutLeftOut(scope, bank, bank.voterOrdinals);
    if (!voterOrdinals.length) continue;
    await reviseQueue(scope, bank.id);
    await writeEntries(scope, bank.id, { ...bank, voterOrdinals });
    await recountEntries(scope, bank.id);
  }
}
