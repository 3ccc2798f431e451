// What callers tell the floor about themselves.
import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { Mutex } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { floorPresence } from "@field/db/schema/phone/floor";
import { HOUR_MS } from "@field/rules/platform/durations";

import { changedIn, rooms } from "../../platform/live";
import { perServer, transactIn } from "../../platform/services";
import type { Arrival } from "../../team";
import { mayCall, permitted } from "../calling/take-seat";
import { floorChanged } from "./open-floor";

export interface Caller {
  assignmentId: string;
  memberId: string;
}

type Presence = Partial<typeof floorPresence.$inferSelect>;

function isCaller(
  scope: CampaignScope,
  { assignmentId, memberId }: Caller,
  also?: SQL,
): SQL {
  return ofCampaign(
    scope,
    floorPresence,
    eq(floorPresence.assignmentId, assignmentId),
    eq(floorPresence.memberId, memberId),
    also,
  );
}

export async function requireCaller(
  scope: CampaignScope,
  { assignmentId, memberId }: Caller,
): Promise<void> {
  const [row] = await scope.prepared<{ allowed: boolean }>(
    `select ${mayCall("$3")} as allowed from phone_assignment a where campaign_id = $1 and id = $2`,
    [scope.campaignId, assignmentId, memberId],
  );
  permitted(row);
}

export async function savePresence(
  scope: CampaignScope,
  caller: Caller,
  said: Presence,
): Promise<void> {
  const set = { ...said, reportedAt: scope.now, leftAt: null };
  const { campaignId, assignmentId, memberId } = floorPresence;
  await scope.db
    .insert(floorPresence)
    .values({ ...set, ...caller, campaignId: scope.campaignId })
    .onConflictDoUpdate({ target: [campaignId, assignmentId, memberId], set });
  floorChanged(scope, caller.assignmentId);
}

/** A hand raised before this was forgotten, and must not still be up next time. */
export function handsLapseAt({ now }: CampaignScope): Date {
  return new Date(now.getTime() - HOUR_MS);
}

export async function isHandRaised(
  scope: CampaignScope,
  caller: Caller,
): Promise<boolean> {
  const [row] = await scope.db
    .select()
    .from(floorPresence)
    .where(isCaller(scope, caller));
  return !!row?.handRaisedAt && row.handRaisedAt > handsLapseAt(scope);
}

export async function lowerHand(
  scope: CampaignScope,
  caller: Caller,
): Promise<void> {
  await scope.db
    .update(floorPresence)
    .set({ handRaisedAt: null })
    .where(isCaller(scope, caller));
  floorChanged(scope, caller.assignmentId);
  changedIn(scope, rooms.member(caller.memberId), "floor");
}

/** A room that loses its network leaves one caller at a time, so that everyone else's calls go on. */
const departuresOf = perServer(() => new Mutex());

/** Shows a caller as present for as long as this window is connected. */
export async function followPresence(
  scope: CampaignScope,
  { services, assignmentId, member, signal }: Arrival,
): Promise<void> {
  const caller = { assignmentId, memberId: member.id };
  const windowId = randomUUID();
  await savePresence(scope, caller, { windowId });

  const noteLeft = async (later: CampaignScope): Promise<void> => {
    await later.db
      .update(floorPresence)
      .set({ leftAt: later.now })
      .where(isCaller(later, caller, eq(floorPresence.windowId, windowId)));
    floorChanged(later, assignmentId);
  };
  const departures = departuresOf(services);
  signal?.addEventListener("abort", () => {
    departures
      .acquire()
      .then(() => transactIn(services, member.campaignId)(noteLeft))
      .finally(() => departures.release())
      // Their silence soon says the same.
      .catch(() => undefined);
  });
}
