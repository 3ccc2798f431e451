// What a device still holds when its member is removed.
import { and, eq, like, sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";
import { notice } from "@field/db/schema/team/notices";
import { removal } from "@field/db/schema/team/removals";
import { ROLES } from "@field/validators/platform/enums";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { chooseMembership } from "../../platform/identify";
import type { Membership, SignedInUser } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import { userProcedure } from "../../platform/trpc";
import { notifyAdmins } from "../notices/notify";
import { removalsOf } from "./removals";
import { isThisMember } from "./team";

interface Dated {
  capturedAt: string;
}

export const AFTER_REMOVAL =
  /* i18n */ "This was logged after you were removed from the team.";

async function chooseSender(
  { request, services }: RequestContext,
  user: SignedInUser,
): Promise<Membership> {
  const { "x-campaign-id": campaignId, "x-member-id": memberId } =
    request.headers;
  const isNamed = (sender: Membership) =>
    (!campaignId || sender.campaignId === campaignId) &&
    (!memberId || sender.id === memberId);
  if (user.memberships.some(isNamed)) return chooseMembership(user, campaignId);
  const removed = (await removalsOf(services, user.id)).map(
    (each): Membership => ({
      id: each.memberId,
      campaignId: each.campaignId,
      role: "volunteer",
      removal: each,
    }),
  );
  const sender = removed.find(isNamed);
  if (!sender)
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "You are not a member of this campaign.",
    );
  return sender;
}

/** For uploads of captures: from any member, or one who was lately removed. */
export const captureProcedure = userProcedure
  .meta({ access: ROLES })
  .use(async ({ ctx, next }) => {
    const sender = await chooseSender(ctx, ctx.user);
    return next({
      ctx: {
        member: sender,
        transact: transactIn(ctx.services, sender.campaignId),
      },
    });
  });

/** The captures that were made while the sender was on the team. Refuses an upload that has none. */
export function madeAsMember<Capture extends Dated>(
  sender: Membership,
  captures: Capture[],
): Capture[] {
  const until = sender.removal?.removedAt;
  if (!until) return captures;
  const earlier = captures.filter(
    ({ capturedAt }) => new Date(capturedAt) <= until,
  );
  if (!earlier.length) throw refuse("FORBIDDEN", AFTER_REMOVAL);
  return earlier;
}

/** Tells the admins of a removed member's captures, in one notice that covers all that have come in. */
export async function announceIfLate(
  scope: CampaignScope,
  sender: Membership,
  stored: Dated[],
): Promise<void> {
  if (!sender.removal || !stored.length) return;
  const { db, campaignId } = scope;
  const [removed] = await db
    .select()
    .from(member)
    .where(isThisMember(scope, sender.id));
  const earliest = new Date(
    Math.min(...stored.map(({ capturedAt }) => Date.parse(capturedAt))),
  );
  const [late] = await db
    .update(removal)
    .set({ lateSince: sql`least(${removal.lateSince}, ${earliest})` })
    .where(eq(removal.memberId, sender.id))
    .returning({ since: removal.lateSince });
  const text = `Work that ${removed!.displayName} logged before their removal has come in. It counts unless you void it.`;
  const start = `/voids/new?memberId=${sender.id}&since=`;
  await db
    .delete(notice)
    .where(
      and(
        eq(notice.campaignId, campaignId),
        eq(notice.text, text),
        like(notice.path, `${start}%`),
      ),
    );
  await notifyAdmins(scope, {
    text,
    path: start + (late?.since ?? earliest).toISOString(),
  });
}
