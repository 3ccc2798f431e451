import { and, eq, notExists } from "drizzle-orm";

import type { CampaignScope, Queries } from "@field/db";
import { installationFact } from "@field/db/schema/platform/installation";
import { user, userCampaign } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";
import { removal } from "@field/db/schema/team/removals";

import { endWindows, rooms } from "../../platform/live";
import { withdrawWork } from "../assignments/member-assignments";
import { memberLostAccess, memberRetired } from "../events";
import { deletePhoto } from "./photos";
import { isThisMember } from "./team";

/** Ends a membership: access, work, held calls and contact details go, and the history stays. */
export async function retireMember(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  const { db, now } = scope;
  await withdrawWork(scope, memberId);
  await db.delete(userCampaign).where(eq(userCampaign.memberId, memberId));
  endWindows(scope, rooms.member(memberId));
  await deletePhoto(scope, memberId);
  await memberRetired.announce(scope, memberId);
  await memberLostAccess.announce(scope, memberId);
  await db
    .update(member)
    .set({
      userId: null,
      removedAt: now,
      joinsEveryPhoneBank: false,
      mobile: null,
      contactEmail: null,
    })
    .where(isThisMember(scope, memberId));
}

/** Deletes a code-only account that has no campaign left, which returns its phone to Welcome. */
export async function dropUnusedAccount(
  { db }: Queries,
  userId: string | null,
): Promise<void> {
  if (!userId) return;
  await db
    .delete(user)
    .where(
      and(
        eq(user.id, userId),
        user.isAnonymous,
        notExists(
          db.select().from(userCampaign).where(eq(userCampaign.userId, userId)),
        ),
        notExists(db.select().from(removal).where(eq(removal.userId, userId))),
        notExists(
          db
            .select()
            .from(installationFact)
            .where(eq(installationFact.value, userId)),
        ),
      ),
    );
}
