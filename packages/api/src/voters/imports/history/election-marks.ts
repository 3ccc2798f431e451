import { remember } from "@field/rules/platform/remember";

import { isBlank, readFlag } from "../cells/read-values";
import type { RowPlan } from "../rows/row-plan";
import { electionKey } from "./election-key";

export interface ElectionMark {
  election: string;
  counted: boolean;
}

/** Reads the elections that a row speaks of: from a column for each, a list in one cell, or a row for each vote. */
export function electionMarkReader(
  plan: RowPlan,
): (row: string[]) => ElectionMark[] {
  const { outline, layout, thisYear } = plan;
  const columns = Object.entries(outline.electionColumns).map(
    ([name, election]) => ({ at: outline.columns.indexOf(name), election }),
  );
  const isVote = (code: string): boolean =>
    readFlag(code) !== false && !layout?.notVoted?.includes(code.toUpperCase());

  const keyOf = remember((text) =>
    electionKey(text, thisYear, plan.choices.dateOrder),
  );
  const mark = (text: string, counted: boolean): ElectionMark[] => {
    const election = keyOf(text);
    return election ? [{ election, counted }] : [];
  };

  if (plan.kind === "history") {
    return (row) => {
      const method = plan.cellOf(row, "voteMethod");
      // In Florida F is a provisional ballot, so only the layout may say that a code is no vote.
      const counted = layout?.notVoted
        ? !layout.notVoted.includes(method.toUpperCase())
        : isVote(method);
      return mark(
        `${plan.cellOf(row, "electionDate")} ; ${plan.cellOf(row, "electionType")}`,
        counted,
      );
    };
  }
  if (plan.mapping.electionList) {
    return (row) =>
      plan
        .cellOf(row, "electionList")
        .split(";")
        .flatMap((entry) => mark(entry, true));
  }
  return (row) =>
    columns.flatMap(({ at, election }) => {
      const code = row[at] ?? "";
      if (isBlank(code)) return [];
      return election ? { election, counted: isVote(code) } : mark(code, true);
    });
}

export function hasElections({ kind, mapping, outline }: RowPlan): boolean {
  return (
    kind === "history" ||
    !!mapping.electionList ||
    Object.keys(outline.electionColumns).length > 0
  );
}
