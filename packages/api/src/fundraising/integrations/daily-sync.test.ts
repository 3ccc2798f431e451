import { afterAll, beforeAll, expect, test } from "vitest";

import {
  donorTotals,
  eventually,
  linkedBank,
  startActBlueStandIn,
  startPlaidStandIn,
  startTestServer,
} from "../../testing";
import { dailySyncChore } from "./daily-sync";

let actBlue, plaid, server;

beforeAll(async () => {
  [actBlue, plaid] = [await startActBlueStandIn(), await startPlaidStandIn()];
  server = await startTestServer({
    environment: { ACTBLUE_URL: actBlue.url, ...plaid.environment },
  });
});
afterAll(() => Promise.all([server.stop(), actBlue.stop(), plaid.stop()]));

test("a day after their last sync, ActBlue and banks sync with no webhook and nobody asking", async () => {
  server.setClock("2026-05-01T12:00:00Z");
  const { admin, item, amounts } = await linkedBank(server, plaid);
  const runAt = async (time) => {
    server.setClock(time);
    await dailySyncChore.run(server.services);
    await eventually(async () => {
      const status = await admin.ok("GET", "/integrations");
      return !status.actBlue.syncing && !status.banks[0].syncing;
    });
    return [await donorTotals(admin), await amounts()];
  };
  await admin.ok("PUT", "/integrations/actblue/keys", actBlue.keys);
  await runAt("2026-05-01T12:00:00Z");

  item.changes.push(["added", { transaction_id: "a", amount: -40 }]);
  actBlue.rows = [
    {
      "Lineitem ID": "101",
      Date: "2026-05-01 14:05:00",
      Amount: "25.00",
      "Donor First Name": "Nora",
      "Donor Last Name": "Mockwell",
    },
  ];
  expect(await runAt("2026-05-02T11:00:00Z")).toEqual([[], []]);
  expect(await runAt("2026-05-02T13:00:00Z")).toEqual([
    ["Nora Mockwell 25.00"],
    ["40.00"],
  ]);
});
