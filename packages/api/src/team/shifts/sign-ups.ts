import { tz } from "@date-fns/tz";
import { isSameDay } from "date-fns";
import { eq, gt, inArray } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { assignee } from "@field/db/schema/team/assignments";
import { member } from "@field/db/schema/team/campaigns";
import { shift, shiftSignUp } from "@field/db/schema/team/shifts";
import { closestLanguage } from "@field/rules/platform/app-languages";
import { HOUR_MS } from "@field/rules/platform/durations";
import { workPath } from "@field/rules/team/work-path";
import type { OpenWork } from "@field/validators/team/assignments";
import type { OfferedShift } from "@field/validators/team/shifts";

import type { RequestContext } from "../../platform/context";
import { refuse } from "../../platform/errors";
import { changed, changedIn, rooms } from "../../platform/live";
import {
  giveWork,
  openWork,
  withoutFinished,
  workOfInvite,
} from "../assignments/member-assignments";
import { isThisMember, lockTeam } from "../members/team";
import { findShifts, loadComingShift, toShift } from "./shift-rows";
import type { ShiftRow } from "./shift-rows";

const MOST_OFFERED = 12;

type Work = OpenWork & { isHeld: boolean };

interface Signer {
  memberId: string;
  language: string;
}

export function signerOf(
  { request }: RequestContext,
  memberId: string,
): Signer {
  return {
    memberId,
    language: closestLanguage(request.headers["accept-language"]),
  };
}

/** All open work, with what this member is assigned marked. */
export async function workAsSeenBy(
  scope: CampaignScope,
  memberId: string,
): Promise<Work[]> {
  const held = await scope.db
    .select({ id: assignee.assignmentId })
    .from(assignee)
    .where(ofCampaign(scope, assignee, eq(assignee.memberId, memberId)));
  return (await openWork(scope)).map((work) => ({
    ...work,
    isHeld: held.some(({ id }) => id === work.id),
  }));
}

/** A phone bank for chosen callers, which only an organizer or the shift's link can open to this member. */
export const isBarred = ({ onlyAssignees, isHeld }: Work): boolean =>
  Boolean(onlyAssignees) && !isHeld;

const stillHeld = (scope: CampaignScope, work: Work[]): Promise<Work[]> =>
  withoutFinished(
    scope,
    work.filter(({ isHeld }) => isHeld),
  );

function isOpenTo(row: ShiftRow, open: Work[]): boolean {
  const work = workOfInvite(row.invite, open);
  return !work.length || !work.every(isBarred);
}

async function signedUpIds(
  scope: CampaignScope,
  memberId: string,
): Promise<Set<string>> {
  const rows = await scope.db
    .select({ id: shiftSignUp.shiftId })
    .from(shiftSignUp)
    .where(ofCampaign(scope, shiftSignUp, eq(shiftSignUp.memberId, memberId)));
  return new Set(rows.map(({ id }) => id));
}

/** The next shifts, and any later one that the member has signed up for. */
export async function offerShifts(
  scope: CampaignScope,
  memberId: string,
): Promise<OfferedShift[]> {
  const coming = await findShifts(scope, gt(shift.endsAt, scope.now));
  if (!coming.length) return [];
  const mine = await signedUpIds(scope, memberId);
  const work = await workAsSeenBy(scope, memberId);
  return coming
    .filter((row) => mine.has(row.id) || isOpenTo(row, work))
    .filter((row, place) => mine.has(row.id) || place < MOST_OFFERED)
    .map((row) => ({ ...toShift(row), signedUp: mine.has(row.id) }));
}

export async function signUp(
  scope: CampaignScope,
  id: string,
  signer: Signer,
): Promise<void> {
  await lockTeam(scope);
  const row = await loadComingShift(scope, id);
  if (!isOpenTo(row, await workAsSeenBy(scope, signer.memberId)))
    throw refuse("FORBIDDEN", /* i18n */ "That shift is for chosen callers.");
  await addSignUp(scope, row, signer);
  await giveShiftWork(scope, row, signer.memberId);
}

export async function withdraw(
  scope: CampaignScope,
  id: string,
  memberId: string,
): Promise<void> {
  await loadComingShift(scope, id);
  await dropSignUps(scope, memberId, [id]);
}

