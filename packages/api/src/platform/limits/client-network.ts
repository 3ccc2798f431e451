import ipaddr from "ipaddr.js";

import type { RequestContext } from "../context";

/** What a limit by address counts. One IPv6 subscriber has a whole /64, so that is one address. */
export function clientNetwork({
  clientAddress,
}: Pick<RequestContext, "clientAddress">): string {
  const text = clientAddress();
  if (!ipaddr.isValid(text)) return "unknown";
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6
    ? address.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(":")
    : address.toString();
}
