import type { ActBlueReport } from "@field/db/schema/fundraising/integrations";
import { DAY_MS } from "@field/rules/platform/durations";

/** ActBlue makes reports of at most six months. */
const WINDOW_DAYS = 180;
const HISTORY_DAYS = 720;
/** Payouts follow their gifts by a week or more, and the reports' time zone is unknown. */
const OVERLAP_DAYS = 45;

function windows(
  type: ActBlueReport["type"],
  firstDay: number,
  endDay: number,
): ActBlueReport[] {
  const written = (day: number): string =>
    new Date(day * DAY_MS).toISOString().slice(0, 10);
  const reports: ActBlueReport[] = [];
  for (let day = firstDay; day < endDay; day += WINDOW_DAYS)
    reports.push({
      type,
      from: written(day),
      until: written(Math.min(day + WINDOW_DAYS, endDay)),
    });
  return reports.reverse();
}

/** The CSVs for one sync, newest first. Refunds are read for the whole history, in case they are filed under the gift's date. */
export function planReports(
  now: Date,
  lastSyncAt: Date | null,
): ActBlueReport[] {
  const dayOf = (time: Date): number => Math.floor(time.getTime() / DAY_MS);
  const end = dayOf(now) + 1;
  const paidFrom = lastSyncAt
    ? dayOf(lastSyncAt) - OVERLAP_DAYS
    : end - HISTORY_DAYS;
  return [
    ...windows("paid_contributions", paidFrom, end),
    ...windows("refunded_contributions", end - HISTORY_DAYS, end),
  ];
}
