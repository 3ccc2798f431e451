// Which election a ballot file is for.

import { groupBy, maxBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { remember } from "@field/rules/platform/remember";

import { found } from "../../../platform/errors";
import { pickCurrent, readElections } from "../../elections/read-elections";
import { isSameElection } from "../../elections/save-elections";
import type { NamedElection } from "../../elections/save-elections";
import { readDate } from "../cells/read-date";
import { electionKey } from "../history/election-key";
import { namedElection, unnamedElection } from "../history/named-election";
import type { RowPlan } from "../rows/row-plan";

/** An election further off than this is a slip of the keys. */
const YEARS_OFF = 10;

function electionReader(
  plan: RowPlan,
): (row: string[]) => NamedElection | null {
  const latestYear = plan.thisYear + 1;
  const read = remember((text) => {
    const named = namedElection(electionKey(text, latestYear) ?? "");
    if (!named || Math.abs(parseInt(named.date) - plan.thisYear) > YEARS_OFF)
      return null;
    const date = readDate(text.split(" ; ")[0]!, "month_first", latestYear);
    return date ? { ...named, date, isDateExact: true } : named;
  });
  return (row) =>
    read(
      `${plan.cellOf(row, "electionDate")} ; ${plan.cellOf(row, "electionType")}`,
    );
}

/** The election that most of these rows name. */
export function electionNamedBy(
  plan: RowPlan,
  rows: string[][],
): NamedElection | undefined {
  const named = rows.map(electionReader(plan)).filter((one) => one !== null);
  return maxBy(
    Object.values(groupBy(named, ({ date }) => date)),
    ({ length }) => length,
  )?.[0];
}

/** Gives the name of a row's election, where that is not the file's. One whose day or year alone differs was mistyped. */
export function strayElectionFinder(
  plan: RowPlan,
  own: NamedElection,
): (row: string[]) => string | null {
  const electionOf = electionReader(plan);
  const [year, month, day] = own.date.split("-");
  return (row) => {
    const named = electionOf(row);
    if (!named || named.date === own.date) return null;
    const [itsYear, itsMonth, itsDay] = named.date.split("-");
    return itsMonth === month && (itsYear === year || itsDay === day)
      ? null
      : named.name;
  };
}

/** The admin's choice, or the one that the file names, or the current one. It has no id if the campaign lacks it. */
export async function fileElection(
  scope: CampaignScope,
  { choices: { electionId }, thisYear }: RowPlan,
  named: NamedElection | undefined,
): Promise<NamedElection & { id?: string }> {
  const elections = await readElections(scope);
  if (electionId)
    return found(
      elections.find(({ id }) => id === electionId),
      "election",
    );
  const current = pickCurrent(elections, scope.now);
  if (!named) return current ?? unnamedElection(thisYear);
  // "2026 primary" is the election in hand, if that is before November 2026.
  const mayBeCurrent =
    !named.isDateExact &&
    current &&
    current.date >= named.date &&
    current.date < `${parseInt(named.date)}-11`;
  return mayBeCurrent
    ? current
    : (elections.find((one) => isSameElection(one, named)) ?? named);
}
