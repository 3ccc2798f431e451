import { readFile } from "node:fs/promises";
import fc from "fast-check";
import { expect, test } from "vitest";

import {
  actBlueNotice,
  connectWebhooks,
  donorTotals,
  hasSharedFiles,
  newCampaign,
  sharedFile,
} from "../../../testing";

async function connected() {
  const { admin } = await newCampaign();
  return { admin, deliver: await connectWebhooks(admin) };
}

test("racing deliveries of one gift, and of one new donor's gifts, count once each", async () => {
  const { admin, deliver } = await connected();
  const ids = [1, 1, 1, 2, 2, "2", 3, 3];
  expect(
    await Promise.all(
      ids.map((lineitemId) => deliver(actBlueNotice({ lineitemId }))),
    ),
  ).toEqual(ids.map(() => 200));
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 75.00"]);
  expect(
    (await admin.ok("GET", "/integrations")).actBlue.lastWebhookAt,
  ).not.toBeNull();
});

test("two monthly payments, a refund of one and a cancellation leave one payment, in any order and with repeats", async () => {
  const events = [
    [actBlueNotice(), "donation"],
    [actBlueNotice({ lineitemId: 102, amount: 40 }), "donation"],
    [
      actBlueNotice({
        lineitemId: 102,
        amount: "40.0",
        refundedAt: "2026-04-10T09:00:00-04:00",
      }),
      "refund",
    ],
    [
      actBlueNotice({}, {}, { cancelledAt: "2026-04-11T10:00:00-04:00" }),
      "cancellation",
    ],
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([...events, ...events], { minLength: 8 }),
      async (order) => {
        const { admin, deliver } = await connected();
        for (const event of order) expect(await deliver(...event)).toBe(200);
        expect(await donorTotals(admin)).toEqual(["Nora Mockwell 25.00"]);
      },
    ),
    { seed: 1, numRuns: 8, examples: [[events], [events.toReversed()]] },
  );
});

test.skipIf(!hasSharedFiles)(
  "the providers' example notices end at $25.00",
  async () => {
    const { admin, deliver } = await connected();
    for (const name of [
      "refund",
      "donation",
      "cancellation",
      "donation-second-month",
    ])
      await deliver(
        JSON.parse(
          await readFile(
            sharedFile(`providers/examples/actblue-${name}.json`),
            "utf8",
          ),
        ),
        name.split("-")[0],
      );
    expect(await donorTotals(admin)).toEqual(["Marisol Quillfeather 25.00"]);
  },
);

test("donors match by email, then by name and phone, and never by either alone", async () => {
  const { admin, deliver } = await connected();
  const givers = [
    {},
    { firstname: "Eleanor", email: " NORA@example.org", phone: null },
    { firstname: "NÓRA", email: "work@example.org", phone: "(614) 555-0142" },
    { email: "namesake@example.org", phone: null },
    { firstname: "Otis", email: null },
  ];
  for (const [lineitemId, donor] of givers.entries())
    await deliver(actBlueNotice({ lineitemId }, donor));
  expect(await donorTotals(admin)).toEqual([
    "Nora Mockwell 75.00",
    "Nora Mockwell 25.00",
    "Otis Mockwell 25.00",
  ]);
});

test("only approved gifts count, and once the entity id is set, only the campaign's own", async () => {
  const { admin, deliver } = await connected();
  await deliver(actBlueNotice({ lineitemId: 1 }, {}, { status: "declined" }));
  await deliver(actBlueNotice({ lineitemId: 2 }));
  await deliver(actBlueNotice({ lineitemId: 3, entityId: 9, amount: "5" }));
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 30.00"]);
  await admin.ok("PUT", "/integrations/actblue/entity", { entityId: "7001" });
  await deliver(actBlueNotice({ lineitemId: 4, entityId: 9 }));
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 25.00"]);
  await admin.ok("PUT", "/integrations/actblue/entity", { entityId: null });
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 55.00"]);
});

test("gifts and refunds that arrive under a mistyped entity id count once it is corrected", async () => {
  const { admin, deliver } = await connected();
  await deliver(actBlueNotice());
  await admin.ok("PUT", "/integrations/actblue/entity", { entityId: "7010" });
  await deliver(actBlueNotice(), "refund");
  await deliver(actBlueNotice({ lineitemId: 102, amount: "500" }));
  await admin.ok("PUT", "/integrations/actblue/entity", { entityId: "7001" });
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 500.00"]);
});

test("a refund of one line item leaves the others in its notice counted", async () => {
  const { admin, deliver } = await connected();
  const notice = actBlueNotice();
  notice.lineitems.push({ ...notice.lineitems[0], lineitemId: 102 });
  await deliver(notice);
  notice.lineitems[1].refundedAt = "2026-04-10T09:00:00-04:00";
  await deliver(notice, "refund");
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 25.00"]);
});

test("a missing, replaced or other campaign's login gets 401 and changes nothing", async () => {
  const { admin, deliver } = await connected();
  const { webhookUrls } = await admin.ok("POST", "/integrations/actblue");
  const theirs = await (
    await newCampaign()
  ).admin.ok("POST", "/integrations/actblue");
  const post = async (headers) =>
    (
      await fetch(webhookUrls.donation, {
        method: "POST",
        headers,
        body: JSON.stringify(actBlueNotice()),
      })
    ).status;
  expect([
    await deliver(actBlueNotice()),
    await post({}),
    await post({
      authorization: `Basic ${btoa(`${theirs.username}:${theirs.password}`)}`,
    }),
  ]).toEqual([401, 401, 401]);
  expect(await donorTotals(admin)).toEqual([]);
});

test("a notice that cannot be read gets 400, and a gift keeps the day that ActBlue wrote", async () => {
  const { admin, deliver } = await connected();
  expect([
    await deliver({}),
    await deliver(actBlueNotice({ amount: "lots" })),
  ]).toEqual([400, 400]);
  await deliver(actBlueNotice());
  const [{ id }] = (await admin.ok("GET", "/donors")).donors;
  const { gifts } = await admin.ok("GET", `/donors/${id}`);
  expect(gifts).toMatchObject([{ date: "2026-03-02", source: "actblue" }]);
  expect((await admin.request("DELETE", `/gifts/${gifts[0].id}`)).status).toBe(
    409,
  );
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 25.00"]);
});
