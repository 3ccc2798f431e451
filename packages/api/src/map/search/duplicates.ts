import { setImmediate as yieldToOthers } from "node:timers/promises";
import { once } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { distinctPair } from "@field/db/schema/voters/voters";
import type { DuplicatePage } from "@field/validators/voters/voters";

import { lockVoter, readVotersByOrdinal } from "../../voters";
import { ordinalsOf } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { openIndex } from "../voter-index/open-index";
import type { VoterColumns } from "../voter-index/voter-columns";

const PAIRS_PER_PAGE = 25;
const VOTERS_PER_TURN = 50_000;
/** More voters alike than this are a file's placeholder, such as "Confidential Voter". */
const MOST_ALIKE = 5;

/** By ordinal, a whole number that alike voters share. Zero is unknown, and is like nothing. */
type Trait = Int32Array;

interface Pair {
  ordinals: [lower: number, higher: number];
  reason: string;
}

/** Pairs of active voters who may be one person, the likeliest first. The cursor counts the pairs before. */
export async function listDuplicates(
  { services, member }: IndexReader,
  cursor?: string | null,
): Promise<DuplicatePage> {
  const { voters, transact } = await openIndex(services, member.campaignId);
  const toldApart = await transact((scope) =>
    scope.db.select().from(distinctPair).where(ofCampaign(scope, distinctPair)),
  );
  const seen = new Set(
    toldApart.map((pair) => [pair.lowerOrdinal, pair.higherOrdinal].join()),
  );
  const start = Number(cursor ?? 0);
  const end = start + PAIRS_PER_PAGE;
  const pairs: Pair[] = [];
  for await (const pair of likelyPairs(voters)) {
    if (!seen.has(pair.ordinals.join()) && pairs.push(pair) > end) break;
    seen.add(pair.ordinals.join());
  }

  const page = pairs.slice(start, end);
  const records = await transact((scope) =>
    readVotersByOrdinal(
      scope,
      page.flatMap(({ ordinals }) => ordinals),
    ),
  );
  return {
    pairs: page.flatMap(({ ordinals, reason }) => {
      const [one, other] = ordinals.map((ordinal) => records.get(ordinal));
      const areKin =
        one?.suffix && other?.suffix && one.suffix !== other.suffix;
      return one && other && !areKin ? { reason, voters: [one, other] } : [];
    }),
    nextCursor: pairs.length > end ? String(end) : null,
  };
}

export async function tellApart(
  scope: CampaignScope,
  id: string,
  otherId: string,
): Promise<void> {
  const ordinals = [
    await lockVoter(scope, id),
    await lockVoter(scope, otherId),
  ].map(({ ordinal }) => ordinal);
  await scope.db
    .insert(distinctPair)
    .values({
      campaignId: scope.campaignId,
      lowerOrdinal: Math.min(...ordinals),
      higherOrdinal: Math.max(...ordinals),
    })
    .onConflictDoNothing();
}

async function* likelyPairs(voters: VoterColumns): AsyncGenerator<Pair> {
  const name = (column: VoterColumns["firstName"]) =>
    once(() => recoded(column.codes, column.ranks()));
  const [first, last] = [name(voters.firstName), name(voters.lastName)];
  const birth = (ordinal: number): number => voters.birth.get(ordinal) ?? 0;
  const birthDate = once(() =>
    recoded(
      voters.birth.codes,
      Int32Array.from(voters.birth.values, (born) =>
        born && born % 10_000 ? born : 0,
      ),
    ),
  );
  // Copies, because a write between turns may renumber them.
  const door = () => voters.door.ids.slice();
  const phone = () => voters.phone.ids.slice();
  // A voter who is placed only by ZIP area has no door.
  const unplaced = [voters.zip, voters.street, voters.houseNumber].map(
    (column) => () => new Int32Array(column.codes),
  );
  const signs: [string, (() => Trait)[]][] = [
    ["Same name and birth date", [birthDate, first, last]],
    ["Same name and address", [door, first, last]],
    ["Same name and address", [...unplaced, first, last]],
    ["Same name and phone", [phone, first, last]],
    ["Same first name, birth date and address", [birthDate, door, first]],
    ["Same last name, birth date and address", [birthDate, door, last]],
  ];
  const active = ordinalsOf(voters.active.bits);
  for (const [reason, readers] of signs) {
    const traits = readers.map((read) => read());
    for await (const ordinals of alikeIn(active, traits))
      if (couldBeOneBirth(birth(ordinals[0]), birth(ordinals[1])))
        yield { ordinals, reason };
  }
}

function recoded(codes: ArrayLike<number>, byCode: Int32Array): Trait {
  const trait = new Int32Array(codes);
  for (let at = 0; at < trait.length; at++) trait[at] = byCode[trait[at]!] ?? 0;
  return trait;
}

/** A year that was worked out from an age can be one off. */
function couldBeOneBirth(one: number, other: number): boolean {
  const yearOf = (birth: number) => Math.floor(birth / 10_000);
  return !one || !other || Math.abs(yearOf(one) - yearOf(other)) <= 1;
}

async function* alikeIn(
  ordinals: Int32Array,
  traits: Trait[],
): AsyncGenerator<Pair["ordinals"]> {
  const hashes = new Int32Array(ordinals.length).fill(1);
  for (const trait of traits) {
    mixIn(hashes, ordinals, trait);
    await yieldToOthers();
  }
  const earlier = new Map<number, number[]>();
  for (const [nth, at] of mayRepeat(hashes).entries()) {
    if (nth % VOTERS_PER_TURN === 0) await yieldToOthers();
    const ordinal = ordinals[at]!;
    const others = earlier.get(hashes[at]!) ?? [];
    const alike = others.filter((other) =>
      traits.every((trait) => trait[other] === trait[ordinal]),
    );
    if (alike.length === MOST_ALIKE) continue;
    earlier.set(hashes[at]!, [...others, ordinal]);
    for (const other of alike) yield [other, ordinal];
  }
}

/** A hash is zero once a trait is unknown. */
function mixIn(hashes: Int32Array, ordinals: Int32Array, trait: Trait): void {
  for (let at = 0; at < hashes.length; at++) {
    const hash = hashes[at]!;
    const value = trait[ordinals[at]!]!;
    hashes[at] =
      hash &&
      value &&
      (Math.imul(hash ^ (hash >>> 15) ^ value, 0x9e3779b1) || 1);
  }
}

/** The places of all hashes that repeat, and of a few others. A Map of a state's voters would take a gigabyte. */
function mayRepeat(hashes: Int32Array): number[] {
  const places = sharingLeadingBits(hashes);
  const turned = Int32Array.from(places).map(
    (at) => (hashes[at]! << 16) | (hashes[at]! >>> 16),
  );
  return sharingLeadingBits(turned).map((nth) => places[nth]!);
}

function sharingLeadingBits(hashes: Int32Array): number[] {
  const shift = Math.max(1, Math.clz32(hashes.length) - 5);
  const seen = new Int32Array(2 ** (27 - shift));
  const seenAgain = new Int32Array(seen.length);
  for (let at = hashes.length - 1; at >= 0; at--) {
    const bit = hashes[at]! >>> shift;
    if (seen[bit >>> 5]! & (1 << bit)) seenAgain[bit >>> 5]! |= 1 << bit;
    else seen[bit >>> 5]! |= 1 << bit;
  }
  const places: number[] = [];
  for (let at = 0; at < hashes.length; at++) {
    const bit = hashes[at]! >>> shift;
    if (hashes[at] && seenAgain[bit >>> 5]! & (1 << bit)) places.push(at);
  }
  return places;
}
