import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import {
  eventually,
  linkedBank,
  losingCommit,
  newCampaign,
  startPlaidStandIn,
  startTestServer,
} from "../../../testing";
import { finishLinks } from "./finish-links";

let plaid, server;

beforeAll(async () => {
  plaid = await startPlaidStandIn();
  server = await startTestServer({
    environment: { ...plaid.environment, LOG_LEVEL: "silent" },
  });
});
afterAll(() => Promise.all([server.stop(), plaid.stop()]));
beforeEach(() => void (plaid.interfere = () => undefined));

const linked = (changes) => linkedBank(server, plaid, changes);

test("a webhook that is unsigned, altered or old gets 401", async () => {
  const { id, admin, hook, settled } = await linked();
  expect([
    (
      await admin.request("POST", `/webhooks/plaid/${id}`, {
        webhook_code: "PENDING_DISCONNECT",
      })
    ).status,
    await hook("PENDING_DISCONNECT", { signedBody: {} }),
    await hook("PENDING_DISCONNECT", {
      issuedAt: new Date(Date.now() - 6 * 60_000),
    }),
    (await settled()).needsReconnect,
    await hook("PENDING_DISCONNECT"),
    (await settled()).needsReconnect,
  ]).toEqual([401, 401, 401, false, 200, true]);
});

test("Plaid's webhook alone finishes a link, and the token is stored encrypted", async () => {
  const { id, admin } = await newCampaign(server);
  const item = plaid.signIn(
    (await admin.ok("POST", "/integrations/plaid/link")).url,
  );
  const { webhook } = plaid.requests.findLast(
    ({ path }) => path === "/link/token/create",
  ).body;
  await Promise.all(
    [1, 2].map(() =>
      plaid.deliver(webhook, { webhook_code: "SESSION_FINISHED" }),
    ),
  );
  const bank = await eventually(
    async () => (await admin.ok("GET", "/integrations")).banks[0],
  );
  const stored = await server.services.database.sql(
    "select * from bank_connection where campaign_id = $1",
    [id],
  );
  expect([bank.name, stored.length, item.removed]).toEqual([
    "Example Bank ••0042",
    1,
    false,
  ]);
  expect(JSON.stringify([bank, stored])).not.toContain("access-");
});

test("a second link to the same account is refused and removed at Plaid", async () => {
  const { admin, item } = await linked();
  const second = plaid.signIn(
    (await admin.ok("POST", "/integrations/plaid/link")).url,
  );
  expect(
    (await admin.request("POST", "/integrations/plaid/finish")).body.message,
  ).toMatch(/already linked/);
  await eventually(async () => second.removed);
  expect(item.removed).toBe(false);
});

test.each([
  [
    "unlinking",
    ({ admin, bank }) =>
      admin.ok("DELETE", `/integrations/plaid/banks/${bank.id}`),
  ],
  [
    "erasing the campaign",
    ({ admin }) =>
      admin.ok("DELETE", "/campaign", { name: "Example for Council" }),
  ],
  [
    "deleting its last account",
    ({ admin }) => admin.ok("DELETE", "/me", { eraseCampaigns: true }),
  ],
])(
  "%s removes the item at Plaid, even if Plaid is down at the time",
  async (_, remove) => {
    const campaign = await linked();
    plaid.interfere = () => [503, "PLANNED_MAINTENANCE"];
    await remove(campaign);
    const { sql } = server.services.database;
    const postponed =
      "data->>'campaignId' = $1 and start_after > now() + interval '30 minutes'";
    await eventually(
      async () =>
        (await sql(`select from pgboss.job where ${postponed}`, [campaign.id]))
          .length,
    );
    plaid.interfere = () => undefined;
    await sql(`update pgboss.job set start_after = now() where ${postponed}`, [
      campaign.id,
    ]);
    expect(await eventually(async () => campaign.item.removed)).toBe(true);
  },
);

test("a bank whose commit is never confirmed is not removed at Plaid", async () => {
  const { id, admin } = await newCampaign(server);
  const { url } = await admin.ok("POST", "/integrations/plaid/link");
  const item = plaid.signIn(url);
  await expect(
    finishLinks(
      losingCommit(server.services, /insert into "bank_connection"/),
      id,
    ),
  ).rejects.toThrow("terminated");

  await eventually(async () => {
    const waiting = await server.services.database.sql(
      "select from pgboss.job where data->>'campaignId' = $1",
      [id],
    );
    return !waiting.length;
  });
  expect(item.removed).toBeFalsy();
  expect((await admin.ok("GET", "/integrations")).banks).toHaveLength(1);
});

test("a server with no Plaid keys says what to set", async () => {
  const { admin } = await newCampaign();
  expect(
    (await admin.request("POST", "/integrations/plaid/link")).body.message,
  ).toMatch(/PLAID_CLIENT_ID/);
});
