import { expect, it } from "vitest";

import { newCampaign, newCanvass, newPhoneBank, votersOf } from "../../testing";
import type { TestCampaign } from "../../testing";
import { currentElectionChore } from "./already-voted";
import { setBallots } from "./write-ballots";
import type { StatedBallot } from "./write-ballots";

async function inTheSpring({ server, admin, transact }: TestCampaign) {
  server.setClock("2030-05-01T16:00:00Z");
  const { create, list } = admin.trpc.elections;
  const general = await create.mutate({ name: "General", date: "2030-11-05" });
  const primary = await create.mutate({ name: "Primary", date: "2030-06-04" });
  return {
    general,
    primary,
    current: async () =>
      (await list.query()).elections.find(({ current }) => current)?.name,
    set: (...ballots: StatedBallot[]) =>
      transact((scope) => setBallots(scope, primary.id, ballots)),
  };
}

it("makes the next election current until its day is over everywhere, unless an admin chose one", async () => {
  const campaign = await newCampaign();
  const { current, primary } = await inTheSpring(campaign);
  const { choose } = campaign.admin.trpc.elections;
  campaign.server.setClock("2030-06-05T05:00:00Z");
  expect(await current()).toBe("Primary");
  campaign.server.setClock("2030-06-05T11:00:00Z");
  expect(await current()).toBe("General");
  await choose.mutate(primary);
  expect(await current()).toBe("Primary");
  await choose.mutate({ id: null });
  campaign.server.setClock("2030-11-08T11:00:00Z");
  expect(await current()).toBe("General");
});

it("takes a voter out of the queue while their ballot is accepted, and shows callers the rest", async () => {
  const bank = await newPhoneBank([{ firstName: "Ana" }, { firstName: "Ben" }]);
  const { set } = await inTheSpring(bank.campaign);
  const caller = await bank.addCaller();
  const cards = async () =>
    (await caller.claim()).calls
      .flatMap(({ voters }) =>
        voters.map(({ firstName, ballot }) => `${firstName} ${ballot}`),
      )
      .sort();
  await set([0, "accepted"], [1, "sent"]);
  expect(await cards()).toEqual(["Ben sent"]);
  await set([0, "rejected"]);
  expect(await cards()).toEqual(["Ana rejected", "Ben sent"]);
});

it("takes a voter out of a turf while their ballot is accepted, and shows canvassers the rest", async () => {
  const campaign = await newCampaign();
  const { id, volunteer } = await newCanvass(campaign, 2);
  const { set } = await inTheSpring(campaign);
  const ballots = async () =>
    (await volunteer.trpc.turfs.packet.query({ id })).stops
      .flatMap(({ doors }) =>
        doors.flatMap(({ voters }) => voters.map(({ ballot }) => ballot)),
      )
      .sort();
  await set([0, "accepted"], [1, "sent"]);
  expect(await ballots()).toEqual(["sent"]);
  await set([0, "rejected"]);
  expect(await ballots()).toEqual(["rejected", "sent"]);
});

it("clears who has voted on the morning after, with nobody signed in", async () => {
  const bank = await newPhoneBank(1);
  const { campaign } = bank;
  const { set, primary } = await inTheSpring(campaign);
  await set([0, "accepted"]);
  expect(await bank.reasons()).toEqual({ already_voted: 1 });
  campaign.server.setClock("2030-06-05T16:00:00Z");
  await currentElectionChore.run(campaign.server.services);
  expect(await bank.reasons()).not.toHaveProperty("already_voted");
  await campaign.admin.trpc.elections.choose.mutate(primary);
  expect(await votersOf(campaign)).toMatchObject([{ alreadyVoted: true }]);
});

it("keeps one election to a day, and deletes only one without ballots", async () => {
  const campaign = await newCampaign();
  const { set, primary, general } = await inTheSpring(campaign);
  const { create, update, remove, list } = campaign.admin.trpc.elections;
  await set([0, "sent"]);
  const june = { name: "June primary", date: "2030-06-04" };
  expect(await create.mutate(june)).toEqual(primary);
  await expect(update.mutate({ ...general, ...june })).rejects.toThrow(
    "already on that day",
  );
  await expect(remove.mutate(primary)).rejects.toThrow("has ballots");
  await remove.mutate(general);
  expect((await list.query()).elections).toMatchObject([june]);
});
