import { setImmediate as yieldToOthers } from "node:timers/promises";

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

/** A whole number that alike voters share. Zero is unknown, and is like nothing. */
type Trait = (ordinal: number) => number;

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
  const [first, last] = [voters.firstName, voters.lastName].map(
    (column): Trait => {
      const ranks = column.ranks();
      return (ordinal) => ranks[column.codes[ordinal]!] ?? 0;
    },
  ) as [Trait, Trait];
  const birth: Trait = (ordinal) => voters.birth.get(ordinal) ?? 0;
  const birthDate: Trait = (ordinal) =>
    birth(ordinal) % 10_000 ? birth(ordinal) : 0;
  const door: Trait = (ordinal) => voters.door.get(ordinal) ?? 0;
  const phone: Trait = (ordinal) => voters.phone.get(ordinal) ?? 0;
  // A voter who is placed only by ZIP area has no door.
  const unplaced = [voters.zip, voters.street, voters.houseNumber].map(
    (column): Trait =>
      (ordinal) =>
        column.codes[ordinal]!,
  );
  const signs: [string, Trait[]][] = [
    ["Same name and birth date", [birthDate, first, last]],
    ["Same name and address", [door, first, last]],
    ["Same name and address", [...unplaced, first, last]],
    ["Same name and phone", [phone, first, last]],
    ["Same first name, birth date and address", [birthDate, door, first]],
    ["Same last name, birth date and address", [birthDate, door, last]],
  ];
  const active = ordinalsOf(voters.active.bits);
  for (const [reason, traits] of signs)
    for await (const ordinals of alikeIn(active, traits))
      if (couldBeOneBirth(birth(ordinals[0]), birth(ordinals[1])))
        yield { ordinals, reason };
}

/** A year that was worked out from an age can be one off. */
function couldBeOneBirth(one: number, other: number): boolean {
  const yearOf = (birth: number) => Math.floor(birth / 10_000);
  return !one || !other || Math.abs(yearOf(one) - yearOf(other)) <= 1;
}

/** A table of hashes with linear probing, since a Map of a state's voters would take a gigabyte. */
async function* alikeIn(
  ordinals: Int32Array,
  traits: Trait[],
): AsyncGenerator<Pair["ordinals"]> {
  const hashes = new Int32Array(ordinals.length * 2);
  const owners = new Int32Array(hashes.length);
  for (let at = 0; at < ordinals.length; at++) {
    if (at % VOTERS_PER_TURN === 0) await yieldToOthers();
    const ordinal = ordinals[at]!;
    const hash = hashOf(ordinal, traits);
    if (hash === 0) continue;
    const alike: number[] = [];
    let slot = (hash >>> 0) % hashes.length;
    for (; hashes[slot] !== 0; slot = (slot + 1) % hashes.length) {
      const other = owners[slot]!;
      if (
        hashes[slot] === hash &&
        traits.every((trait) => trait(other) === trait(ordinal))
      )
        alike.push(other);
    }
    if (alike.length === MOST_ALIKE) continue;
    hashes[slot] = hash;
    owners[slot] = ordinal;
    for (const other of alike) yield [other, ordinal];
  }
}

/** Zero where a trait is unknown. */
function hashOf(ordinal: number, traits: Trait[]): number {
  let hash = 0;
  for (const trait of traits) {
    const value = trait(ordinal);
    if (value === 0) return 0;
    hash = Math.imul(hash ^ (hash >>> 15) ^ value, 0x9e3779b1);
  }
  return hash || 1;
}
