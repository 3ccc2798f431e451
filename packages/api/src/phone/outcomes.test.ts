import { expect, test } from "vitest";

import { newPhoneBank, passMinutes } from "../testing";

const HOME = "+18505550142";
const SPARE = "+18505550143";
const RUIZES = [
  { firstName: "Ana", lastName: "Ruiz", phone: HOME, supportScore: 90 },
  { firstName: "Ben", lastName: "Ruiz", phone: HOME, supportScore: 10 },
];

test("Ana and Ben share one dial, and the result goes to whoever answered", async () => {
  const bank = await newPhoneBank(RUIZES);
  const caller = await bank.addCaller();
  expect(await caller.names()).toEqual(["Ana+Ben"]);
  await caller.log(bank.voters[1]!, "talked");
  expect(await bank.reasons()).toEqual({ talked: 1, recently_dialled: 1 });
  passMinutes(bank, 24 * 60);
  expect(await caller.names()).toEqual(["Ana"]);
});

test.each([
  ["talked", "talked", { first_try: 2 }],
  ["refused", "refused", { first_try: 2 }],
  ["other_language", "other_language", { first_try: 2 }],
  ["wrong_number", "wrong_number", { bad_number: 1, first_try: 1 }],
  ["moved", "moved", { moved: 1, first_try: 1 }],
  ["deceased", "deceased", { deceased: 1, first_try: 1 }],
  ["disconnected", "bad_number", { bad_number: 2 }],
  ["do_not_call", "do_not_call", { do_not_call: 2 }],
] as const)(
  "%s has its effect here and across the campaign, and an undo takes all of it back",
  async (outcome, here, elsewhere) => {
    const bank = await newPhoneBank(RUIZES, { restHours: 0 });
    const existing = await bank.another({ restHours: 0 });
    const caller = await bank.addCaller();
    await caller.claim();
    const supersedes = await caller.log(bank.voters[0]!, outcome);
    const later = await bank.another({ restHours: 0 });
    expect(await bank.reasons()).toHaveProperty(here);
    expect(await existing.reasons()).toEqual(elsewhere);
    // A new bank leaves out those who refused.
    expect(await later.reasons()).toEqual(
      outcome === "refused" ? { first_try: 1 } : elsewhere,
    );

    await caller.log(bank.voters[0]!, null, { supersedes });
    for (const each of [bank, existing, later])
      expect(await each.reasons()).toEqual({ first_try: 2 });
  },
);

test("a spare number is tried when the first is disconnected, but not when it asked not to be called", async () => {
  const bank = await newPhoneBank([
    { phone: HOME, sparePhones: [SPARE] },
    { phone: "+18505550144", sparePhones: ["+18505550145"] },
  ]);
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0]!, "disconnected");
  await caller.log(bank.voters[1]!, "do_not_call");
  expect((await caller.claim()).calls.map(({ phone }) => phone)).toEqual([
    SPARE,
  ]);
});

test("a voter who rings back is found by name or last digits, and no retry follows the talk", async () => {
  const bank = await newPhoneBank([RUIZES[0]!, {}, {}, {}]);
  const [caller, other] = [await bank.addCaller(), await bank.addCaller()];
  for (const voter of bank.voters) {
    await caller.claim();
    await caller.log(voter, "no_answer");
  }
  const find = async (who: typeof caller, search: string) =>
    (await who.trpc.phone.recent.query({ id: bank.id, search })).calls.map(
      ({ voter }) => voter.firstName,
    );
  expect(await find(caller, "")).toHaveLength(4);
  expect(await find(caller, "ruiz ANA")).toEqual(["Ana"]);
  expect(await find(caller, "555-0142")).toEqual(["Ana"]);
  expect(await find(caller, "%")).toEqual([]);
  expect(await find(other, "Ana")).toEqual([]);

  await caller.log(bank.voters[0]!, "talked");
  passMinutes(bank, 25 * 60);
  expect(await bank.reasons()).toEqual({ talked: 1, retry: 3 });
});

test("the next caller sees earlier notes with the quality mark, and each sees their own tally", async () => {
  const bank = await newPhoneBank(2);
  const caller = await bank.addCaller("Mary Jo");
  await caller.claim();
  await caller.log(bank.voters[0]!, "talked", {
    quality: true,
    notes: "Wants a sign",
    support: 5,
  });
  await caller.log(bank.voters[1]!, "no_answer");
  expect(await caller.trpc.phone.tally.query({ id: bank.id })).toEqual({
    mine: { dials: 2, conversations: 1, qualityConversations: 1 },
    team: { contacted: 1, attempted: 2, total: 2 },
  });

  const next = await (await bank.another({ restHours: 0 })).addCaller();
  expect((await next.claim()).calls[1]?.voters[0]?.history).toMatchObject([
    {
      outcome: "talked",
      quality: true,
      notes: "Wants a sign",
      memberName: "Mary Jo",
    },
  ]);
});
