import { isGeneral } from "../history/election-key";
import { electionMarkReader, hasElections } from "../history/election-marks";
import type { RowPlan } from "../rows/row-plan";

const GENERALS_BY_DEFAULT = 4;

/**
 * The elections that an admin may count, newest first, and the last four generals among them.
 * `earlier` are those counted from other history files, since some states send one per election.
 */
export function offerElections(
  plan: RowPlan,
  sample: string[][],
  earlier: string[],
): { offered: string[]; byDefault: string[] } {
  if (!hasElections(plan)) return { offered: [], byDefault: [] };
  const inColumns = Object.values(plan.outline.electionColumns).filter(Boolean);
  const seen = new Set([
    ...inColumns,
    ...sample.flatMap(electionMarkReader(plan)).map(({ election }) => election),
    ...(plan.kind === "history" ? earlier : []),
  ]);
  // A long file sorted by election shows only its first one in the sample.
  const mayHoldMore = inColumns.length === 0 && !plan.outline.sampleIsWhole;
  const offered = newestFirst(
    new Set([
      ...seen,
      ...(mayHoldMore ? recentFederalGenerals(plan.thisYear) : []),
    ]),
  );
  const generals = newestFirst(seen).filter(isGeneral);
  const likely =
    generals.length >= GENERALS_BY_DEFAULT
      ? generals
      : offered.filter(isGeneral);
  return { offered, byDefault: likely.slice(0, GENERALS_BY_DEFAULT) };
}

function newestFirst(elections: Set<string>): string[] {
  return [...elections].sort((a, b) =>
    b.localeCompare(a, "en", { numeric: true }),
  );
}

function recentFederalGenerals(thisYear: number): string[] {
  const latest = thisYear - 1 - ((thisYear - 1) % 2);
  return [0, 2, 4, 6].map((back) => `${latest - back}-11 general`);
}
