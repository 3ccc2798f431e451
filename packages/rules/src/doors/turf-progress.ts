import type { TurfProgress } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

import { isContact } from "../contacts/is-contact";
import { doorStatus, isSettled } from "./door-status";

interface Result<Key> {
  voterId: Key;
  outcome: DoorOutcome;
}

/** Counts distinct voters and doors. Each door is given as its voters; a result about anyone else is ignored. */
export function turfProgress<Key>(
  doors: readonly (readonly Key[])[],
  results: readonly Result<Key>[],
): TurfProgress {
  const logged = new Map<Key, DoorOutcome[]>();
  for (const { voterId, outcome } of results)
    logged.set(voterId, [...(logged.get(voterId) ?? []), outcome]);
  const byDoor = doors.map((door) => door.map((key) => logged.get(key) ?? []));
  const voters = byDoor.flat();
  const statuses = byDoor.map(doorStatus);
  return {
    voters: voters.length,
    contacted: voters.filter((own) =>
      own.some((outcome) => isContact({ outcome })),
    ).length,
    attempted: voters.filter((own) => own.length > 0).length,
    doors: doors.length,
    doorsKnocked: statuses.filter((status) => status !== "unknocked").length,
    doorsDone: statuses.filter(isSettled).length,
  };
}

/** No door needs another knock. */
export function isComplete({ doors, doorsDone }: TurfProgress): boolean {
  return doorsDone === doors;
}
