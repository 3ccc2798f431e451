import type { MarkedDoor, MarkedStop } from "@field/rules/doors/door-status";
import { stillThere } from "@field/rules/doors/door-status";
import {
  addressCase,
  fullName,
  nameCase,
} from "@field/rules/platform/name-case";
import { plural, t } from "@field/rules/platform/translate";
import type { Door } from "@field/validators/doors/turfs";
import type { VoterCard } from "@field/validators/voters/voters";

import { statusWords } from "./stop-pin";

export function unitName({ unit }: Door): string {
  if (!unit) return t("Main door");
  return /^(#|[a-z]{2,}\.?\s)/i.test(unit)
    ? addressCase(unit)
    : t("Unit {unit}", { unit });
}

/** "Ann, Ben Example": a surname is said once for those in a row who share it. */
export function residentNames(door: MarkedDoor): string {
  const voters = stillThere(door);
  return voters
    .map((voter, position) =>
      voter.lastName === voters[position + 1]?.lastName
        ? nameCase(voter.firstName)
        : fullName(voter),
    )
    .join(", ");
}

export function voterFacts({ age, party }: VoterCard): string {
  return [age, party].filter(Boolean).join(" · ");
}

export function stopSummary({ doors, status }: MarkedStop): string {
  if (doors.length === 1)
    return `${statusWords(status)} · ${residentNames(doors[0]!)}`;
  const knocked = doors.filter((door) => door.status !== "unknocked");
  return plural(
    doors.length,
    "{total} of # unit knocked",
    "{total} of # units knocked",
    { total: knocked.length },
  );
}
