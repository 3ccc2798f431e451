import { expect, test } from "vitest";

import { newPhoneBank, passMinutes } from "../testing";

const ranked = (...names: string[]) =>
  names.map((firstName, place) => ({ firstName, supportScore: 99 - place }));

test("twenty callers who ask at the same instant never share a number, across assignments", async () => {
  const first = await newPhoneBank(
    Array.from({ length: 160 }, (_, n) => ({
      phone: `+185055501${String(n >> 1).padStart(2, "0")}`,
    })),
  );
  const second = await first.another();
  const callers = [];
  for (let n = 0; n < 20; n++)
    callers.push(await (n % 2 ? first : second).addCaller());
  const claims = await Promise.all(callers.map((caller) => caller.claim()));
  const phones = claims.flatMap(({ calls }) => calls.map(({ phone }) => phone));
  expect(phones).toHaveLength(60);
  expect(new Set(phones).size).toBe(60);
  expect(await first.reasons()).toEqual({
    held_here: 60,
    held_elsewhere: 60,
    first_try: 40,
  });
});

test("asking twice, even at once, gives the same three calls", async () => {
  const caller = await (await newPhoneBank(9)).addCaller();
  const claims = await Promise.all([caller.claim(), caller.claim()]);
  const [one, other] = claims.map(({ calls }) => calls.map(({ id }) => id));
  expect(one).toHaveLength(3);
  expect(other).toEqual(one);
});

test("a call whose result is still in the outbox stays held, and makes room for another", async () => {
  const bank = await newPhoneBank(ranked("A", "B", "C", "D", "E"));
  const [caller, other] = [await bank.addCaller(), await bank.addCaller()];
  const finished = [(await caller.claim()).calls[0]!.id];
  const { calls } = await caller.trpc.phone.claim.mutate({
    id: bank.id,
    finished,
  });
  expect(calls.map(({ voters }) => voters[0]?.firstName)).toEqual([
    "B",
    "C",
    "D",
  ]);
  expect(await other.names()).toEqual(["E"]);
});

test("the last voter returns when an abandoned hold lapses, and meanwhile nothing is called finished", async () => {
  const bank = await newPhoneBank(ranked("Last"));
  const [gone, waiting] = [await bank.addCaller(), await bank.addCaller()];
  const { heldUntil } = (await gone.claim()).calls[0]!;
  passMinutes(bank, 14);
  expect((await waiting.claim()).wait).toEqual({
    reason: "held_by_others",
    resumesAt: heldUntil,
  });
  passMinutes(bank, 1);
  expect(await waiting.names()).toEqual(["Last"]);
});

test("an open screen renews its holds, and leaving frees them", async () => {
  const bank = await newPhoneBank(ranked("A"));
  const [caller, other] = [await bank.addCaller(), await bank.addCaller()];
  for (let renewal = 0; renewal < 3; renewal++) {
    await caller.claim();
    passMinutes(bank, 10);
    expect(await other.names()).toEqual([]);
  }
  await caller.trpc.phone.leave.mutate({ id: bank.id });
  expect(await other.names()).toEqual(["A"]);
});

test("Call keeps that one hold for an hour, even through leaving, and logs nothing by itself", async () => {
  const bank = await newPhoneBank(ranked("A", "B"));
  const [caller, other] = [await bank.addCaller(), await bank.addCaller()];
  const { phone } = (await caller.claim()).calls[0]!;
  await caller.trpc.phone.dial.mutate({ id: bank.id, phone });
  await caller.trpc.phone.leave.mutate({ id: bank.id });
  passMinutes(bank, 59);
  expect(await other.names()).toEqual(["B"]);
  passMinutes(bank, 2);
  expect(await other.names()).toEqual(["A", "B"]);
  expect(
    (await caller.trpc.phone.tally.query({ id: bank.id })).mine.dials,
  ).toBe(0);
});

test("after a hold lapses Call checks that it is still theirs, but a result is always kept", async () => {
  const bank = await newPhoneBank(ranked("A", "B"));
  const [idle, other] = [await bank.addCaller(), await bank.addCaller()];
  const [a, b] = (await idle.claim()).calls;
  const dial = (phone: string) =>
    idle.trpc.phone.dial.mutate({ id: bank.id, phone });
  passMinutes(bank, 16);
  expect(await dial(b!.phone)).toMatchObject({ allowed: true });
  expect(await other.names()).toEqual(["A"]);
  expect(await dial(a!.phone)).toEqual({ allowed: false, reason: "taken" });

  await idle.log(a!.voters[0]!, "talked");
  expect(await other.names()).toEqual([]);
  expect(await bank.reasons()).toEqual({ talked: 1, held_here: 1 });
});

test("a number that was never handed to a caller cannot be dialled by them", async () => {
  const bank = await newPhoneBank(1);
  const { trpc } = await bank.addCaller();
  expect(
    await trpc.phone.dial.mutate({
      id: bank.id,
      phone: bank.voters[0]!.phone!,
    }),
  ).toMatchObject({ allowed: false });
  expect(await bank.reasons()).toEqual({ first_try: 1 });
});

test("Skip changes no count and gives the voter to someone else", async () => {
  const bank = await newPhoneBank(ranked("A"));
  const [caller, other] = [await bank.addCaller(), await bank.addCaller()];
  const { phone } = (await caller.claim()).calls[0]!;
  await caller.trpc.phone.skip.mutate({ id: bank.id, phone });
  expect((await caller.claim()).wait?.reason).toBe("skipped");
  expect(await other.names()).toEqual(["A"]);
  expect(await caller.trpc.phone.tally.query({ id: bank.id })).toEqual({
    mine: { dials: 0, conversations: 0, qualityConversations: 0 },
    team: { contacted: 0, attempted: 0, total: 1 },
  });
});

test("skipping cannot read past the hourly cap", async () => {
  const bank = await newPhoneBank(20, { hourlyCap: 5 });
  const caller = await bank.addCaller();
  let seen = 0;
  let claim = await caller.claim();
  for (; claim.calls.length; claim = await caller.claim()) {
    seen += claim.calls.length;
    for (const { phone } of claim.calls)
      await caller.trpc.phone.skip.mutate({ id: bank.id, phone });
  }
  expect([seen, claim.wait?.reason]).toEqual([5, "hourly_cap"]);
  passMinutes(bank, 61);
  expect(await caller.names()).toHaveLength(3);
});

test("removing a volunteer ends their access, frees their holds and keeps their history", async () => {
  const bank = await newPhoneBank(ranked("A", "B"));
  const [removed, other] = [await bank.addCaller(), await bank.addCaller()];
  await removed.claim();
  await removed.log(bank.voters[0]!, "talked");
  await bank.campaign.admin.ok("DELETE", `/members/${removed.memberId}`);
  await expect(removed.claim()).rejects.toThrow(/40[13]/);
  expect(await other.names()).toEqual(["B"]);
  expect(await bank.reasons()).toEqual({ talked: 1, held_here: 1 });
});
