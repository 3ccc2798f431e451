import type { Bitset } from "./bitset";
import { countBits, lowestOrdinal, setBit, without } from "./bitset";
import type { SavedHolders } from "./first-holders";
import { FirstHolders } from "./first-holders";
import { adopted, resized } from "./resized";

const MAX_LOAD = 0.8;
/** Room for new keys, as a share of the voters. More would cost memory; less, more renumbering. */
const SPARE = 1 / 16;

interface SavedKeys {
  ids: Int32Array;
  keys: Float64Array;
  slots: Int32Array;
  nextId: number;
  firsts: SavedHolders;
}

/**
 * Something that a few voters share, such as a door or a phone number, known by a whole number under 2^53.
 * There are nearly as many as voters, so they are numbered in typed arrays: with a Map, the index would miss
 * its memory target in the `map` benchmark.
 */
export class SharedColumn {
  /** By voter; 0 is none. Any write may renumber them all. */
  ids: Int32Array = new Int32Array(0);
  #keys: Float64Array = new Float64Array(64);
  #slots: Int32Array = new Int32Array(128);
  #nextId = 1;
  readonly #firsts = new FirstHolders();

  grow(capacity: number): void {
    this.#firsts.grow(capacity);
    this.ids = resized(this.ids, capacity);
  }

  /** First blanks the keys that no voter has any longer, so that they are not saved. */
  save(): SavedKeys {
    const [ids, keys] = [this.ids, this.#keys];
    const inUse = new Uint8Array(this.#nextId);
    for (let ordinal = ids.length - 1; ordinal >= 0; ordinal--)
      inUse[ids[ordinal]!] = 1;
    for (let id = 1; id < inUse.length; id++) if (!inUse[id]) keys[id] = NaN;
    return {
      ids,
      keys,
      slots: this.#slots,
      nextId: this.#nextId,
      firsts: this.#firsts.save(),
    };
  }

  restore({ ids, keys, slots, nextId, firsts }: SavedKeys): void {
    this.ids = adopted(ids, this.ids.length);
    this.#keys = adopted(keys);
    this.#slots = adopted(slots);
    this.#nextId = nextId;
    this.#firsts.restore(firsts);
  }

  get(ordinal: number): number | null {
    const id = this.ids[ordinal];
    return id ? this.#keys[id]! : null;
  }

  /** How many keys it has room for. */
  get room(): number {
    return this.#keys.length;
  }

  setEach(ordinals: number[], keys: (number | null)[]): void {
    if (this.#nextId + keys.length > this.room) this.#renumber(keys.length);
    ordinals.forEach((ordinal, at) => {
      const key = keys[at] ?? null;
      const id = key === null ? 0 : this.#idOf(key) || this.#add(key);
      if (id === this.ids[ordinal]) return;
      this.ids[ordinal] = id;
      this.#firsts.note(ordinal, id);
    });
  }

  clear(ordinals: number[]): void {
    this.setEach(ordinals, []);
  }

  /** How many different ones the voters have, other than those left out. */
  countDistinct(voters: Bitset, leftOut: number[][] = []): number {
    const seen = this.#firsts.idsOf(voters, this.#nextId);
    addIds(seen, this.ids, without(voters, this.#firsts.holding));
    setBit(seen, 0, false);
    for (const keys of leftOut) {
      for (const key of keys) setBit(seen, this.#idOf(key), false);
    }
    return countBits(seen);
  }

  #idOf(key: number): number {
    return this.#slots[this.#slotOf(key)]!;
  }

  /** The key's slot, or the free one where it belongs (linear probing). There are more slots than room for keys, so one is free. */
  #slotOf(key: number): number {
    const slots = this.#slots;
    const mixed = Math.imul((key | 0) ^ (key / 2 ** 32), 0x9e3779b1) >>> 0;
    let slot = Math.floor((mixed / 2 ** 32) * slots.length);
    while (slots[slot] !== 0 && this.#keys[slots[slot]!] !== key) {
      slot = slot + 1 === slots.length ? 0 : slot + 1;
    }
    return slot;
  }

  #add(key: number): number {
    const id = this.#nextId++;
    this.#keys[id] = key;
    this.#slots[this.#slotOf(key)] = id;
    return id;
  }

  /** Forgets the keys that no voter has any longer, and makes room for those to come. */
  #renumber(coming: number): void {
    const [ids, oldKeys] = [this.ids, this.#keys];
    const newIds = new Int32Array(this.#nextId);
    const kept: number[] = [];
    for (let ordinal = 0; ordinal < ids.length; ordinal++) {
      const id = ids[ordinal]!;
      if (id !== 0) ids[ordinal] = newIds[id] ||= kept.push(oldKeys[id]!);
    }
    const room = 1 + kept.length + coming + Math.ceil(ids.length * SPARE);
    this.#keys = new Float64Array(room);
    this.#slots = new Int32Array(Math.ceil(room / MAX_LOAD));
    this.#nextId = 1;
    for (const key of kept) this.#add(key);
    this.#firsts.findIn(ids);
  }
}

function addIds(seen: Bitset, ids: Int32Array, voters: Bitset): void {
  for (let at = 0; at < voters.length; at++) {
    for (let word = voters[at]!; word !== 0; word &= word - 1) {
      const id = ids[lowestOrdinal(at, word)]!;
      seen[id >>> 5]! |= 1 << id;
    }
  }
}
