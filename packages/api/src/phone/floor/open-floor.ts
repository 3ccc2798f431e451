// Who may see a floor, and what is set for it today.
import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { phoneFloor } from "@field/db/schema/phone/floor";
import type { FloorProgress } from "@field/validators/phone/floor";
import type { PublishedEvent } from "@field/validators/platform/live";

import { refuse } from "../../platform/errors";
import type { Membership } from "../../platform/identify";
import { changedIn, rooms } from "../../platform/live";
import type { Arrival } from "../../team";
import {
  findAssignments,
  isAssignment,
  loadAssignment,
} from "../banks/load-assignment";

type FloorRow = typeof phoneFloor.$inferSelect;

export interface OpenFloor extends Omit<FloorProgress, "today"> {
  id: string;
  captainId: string | null;
  dayStart: Date;
}

// A day turns at 04:00, so that a night across several time zones is never cut in two.
const DAY_START = `select date_trunc('day', $1::timestamptz - interval '4 hours', $2) + interval '4 hours' as start`;

async function readFloor(
  scope: CampaignScope,
  id: string,
): Promise<FloorRow | undefined> {
  const [row] = await scope.db
    .select()
    .from(phoneFloor)
    .where(ofCampaign(scope, phoneFloor, eq(phoneFloor.assignmentId, id)));
  return row;
}

function mayRun({ id, role }: Membership, floor?: FloorRow): boolean {
  return role === "admin" || floor?.captainId === id;
}

/** Refuses anyone but an admin or this phone bank's captain. */
export async function openFloor(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<OpenFloor> {
  const floor = await readFloor(scope, id);
  if (!mayRun(member, floor))
    throw refuse(
      "FORBIDDEN",
      /* i18n */ "You are not the captain of this phone bank.",
    );
  const { name, status, timeZones } = await loadAssignment(scope, id);
  const [zone = "America/Chicago"] = timeZones.toSorted();
  const [day] = await scope.sql<{ start: Date }>(DAY_START, [scope.now, zone]);
  const dayStart = day!.start;
  const {
    goalTarget: target,
    goalMeasure: measure,
    goalSetAt,
    captainId = null,
  } = floor ?? {};
  const hasGoal = target && measure && goalSetAt && goalSetAt >= dayStart;
  return {
    id,
    name,
    status,
    captainId,
    dayStart,
    goal: hasGoal ? { target, measure } : null,
  };
}

export async function greetOrganizer(
  scope: CampaignScope,
  { as, assignmentId: id, member, window }: Arrival,
): Promise<PublishedEvent[] | undefined> {
  if (as !== "floor" || !mayRun(member, await readFloor(scope, id)))
    return undefined;
  if (!(await findAssignments(scope, isAssignment(scope, id))).length)
    return undefined;
  window.join(rooms.floor(id));
  return [];
}

export function floorChanged(scope: CampaignScope, id: string): void {
  changedIn(scope, rooms.floor(id), "floor");
}

export async function saveFloor(
  scope: CampaignScope,
  id: string,
  changes: Partial<FloorRow>,
): Promise<void> {
  await scope.db
    .insert(phoneFloor)
    .values({ ...changes, campaignId: scope.campaignId, assignmentId: id })
    .onConflictDoUpdate({
      target: [phoneFloor.campaignId, phoneFloor.assignmentId],
      set: changes,
    });
  floorChanged(scope, id);
}
