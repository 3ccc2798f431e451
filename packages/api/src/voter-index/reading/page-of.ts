import type { VoterSort } from "@field/validators/map-options";

import type { Bitset } from "../columns/bitset";
import { lowestOrdinal } from "../columns/bitset";
import type { TextColumn } from "../columns/text-column";
import type { VoterColumns } from "../voter-columns";

export interface PageRequest {
  sort: VoterSort;
  descending?: boolean;
  limit: number;
  /** The last ordinal of the page before. */
  after?: number;
}

/** Null is unknown, which comes last in either direction. */
type SortKey = (ordinal: number) => number | null;

function textKey(major: TextColumn, minor: TextColumn): SortKey {
  const [majorRanks, minorRanks] = [major.ranks(), minor.ranks()];
  return (ordinal) =>
    majorRanks[major.codes[ordinal]!]! * minorRanks.length +
    minorRanks[minor.codes[ordinal]!]!;
}

const SORT_KEYS: Record<VoterSort, (voters: VoterColumns) => SortKey> = {
  name: (voters) => textKey(voters.lastName, voters.firstName),
  address: (voters) => textKey(voters.street, voters.houseNumber),
  age: (voters) => (ordinal) => {
    const birth = voters.birth.get(ordinal);
    return birth === null ? null : -birth;
  },
  supportScore: (voters) => (ordinal) => voters.supportScore.get(ordinal),
};

/** The next ordinals in sort order, ties by ordinal, found in one pass without sorting the whole set. */
export function pageOf(
  voters: VoterColumns,
  set: Bitset,
  { sort, descending, limit, after }: PageRequest,
): number[] {
  const sortKey = SORT_KEYS[sort](voters);
  const keyOf = (ordinal: number): number => {
    const key = sortKey(ordinal);
    return key === null ? Number.MAX_VALUE : descending ? -key : key;
  };
  const best: { key: number; ordinal: number }[] = [];
  const trim = (): void => {
    best.sort((a, b) => a.key - b.key || a.ordinal - b.ordinal).splice(limit);
  };

  const floor = after === undefined ? -Infinity : keyOf(after);
  let ceiling = Infinity;
  for (let at = 0; at < set.length; at++) {
    for (let word = set[at]!; word !== 0; word &= word - 1) {
      const ordinal = lowestOrdinal(at, word);
      const key = keyOf(ordinal);
      if (key >= ceiling || key < floor) continue;
      if (key === floor && ordinal <= after!) continue;
      if (best.push({ key, ordinal }) < 2 * limit) continue;
      trim();
      ceiling = best.at(-1)!.key;
    }
  }
  trim();
  return best.map(({ ordinal }) => ordinal);
}
