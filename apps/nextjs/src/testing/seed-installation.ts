import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { startTestServer, TEST_SECRET_KEY } from "@field/api/testing";
import type { TestServer } from "@field/api/testing";
import { emptySnapshot, scratchPostgres } from "@field/db/testing";

export interface Installation<Seeded> {
  /** What `seed` returned. Its callers point at a stopped server: make new ones with `callerFor(process, token)`. */
  seeded: Seeded;
  /** The settings that start a server on this data. */
  environment: Record<string, string>;
  remove: () => Promise<void>;
}

/** Fills a fresh database through the test kit, vacuums and closes it, so that real server processes can open it. */
export async function seedInstallation<Seeded>(
  engine: "embedded" | "postgres",
  seed: (server: TestServer) => Promise<Seeded>,
  options: Parameters<typeof startTestServer>[0] = {},
): Promise<Installation<Seeded>> {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  if (engine === "postgres" && !serverUrl)
    throw new Error(
      "Set TEST_POSTGRES_URL to a PostgreSQL server that may get scratch databases.",
    );
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), "campaign-field-"));
  const scratch =
    engine === "postgres" ? await scratchPostgres(serverUrl!) : undefined;
  const server = await startTestServer({
    ...options,
    environment: { ...options.environment, DATA_DIR },
    location: scratch
      ? { url: scratch.url }
      : {
          folder: path.join(DATA_DIR, "database"),
          snapshot: await emptySnapshot(),
        },
  });
  try {
    const seeded = await seed(server);
    await server.services.database.sql("vacuum analyze");
    return {
      seeded,
      environment: {
        DATA_DIR,
        SECRET_KEY: TEST_SECRET_KEY,
        ...(scratch && { POSTGRES_URL: scratch.url }),
      },
      remove: async () => {
        await scratch?.drop();
        await rm(DATA_DIR, { recursive: true, force: true });
      },
    };
  } finally {
    await server.stop();
  }
}
