// The worker process's side of `parseInWorker`.
import { Worker } from "node:worker_threads";
import { TRPCError } from "@trpc/server";

import { GeoFileError } from "@field/geo/files/geo-file-error";

import { PARSERS } from "./parsers";

export interface ParseTask {
  name: keyof typeof PARSERS;
  input: unknown;
  memoryBytes: number;
}

/** A fault is the file's and a failure is ours. An error loses its class between processes. */
type Outcome = { summary: unknown } | { fault: string } | { failure: unknown };

/** The items as JSON arrays, then null, then the outcome. */
export type ParseMessage =
  { slice: string | null } | (Outcome & { heldBytes: number });

/** Characters. The server reads a slice in a few milliseconds. */
const SLICE_LENGTH = 128_000;

/** A thread, so that it runs while a parser does. Unlike V8's limit, it counts buffers. It also ends an orphan. */
const watchdog = new Worker(
  `let limit = Infinity;
   require("node:worker_threads").parentPort.on("message", (bytes) => (limit = bytes));
   const end = () => process.kill(process.pid, "SIGKILL");
   setInterval(() => {
     if (process.memoryUsage.rss() > limit) end();
     try { process.kill(${process.ppid}, 0); } catch { end(); }
   }, 50);`,
  { eval: true },
);
watchdog.unref();

process.on("message", (task: ParseTask) => {
  watchdog.postMessage(task.memoryBytes);
  void runParser(task).then((outcome) =>
    send({ ...outcome, heldBytes: process.memoryUsage.rss() }),
  );
});

function send(message: ParseMessage): Promise<unknown> {
  return new Promise((sent) => process.send!(message, sent));
}

async function runParser({ name, input }: ParseTask): Promise<Outcome> {
  try {
    const { items, summarize } = await PARSERS[name](input as never);
    for (const slice of jsonSlices(items)) await send({ slice });
    await send({ slice: null });
    return { summary: summarize?.() };
  } catch (error) {
    return error instanceof GeoFileError || error instanceof TRPCError
      ? { fault: error.message }
      : { failure: error };
  }
}

function* jsonSlices(items: unknown[]): Generator<string> {
  let slice = "";
  for (const item of items) {
    slice += `${slice ? "," : "["}${JSON.stringify(item)}`;
    if (slice.length < SLICE_LENGTH) continue;
    yield `${slice}]`;
    slice = "";
  }
  if (slice) yield `${slice}]`;
}
