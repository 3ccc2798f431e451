import { secretHash } from "@field/auth";
import type { Role } from "@field/validators/platform/enums";

import type { RequestContext } from "./context";
import { refuse } from "./errors";
import type { Services } from "./services";

export interface Membership {
  id: string;
  campaignId: string;
  role: Role;
  /** Only `captureProcedure` lets a removed member through. */
  removal?: { removedAt: Date; assignmentIds: string[] };
}

export interface SignedInUser {
  id: string;
  token: string;
  sessionId: string;
  memberships: Membership[];
}

/** Turns the bearer token into a user and their memberships: one indexed query and no cache, so that removal is immediate. */
export async function identify({
  request,
  services,
}: RequestContext): Promise<SignedInUser | undefined> {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? "",
  )?.[1];
  return token ? userWithToken(services, token) : undefined;
}

export async function userWithToken(
  services: Services,
  token: string,
): Promise<SignedInUser | undefined> {
  const rows = await services.database.prepared<
    { userId: string; sessionId: string } & (Membership | { id: null })
  >(
    `select s.id as "sessionId", s.user_id as "userId", m.member_id as id, m.campaign_id as "campaignId", m.role
     from auth_session s left join user_campaign m on m.user_id = s.user_id
     where s.token_hash = $1 and s.expires_at > $2`,
    [secretHash(token), services.now()],
  );
  if (!rows[0]) return undefined;
  const memberships = rows.flatMap((row) =>
    row.id === null
      ? []
      : [{ id: row.id, campaignId: row.campaignId, role: row.role }],
  );
  return {
    id: rows[0].userId,
    token,
    sessionId: rows[0].sessionId,
    memberships,
  };
}

export function chooseMembership(
  { memberships }: SignedInUser,
  campaignId: string | string[] | undefined,
): Membership {
  if (!campaignId && memberships.length > 1)
    throw refuse(
      "BAD_REQUEST",
      "You are in several campaigns. Name one in the X-Campaign-Id header.",
    );
  const membership = memberships.find(
    (each) => !campaignId || each.campaignId === campaignId,
  );
  if (!membership)
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "You are not a member of this campaign.",
    );
  return membership;
}
