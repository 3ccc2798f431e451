import { chunk, difference } from "es-toolkit";
import { pMapIterable } from "p-map";

import type { Transact } from "../../platform/services";
import { OWN_RESULTS } from "./derive-entries";
import {
  ASSIGNMENT_ORDER,
  HAS_RESULTS,
  NO_RESULTS,
  PRIORITY,
  VOTER_EXCLUSION,
} from "./entry-rules";

const VOTERS_PER_READ = 4_000;
const READS_AT_ONCE = 2;
const LAST = 2 ** 31 - 1;

/** Everyone on one number. */
type Household = number[];

interface Ranks {
  ordinals: number[];
  phones: (number | null)[];
  priorities: number[];
}

const RANKS = `
  select coalesce(json_agg(ordinal), '[]') as ordinals,
    json_agg(coalesce(phone, spare_phones[1])::bigint) as phones,
    json_agg(case
      when ${VOTER_EXCLUSION} is not null then ${LAST}
      when ${HAS_RESULTS} then (select ${PRIORITY} from (${OWN_RESULTS}) own)
      else ${PRIORITY} end) as priorities
  from (${ASSIGNMENT_ORDER}) a, (${NO_RESULTS}) own, (
    select * from voter where campaign_id = $1 and ordinal = any ($3) order by ordinal) v`;

/** The voters in calling order, in batches of about this size. Those who share a number are one call, so they stay together. */
export async function* rankVoters(
  transact: Transact,
  assignmentId: string,
  listed: number[],
  batchSize: number,
): AsyncGenerator<number[]> {
  let batch: number[] = [];
  for (const households of await byPriority(transact, assignmentId, listed)) {
    for (const household of households) {
      // A household is listed once for each member, and goes with the best placed.
      for (const ordinal of household.splice(0)) batch.push(ordinal);
      if (batch.length < batchSize) continue;
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

async function byPriority(
  transact: Transact,
  assignmentId: string,
  listed: number[],
): Promise<Household[][]> {
  const byNumber = new Map<number, Household>();
  const groups = new Map<number, Household[]>();
  const add = (ordinal: number, phone: number | null, priority: number) => {
    const known = phone === null ? undefined : byNumber.get(phone);
    const household = known ?? [ordinal];
    if (known) known.push(ordinal);
    else if (phone !== null) byNumber.set(phone, household);
    if (!groups.has(priority)) groups.set(priority, []);
    groups.get(priority)!.push(household);
  };

  const pages = pMapIterable(
    chunk(listed, VOTERS_PER_READ),
    async (asked) => {
      const [ranks] = await transact(
        (scope) =>
          scope.prepared<Ranks>(RANKS, [scope.campaignId, assignmentId, asked]),
        { readOnly: true, keyed: true },
      );
      return { asked, ...ranks! };
    },
    { concurrency: READS_AT_ONCE },
  );
  for await (const { asked, ordinals, phones, priorities } of pages) {
    ordinals.forEach((ordinal, at) =>
      add(ordinal, phones[at] ?? null, priorities[at]!),
    );
    if (ordinals.length === asked.length) continue;
    for (const deleted of difference(asked, ordinals)) add(deleted, null, LAST);
  }
  return [...groups].sort(([a], [b]) => a - b).map(([, group]) => group);
}
