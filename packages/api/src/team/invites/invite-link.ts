import { keyedDigest, sameSecret } from "@field/auth";
import { isLoopback } from "@field/env";
import type { Settings } from "@field/env";
import { inviteLink } from "@field/rules/team/invite-code";

import type { Services } from "../../platform/services";

/** A link's 128-bit secret. It is derived from the code, so checking it needs no query. */
function inviteKey({ secretKey }: Services, code: string): string {
  return keyedDigest(secretKey, "invite", code).slice(0, 32);
}

export function isKeyOf(
  services: Services,
  code: string,
  key: string,
): boolean {
  return sameSecret(key, inviteKey(services, code));
}

export function linkTo(services: Services, code: string): string {
  return inviteLink({
    server: services.settings.PUBLIC_URL,
    code,
    key: inviteKey(services, code),
  });
}

/** How far an invite link works. Over plain HTTP, browsers withhold GPS and offline reopening. */
export function linkReach({
  PUBLIC_URL,
}: Settings): "this_machine" | "plain_http" | "https" {
  const { hostname, protocol } = new URL(PUBLIC_URL);
  if (isLoopback(hostname) || ["0.0.0.0", "[::]"].includes(hostname))
    return "this_machine";
  return protocol === "https:" ? "https" : "plain_http";
}
