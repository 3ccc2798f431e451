import { foldText } from "@field/rules/platform/fold-text";

import type { Bitset } from "../columns/bitset";
import { bitsetOf, both, either, ordinalsOf } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";

const MAX_WORDS = 6;

/** The voters whose name and address have a word starting with each word typed, or whose phone ends in the digits typed. */
export function matchText(
  index: VoterIndex,
  among: Bitset,
  text: string,
): Bitset {
  const { firstName, lastName, street, houseNumber } = index.voters;
  const words = foldText(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
  const byWords = words
    .map((word) => {
      const startsWord = (value: string): boolean =>
        ` ${foldText(value)}`.includes(` ${word}`);
      return [firstName, lastName, street, houseNumber]
        .map((column) => column.select(startsWord))
        .reduce(either);
    })
    .reduce(both, among);

  const digits = text.replace(/[\s().+-]/g, "");
  if (!/^\d{4,15}$/.test(digits)) return byWords;
  const [ending, modulus] = [Number(digits), 10 ** digits.length];
  const byPhone = ordinalsOf(among).filter(
    (ordinal) => (index.voters.phone.get(ordinal) ?? NaN) % modulus === ending,
  );
  return either(byWords, bitsetOf(byPhone, index.capacity));
}
