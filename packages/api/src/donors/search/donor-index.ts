import Fuse from "fuse.js";

import { DONOR_LIMITS } from "@field/validators/donor-options";
import type { Donor, DonorFilters } from "@field/validators/donors";

import { nameKeyOf } from "../ledger/person";
import type { DonorRow } from "../read-donor";
import { toDonor } from "../read-donor";

const MAX_WORDS = 6;
const MAX_WORD_LENGTH = 24;
// About one slip in three letters.
const FUZZY = { keys: ["nameKey"], ignoreLocation: true, threshold: 0.34 };

interface Entry {
  slot: number;
  nameKey: string;
  totalCents: number;
  donor: Donor;
}

/** Each run of three letters in these words, padded so that their beginnings count for more. */
function trigramsOf(words: string[]): Set<string> {
  const trigrams = new Set<string>();
  for (const word of words) {
    const padded = `  ${word} `;
    for (let at = 0; at + 3 <= padded.length; at++)
      trigrams.add(padded.slice(at, at + 3));
  }
  return trigrams;
}

const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

/** A total order, so that every process gives the same answer. */
function largestFirst(a: Entry, b: Entry): number {
  return (
    b.totalCents - a.totalCents ||
    compareText(a.donor.name, b.donor.name) ||
    compareText(a.donor.id, b.donor.id)
  );
}

/** One campaign's donors in memory. fuse.js is too slow to read them all, so trigrams pick the names that it ranks. */
export class DonorIndex {
  private readonly byId = new Map<string, Entry>();
  private readonly slotsByTrigram = new Map<string, number[]>();
  private readonly entries: Entry[] = [];
  private isSorted = true;

  put(row: DonorRow): void {
    let entry = this.byId.get(row.id);
    if (!entry) {
      entry = {
        slot: this.entries.length,
        nameKey: "",
        totalCents: 0,
        donor: toDonor(row),
      };
      this.byId.set(row.id, entry);
      this.entries.push(entry);
    }
    if (entry.nameKey !== row.nameKey) this.rename(entry, row.nameKey);
    entry.totalCents = row.totalCents;
    entry.donor = toDonor(row);
    this.isSorted = false;
  }

  /** The closest names first where a name is given, and otherwise the largest totals. */
  search({
    name = "",
    capacityBand,
    contactPreference,
  }: DonorFilters): Donor[] {
    if (!this.isSorted) this.entries.sort(largestFirst);
    this.isSorted = true;
    const fits = ({ donor }: Entry): boolean =>
      (!capacityBand || donor.capacityBand === capacityBand) &&
      (!contactPreference || donor.contactPreference === contactPreference);
    if (!name.trim())
      return this.entries.filter(fits).map(({ donor }) => donor);

    const words = nameKeyOf(name)
      .split(" ", MAX_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    return new Fuse(this.shortlist(words, fits), FUZZY)
      .search({ $and: words.map((nameKey) => ({ nameKey })) })
      .map(({ item }) => item.donor);
  }

  private shortlist(words: string[], fits: (entry: Entry) => boolean): Entry[] {
    const trigrams = trigramsOf(words);
    const shared = new Uint8Array(this.entries.length);
    for (const trigram of trigrams)
      for (const slot of this.slotsByTrigram.get(trigram) ?? [])
        shared[slot]!++;

    const byShared = Array.from(
      { length: trigrams.size + 1 },
      (): Entry[] => [],
    );
    for (const entry of this.entries) {
      const count = shared[entry.slot]!;
      if (
        count > 0 &&
        byShared[count]!.length < DONOR_LIMITS.nameMatches &&
        fits(entry)
      )
        byShared[count]!.push(entry);
    }
    return byShared.reverse().flat().slice(0, DONOR_LIMITS.nameMatches);
  }

  private rename(entry: Entry, nameKey: string): void {
    if (entry.nameKey)
      for (const trigram of trigramsOf(entry.nameKey.split(" "))) {
        const slots = this.slotsByTrigram.get(trigram)!;
        slots.splice(slots.indexOf(entry.slot), 1);
      }
    for (const trigram of trigramsOf(nameKey.split(" "))) {
      if (!this.slotsByTrigram.has(trigram))
        this.slotsByTrigram.set(trigram, []);
      this.slotsByTrigram.get(trigram)!.push(entry.slot);
    }
    entry.nameKey = nameKey;
  }
}
