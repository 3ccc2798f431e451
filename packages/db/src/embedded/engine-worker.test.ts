import { once } from "node:events";
import { Worker } from "node:worker_threads";
import pg from "pg";
import { expect, test } from "vitest";

import { emptySnapshot } from "../testing";
import { EngineSocket } from "./engine-socket";
import { stopEngine } from "./start-engine";

const HEAP_MB = 64;

test("the engine keeps none of the rows that it has sent", async () => {
  const engine = new Worker(new URL("./engine-worker.mjs", import.meta.url), {
    workerData: { snapshot: await emptySnapshot() },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  await once(engine, "message");
  const client = new pg.Client({
    stream: () => new EngineSocket(engine),
    user: "postgres",
  });
  await client.connect();

  const readTwiceItsHeap = async () => {
    for (let megabytes = 0; megabytes < 2 * HEAP_MB; megabytes++)
      await client.query(
        "select repeat('x', 1000) from generate_series(1, 1000)",
      );
    return "read";
  };
  expect(await Promise.race([readTwiceItsHeap(), once(engine, "error")])).toBe(
    "read",
  );
  await client.end();
  await stopEngine(engine);
});
