import { LRUCache } from "lru-cache";

import type { Bitset } from "./bitset";
import { countBoth, isMostlyFull, lowestOrdinal, setBit } from "./bitset";
import { resized } from "./resized";
import type { Codes } from "./select-codes";
import { selectCodes } from "./select-codes";

interface View<Value> {
  accepts: (value: Value) => boolean;
  bits: Bitset;
}

const MAX_VIEWS = 10;
/** Up to this many values, a bitset for each counts faster than visiting the voters. */
const FEW_VALUES = 8;

/** One value or none for each voter, held as a code into a dictionary. Code 0 is "unknown". */
export class ValueColumn<Value extends string | number> {
  codes: Codes;
  /** By code. One that no voter has keeps its last value, which another code may have too. */
  readonly values: (Value | null)[] = [null];
  /** How many times a value has been given a code. */
  protected additions = 0;
  readonly #uses: number[] = [0];
  readonly #codeOf = new Map<Value, number>();
  /** Codes that no voter has any longer. New values take these first, so the dictionary does not grow with age. */
  readonly #unused: number[] = [];
  readonly #views = new LRUCache<string, View<Value>>({ max: MAX_VIEWS });

  constructor(capacity = 0) {
    this.codes = new Uint8Array(capacity);
  }

  grow(capacity: number): void {
    this.codes = resized(this.codes, capacity);
    for (const view of this.#views.values()) {
      view.bits = resized(view.bits, capacity / 32);
    }
  }

  get(ordinal: number): Value | null {
    return this.values[this.codes[ordinal]!] ?? null;
  }

  setEach(ordinals: number[], values: (Value | null)[]): void {
    const views = [...this.#views.values()];
    for (let at = 0; at < ordinals.length; at++) {
      const ordinal = ordinals[at]!;
      const value = values[at] ?? null;
      const code =
        value === null ? 0 : (this.#codeOf.get(value) ?? this.#add(value));
      const old = this.codes[ordinal]!;
      if (code === old) continue;
      this.codes[ordinal] = code;
      if (--this.#uses[old]! === 0 && old !== 0) this.#release(old);
      this.#uses[code]!++;
      for (const { bits, accepts } of views)
        setBit(bits, ordinal, value !== null && accepts(value));
    }
  }

  clear(ordinals: number[]): void {
    this.setEach(ordinals, []);
  }

  /** The values that some voter has, with how many do. */
  inUse(): Map<Value, number> {
    return this.byValue(this.#uses);
  }

  /** The voters whose value is known and accepted. */
  select(accepts: (value: Value) => boolean): Bitset {
    const wanted = new Uint8Array(this.values.length);
    for (let code = 1; code < wanted.length; code++) {
      wanted[code] = accepts(this.values[code]!) ? 1 : 0;
    }
    return selectCodes(this.codes, wanted);
  }

  /** Like `select`, but kept under a name and updated by each write. Do not change the result. */
  view(name: string, accepts: (value: Value) => boolean): Bitset {
    const view = this.#views.get(name) ?? {
      accepts,
      bits: this.select(accepts),
    };
    this.#views.set(name, view);
    return view.bits;
  }

  known(): Bitset {
    return this.view("known", () => true);
  }

  oneOf(values: readonly Value[]): Bitset {
    const wanted = new Set(values);
    return this.view(JSON.stringify(values), (value) => wanted.has(value));
  }

  /** How many of the voters have each value that is in use. */
  tally(voters: Bitset): Map<Value, number> {
    return this.byValue(this.tallyCodes(voters));
  }

  codesInUse(): number[] {
    return [...this.#codeOf.values()];
  }

  codeOf(value: Value): number | undefined {
    return this.#codeOf.get(value);
  }

  /** Like `tally`, by code. */
  tallyCodes(voters: Bitset): ArrayLike<number> {
    if (this.values.length <= FEW_VALUES + 1) {
      return this.values.map((value) =>
        value === null ? 0 : countBoth(voters, this.oneOf([value])),
      );
    }
    const { codes } = this;
    const known = this.known();
    // Where most voters are in the set, it is quicker to take away those who are not.
    const most = isMostlyFull(voters);
    const [flip, step] = most ? [-1, -1] : [0, 1];
    const counts = most
      ? Int32Array.from(this.#uses)
      : new Int32Array(this.values.length);
    for (let at = 0; at < voters.length; at++) {
      for (
        let word = (voters[at]! ^ flip) & known[at]!;
        word !== 0;
        word &= word - 1
      ) {
        counts[codes[lowestOrdinal(at, word)]!]! += step;
      }
    }
    return counts;
  }

  /** Turns numbers by code into numbers by value, for the values in use. */
  byValue(counts: ArrayLike<number>): Map<Value, number> {
    const byValue = new Map<Value, number>();
    for (let code = 1; code < this.values.length; code++) {
      if (this.#uses[code]! > 0) byValue.set(this.values[code]!, counts[code]!);
    }
    return byValue;
  }

  #release(code: number): void {
    this.#codeOf.delete(this.values[code]!);
    this.#unused.push(code);
  }

  #add(value: Value): number {
    const code = this.#unused.pop() ?? this.#newCode();
    this.values[code] = value;
    this.#codeOf.set(value, code);
    this.additions++;
    return code;
  }

  #newCode(): number {
    const code = this.#uses.push(0) - 1;
    if (code === 2 ** 8) this.codes = new Uint16Array(this.codes);
    if (code === 2 ** 16) this.codes = new Int32Array(this.codes);
    return code;
  }
}
