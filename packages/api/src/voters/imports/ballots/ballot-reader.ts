import { remember } from "@field/rules/platform/remember";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";
import type { BallotField } from "@field/validators/voters/import-fields";

import { readDate } from "../cells/read-date";
import { readFlag } from "../cells/read-values";
import type { RowPlan } from "../rows/row-plan";
import { statusInWords } from "./status-words";

/** With no status to go by, the first of these that is filled in says where a ballot stands. */
const STEPS: [BallotField, BallotStatus][] = [
  ["ballotProblem", "rejected"],
  ["ballotCast", "accepted"],
  ["ballotCanceled", "none"],
  ["ballotReturned", "accepted"],
  ["ballotSent", "sent"],
  ["ballotRequested", "requested"],
];

/** What some systems write for a date that has not come. */
const NO_DATE =
  /^([0\s/:.-]+$|0?1\/0?1\/(1900|0001)|(1900|0001)-01-01|12\/30\/1899|1899-12-30)/;
const OLDEST_REQUEST_YEARS = 30;

/** Reads a status cell by the admin's answers, the state's codes or its words. Undefined if none of them knows it. */
function meaningReader({
  choices,
  layout,
}: RowPlan): (cell: string) => BallotStatus | undefined {
  const codes = new Map(
    Object.entries({ ...layout?.ballotCodes, ...choices.ballotStatuses }).map(
      ([code, status]) => [code.toUpperCase(), status],
    ),
  );
  return remember(
    (cell) => codes.get(cell.toUpperCase()) ?? statusInWords(cell),
  );
}

/** Where a row says that a ballot stands: null if it says nothing, and "unknown" if its status must be asked about. */
export function ballotReader(
  plan: RowPlan,
): (row: string[]) => BallotStatus | "unknown" | null {
  const meaningOf = meaningReader(plan);
  // An office that gives statuses has not accepted a ballot that lacks one.
  const steps = STEPS.filter(
    ([field]) =>
      plan.mapping[field] &&
      !(field === "ballotReturned" && plan.mapping.ballotStatus),
  );
  return (row) => {
    const has = (field: BallotField): boolean => {
      const cell = plan.cellOf(row, field);
      return readFlag(cell) === true && !NO_DATE.test(cell);
    };
    const written = plan.cellOf(row, "ballotStatus");
    if (written) {
      const status = meaningOf(written) ?? "unknown";
      const isOut = status === "requested" || status === "sent";
      return isOut && has("ballotCast") ? "accepted" : status;
    }
    const status = steps.find(([field]) => has(field))?.[1] ?? null;
    if (status !== "requested") return status;
    const request = meaningOf(plan.cellOf(row, "ballotRequestStatus"));
    return request === "rejected" || request === "none" ? "none" : status;
  };
}

/**
 * Weighs a row against the voter's others: accepted is heaviest, then the latest, then the furthest along.
 * Rows with no date weigh nothing. A year that cannot be right is taken for the election's.
 */
export function rowWeigher(
  plan: RowPlan,
  electionYear: number,
): (row: string[], status: BallotStatus) => number {
  const dayOf = remember((cell) => {
    if (NO_DATE.test(cell)) return 0;
    const mended = cell.replace(
      /\b0\d{3}\b|(?<=\/)(\d{3}|\d{5})\b/,
      `${electionYear}`,
    );
    const date = readDate(
      mended,
      plan.choices.dateOrder ?? "month_first",
      electionYear,
    );
    if (!date) return 0;
    const age = electionYear - parseInt(date);
    return Date.parse(
      age < 0 || age > OLDEST_REQUEST_YEARS
        ? `${electionYear}${date.slice(4)}`
        : date,
    );
  });
  return (row, status) => {
    if (status === "accepted") return Infinity;
    const latest = Math.max(
      ...STEPS.map(([field]) => dayOf(plan.cellOf(row, field))),
    );
    return latest && latest + BALLOT_STATUSES.indexOf(status);
  };
}
