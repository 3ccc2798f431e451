import { naturalOrder } from "@field/rules/platform/natural-order";

import type { SavedValues } from "./value-column";
import { ValueColumn } from "./value-column";

interface SavedTexts extends SavedValues<string> {
  sortedCodes: Int32Array;
}

/** A column that voters can be sorted by. */
export class TextColumn extends ValueColumn<string> {
  #sortedCodes = new Int32Array(0);
  #ranks = new Int32Array(1);
  #additionsRanked = 0;

  override save(): SavedTexts {
    const saved = super.save();
    const sortedCodes = this.#sortedCodes.filter(
      (code) => code < saved.values.length,
    );
    return { ...saved, sortedCodes };
  }

  override restore(saved: SavedTexts): void {
    super.restore(saved);
    this.#sortedCodes = saved.sortedCodes.slice();
  }

  /** Each code's place in alphabetical order, from 1. Spellings that differ only in case or accents tie. */
  ranks(): Int32Array {
    if (this.#additionsRanked === this.additions) return this.#ranks;
    const compare = (a: number, b: number): number =>
      naturalOrder.compare(this.values[a]!, this.values[b]!);
    // Starting from the last order makes the sort nearly linear when few values are new.
    const codes = [...this.#sortedCodes];
    while (codes.length < this.values.length - 1) codes.push(codes.length + 1);
    codes.sort(compare);

    this.#additionsRanked = this.additions;
    this.#sortedCodes = Int32Array.from(codes);
    this.#ranks = new Int32Array(this.values.length);
    let rank = 0;
    codes.forEach((code, at) => {
      if (at === 0 || compare(codes[at - 1]!, code) !== 0) rank++;
      this.#ranks[code] = rank;
    });
    return this.#ranks;
  }

  /** Text that no voter has falls halfway between two ranks. */
  rankOf(text: string | null): number {
    const ranks = this.ranks();
    const known = this.values.indexOf(text);
    if (known >= 0) return ranks[known]!;
    const compareTo = (code: number): number =>
      naturalOrder.compare(text!, this.values[code]!);
    const before = this.#sortedCodes.findLast((code) => compareTo(code) >= 0);
    if (before === undefined) return 0.5;
    return ranks[before]! + (compareTo(before) === 0 ? 0 : 0.5);
  }
}
