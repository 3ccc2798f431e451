import { eq, gt } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { shift } from "@field/db/schema/team/shifts";
import { naturalOrder } from "@field/rules/platform/natural-order";
import { inviteStatus } from "@field/rules/team/invite-status";
import type { ListedShift, ShiftDetail } from "@field/validators/team/shifts";

import type { Services } from "../../platform/services";
import { openWork, workOfInvite } from "../assignments/member-assignments";
import { linkReach, linkTo } from "../invites/invite-link";
import { shareInvite } from "../invites/list-invites";
import { cameToShift, DURING_SHIFT } from "../members/logged-work";
import { findShifts, loadShift, toShift } from "./shift-rows";
import type { ShiftRow } from "./shift-rows";

const TURNOUT = `
  select s.id, count(*) as "signUps", count(*) filter (where ${cameToShift("u.member_id")}) as kept
  from shift s join shift_sign_up u on u.campaign_id = $1 and u.shift_id = s.id
  where s.campaign_id = $1 group by s.id`;

// Those who signed up, and those who did its work without signing up.
const PEOPLE = `
  with s as (select * from shift where campaign_id = $1 and id = $2),
  people as (
    select member_id, true as signed_up from shift_sign_up where campaign_id = $1 and shift_id = $2
    union select a.member_id, false from s, attempt a
      where a.campaign_id = $1 and a.stands and a.captured_at ${DURING_SHIFT}
        and coalesce(a.assignment_id = any ($3::uuid[]), a.channel = 'phone')
    union select g.captured_by, false from s, signature g
      where g.campaign_id = $1 and g.void_ids = '{}' and g.captured_at ${DURING_SHIFT} and g.petition_id = any ($3::uuid[]))
  select m.id as "memberId", m.display_name as "displayName", p.signed_up as "signedUp", ${cameToShift("m.id")} as came
  from s, (select member_id, bool_or(signed_up) as signed_up from people group by 1) p
  join member m on m.campaign_id = $1 and m.id = p.member_id`;

export async function listShifts(
  services: Services,
  scope: CampaignScope,
): Promise<ListedShift[]> {
  const rows = await scope.sql<Pick<ListedShift, "id" | "signUps" | "kept">>(
    TURNOUT,
    [scope.campaignId],
  );
  const turnout = new Map(rows.map((row) => [row.id, row]));
  const open = await openWork(scope);
  const isForAnyone = (row: ShiftRow): boolean =>
    inviteStatus(row.invite, scope.now) === "open" &&
    !workOfInvite(row.invite, open).some(({ onlyAssignees }) => onlyAssignees);
  return (await findShifts(scope)).map((row) => ({
    ...toShift(row),
    isOver: row.endsAt <= scope.now,
    openUrl: isForAnyone(row) ? linkTo(services, row.invite.code) : null,
    signUps: 0,
    kept: 0,
    ...turnout.get(row.id),
  }));
}

export async function readShift(
  services: Services,
  scope: CampaignScope,
  id: string,
): Promise<ShiftDetail> {
  const row = await loadShift(scope, id);
  const { invite } = row;
  const people = await scope.sql<ShiftDetail["people"][number]>(PEOPLE, [
    scope.campaignId,
    id,
    invite.assignmentIds,
  ]);
  const later = await findShifts(
    scope,
    eq(shift.inviteId, invite.id),
    gt(shift.startsAt, row.startsAt),
  );
  return {
    ...toShift(row),
    isOver: row.endsAt <= scope.now,
    laterWeeks: later.length,
    assignmentIds: invite.assignmentIds,
    work: workOfInvite(row.invite, await openWork(scope)).map(
      ({ name }) => name,
    ),
    invite: {
      ...shareInvite(services, invite),
      status: inviteStatus(invite, scope.now),
    },
    reach: linkReach(services.settings),
    people: people.sort((a, b) =>
      naturalOrder.compare(a.displayName, b.displayName),
    ),
  };
}
