import { expect, test } from "vitest";

import { DAY_MS } from "@field/rules/platform/durations";

import {
  joinByCode,
  newCampaign,
  newCanvass,
  newPetitionDrive,
  newPhoneBank,
  passMinutes,
  SIGNERS,
} from "../../testing";
import { lapsedRemovalsChore } from "./removals";

const remove = ({ admin }, { memberId }) =>
  admin.ok("DELETE", `/members/${memberId}`);
const noticesOf = async ({ admin }) =>
  (await admin.ok("GET", "/notices")).notices;

/** Dana uploaded one call, logged two more offline, and was then removed. */
async function removedCaller() {
  const bank = await newPhoneBank(3);
  const dana = await bank.addCaller("Dana Example");
  await dana.claim();
  await dana.log(bank.voters[0], "talked");
  const unsynced = [1, 2].map((n) => {
    passMinutes(bank, 1);
    return dana.capture(bank.voters[n], "talked");
  });
  passMinutes(bank, 1);
  await remove(bank.campaign, dana);
  passMinutes(bank, 1);
  const { admin } = bank.campaign;
  const counted = async () =>
    (await admin.ok("GET", `/phone-assignments/${bank.id}/report`)).attempts;
  const voidSince = (since?) =>
    admin.ok("POST", `/members/${dana.memberId}/void`, { since });
  return { bank, dana, unsynced, counted, voidSince };
}

test("calls logged before a removal arrive, and one notice leads to voiding just those", async () => {
  const { bank, dana, unsynced, counted, voidSince } = await removedCaller();
  for (const capture of unsynced) await dana.send(capture);
  expect(await counted()).toBe(3);
  const since = unsynced[0].capturedAt;
  expect(await noticesOf(bank.campaign)).toMatchObject([
    {
      text: expect.stringContaining("Dana Example logged before their removal"),
      path: `/voids/new?memberId=${dana.memberId}&since=${since}`,
    },
  ]);
  expect((await voidSince(since)).voided).toBe(2);
  expect(await counted()).toBe(1);
});

test("a call logged after the removal is refused", async () => {
  const { bank, dana, unsynced } = await removedCaller();
  const later = dana.capture(bank.voters[2], "deceased");
  expect(await dana.send(unsynced[0], later)).toEqual({
    accepted: [unsynced[0].id],
    rejected: [
      {
        id: later.id,
        reason: expect.stringContaining("after you were removed"),
      },
    ],
  });
  expect(
    (await dana.request("POST", "/attempts/batch", { attempts: [later] }))
      .status,
  ).toBe(403);
});

test("what arrives after all of a removed member's work was voided counts for nothing", async () => {
  const { dana, unsynced, counted, voidSince } = await removedCaller();
  await voidSince();
  expect((await dana.send(...unsynced)).accepted).toHaveLength(2);
  expect(await counted()).toBe(0);
});

test("someone who has joined again hands in earlier calls as the member that they were", async () => {
  const { bank, dana, unsynced, counted } = await removedCaller();
  const { admin } = bank.campaign;
  const { code } = await admin.ok("POST", "/invites", { role: "volunteer" });
  await dana.ok("POST", "/join", { code, name: "Dana Example" });
  dana.headers["x-member-id"] = admin.memberId;
  await expect(dana.send(...unsynced)).rejects.toThrow("403");
  dana.headers["x-member-id"] = dana.memberId;
  await dana.send(...unsynced);
  expect(await counted()).toBe(3);
});

test("doors and signatures arrive too, only for the member's own work, and no verdict is given back", async () => {
  const campaign = await newCampaign();
  const canvass = await newCanvass(campaign, 1);
  const drive = await newPetitionDrive(campaign);
  const signature = drive.capture(SIGNERS.ada);
  await remove(campaign, canvass.volunteer);
  await remove(campaign, drive.collector);
  const earlier = { capturedAt: signature.capturedAt };

  expect(
    (await canvass.knock(0, "talked", earlier, drive.collector)).accepted,
  ).toEqual([]);
  await expect(
    canvass.volunteer.ok("POST", "/signatures", signature),
  ).rejects.toThrow("403");
  expect(await noticesOf(campaign)).toEqual([]);

  expect((await canvass.knock(0, "talked", earlier)).accepted).toHaveLength(1);
  expect(await drive.collector.ok("POST", "/signatures", signature)).toEqual({
    status: "pending",
  });
  expect(
    (await campaign.admin.ok("GET", `/petitions/${drive.id}/progress`))
      .validCount,
  ).toBe(1);
  expect(await noticesOf(campaign)).toHaveLength(2);
});

test("a removed code-only volunteer is told for 30 days, and then signed out unless they have another campaign", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  const [only, both] = [await joinByCode(ours), await joinByCode(ours, "Both")];
  const { code } = await theirs.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  await both.ok("POST", "/join", { code, name: "Both" });
  for (const member of [only, both]) await remove(ours, member);
  const { memberships, removals } = await only.ok("GET", "/me");
  expect(memberships).toEqual([]);
  expect(removals).toEqual([
    {
      campaignId: ours.id,
      campaignName: "Example for Council",
      memberId: only.memberId,
      formerMemberIds: null,
    },
  ]);

  ours.server.setClock(new Date(Date.now() + 30 * DAY_MS));
  await lapsedRemovalsChore.run(ours.server.services);
  expect((await only.request("GET", "/me")).status).toBe(401);
  expect(await both.ok("GET", "/me")).toMatchObject({
    memberships: [{ campaignId: theirs.id }],
    removals: [],
  });
});
