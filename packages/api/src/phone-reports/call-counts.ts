import type { CallCounts } from "@field/validators/phone-reports";

import type { Dimension, Tally } from "./running-tally";

export const NO_CALLS: CallCounts = {
  dials: 0,
  contacts: 0,
  conversations: 0,
  quality: 0,
};

export function addCounts(
  sum: CallCounts = NO_CALLS,
  more: CallCounts,
  sign: 1 | -1 = 1,
): CallCounts {
  return {
    dials: sum.dials + sign * more.dials,
    contacts: sum.contacts + sign * more.contacts,
    conversations: sum.conversations + sign * more.conversations,
    quality: sum.quality + sign * more.quality,
  };
}

export function countsBy(
  tally: Tally,
  dimension: Dimension,
): Map<string | null, CallCounts> {
  return new Map(
    tally.rows.flatMap(({ by, key, ...counts }) =>
      by === dimension ? [[key, counts]] : [],
    ),
  );
}

export function totalCounts(tally: Tally): CallCounts {
  return [...countsBy(tally, "outcome").values()].reduce(
    (sum, more) => addCounts(sum, more),
    NO_CALLS,
  );
}
