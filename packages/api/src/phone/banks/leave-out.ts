import { and, ne } from "drizzle-orm";
import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { LeaveOutGroup } from "@field/validators/phone/phone-options";
import { hasTrait, traitSql } from "@field/validators/platform/outcomes";

import type { StoredAttempt } from "../../contacts";
import { recountEntries, reviseQueue } from "../queue/note-entries";
import { writeEntries } from "../queue/write-entries";
import type { Batch } from "../queue/write-entries";
import { findAssignments, queuedOrdinals } from "./load-assignment";
import type { AssignmentRow } from "./load-assignment";

async function votersWhose(
  scope: CampaignScope,
  contacts: string,
): Promise<number[]> {
  const [voters] = await scope.sql<{ ordinals: number[] }>(
    `select coalesce(json_agg(voter_ordinal), '[]') as ordinals from (
       select voter_ordinal from attempt where campaign_id = $1 and stands and ${traitSql("contact")}
       group by 1 having ${contacts}) contacted`,
    [scope.campaignId],
  );
  return voters!.ordinals;
}

/** Everyone in each group, by calls and doors alike. `id` is the phone bank that asks, if it exists yet. */
export const GROUP_MEMBERS: Record<
  LeaveOutGroup,
  (scope: CampaignScope, id?: string) => Promise<number[]>
> = {
  reached: (scope) =>
    votersWhose(scope, `bool_or(${traitSql("conversation")})`),
  // A later conversation or call-back outweighs a refusal.
  refused: (scope) =>
    votersWhose(
      scope,
      "max(captured_at) filter (where outcome = 'refused') = max(captured_at)",
    ),
  async in_open_bank(scope, id) {
    const others = await findAssignments(
      scope,
      and(
        ne(phoneAssignment.status, "closed"),
        id ? ne(phoneAssignment.id, id) : undefined,
      ),
    );
    const queues: number[][] = [];
    for (const other of others)
      queues.push(await queuedOrdinals(scope, other.id));
    return queues.flat();
  },
};

export async function withoutLeftOut(
  scope: CampaignScope,
  { id, leaveOut }: Pick<AssignmentRow, "id" | "leaveOut">,
  ordinals: number[],
): Promise<number[]> {
  let kept = ordinals;
  for (const group of leaveOut)
    if (kept.length)
      kept = difference(kept, await GROUP_MEMBERS[group](scope, id));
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
