import type { MarkedDoor } from "@field/rules/doors/door-status";
import {
  isSettled,
  markStops,
  stillThere,
} from "@field/rules/doors/door-status";
import { addressCase } from "@field/rules/platform/name-case";
import type { Door, DoorResult, Stop } from "@field/validators/doors/turfs";

import { unitName } from "../canvass";

/** One voter, on paper and in the form that it is typed into. */
export interface SheetLine {
  side: string;
  /** With its unit. */
  address: string;
  door: MarkedDoor;
  voter: Door["voters"][number];
}

export function sheetLines(stops: Stop[], results: DoorResult[]): SheetLine[] {
  return markStops(stops, results).flatMap(({ side = "", address, doors }) =>
    doors.flatMap((door) =>
      door.voters.map((voter) => ({
        side,
        address:
          addressCase(address) + (door.unit ? `, ${unitName(door)}` : ""),
        door,
        voter,
      })),
    ),
  );
}

export function linesToKnock(lines: SheetLine[]): SheetLine[] {
  return lines.filter(
    ({ door, voter }) =>
      !isSettled(door.status) && stillThere(door).includes(voter),
  );
}

/** What is circled for an answer: a to z, then aa and on. */
export function answerLetter(position: number): string {
  return String.fromCharCode(97 + (position % 26)).repeat(
    1 + Math.floor(position / 26),
  );
}
