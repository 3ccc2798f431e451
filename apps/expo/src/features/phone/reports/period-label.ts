import { formatDate } from "~/lib/format";
import { clockTime } from "../banks/clock-time";

/** "Mar 4" for a day and "Mar 4, 6 PM" for an hour. The server has already put it on this device's clock. */
export function periodLabel(start: string): string {
  const [day = "", time] = start.split("T");
  return time ? `${formatDate(day)}, ${clockTime(time)}` : formatDate(day);
}
