import type { MarkedStop } from "@field/rules/door-status";
import { addressCase, fullName } from "@field/rules/name-case";
import { counted } from "@field/rules/wording";
import type { Door, DoorVoter } from "@field/validators/turfs";

import { statusWords } from "./stop-pin";

export function unitName({ unit }: Door): string {
  if (!unit) return "Main door";
  return /^(#|[a-z]{2,}\.?\s)/i.test(unit) ? addressCase(unit) : `Unit ${unit}`;
}

export function residentNames({ voters }: Door): string {
  return voters.map(fullName).join(", ");
}

/** "Ada Example, 54, Democratic". */
export function voterLine(voter: DoorVoter): string {
  return [fullName(voter), voter.age, voter.party].filter(Boolean).join(" · ");
}

export function stopSummary({ doors, status }: MarkedStop): string {
  if (doors.length === 1)
    return `${statusWords(status)} · ${residentNames(doors[0]!)}`;
  const knocked = doors.filter((door) => door.status !== "unknocked");
  return `${knocked.length} of ${counted(doors.length, "unit")} knocked`;
}
