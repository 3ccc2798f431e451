import type { Bitset } from "./bitset";
import { setBit } from "./bitset";
import { resized } from "./resized";

/** A yes or no for each voter. */
export class FlagColumn {
  constructor(public bits: Bitset = new Int32Array(0)) {}

  grow(capacity: number): void {
    this.bits = resized(this.bits, capacity / 32);
  }

  save(): Bitset {
    return this.bits;
  }

  restore(saved: Bitset): void {
    this.bits = resized(saved, this.bits.length);
  }

  set(ordinal: number, on: boolean): void {
    setBit(this.bits, ordinal, on);
  }
}
