import { and, eq, inArray, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { followUp } from "@field/db/schema/contacts/follow-ups";
import { invite } from "@field/db/schema/team/invites";
import type {
  FollowUp,
  FollowUpChange,
} from "@field/validators/contacts/follow-ups";

import { found, refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { changedIn, rooms } from "../../platform/live";
import { currentMember, notify, revokeUnused } from "../../team";
import { CALL_ID } from "../attempts/call-id";
import { FEED } from "./feed-source";
import { readFollowUps } from "./read-feed";

// A conversation's follow-up is also found by the id of any of its captures.
const LOCK = `
  select id from follow_up
  where campaign_id = $1 and id = coalesce((select ${CALL_ID} from attempt a where campaign_id = $1 and id = $2), $2)
  for update`;

export const isFollowUp = (
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined =>
  and(eq(followUp.campaignId, campaignId), eq(followUp.id, id));

const isOwnedBy = (
  { campaignId }: CampaignScope,
  memberId: string,
): SQL | undefined =>
  and(eq(followUp.campaignId, campaignId), eq(followUp.ownerId, memberId));

/** A follow-up that the member may act on, as an admin or as its owner, or a 404. */
export async function lockFollowUp(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<FollowUp> {
  const [locked] = await scope.sql<{ id: string }>(LOCK, [
    scope.campaignId,
    id,
  ]);
  const rows = await readFollowUps(scope, `${FEED} and f.id = $2`, [
    scope.campaignId,
    found(locked, "follow-up").id,
  ]);
  return found(
    rows.find(
      ({ ownerId }) => member.role === "admin" || ownerId === member.id,
    ),
    "follow-up",
  );
}

/** Changes only what is given, and tells a new owner. */
export async function updateFollowUp(
  scope: CampaignScope,
  member: Membership,
  { id, ownerId, dueOn, done }: FollowUpChange,
): Promise<void> {
  const before = await lockFollowUp(scope, member, id);
  if (member.role !== "admin" && (ownerId !== undefined || dueOn))
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "Only an admin sets a follow-up's owner or due date.",
    );
  if (ownerId) found(await currentMember(scope, { id: ownerId }), "member");
  const doneAt = done ? scope.now : null;
  await scope.db
    .update(followUp)
    .set({ ownerId, dueOn, doneAt: done === undefined ? undefined : doneAt })
    .where(isFollowUp(scope, before.id));
  for (const owner of [before.ownerId, ownerId])
    if (owner) changedIn(scope, rooms.member(owner), "followUps");
  if (ownerId && ownerId !== before.ownerId && ownerId !== member.id)
    await notify(scope, [ownerId], {
      text: /* i18n */ `A follow-up is yours: ${before.title}`,
      path: "/my-follow-ups",
    });
}

export async function moveFollowUps(
  scope: CampaignScope,
  fromId: string,
  toId: string,
): Promise<void> {
  await scope.db
    .update(followUp)
    .set({ ownerId: toId })
    .where(isOwnedBy(scope, fromId));
}

/** Leaves a departing member's open follow-ups without an owner, so that none looks taken care of, and ends the invites that they made for them. */
export async function releaseFollowUps(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  const made = scope.db
    .select({ id: followUp.inviteId })
    .from(followUp)
    .where(eq(followUp.campaignId, scope.campaignId));
  await revokeUnused(
    scope,
    and(eq(invite.createdBy, memberId), inArray(invite.id, made)),
  );
  await scope.db
    .update(followUp)
    .set({ ownerId: null })
    .where(and(isOwnedBy(scope, memberId), isNull(followUp.doneAt)));
}
