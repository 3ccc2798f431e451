import { LRUCache } from "lru-cache";

import type { Bitset } from "./bitset";
import { both, countBoth, isMostlyFull, setBit, without } from "./bitset";
import { adopted, resized } from "./resized";
import type { Codes } from "./scan-codes";
import { countCodes, selectCodes } from "./scan-codes";

interface View<Value> {
  accepts: (value: Value) => boolean;
  bits: Bitset;
}

export interface SavedValues<Value> {
  codes: Codes;
  values: (Value | null)[];
  uses: Int32Array;
}

const MAX_VIEWS = 10;
/** Up to this many values, a bitset for each counts faster than visiting the voters. */
const FEW_VALUES = 8;
/** Unless fewer voters than this have a value at all. */
const RARE_SHARE = 0.02;

/** One value or none for each voter, held as a code into a dictionary. Code 0 is "unknown". */
export class ValueColumn<Value extends string | number> {
  codes: Codes;
  /** By code. One that no voter has keeps its last value, which another code may have too. */
  values: (Value | null)[] = [null];
  /** How many times a value has been given a code. */
  protected additions = 0;
  /** By code, with room to spare. Code 0 counts down, once for each voter who has a value. */
  #uses = new Int32Array(16);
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

  /** Changes whenever the values in use do. */
  get revision(): string {
    return `${this.additions} ${this.#codeOf.size}`;
  }

  /** A value that no voter has any longer is not saved: its code gets one that is in use. */
  save(): SavedValues<Value> {
    const [filler] = this.#codeOf.keys();
    const values = this.values.map((value, code) =>
      code === 0 || this.#uses[code]! > 0 ? value : filler!,
    );
    return {
      codes: this.codes,
      values: filler === undefined ? [null] : values,
      uses: this.#uses,
    };
  }

  /** Only for a column that nothing has been put in. It keeps its capacity. */
  restore({ codes, values, uses }: SavedValues<Value>): void {
    this.codes = adopted(codes, this.codes.length);
    this.values = values;
    this.#uses = uses.slice();
    this.additions = values.length - 1;
    for (let code = 1; code < values.length; code++) {
      if (uses[code]! > 0) this.#codeOf.set(values[code]!, code);
      else this.#unused.push(code);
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
      const left = --this.#uses[old]!;
      if (left === 0 && old !== 0) this.#release(old);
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
  view(
    name: string,
    accepts: (value: Value) => boolean,
    select = (): Bitset => this.select(accepts),
  ): Bitset {
    const view = this.#views.get(name) ?? { accepts, bits: select() };
    this.#views.set(name, view);
    return view.bits;
  }

  known(): Bitset {
    return this.view("known", () => true);
  }

  oneOf(values: readonly Value[]): Bitset {
    const chosen = new Set(values);
    // Looks the few values up, since the dictionary may have one for each voter.
    const select = (): Bitset => {
      const wanted = new Uint8Array(this.values.length);
      for (const value of values) wanted[this.codeOf(value) ?? 0] = 1;
      wanted[0] = 0;
      return selectCodes(this.codes, wanted);
    };
    return this.view(
      JSON.stringify(values),
      (value) => chosen.has(value),
      select,
    );
  }

  /** How many of the voters have each value that is in use. */
  tally(voters: Bitset): Map<Value, number> {
    return this.byValue(this.tallyCodes(voters));
  }

  codesInUse(): number[] {
    return [...this.#codeOf.values()];
  }

  /** Of the codes in use whose value fits, those with the highest counts, and how many fit. */
  commonest(
    counts: ArrayLike<number>,
    limit: number,
    fits?: (value: Value) => boolean,
  ): { codes: number[]; fitting: number } {
    const [uses, values] = [this.#uses, this.values];
    const highest = (codes: number[]): number[] =>
      codes.sort((a, b) => counts[b]! - counts[a]!).slice(0, limit);
    let codes: number[] = [];
    let fitting = 0;
    let toBeat = -1;
    for (let code = 1; code < values.length; code++) {
      if (uses[code] === 0 || (fits && !fits(values[code]!))) continue;
      fitting++;
      if (counts[code]! <= toBeat || codes.push(code) < 2 * limit) continue;
      codes = highest(codes);
      toBeat = counts[codes.at(-1)!]!;
    }
    return { codes: highest(codes), fitting };
  }

  codeOf(value: Value): number | undefined {
    return this.#codeOf.get(value);
  }

  /** Like `tally`, by code. */
  tallyCodes(voters: Bitset): ArrayLike<number> {
    const isRare = -this.#uses[0]! < this.codes.length * RARE_SHARE;
    if (this.values.length <= FEW_VALUES + 1 && !isRare) {
      return this.values.map((value) =>
        value === null ? 0 : countBoth(voters, this.oneOf([value])),
      );
    }
    // Where most voters are in the set, it is quicker to take away those who are not.
    const most = isMostlyFull(voters);
    const visited = (most ? without : both)(this.known(), voters);
    const counts = countCodes(this.codes, visited, this.values.length);
    if (most) {
      const uses = this.#uses;
      for (let code = 1; code < counts.length; code++)
        counts[code] = uses[code]! - counts[code]!;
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
    const code = this.values.length;
    if (code === this.#uses.length) this.#uses = resized(this.#uses, code * 2);
    if (code === 2 ** 8) this.codes = new Uint16Array(this.codes);
    if (code === 2 ** 16) this.codes = new Int32Array(this.codes);
    return code;
  }
}
