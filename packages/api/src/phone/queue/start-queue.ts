import { insertRows } from "@field/db";
import { queueTail } from "@field/db/schema/phone/banks";

import type { Transact } from "../../platform/services";
import { enterBatch } from "./enter-batch";
import { rankVoters } from "./rank-voters";

const VOTERS_PER_BATCH = 250;
const BATCHES_PER_WRITE = 200;
const BATCHES_BEFORE_OPENING = 8;

/** Puts a new assignment's voters in its tail, in calling order, and enters the first of them in the queue. */
export async function startQueue(
  transact: Transact,
  assignmentId: string,
  listed: number[],
): Promise<void> {
  const unwritten: { position: number; voterOrdinals: number[] }[] = [];
  const write = () =>
    transact((scope) => {
      const key = { campaignId: scope.campaignId, assignmentId };
      const rows = unwritten.splice(0).map((batch) => ({ ...key, ...batch }));
      return insertRows(scope, queueTail, rows, "fail");
    });
  let position = 0;
  for await (const voterOrdinals of rankVoters(
    transact,
    assignmentId,
    listed,
    VOTERS_PER_BATCH,
  )) {
    unwritten.push({ position: position++, voterOrdinals });
    if (unwritten.length === BATCHES_PER_WRITE) await write();
  }
  await write();
  for (
    let batch = 0;
    batch < Math.min(position, BATCHES_BEFORE_OPENING);
    batch++
  )
    await enterBatch(transact, assignmentId);
}
