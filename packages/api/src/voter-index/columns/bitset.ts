/** A set of voters: bit n stands for ordinal n. Sets that meet in one operation have the same length. */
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

export function both(a: Bitset, b: Bitset): Bitset {
  return allOf([a, b]);
}

export function allOf([first, ...others]: [Bitset, ...Bitset[]]): Bitset {
  if (others.length === 0) return first;
  const result = first.slice();
  for (const other of others) {
    for (let at = 0; at < result.length; at++) result[at]! &= other[at]!;
  }
  return result;
}

export function either(a: Bitset, b: Bitset): Bitset {
  const result = new Int32Array(a.length);
  for (let at = 0; at < a.length; at++) result[at] = a[at]! | b[at]!;
  return result;
}

export function without(a: Bitset, b: Bitset): Bitset {
  const result = new Int32Array(a.length);
  for (let at = 0; at < a.length; at++) result[at] = a[at]! & ~b[at]!;
  return result;
}

export function countBoth(a: Bitset, b: Bitset): number {
  let count = 0;
  for (let at = 0; at < a.length; at++) {
    let word = a[at]! & b[at]!;
    word = (word - ((word >>> 1) & 0x55555555)) | 0;
    word = (word & 0x33333333) + ((word >>> 2) & 0x33333333);
    count += Math.imul((word + (word >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

export function countBits(set: Bitset): number {
  return countBoth(set, set);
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
