import { once } from "node:events";
import { createServer } from "node:http";
import { initTRPC } from "@trpc/server";
import { fetchRequestHandler } from "@trpc/server/adapters/fetch";
import { expect, onTestFinished, test } from "vitest";
import { z } from "zod";

import { serveSubscription } from "./serve-subscription";

const t = initTRPC.create({ isDev: false });
const router = t.router({
  echo: t.procedure.input(z.string()).subscription(async function* ({ input }) {
    yield { input };
    if (input === "fail") throw new Error("Failed part-way");
  }),
});

const eventsOf = async (response) => (await response.text()).split(/\n\n+/);

test.each(['"two\\n\\nlines"', '"fail"', "7"])(
  "given %s, a subscription sends the events that tRPC's own adapter would",
  async (input) => {
    const server = createServer((_, response) =>
      serveSubscription({ router, path: "echo", ctx: {}, input }, response),
    );
    await once(server.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => void server.close());
    const url = `http://127.0.0.1:${server.address().port}/echo?${new URLSearchParams({ input })}`;
    const req = new Request(url);
    expect(await eventsOf(await fetch(url))).toEqual(
      await eventsOf(await fetchRequestHandler({ router, req, endpoint: "" })),
    );
  },
);
