import type { Bitset } from "./bitset";
import { emptyBitset } from "./bitset";

export type Codes = Uint8Array | Uint16Array | Int32Array;

/** Each gives the bits of four voters, from this one on. Reading whole words is twice as quick as reading codes. */
type FourBits = (words: Int32Array, wanted: Uint8Array, from: number) => number;

const ofBytes: FourBits = (words, wanted, from) => {
  const word = words[from >>> 2]!;
  return (
    wanted[word & 0xff]! |
    (wanted[(word >>> 8) & 0xff]! << 1) |
    (wanted[(word >>> 16) & 0xff]! << 2) |
    (wanted[word >>> 24]! << 3)
  );
};

const ofHalves: FourBits = (words, wanted, from) => {
  const first = words[from >>> 1]!;
  const second = words[(from >>> 1) + 1]!;
  return (
    wanted[first & 0xffff]! |
    (wanted[first >>> 16]! << 1) |
    (wanted[second & 0xffff]! << 2) |
    (wanted[second >>> 16]! << 3)
  );
};

const ofWords: FourBits = (words, wanted, from) =>
  wanted[words[from]!]! |
  (wanted[words[from + 1]!]! << 1) |
  (wanted[words[from + 2]!]! << 2) |
  (wanted[words[from + 3]!]! << 3);

/** The voters whose code has a 1 in `wanted`. */
export function selectCodes(codes: Codes, wanted: Uint8Array): Bitset {
  const bits = emptyBitset(codes.length);
  if (!wanted.includes(1)) return bits;
  const words = new Int32Array(codes.buffer);
  const width = codes.BYTES_PER_ELEMENT;
  for (let at = 0; at < bits.length; at++) {
    let word = 0;
    for (let bit = 0, from = at << 5; bit < 32; bit += 4, from += 4) {
      // Named calls, so that each is inlined.
      if (width === 1) word |= ofBytes(words, wanted, from) << bit;
      else if (width === 2) word |= ofHalves(words, wanted, from) << bit;
      else word |= ofWords(words, wanted, from) << bit;
    }
    bits[at] = word;
  }
  return bits;
}
