import { remember } from "@field/rules/platform/remember";

import { readDate } from "../cells/read-date";
import { scoreValue, TOP_OF_SHORT_SCALES } from "../cells/read-values";
import type { RowPlan } from "./row-plan";

const YEAR_FIRST = /^\d{4}\D/;
const REMEDY = "Import the rejected rows as a file of their own to settle it.";

/** Gives the reason why a row needs an answer that the file's first rows gave no cause to ask for, or null. */
export function ambiguityFinder(
  plan: RowPlan,
): (row: string[]) => string | null {
  const { choices, dateField, thisYear } = plan;
  const dependsOnOrder = remember((cell) => {
    const dayFirst = readDate(cell, "day_first", thisYear);
    return !!dayFirst && dayFirst !== readDate(cell, "month_first", thisYear);
  });
  return (row) => {
    const date = choices.dateOrder ? "" : plan.cellOf(row, dateField);
    if (date && !YEAR_FIRST.test(date) && dependsOnOrder(date))
      return `The file's first rows do not show whether day or month comes first in ${date}. ${REMEDY}`;
    const cell = choices.supportScale ? "" : plan.cellOf(row, "supportScore");
    const score = cell ? (scoreValue(cell) ?? 0) : 0;
    if (score > 0 && score <= TOP_OF_SHORT_SCALES)
      return `The file's first rows do not show what a support score of ${score} means. ${REMEDY}`;
    return null;
  };
}
