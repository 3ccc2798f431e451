import { FLOOR_LIMITS } from "@field/validators/phone/floor-options";
import type {
  CallerActivity,
  CallerState,
} from "@field/validators/phone/floor-options";

import { HOUR_MS, MINUTE_MS } from "../platform/durations";

export interface CallerSigns {
  activity: CallerActivity;
  heardAt: Date;
  /** When their live connection closed. */
  leftAt: Date | null;
}

const SILENT_MS = 2.5 * FLOOR_LIMITS.reportMs;
const LONG_CALL_MS = 15 * MINUTE_MS;
const SHORTEST_SPAN_MS = 10 * MINUTE_MS;

export function callerState(
  { activity, heardAt, leftAt }: CallerSigns,
  now: Date,
): CallerState {
  const silentMs = now.getTime() - heardAt.getTime();
  // A phone suspends the app while its dialer is in front, so silence is how a call looks.
  if (activity === "calling" && silentMs < LONG_CALL_MS) return activity;
  const hasLeft = leftAt !== null && leftAt >= heardAt;
  return hasLeft || silentMs > SILENT_MS ? "offline" : activity;
}

/** The pace of these dials since the first of them. A newcomer's first few are spread over ten minutes. */
export function dialsPerHour(
  dials: number,
  firstAt: Date | null,
  now: Date,
): number {
  const spanMs = now.getTime() - (firstAt ?? now).getTime();
  return Math.round((dials * HOUR_MS) / Math.max(spanMs, SHORTEST_SPAN_MS));
}
