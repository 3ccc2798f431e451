import type { VoterSort } from "@field/validators/map/map-options";
import { BAD_CURSOR } from "@field/validators/platform/pages";

import { refuse } from "../../../platform/errors";
import type { Bitset } from "../columns/bitset";
import { lowestOrdinal } from "../columns/bitset";
import type { TextColumn } from "../columns/text-column";
import type { VoterColumns } from "../voter-columns";

/** Where a page ended. It holds what the last voter was sorted by, since they may since have changed or gone. */
export interface PageEnd {
  ordinal: number;
  sortedBy: number | null | (string | null)[];
}

export interface PageRequest {
  sort: VoterSort;
  descending?: boolean;
  limit: number;
  after?: PageEnd;
}

/** A null key is unknown, which comes last in either direction. */
interface Order {
  keyOf: (ordinal: number) => number | null;
  sortedBy: (ordinal: number) => PageEnd["sortedBy"];
  keyAt: (end: PageEnd) => number | null;
}

function byText(major: TextColumn, minor: TextColumn): Order {
  const [majorRanks, minorRanks] = [major.ranks(), minor.ranks()];
  const width = minorRanks.length;
  return {
    keyOf: (ordinal) =>
      majorRanks[major.codes[ordinal]!]! * width +
      minorRanks[minor.codes[ordinal]!]!,
    sortedBy: (ordinal) => [major.get(ordinal), minor.get(ordinal)],
    keyAt: ({ sortedBy }) => {
      if (!Array.isArray(sortedBy)) throw refuse("BAD_REQUEST", BAD_CURSOR);
      const rank = major.rankOf(sortedBy[0] ?? null);
      return Number.isInteger(rank)
        ? rank * width + minor.rankOf(sortedBy[1] ?? null)
        : Math.ceil(rank) * width - 0.5;
    },
  };
}

function byNumber(keyOf: Order["keyOf"]): Order {
  return {
    keyOf,
    sortedBy: keyOf,
    keyAt: ({ sortedBy }) => {
      if (Array.isArray(sortedBy)) throw refuse("BAD_REQUEST", BAD_CURSOR);
      return sortedBy;
    },
  };
}

const ORDERS: Record<VoterSort, (voters: VoterColumns) => Order> = {
  name: (voters) => byText(voters.lastName, voters.firstName),
  address: (voters) => byText(voters.street, voters.houseNumber),
  age: (voters) =>
    byNumber((ordinal) => {
      const birth = voters.birth.get(ordinal);
      return birth === null ? null : -birth;
    }),
  supportScore: (voters) =>
    byNumber((ordinal) => voters.supportScore.get(ordinal)),
};

/** The next ordinals in sort order, ties by ordinal, found in one pass without sorting the whole set. */
export function pageOf(
  voters: VoterColumns,
  set: Bitset,
  { sort, descending, limit, after }: PageRequest,
): { ordinals: number[]; next: PageEnd | null } {
  const { keyOf, keyAt, sortedBy } = ORDERS[sort](voters);
  const directed = (key: number | null): number =>
    key === null ? Number.MAX_VALUE : descending ? -key : key;
  // One more than asked for shows whether another page follows.
  const wanted = limit + 1;
  const best: { key: number; ordinal: number }[] = [];
  const trim = (): void => {
    best.sort((a, b) => a.key - b.key || a.ordinal - b.ordinal).splice(wanted);
  };

  const floor = after ? directed(keyAt(after)) : -Infinity;
  let ceiling = Infinity;
  for (let at = 0; at < set.length; at++) {
    for (let word = set[at]!; word !== 0; word &= word - 1) {
      const ordinal = lowestOrdinal(at, word);
      const key = directed(keyOf(ordinal));
      if (key >= ceiling || key < floor) continue;
      if (key === floor && ordinal <= after!.ordinal) continue;
      if (best.push({ key, ordinal }) < 2 * wanted) continue;
      trim();
      ceiling = best.at(-1)!.key;
    }
  }
  trim();
  const ordinals = best.slice(0, limit).map(({ ordinal }) => ordinal);
  const ordinal = ordinals.at(-1)!;
  return {
    ordinals,
    next: best.length > limit ? { ordinal, sortedBy: sortedBy(ordinal) } : null,
  };
}
