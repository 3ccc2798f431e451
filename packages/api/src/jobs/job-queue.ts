import { EventEmitter } from "node:events";
import PgBoss from "pg-boss";
import type { Logger } from "pino";

import { CAMPAIGN_ROLE, withSchemaLock } from "@field/db";
import type { CampaignScope, Database } from "@field/db";

import { logFailure } from "../errors";
import type { Job } from "./job";

export const QUEUE = "campaign-work";

export interface JobQueue {
  boss: PgBoss;
  /** Wakes this process's worker without waiting for its next poll. */
  events: EventEmitter<{ added: [] }>;
}

export interface QueuedJob {
  name: string;
  campaignId: string;
  data: unknown;
}

export async function openJobQueue(
  database: Database,
  log: Logger,
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.pool.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: 15,
  });
  boss.on("error", (error) => logFailure(log, error, { job: "queue" }));
  await boss.start();
  // A running job renews itself; one that is silent for 30 s has lost its process and is retried.
  await boss.createQueue(QUEUE, {
    name: QUEUE,
    expireInSeconds: 30,
    retryLimit: 200,
    retryDelay: 1,
  });
  await withSchemaLock(database.pool, (client) =>
    client.query(
      `grant usage on schema pgboss to ${CAMPAIGN_ROLE};
       grant select, insert on pgboss.job, pgboss.queue to ${CAMPAIGN_ROLE}`,
    ),
  );
  // The embedded database has no other process, so what is marked as running was cut short.
  if (database.engine === "embedded")
    await database.sql(
      "update pgboss.job set state = 'retry' where state = 'active'",
    );
  return { boss, events: new EventEmitter() };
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
