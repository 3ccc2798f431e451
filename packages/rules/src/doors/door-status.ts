import type { Door, DoorResult, Stop } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import {
  DOOR_OUTCOMES,
  outcomesWith,
} from "@field/validators/platform/outcomes";

export type DoorStatus = DoorOutcome | "unknocked";

export interface MarkedDoor extends Door {
  /** Oldest first. */
  results: DoorResult[];
  status: DoorStatus;
}

export interface MarkedStop extends Stop {
  doors: MarkedDoor[];
  status: DoorStatus;
}

/** Of several results at one door, the first of these that is present is shown, so a later Not home never hides a talk. */
const SETTLED: DoorStatus[] = outcomesWith("closesDoor");
const UNSETTLED = DOOR_OUTCOMES.filter((outcome) => !isSettled(outcome));
const DOOR_ORDER: DoorStatus[] = [...SETTLED, ...UNSETTLED];
/** A building shows the work that is left before the work that is done. */
const BUILDING_ORDER: DoorStatus[] = ["unknocked", ...UNSETTLED, ...SETTLED];

/** Whether the door needs no further knock. */
export function isSettled(status: DoorStatus): boolean {
  return SETTLED.includes(status);
}

function firstOf(order: DoorStatus[], present: DoorStatus[]): DoorStatus {
  return order.find((status) => present.includes(status)) ?? "unknocked";
}

/** Gives each door its results, and each door and building its status. */
export function markStops(
  stops: readonly Stop[],
  results: readonly DoorResult[],
): MarkedStop[] {
  const byVoter = new Map<string, DoorResult[]>();
  for (const result of results)
    byVoter.set(result.voterId, [
      ...(byVoter.get(result.voterId) ?? []),
      result,
    ]);

  const markDoor = (door: Door): MarkedDoor => {
    const own = door.voters
      .flatMap(({ id }) => byVoter.get(id) ?? [])
      .sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt));
    const outcomes = own.map(({ outcome }) => outcome);
    return { ...door, results: own, status: firstOf(DOOR_ORDER, outcomes) };
  };
  return stops.map((stop) => {
    const doors = stop.doors.map(markDoor);
    const statuses = doors.map(({ status }) => status);
    return { ...stop, doors, status: firstOf(BUILDING_ORDER, statuses) };
  });
}
