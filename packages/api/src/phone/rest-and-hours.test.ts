import { expect, test } from "vitest";

import { newPhoneBank, passMinutes, testServer } from "../testing";

const DAY = 24 * 60;
const DAYTIME = { callingHours: { from: "09:00", until: "21:00" } };

test("after no answer on 99 the next is 50, and 99 rests in every assignment", async () => {
  const bank = await newPhoneBank([
    { firstName: "High", supportScore: 99 },
    { firstName: "Low", supportScore: 50 },
  ]);
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0]!, "no_answer");
  expect(await caller.names()).toEqual(["Low"]);

  const brisk = await (await bank.another({ restHours: 0.1 })).addCaller();
  expect(await brisk.names()).toEqual([]);
  passMinutes(bank, 7);
  expect(await brisk.names()).toEqual(["High"]);
});

test("three no-answers on three days put everyone on that number out of tries", async () => {
  const phone = "+18505550142";
  const bank = await newPhoneBank([{ phone }, { phone }]);
  const caller = await bank.addCaller();
  for (const voter of [0, 1, 0]) {
    expect(await caller.names()).toHaveLength(1);
    await caller.log(bank.voters[voter]!, "no_answer");
    passMinutes(bank, DAY);
  }
  expect((await caller.claim()).wait).toEqual({
    reason: "finished",
    resumesAt: null,
  });
  expect(await bank.reasons()).toEqual({ out_of_tries: 2 });

  await bank.campaign.admin.trpc.phone.update.mutate({
    id: bank.id,
    maxTries: 4,
  });
  expect(await bank.reasons()).toEqual({ retry: 2 });
});

test("when everyone rests the caller is told when calls resume, within calling hours", async () => {
  (await testServer()).setClock("2027-03-01T20:00:00Z");
  const bank = await newPhoneBank(1, { ...DAYTIME, restHours: 10 });
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0]!, "busy");
  expect((await caller.claim()).wait).toEqual({
    reason: "resting",
    resumesAt: "2027-03-02T15:00:00.000Z",
  });
});

test("another pass ends the rest at once, and the next dial starts a new one", async () => {
  const bank = await newPhoneBank(1);
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0]!, "left_message");
  expect(
    await bank.campaign.admin.trpc.phone.startPass.mutate({ id: bank.id }),
  ).toEqual({ woken: 1 });
  passMinutes(bank, 1);
  expect((await caller.claim()).calls[0]?.why).toContain("Try 2");
  await caller.log(bank.voters[0]!, "no_answer");
  expect(await bank.reasons()).toEqual({ recently_dialled: 1 });
});

test("at 21:30 Eastern Miami waits and Pensacola is offered, until nine there", async () => {
  (await testServer()).setClock("2027-03-02T02:30:00Z");
  const bank = await newPhoneBank(
    [
      { firstName: "Miami", timeZone: "America/New_York", supportScore: 99 },
      { firstName: "Pensacola", timeZone: "America/Chicago" },
    ],
    { callingHours: undefined },
  );
  const caller = await bank.addCaller();
  const { calls } = await caller.claim();
  expect(calls).toMatchObject([
    {
      voters: [{ firstName: "Pensacola" }],
      hoursEndAt: "2027-03-02T03:00:00.000Z",
    },
  ]);
  expect(await bank.reasons()).toEqual({ outside_hours: 1, held_here: 1 });

  passMinutes(bank, 30);
  expect(
    await caller.trpc.phone.dial.mutate({
      id: bank.id,
      phone: calls[0]!.phone,
    }),
  ).toEqual({ allowed: false, reason: "outside_hours" });
  expect((await caller.claim()).wait).toEqual({
    reason: "outside_hours",
    resumesAt: "2027-03-02T14:00:00.000Z",
  });
  await caller.log(bank.voters[1]!, "talked");
});

test("Phoenix, which keeps no daylight time, waits until 09:00 on 1 July", async () => {
  (await testServer()).setClock("2027-07-01T15:30:00Z");
  const bank = await newPhoneBank([{ timeZone: "America/Phoenix" }], DAYTIME);
  const caller = await bank.addCaller();
  expect((await caller.claim()).wait).toEqual({
    reason: "outside_hours",
    resumesAt: "2027-07-01T16:00:00.000Z",
  });
  passMinutes(bank, 30);
  expect(await caller.names()).toHaveLength(1);
});

async function withCallBack(callBackAt: string) {
  (await testServer()).setClock("2027-03-01T20:00:00Z");
  const bank = await newPhoneBank(
    ["Promised", "B", "C", "D", "E", "F", "G"].map((firstName) => ({
      firstName,
    })),
    DAYTIME,
  );
  const [promiser, other] = [await bank.addCaller(), await bank.addCaller()];
  await promiser.claim();
  await promiser.log(bank.voters[0]!, "call_back", { callBackAt });
  return { bank, promiser, other };
}

test("a call-back overrides rest, comes first when due, and goes to its caller while they are calling", async () => {
  const { bank, promiser, other } = await withCallBack("2027-03-01T20:10:00Z");
  expect(await bank.reasons()).toMatchObject({ call_back_later: 1 });
  passMinutes(bank, 10);
  expect(await other.names()).toEqual(["D", "E", "F"]);
  expect((await promiser.claim()).calls[0]).toMatchObject({
    why: "Asked to be called back",
    callBackAt: "2027-03-01T20:10:00.000Z",
  });

  await promiser.log(bank.voters[0]!, "no_answer");
  expect(await bank.reasons()).toMatchObject({ recently_dialled: 1 });
});

test("a call-back goes to anyone once its caller has left, but never outside hours", async () => {
  const { bank, promiser, other } = await withCallBack("2027-03-02T04:00:00Z");
  await promiser.trpc.phone.leave.mutate({ id: bank.id });
  passMinutes(bank, 9 * 60);
  expect(await other.names()).toEqual([]);
  passMinutes(bank, 10 * 60);
  expect(await other.names()).toEqual(["Promised", "B", "C"]);
});
