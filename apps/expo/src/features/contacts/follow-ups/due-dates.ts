import { daysFromToday, formatDate } from "~/lib/format";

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
