// The worker thread's side of `parseInWorker`.
import type { MessagePort } from "node:worker_threads";
import { TRPCError } from "@trpc/server";

import { GeoFileError } from "@field/geo/files/geo-file-error";

import { PARSERS } from "./parsers";

export interface ParseTask {
  name: keyof typeof PARSERS;
  input: unknown;
  /** Takes the items as JSON arrays, and then null. */
  port: MessagePort;
}

/** A fault is returned, because a thrown error loses its class between threads. */
export type ParseOutcome = { summary: unknown } | { fault: string };

/** Characters. The server reads a slice in a few milliseconds. */
const SLICE_LENGTH = 128_000;

export default async function runParser({
  name,
  input,
  port,
}: ParseTask): Promise<ParseOutcome> {
  try {
    const { items, summarize } = await PARSERS[name](input as never);
    for (const slice of jsonSlices(items)) port.postMessage(slice);
    port.postMessage(null);
    return { summary: summarize?.() };
  } catch (error) {
    if (error instanceof GeoFileError || error instanceof TRPCError)
      return { fault: error.message };
    throw error;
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
