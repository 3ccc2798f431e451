import type { Bitset } from "./bitset";
import { countBits, emptyBitset, lowestOrdinal, setBit } from "./bitset";
import { resized } from "./resized";

const MAX_LOAD = 0.8;

/**
 * Something that a few voters share, such as a door or a phone number, known by a whole number under 2^53.
 * There are nearly as many as voters, so they are numbered in typed arrays rather than in a Map.
 */
export class SharedColumn {
  /** By voter; 0 is none. */
  ids = new Int32Array(0);
  #keys = new Float64Array(64);
  #slots = new Int32Array(128);
  #nextId = 1;

  grow(capacity: number): void {
    this.ids = resized(this.ids, capacity);
  }

  get(ordinal: number): number | null {
    const id = this.ids[ordinal];
    return id ? this.#keys[id]! : null;
  }

  setEach(ordinals: number[], keys: (number | null)[]): void {
    ordinals.forEach((ordinal, at) => {
      const key = keys[at] ?? null;
      this.ids[ordinal] =
        key === null ? 0 : this.#idOf(key) || this.#add(key, ordinal);
    });
  }

  /** How many different ones the voters have, other than those left out. */
  countDistinct(voters: Bitset, leftOut: number[][] = []): number {
    const { ids } = this;
    const seen = emptyBitset(this.#nextId);
    for (let at = 0; at < voters.length; at++) {
      for (let word = voters[at]!; word !== 0; word &= word - 1) {
        const id = ids[lowestOrdinal(at, word)]!;
        seen[id >>> 5]! |= 1 << id;
      }
    }
    setBit(seen, 0, false);
    for (const keys of leftOut) {
      for (const key of keys) setBit(seen, this.#idOf(key), false);
    }
    return countBits(seen);
  }

  #idOf(key: number): number {
    return this.#slots[this.#slotOf(key)]!;
  }

  /** The key's slot, or the free one where it belongs (linear probing). */
  #slotOf(key: number): number {
    const slots = this.#slots;
    const mixed = Math.imul((key | 0) ^ (key / 2 ** 32), 0x9e3779b1) >>> 0;
    let slot = Math.floor((mixed / 2 ** 32) * slots.length);
    while (slots[slot] !== 0 && this.#keys[slots[slot]!] !== key) {
      slot = slot + 1 === slots.length ? 0 : slot + 1;
    }
    return slot;
  }

  #add(key: number, ordinal: number): number {
    const id = this.#nextId++;
    if (id === this.#keys.length) {
      // Growing is slow and spare room is costly, so it expects the voters still to come to be like those so far.
      const expected = (id * this.ids.length) / Math.max(id, ordinal + 1);
      this.#keys = resized(
        this.#keys,
        Math.ceil(Math.min(id * 4, expected) * 1.03) + 1,
      );
      this.#slots = new Int32Array(Math.ceil(this.#keys.length / MAX_LOAD));
      for (let old = 1; old < id; old++) {
        this.#slots[this.#slotOf(this.#keys[old]!)] = old;
      }
    }
    this.#keys[id] = key;
    this.#slots[this.#slotOf(key)] = id;
    return id;
  }
}
