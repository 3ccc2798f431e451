// Writes a subscription as tRPC's adapter does, without the four web streams that made each event too dear for a crowd.
import { once } from "node:events";
import type { ServerResponse } from "node:http";
import {
  callTRPCProcedure,
  getTRPCErrorFromUnknown,
  getTRPCErrorShape,
} from "@trpc/server";
import type { AnyProcedure, AnyRouter } from "@trpc/server";

import type { RequestContext } from "../context";
import { refuse } from "../errors";

interface Subscribing {
  router: AnyRouter;
  path: string;
  ctx: RequestContext;
  input: string | null;
}

export function isSubscription(router: AnyRouter, path: string): boolean {
  const procedures = router._def.procedures as Record<
    string,
    Partial<AnyProcedure>
  >;
  return procedures[path]?._def?.type === "subscription";
}

function parseInput(input: string | null): unknown {
  try {
    return input ? JSON.parse(input) : undefined;
  } catch {
    throw refuse("BAD_REQUEST", "The input is not JSON.");
  }
}

export async function serveSubscription(
  { router, path, ctx, input }: Subscribing,
  response: ServerResponse,
): Promise<void> {
  const gone = new AbortController();
  const { signal } = gone;
  response.on("close", () => gone.abort());
  response.writeHead(200, {
    "content-type": "text/event-stream",
    "cache-control": "no-store, no-transform",
    "x-accel-buffering": "no",
  });
  response.write("event: connected\ndata: {}\n\n");
  const call = { path, ctx, type: "subscription" } as const;
  try {
    const events = (await callTRPCProcedure({
      ...call,
      router,
      signal,
      batchIndex: 0,
      getRawInput: () => Promise.resolve(input).then(parseInput),
    })) as AsyncIterable<unknown>;
    for await (const event of events)
      if (!response.write(`data: ${JSON.stringify(event)}\n\n`))
        await once(response, "drain", { signal });
    response.end("event: return\ndata: \n\n");
  } catch (cause) {
    const shape: unknown = getTRPCErrorShape({
      ...call,
      input,
      config: router._def._config,
      error: getTRPCErrorFromUnknown(cause),
    });
    response.end(`event: serialized-error\ndata: ${JSON.stringify(shape)}\n\n`);
  }
}
