import { normalizeUnit } from "@field/geo/address/units";

import { hasBit } from "./columns/bitset";
import { FlagColumn } from "./columns/flag-column";
import { resized } from "./columns/resized";
import { SharedColumn } from "./columns/shared-column";
import { TextColumn } from "./columns/text-column";
import { ValueColumn } from "./columns/value-column";
import type { VoterFacts } from "./read-voter-facts";

const NUMBER_AND_STREET = /^(\S*\d\S*(?: \d\/\d)?) +(.+)$/;

/** What the voter file says about each active voter, by ordinal. */
export class VoterColumns {
  lat = new Float64Array(0);
  lng = new Float64Array(0);
  readonly active = new FlagColumn();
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

  /** Whether these facts could put the voter in another area. */
  wouldMove(ordinal: number, facts: VoterFacts | undefined): boolean {
    if (!hasBit(this.active.bits, ordinal)) return facts !== undefined;
    return (
      facts?.lat !== this.lat[ordinal] ||
      facts?.lng !== this.lng[ordinal] ||
      facts?.precinct !== this.precinct.get(ordinal) ||
      facts.district !== this.district.get(ordinal) ||
      facts.zipArea !== this.zip.get(ordinal)
    );
  }

  /** Without facts, the voter is deleted or inactive. Their sort keys stay, for a page that ended on them. */
  set(ordinal: number, facts: VoterFacts | undefined): void {
    this.active.set(ordinal, facts !== undefined);
    this.gender.set(ordinal, facts?.gender ?? null);
    this.party.set(ordinal, facts?.party ?? null);
    this.precinct.set(ordinal, facts?.precinct ?? null);
    this.district.set(ordinal, facts?.district ?? null);
    this.zip.set(ordinal, facts?.zipArea ?? null);
    if (!facts) return;

    const [, number, street] = NUMBER_AND_STREET.exec(facts.address) ?? [];
    this.lat[ordinal] = facts.lat;
    this.lng[ordinal] = facts.lng;
    this.departed.set(ordinal, facts.departed);
    this.alreadyVoted.set(ordinal, facts.alreadyVoted);
    this.hasPhone.set(ordinal, facts.phones !== null);
    this.firstName.set(ordinal, facts.firstName);
    this.lastName.set(ordinal, facts.lastName);
    this.street.set(ordinal, street ?? facts.address);
    this.houseNumber.set(ordinal, number ?? null);
    this.birth.set(ordinal, facts.birth);
    this.voteHistoryCount.set(ordinal, facts.voteHistoryCount);
    this.supportScore.set(ordinal, facts.supportScore);
    this.door.set(ordinal, facts.zipArea === null ? doorKey(facts) : null);
    this.phone.set(ordinal, numberToCall(facts));
  }
}

function numberToCall({ phones, attempts }: VoterFacts): number | null {
  const good = phones?.find(
    (number) =>
      !attempts?.some(
        ({ phone, outcome }) =>
          phone === number &&
          (outcome === "wrong_number" || outcome === "disconnected"),
      ),
  );
  return good ? Number(good) : null;
}

/** A 52-bit hash: among a million doors, two collide about once in ten thousand campaigns. */
function doorKey({ buildingKey, unit }: VoterFacts): number {
  const text = `${buildingKey}#${normalizeUnit(unit)}`;
  let [low, high] = [0x811c9dc5, 0x41c6ce57];
  for (let at = 0; at < text.length; at++) {
    low = Math.imul(low ^ text.charCodeAt(at), 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ text.charCodeAt(at), 0x5f356495);
  }
  return (high >>> 12) * 2 ** 32 + (low >>> 0);
}
