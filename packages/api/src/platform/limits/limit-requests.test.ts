import { afterAll, beforeAll, expect, test } from "vitest";

import { newCampaign, startTestServer } from "../../testing";
import { limitRequests } from "./limit-requests";

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { REQUESTS_PER_MINUTE: "200" },
    alone: true,
  });
});
afterAll(() => server.stop());

const thisMinuteAt = (second) => new Date(new Date().setUTCSeconds(second));

/** How many requests pass before the first is refused. */
async function spend(services, userId, most = 1_000): Promise<number> {
  let passed = 0;
  try {
    for (; passed < most; passed++)
      await limitRequests({ services, setHeader: () => undefined }, userId);
  } catch (error) {
    expect(error.code).toBe("TOO_MANY_REQUESTS");
  }
  return passed;
}

test("an account past its rate gets 429 and Retry-After until the minute ends, and nobody else does", async () => {
  const campaign = await newCampaign(server);
  const [busy, { admin }] = [await campaign.addMember("volunteer"), campaign];
  const start = thisMinuteAt(45);
  server.setClock(start);
  for (let n = 0; n < 200; n++) await busy.ok("GET", "/assignments");

  const refused = await busy.request("GET", "/assignments");
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([
    429,
    "15",
  ]);
  expect(refused.body.message).toBe(
    "This account is past its limit of 200 requests a minute. Try again in 15 seconds.",
  );
  const overTrpc = await busy.request("GET", "/api/trpc/me.get");
  expect([overTrpc.status, overTrpc.headers.get("retry-after")]).toEqual([
    429,
    "15",
  ]);
  expect((await admin.request("GET", "/assignments")).status).toBe(200);

  server.setClock(new Date(start.getTime() + 15_000));
  expect((await busy.request("GET", "/assignments")).status).toBe(200);
});

test("processes share one allowance, which each can overrun by a hundred at most", async () => {
  server.setClock(thisMinuteAt(0));
  const [first, second, third] = [1, 2, 3].map(() => ({ ...server.services }));
  expect(await spend(first, "shared", 100)).toBe(100);
  expect(await spend(second, "shared")).toBe(100);
  expect(await spend(third, "shared")).toBe(100);
});

test("the first 99 requests of a minute write nothing", async () => {
  server.setClock(thisMinuteAt(0));
  const stored = () =>
    server.services.database.sql(
      "select used from rate_limit where key like 'requests:quiet:%'",
    );
  await spend(server.services, "quiet", 99);
  expect(await stored()).toEqual([]);
  await spend(server.services, "quiet", 1);
  expect(await stored()).toEqual([{ used: 100 }]);
});

test("a full disk, which refuses the count, refuses no request", async () => {
  const full = Object.assign(new Error("read-only"), { code: "25006" });
  const database = { prepared: () => Promise.reject(full) };
  expect(await spend({ ...server.services, database }, "reader", 300)).toBe(
    300,
  );
});
