import type { CallCounts } from "@field/validators/phone-reports";

import type { Dimension, Tally } from "./tally-hours";

export const NO_CALLS: CallCounts = {
  dials: 0,
  contacts: 0,
  conversations: 0,
  quality: 0,
};

export function addCounts(
  sum: CallCounts = NO_CALLS,
  more: CallCounts,
): CallCounts {
  return {
    dials: sum.dials + more.dials,
    contacts: sum.contacts + more.contacts,
    conversations: sum.conversations + more.conversations,
    quality: sum.quality + more.quality,
  };
}

export function countsBy(
  tallies: Tally[],
  dimension: Dimension,
): Map<string | null, CallCounts> {
  const sums = new Map<string | null, CallCounts>();
  for (const { rows } of tallies)
    for (const row of rows)
      if (row.by === dimension)
        sums.set(row.key, addCounts(sums.get(row.key), row));
  return sums;
}

export function totalCounts(tallies: Tally[]): CallCounts {
  return [...countsBy(tallies, "outcome").values()].reduce(addCounts, NO_CALLS);
}
