import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { callerFor, joinByCode, newCampaign, newUser } from "../../testing";

const DAY_MS = 86_400_000;

async function invited(terms = {}) {
  const campaign = await newCampaign();
  const invite = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
    ...terms,
  });
  const join = (fields = {}, caller = callerFor(campaign.server)) =>
    caller.request("POST", "/join", {
      code: invite.code,
      name: "Dana Example",
      ...fields,
    });
  const teamSize = async () =>
    (await campaign.admin.trpc.members.list.query()).members.length;
  return { ...campaign, campaign, invite, join, teamSize };
}

test("a code and a name make a signed-in member", async () => {
  const { id, server, join } = await invited();
  const { body } = await join({ name: "  Dana \n Example " });
  expect(body).toMatchObject({ campaignId: id, role: "volunteer" });
  expect(await callerFor(server, body.token).ok("GET", "/me")).toMatchObject({
    email: null,
    codeOnly: true,
    memberships: [
      {
        campaignId: id,
        memberId: body.memberId,
        displayName: "Dana Example",
        photoUrl: null,
        mapAppearance: "auto",
      },
    ],
  });
});

test("lower case, spaces, dashes and a pasted link all work", async () => {
  const { invite, join } = await invited();
  const { code, url } = invite;
  for (const typed of [
    code.toLowerCase(),
    ` ${code.slice(0, 3)}-${code.slice(3)} `,
    [...code].join(" "),
    `Join us! ${url} See you.`,
  ])
    expect((await join({ code: typed })).status).toBe(200);
});

test("looking a code up names the campaign and spends nothing", async () => {
  const { server, invite, join } = await invited({ maxUses: 1 });
  expect(
    await callerFor(server).ok("POST", "/join/look-up", { code: invite.code }),
  ).toMatchObject({
    campaignName: "Example for Council",
    role: "volunteer",
    returningName: null,
  });
  expect((await join()).status).toBe(200);
});

test.each([
  ["not found", 404, async () => ({ code: "000000" })],
  [
    "expired",
    409,
    async ({ server }) =>
      void server.setClock(new Date(Date.now() + 14 * DAY_MS)),
  ],
  [
    "revoked",
    409,
    async ({ admin, invite }) =>
      void (await admin.ok("DELETE", `/invites/${invite.id}`)),
  ],
  ["used up", 409, async ({ join }) => void (await join())],
])("a code that is %s says so", async (reason, status, spoil) => {
  const made = await invited({ maxUses: 1 });
  const entered = { code: made.invite.code, ...(await spoil(made)) };
  const refusal = {
    status,
    body: { message: expect.stringContaining(reason) },
  };
  expect(await made.join(entered)).toMatchObject(refusal);
  expect(
    await callerFor(made.server).request("POST", "/join/look-up", entered),
  ).toMatchObject(refusal);
});

test("a code still works a minute before its 14 days end", async () => {
  const { server, invite, join } = await invited();
  server.setClock(new Date(Date.parse(invite.expiresAt) - 60_000));
  expect((await join()).status).toBe(200);
});

test.each([undefined, "", " \u200b ", "x".repeat(81)])(
  "the name %j is refused, and spends nothing",
  async (name) => {
    const { join } = await invited({ maxUses: 1 });
    expect((await join({ name })).status).toBe(400);
    expect((await join()).status).toBe(200);
  },
);

test("repeats of one request, even at the same instant and on a single-use code, make one member", async () => {
  const { join, teamSize } = await invited({ maxUses: 1 });
  const requestId = randomUUID();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => join({ requestId })),
  );
  replies.push(await join({ requestId }));
  expect(replies.map(({ status }) => status)).toEqual(Array(9).fill(200));
  expect(new Set(replies.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  expect(await teamSize()).toBe(2);
});

test("a request id opens nothing after ten minutes, or with another code", async () => {
  const { admin, server, join } = await invited();
  const requestId = randomUUID();
  const first = await join({ requestId });
  const { code } = await admin.ok("POST", "/invites", { role: "volunteer" });
  const withOtherCode = await join({ requestId, code });
  server.setClock(new Date(Date.now() + 10 * 60_000 + 1_000));
  const late = await join({ requestId });
  expect(
    new Set([first, withOtherCode, late].map(({ body }) => body.memberId)).size,
  ).toBe(3);
});

test("a signed-in user's request id never hands out their session", async () => {
  const { server, join } = await invited();
  const { token } = await newUser(server);
  const requestId = randomUUID();
  await join({ requestId }, callerFor(server, token));
  expect((await join({ requestId })).body.token).not.toBe(token);
});

test("a rush for the last places fills exactly the limit", async () => {
  const { join, teamSize } = await invited({ maxUses: 5 });
  const replies = await Promise.all(Array.from({ length: 20 }, () => join()));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill(409),
  ]);
  expect(await teamSize()).toBe(6);
});

test("someone signed in adds the campaign to their account, once", async () => {
  const volunteer = await joinByCode(await newCampaign());
  const { join, teamSize } = await invited({ maxUses: 1 });
  const replies = await Promise.all([join({}, volunteer), join({}, volunteer)]);
  expect(replies.map(({ body }) => body.token)).toEqual([
    volunteer.token,
    volunteer.token,
  ]);
  expect((await volunteer.ok("GET", "/me")).memberships).toHaveLength(2);
  expect(await teamSize()).toBe(2);
});

test("an admin who tries a volunteer code keeps their role and spends no place", async () => {
  const { admin, join } = await invited({ maxUses: 1 });
  expect((await join({}, admin)).body).toMatchObject({
    memberId: admin.memberId,
    role: "admin",
  });
  expect((await join()).status).toBe(200);
});

test("a code raises a member's role but never lowers it", async () => {
  const { campaign, admin, join } = await invited();
  const volunteer = await joinByCode(campaign);
  const { code } = await admin.ok("POST", "/invites", { role: "finance" });
  const asFinance = { memberId: volunteer.memberId, role: "finance" };
  expect((await join({ code }, volunteer)).body).toMatchObject(asFinance);
  expect((await join({}, volunteer)).body).toMatchObject(asFinance);
  expect((await volunteer.ok("GET", "/me")).memberships).toMatchObject([
    asFinance,
  ]);
});

test("a session lasts a year from the last time the app was opened", async () => {
  const campaign = await newCampaign();
  const volunteer = await joinByCode(campaign);
  const statusAfter = async (days) => {
    campaign.server.setClock(new Date(Date.now() + days * DAY_MS));
    return (await volunteer.request("GET", "/me")).status;
  };
  expect([
    await statusAfter(360),
    await statusAfter(720),
    await statusAfter(1_100),
  ]).toEqual([200, 200, 401]);
});
