import type { Bitset } from "./bitset";
import { bitsIn, emptyBitset, setBit } from "./bitset";
import { resized } from "./resized";

/** At `(mask << 8) | byte`: the byte's bits that are under the mask, moved together. */
const PACKED = new Uint8Array(2 ** 16);
for (let at = 256; at < PACKED.length; at++) {
  const rest = PACKED[(at >> 1) & 0x7f7f]!;
  PACKED[at] = at & 256 ? (rest << 1) | (at & 1) : rest;
}
const BITS_IN_BYTE = new Uint8Array(256).map((_, byte) => bitsIn(byte));

/** Packs the lowest byte of the word in below those already packed. */
const packByte = (packed: number, mask: number, word: number): number =>
  (packed << BITS_IN_BYTE[mask & 0xff]!) |
  PACKED[((mask & 0xff) << 8) | (word & 0xff)]!;

export interface SavedHolders {
  holding: Bitset;
  all: Bitset;
  count: number;
  last: number;
}

/**
 * Ids are mostly given out in the voters' order, so that the nth voter to bring a new one has id n.
 * These voters' ids can be found eight at a time, without looking any up.
 */
export class FirstHolders {
  /** Those who still have the id that they brought. */
  holding: Bitset = new Int32Array(0);
  #all: Bitset = new Int32Array(0);
  #count = 0;
  #last = -1;

  grow(capacity: number): void {
    this.holding = resized(this.holding, capacity / 32);
    this.#all = resized(this.#all, capacity / 32);
  }

  save(): SavedHolders {
    const { holding } = this;
    return { holding, all: this.#all, count: this.#count, last: this.#last };
  }

  restore({ holding, all, count, last }: SavedHolders): void {
    this.holding = resized(holding, this.holding.length);
    this.#all = resized(all, this.#all.length);
    this.#count = count;
    this.#last = last;
  }

  /** The voter's id has changed. */
  note(ordinal: number, id: number): void {
    const isNext = id === this.#count + 1 && ordinal > this.#last;
    setBit(this.holding, ordinal, isNext);
    if (!isNext) return;
    setBit(this.#all, ordinal, true);
    this.#count = id;
    this.#last = ordinal;
  }

  findIn(ids: Int32Array): void {
    this.holding.fill(0);
    this.#all.fill(0);
    this.#count = 0;
    this.#last = -1;
    for (let ordinal = 0; ordinal < ids.length; ordinal++)
      if (ids[ordinal] === this.#count + 1) this.note(ordinal, ids[ordinal]!);
  }

  /** The ids that these voters hold as the first, as a set with room for those below `limit`. */
  idsOf(voters: Bitset, limit: number): Bitset {
    const ids = emptyBitset(limit + 64);
    const [all, holding] = [this.#all, this.holding];
    for (let at = 0, id = 1; at < voters.length; at++) {
      const mask = all[at]!;
      const word = voters[at]! & holding[at]!;
      if (word !== 0) {
        let packed = packByte(0, mask >> 24, word >> 24);
        packed = packByte(packed, mask >> 16, word >> 16);
        packed = packByte(packed, mask >> 8, word >> 8);
        packed = packByte(packed, mask, word);
        ids[id >> 5]! |= packed << id;
        ids[(id >> 5) + 1] = (packed >>> 1) >> ~id;
      }
      id += bitsIn(mask);
    }
    return ids;
  }
}
