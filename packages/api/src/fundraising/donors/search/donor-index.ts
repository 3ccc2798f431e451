import Fuse from "fuse.js";

import { giveWay } from "@field/db";
import {
  CAPACITY_BANDS,
  CONTACT_PREFERENCES,
  DONOR_LIMITS,
} from "@field/validators/fundraising/donor-options";
import type { Donor, DonorFilters } from "@field/validators/fundraising/donors";

import type { CampaignIndex } from "../../../platform/memory/in-memory";
import type { Services } from "../../../platform/services";
import { transactIn } from "../../../platform/services";
import { nameKeyOf } from "../ledger/person";
import { toDonor } from "../read-donor";
import type { ListedDonor } from "../read-donor";
import { mergeSorted } from "./merge-sorted";
import type { DonorCursor } from "./read-changed-donors";
import { readChangedDonors } from "./read-changed-donors";

const PAGE = 2_000;
const START = { version: 0, id: "00000000-0000-0000-0000-000000000000" };
const BYTES_PER_DONOR = 700;
const MAX_WORDS = 6;
const MAX_WORD_LENGTH = 24;
// About one slip in three letters.
const FUZZY = { keys: ["nameKey"], ignoreLocation: true, threshold: 0.34 };

/** Each run of three letters in these words, padded so that their beginnings count for more, as ten bits a letter. */
function trigramsOf(words: string[]): Set<number> {
  const trigrams = new Set<number>();
  for (const word of words) {
    let run = 0;
    for (let at = 0; at <= word.length; at++) {
      const letter = at < word.length ? word.charCodeAt(at) & 0x3ff : 0;
      run = ((run & 0xfffff) << 10) | letter;
      trigrams.add(run);
    }
  }
  return trigrams;
}

const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

/** A bit for the band and one for the preference, so that a scan reads one small number for each donor. */
function traitsOf({ capacityBand, contactPreference }: DonorFilters): number {
  const band = capacityBand ? 1 << CAPACITY_BANDS.indexOf(capacityBand) : 0;
  const preference = contactPreference
    ? 1 << CONTACT_PREFERENCES.indexOf(contactPreference)
    : 0;
  return band | (preference << CAPACITY_BANDS.length);
}

/** One campaign's donors in memory, each in a slot. fuse.js is too slow to read them all, so trigrams pick the names that it ranks. */
export class DonorIndex implements CampaignIndex {
  private readonly slotById = new Map<string, number>();
  private readonly slotsByTrigram = new Map<number, number[]>();
  private readonly donors: Donor[] = [];
  private readonly nameKeys: string[] = [];
  private readonly totals: number[] = [];
  private readonly traits: number[] = [];
  private order: number[] = [];
  /** The slots whose place in `order` is missing or out of date. */
  private readonly changed = new Set<number>();
  private readonly removed = new Set<number>();
  private seen: DonorCursor = START;
  private removedThrough = 0;

  constructor(
    private readonly services: Services,
    private readonly campaignId: string,
  ) {}

  get bytes(): number {
    return this.donors.length * BYTES_PER_DONOR;
  }

  async catchUp(): Promise<void> {
    const transact = transactIn(this.services, this.campaignId);
    for (;;) {
      const { donors: rows, removed } = await transact(
        (scope) =>
          readChangedDonors(scope, this.seen, this.removedThrough, PAGE),
        { readOnly: true, keyed: true },
      );
      for (const row of rows) this.put(row);
      for (const { id } of removed) this.remove(id);
      this.removedThrough = removed.at(-1)?.version ?? this.removedThrough;
      this.seen = rows.at(-1) ?? this.seen;
      if (rows.length < PAGE) return;
      await giveWay(this.services.database);
    }
  }

  private put(row: ListedDonor): void {
    const slot = this.slotById.get(row.id) ?? this.donors.length;
    this.slotById.set(row.id, slot);
    const names = [row, ...(row.aliases ?? [])]
      .map(({ nameKey }) => nameKey)
      .join(" ");
    if (this.nameKeys[slot] !== names) this.rename(slot, names);
    this.donors[slot] = toDonor(row);
    this.totals[slot] = row.totalCents;
    this.traits[slot] = traitsOf(this.donors[slot]);
    this.changed.add(slot);
  }

  private remove(id: string): void {
    const slot = this.slotById.get(id);
    if (slot === undefined) return;
    this.removed.add(slot);
    this.changed.add(slot);
  }

  /** The closest names first where a name is given, and otherwise the largest totals. */
  search(filters: DonorFilters): Donor[] {
    const wanted = traitsOf(filters);
    const fitting = this.largestFirst().filter(
      (slot) => (this.traits[slot]! & wanted) === wanted,
    );
    if (!filters.name?.trim()) return fitting.map((slot) => this.donors[slot]!);

    const words = nameKeyOf(filters.name)
      .split(" ", MAX_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    const closest = this.shortlist(words, fitting).map((slot) => ({
      slot,
      nameKey: this.nameKeys[slot],
    }));
    return new Fuse(closest, FUZZY)
      .search({ $and: words.map((nameKey) => ({ nameKey })) })
      .map(({ item }) => this.donors[item.slot]!);
  }

  /** A total order, so that every process gives the same answer. */
  largestFirst(): number[] {
    const { order, changed, totals, donors } = this;
    if (changed.size === 0) return order;
    const compare = (a: number, b: number): number =>
      totals[b]! - totals[a]! ||
      compareText(donors[a]!.name, donors[b]!.name) ||
      compareText(donors[a]!.id, donors[b]!.id);
    this.order = mergeSorted(
      order.filter((slot) => !changed.has(slot)),
      [...changed].filter((slot) => !this.removed.has(slot)).sort(compare),
      compare,
    );
    changed.clear();
    return this.order;
  }

  private shortlist(words: string[], among: number[]): number[] {
    const trigrams = trigramsOf(words);
    const shared = new Uint8Array(this.donors.length);
    for (const trigram of trigrams)
      for (const slot of this.slotsByTrigram.get(trigram) ?? [])
        shared[slot]!++;

    const byShared = Array.from(
      { length: trigrams.size + 1 },
      (): number[] => [],
    );
    for (const slot of among) {
      const count = shared[slot]!;
      if (count > 0 && byShared[count]!.length < DONOR_LIMITS.nameMatches)
        byShared[count]!.push(slot);
    }
    return byShared.reverse().flat().slice(0, DONOR_LIMITS.nameMatches);
  }

  private rename(slot: number, nameKey: string): void {
    for (const trigram of trigramsOf(this.nameKeys[slot]?.split(" ") ?? [])) {
      const slots = this.slotsByTrigram.get(trigram)!;
      slots.splice(slots.indexOf(slot), 1);
    }
    for (const trigram of trigramsOf(nameKey.split(" "))) {
      const slots = this.slotsByTrigram.get(trigram);
      if (slots) slots.push(slot);
      else this.slotsByTrigram.set(trigram, [slot]);
    }
    this.nameKeys[slot] = nameKey;
  }
}
