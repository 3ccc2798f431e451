import { addDays } from "date-fns/addDays";

const EARLIEST = "1970-01-01";

/** Why a gift cannot have this date, if it cannot. A day's grace allows for time zones. */
export function giftDateProblem(date: string, now: Date): string | null {
  if (date < EARLIEST) return "The date is before 1970.";
  return new Date(date) > addDays(now, 1) ? "The date is in the future." : null;
}
