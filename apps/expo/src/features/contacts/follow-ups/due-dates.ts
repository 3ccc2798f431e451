import { formatDate } from "~/lib/format";

/** The device's own date so many days on, which Canadian English writes as YYYY-MM-DD. */
export function daysFromToday(days: number): string {
  const date = new Date();
  date.setDate(date.getDate() + days);
  return date.toLocaleDateString("en-CA");
}

export function dueWords({
  dueOn,
  done,
}: {
  dueOn: string;
  done: boolean;
}): string {
  const today = daysFromToday(0);
  if (dueOn === today) return "Due today";
  return `${dueOn < today && !done ? "Overdue since" : "Due"} ${formatDate(dueOn)}`;
}
