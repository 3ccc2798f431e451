import { eq } from "drizzle-orm";

import type { CampaignScope, Queries } from "@field/db";
import { userCampaign } from "@field/db/schema/team/accounts";
import { member } from "@field/db/schema/team/campaigns";

import { withdrawWork } from "../assignments/member-assignments";
import { memberLostAccess } from "../events";
import { deletePhoto } from "./photos";
import { isThisMember } from "./team";

/** Ends a membership: access, work and held calls go, and the history stays. */
export async function retireMember(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  const { db, now } = scope;
  await withdrawWork(scope, memberId);
  await db.delete(userCampaign).where(eq(userCampaign.memberId, memberId));
  await deletePhoto(scope, memberId);
  await memberLostAccess.announce(scope, memberId);
  await db
    .update(member)
    .set({ userId: null, removedAt: now, joinsEveryPhoneBank: false })
    .where(isThisMember(scope, memberId));
}

/** Deletes a code-only account that has no campaign left, which returns its phone to Welcome. */
export async function dropUnusedAccount(
  queries: Queries,
  userId: string | null,
): Promise<void> {
  await queries.sql(
    `delete from auth_user where id = $1 and is_anonymous
       and not exists (select from user_campaign where user_id = $1)
       and not exists (select from removal where user_id = $1)
       and not exists (select from installation_fact where value = $1)`,
    [userId],
  );
}
