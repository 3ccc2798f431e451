import type { DateOrder } from "@field/validators/voters/import-fields";

import { readDate } from "../cells/read-date";

const TYPES: [type: string, pattern: RegExp][] = [
  ["presidential primary", /\b(pp|ppp|pres\w* (pref\w* )?prim\w*)\b/],
  ["runoff", /\b(ro|run|runoff|second primary)\b/],
  ["primary", /\b(p|pr|pe|pri|prim|primary)\b/],
  ["special", /\b(s|sp|special)\b/],
  ["general", /\b(g|ge|gn|gen|general)\b/],
  ["municipal", /\b(m|municipal)\b/],
  ["other", /\b(oth|other)\b/],
];

const LONGEST_NAME = 200;
export const MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const MONTH_AND_YEAR = new RegExp(`\\b${MONTH}[ -](\\d{4})\\b`);
const WRITTEN_DATE = new RegExp(
  `\\d{8}|\\d+[-/. ](\\d+|${MONTH})[-/. ]\\d+|${MONTH} \\d+,? \\d+`,
);

/**
 * One name for an election however a file writes it: "2024-11 general", "2024-03-19 primary",
 * or "2024 primary" where only the year is given. Names sort by date. Null if the text names none.
 */
export function electionKey(
  text: string,
  thisYear: number,
  order: DateOrder = "month_first",
): string | null {
  if (text.length > LONGEST_NAME) return null;
  const words = text
    .toLowerCase()
    .replace(/\(.\)|[t ]\d\d?:\d\d\S*( [ap]m)?/g, "")
    .replace(/(?<=[a-z])(?=\d)|(?<=\d)(?=[a-z])|_/g, " ");
  const type = TYPES.find(([, pattern]) => pattern.test(words))?.[0];
  const when = electionDate(words, thisYear, order);
  if (!when) return null;
  const isNovember = when.length === 4 || when.slice(5, 7) === "11";
  const isGeneral = type
    ? type === "general" && isNovember
    : isElectionDay(when) || /^\d{4}-11$/.test(when);
  return isGeneral
    ? `${when.slice(0, 4)}-11 general`
    : `${when} ${type && type !== "general" ? type : "other"}`;
}

function electionDate(
  words: string,
  thisYear: number,
  order: DateOrder,
): string | null {
  const monthAndYear = /\b(0[1-9]|1[0-2])((?:19|20)\d\d)\b/.exec(words);
  // The District of Columbia writes MMDDYY, and once wrote MMYYYY: 112016 is not 20 November.
  if (monthAndYear && Number(monthAndYear[2]) <= thisYear)
    return `${monthAndYear[2]}-${monthAndYear[1]}`;
  const spaced = words.replace(/\b(\d\d)(\d\d)(\d\d)\b/, "$1/$2/$3");
  const date = WRITTEN_DATE.exec(spaced)?.[0];
  const exact = date && readDate(date, order, thisYear);
  if (exact) return exact;
  const [, month, ofYear] = MONTH_AND_YEAR.exec(words) ?? [];
  if (month)
    return (
      readDate(`${month} 1 ${ofYear}`, order, thisYear)?.slice(0, 7) ?? null
    );
  const year = /\b(?:19|20)\d\d\b|\b\d\d\b/.exec(words)?.[0];
  return year
    ? (readDate(`1/1/${year}`, order, thisYear)?.slice(0, 4) ?? null)
    : null;
}

/** The Tuesday after the first Monday in November. */
function isElectionDay(date: string): boolean {
  return /-11-0[2-8]$/.test(date) && new Date(date).getUTCDay() === 2;
}

export const isGeneral = (key: string): boolean => key.endsWith("-11 general");
