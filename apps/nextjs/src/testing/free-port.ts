import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

// Below the ports that systems hand out by themselves, so that no connection takes one before its server does.
let next = randomInt(20_000, 32_000);

/** A loopback port that nothing listens on, and never the same one twice. */
export async function freePort(): Promise<string> {
  const port = next++;
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "EADDRINUSE") throw error;
    return freePort();
  }
  await once(probe.close(), "close");
  return String(port);
}
