import type { Logger } from "pino";

import type { Database, Queries } from "@field/db";

import { openJobQueue, QUEUE } from "./job-queue";
import type { QueuedJob } from "./job-queue";

/** Jobs that are waiting or running, as JSON, so that a backup can carry them. */
export async function unfinishedJobs(queries: Queries): Promise<string[]> {
  if (
    !(await queries.sql("select from pg_namespace where nspname = 'pgboss'"))
      .length
  )
    return [];
  const rows = await queries.sql<{ job: string }>(
    "select data::text as job from pgboss.job where state < 'completed'",
  );
  return rows.map(({ job }) => job);
}

export async function requeueJobs(
  database: Database,
  log: Logger,
  jobs: string[],
): Promise<void> {
  const { boss } = await openJobQueue(database, log);
  for (const job of jobs) await boss.send(QUEUE, JSON.parse(job) as QueuedJob);
  await boss.stop({ graceful: false, close: false });
}
