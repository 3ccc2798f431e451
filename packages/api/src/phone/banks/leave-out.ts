import { and, ne } from "drizzle-orm";
import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { phoneAssignment } from "@field/db/schema/phone/banks";
import type { LeaveOutGroup } from "@field/validators/phone/phone-options";
import { traitSql } from "@field/validators/platform/outcomes";

import type { Transact } from "../../platform/services";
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
  transact: Transact,
  { id, leaveOut }: Pick<AssignmentRow, "id" | "leaveOut">,
  ordinals: number[],
): Promise<number[]> {
  let kept = ordinals;
  for (const group of leaveOut)
    if (kept.length)
      kept = difference(
        kept,
        await transact((scope) => GROUP_MEMBERS[group](scope, id)),
      );
  return kept;
}
