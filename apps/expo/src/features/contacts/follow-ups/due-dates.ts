import { t } from "@field/rules/platform/translate";

import { daysFromToday, formatDate } from "~/lib/format";

export function dueWords({
  dueOn,
  done,
}: {
  dueOn: string;
  done: boolean;
}): string {
  const today = daysFromToday(0);
  if (dueOn === today) return t("Due today");
  const date = formatDate(dueOn);
  return dueOn < today && !done
    ? t("Overdue since {date}", { date })
    : t("Due {date}", { date });
}
