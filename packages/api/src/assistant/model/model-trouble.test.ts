import { afterAll, beforeAll, expect, test } from "vitest";

import { countUse } from "../../platform/limits/count-use";
import { newCampaign, startModelStandIn, startTestServer } from "../../testing";

let model, server;
const serverWith = (environment) =>
  startTestServer({
    environment: { ASSISTANT_URL: model.url, ...environment },
  });
const ask = (member, message) =>
  member.request("POST", "/assistant", { message });

beforeAll(async () => {
  model = await startModelStandIn();
  server = await serverWith({});
});
afterAll(async () => {
  await server.stop();
  await model.stop();
});

async function expectUnavailable(admin) {
  const { status, body } = await ask(admin, "How are we doing?");
  expect(status).toBe(503);
  expect(JSON.stringify(body)).toContain("Assistant unavailable, try later");
  expect((await admin.ok("GET", "/assistant")).messages).toEqual([]);
}

test.each([
  ["fails", [{ status: 500 }]],
  ["refuses the key", [{ status: 401 }]],
  ["answers in another format", [{ status: 200 }]],
  ["says nothing", [{ say: " " }]],
  [
    "calls tools without end",
    Array(9).fill({ call: { performance_report: {} } }),
  ],
])("the assistant is unavailable when the model %s", async (_, turns) => {
  model.plan(...turns);
  await expectUnavailable((await newCampaign(server)).admin);
});

test.each([
  ["a-local-model", ["max_tokens", "max_tokens"]],
  ["gpt-5", ["max_tokens", "max_completion_tokens", "max_completion_tokens"]],
])(
  "%s gets its output capped by the name that it takes",
  async (name, caps) => {
    const named = await serverWith({ ASSISTANT_MODEL: name });
    try {
      model.plan({ call: { performance_report: {} } }, { say: "Well." });
      const { admin } = await newCampaign(named);
      expect((await ask(admin, "How are we doing?")).status).toBe(200);
      expect(
        model.received.flatMap(Object.keys).filter((key) => /^max_/.test(key)),
      ).toEqual(caps);
    } finally {
      await named.stop();
    }
  },
);

test("the assistant gives up on a model that never answers", async () => {
  const impatient = await serverWith({ ASSISTANT_TIMEOUT_SECONDS: "0.3" });
  try {
    model.plan("stall");
    await expectUnavailable((await newCampaign(impatient)).admin);
  } finally {
    await impatient.stop();
  }
});

test("a member gets 60 questions an hour", async () => {
  const { admin } = await newCampaign(server);
  await countUse(
    server.services.database,
    new Date(),
    { key: `assistant:${admin.memberId}`, windowSeconds: 3_600 },
    59,
  );
  model.plan({ say: "One." }, { say: "Two." });
  expect((await ask(admin, "Hello")).status).toBe(200);
  expect((await ask(admin, "Hello")).status).toBe(429);
  server.setClock(new Date(Date.now() + 3_601_000));
  expect((await ask(admin, "Hello")).status).toBe(200);
});
