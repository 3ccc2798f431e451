import { eq } from "drizzle-orm";

import { openSession } from "@field/auth";
import { user } from "@field/db/schema/accounts";

import type { RequestContext } from "../context";
import { identify } from "../identify";
import { handOverMember } from "../members";
import { transactIn } from "../services";
import { describeAccount } from "./describe-account";
import { claimFirstAccount, passOnFirstAccount } from "./first-account";

/** Ends every kind of sign-in. If the request also carries a code-only session, its memberships move to the account. */
export async function completeSignIn(
  context: RequestContext,
  userId: string,
): Promise<{ token: string }> {
  const { services } = context;
  const { database } = services;
  const { token } = await openSession(database, services.now(), userId, {
    userAgent: context.request.headers["user-agent"],
  });
  const earlier = await identify(context);
  if (!earlier || !(await describeAccount(database, earlier.id)).codeOnly) {
    await claimFirstAccount(database, userId);
    return { token };
  }
  for (const { campaignId, id } of earlier.memberships)
    await transactIn(
      services,
      campaignId,
    )((scope) => handOverMember(scope, id, userId, "existing"));
  await passOnFirstAccount(database, earlier.id, userId);
  // Its sessions end with it: whoever else holds one has not proved the email.
  await database.db.delete(user).where(eq(user.id, earlier.id));
  return { token };
}
