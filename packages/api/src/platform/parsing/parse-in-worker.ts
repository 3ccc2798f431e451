import { PassThrough } from "node:stream";
import { setImmediate as yieldToOthers } from "node:timers/promises";

import type { PARSERS } from "./parsers";
import { runInWorker } from "./worker-pool";

type Parsers = typeof PARSERS;
type Output<Name extends keyof Parsers> = Awaited<ReturnType<Parsers[Name]>>;

interface Parsing<Name extends keyof Parsers> {
  /** The items, a few at a time, with other requests served in between. Can be read once. */
  batches: AsyncIterable<Output<Name>["items"]>;
  summary: Promise<ReturnType<NonNullable<Output<Name>["summarize"]>>>;
}

/** Parses a file in a worker process. A fault in the file is a BAD_REQUEST error, from `batches` and `summary` alike. */
export function parseInWorker<Name extends keyof Parsers>(
  name: Name,
  input: Parameters<Parsers[Name]>[0],
): Parsing<Name> {
  const slices = new PassThrough({ objectMode: true });
  let isWhole = false;
  const summary = runInWorker({ name, input }, (slice) => {
    isWhole = slice === null;
    if (isWhole) slices.end();
    else slices.write(slice);
  });
  summary.catch(() => slices.end());

  async function* batches(): AsyncGenerator<unknown> {
    for await (const slice of slices as AsyncIterable<string>) {
      yield JSON.parse(slice);
      await yieldToOthers();
    }
    if (!isWhole) await summary;
  }
  return { batches: batches(), summary } as Parsing<Name>;
}
