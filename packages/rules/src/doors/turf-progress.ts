import type { TurfProgress } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import { isContact } from "../contacts/is-contact";

interface Result<Key> {
  voterId: Key;
  outcome: DoorOutcome;
}

/** Counts distinct voters and doors. Each door is given as its voters; a result about anyone else is ignored. */
export function turfProgress<Key>(
  doors: readonly (readonly Key[])[],
  results: readonly Result<Key>[],
): TurfProgress {
  const having = (counts: (outcome: DoorOutcome) => boolean) => {
    const found = new Set(
      results
        .filter(({ outcome }) => counts(outcome))
        .map(({ voterId }) => voterId),
    );
    return (voter: Key) => found.has(voter);
  };
  const isAttempted = having(() => true);
  const isSettled = having((outcome) => hasTrait(outcome, "closesDoor"));
  const isContacted = having((outcome) => isContact({ outcome }));
  const voters = doors.flat();
  return {
    voters: voters.length,
    contacted: voters.filter(isContacted).length,
    attempted: voters.filter(isAttempted).length,
    doors: doors.length,
    doorsKnocked: doors.filter((door) => door.some(isAttempted)).length,
    doorsDone: doors.filter((door) => door.some(isSettled)).length,
  };
}

/** Every household has a result other than Not home. */
export function isComplete({ doors, doorsDone }: TurfProgress): boolean {
  return doorsDone === doors;
}
