import { eq, sql } from "drizzle-orm";
import { uniq } from "es-toolkit";

import { isAnyOf } from "@field/db";
import type { CampaignScope } from "@field/db";
import { user, userCampaign } from "@field/db/schema/team/accounts";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type { RosterMember } from "@field/validators/team/accounts";

import { openWork } from "../assignments/member-assignments";
import { cameBack, cameToShift, firstWorkAt, VISIT_GAP } from "./logged-work";
import { photoPath } from "./photos";

type Row = Pick<
  RosterMember,
  | "id"
  | "userId"
  | "displayName"
  | "role"
  | "mapAppearance"
  | "invite"
  | "calls"
  | "doors"
  | "mobile"
  | "contactEmail"
  | "languages"
  | "shiftsKept"
  | "shiftsMissed"
  | "shiftsAhead"
  | "cameOnce"
> & {
  notTwinOf: string[];
  photoId: string | null;
  joinedAt: Date;
  lastActiveAt: Date;
  joinsEveryPhoneBank: boolean;
  assignmentIds: string[];
};

const SHIFT_RECORDS = `
  select campaign_id, member_id, count(*) filter (where came) as kept,
         count(*) filter (where not came and is_over) as missed, count(*) filter (where not came and not is_over) as ahead
  from (select u.campaign_id, u.member_id, s.ends_at <= $2 as is_over, ${cameToShift("u.member_id")} as came
        from shift_sign_up u join shift s on s.campaign_id = $1 and s.id = u.shift_id
        where u.campaign_id = $1 and s.canceled_at is null offset 0) signed
  group by 1, 2`;

/** Current members, by name. */
export async function readRoster(
  scope: CampaignScope,
): Promise<(RosterMember & Pick<Row, "notTwinOf">)[]> {
  const rows = await scope.sql<Row>(
    `select m.id, m.display_name as "displayName", m.role, p.id as "photoId", m.created_at as "joinedAt",
            m.user_id as "userId", m.map_appearance as "mapAppearance",
            m.joins_every_phone_bank as "joinsEveryPhoneBank",
            greatest(m.created_at, m.last_seen_at, done.latest) as "lastActiveAt",
            coalesce(done.calls, 0) as calls, coalesce(done.doors, 0) as doors,
            m.mobile, m.contact_email as "contactEmail", coalesce(m.languages, '{}') as languages, m.not_twin_of as "notTwinOf",
            coalesce(shifts.kept, 0) as "shiftsKept", coalesce(shifts.missed, 0) as "shiftsMissed", coalesce(shifts.ahead, 0) as "shiftsAhead",
            coalesce(${firstWorkAt("m.id")} + ${VISIT_GAP} < $2 and not ${cameBack("m.id")}, false) as "cameOnce",
            array(select assignment_id from assignee a where a.campaign_id = $1 and a.member_id = m.id) as "assignmentIds",
            (select json_build_object('id', i.id, 'code', i.code)
             from invite_use u join invite i on i.campaign_id = $1 and i.id = u.invite_id
             where u.campaign_id = $1 and u.member_id = m.id order by u.created_at desc limit 1) as invite
     from member m
     left join member_photo p on p.campaign_id = $1 and p.member_id = m.id
     left join (select campaign_id, member_id, max(latest_at) as latest,
                       sum(results) filter (where channel = 'phone') as calls, sum(results) filter (where channel = 'door') as doors
                from member_total where campaign_id = $1 group by 1, 2) done
       on done.campaign_id = m.campaign_id and done.member_id = m.id
     left join (${SHIFT_RECORDS}) shifts on shifts.campaign_id = m.campaign_id and shifts.member_id = m.id
     where m.campaign_id = $1 and m.removed_at is null`,
    [scope.campaignId, scope.now],
  );
  const accounts = await accountsByMember(
    scope,
    rows.map(({ id }) => id),
  );
  const open = await openWork(scope);
  const places = new Map(open.map(({ id }, place) => [id, place]));
  const phoneBanks = open.flatMap(({ kind, onlyAssignees }, place) =>
    kind === "phone" && !onlyAssignees ? place : [],
  );
  return rows
    .map(({ photoId, assignmentIds, joinsEveryPhoneBank, ...row }) => ({
      ...row,
      campaignId: scope.campaignId,
      inviteCode: row.invite?.code ?? null,
      joinsEveryPhoneBank,
      email: accounts.get(row.id)?.email ?? null,
      codeOnly: accounts.get(row.id)?.codeOnly ?? false,
      photoUrl: photoPath(scope.campaignId, photoId),
      joinedAt: row.joinedAt.toISOString(),
      lastActiveAt: row.lastActiveAt.toISOString(),
      work: uniq([
        ...(joinsEveryPhoneBank ? phoneBanks : []),
        ...assignmentIds.flatMap((id) => places.get(id) ?? []),
      ])
        .sort((a, b) => a - b)
        .map((place) => open[place]!.name),
    }))
    .sort((a, b) => naturalOrder.compare(a.displayName, b.displayName));
}

// Its own query, because a sharded database cannot join global tables to a campaign's.
async function accountsByMember(scope: CampaignScope, memberIds: string[]) {
  const rows = await scope.db
    .select({
      id: userCampaign.memberId,
      email: sql<
        string | null
      >`case when ${user.emailVerified} then ${user.email} end`,
      codeOnly: user.isAnonymous,
    })
    .from(userCampaign)
    .innerJoin(user, eq(user.id, userCampaign.userId))
    .where(isAnyOf(userCampaign.memberId, memberIds));
  return new Map(rows.map((row) => [row.id, row]));
}
