import type { Logger } from "pino";

import { inCampaign } from "@field/db";
import type { CampaignScope, Database } from "@field/db";
import type { Settings } from "@field/env";

import type { JobQueue } from "./jobs/job-queue";

/** Everything that one running server has. Features get it from `ctx.services`. */
export interface Services {
  settings: Settings;
  secretKey: string;
  database: Database;
  jobs: JobQueue;
  /** Structured logs. Never give it a token or anything about a voter. */
  log: Logger;
  /** The operator's terminal, outside the logs. */
  print: (line: string) => void;
  now: () => Date;
}

export type Transact = <Result>(
  work: (scope: CampaignScope) => Promise<Result>,
  options?: { readOnly?: boolean; keyed?: boolean; shared?: boolean },
) => Promise<Result>;

/** Runs transactions in one campaign. The id must come from a membership, an invite or a job, never from a request. */
export function transactIn(services: Services, campaignId: string): Transact {
  return (work, options) =>
    inCampaign(
      services.database,
      campaignId,
      { ...options, now: services.now() },
      work,
    );
}

/** A value that each server builds once, on first use, such as a cache or a provider's client. */
export function perServer<Value>(
  build: (services: Services) => Value,
): (services: Services) => Value {
  const built = new WeakMap<Services, Value>();
  return (services) => {
    if (!built.has(services)) built.set(services, build(services));
    return built.get(services)!;
  };
}
