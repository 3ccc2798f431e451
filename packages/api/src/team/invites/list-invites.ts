import { and, desc, eq, isNull } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";
import { codeExpiry, inviteStatus } from "@field/rules/team/invite-status";
import type {
  InviteFigures,
  ListedInvite,
  SharedInvite,
} from "@field/validators/team/invites";

import type { Services } from "../../platform/services";
import { openWork, workOfInvite } from "../assignments/member-assignments";
import { cameBack, firstWorkAt } from "../members/logged-work";
import { findShifts } from "../shifts/shift-rows";
import type { Invite } from "./create-invite";
import { personalCode } from "./invite-codes";
import { linkTo } from "./invite-link";

export function shareInvite(
  services: Services,
  { id, code, role, maxUses, createdAt, expiresAt }: Invite,
): SharedInvite {
  const codeEnd = codeExpiry({ createdAt, expiresAt });
  return {
    id,
    code,
    url: linkTo(services, code),
    role,
    maxUses,
    expiresAt: expiresAt.toISOString(),
    codeExpiresAt: codeEnd < expiresAt ? codeEnd.toISOString() : undefined,
  };
}

/** Every invite, newest first. Return codes are not among them. */
export async function listInvites(
  services: Services,
  scope: CampaignScope,
): Promise<ListedInvite[]> {
  const invites = await scope.db
    .select()
    .from(invite)
    .where(
      and(
        eq(invite.campaignId, scope.campaignId),
        isNull(invite.returningMemberId),
      ),
    )
    .orderBy(desc(invite.createdAt), invite.id);
  const figures = await figuresByInvite(scope);
  const shifts = await findShifts(scope);
  const open = await openWork(scope);
  return invites.map((row) => ({
    ...shareInvite(services, {
      ...row,
      code: row.code ?? personalCode(services.secretKey, row.id),
    }),
    status: inviteStatus(row, scope.now),
    joined: row.uses - (figures.get(row.id)?.twins ?? 0),
    started: figures.get(row.id)?.started ?? 0,
    cameBack: figures.get(row.id)?.cameBack ?? 0,
    shiftName: shifts.find(({ inviteId }) => inviteId === row.id)?.name ?? null,
    medianSeconds: figures.get(row.id)?.medianSeconds ?? null,
    everyPhoneBank: row.assignmentIds === null,
    work: workOfInvite(row, open).map(({ name }) => name),
  }));
}

/** `twins` were merged into someone who used the same invite. */
type Figures = InviteFigures & { id: string; twins: number };

async function figuresByInvite(
  scope: CampaignScope,
): Promise<Map<string, Figures>> {
  const rows = await scope.sql<Figures>(
    `select u.invite_id as id, count(m.merged_into) as twins,
            count(${firstWorkAt("u.member_id")}) as started,
            count(*) filter (where ${cameBack("u.member_id")}) as "cameBack",
            percentile_cont(0.5) within group (order by u.seconds_taken) as "medianSeconds"
     from invite_use u join member m on m.campaign_id = u.campaign_id and m.id = u.member_id
     where u.campaign_id = $1 group by u.campaign_id, u.invite_id`,
    [scope.campaignId],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
