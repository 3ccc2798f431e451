import { chunk, difference } from "es-toolkit";
import pMap from "p-map";

import type { phoneAssignment } from "@field/db/schema/phone/banks";

import { readListOrdinals } from "../../map";
import type { Transact } from "../../platform/services";
import { OWN_RESULTS } from "./derive-entries";
import {
  HAS_RESULTS,
  NO_RESULTS,
  PRIORITY,
  SORT_VALUE,
  VOTER_EXCLUSION,
} from "./entry-rules";
import type { Batch } from "./write-entries";

const VOTERS_PER_BATCH = 250;
const VOTERS_PER_READ = 4_000;
const READS_AT_ONCE = 3;

const [FIRST, ORDINARY, EXCLUDED] = [0, 1, 2];

type Ordering = Pick<
  typeof phoneAssignment.$inferSelect,
  "id" | "queueOrder" | "orderBy" | "orderSlot" | "firstListId"
>;

/** By ordinal. */
interface Ranks {
  onFirstList: Uint8Array;
  tier: Uint8Array;
  sortValue: Float64Array;
  priority: Int32Array;
  /** The next voter in a ring of everyone on the same number. */
  housemate: Int32Array;
  phoneCount: number;
}

interface RanksPage {
  ordinals: number[];
  phones: (number | null)[];
  sortValues: number[] | null;
  /** Null for a voter who is not to be called. */
  priorities: (number | null)[];
}

const RANKS = `
  select coalesce(json_agg(ordinal), '[]') as ordinals,
    json_agg(coalesce(phone, spare_phones[1])::bigint) as phones,
    json_agg(${SORT_VALUE}) filter (where a.order_by is not null) as "sortValues",
    json_agg(case
      when ${VOTER_EXCLUSION} is not null then null
      when ${HAS_RESULTS} then (select ${PRIORITY} from (${OWN_RESULTS}) own)
      else ${PRIORITY} end) as priorities
  from (select $2::uuid as id, $3::text as queue_order, $4::jsonb as order_by, $5::int as order_slot) a,
    (${NO_RESULTS}) own, voter v
  where campaign_id = $1 and ordinal = any ($6)`;

/**
 * Cuts these voters, given in ascending order, into batches in calling order. Those who share a number are one
 * call, so they stay together. Any of them in `last` go at the end, unread and uncounted.
 */
export async function rankVoters(
  transact: Transact,
  ordering: Ordering,
  ordinals: number[],
  last: number[] = [],
): Promise<{ batches: Batch[]; phoneCount: number }> {
  const { onFirstList, tier, sortValue, priority, housemate, phoneCount } =
    await readRanks(transact, ordering, ordinals, last);
  const ranked = [...ordinals].sort(
    (a, b) =>
      tier[a]! - tier[b]! ||
      sortValue[a]! - sortValue[b]! ||
      priority[a]! - priority[b]!,
  );
  const isPlaced = new Uint8Array(tier.length);
  const batches: Batch[] = [];
  for (const best of ranked) {
    if (isPlaced[best]) continue;
    if ((batches.at(-1)?.voterOrdinals.length ?? Infinity) >= VOTERS_PER_BATCH)
      batches.push({ voterOrdinals: [], firstOrdinals: [] });
    const { voterOrdinals, firstOrdinals } = batches.at(-1)!;
    for (
      let ordinal = best;
      !isPlaced[ordinal];
      ordinal = housemate[ordinal]!
    ) {
      isPlaced[ordinal] = 1;
      voterOrdinals.push(ordinal);
      if (onFirstList[ordinal]) firstOrdinals.push(ordinal);
    }
  }
  return { batches, phoneCount };
}

async function readRanks(
  transact: Transact,
  { id, queueOrder, orderBy, orderSlot, firstListId }: Ordering,
  ordinals: number[],
  last: number[],
): Promise<Ranks> {
  const size = (ordinals.at(-1) ?? -1) + 1;
  const ranks: Ranks = {
    onFirstList: new Uint8Array(size),
    tier: new Uint8Array(size).fill(EXCLUDED),
    sortValue: new Float64Array(size),
    priority: new Int32Array(size),
    housemate: new Int32Array(size).map((_, ordinal) => ordinal),
    phoneCount: 0,
  };
  for (const ordinal of await firstListOrdinals(transact, firstListId))
    ranks.onFirstList[ordinal] = 1;

  const firstOnNumber = new Map<number, number>();
  const addNumber = (ordinal: number, phone: number) => {
    ranks.phoneCount++;
    const first = firstOnNumber.get(phone);
    if (first === undefined) return void firstOnNumber.set(phone, ordinal);
    ranks.housemate[ordinal] = ranks.housemate[first]!;
    ranks.housemate[first] = ordinal;
  };
  const readPage = async (asked: number[]) => {
    const [page] = await transact(
      (scope) =>
        scope.prepared<RanksPage>(RANKS, [
          scope.campaignId,
          id,
          queueOrder,
          orderBy,
          orderSlot,
          `{${asked.join()}}`,
        ]),
      { readOnly: true, keyed: true },
    );
    const { phones, sortValues, priorities } = page!;
    page!.ordinals.forEach((ordinal, at) => {
      if (phones[at]) addNumber(ordinal, phones[at]);
      if (priorities[at] === null) return;
      ranks.tier[ordinal] = ranks.onFirstList[ordinal] ? FIRST : ORDINARY;
      ranks.sortValue[ordinal] = sortValues?.[at] ?? 0;
      ranks.priority[ordinal] = priorities[at]!;
    });
  };
  await pMap(chunk(difference(ordinals, last), VOTERS_PER_READ), readPage, {
    concurrency: READS_AT_ONCE,
  });
  return ranks;
}

/** Nobody goes first once the list is deleted. */
export async function firstListOrdinals(
  transact: Transact,
  firstListId: string | null,
): Promise<number[]> {
  if (!firstListId) return [];
  return (
    (await transact((scope) => readListOrdinals(scope, firstListId))) ?? []
  );
}
