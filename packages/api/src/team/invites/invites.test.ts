import { expect, test } from "vitest";

import { readSettings } from "@field/env";
import { CODE_ALPHABET, readInvite } from "@field/rules/team/invite-code";

import {
  callerFor,
  joinByCode,
  logACall,
  newCampaign,
  newPhoneBank,
} from "../../testing";
import { linkReach } from "./invite-link";

test("an invite has a plain code, a link with a long secret, 250 uses and 14 days", async () => {
  const { admin, server } = await newCampaign();
  server.setClock("2026-03-01T12:00:00Z");
  const invite = await admin.ok("POST", "/invites", { role: "volunteer" });
  expect(invite).toMatchObject({
    maxUses: 250,
    expiresAt: "2026-03-15T12:00:00.000Z",
  });
  expect(invite.code).toMatch(new RegExp(`^[${CODE_ALPHABET}]{6}$`));
  expect(readInvite(invite.url)).toEqual({
    server: server.url,
    code: invite.code,
    key: expect.stringMatching(/^[0-9a-f]{32}$/),
  });
});

test.each(["admin", "finance"])(
  "an invite for the %s role works once, whatever limit is asked for",
  async (role) => {
    const { admin, server } = await newCampaign();
    const { code, maxUses } = await admin.ok("POST", "/invites", {
      role,
      maxUses: 50,
    });
    const join = () =>
      callerFor(server).request("POST", "/join", {
        code,
        name: "Test Staffer",
      });
    expect([maxUses, (await join()).body.role, (await join()).status]).toEqual([
      1,
      role,
      409,
    ]);
  },
);

test.each([0, 1.5, 10_001])("a use limit of %d is refused", async (maxUses) => {
  const { admin } = await newCampaign();
  expect(
    (await admin.request("POST", "/invites", { role: "volunteer", maxUses }))
      .body.message,
  ).toBe("maxUses: Enter a number from 1 to 10,000.");
});

test("another campaign's assignment or invite is not found", async () => {
  const [{ admin }, theirs] = [await newCampaign(), await newPhoneBank(1)];
  const { id } = await theirs.campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const replies = [
    await admin.request("POST", "/invites", {
      role: "volunteer",
      assignmentIds: [theirs.id],
    }),
    await admin.request("DELETE", `/invites/${id}`),
    await admin.request("GET", `/invites/${id}/arrivals`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("an invite shows who joined, how many started work, and the median time to join", async () => {
  const bank = await newPhoneBank(10, { name: "Ward 4" });
  const { admin, server } = bank.campaign;
  const { id, code } = await admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const times = { Ana: 10, Ben: 14, Cy: 300, Di: undefined, Ed: -5 };
  for (const [name, secondsTaken] of Object.entries(times)) {
    const { token } = await callerFor(server).ok("POST", "/join", {
      code,
      name,
      secondsTaken,
    });
    if (name === "Ben")
      for (let calls = 0; calls < 2; calls++)
        await logACall(callerFor(server, token), bank.id);
  }
  expect((await admin.ok("GET", "/invites")).invites).toMatchObject([
    {
      id,
      status: "open",
      joined: 5,
      started: 1,
      medianSeconds: 14,
      everyPhoneBank: true,
      work: ["Ward 4"],
    },
  ]);
  const { joined, newest } = await admin.ok("GET", `/invites/${id}/arrivals`);
  expect([joined, newest.map(({ displayName }) => displayName)]).toEqual([
    5,
    ["Ed", "Di", "Cy", "Ben", "Ana"],
  ]);
});

test("revoking keeps those who joined, and is logged once", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const { id, code } = await admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const volunteer = await joinByCode(campaign, "Dana Example", code);
  for (let time = 0; time < 2; time++)
    await admin.ok("DELETE", `/invites/${id}`);
  expect((await volunteer.request("GET", "/assignments")).status).toBe(200);
  expect((await admin.ok("GET", "/invites")).invites).toMatchObject([
    { status: "revoked", joined: 1 },
  ]);
  expect((await admin.trpc.audit.list.query({})).entries).toMatchObject([
    { summary: `Revoked invite ${code}` },
  ]);
});

test("a flyer needs the link's key, and an invite that is meant for a crowd", async () => {
  const { admin, server } = await newCampaign();
  const [crowd, staff] = [
    await admin.ok("POST", "/invites", { role: "volunteer" }),
    await admin.ok("POST", "/invites", { role: "admin" }),
  ];
  const flyer = (entered) =>
    callerFor(server).request("POST", "/join/flyer", entered);
  expect((await flyer(readInvite(crowd.url))).body).toMatchObject({
    campaignName: "Example for Council",
    url: crowd.url,
  });
  expect((await flyer({ code: crowd.code, key: "" })).status).toBe(404);
  expect((await flyer(readInvite(staff.url))).status).toBe(409);
});

test.each([
  [{}, "this_machine"],
  [{ HOST: "0.0.0.0" }, "this_machine"],
  [{ PUBLIC_URL: "https://localhost" }, "this_machine"],
  [{ HOST: "0.0.0.0", PUBLIC_URL: "http://192.168.1.20:3000" }, "plain_http"],
  [{ PUBLIC_URL: "https://field.example.test" }, "https"],
])("with %j a link's reach is %s", (environment, reach) => {
  expect(linkReach(readSettings(environment))).toBe(reach);
});
