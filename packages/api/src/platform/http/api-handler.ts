import type { IncomingMessage, ServerResponse } from "node:http";
import { promisify } from "node:util";
import { toORPCRouter } from "@orpc/trpc";
import type { AnyRouter } from "@trpc/server";
import { nodeHTTPRequestHandler } from "@trpc/server/adapters/node-http";
import compression from "compression";
import proxyAddress from "proxy-addr";

import type { RequestContext } from "../context";
import { logFailure, refuse } from "../errors";
import type { Services } from "../services";
import { openApiDocument } from "./openapi-document";
import { MAX_BODY_BYTES } from "./read-body";
import { createRestHandler, sendJson, serveRest } from "./serve-rest";
import { isSubscription, serveSubscription } from "./serve-subscription";

/** Serves the request if it is the API's, and says whether it was. */
export type ApiHandler = (
  request: IncomingMessage,
  response: ServerResponse,
) => Promise<boolean>;

type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  next: (error?: Error) => void,
) => void;

const TRPC_PREFIX = "/api/trpc/";
const MAX_CALLS_PER_BATCH = 50;

// Smaller replies fit the first round trip anyway, so compressing them only costs time.
const compress = promisify(
  compression({ threshold: 8_000, level: 3 }) as Middleware,
);

const restOnly = (): never => {
  throw refuse(
    "METHOD_NOT_SUPPORTED",
    "This procedure is served at its REST path only.",
  );
};

export function createApiHandler(
  services: Services,
  router: AnyRouter,
): ApiHandler {
  const restRouter = toORPCRouter(router);
  const restHandler = createRestHandler(restRouter);
  let document: Promise<object> | undefined;
  const isTrustedProxy = proxyAddress.compile(
    services.settings.TRUSTED_PROXIES,
  );

  async function route(
    request: IncomingMessage,
    response: ServerResponse,
    url: URL,
  ): Promise<boolean> {
    const context: RequestContext = {
      services,
      request,
      clientAddress: () => proxyAddress(request, isTrustedProxy),
      setHeader: (name, value) => void response.setHeader(name, value),
      rawBody: restOnly,
      replyRaw: restOnly,
    };
    if (url.pathname === "/openapi.json") {
      document ??= openApiDocument(restRouter, services.settings.PUBLIC_URL);
      sendJson(response, 200, await document);
    } else if (url.pathname.startsWith(TRPC_PREFIX)) {
      const path = url.pathname.slice(TRPC_PREFIX.length);
      if (isSubscription(router, path)) {
        const input = url.searchParams.get("input");
        await serveSubscription(
          { router, path, ctx: context, input },
          response,
        );
        return true;
      }
      response.setHeader("cache-control", "no-store");
      await nodeHTTPRequestHandler({
        router,
        req: request,
        res: response,
        path,
        createContext: () => context,
        // Filters outgrow a URL, so queries may travel by POST.
        allowMethodOverride: true,
        maxBodySize: MAX_BODY_BYTES,
        maxBatchSize: MAX_CALLS_PER_BATCH,
      });
    } else {
      return serveRest(restHandler, context, url, response);
    }
    return true;
  }

  return async (request, response) => {
    try {
      await compress(request, response);
      return await route(
        request,
        response,
        new URL(`http://server${request.url}`),
      );
    } catch (error) {
      logFailure(services.log, error, { method: request.method ?? "" });
      // Cutting the connection tells the client that a download is incomplete.
      if (response.headersSent) response.destroy();
      else
        sendJson(response, 400, { message: "The request could not be read." });
      return true;
    }
  };
}
