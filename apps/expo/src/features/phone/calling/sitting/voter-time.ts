import { isCallingTime } from "@field/rules/phone/calling-hours";
import { activeLocale, t } from "@field/rules/platform/translate";
import type { CallingHours } from "@field/validators/phone/banks";
import { DEFAULT_QUEUE_SETTINGS } from "@field/validators/phone/phone-options";

const SLOT_MS = 30 * 60_000;
const SLOTS_AHEAD = 14 * 48;

const clock = (timeZone: string) =>
  new Intl.DateTimeFormat(activeLocale(), {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
  });

/** "6:30 PM", as the voter's clock shows it. */
export function voterTime(instant: number, timeZone: string): string {
  return clock(timeZone).format(instant);
}

export interface CallBackSlot {
  at: string;
  /** "Today", "Tomorrow" or "Fri, Mar 6", on the voter's calendar. */
  day: string;
  time: string;
}

/**
 * Every half hour of the next two weeks at which the voter may be called. Stepping through
 * instants, and not clock times, keeps each one right across a daylight-saving change.
 */
export function callBackSlots(
  hours: CallingHours | null,
  timeZone: string,
  now: number,
): CallBackSlot[] {
  const times = clock(timeZone);
  const dates = new Intl.DateTimeFormat(activeLocale(), {
    timeZone,
    weekday: "short",
    month: "short",
    day: "numeric",
  });
  const instants = Array.from(
    { length: SLOTS_AHEAD },
    (_, step) => new Date((Math.floor(now / SLOT_MS) + 1 + step) * SLOT_MS),
  );
  const today = dates.format(now);
  const tomorrow = dates.format(
    instants.find((instant) => dates.format(instant) !== today),
  );
  const nearDays = { [today]: t("Today"), [tomorrow]: t("Tomorrow") };
  return instants
    .filter((instant) =>
      isCallingTime(
        hours ?? DEFAULT_QUEUE_SETTINGS.callingHours,
        timeZone,
        instant,
      ),
    )
    .map((instant) => {
      const date = dates.format(instant);
      return {
        at: instant.toISOString(),
        day: nearDays[date] ?? date,
        time: times.format(instant),
      };
    });
}
