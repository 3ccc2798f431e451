import { expect, test } from "vitest";

import {
  newCampaign,
  newCanvass,
  newPetitionDrive,
  newPhoneBank,
  SIGNERS,
} from "../../testing";
import { handOverMember } from "./hand-over-member";
import { currentMember } from "./team";

const merge = (campaign, twin, kept) =>
  campaign.transact(async (scope) => {
    const account = await currentMember(scope, { id: kept.memberId });
    await handOverMember(scope, twin.memberId, account!.userId!, "existing");
  });

test("someone who joined twice can still correct the calls of their other self", async () => {
  const bank = await newPhoneBank(1);
  const [twin, kept] = [await bank.addCaller(), await bank.addCaller()];
  await twin.claim();
  const supersedes = await twin.log(bank.voters[0]!, "refused");
  await merge(bank.campaign, twin, kept);
  await kept.log(bank.voters[0]!, "talked", { supersedes });
  expect(await bank.reasons()).toEqual({ talked: 1 });
});

test("the roster gives the member who stays the calls of both, less those undone since", async () => {
  const bank = await newPhoneBank(6);
  const [twin, kept] = [await bank.addCaller(), await bank.addCaller()];
  const logAll = async (caller) => {
    const { calls } = await caller.claim();
    for (const { voters } of calls.slice(1))
      await caller.log(voters[0], "busy");
    const voter = calls[0].voters[0];
    return { voter, supersedes: await caller.log(voter, "talked") };
  };
  await kept.claim();
  const { voter, supersedes } = await logAll(twin);
  await logAll(kept);
  await merge(bank.campaign, twin, kept);
  await kept.log(voter, null, { supersedes });
  const { members } = await bank.campaign.admin.ok("GET", "/members");
  expect(members.find(({ id }) => id === kept.memberId).calls).toBe(5);
});

test("the member who stays is told every id that was merged into them, through a chain too", async () => {
  const campaign = await newCampaign();
  const [first, second, kept, other] = await Promise.all(
    [1, 2, 3, 4].map(() => campaign.addMember("volunteer")),
  );
  await merge(campaign, first, second);
  await merge(campaign, second, kept);
  const formerIdsOf = async (member) =>
    (await member.ok("GET", "/me")).memberships[0].formerMemberIds;
  expect(new Set(await formerIdsOf(kept))).toEqual(
    new Set([first.memberId, second.memberId]),
  );
  expect(await formerIdsOf(other)).toBeNull();
});

test("the member who stays can upload the other's doors, even of a turf since given away, and signatures", async () => {
  const campaign = await newCampaign();
  const canvass = await newCanvass(campaign, 1);
  const drive = await newPetitionDrive(campaign);
  await campaign.admin.ok("PATCH", `/turfs/${canvass.id}`, { assigneeIds: [] });
  const kept = await campaign.addMember("volunteer");
  await merge(campaign, canvass.volunteer, kept);
  await merge(campaign, drive.collector, kept);
  expect((await canvass.knock(0, "talked", {}, kept)).rejected).toEqual([]);
  expect((await drive.sign(SIGNERS.ada, kept)).status).toBe("valid");
});
