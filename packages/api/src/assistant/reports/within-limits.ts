import { and, gte, inArray, lt } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { uniq } from "es-toolkit";

import { attempt } from "@field/db/schema/contacts/attempts";
import { activeLocale, t } from "@field/rules/platform/translate";

import type { Limits, Named } from "../read-limits";
import { limitedTo } from "../reader";
import type { ReportRequest } from "./report";

const among = (
  column: PgColumn,
  named: Pick<Named, "id">[],
): SQL | undefined =>
  named.length
    ? inArray(
        column,
        named.map(({ id }) => id),
      )
    : undefined;

export function byWhom(
  request: ReportRequest,
  column: PgColumn,
): SQL | undefined {
  return among(
    column,
    limitedTo(request) ? [request.member] : request.limits.members,
  );
}

export function during({ period }: Limits, column: PgColumn): SQL | undefined {
  return (
    period &&
    and(period.from && gte(column, period.from), lt(column, period.until))
  );
}

export function attemptsAskedAbout(request: ReportRequest): SQL | undefined {
  const { limits } = request;
  return and(
    attempt.stands,
    byWhom(request, attempt.memberId),
    among(attempt.assignmentId, [...limits.turfs, ...limits.banks]),
    during(limits, attempt.capturedAt),
  );
}

/** "You have", "Ana Ruiz has" or "The team has". */
export function whoHas(request: ReportRequest): string {
  const { members } = request.limits;
  if (!members.length && !limitedTo(request)) return t("The team has");
  if (members.every(({ id }) => id === request.member.id)) return t("You have");
  const names = uniq(members).map(({ name }) => request.name(name));
  const who = new Intl.ListFormat(activeLocale()).format(names);
  return names.length > 1 ? t("{who} have", { who }) : t("{who} has", { who });
}

/** Names the days and the work that a report is limited to, as they were understood. */
export function sayLimits({ limits, name }: ReportRequest): string[] {
  const { period, turfs, banks, timeZone } = limits;
  const days = new Intl.DateTimeFormat(activeLocale(), {
    dateStyle: "medium",
    timeZone,
  });
  const parts = [...turfs, ...banks].map((each) => name(each.name));
  if (period)
    parts.push(
      period.from
        ? days.formatRange(period.from.getTime(), period.until.getTime() - 1)
        : t("before {day}", { day: days.format(period.until.getTime()) }),
    );
  return parts.length ? [t("For {what}:", { what: parts.join(", ") })] : [];
}
