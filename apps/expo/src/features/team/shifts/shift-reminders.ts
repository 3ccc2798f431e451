import { DAY_MS, HOUR_MS } from "@field/rules/platform/durations";
import type { OfferedShift } from "@field/validators/team/shifts";

import { formatSpan } from "~/lib/format";
import type { Reminder } from "~/platform/twin-types";

/** iOS keeps 64 for an app, which may be in several campaigns. */
const MOST = 20;

/** A day and an hour before each shift that the member has signed up for. */
export function shiftReminders(shifts: OfferedShift[], now: Date): Reminder[] {
  return shifts
    .filter(({ signedUp }) => signedUp)
    .flatMap((shift) =>
      [DAY_MS, HOUR_MS].map((lead) => ({
        id: `${shift.id} ${lead}`,
        title: shift.name,
        body: [formatSpan(shift), shift.place].filter(Boolean).join("\n"),
        at: new Date(Date.parse(shift.start) - lead),
      })),
    )
    .filter(({ at }) => at > now)
    .slice(0, MOST);
}
