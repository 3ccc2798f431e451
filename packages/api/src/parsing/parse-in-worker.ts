import { on } from "node:events";
import { setImmediate as yieldToOthers } from "node:timers/promises";
import { MessageChannel } from "node:worker_threads";
import { Piscina } from "piscina";

import { refuse } from "../errors";
import type { PARSERS } from "./parsers";
import type { ParseOutcome, ParseTask } from "./run-parser";

type Parsers = typeof PARSERS;
type Output<Name extends keyof Parsers> = Awaited<ReturnType<Parsers[Name]>>;

interface Parsing<Name extends keyof Parsers> {
  /** The items, a few at a time, with other requests served in between. Can be read once. */
  batches: AsyncIterable<Output<Name>["items"]>;
  summary: Promise<ReturnType<NonNullable<Output<Name>["summarize"]>>>;
}

const pool = new Piscina<ParseTask, ParseOutcome>({
  filename: new URL("./parse-worker.mjs", import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  // So that one long workbook does not hold up a map's layers.
  maxThreads: 2,
  // An ended thread gives its memory back.
  idleTimeout: 60_000,
  // Parsers make millions of short-lived arrays.
  resourceLimits: { maxYoungGenerationSizeMb: 192 },
});

/** Parses a file in a worker thread. A fault in the file is a BAD_REQUEST error, from `batches` and `summary` alike. */
export function parseInWorker<Name extends keyof Parsers>(
  name: Name,
  input: Parameters<Parsers[Name]>[0],
): Parsing<Name> {
  const { port1: inbox, port2: port } = new MessageChannel();
  const summary = pool
    .run({ name, input, port }, { transferList: [port] })
    .then((outcome) => {
      if ("fault" in outcome) throw refuse("BAD_REQUEST", outcome.fault);
      return outcome.summary;
    });
  const slices = on(inbox, "message", { close: ["close"] }) as AsyncIterable<
    [string | null]
  >;
  summary.catch(() => inbox.close());

  async function* batches(): AsyncGenerator<unknown> {
    try {
      for await (const [slice] of slices) {
        if (slice === null) return;
        yield JSON.parse(slice);
        await yieldToOthers();
      }
      await summary;
    } finally {
      inbox.close();
    }
  }
  return { batches: batches(), summary } as Parsing<Name>;
}
