import { setImmediate as yieldToOthers } from "node:timers/promises";

import type { Chore } from "../../platform/jobs/job";
import { inMemory } from "../../platform/memory/in-memory";
import { keepWarm } from "../../platform/memory/keep-warm";
import type { Services } from "../../platform/services";
import { keepSnapshot } from "./snapshot/take-snapshot";
import { VoterIndex } from "./voter-index";

export const voterIndexes = inMemory(
  "voters",
  (services, campaignId) => new VoterIndex(services, campaignId),
);

/**
 * A campaign's index, holding everything committed before this call. Never call it inside a
 * transaction, and do not keep its bitsets across an await: they grow with the campaign.
 */
export function openIndex(
  services: Services,
  campaignId: string,
): Promise<VoterIndex> {
  return voterIndexes.open(services, campaignId);
}

export const warmVotersChore: Chore = keepWarm(
  "voter indexes",
  voterIndexes,
  ["admin"],
  {
    prepare: async ({
      voters: { lastName, firstName, street, houseNumber },
    }) => {
      for (const column of [lastName, firstName, street, houseNumber]) {
        await yieldToOthers();
        column.ranks();
      }
    },
  },
);

export const snapshotVotersChore: Chore = keepWarm(
  "voter snapshots",
  voterIndexes,
  ["admin"],
  { prepare: keepSnapshot, everyMs: 60_000 },
);
