import { EventEmitter } from "node:events";
import PgBoss from "pg-boss";
import type { Logger } from "pino";

import { CAMPAIGN_ROLE, withSchemaLock } from "@field/db";
import type { Database } from "@field/db";

import { logFailure } from "../errors";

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