/** Someone who holds one of its turfs gets no second until that is finished. */
export async function giveShiftWork(
  scope: CampaignScope,
  row: ShiftRow,
  memberId: string,
): Promise<void> {
  if (row.invite.assignmentIds === null) {
    await scope.db
      .update(member)
      .set({ joinsEveryPhoneBank: true })
      .where(isThisMember(scope, memberId));
    return changedIn(scope, rooms.member(memberId), "assignments");
  }
  const work = workOfInvite(row.invite, await workAsSeenBy(scope, memberId));
  const hasTurf = (await stillHeld(scope, work)).some(
    ({ kind }) => kind === "canvass",
  );
  await giveWork(
    scope,
    memberId,
    work
      .filter((one) => !isBarred(one) && !(hasTurf && one.kind === "canvass"))
      .map(({ id }) => id),
  );
}

async function addSignUp(
  scope: CampaignScope,
  { campaignId, id, revision }: ShiftRow,
  signer: Signer,
): Promise<void> {
  await scope.db
    .insert(shiftSignUp)
    .values({ ...signer, campaignId, shiftId: id, knownRevision: revision })
    .onConflictDoNothing();
  changed(scope, "shifts");
}

function isToday({ startsAt, timeZone }: ShiftRow, now: Date): boolean {
  return (
    +startsAt - +now < HOUR_MS || isSameDay(startsAt, now, { in: tz(timeZone) })
  );
}

/** The date that an invite's link stands for: today's, else one that the member is down for, else the next. */
export async function shiftOfInvite(
  scope: CampaignScope,
  inviteId: string,
  memberId?: string,
): Promise<(ShiftRow & { signedUp: boolean }) | undefined> {
  const coming = await findShifts(
    scope,
    eq(shift.inviteId, inviteId),
    gt(shift.endsAt, scope.now),
  );
  if (!coming[0]) return undefined;
  const mine = memberId ? await signedUpIds(scope, memberId) : new Set();
  const row =
    coming.find((one) => isToday(one, scope.now) || mine.has(one.id)) ??
    coming[0];
  return { ...row, signedUp: mine.has(row.id) };
}

/** They have finished the turf that they held, perhaps since signing up. */
async function needsNextTurf(
  scope: CampaignScope,
  row: ShiftRow,
  memberId: string,
): Promise<boolean> {
  const turfs = workOfInvite(
    row.invite,
    await workAsSeenBy(scope, memberId),
  ).filter(({ kind, isHeld }) => kind === "canvass" && isHeld);
  return turfs.length > 0 && !(await stillHeld(scope, turfs)).length;
}

export async function signUpByLink(
  scope: CampaignScope,
  inviteId: string,
  signer: Signer,
): Promise<void> {
  const row = await shiftOfInvite(scope, inviteId, signer.memberId);
  if (!row) return;
  if (row.signedUp && !(await needsNextTurf(scope, row, signer.memberId)))
    return;
  await addSignUp(scope, row, signer);
  await giveShiftWork(scope, row, signer.memberId);
}

/** On its day, the screen of a shift's one piece of work, or Home to choose among several. */
export async function pathOnTheDay(
  scope: CampaignScope,
  row: ShiftRow,
  memberId: string,
): Promise<string | undefined> {
  // A look-up changes nothing, so the next turf comes by joining again.
  if (!isToday(row, scope.now) || (await needsNextTurf(scope, row, memberId)))
    return undefined;
  const work = workOfInvite(row.invite, await workAsSeenBy(scope, memberId));
  const [only, another] =
    row.invite.assignmentIds === null ? work : await stillHeld(scope, work);
  return only && !another ? workPath(only) : "/";
}

export async function moveSignUps(
  scope: CampaignScope,
  twinId: string,
  keptId: string,
): Promise<void> {
  const rows = await scope.db
    .delete(shiftSignUp)
    .where(ofCampaign(scope, shiftSignUp, eq(shiftSignUp.memberId, twinId)))
    .returning();
  if (rows.length)
    await scope.db
      .insert(shiftSignUp)
      .values(rows.map((row) => ({ ...row, memberId: keptId })))
      .onConflictDoNothing();
}

export async function leaveComingShifts(
  scope: CampaignScope,
  memberId: string,
): Promise<void> {
  const coming = await findShifts(scope, gt(shift.endsAt, scope.now));
  await dropSignUps(
    scope,
    memberId,
    coming.map(({ id }) => id),
  );
}

async function dropSignUps(
  scope: CampaignScope,
  memberId: string,
  shiftIds: string[],
): Promise<void> {
  await scope.db
    .delete(shiftSignUp)
    .where(
      ofCampaign(
        scope,
        shiftSignUp,
        eq(shiftSignUp.memberId, memberId),
        inArray(shiftSignUp.shiftId, shiftIds),
      ),
    );
}
