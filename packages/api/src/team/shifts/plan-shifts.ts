import { randomUUID } from "node:crypto";
import { tz } from "@date-fns/tz";
import { addWeeks } from "date-fns";
import { eq, gt, gte, sql } from "drizzle-orm";
import { isEqual } from "es-toolkit";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { invite } from "@field/db/schema/team/invites";
import { shift, shiftSignUp } from "@field/db/schema/team/shifts";
import { DEFAULT_INVITE_USES } from "@field/validators/team/account-options";
import type {
  CreatedShift,
  NewShift,
  ShiftCancellation,
  ShiftChange,
} from "@field/validators/team/shifts";

import { changedIn, rooms } from "../../platform/live";
import type { Services } from "../../platform/services";
import { recordAction } from "../audit/record-action";
import { campaignTimeZone } from "../campaigns/campaign-time-zone";
import { createInvite, requireOpenWork } from "../invites/create-invite";
import { linkTo } from "../invites/invite-link";
import { lockTeam } from "../members/team";
import { notify } from "../notices/notify";
import { findShifts, loadComingShift } from "./shift-rows";
import type { ShiftRow } from "./shift-rows";
import { giveShiftWork } from "./sign-ups";

export async function createShift(
  services: Services,
  scope: CampaignScope,
  actorId: string,
  { name, place, start, end, weeks, assignmentIds, ...given }: NewShift,
): Promise<CreatedShift> {
  const { id: inviteId, code } = await createInvite(
    scope,
    services.secretKey,
    actorId,
    {
      role: "volunteer",
      assignmentIds,
      maxUses: DEFAULT_INVITE_USES * weeks,
    },
  );
  const timeZone = given.timeZone ?? (await campaignTimeZone(scope));
  // By the local clock, so that six o'clock stays six o'clock when the clocks change.
  const inWeek = (instant: string, week: number): Date =>
    new Date(week ? +addWeeks(instant, week, { in: tz(timeZone) }) : instant);
  const rows = Array.from({ length: weeks }, (_, week) => ({
    campaignId: scope.campaignId,
    id: randomUUID(),
    inviteId,
    name,
    place: placeOrHome(place),
    timeZone,
    startsAt: inWeek(start, week),
    endsAt: inWeek(end, week),
  }));
  await scope.db.insert(shift).values(rows);
  await followDates(scope, inviteId);
  return { id: rows[0]!.id, code, url: linkTo(services, code) };
}

/** Changes one date. Its work is shared with its repeats. */
export async function changeShift(
  scope: CampaignScope,
  { id, name, place, start, end, assignmentIds }: ShiftChange,
): Promise<void> {
  await lockTeam(scope);
  const before = await loadComingShift(scope, id);
  const after = {
    ...before,
    place: placeOrHome(place),
    startsAt: new Date(start),
    endsAt: new Date(end),
  };
  const isMoved = !isEqual(before, after);
  await scope.db
    .update(shift)
    .set({
      name,
      place: after.place,
      startsAt: after.startsAt,
      endsAt: after.endsAt,
      revision: before.revision + Number(isMoved),
    })
    .where(ofCampaign(scope, shift, eq(shift.id, id)));
  if (isMoved)
    await notify(scope, await signedUpFor(scope, [before]), {
      text: /* i18n */ `${name} has a new time or place.`,
      path: "/",
    });
  if (!isEqual(before.invite.assignmentIds, assignmentIds ?? null))
    await changeWork(scope, before, assignmentIds ?? null);
  await followDates(scope, before.inviteId);
}

export async function cancelShift(
  scope: CampaignScope,
  actorId: string,
  { id, laterWeeks }: ShiftCancellation,
): Promise<void> {
  await lockTeam(scope);
  const first = await loadComingShift(scope, id);
  const { name, inviteId, startsAt } = first;
  const rows = laterWeeks
    ? await findShifts(
        scope,
        eq(shift.inviteId, inviteId),
        gte(shift.startsAt, startsAt),
      )
    : [first];
  await scope.db
    .update(shift)
    .set({ canceledAt: scope.now, revision: sql`${shift.revision} + 1` })
    .where(ofCampaign(scope, shift, isAnyOf(shift.id, idsOf(rows))));
  await notify(scope, await signedUpFor(scope, rows), {
    text: /* i18n */ `A shift of yours was canceled: ${name}.`,
    path: "/",
  });
  await recordAction(scope, actorId, "deletion", `Canceled the shift ${name}`);
  await followDates(scope, inviteId);
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

const placeOrHome = (place?: string | null): string | null =>
  place?.length ? place : null;

async function signedUpFor(
  scope: CampaignScope,
  shifts: ShiftRow[],
): Promise<string[]> {
  const isOfThese = isAnyOf(shiftSignUp.shiftId, idsOf(shifts));
  return idsOf(
    await scope.db
      .selectDistinct({ id: shiftSignUp.memberId })
      .from(shiftSignUp)
      .where(ofCampaign(scope, shiftSignUp, isOfThese)),
  );
}

async function changeWork(
  scope: CampaignScope,
  { invite: before }: ShiftRow,
  assignmentIds: string[] | null,
): Promise<void> {
  await requireOpenWork(
    scope,
    assignmentIds?.filter((id) => !before.assignmentIds?.includes(id)),
  );
  await scope.db
    .update(invite)
    .set({ assignmentIds })
    .where(ofCampaign(scope, invite, eq(invite.id, before.id)));
  const coming = await findShifts(
    scope,
    eq(shift.inviteId, before.id),
    gt(shift.endsAt, scope.now),
  );
  for (const memberId of await signedUpFor(scope, coming))
    await giveShiftWork(scope, coming[0]!, memberId);
}

/** The link lasts until its last shift ends, and everyone's offers follow. */
async function followDates(
  scope: CampaignScope,
  inviteId: string,
): Promise<void> {
  const last = (await findShifts(scope, eq(shift.inviteId, inviteId))).at(-1);
  await scope.db
    .update(invite)
    .set({ expiresAt: last?.endsAt ?? scope.now })
    .where(ofCampaign(scope, invite, eq(invite.id, inviteId)));
  changedIn(scope, rooms.everyone(scope.campaignId), "shifts");
}
