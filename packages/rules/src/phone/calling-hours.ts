import type { CallingHours } from "@field/validators/phone/banks";

import { MINUTE_MS } from "../platform/durations";

const DAY_MINUTES = 1_440;

const clocks = new Map<string, Intl.DateTimeFormat>();

function minutesOf(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3, 5));
}

function localMinutes(time: number, timeZone: string): number {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      hour: "2-digit",
      minute: "2-digit",
    });
  clocks.set(timeZone, clock);
  return minutesOf(clock.format(time));
}

/** The next moment at which that zone's clocks show this time of day. */
function nextLocal(timeOfDay: string, timeZone: string, after: Date): Date {
  const start = Math.floor(after.getTime() / MINUTE_MS) * MINUTE_MS;
  const minutesLeft = (time: number): number =>
    (minutesOf(timeOfDay) - localMinutes(time, timeZone) + DAY_MINUTES) %
    DAY_MINUTES;
  const guess = start + (minutesLeft(start) || DAY_MINUTES) * MINUTE_MS;
  // A daylight-saving change on the way leaves the guess an hour early or late.
  const left = minutesLeft(guess);
  const corrected =
    guess + (left > DAY_MINUTES / 2 ? left - DAY_MINUTES : left) * MINUTE_MS;
  return new Date(minutesLeft(corrected) === 0 ? corrected : guess);
}

export function isCallingTime(
  hours: CallingHours | null,
  timeZone: string,
  time: Date,
): boolean {
  if (!hours) return true;
  const minutes = localMinutes(time.getTime(), timeZone);
  return minutes >= minutesOf(hours.from) && minutes < minutesOf(hours.until);
}

/** The first moment, from `time` on, at which a voter in that zone may be called. */
export function nextCallingTime(
  hours: CallingHours | null,
  timeZone: string,
  time: Date,
): Date {
  return !hours || isCallingTime(hours, timeZone, time)
    ? time
    : nextLocal(hours.from, timeZone, time);
}

export function callingHoursEnd(
  hours: CallingHours | null,
  timeZone: string,
  time: Date,
): Date | null {
  return hours && nextLocal(hours.until, timeZone, time);
}
