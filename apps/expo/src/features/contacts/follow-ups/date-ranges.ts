import { formatDate } from "~/lib/format";

const DAYS_LISTED = 30;

export interface DateRange {
  label: string;
  from: string;
  /** Exclusive. Left out: up to now. */
  until?: string;
}

/** The spans that the feed can be narrowed to, from midnight to midnight on this device's clock. */
export function dateRanges(now: Date): DateRange[] {
  const midnight = (daysAgo: number) =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() - daysAgo,
    ).toISOString();
  const day = (
    daysAgo: number,
    label = formatDate(midnight(daysAgo), now),
  ): DateRange => ({
    label,
    from: midnight(daysAgo),
    until: midnight(daysAgo - 1),
  });
  return [
    day(0, "Today"),
    day(1, "Yesterday"),
    { label: "Last 7 days", from: midnight(6) },
    { label: "Last 30 days", from: midnight(29) },
    ...Array.from({ length: DAYS_LISTED - 2 }, (_, place) => day(place + 2)),
  ];
}
