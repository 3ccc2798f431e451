import type { ServerResponse } from "node:http";

import type { Settings } from "@field/env";

export function setSecurityHeaders(
  response: ServerResponse,
  settings: Settings,
): void {
  response.setHeader("x-content-type-options", "nosniff");
  // Invite links carry a secret, so other sites learn only our origin.
  response.setHeader("referrer-policy", "strict-origin");
  response.setHeader(
    "permissions-policy",
    "geolocation=(self), camera=(self), microphone=()",
  );
  response.setHeader(
    "content-security-policy",
    "default-src 'none'; frame-ancestors 'none'",
  );
  if (settings.PUBLIC_URL.startsWith("https:"))
    response.setHeader("strict-transport-security", "max-age=31536000");
}

/** The policy for pages. `inlineScripts` are the hashes or the nonce that may run; `outside` the addresses that they may call. */
export function pagePolicy(
  inlineScripts: string[],
  outside: string[] = [],
): string {
  const origins = outside.map((address) => new URL(address).origin);
  return [
    ["default-src 'self'"],
    ["script-src 'self'", ...inlineScripts.map((source) => `'${source}'`)],
    // React Native for Web writes its styles at run time.
    ["style-src 'self' 'unsafe-inline'"],
    ["img-src 'self' data: blob:", ...origins],
    ["connect-src 'self' data: blob:", ...origins],
    ["worker-src 'self' blob:"],
    ["object-src 'none'"],
    ["base-uri 'self'"],
    ["form-action 'self'"],
    ["frame-ancestors 'none'"],
  ]
    .map((directive) => directive.join(" "))
    .join("; ");
}
