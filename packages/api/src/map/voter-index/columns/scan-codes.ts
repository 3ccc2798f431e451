import type { Bitset } from "./bitset";
import { emptyBitset, lowestOrdinal } from "./bitset";

export type Codes = Uint8Array | Uint16Array | Int32Array;

// Codes of every width are read as whole words, so that each loop is compiled for one kind of array.

/** The bits that each half of a word of codes gives. Its size is fixed, which spares each look-up a bounds check. */
const BITS_OF_HALF = new Uint8Array(2 ** 16);

/** The voters whose code has a 1 in `wanted`. */
export function selectCodes(codes: Codes, wanted: Uint8Array): Bitset {
  const bits = emptyBitset(codes.length);
  if (!wanted.includes(1)) return bits;
  const words = new Int32Array(codes.buffer);
  const width = codes.BYTES_PER_ELEMENT;
  if (width === 1) selectBytes(words, wanted, bits);
  else if (width === 2) selectHalves(words, wanted, bits);
  else selectWords(words, wanted, bits);
  return bits;
}

const bitsOfWord = (word: number, perHalf: number): number =>
  BITS_OF_HALF[word & 0xffff]! | (BITS_OF_HALF[word >>> 16]! << perHalf);

const bitsOfFourWords = (
  words: Int32Array,
  from: number,
  perHalf: number,
): number =>
  bitsOfWord(words[from]!, perHalf) |
  (bitsOfWord(words[from | 1]!, perHalf) << (2 * perHalf)) |
  (bitsOfWord(words[from | 2]!, perHalf) << (4 * perHalf)) |
  (bitsOfWord(words[from | 3]!, perHalf) << (6 * perHalf));

function selectBytes(
  words: Int32Array,
  wanted: Uint8Array,
  bits: Bitset,
): void {
  for (let high = 0; high < wanted.length; high++)
    for (let low = 0; low < wanted.length; low++)
      BITS_OF_HALF[(high << 8) | low] = (wanted[high]! << 1) | wanted[low]!;
  const sixteens = new Uint16Array(bits.buffer);
  for (let at = 0; at < sixteens.length; at++)
    sixteens[at] = bitsOfFourWords(words, at << 2, 2);
}

function selectHalves(
  words: Int32Array,
  wanted: Uint8Array,
  bits: Bitset,
): void {
  BITS_OF_HALF.set(wanted);
  const eights = new Uint8Array(bits.buffer);
  for (let at = 0; at < eights.length; at++)
    eights[at] = bitsOfFourWords(words, at << 2, 1);
}

function selectWords(
  words: Int32Array,
  wanted: Uint8Array,
  bits: Bitset,
): void {
  for (let at = 0; at < bits.length; at++) {
    let word = 0;
    for (let bit = 0; bit < 32; bit++)
      word |= wanted[words[(at << 5) | bit]!]! << bit;
    bits[at] = word;
  }
}

/** How many of the voters have each code below `limit`. */
export function countCodes(
  codes: Codes,
  voters: Bitset,
  limit: number,
): Int32Array {
  const counts = new Int32Array(limit);
  const words = new Int32Array(codes.buffer);
  const width = codes.BYTES_PER_ELEMENT;
  // Each call is inlined with its own constants.
  for (let at = 0; at < voters.length; at++) {
    if (width === 1) countWord(counts, words, at, voters[at]!, 3, 0xff);
    else if (width === 2) countWord(counts, words, at, voters[at]!, 4, 0xffff);
    else countWord(counts, words, at, voters[at]!, 5, -1);
  }
  return counts;
}

/** A code takes 2 ** `power` bits. */
const countWord = (
  counts: Int32Array,
  words: Int32Array,
  at: number,
  voters: number,
  power: number,
  mask: number,
): void => {
  for (let left = voters; left !== 0; left &= left - 1) {
    const ordinal = lowestOrdinal(at, left);
    counts[(words[ordinal >> (5 - power)]! >> (ordinal << power)) & mask]!++;
  }
};
