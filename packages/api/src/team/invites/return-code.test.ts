import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import {
  callerFor,
  joinByCode,
  logACall,
  newCampaign,
  newPhoneBank,
  signInByEmail,
} from "../../testing";

async function lostPhone() {
  const bank = await newPhoneBank(10);
  const { campaign } = bank;
  const volunteer = await joinByCode(campaign, "Dana Example");
  await logACall(volunteer, bank.id);
  const issue = (id = volunteer.memberId) =>
    campaign.admin.request("POST", `/members/${id}/return-code`);
  const { code } = (await issue()).body;
  const redeem = (caller = callerFor(campaign.server), fields = {}) =>
    caller.request("POST", "/join", { code, ...fields });
  const volunteers = async () =>
    (await campaign.admin.trpc.members.list.query()).members.filter(
      ({ role }) => role === "volunteer",
    );
  return { ...campaign, campaign, volunteer, code, issue, redeem, volunteers };
}

test("a return code moves the membership to a new phone, history and all, once", async () => {
  const { server, volunteer, code, redeem, volunteers } = await lostPhone();
  expect(
    await callerFor(server).ok("POST", "/join/look-up", { code }),
  ).toMatchObject({ returningName: "Dana Example" });
  const requestId = randomUUID();
  const { body } = await redeem(undefined, { name: "Someone Else", requestId });
  expect(body.memberId).toBe(volunteer.memberId);
  expect(await volunteers()).toMatchObject([
    { displayName: "Dana Example", calls: 1 },
  ]);
  expect((await volunteer.request("GET", "/me")).status).toBe(401);
  expect((await redeem(undefined, { requestId })).body).toEqual(body);
  expect((await redeem()).status).toBe(409);
});

test("it opens that one membership and no other campaign", async () => {
  const [{ id, server, volunteer, redeem }, other] = [
    await lostPhone(),
    await newCampaign(),
  ];
  await volunteer.ok("POST", "/join", {
    code: (await other.admin.ok("POST", "/invites", { role: "admin" })).code,
    name: "Dana Example",
  });
  const { token } = (await redeem()).body;
  expect(
    (await callerFor(server, token).ok("GET", "/me")).memberships,
  ).toMatchObject([{ campaignId: id }]);
  expect(
    (await callerFor(server, token, other.id).request("GET", "/assignments"))
      .status,
  ).toBe(403);
  expect((await volunteer.ok("GET", "/me")).memberships).toMatchObject([
    { campaignId: other.id },
  ]);
});

test("a volunteer who has already joined again ends up as their first member, whose captures the phone may hold", async () => {
  const { campaign, volunteer, redeem, volunteers } = await lostPhone();
  const again = await joinByCode(campaign, "Dana E");
  const { body } = await redeem(again, { samePerson: true });
  expect(await volunteers()).toMatchObject([
    { id: volunteer.memberId, calls: 1 },
  ]);
  expect((await again.ok("GET", "/me")).memberships).toMatchObject([
    { memberId: volunteer.memberId },
  ]);
  expect((await redeem(again)).body).toEqual(body);
});

test("an admin who tries the link takes nothing, and leaves it unspent", async () => {
  const { admin, redeem } = await lostPhone();
  expect([
    (await redeem(admin, { samePerson: true })).status,
    (await redeem()).status,
  ]).toEqual([409, 200]);
});

test.each([
  ["replaced", ({ issue }) => issue()],
  [
    "its member is removed",
    ({ admin, volunteer }) =>
      admin.ok("DELETE", `/members/${volunteer.memberId}`),
  ],
  [
    "its member is promoted",
    ({ admin, volunteer }) =>
      admin.ok("PATCH", `/members/${volunteer.memberId}`, { role: "admin" }),
  ],
  [
    "its member adds an email",
    ({ server, volunteer }) =>
      signInByEmail(server, `${randomUUID()}@example.test`, volunteer),
  ],
])("it lapses once %s", async (_when, change) => {
  const made = await lostPhone();
  await change(made);
  expect((await made.redeem()).status).toBe(409);
});

test("someone who can sign in by themselves gets none", async () => {
  const { addMember, issue } = await lostPhone();
  expect((await issue((await addMember()).memberId)).status).toBe(409);
});

test("on a phone where someone is signed in, of this campaign or another, it changes nothing unasked", async () => {
  const { campaign, code, redeem, volunteers } = await lostPhone();
  const holders = [
    await joinByCode(campaign, "Ana Example"),
    await joinByCode(await newCampaign()),
  ];
  const before = await volunteers();
  for (const holder of holders) {
    expect(await holder.ok("POST", "/join/look-up", { code })).toMatchObject({
      isReturnCode: true,
      returningName: "Dana Example",
    });
    expect(await redeem(holder)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining("one person") },
    });
  }
  expect(await volunteers()).toEqual(before);
  expect((await redeem()).status).toBe(200);
});

test.each(["admin", "finance"])(
  "staff who joined by code come back with the %s role",
  async (role) => {
    const { campaign, admin, server, issue } = await lostPhone();
    const invite = await admin.ok("POST", "/invites", { role });
    const lost = await joinByCode(campaign, "Fay Example", invite.code);
    const { code } = (await issue(lost.memberId)).body;
    expect(await callerFor(server).ok("POST", "/join", { code })).toMatchObject(
      { memberId: lost.memberId, role },
    );
    expect((await lost.request("GET", "/me")).status).toBe(401);
  },
);
