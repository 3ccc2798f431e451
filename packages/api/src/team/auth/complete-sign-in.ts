import { eq } from "drizzle-orm";

import { openSession } from "@field/auth";
import type { Queries } from "@field/db";
import { session, user, userCampaign } from "@field/db/schema/team/accounts";
import type { SignedIn } from "@field/validators/team/accounts";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { identify, userWithToken } from "../../platform/identify";
import type { SignedInUser } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { handOverMember } from "../members/hand-over-member";
import { describeAccount } from "./describe-account";
import { claimFirstAccount, passOnFirstAccount } from "./first-account";

/**
 * Ends a sign-in by email, Apple or Google. A code-only session that comes with it is adding an email, and its
 * memberships move to the account. An account that is in use may be someone else's, so that waits for `mergeAccounts`.
 */
export async function completeSignIn(
  context: RequestContext,
  userId: string,
): Promise<SignedIn> {
  const { services, request } = context;
  const { database } = services;
  const earlier = await identify(context);
  const isAdding =
    earlier !== undefined &&
    (await describeAccount(database, earlier.id)).codeOnly;
  const merged = isAdding && !(await isInUse(database, userId));
  const { token } = await openSession(database, services.now(), userId, {
    userAgent: request.headers["user-agent"],
  });
  if (merged) await moveAccount(services, earlier, userId);
  if (!isAdding) await claimFirstAccount(database, userId);
  return { token, merged };
}

/** For someone who holds the tokens of two accounts, and has said that both are theirs. */
export async function mergeAccounts(
  services: Services,
  from: SignedInUser,
  intoToken: string,
): Promise<void> {
  const into = await userWithToken(services, intoToken);
  if (!into)
    throw refuse(
      "BAD_REQUEST",
      /* i18n */ "That sign-in has ended. Try again.",
    );
  if (into.id === from.id) return;
  if (!(await describeAccount(services.database, from.id)).codeOnly)
    throw refuse(
      "CONFLICT",
      /* i18n */ "An account that has its own sign-in cannot be merged into another.",
    );
  await moveAccount(services, from, into.id);
}

async function isInUse({ db }: Queries, userId: string): Promise<boolean> {
  const signs =
    (await db.$count(userCampaign, eq(userCampaign.userId, userId))) +
    (await db.$count(session, eq(session.userId, userId)));
  return signs > 0;
}

async function moveAccount(
  services: Services,
  from: SignedInUser,
  toUserId: string,
): Promise<void> {
  const { database } = services;
  for (const { campaignId, id } of from.memberships)
    await transactIn(
      services,
      campaignId,
    )((scope) => handOverMember(scope, id, toUserId, "existing"));
  await passOnFirstAccount(database, from.id, toUserId);
  // Its sessions end with it: whoever else holds one has not proved the email.
  await database.db.delete(user).where(eq(user.id, from.id));
}
