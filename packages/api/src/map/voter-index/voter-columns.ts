import { normalizeUnit } from "@field/geo/address/units";
import { hasTrait } from "@field/validators/platform/outcomes";

import { hasBit } from "./columns/bitset";
import { FlagColumn } from "./columns/flag-column";
import { adopted, resized } from "./columns/resized";
import { SharedColumn } from "./columns/shared-column";
import { TextColumn } from "./columns/text-column";
import { ValueColumn } from "./columns/value-column";
import type { VoterFacts } from "./read-voter-facts";

const NUMBER_AND_STREET = /^(\S*\d\S*(?: \d\/\d)?) +(.+)$/;

/** What a snapshot copies at one instant. `save` may give its own arrays, so serialize them before any await. */
export interface Part<Saved = unknown> {
  save(): Saved;
  restore(saved: Saved): void;
}

/** What the voter file says about each active voter, by ordinal. */
export class VoterColumns {
  lat: Float64Array = new Float64Array(0);
  lng: Float64Array = new Float64Array(0);
  readonly active = new FlagColumn();
  readonly saysVoted = new FlagColumn();
  readonly departed = new FlagColumn();
  readonly alreadyVoted = new FlagColumn();
  readonly hasPhone = new FlagColumn();
  readonly firstName = new TextColumn();
  readonly lastName = new TextColumn();
  readonly street = new TextColumn();
  readonly houseNumber = new TextColumn();
  /** As YYYYMMDD; a year alone is YYYY0000. */
  readonly birth = new ValueColumn<number>();
  readonly gender = new ValueColumn<string>();
  readonly party = new ValueColumn<string>();
  readonly precinct = new ValueColumn<string>();
  readonly district = new ValueColumn<string>();
  /** Known only for voters whose pin is their ZIP area's point. */
  readonly zip = new ValueColumn<string>();
  readonly voteHistoryCount = new ValueColumn<number>();
  readonly supportScore = new ValueColumn<number>();
  readonly door = new SharedColumn();
  /** The first number that was not wrong for them, or disconnected when they were called. */
  readonly phone = new SharedColumn();

  grow(capacity: number): void {
    for (const column of Object.values(this) as (FlagColumn | Float64Array)[]) {
      if ("grow" in column) column.grow(capacity);
    }
    this.lat = resized(this.lat, capacity);
    this.lng = resized(this.lng, capacity);
  }

  /** Every column, by name. */
  parts(): Record<string, Part> {
    const columns = Object.entries(this) as [string, Part][];
    const degrees = (name: "lat" | "lng"): Part<Float64Array> => ({
      save: () => this[name],
      restore: (saved) => (this[name] = adopted(saved, this[name].length)),
    });
    return {
      ...Object.fromEntries(columns),
      lat: degrees("lat"),
      lng: degrees("lng"),
    };
  }

  /** The voters whom these facts could put in another area. */
  wouldMove(facts: VoterFacts): number[] {
    return facts.ordinal.filter(
      (ordinal, at) =>
        !hasBit(this.active.bits, ordinal) ||
        facts.lat[at] !== this.lat[ordinal] ||
        facts.lng[at] !== this.lng[ordinal] ||
        facts.precinct[at] !== this.precinct.get(ordinal) ||
        facts.district[at] !== this.district.get(ordinal) ||
        facts.zipArea[at] !== this.zip.get(ordinal),
    );
  }

  /** For voters who are deleted or inactive. */
  remove(ordinals: number[]): void {
    for (const ordinal of ordinals) {
      this.active.set(ordinal, false);
      this.lat[ordinal] = this.lng[ordinal] = 0;
    }
    for (const column of Object.values(this) as (SharedColumn | FlagColumn)[]) {
      if ("clear" in column) column.clear(ordinals);
    }
  }

  /** One column at a time, so that its dictionary stays in the processor's cache. */
  set(facts: VoterFacts): void {
    const { ordinal: ordinals } = facts;
    const addresses = facts.address.map(splitAddress);
    this.firstName.setEach(ordinals, facts.firstName);
    this.lastName.setEach(ordinals, facts.lastName);
    this.street.setEach(
      ordinals,
      addresses.map(({ street }) => street),
    );
    this.houseNumber.setEach(
      ordinals,
      addresses.map(({ number }) => number),
    );
    this.birth.setEach(ordinals, facts.birth);
    this.gender.setEach(ordinals, facts.gender);
    this.party.setEach(ordinals, facts.party);
    this.precinct.setEach(ordinals, facts.precinct);
    this.district.setEach(ordinals, facts.district);
    this.zip.setEach(ordinals, facts.zipArea);
    this.voteHistoryCount.setEach(ordinals, facts.voteHistoryCount);
    this.supportScore.setEach(ordinals, facts.supportScore);
    this.door.setEach(ordinals, doorKeys(facts));
    this.phone.setEach(ordinals, numbersToCall(facts));
    ordinals.forEach((ordinal, at) => {
      this.lat[ordinal] = facts.lat[at]!;
      this.lng[ordinal] = facts.lng[at]!;
      this.active.set(ordinal, true);
      this.saysVoted.set(ordinal, facts.saysVoted[at]!);
      this.departed.set(ordinal, facts.departed[at]!);
      this.alreadyVoted.set(ordinal, facts.alreadyVoted[at]!);
      this.hasPhone.set(ordinal, facts.phone[at] !== null);
    });
  }
}

function splitAddress(address: string): {
  number: string | null;
  street: string;
} {
  const parts = NUMBER_AND_STREET.exec(address);
  return { number: parts?.[1] ?? null, street: parts?.[2] ?? address };
}

function numbersToCall(facts: VoterFacts): (number | null)[] {
  return facts.phone.map((main, at) => {
    const attempts = facts.attempts.get(facts.ordinal[at]!);
    if (main === null || !attempts) return main;
    const bad = attempts
      .filter(
        ({ outcome }) =>
          hasTrait(outcome, "dropsNumberForVoter") ||
          hasTrait(outcome, "dropsNumberForAll"),
      )
      .map(({ phone }) => Number(phone));
    const spares = facts.sparePhones[at]?.map(Number) ?? [];
    return [main, ...spares].find((number) => !bad.includes(number)) ?? null;
  });
}

function doorKeys(facts: VoterFacts): (number | null)[] {
  const units = new Map(
    [...new Set(facts.unit)].map((unit) => [unit, `#${normalizeUnit(unit)}`]),
  );
  return facts.buildingKey.map((building, at) =>
    facts.zipArea[at] === null
      ? hashOf([building, units.get(facts.unit[at]!)!])
      : null,
  );
}

/** 52 bits: among a million doors, two collide about once in ten thousand campaigns. */
function hashOf(texts: string[]): number {
  let low = 0x811c9dc5 | 0;
  let high = 0x41c6ce57;
  for (const text of texts) {
    for (let at = 0; at < text.length; at++) {
      low = Math.imul(low ^ text.charCodeAt(at), 0x01000193);
      high = Math.imul(high ^ (high >>> 15) ^ text.charCodeAt(at), 0x5f356495);
    }
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
