import { buffer } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

import { startStandIn } from "@field/api/testing";
import type { StandIn } from "@field/api/testing";
import { seededRandom } from "@field/rules/platform/seeded-random";

/** A relay to a test's own server that drops, delays and repeats requests, and loses replies. Stopping it waits for the repeats. */
export async function startBadNetwork(
  server: { url: string },
  seed: number,
): Promise<StandIn> {
  const random = seededRandom(seed);
  const repeats: Promise<unknown>[] = [];
  const relay = await startStandIn(async (request, response) => {
    const body = await buffer(request);
    const headers = {
      "content-type": "application/json",
      authorization: request.headers.authorization ?? "",
    };
    const deliver = async () => {
      await sleep(random.between(0, 60));
      const reply = await fetch(server.url + request.url, {
        method: "POST",
        headers,
        body,
      });
      return { status: reply.status, text: await reply.text() };
    };
    if (random.chance(0.15)) return response.destroy();
    if (random.chance(0.4)) repeats.push(deliver());
    const { status, text } = await deliver();
    if (random.chance(0.15)) return response.destroy();
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(text);
  });
  return {
    ...relay,
    stop: async () => {
      await Promise.all(repeats);
      await relay.stop();
    },
  };
}
