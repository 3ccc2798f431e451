import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import type { RequestListener } from "node:http";
import path from "node:path";
import sirv from "sirv";

import type { Settings } from "@field/env";

import { WEB_APP_FOLDER } from "./locations";
import { pagePolicy } from "./security-headers";

/** The outside services that the web app itself calls. The content security policy allows these and no others. */
function outsideAddresses(settings: Settings): string[] {
  const addresses: (string | undefined)[] = [
    settings.GOOGLE_TILES_KEY && settings.GOOGLE_TILES_URL,
    settings.SENTRY_DSN,
    settings.WEATHER_URL,
  ];
  return addresses.filter((address) => address !== undefined);
}

export const WEB_APP_PREFIX = "/app";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the Expo web build under /app. Any path that is not a file gets the app's one page. */
export function serveWebApp(settings: Settings): RequestListener {
  const page = path.join(WEB_APP_FOLDER, "index.html");
  if (!existsSync(page))
    return (_request, response) =>
      response
        .writeHead(503)
        .end("The web app has not been built. Run npm start.");

  const inlineScripts = [
    ...readFileSync(page, "utf8").matchAll(/<script[^>]*>([^]*?)<\/script>/g),
  ]
    .filter(([, source]) => source)
    .map(
      ([, source]) =>
        `sha256-${createHash("sha256").update(source!).digest("base64")}`,
    );
  const policy = pagePolicy(inlineScripts, outsideAddresses(settings));
  const files = sirv(WEB_APP_FOLDER, {
    single: true,
    etag: true,
    brotli: true,
    gzip: true,
    // Metro names assets after their place in node_modules/.pnpm.
    dotfiles: true,
    setHeaders: (response, pathname) =>
      response.setHeader(
        "cache-control",
        HASHED_NAME.test(pathname)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      ),
  });
  return (request, response) => {
    response.setHeader("content-security-policy", policy);
    request.url = request.url?.slice(WEB_APP_PREFIX.length);
    files(request, response);
  };
}
