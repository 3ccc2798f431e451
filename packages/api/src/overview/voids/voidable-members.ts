import { eq, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type { VoidableMember } from "@field/validators/contacts/voids";

import { found } from "../../platform/errors";

function unmerged(
  scope: CampaignScope,
  condition?: SQL,
): Promise<VoidableMember[]> {
  return scope.db
    .select({
      id: member.id,
      displayName: member.displayName,
      joinedAt: member.createdAt,
      removedAt: member.removedAt,
    })
    .from(member)
    .where(ofCampaign(scope, member, isNull(member.mergedInto), condition));
}

/** Everyone who can have results, by name. Removed members are among them. */
export async function voidableMembers(
  scope: CampaignScope,
): Promise<VoidableMember[]> {
  const members = await unmerged(scope);
  return members.sort((a, b) =>
    naturalOrder.compare(a.displayName, b.displayName),
  );
}

/** The member, or the one that they were merged into. */
export async function findMember(
  scope: CampaignScope,
  id: string,
): Promise<VoidableMember> {
  const [row] = await scope.db
    .select({ mergedInto: member.mergedInto })
    .from(member)
    .where(ofCampaign(scope, member, eq(member.id, id)));
  const asked = found(row, "member");
  const [voidable] = await unmerged(
    scope,
    eq(member.id, asked.mergedInto ?? id),
  );
  return found(voidable, "member");
}

/** Every upload locks this row too, so a void either finds a capture stored or is there to catch it. */
export async function lockMember(
  scope: CampaignScope,
  id: string,
): Promise<VoidableMember> {
  const voidable = await findMember(scope, id);
  await scope.db
    .select({ id: member.id })
    .from(member)
    .where(ofCampaign(scope, member, eq(member.id, voidable.id)))
    .for("update");
  return voidable;
}
