import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { RequestListener, Server } from "node:http";

import { endEveryWindow, sendJson, startApi } from "@field/api";
import type { Services } from "@field/api";
import { loadSecretKey } from "@field/env";
import type { Settings } from "@field/env";

import { databaseLocation } from "./database-location";
import { createSite } from "./site";

export interface RunningServer {
  services: Services;
  stop: () => Promise<void>;
}

const LAST_REQUESTS_MS = 5_000;

/** The one server process. With `inMemory` it reads and writes nothing on disk. */
export async function startServer(
  settings: Settings,
  { inMemory }: { inMemory: boolean },
): Promise<RunningServer> {
  let site: RequestListener = (_request, response) =>
    sendJson(response, 503, { message: "The server is starting." });
  // A whole state's file can take an hour to upload; idle connections outlast a caller's pause between calls.
  const server = createServer(
    { requestTimeout: 3_600_000, keepAliveTimeout: 75_000 },
    (request, response) => site(request, response),
  );
  await listen(server, settings);
  const api = await startApi({
    settings,
    secretKey: inMemory
      ? randomBytes(32).toString("base64url")
      : loadSecretKey(settings),
    location: inMemory ? {} : databaseLocation(settings),
  });
  site = createSite(api.handle, api.services);
  return {
    services: api.services,
    stop: async () => {
      const closed = once(server.close(), "close");
      endEveryWindow(api.services);
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_MS).unref();
      await closed;
      clearInterval(idle);
      await api.stop();
    },
  };
}

async function listen(server: Server, { HOST, PORT }: Settings): Promise<void> {
  try {
    await once(
      server.listen({ host: HOST, port: PORT, backlog: 4096 }),
      "listening",
    );
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === "EADDRINUSE"
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another number.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
      { cause },
    );
  }
}
