import { mapValues } from "es-toolkit";

import type { ListPreview } from "@field/validators/phone/banks";

import { both, countBits, hasBit, readList, withFilters } from "../../map";
import type { Bitset, IndexReader } from "../../map";
import type { Transact } from "../../platform/services";
import { queues } from "../standings/count-standings";
import { contactGroups, otherOpenBanks } from "./leave-out";
import { LARGE_VOTER_COUNT, queuedOrdinals } from "./load-assignment";

type Reader = IndexReader & { transact: Transact };

/** Small queues as ordinals. Large ones are in memory, by ordinal, with zero for a voter who is not in them. */
interface OpenQueues {
  small: number[][];
  large: Uint16Array[];
}

async function readOpenQueues({
  services,
  member,
  transact,
}: Reader): Promise<OpenQueues> {
  const open: OpenQueues = { small: [], large: [] };
  for (const { id, voterCount } of await transact(otherOpenBanks))
    if (voterCount < LARGE_VOTER_COUNT)
      open.small.push(await transact((scope) => queuedOrdinals(scope, id)));
    else
      open.large.push(
        (await queues.open(services, member.campaignId, id)).stateOf,
      );
  return open;
}

function countQueued(
  { small, large }: OpenQueues,
  listed: Bitset,
  capacity: number,
): number {
  const isQueued = new Uint8Array(capacity);
  for (const ordinals of small)
    for (const ordinal of ordinals) isQueued[ordinal] = 1;
  for (const stateOf of large)
    for (let ordinal = 0; ordinal < stateOf.length; ordinal++)
      if (stateOf[ordinal]) isQueued[ordinal] = 1;
  let count = 0;
  for (let ordinal = 0; ordinal < capacity; ordinal++)
    if (isQueued[ordinal] && hasBit(listed, ordinal)) count++;
  return count;
}

export async function previewList(
  reader: Reader,
  listId: string,
): Promise<ListPreview> {
  await reader.transact((scope) => readList(scope, listId));
  const [contacted, open] = await Promise.all([
    reader.transact(contactGroups),
    readOpenQueues(reader),
  ]);
  return withFilters(
    reader,
    { inLists: [listId] },
    ({ index, matching, count }) => {
      const { hasPhone, supportScore } = index.voters;
      return {
        total: count,
        withPhone: countBits(both(matching, hasPhone.bits)),
        hasScores: countBits(both(matching, supportScore.known())) > 0,
        groups: {
          ...mapValues(
            contacted,
            (members) =>
              members.filter((ordinal) => hasBit(matching, ordinal)).length,
          ),
          in_open_bank: countQueued(open, matching, index.capacity),
        },
      };
    },
  );
}
