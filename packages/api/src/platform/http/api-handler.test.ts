import { expect, test } from "vitest";

import { callerFor, newCampaign, testServer } from "../../testing";

test("a request with no token gets 401 and a plain message", async () => {
  const reply = await callerFor(await testServer()).request(
    "GET",
    "/assignments",
  );
  expect(reply).toMatchObject({
    status: 401,
    body: { message: "Sign in to continue." },
  });
});

test("REST and tRPC give the same answer", async () => {
  const { admin } = await newCampaign();
  expect(await admin.ok("GET", "/assignments/setup")).toEqual(
    await admin.trpc.assignments.setup.query(),
  );
});

test("naming another campaign in the header gets 403", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  const reply = await callerFor(
    ours.server,
    ours.admin.token,
    theirs.id,
  ).request("GET", "/assignments");
  expect(reply.status).toBe(403);
});

test("bad input names its field", async () => {
  const { admin } = await newCampaign();
  expect(await admin.request("DELETE", "/notices/seven")).toMatchObject({
    status: 400,
    body: { message: "id: Invalid UUID" },
  });
});

test("a body that is not JSON, or is over 4 MB, is refused clearly", async () => {
  const { admin, server } = await newCampaign();
  const send = (body) =>
    fetch(`${server.url}/notices/${crypto.randomUUID()}`, {
      method: "DELETE",
      headers: admin.headers,
      body,
    });
  expect(await (await send("{oops")).json()).toMatchObject({
    message: "The request's body is not valid JSON.",
  });
  const large = await send("x".repeat(5_000_000));
  expect([large.status, (await large.json()).message]).toEqual([
    413,
    "The request is over the limit of 4 MB.",
  ]);
});
