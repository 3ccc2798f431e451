import { expect, test } from "vitest";

import { newPhoneBank } from "../testing";
import type { PhoneBank } from "../testing";

/** Works through the whole queue, and gives the names in the order they came. */
async function callingOrder(bank: PhoneBank): Promise<string[]> {
  const caller = await bank.addCaller();
  const names: string[] = [];
  for (;;) {
    const voter = (await caller.claim()).calls[0]?.voters[0];
    if (!voter) return names;
    names.push(voter.firstName);
    await caller.log(voter, "no_answer");
  }
}

test("the highest score comes first, no score last, and no phone never", async () => {
  const bank = await newPhoneBank([
    { firstName: "None" },
    { firstName: "Zero", supportScore: 0 },
    { firstName: "Unlisted", supportScore: 100, phone: null },
    { firstName: "East", supportScore: 70, timeZone: "America/New_York" },
    { firstName: "High", supportScore: 99 },
    { firstName: "Low", supportScore: 50 },
  ]);
  expect(await callingOrder(bank)).toEqual([
    "High",
    "East",
    "Low",
    "Zero",
    "None",
  ]);
  expect(await bank.reasons()).toEqual({ recently_dialled: 5, no_phone: 1 });
});

test("among equals the uncontacted come first, then stated support, then vote history", async () => {
  const earlier = await newPhoneBank([
    { firstName: "Leans", voteHistoryCount: 9 },
    { firstName: "Strong", voteHistoryCount: 1 },
    { firstName: "Seldom", voteHistoryCount: 1 },
    { firstName: "Often", voteHistoryCount: 6 },
  ]);
  const caller = await earlier.addCaller();
  await caller.claim();
  await caller.log(earlier.voters[0]!, "talked", { support: 4 });
  await caller.claim();
  await caller.log(earlier.voters[1]!, "talked", { support: 5 });
  await caller.trpc.phone.leave.mutate({ id: earlier.id });

  const bank = await earlier.another({ restHours: 0, maxTries: 1 });
  expect(await callingOrder(bank)).toEqual([
    "Often",
    "Seldom",
    "Strong",
    "Leans",
  ]);
});

const scored = [
  { firstName: "Sure", supportScore: 95, voteHistoryCount: 8 },
  { firstName: "Lapsed", supportScore: 80, voteHistoryCount: 1 },
  { firstName: "Torn", supportScore: 48, voteHistoryCount: 0 },
  { firstName: "Unknown", voteHistoryCount: 3 },
];

test("the persuasion order starts with the scores nearest 50", async () => {
  const bank = await newPhoneBank(scored, { order: "persuasion" });
  expect(await callingOrder(bank)).toEqual([
    "Torn",
    "Lapsed",
    "Sure",
    "Unknown",
  ]);
});

test("changing to the turnout order brings forward the supporters who vote least", async () => {
  const bank = await newPhoneBank(scored);
  await bank.campaign.admin.trpc.phone.update.mutate({
    id: bank.id,
    order: "turnout",
  });
  expect(await callingOrder(bank)).toEqual([
    "Lapsed",
    "Sure",
    "Unknown",
    "Torn",
  ]);
});

test("the caller is told why a voter is next, and the admin that a list has no scores", async () => {
  const bank = await newPhoneBank([{ voteHistoryCount: 4 }, { phone: null }]);
  const { calls } = await (await bank.addCaller()).claim();
  expect(calls[0]?.why).toBe("Not yet contacted · Voted in 4 elections");

  const { phone } = bank.campaign.admin.trpc;
  expect(await phone.previewList.query({ listId: bank.listId })).toEqual({
    total: 2,
    withPhone: 1,
    groups: { reached: 0, refused: 0, in_open_bank: 2 },
    hasScores: false,
  });
  expect(await phone.standings.query({ id: bank.id })).toMatchObject({
    hasScores: false,
  });
});
