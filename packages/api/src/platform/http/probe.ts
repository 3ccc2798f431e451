// Tells the doctor command how its request arrived, in a stream like a live connection's.
import { isIP } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import proxyAddress from "proxy-addr";

import { publicProcedure } from "../trpc";

export interface Probe {
  publicUrl: string;
  isFromTrustedProxy: boolean;
  /** X-Forwarded-For ends in an address. */
  namesVisitor: boolean;
}

/** The stream stays open this long after its one event, so a proxy that buffers holds the event back as long. */
export const PROBE_MS = 5_000;

export const probeProcedure = publicProcedure.subscription(async function* ({
  ctx: { request, services },
  signal,
}): AsyncGenerator<Probe> {
  const { PUBLIC_URL, TRUSTED_PROXIES } = services.settings;
  const [peer = "", visitor = ""] = proxyAddress.all(request);
  yield {
    publicUrl: PUBLIC_URL,
    isFromTrustedProxy: proxyAddress.compile(TRUSTED_PROXIES)(peer, 0),
    namesVisitor: isIP(visitor) > 0,
  };
  await sleep(PROBE_MS, null, { signal }).catch(() => undefined);
});
