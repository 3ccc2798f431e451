import type { Option } from "~/components/ui";
import { formatTime } from "~/lib/format";

const STEP_MINUTES = 30;
const DAY_MINUTES = 24 * 60;
const DAYS_AHEAD = 60;

/** A time on the device's clock: so many days after `today`, so many minutes into that day. */
export function timeOn(today: Date, days: number, minutes: number): Date {
  return new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate() + days,
    0,
    minutes,
  );
}

export function dayOptions(today: Date): Option<number>[] {
  return Array.from({ length: DAYS_AHEAD }, (_, days) => ({
    value: days,
    label:
      ["Today", "Tomorrow"][days] ??
      timeOn(today, days, 0).toLocaleDateString("en-US", {
        weekday: "short",
        month: "short",
        day: "numeric",
      }),
  }));
}

/** The half hours from one minute of the day to another, both included. */
export function timeOptions(
  from = 0,
  to = DAY_MINUTES - STEP_MINUTES,
): Option<number>[] {
  return Array.from({ length: (to - from) / STEP_MINUTES + 1 }, (_, step) => {
    const value = from + step * STEP_MINUTES;
    // A day with no clock change, so that every half hour exists.
    return { value, label: formatTime(new Date(2026, 0, 1, 0, value)) };
  });
}

/** The half hour that is under way, in minutes. */
export function currentStep(now: Date): number {
  return (
    Math.floor((now.getHours() * 60 + now.getMinutes()) / STEP_MINUTES) *
    STEP_MINUTES
  );
}
