import { resized } from "./resized";

/** A set of voters: bit n stands for ordinal n. Where two meet, the first gives the length. */
export type Bitset = Int32Array;

export function emptyBitset(capacity: number): Bitset {
  return new Int32Array(Math.ceil(capacity / 32));
}

/** Ordinals past the capacity are left out. */
export function bitsetOf(ordinals: Iterable<number>, capacity: number): Bitset {
  const set = emptyBitset(capacity);
  for (const ordinal of ordinals) {
    if (ordinal < capacity) setBit(set, ordinal, true);
  }
  return set;
}

export function hasBit(set: Bitset, ordinal: number): boolean {
  return (set[ordinal >>> 5]! & (1 << ordinal)) !== 0;
}

export function setBit(set: Bitset, ordinal: number, on: boolean): void {
  if (on) set[ordinal >>> 5]! |= 1 << ordinal;
  else set[ordinal >>> 5]! &= ~(1 << ordinal);
}

interface Counting {
  spare: Bitset[];
  used: number;
  sizes: Map<Bitset, number>;
}

let counting: Counting | undefined;
let spareSets: WeakRef<Bitset[]> | undefined;

/**
 * For work that awaits nothing, changes no set that it has counted, and keeps only figures. The sets that it combines
 * are used again by the next such work, since for a whole state fresh memory costs more than the combining does.
 */
export function onlyCounting<Figures>(work: () => Figures): Figures {
  const spare = spareSets?.deref() ?? [];
  spareSets = new WeakRef(spare);
  counting = { spare, used: 0, sizes: new Map() };
  try {
    return work();
  } finally {
    counting = undefined;
  }
}

/** May hold anything. */
function resultSet(length: number): Bitset {
  if (!counting) return new Int32Array(length);
  const [spare, at] = [counting.spare, counting.used++];
  if (spare[at]?.length !== length) spare[at] = new Int32Array(length);
  return spare[at];
}

/** The set's words in pairs, without an odd last one. Within one expression these stay in registers; passed around, they are very slow. */
function pairsOf(set: Bitset, { length } = set): BigInt64Array {
  const { buffer, byteOffset } =
    set.length < length ? resized(set, length) : set;
  return new BigInt64Array(buffer, byteOffset, length >> 1);
}

export function both(a: Bitset, b: Bitset): Bitset {
  const [result, last] = [resultSet(a.length), a.length - 1];
  const [x, y, pairs] = [pairsOf(a), pairsOf(b, a), pairsOf(result)];
  for (let at = 0; at < pairs.length; at++) pairs[at] = x[at]! & y[at]!;
  result[last] = a[last]! & b[last]!;
  return result;
}

export function either(a: Bitset, b: Bitset): Bitset {
  const [result, last] = [resultSet(a.length), a.length - 1];
  const [x, y, pairs] = [pairsOf(a), pairsOf(b, a), pairsOf(result)];
  for (let at = 0; at < pairs.length; at++) pairs[at] = x[at]! | y[at]!;
  result[last] = a[last]! | b[last]!;
  return result;
}

export function without(a: Bitset, b: Bitset): Bitset {
  const [result, last] = [resultSet(a.length), a.length - 1];
  const [x, y, pairs] = [pairsOf(a), pairsOf(b, a), pairsOf(result)];
  for (let at = 0; at < pairs.length; at++)
    pairs[at] = x[at]! ^ (x[at]! & y[at]!);
  result[last] = a[last]! & ~b[last]!;
  return result;
}

export function bitsIn(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Adds four words at a time, column by column, and counts only the carries (Harley-Seal). */
export function countBoth(a: Bitset, b: Bitset): number {
  const whole = a.length & ~3;
  let ones = 0;
  let twos = 0;
  let fours = 0;
  for (let at = 0; at < whole; at += 4) {
    const w = a[at]! & b[at]!;
    const x = a[at + 1]! & b[at + 1]!;
    const y = a[at + 2]! & b[at + 2]!;
    const z = a[at + 3]! & b[at + 3]!;
    const firstCarry = (ones & w) | ((ones ^ w) & x);
    ones ^= w ^ x;
    const secondCarry = (ones & y) | ((ones ^ y) & z);
    ones ^= y ^ z;
    fours =
      (fours +
        bitsIn((twos & firstCarry) | ((twos ^ firstCarry) & secondCarry))) |
      0;
    twos ^= firstCarry ^ secondCarry;
  }
  let count = 4 * fours + 2 * bitsIn(twos) + bitsIn(ones);
  for (let at = whole; at < a.length; at++) count += bitsIn(a[at]! & b[at]!);
  return count;
}

export function countBits(set: Bitset): number {
  const size = counting?.sizes.get(set) ?? countBoth(set, set);
  counting?.sizes.set(set, size);
  return size;
}

/** A quick guess, from the lowest bit of every seventh word. */
export function isMostlyFull(set: Bitset): boolean {
  let balance = 0;
  for (let at = 0; at < set.length; at += 7) balance += set[at]! & 1 ? 1 : -1;
  return balance > 0;
}

/** The ordinal of the lowest bit of the set's word `at`. */
export function lowestOrdinal(at: number, word: number): number {
  return (at << 5) | (31 ^ Math.clz32(word & ~(word - 1)));
}

/** In ascending order. */
export function ordinalsOf(set: Bitset): Int32Array {
  const ordinals = new Int32Array(countBits(set));
  let next = 0;
  for (let at = 0; at < set.length; at++) {
    for (let word = set[at]!; word !== 0; word &= word - 1) {
      ordinals[next++] = lowestOrdinal(at, word);
    }
  }
  return ordinals;
}
