import { sum } from "es-toolkit/math/sum";

import { counted, formatCount } from "../platform/wording";

/** The levels of stated support that make a supporter. */
export const SUPPORTER_LEVELS = [4, 5];

/** Exactly half would tie, so 50% means half and one more. */
export function votesFor(turnout: number, percent: number): number {
  if (percent === 50) return Math.floor(turnout / 2) + 1;
  return Math.ceil((turnout * percent) / 100 - 1e-6);
}

export function goalArithmetic(turnout: number, percent: number): string {
  const product = `${formatCount(turnout)} expected to vote × ${percent}%`;
  return `${product}${percent === 50 ? " + 1" : ""} = ${counted(votesFor(turnout, percent), "vote")}`;
}

/** On election day, all that is left falls on that day. */
export function dailyPace(gap: number, daysLeft: number): number {
  return Math.ceil(Math.max(0, gap) / Math.max(1, daysLeft));
}

/** Whole numbers in proportion to the weights, which add up to the total. The largest remainders round up. */
export function shareOut(total: number, weights: readonly number[]): number[] {
  const whole = sum(weights);
  if (whole === 0) return weights.map(() => 0);
  const exact = weights.map((weight) => (total * weight) / whole);
  const shares = exact.map(Math.floor);
  const remainders = Float64Array.from(exact.map((share) => share % 1));
  const roundedUp = remainders
    .slice()
    .sort()
    .subarray(weights.length - (total - sum(shares)));
  const least = roundedUp[0] ?? 1;
  let ties = roundedUp.lastIndexOf(least) + 1;
  return shares.map((share, at) =>
    remainders[at]! > least || (remainders[at] === least && ties-- > 0)
      ? share + 1
      : share,
  );
}
