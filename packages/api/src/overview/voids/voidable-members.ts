import type { CampaignScope } from "@field/db";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type { VoidableMember } from "@field/validators/contacts/voids";

import { found } from "../../platform/errors";

const MEMBERS = `
  select id, display_name as "displayName", created_at as "joinedAt", removed_at as "removedAt"
  from member where campaign_id = $1 and merged_into is null`;

const AFTER_MERGES = `${MEMBERS} and id = (select coalesce(merged_into, id) from member where campaign_id = $1 and id = $2)`;

/** Everyone who can have results, by name. Removed members are among them. */
export async function voidableMembers(
  scope: CampaignScope,
): Promise<VoidableMember[]> {
  const members = await scope.sql<VoidableMember>(MEMBERS, [scope.campaignId]);
  return members.sort((a, b) =>
    naturalOrder.compare(a.displayName, b.displayName),
  );
}

/** The member, or the one that they were merged into. */
export async function findMember(
  scope: CampaignScope,
  id: string,
): Promise<VoidableMember> {
  const [member] = await scope.sql<VoidableMember>(AFTER_MERGES, [
    scope.campaignId,
    id,
  ]);
  return found(member, "member");
}

/** Every upload locks this row too, so a void either finds a capture stored or is there to catch it. */
export async function lockMember(
  scope: CampaignScope,
  id: string,
): Promise<VoidableMember> {
  const member = await findMember(scope, id);
  await scope.sql(
    "select from member where campaign_id = $1 and id = $2 for update",
    [scope.campaignId, member.id],
  );
  return member;
}
