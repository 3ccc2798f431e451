// The morning report on one sheet of paper.
import { escape } from "es-toolkit/string/escape";

import { progressText } from "@field/rules/map/area-table";
import { counted, formatCount } from "@field/rules/platform/wording";
import type { MorningReport } from "@field/validators/overview/morning";

import {
  bankLine,
  dayRows,
  DAYS,
  electionLine,
  NO_DRY_BANKS,
  noAreasLine,
  paceOf,
  reportDate,
  standingFigures,
} from "./report-figures";

/** With rows kept to one line each, this is what holds it to a page. */
const MOST_BANKS = 6;

const STYLE = `
  @page { margin: 0.6in }
  body { font: 10.5pt sans-serif; color: #000; background: #fff; margin: 0 }
  h1 { font: bold 22pt serif; margin: 0 }
  h2 { font-size: 12pt; margin: 14pt 0 3pt }
  p { margin: 3pt 0 }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  td { border-bottom: 0.5pt solid #999; padding: 3pt 0; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  td + td { text-align: right }`;

const tagged = (tag: string, text = "") =>
  text && `<${tag}>${escape(text)}</${tag}>`;

function table(rows: string[][], whenEmpty?: string): string {
  if (rows.length === 0) return tagged("p", whenEmpty);
  const cells = (row: string[]) =>
    row.map((cell) => `<td>${escape(cell)}</td>`).join("");
  return `<table>${rows.map((row) => `<tr>${cells(row)}</tr>`).join("")}</table>`;
}

export function reportPage(
  report: MorningReport,
  campaignName: string,
): string {
  const { goal, dryBanks, areasBehind } = report;
  const moreBanks = dryBanks.length - MOST_BANKS;
  return [
    `<!doctype html><html lang="en"><meta charset="utf-8"><style>${STYLE}</style>`,
    tagged("title", `Morning report ${report.today}`),
    tagged("h1", "Morning report"),
    tagged("p", `${campaignName} · ${reportDate(report)}`),
    tagged(
      "h2",
      progressText({
        goal: goal.votes ?? undefined,
        supporters: goal.supporters,
      }),
    ),
    tagged("p", electionLine(report)),
    tagged("p", paceOf(report)?.text),
    table(
      standingFigures(report).map(({ label, value }) => [
        label,
        formatCount(value),
      ]),
    ),
    tagged("h2", "The last two days"),
    table([
      ["", ...DAYS],
      ...dayRows(report).map(({ label, figures }) => [
        label,
        ...figures.map(({ value }) => formatCount(value)),
      ]),
    ]),
    tagged("h2", "Phone banks running dry"),
    table(
      dryBanks.slice(0, MOST_BANKS).map((bank) => [bank.name, bankLine(bank)]),
      NO_DRY_BANKS,
    ),
    moreBanks > 0 ? tagged("p", `And ${counted(moreBanks, "other")}.`) : "",
    tagged("h2", "Areas falling behind"),
    table(
      areasBehind.map((area) => [area.name, progressText(area)]),
      noAreasLine(report),
    ),
  ].join("");
}
