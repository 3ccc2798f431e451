import type { Door, DoorResult, Stop } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import {
  DOOR_OUTCOMES,
  hasTrait,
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

const hasLeft = (outcome: DoorOutcome) => hasTrait(outcome, "removesVoter");

/** From the outcomes of each voter at a door. That one of them has left says nothing of the others. */
export function doorStatus(byVoter: readonly DoorOutcome[][]): DoorStatus {
  const isEmpty = byVoter.every((outcomes) => outcomes.some(hasLeft));
  return firstOf(
    DOOR_ORDER,
    byVoter.flat().filter((outcome) => isEmpty || !hasLeft(outcome)),
  );
}

/** Those to ask for: the voters not logged as having left or, if all have, everyone. */
export function stillThere({ voters, results }: MarkedDoor): Door["voters"] {
  const staying = voters.filter(
    ({ id }) =>
      !results.some(
        ({ voterId, outcome }) => voterId === id && hasLeft(outcome),
      ),
  );
  return staying.length ? staying : voters;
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
    const ofEach = door.voters.map(({ id }) => byVoter.get(id) ?? []);
    return {
      ...door,
      results: ofEach
        .flat()
        .sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt)),
      status: doorStatus(
        ofEach.map((own) => own.map(({ outcome }) => outcome)),
      ),
    };
  };
  return stops.map((stop) => {
    const doors = stop.doors.map(markDoor);
    const statuses = doors.map(({ status }) => status);
    return { ...stop, doors, status: firstOf(BUILDING_ORDER, statuses) };
  });
}
