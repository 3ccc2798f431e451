// A shift's times as its form holds them, on this device's clock.
import { readTypedDate } from "@field/rules/platform/typed-date";
import type { Shift } from "@field/validators/team/invites";

import type { Option } from "~/components/ui";
import { formatTime } from "~/lib/format";

type Span = Pick<Shift, "start" | "end">;

export interface ShiftTimes {
  /** As typed. */
  date: string;
  /** Minutes into the day. */
  from: number;
  until: number;
}

function minutesOf(instant: string): number {
  const time = new Date(instant);
  return time.getHours() * 60 + time.getMinutes();
}

export function timesOf(span?: Span): ShiftTimes {
  return {
    date: new Date(span?.start ?? Date.now()).toLocaleDateString("en-US"),
    from: span ? minutesOf(span.start) : 18 * 60,
    until: span ? minutesOf(span.end) : 20 * 60,
  };
}

/** Null while the date is none. A shift that ends at midnight ends on the next day. */
export function spanOf({ date, from, until }: ShiftTimes): Span | null {
  const day = readTypedDate(date);
  if (!day) return null;
  const at = (minutes: number): string =>
    new Date(new Date(`${day}T12:00`).setHours(0, minutes)).toISOString();
  return { start: at(from), end: at(until || 24 * 60) };
}

/** Every half hour, and the time that is chosen now. */
export function clockOptions(chosen: number): Option<number>[] {
  const halfHours = Array.from({ length: 48 }, (_, step) => step * 30);
  return [...new Set([...halfHours, chosen])]
    .sort((a, b) => a - b)
    .map((value) => ({
      value,
      label: formatTime(new Date(2026, 0, 1, 0, value)),
    }));
}
