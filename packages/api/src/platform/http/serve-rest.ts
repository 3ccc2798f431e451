import type { ServerResponse } from "node:http";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { StandardOpenAPIHandler } from "@orpc/openapi/standard";
import type {
  AnyRouter,
  TraverseContractProcedureCallbackOptions,
} from "@orpc/server";
import { ORPCError } from "@orpc/server";
import { experimental_ZodSmartCoercionPlugin as ZodCoercionPlugin } from "@orpc/zod/zod4";

import type { RawReply, RequestContext } from "../context";
import { readBody } from "./read-body";

export type RestHandler = StandardOpenAPIHandler<RequestContext>;

/** Keeps oRPC from copying a whole reply before `JSON.stringify` reads it again. */
class Verbatim {
  constructor(private readonly value: unknown) {}

  toJSON(): unknown {
    return this.value;
  }
}

/** Subscriptions have no path, and are served through tRPC alone. */
export const hasRestPath = ({
  contract,
}: TraverseContractProcedureCallbackOptions): boolean =>
  contract["~orpc"].route.path !== undefined;

export const createRestHandler = (restRouter: AnyRouter): RestHandler =>
  new StandardOpenAPIHandler<RequestContext>(restRouter, {
    filter: hasRestPath,
    plugins: [new ZodCoercionPlugin()],
    customJsonSerializers: [
      {
        condition: (value) =>
          value instanceof Object && value.constructor === Object,
        serialize: (value) => new Verbatim(value),
      },
    ],
    customErrorResponseBodyEncoder: ({ code, message }) => ({
      code: String(code),
      message,
    }),
  });

export function sendJson(
  response: ServerResponse,
  status: number,
  body: unknown,
): void {
  const text = JSON.stringify(body ?? {});
  response.writeHead(status, {
    "content-type": "application/json; charset=utf-8",
    "content-length": Buffer.byteLength(text),
    "cache-control": "no-store",
  });
  response.end(text);
}

/** Serves the request if a procedure has its method and path, and says whether one did. */
export async function serveRest(
  handler: RestHandler,
  base: RequestContext,
  url: URL,
  response: ServerResponse,
): Promise<boolean> {
  const { request } = base;
  let raw: RawReply | undefined;
  let body: Promise<Buffer> | undefined;
  const rawBody = (): Promise<Buffer> => (body ??= readBody(request));
  const result = await handler.handle(
    {
      method: request.method ?? "GET",
      url,
      headers: request.headers,
      signal: undefined,
      body: () => decodeBody(request.headers["content-type"] ?? "", rawBody),
    },
    { context: { ...base, rawBody, replyRaw: (reply) => void (raw = reply) } },
  );
  if (!result.matched) return false;
  // What is left of a refused upload would otherwise stall the next request on this connection.
  request.unpipe().resume();
  if (raw && result.response.status < 400) {
    response.writeHead(raw.status ?? 200, {
      "cache-control": "no-store",
      ...raw.headers,
    });
    await pipeline(Readable.from(raw.body ?? []), response);
  } else {
    sendJson(response, result.response.status, result.response.body);
  }
  return true;
}

async function decodeBody(
  type: string,
  rawBody: () => Promise<Buffer>,
): Promise<unknown> {
  // An upload is left unread until its procedure has checked who is asking.
  if (type.startsWith("multipart/form-data")) return undefined;
  const text = await rawBody().then(String, (error: Error) => {
    throw new ORPCError("PAYLOAD_TOO_LARGE", { message: error.message });
  });
  if (!text) return undefined;
  if (
    type.startsWith("application/x-www-form-urlencoded") &&
    !text.startsWith("{")
  )
    return new URLSearchParams(text);
  try {
    return JSON.parse(text) as unknown;
  } catch {
    throw new ORPCError("BAD_REQUEST", {
      message: "The request's body is not valid JSON.",
    });
  }
}
