import { randomBytes } from "node:crypto";
import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";

import { localUrl } from "@field/env";
import type { Settings } from "@field/env";

import { DEPLOY_FOLDER, NEXT_FOLDER } from "./locations";
import { pagePolicy } from "./security-headers";

type PageHandler = (
  request: IncomingMessage,
  response: ServerResponse,
) => Promise<void>;

async function startNext(): Promise<PageHandler> {
  const { default: next } = await import("next");
  const pages = next({ dir: NEXT_FOLDER, dev: false, quiet: true });
  await pages.prepare();
  return pages.getRequestHandler();
}

/** Serves the Next.js pages. They are few and rarely asked for, so Next.js loads on first use, not at start-up. */
export function servePublicPages({
  PRIVACY_FILE = path.join(DEPLOY_FOLDER, "privacy.md"),
  TERMS_FILE = path.join(DEPLOY_FOLDER, "terms.md"),
}: Settings): PageHandler {
  let handler: Promise<PageHandler> | undefined;
  return async (request, response) => {
    const policy = pagePolicy([`nonce-${randomBytes(16).toString("base64")}`]);
    // Next.js reads the nonce for its own scripts from the request.
    request.headers["content-security-policy"] = policy;
    response.setHeader("content-security-policy", policy);
    // Where a page finds the API and its text. These are always overwritten, so no client can point a page elsewhere.
    const { localAddress = "", localPort = 0 } = request.socket;
    request.headers["x-own-origin"] = localUrl(localAddress, localPort);
    request.headers["x-privacy-file"] = encodeURI(PRIVACY_FILE);
    request.headers["x-terms-file"] = encodeURI(TERMS_FILE);
    await (
      await (handler ??= startNext())
    )(request, response);
  };
}
