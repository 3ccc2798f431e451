import type { IncomingMessage, ServerResponse } from "node:http";

import type { DatabaseLocation } from "@field/db";
import {
  emptySnapshot,
  postgresForTests,
  scratchPostgres,
} from "@field/db/testing";
import { readSettings } from "@field/env";

import { wakeQueuesChore } from "../phone/queue/queue-chores";
import type { ApiHandler } from "../platform/http/api-handler";
import { createApiHandler } from "../platform/http/api-handler";
import type { Services } from "../platform/services";
import { chores } from "../register";
import { fieldRouter } from "../root";
import { startApi } from "../start-api";
import type { ApiOptions } from "../start-api";
import { providersAt } from "./providers-at";
import { startStandIn } from "./stand-in";
import type { StandIn } from "./stand-in";

export const TEST_SECRET_KEY = "a key for tests that protects nothing";

export interface TestServer {
  url: string;
  services: Services;
  /** Lines printed to the operator's terminal, such as sign-in codes. */
  printed: string[];
  /** Stops the server's clock at a time; null lets it run again, as after each test. */
  setClock: (time: Date | string | null) => void;
  stop: () => Promise<void>;
}

interface TestServerOptions {
  environment?: Record<string, string>;
  /** Left out: a new database, in memory or on TEST_POSTGRES_URL. */
  location?: DatabaseLocation;
  /** One server even on PostgreSQL, for a test of what each keeps for itself. */
  alone?: boolean;
  /** False leaves all upkeep undone. */
  runsChores?: boolean;
  /** Puts something in front of the API, such as the web app. */
  host?: (
    api: ApiHandler,
    services: Services,
  ) => (request: IncomingMessage, response: ServerResponse) => unknown;
}

/** The real API on a loopback port. Stop it when done; most tests want the shared `testServer` instead. */
export async function startTestServer({
  environment,
  location,
  alone,
  runsChores = true,
  host = apiAlone,
}: TestServerOptions = {}): Promise<TestServer> {
  const scratch =
    !location && postgresForTests
      ? await scratchPostgres(postgresForTests)
      : undefined;
  const listener = await startStandIn((request, response) =>
    serve(request, response),
  );
  const printed: string[] = [];
  let stoppedAt: Date | null = null;
  const options: ApiOptions = {
    settings: readSettings({
      PUBLIC_URL: listener.url,
      ...providersAt(listener.url),
      DONOR_SYNC_PAUSE_MS: "1",
      LOG_LEVEL: "error",
      ...environment,
    }),
    secretKey: TEST_SECRET_KEY,
    location:
      location ??
      (scratch ? { url: scratch.url } : { snapshot: await emptySnapshot() }),
    print: (line) => printed.push(line),
    now: () => new Date(stoppedAt ?? Date.now()),
    // When a test's clock jumps, this one would race the next claim for the same rows. Its own test runs it.
    chores: chores.filter((chore) => runsChores && chore !== wakeQueuesChore),
  };
  const api = await startApi(options);
  // On PostgreSQL two servers take turns, so every test also shows that they agree.
  const apis = scratch && !alone ? [api, await startApi(options)] : [api];
  let turn = 0;
  const handle: ApiHandler = (request, response) =>
    apis[turn++ % apis.length]!.handle(request, response);
  const serve = host(handle, api.services);
  return {
    url: listener.url,
    services: api.services,
    printed,
    setClock: (time) => (stoppedAt = time === null ? null : new Date(time)),
    stop: async () => {
      await listener.stop();
      await Promise.all(apis.map(({ stop }) => stop()));
      await scratch?.drop();
    },
  };
}

/** Another door to the same database, with nothing held in memory, as after a restart. Stop it when done. */
export function startAfresh({ services }: TestServer): Promise<StandIn> {
  return startStandIn(apiAlone(createApiHandler({ ...services }, fieldRouter)));
}

function apiAlone(api: ApiHandler) {
  return async (request: IncomingMessage, response: ServerResponse) =>
    (await api(request, response)) || response.writeHead(404).end("{}");
}

let shared: Promise<TestServer> | undefined;

/** The server that this test worker's files share. */
export function testServer(): Promise<TestServer> {
  return (shared ??= startTestServer());
}

export async function resetSharedClock(): Promise<void> {
  (await shared)?.setClock(null);
}
