import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import {
  askForCode,
  joinByCode,
  logACall,
  newCampaign,
  newPhoneBank,
  signInByEmail,
} from "../../testing";

const newEmail = () => `${randomUUID()}@example.test`;
const rosterOf = async ({ admin }) =>
  (await admin.trpc.members.list.query()).members.filter(
    ({ id }) => id !== admin.memberId,
  );
const signInAsOnePerson = async (server, email, from) => {
  const { headers } = await signInByEmail(server, email, from);
  await from.ok("POST", "/auth/merge", {
    token: headers.authorization.replace("Bearer ", ""),
  });
};

test("a volunteer who adds an email returns on another phone as the same member", async () => {
  const [{ id, campaign }, email] = [await newPhoneBank(5), newEmail()];
  const volunteer = await joinByCode(campaign);
  await logACall(volunteer, id);
  await signInByEmail(campaign.server, email, volunteer);
  const otherPhone = await signInByEmail(campaign.server, email);
  expect(await otherPhone.ok("GET", "/me")).toMatchObject({
    email,
    codeOnly: false,
    memberships: [{ memberId: volunteer.memberId }],
  });
  expect(await rosterOf(campaign)).toMatchObject([
    { id: volunteer.memberId, email, calls: 1 },
  ]);
  expect((await volunteer.request("GET", "/me")).status).toBe(401);
});

test("an email that already has an account gains the campaign, once they say that both are them", async () => {
  const [campaign, email] = [await newCampaign(), newEmail()];
  const laptop = await signInByEmail(campaign.server, email);
  await laptop.ok("POST", "/campaigns", {
    name: "Another campaign",
    level: "local",
    state: "OH",
  });
  await signInAsOnePerson(campaign.server, email, await joinByCode(campaign));
  expect((await laptop.ok("GET", "/me")).memberships).toMatchObject([
    { role: "admin" },
    { campaignId: campaign.id, role: "volunteer" },
  ]);
});

test("if that account is in the same campaign, the two become one member with all the calls, the work and the higher role", async () => {
  const [bank, email] = [
    await newPhoneBank(10, { name: "Ward 4" }),
    newEmail(),
  ];
  const { campaign } = bank;
  const first = await joinByCode(campaign);
  await logACall(first, bank.id);
  const account = await signInByEmail(campaign.server, email, first);
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "finance",
    assignmentIds: [bank.id],
  });
  const second = await joinByCode(campaign, "Test Twin", code);
  await logACall(second, bank.id);
  await signInAsOnePerson(campaign.server, email, second);
  expect(await rosterOf(campaign)).toMatchObject([
    { id: first.memberId, role: "finance", calls: 2, work: ["Ward 4"] },
  ]);
  expect((await account.ok("GET", "/me")).memberships).toMatchObject([
    { role: "finance", formerMemberIds: [second.memberId] },
  ]);
  expect(
    (await campaign.admin.ok("GET", "/activity")).entries[0],
  ).toMatchObject({
    kind: "role_change",
    summary: "Merged with Test Twin, and has the Finance role",
  });
});

test("a wrong code leaves the volunteer signed in as they were", async () => {
  const [campaign, email] = [await newCampaign(), newEmail()];
  const volunteer = await joinByCode(campaign);
  await askForCode(campaign.server, email);
  expect(
    (await volunteer.request("POST", "/auth/verify", { email, code: "wrong" }))
      .status,
  ).toBe(400);
  expect(await volunteer.ok("GET", "/me")).toMatchObject({ codeOnly: true });
});

test("signing in over a full account's session moves nothing", async () => {
  const { admin, server } = await newCampaign();
  const other = await signInByEmail(server, newEmail(), admin);
  expect((await other.ok("GET", "/me")).memberships).toEqual([]);
  expect((await admin.ok("GET", "/me")).memberships).toHaveLength(1);
});

test("Ben signing in on Ana's phone takes neither her place nor her role", async () => {
  const [campaign, email] = [await newCampaign(), newEmail()];
  await signInByEmail(
    campaign.server,
    email,
    await joinByCode(campaign, "Ben Example"),
  );
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "admin",
  });
  const ana = await joinByCode(campaign, "Ana Example", code);
  const before = await rosterOf(campaign);
  const ben = await signInByEmail(campaign.server, email, ana);
  expect(await rosterOf(campaign)).toEqual(before);
  expect((await ben.ok("GET", "/me")).memberships).toMatchObject([
    { displayName: "Ben Example", role: "volunteer" },
  ]);
  expect((await ana.ok("GET", "/me")).memberships).toMatchObject([
    { role: "admin" },
  ]);
});

test("a merge needs the other account's token, and never deletes the only account or one with an email", async () => {
  const campaign = await newCampaign();
  const ana = await joinByCode(campaign);
  const merge = async (from, token) =>
    (await from.request("POST", "/auth/merge", { token })).status;
  expect([
    await merge(ana, "made-up"),
    await merge(ana, ana.token),
    await merge(campaign.admin, ana.token),
  ]).toEqual([400, 200, 409]);
  expect((await ana.ok("GET", "/me")).memberships).toMatchObject([
    { role: "volunteer" },
  ]);
});
