import { pino } from "pino";

import { openDatabase, usingDiskReserve } from "@field/db";
import type { DatabaseLocation } from "@field/db";
import type { Settings } from "@field/env";

import { createApiHandler } from "./platform/http/api-handler";
import type { ApiHandler } from "./platform/http/api-handler";
import type { Chore } from "./platform/jobs/job";
import { openJobQueue } from "./platform/jobs/job-queue";
import { startChores } from "./platform/jobs/start-chores";
import { startJobWorker } from "./platform/jobs/start-job-worker";
import type { Services } from "./platform/services";
import { chores as allChores, jobs } from "./register";
import { fieldRouter } from "./root";

export interface ApiOptions {
  settings: Settings;
  secretKey: string;
  location: DatabaseLocation;
  print?: (line: string) => void;
  now?: () => Date;
  chores?: Chore[];
}

export interface RunningApi {
  services: Services;
  handle: ApiHandler;
  stop: () => Promise<void>;
}

/** Opens and migrates the database, starts background work, and gives the request handler. */
export async function startApi({
  settings,
  secretKey,
  location,
  print = console.log,
  now = () => new Date(),
  chores = allChores,
}: ApiOptions): Promise<RunningApi> {
  const database = await openDatabase(location);
  const log = pino({ level: settings.LOG_LEVEL }, process.stderr);
  const queue = await usingDiskReserve(database.pool, () =>
    openJobQueue(database, log),
  );
  const services: Services = {
    settings,
    secretKey,
    database,
    jobs: queue,
    log,
    print,
    now,
  };
  const stopJobs = startJobWorker(services, jobs);
  const stopChores = startChores(services, chores);
  return {
    services,
    handle: createApiHandler(services, fieldRouter),
    stop: async () => {
      await Promise.all([stopJobs(), stopChores()]);
      await queue.boss.stop({ graceful: false, close: false });
      await database.close();
    },
  };
}
