import { expect, onTestFinished, test, vi } from "vitest";

import type { NewVoter } from "@field/db";
import { QUEUE_ORDERS } from "@field/validators/phone/phone-options";

import {
  inventVoter,
  newPhoneBank,
  passMinutes,
  testServer,
} from "../../testing";
import type { PhoneBank, TestCaller } from "../../testing";
import { fillQueuesChore } from "../queue/queue-chores";
import { finishQueue } from "../queue/tail";

/** Scores in no order, a few voters with no phone, two time zones, and most numbers shared. */
const MIXED = Array.from({ length: 30 }, (_, at): Partial<NewVoter> => ({
  supportScore: at % 7 ? (at * 37) % 101 : null,
  voteHistoryCount: at % 4,
  phone: at % 11 ? inventVoter(at % 13).phone : null,
  timeZone: at % 3 ? "America/Chicago" : "America/Los_Angeles",
}));

function pageOf({ id, campaign }: PhoneBank, limit: number, cursor?: string) {
  return campaign.admin.trpc.phone.get.query({ id, limit, cursor });
}

async function orderOf(bank: PhoneBank, limit: number, from?: string) {
  const ids: string[] = [];
  let cursor = from;
  do {
    const page = await pageOf(bank, limit, cursor);
    ids.push(...page.priorityOrder);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

async function callEveryone(caller: TestCaller): Promise<string[]> {
  const called: string[] = [];
  for (;;) {
    const { calls } = await caller.claim();
    if (!calls.length) return called;
    for (const voter of calls.flatMap(({ voters }) => voters)) {
      called.push(voter.id);
      await caller.log(voter, "talked");
    }
  }
}

test.each(QUEUE_ORDERS)(
  "under the %s order, pages of any size list voters as claims then hand them out",
  async (order) => {
    const bank = await newPhoneBank(MIXED, { order });
    const listed = await orderOf(bank, 1_000);
    expect(listed).toHaveLength(27);
    for (const limit of [1, 4])
      expect(await orderOf(bank, limit)).toEqual(listed);
    expect((await pageOf(bank, 4)).priorityOrder.length).toBeLessThanOrEqual(4);
    expect(await callEveryone(await bank.addCaller())).toEqual(listed);
    expect(await orderOf(bank, 100)).toEqual([]);
  },
);

test("held, resting and finished voters are left out, and return with a due call-back first", async () => {
  const bank = await newPhoneBank(5, {}, await testServer());
  const ids = bank.voters.map(({ id }) => id);
  const caller = await bank.addCaller();
  await caller.claim();
  expect(await orderOf(bank, 100)).toEqual(ids.slice(3));

  await caller.log(bank.voters[0]!, "refused");
  await caller.log(bank.voters[1]!, "no_answer");
  await caller.log(bank.voters[2]!, "call_back");
  expect(await orderOf(bank, 100)).toEqual(ids.slice(3));

  passMinutes(bank, 25 * 60);
  const listed = await orderOf(bank, 2);
  expect(listed[0]).toBe(ids[2]);
  expect(listed).toHaveLength(4);
  expect(await callEveryone(caller)).toEqual(listed);
});

test("only voters who may be called at this hour are listed, or everyone when none may", async () => {
  const server = await testServer();
  server.setClock(new Date("2027-01-11T14:30:00Z"));
  const callingHours = { from: "09:00", until: "21:00" };
  const bank = await newPhoneBank(MIXED, { callingHours }, server);
  expect(await orderOf(bank, 100)).toHaveLength(27);

  passMinutes(bank, 60);
  const listed = await orderOf(bank, 5);
  expect(listed).toHaveLength(18);
  expect(await callEveryone(await bank.addCaller())).toEqual(listed);
});

test("paging through a bank that is still being filled misses nobody", async () => {
  const run = vi.spyOn(fillQueuesChore, "run").mockResolvedValue(undefined);
  onTestFinished(() => run.mockRestore());
  const size = 2_300;
  // The last voter enters with the first, whose number they share.
  const bank = await newPhoneBank(
    Array.from({ length: size }, (_, at) => ({
      phone: inventVoter(at % (size - 1)).phone,
    })),
  );
  const early: string[] = [];
  let cursor: string | undefined;
  for (let pages = 0; pages < 3; pages++) {
    const page = await pageOf(bank, 1_000, cursor);
    early.push(...page.priorityOrder);
    cursor = page.nextCursor!;
  }
  expect(early).toHaveLength(2_000);

  await finishQueue(bank.campaign.transact, bank.id);
  const whole = [...early, ...(await orderOf(bank, 1_000, cursor))];
  expect(whole).toHaveLength(size);
  expect(whole).toEqual(await orderOf(bank, 1_000));
}, 60_000);

test("a closed bank lists nobody, and a made-up cursor is refused", async () => {
  const bank = await newPhoneBank(2);
  const { admin } = bank.campaign;
  const path = `/phone-assignments/${bank.id}`;
  for (const cursor of ["x", "5", "9999999999_1"])
    expect(
      (await admin.request("GET", `${path}?cursor=${cursor}`)).status,
    ).toBe(400);
  await admin.ok("POST", `${path}/status`, { status: "closed" });
  expect(await orderOf(bank, 100)).toEqual([]);
});
