import { keyedDigest, openCodeOnlyAccount, repeatSession } from "@field/auth";
import type { CampaignScope } from "@field/db";
import { closestLanguage } from "@field/rules/platform/app-languages";
import type { Joined, JoinRequest } from "@field/validators/team/invites";

import type { RequestContext } from "../../platform/context";
import { identify } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import { currentMember, lockTeam, signerOf, signUpByLink } from "../../team";
import { findCode } from "./find-code";
import {
  ensureOpen,
  ensureSamePerson,
  hasUsed,
  loadInvite,
  returningMember,
} from "./offered-invite";
import {
  admitNewcomer,
  readmitReturner,
  widenMembership,
} from "./redeem-invite";
import type { Admitted } from "./redeem-invite";

const REPEAT_MS = 10 * 60_000;

/** The account, its session, the member and their work are made in one transaction, or not at all. */
export async function joinCampaign(
  context: RequestContext,
  request: JoinRequest,
): Promise<Joined> {
  const { services } = context;
  const known = await findCode(context, request);
  const { code, campaignId } = known;
  const user = await identify(context);
  const language = closestLanguage(context.request.headers["accept-language"]);
  const joinRequest =
    request.requestId &&
    keyedDigest(services.secretKey, "join", `${code} ${request.requestId}`);
  return transactIn(
    services,
    campaignId,
  )(async (scope) => {
    await lockTeam(scope);
    const repeated = joinRequest && (await earlierReply(scope, joinRequest));
    if (repeated) return repeated;

    const invite = await loadInvite(scope, known);
    const admitted = async (
      token: string,
      { id, role }: Admitted,
    ): Promise<Joined> => {
      // An admin is only trying the link out.
      if (role !== "admin")
        await signUpByLink(scope, invite.id, signerOf(context, id));
      return { token, campaignId, memberId: id, role };
    };
    const existing = user && (await currentMember(scope, { userId: user.id }));
    if (existing && (await hasUsed(scope, invite, existing)))
      return admitted(user.token, existing);

    ensureOpen(scope, invite);
    const returning = await returningMember(scope, invite);
    if (returning && user)
      ensureSamePerson(returning, existing, request.samePerson);
    const { userId, token } = user
      ? { userId: user.id, token: user.token }
      : await openCodeOnlyAccount(scope, scope.now, {
          joinRequest,
          userAgent: context.request.headers["user-agent"],
        });
    const member = returning
      ? await readmitReturner(scope, invite, returning, userId)
      : existing
        ? await widenMembership(scope, invite, existing)
        : await admitNewcomer(scope, invite, userId, request, language);
    return admitted(token, member);
  });
}

/** Only a session that a join opened is ever repeated, so a request id cannot open someone's whole account. */
async function earlierReply(
  scope: CampaignScope,
  joinRequest: string,
): Promise<Joined | undefined> {
  const { campaignId, now } = scope;
  const session = await repeatSession(
    scope,
    new Date(now.getTime() - REPEAT_MS),
    joinRequest,
  );
  if (!session) return undefined;
  const member = await currentMember(scope, { userId: session.userId });
  return (
    member && {
      token: session.token,
      campaignId,
      memberId: member.id,
      role: member.role,
    }
  );
}
