import type { CampaignScope } from "@field/db";

import type { Services, Transact } from "../services";
import { QUEUE } from "./job-queue";
import type { JobQueue, QueuedJob } from "./job-queue";

export interface JobRun<Data> {
  services: Services;
  campaignId: string;
  transact: Transact;
  data: Data;
  /** Aborts when the server stops. Call `throwIfAborted` between batches. */
  signal: AbortSignal;
}

/** Long work. It runs again after a crash, a restart or a database outage, so it must resume from what it committed. */
export interface Job<Data> {
  name: string;
  run(run: JobRun<Data>): Promise<void>;
  /** Called when `run` throws for any other reason; the job is not tried again. */
  giveUp?(run: JobRun<Data>, error: unknown): Promise<void>;
}

/** Queues a job in the scope's transaction: it exists exactly when the rest of the transaction does. */
export async function enqueue<Data>(
  queue: JobQueue,
  scope: CampaignScope,
  job: Job<Data>,
  data: Data,
  delaySeconds = 0,
): Promise<void> {
  const queued: QueuedJob = {
    name: job.name,
    campaignId: scope.campaignId,
    data,
  };
  await queue.boss.send(QUEUE, queued, {
    startAfter: delaySeconds,
    db: {
      executeSql: async (text, values) => ({
        rows: await scope.sql(text, values),
      }),
    },
  });
  scope.afterCommit(() => queue.events.emit("added"));
}

/** Upkeep on a timer. Every server process runs it, so it must be safe to repeat. */
export interface Chore {
  name: string;
  everyMs: number;
  /** Runs once straight after a start too, without delaying it. */
  atStart?: boolean;
  run(services: Services, stopping?: AbortSignal): Promise<unknown>;
}
