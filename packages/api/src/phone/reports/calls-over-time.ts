import { HOUR_MS } from "@field/rules/platform/durations";
import type { ReportStep } from "@field/validators/phone/report-options";
import type { CallCounts, CallPeriod } from "@field/validators/phone/reports";

import { addCounts, NO_CALLS } from "./call-counts";
import { countsBy } from "./running-tally";
import type { Tally } from "./running-tally";
import { wallClock } from "./wall-clock";

const STEPS = {
  hour: { ms: HOUR_MS, most: 24, characters: "2026-10-03T18:00".length },
  day: { ms: 24 * HOUR_MS, most: 30, characters: "2026-10-03".length },
};

/** The last 24 hours or 30 days up to the latest call, on the viewer's clock, with quiet periods as zeros. */
export function callsOverTime(
  tally: Tally,
  timeZone: string,
  chosenStep?: ReportStep,
): { step: ReportStep; periods: CallPeriod[] } {
  // Local times are handled as if they were UTC, in which every day has 24 hours.
  const quarters = [...countsBy(tally, "time")].map(([seconds, counts]) => ({
    local: Date.parse(
      `${wallClock(new Date(Number(seconds) * 1000), timeZone)}Z`,
    ),
    counts,
  }));
  const days = new Set(
    quarters.map(({ local }) => Math.floor(local / STEPS.day.ms)),
  );
  const step = chosenStep ?? (days.size > 1 ? "day" : "hour");
  const { ms, most, characters } = STEPS[step];

  const sums = new Map<number, CallCounts>();
  for (const { local, counts } of quarters) {
    const period = Math.floor(local / ms);
    sums.set(period, addCounts(sums.get(period), counts));
  }
  const last = Math.max(...sums.keys());
  const first = Math.min(
    ...[...sums.keys()].filter((period) => period > last - most),
  );
  const periods: CallPeriod[] = [];
  for (let period = first; period <= last; period++)
    periods.push({
      start: new Date(period * ms).toISOString().slice(0, characters),
      ...(sums.get(period) ?? NO_CALLS),
    });
  return { step, periods };
}
