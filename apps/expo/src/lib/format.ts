// Counts, dates and times in the device's own time zone.
import { MINUTE_MS } from "@field/rules/platform/durations";
import { activeLocale, t } from "@field/rules/platform/translate";

export { formatCount } from "@field/rules/platform/wording";

type Instant = string | number | Date;

const DATE_ONLY = /^\d{4}-\d\d-\d\d$/;

/** A date with no time is that day wherever the device is, not midnight in UTC. */
function toDate(instant: Instant): Date {
  return new Date(
    typeof instant === "string" && DATE_ONLY.test(instant)
      ? `${instant}T12:00`
      : instant,
  );
}

/** "Mar 4", with the year when it is not this one. */
export function formatDate(instant: Instant, now = new Date()): string {
  const date = toDate(instant);
  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(activeLocale(), {
    month: "short",
    day: "numeric",
    year,
  });
}

/** "6:30 PM". */
export function formatTime(instant: Instant): string {
  return toDate(instant).toLocaleTimeString(activeLocale(), {
    hour: "numeric",
    minute: "2-digit",
  });
}

/** "Mar 4, 6:30 PM". */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "Tue, Mar 4, 6:30 PM – 8:30 PM". */
export function formatSpan({
  start,
  end,
}: Record<"start" | "end", Instant>): string {
  const weekday = toDate(start).toLocaleDateString(activeLocale(), {
    weekday: "short",
  });
  return `${weekday}, ${formatDateTime(start)} – ${formatTime(end)}`;
}

/** "just now", "5 min ago", "3 h ago", then the date. */
export function formatAgo(instant: Instant, now = new Date()): string {
  const minutes = Math.floor(
    (now.getTime() - toDate(instant).getTime()) / MINUTE_MS,
  );
  if (minutes < 1) return t("just now");
  if (minutes < 60) return t("{minutes} min ago", { minutes });
  if (minutes < 24 * 60)
    return t("{minutes} h ago", { minutes: Math.floor(minutes / 60) });
  return formatDate(instant, now);
}

/** The device's own date so many days on, which Canadian English writes as YYYY-MM-DD. */
export function daysFromToday(days: number): string {
  const date = new Date();
  date.setDate(date.getDate() + days);
  return date.toLocaleDateString("en-CA");
}
