import { renewSession } from "@field/auth";
import type { CampaignScope } from "@field/db";
import type { Me, MyMembership } from "@field/validators/team/accounts";

import type { RequestContext } from "../../platform/context";
import type { SignedInUser } from "../../platform/identify";
import { transactIn } from "../../platform/services";
import { describeAccount } from "../auth/describe-account";
import { mayCreateCampaigns } from "../auth/first-account";
import { photoPath } from "../members/photos";
import { removalsOf } from "../members/removals";

const SEEN_EVERY_MS = 5 * 60_000;

/** The app asks this whenever it opens, so it also renews the session and notes the visit. */
export async function readMe(
  { services, request }: RequestContext,
  user: SignedInUser,
): Promise<Me> {
  await renewSession(
    services.database,
    services.now(),
    user.sessionId,
    request.headers["user-agent"],
  );
  const { email, codeOnly } = await describeAccount(services.database, user.id);
  const memberships: MyMembership[] = [];
  for (const { campaignId, id } of user.memberships)
    memberships.push(
      ...(await transactIn(
        services,
        campaignId,
      )((scope) => visitMembership(scope, id))),
    );
  memberships.sort((a, b) => a.campaignName.localeCompare(b.campaignName));
  const removals: Me["removals"] = [];
  for (const { campaignId, memberId } of await removalsOf(services, user.id))
    removals.push(
      ...(await transactIn(
        services,
        campaignId,
      )((scope) => readMembership(scope, memberId))),
    );
  return {
    userId: user.id,
    email,
    codeOnly,
    mayCreateCampaigns: await mayCreateCampaigns(services, user.id),
    memberships,
    removals,
  };
}

async function visitMembership(
  scope: CampaignScope,
  memberId: string,
): Promise<MyMembership[]> {
  const { campaignId, now } = scope;
  await scope.prepared(
    "update member set last_seen_at = $3 where campaign_id = $1 and id = $2 and (last_seen_at is null or last_seen_at < $4)",
    [campaignId, memberId, now, new Date(now.getTime() - SEEN_EVERY_MS)],
  );
  return readMembership(scope, memberId);
}

async function readMembership(
  scope: CampaignScope,
  memberId: string,
): Promise<MyMembership[]> {
  const { campaignId } = scope;
  const rows = await scope.prepared<
    Omit<MyMembership, "photoUrl"> & { photoId: string | null }
  >(
    `select m.campaign_id as "campaignId", m.id as "memberId", m.role, m.display_name as "displayName",
            c.name as "campaignName", c.state as "campaignState", c.is_sample as "isSample",
            p.id as "photoId", m.map_appearance as "mapAppearance", m.languages,
            (select json_agg(id order by created_at) from member
             where campaign_id = $1 and merged_into = $2) as "formerMemberIds"
     from member m join campaign c on c.campaign_id = m.campaign_id
     left join member_photo p on p.campaign_id = m.campaign_id and p.member_id = m.id
     where m.campaign_id = $1 and m.id = $2`,
    [campaignId, memberId],
  );
  return rows.map(({ photoId, ...row }) => ({
    ...row,
    photoUrl: photoPath(campaignId, photoId),
  }));
}
