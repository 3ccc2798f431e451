import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import {
  donorTotals,
  linkedBank,
  startPlaidStandIn,
  startTestServer,
} from "../../../testing";

let plaid, server;

beforeAll(async () => {
  plaid = await startPlaidStandIn();
  server = await startTestServer({
    environment: { ...plaid.environment, LOG_LEVEL: "silent" },
  });
});
afterAll(() => Promise.all([server.stop(), plaid.stop()]));
beforeEach(() => void (plaid.interfere = () => undefined));

const added = (transaction_id, amount, more) => [
  "added",
  { transaction_id, amount, ...more },
];

const linked = (changes) => linkedBank(server, plaid, changes);

test("only posted money in awaits review, once, however pages fall and webhooks repeat", async () => {
  const { admin, item, hook, settled, amounts } = await linked([
    added("pending", -250, { pending: true }),
    added("spent", 84.5),
    added("card payment", -900, { account_id: "card" }),
    added("loan payment", -400, { account_id: "loan" }),
    added("a", -120.06),
  ]);
  expect(await amounts()).toEqual(["120.06"]);
  item.changes.push(added("posted", -250), added("a", -120.06), [
    "removed",
    { transaction_id: "pending" },
  ]);
  expect(
    await Promise.all([1, 2, 3].map(() => hook("SYNC_UPDATES_AVAILABLE"))),
  ).toEqual([200, 200, 200]);
  expect((await settled()).lastError).toBeNull();
  expect(await amounts()).toEqual(["120.06", "250.00"]);
  expect(await donorTotals(admin)).toEqual([]);
});

test("a sync backs off when limited, and restarts from its first cursor when the data moves", async () => {
  const faults = [
    [429, "RATE_LIMIT_EXCEEDED"],
    undefined,
    [500, "INTERNAL_SERVER_ERROR"],
    [400, "TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION"],
  ];
  const cursors = [];
  plaid.interfere = (path, { cursor }) =>
    path === "/transactions/sync" && cursors.push(cursor)
      ? faults.shift()
      : undefined;
  const { amounts } = await linked([
    added("a", -1),
    added("b", -2),
    added("c", -3),
  ]);
  expect(cursors).toEqual([undefined, undefined, "2", "2", undefined, "2"]);
  expect(await amounts()).toEqual(["1.00", "2.00", "3.00"]);
});

test("a sync that fails keeps nothing, asks for a reconnection, and then catches up", async () => {
  plaid.interfere = (_, { cursor }) => cursor && [400, "ITEM_LOGIN_REQUIRED"];
  const { admin, bank, item, hook, settled, amounts } = await linked([
    added("a", -1),
    added("b", -2),
    added("c", -3),
  ]);
  expect([bank.needsReconnect, bank.lastSyncAt, await amounts()]).toEqual([
    true,
    null,
    [],
  ]);

  await admin.ok("POST", "/integrations/plaid/link", { bankId: bank.id });
  const { body } = plaid.requests.findLast(
    ({ path }) => path === "/link/token/create",
  );
  expect([body.access_token, body.products]).toEqual([
    `access-${item.id}`,
    undefined,
  ]);
  plaid.interfere = () => undefined;
  await hook("LOGIN_REPAIRED");
  expect(await settled()).toMatchObject({
    needsReconnect: false,
    lastError: null,
  });
  expect(await amounts()).toHaveLength(3);
});

test("a warning that the link will end outlasts syncs, until someone reconnects", async () => {
  const { admin, bank, item, hook, settled, amounts } = await linked();
  await hook("PENDING_DISCONNECT");
  item.changes.push(added("a", -5));
  await hook("SYNC_UPDATES_AVAILABLE");
  expect(await settled()).toMatchObject({
    needsReconnect: true,
    lastError: expect.stringContaining("within a week"),
  });
  expect(await amounts()).toEqual(["5.00"]);

  await admin.trpc.plaid.sync.mutate({ id: bank.id, reconnected: true });
  expect(await settled()).toMatchObject({
    needsReconnect: false,
    lastError: null,
  });
});

test("a deposit becomes one gift when its donor is named, and follows the bank's corrections", async () => {
  const { admin, item, hook, settled, deposits } = await linked([
    added("a", -250),
  ]);
  const [{ id }] = await deposits();
  const donors = [
    await admin.ok("POST", "/donors", { name: "Ada Fable" }),
    await admin.ok("POST", "/donors", { name: "Ada Fable" }),
  ];
  const replies = await Promise.all(
    donors.map((donor) =>
      admin.request("POST", `/deposits/${id}/donor`, { donorId: donor.id }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect([(await donorTotals(admin))[0], await deposits()]).toEqual([
    "Ada Fable 250.00",
    [],
  ]);

  for (const [change, total] of [
    ["modified", "205.00"],
    ["removed", "0.00"],
  ]) {
    item.changes.push([change, { transaction_id: "a", amount: -205 }]);
    await hook("SYNC_UPDATES_AVAILABLE");
    await settled();
    expect((await donorTotals(admin))[0]).toBe(`Ada Fable ${total}`);
  }
});

test("a deposit that equals an ActBlue payout or a recorded gift is marked, and can be set aside", async () => {
  const { admin, deposits } = await linked([
    added("a", -120.06),
    added("b", -500),
    added("c", -75),
  ]);
  const content = `Name,Date,Amount,Lineitem ID,Disbursement ID,Fee
Ada Fable,2026-03-02,25,1,5001,0.99\nBen Fable,2026-03-04,100,2,5001,3.95\nEli Fable,2026-03-10,500,,,`;
  await admin.upload("/donors/import", { name: "gifts.csv", content });
  const listed = await deposits();
  expect(
    Object.fromEntries(
      listed.map(({ amount, resembles }) => [amount, resembles]),
    ),
  ).toEqual({
    120.06: "actblue_payout",
    "500.00": "recorded_gift",
    "75.00": null,
  });
  await admin.ok("PATCH", `/deposits/${listed[0].id}`, { setAside: true });
  expect([await deposits("?setAside=true"), await deposits()]).toEqual([
    listed.slice(0, 1),
    listed.slice(1),
  ]);
});
