import { giveWay } from "@field/db";

import type { Chore } from "../../jobs";
import { transactIn } from "../../services";
import { enterBatch } from "./enter-batch";

const BATCHES_PER_TURN = 20;

const OPEN_TAILS = `
  select campaign_id as "campaignId", id from phone_assignment
  where (campaign_id, id) in (select campaign_id, assignment_id from queue_tail) and status <> 'preparing'`;

/** Enters every open tail, in turns, so that a huge list does not hold up a small one. It also resumes after a crash. */
export const fillQueuesChore: Chore = {
  name: "fill phone queues",
  everyMs: 1_000,
  async run(services, stopping) {
    while (!stopping?.aborted) {
      const tails = await services.database.sql<{
        campaignId: string;
        id: string;
      }>(OPEN_TAILS);
      if (!tails.length) return;
      for (const { campaignId, id } of tails)
        for (let entered = 0; entered < BATCHES_PER_TURN; entered++) {
          await giveWay(services.database);
          if (!(await enterBatch(transactIn(services, campaignId), id))) break;
        }
    }
  },
};
