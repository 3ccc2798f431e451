import { TRPCError } from "@trpc/server";

import { isOutage } from "@field/db";

import { logFailure } from "../errors";
import { changedIn, rooms } from "../live";
import { transactIn } from "../services";
import type { Services, Transact } from "../services";
import type { Job } from "./job";
import { QUEUE } from "./job-queue";
import type { QueuedJob } from "./job-queue";

const JOBS_AT_ONCE = 3;
const POLL_MS = 2_000;

/** Runs queued jobs until the returned function is called. */
export function startJobWorker(
  services: Services,
  jobs: Job<unknown>[],
): () => Promise<void> {
  const { boss, events } = services.jobs;
  const stopping = new AbortController();
  const running = new Map<string, Promise<void>>();
  const report = (error: unknown): void =>
    logFailure(services.log, error, { job: "worker" });

  /** Does not use up the job's tries: one that ran out would leave its import or sync marked as running for good. */
  async function retryLater(id: string): Promise<void> {
    await services.database.sql(
      "update pgboss.job set retry_count = 0 where name = $1 and id = $2",
      [QUEUE, id],
    );
    await boss.fail(QUEUE, id);
  }

  async function perform(
    id: string,
    { name, campaignId, data }: QueuedJob,
  ): Promise<void> {
    const job = jobs.find((each) => each.name === name);
    const tellStaff = (): void =>
      changedIn(services.database, rooms.staff(campaignId), "jobs");
    const transact: Transact = (work, options) =>
      transactIn(services, campaignId)(work, options).finally(tellStaff);
    const run = {
      services,
      campaignId,
      data,
      transact,
      signal: stopping.signal,
    };
    try {
      if (!job) throw new Error(`No job is named ${name}.`);
      await job.run(run);
    } catch (error) {
      if (stopping.signal.aborted || isOutage(error)) return retryLater(id);
      // A refusal is the fault of a file or a provider, and the job shows it to its user. Its words may quote either.
      if (error instanceof TRPCError)
        services.log.warn({ job: name, code: error.code }, "job refused");
      else logFailure(services.log, error, { job: name });
      await job?.giveUp?.(run, error);
    }
    await boss.deleteJob(QUEUE, id);
    tellStaff();
  }

  async function poll(): Promise<void> {
    if (running.size)
      await services.database.sql(
        "update pgboss.job set started_on = now() where name = $1 and id = any($2) and state = 'active'",
        [QUEUE, [...running.keys()]],
      );
    if (running.size >= JOBS_AT_ONCE || stopping.signal.aborted) return;
    for (const { id, data } of await boss.fetch<QueuedJob>(QUEUE, {
      batchSize: JOBS_AT_ONCE - running.size,
    })) {
      if (running.has(id)) continue;
      const done = perform(id, data).catch(report);
      running.set(
        id,
        done.finally(() => running.delete(id)),
      );
    }
  }

  let polling = Promise.resolve();
  const wake = (): void => void (polling = polling.then(poll).catch(report));
  const timer = setInterval(wake, POLL_MS);
  events.on("added", wake);
  wake();

  return async () => {
    clearInterval(timer);
    events.off("added", wake);
    stopping.abort();
    await polling;
    await Promise.all(running.values());
  };
}
