import { expect, test } from "vitest";

import { newPhoneBank } from "../../testing";

test("practice gives the script and briefing to callers only, and holds nobody", async () => {
  const bank = await newPhoneBank(1, { briefing: "Ask Sam." });
  const caller = await bank.addCaller();
  const before = await bank.reasons();
  expect(
    await caller.trpc.sitting.practice.query({ id: bank.id }),
  ).toMatchObject({
    briefing: "Ask Sam.",
    script: { body: "Hello, {firstName}." },
  });
  expect(await bank.reasons()).toEqual(before);
  const outsider = await bank.campaign.addMember("volunteer");
  await expect(
    outsider.trpc.sitting.practice.query({ id: bank.id }),
  ).rejects.toThrow("not on this");
});

test("the recap counts the day's standing results, and follows what came of earlier ones", async () => {
  const bank = await newPhoneBank(6);
  const [ana, ben] = [await bank.addCaller(), await bank.addCaller()];
  const [first, second] = (await ana.claim()).calls.map(
    ({ voters }) => voters[0]!,
  );
  await ben.log((await ben.claim()).calls[0]!.voters[0]!, "talked", {
    support: 2,
    quality: true,
  });
  await ana.log(first!, "talked", { support: 5, quality: true });
  const supersedes = await ana.log(second!, "talked", {
    support: 5,
    quality: true,
  });
  await ana.log(second!, null, { supersedes });
  expect(await ana.trpc.sitting.recap.query({ id: bank.id })).toMatchObject({
    mine: {
      dials: 1,
      conversations: 1,
      qualityConversations: 1,
      supporters: 1,
    },
    team: { callers: 2, conversations: 2, supporters: 1 },
    followed: { followUps: 1, followUpsDone: 0 },
  });

  const { admin } = bank.campaign;
  const { followUps } = await admin.ok<{
    followUps: { id: string; voterId: string }[];
  }>("GET", "/follow-ups");
  await admin.ok(
    "PATCH",
    `/conversations/${followUps.find(({ voterId }) => voterId === first!.id)!.id}`,
    { done: true },
  );
  const since = new Date(Date.now() + 60_000).toISOString();
  expect(
    await ana.trpc.sitting.recap.query({ id: bank.id, since }),
  ).toMatchObject({
    mine: { dials: 0 },
    followed: { followUps: 1, followUpsDone: 1 },
  });
});
