// The report's words, shared by the screen and the printed page.
import { SUPPORTER_LEVELS } from "@field/rules/map/vote-goal";
import { counted, formatCount } from "@field/rules/platform/wording";
import type { Filters } from "@field/validators/map/filters";
import type {
  DayFigure,
  MorningReport,
  MorningVotersRequest,
} from "@field/validators/overview/morning";

export type Whom = { title: string } & (
  { filters: Filters } | { request: MorningVotersRequest }
);

export type Figure = Whom & { label: string; value: number };

const DAY_WORDS: Record<DayFigure, string> = {
  called: "Called",
  knocked: "Knocked",
  contacted: "Contacted",
  quality: "Quality conversations",
  newSupporters: "New supporters",
};

export const DAYS = ["Yesterday", "Day before"];

export const deviceTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

export function reportDate({ today }: MorningReport): string {
  return new Date(`${today}T12:00`).toLocaleDateString("en-US", {
    weekday: "long",
    month: "long",
    day: "numeric",
  });
}

export function electionLine({
  goal: { election, daysLeft },
}: MorningReport): string {
  if (!election || daysLeft === null) return election?.name ?? "";
  return `${election.name} · ${daysLeft ? `${counted(daysLeft, "day")} left` : "today"}`;
}

/** Yesterday's new supporters against the pace. Undefined until there is a goal and a date. */
export function paceOf({
  goal: { dailyPace },
  yesterday: { newSupporters },
}: MorningReport): { isBehind: boolean; text: string } | undefined {
  if (dailyPace === null) return;
  if (dailyPace === 0)
    return { isBehind: false, text: "Goal met. Now turn them out." };
  const isBehind = newSupporters < dailyPace;
  return {
    isBehind,
    text: `${isBehind ? "Behind" : "On"} pace: you need ${counted(dailyPace, "new supporter")} a day, and yesterday brought ${formatCount(newSupporters)}.`,
  };
}

export function standingFigures({
  goal,
  ballotsIn,
  followUpsDue,
}: MorningReport): Figure[] {
  const statedSupport = SUPPORTER_LEVELS;
  const figure = (label: string, value: number) => ({
    label,
    title: label,
    value,
  });
  return [
    { ...figure("Supporters", goal.supporters), filters: { statedSupport } },
    {
      ...figure("Supporters who voted", goal.supportersVoted),
      filters: { statedSupport, alreadyVoted: true },
    },
    { ...figure("Ballots in", ballotsIn), filters: { alreadyVoted: true } },
    {
      ...figure("Due a follow-up", followUpsDue),
      request: { figure: "followUpsDue", daysAgo: 0 },
    },
  ];
}

/** A row for each kind of work, with a figure for each of `DAYS`. */
export function dayRows(
  report: MorningReport,
): { label: string; figures: Figure[] }[] {
  return (Object.keys(DAY_WORDS) as DayFigure[]).map((figure) => ({
    label: DAY_WORDS[figure],
    figures: [report.yesterday, report.dayBefore].map((work, at) => ({
      label: DAY_WORDS[figure],
      title: `${DAY_WORDS[figure]} ${at ? "the day before" : "yesterday"}`,
      value: work[figure],
      request: { figure, daysAgo: at + 1 },
    })),
  }));
}

export function bankLine({
  left,
  busiestDay,
}: MorningReport["dryBanks"][number]): string {
  return left === 0
    ? "Nobody is left to call"
    : `${counted(left, "voter")} left, and a busy day calls ${formatCount(busiestDay)}`;
}

export const NO_DRY_BANKS =
  "No open phone bank is within two days of running out.";

export function noAreasLine({ goal }: MorningReport): string {
  if (goal.votes === null)
    return "Set a vote goal to see which areas are behind.";
  return goal.supporters < goal.votes
    ? "Add boundaries to the map to see which areas are behind."
    : "No area is behind its share of the goal.";
}
