import type {
  IncomingMessage,
  RequestListener,
  ServerResponse,
} from "node:http";

import { logFailure, sendJson } from "@field/api";
import type { RunningApi, Services } from "@field/api";

import { servePublicPages } from "./public-pages";
import { setSecurityHeaders } from "./security-headers";
import { serveWebApp, WEB_APP_PREFIX } from "./web-app";

// The stores check their links with programs that do not ask for HTML.
const ALWAYS_PAGES =
  /^\/(_next\/|\.well-known\/|(privacy|terms|delete-account)$)/;

/** Everything on the one port: the web app, then the API, then the public pages. */
export function createSite(
  api: RunningApi["handle"],
  { settings, log }: Services,
): RequestListener {
  const webApp = serveWebApp(settings);
  const publicPages = servePublicPages(settings);

  async function route(
    request: IncomingMessage,
    response: ServerResponse,
    path: string,
  ): Promise<unknown> {
    if (path === "/" || path === WEB_APP_PREFIX)
      return response.writeHead(302, { location: `${WEB_APP_PREFIX}/` }).end();
    if (path.startsWith(`${WEB_APP_PREFIX}/`)) return webApp(request, response);
    if (path === "/favicon.ico") return response.writeHead(204).end();
    if (await api(request, response)) return;
    const wantsPage =
      request.headers.accept?.includes("text/html") === true ||
      ALWAYS_PAGES.test(path);
    if (["GET", "HEAD"].includes(request.method ?? "") && wantsPage)
      return publicPages(request, response);
    sendJson(response, 404, { message: "There is no such route." });
  }

  return (request, response) => {
    const [path = "/"] = (request.url ?? "/").split("?");
    if (log.isLevelEnabled("debug")) {
      const started = performance.now();
      response.on("finish", () =>
        log.debug(
          {
            method: request.method,
            path: loggedPath(path),
            status: response.statusCode,
            ms: Math.round(performance.now() - started),
          },
          "request",
        ),
      );
    }
    setSecurityHeaders(response, settings);
    route(request, response, path).catch((error) => {
      logFailure(log, error, { path: loggedPath(path) });
      if (response.headersSent) response.destroy();
      else
        sendJson(response, 500, {
          message: "Something went wrong on the server.",
        });
    });
  };
}

/** A query may hold a code or a name, and an id may be a voter's or the secret of a photo's address. */
function loggedPath(path: string): string {
  return path.replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, "{id}");
}
