import { TZDate } from "@date-fns/tz";
import type { ParsedComponents } from "chrono-node";
import { parse } from "chrono-node/en";
import { add } from "date-fns/add";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { startOfYear } from "date-fns/startOfYear";

/** Whole days: `until` is the midnight after the last. */
export interface Period {
  from?: Date;
  until: Date;
  /** As the question put it. */
  words: string;
}

const START_OF = { week: startOfWeek, month: startOfMonth, year: startOfYear };
const WHOLE_UNIT = /(?<!\bthe )\b(this|last) (week|month|year)\b/i;
const RECENTLY = /\b(?:last|past) (?:(\d{1,3}) )?(day|week|month|year)s?\b/i;
const BOUND = /\b(since|after|before|until|through) $/i;

const later = (date: Date, count: number, unit: string): Date =>
  add(date, { [`${unit.toLowerCase()}s`]: count });

/** The day or month named. Work is in the past, so a bare weekday or month is the latest one. */
function spanOf(said: ParsedComponents, today: TZDate): [Date, Date] {
  const isMonth = said.isCertain("month") && !said.isCertain("day");
  const named = new TZDate(
    said.get("year")!,
    said.get("month")! - 1,
    isMonth ? 1 : said.get("day")!,
    today.timeZone,
  );
  const cycle = said.isCertain("month") ? "year" : "week";
  const from =
    named > today && !said.isCertain("year") ? later(named, -1, cycle) : named;
  return [from, later(from, 1, isMonth ? "month" : "day")];
}

/** The first days that a question names. */
export function readPeriod(
  question: string,
  now: Date,
  timeZone: string,
): Period | undefined {
  const today = startOfDay(new TZDate(now, timeZone));
  const tomorrow = later(today, 1, "day");

  const [whole, which, unit] = WHOLE_UNIT.exec(question) ?? [];
  if (whole && which && unit) {
    const start = START_OF[unit.toLowerCase() as keyof typeof START_OF](today);
    return /this/i.test(which)
      ? { from: start, until: tomorrow, words: whole }
      : { from: later(start, -1, unit), until: start, words: whole };
  }
  const [recent, count = 1, step] = RECENTLY.exec(question) ?? [];
  if (recent && step)
    return {
      from: later(tomorrow, -Number(count), step),
      until: tomorrow,
      words: recent,
    };

  // chrono reads the wall clock of this process's zone.
  const noon = new Date(
    today.getFullYear(),
    today.getMonth(),
    today.getDate(),
    12,
  );
  const said = parse(question, noon).find(
    ({ start }) => !start.isCertain("hour"),
  );
  if (!said) return undefined;
  const [from, dayAfter] = spanOf(said.start, today);
  const until = said.end ? spanOf(said.end, today)[1] : dayAfter;
  const [lead = "", bound = ""] =
    BOUND.exec(question.slice(0, said.index)) ?? [];
  const open: Record<string, Omit<Period, "words">> = {
    since: { from, until: tomorrow },
    after: { from: until, until: tomorrow },
    before: { until: from },
    until: { until },
    through: { until },
  };
  const span = open[bound.toLowerCase()] ?? { from, until };
  return span.from && span.from >= span.until
    ? undefined
    : { ...span, words: lead + said.text };
}
