import type { Bitset } from "../columns/bitset";
import { bitsetOf, both, either, ordinalsOf } from "../columns/bitset";
import type { VoterIndex } from "../voter-index";

const MAX_WORDS = 6;
const PLAIN = /^[\w ]*$/;

/** Lower case, without accents or apostrophes, and with other punctuation as spaces. */
function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFD")
    .replace(/[\p{M}'’]/gu, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .toLowerCase();
}

/** The voters whose name and address have a word starting with each word typed, or whose phone ends in the digits typed. */
export function matchText(
  index: VoterIndex,
  among: Bitset,
  text: string,
): Bitset {
  const { firstName, lastName, street, houseNumber } = index.voters;
  const words = fold(text).split(" ").filter(Boolean).slice(0, MAX_WORDS);
  const byWords = words
    .map((word) => {
      const startsWord = (value: string): boolean =>
        ` ${fold(value)}`.includes(` ${word}`);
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
