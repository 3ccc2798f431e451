import { expect, onTestFinished, test, vi } from "vitest";

import type { NewVoter } from "@field/db";

import {
  addTestAttempts,
  filledQueue,
  inventVoter,
  newPhoneBank,
  testServer,
} from "../../testing";
import type { PhoneBank } from "../../testing";
import { fillQueuesChore } from "./queue-chores";
import { refreshEntries } from "./refresh-entries";

const SIZE = 2_600;

/** The best scores are at the end of the list, and its first voter shares the last one's number. */
const people = Array.from({ length: SIZE }, (_, at): Partial<NewVoter> => ({
  supportScore: Math.max(0, 100 - (SIZE - 1 - at)),
  phone: inventVoter(at || SIZE - 1).phone,
}));

/** As when the server has stopped just after opening. Returns what starts it again. */
async function stopFilling(): Promise<() => void> {
  const fill = fillQueuesChore.run;
  const run = vi.spyOn(fillQueuesChore, "run").mockResolvedValue(undefined);
  onTestFinished(() => run.mockRestore());
  // A run that is under way goes on for as long as any tail is left, and would take this test's too.
  await fill((await testServer()).services);
  return () => run.mockRestore();
}

function entriesOf({ id, campaign }: PhoneBank) {
  return campaign.transact(({ sql, campaignId }) =>
    sql(
      "select * from queue_entry where campaign_id = $1 and assignment_id = $2 order by voter_ordinal",
      [campaignId, id],
    ),
  );
}

test("a large bank opens with its best calls and whole households, and counts the rest as being added", async () => {
  const resume = await stopFilling();
  const bank = await newPhoneBank(people);
  expect(await bank.reasons()).toEqual({ first_try: 2_000, being_added: 600 });
  expect(await (await bank.addCaller()).names()).toEqual([
    "Test2599+Test0",
    "Test2598",
    "Test2597",
  ]);

  resume();
  await filledQueue(bank.campaign.admin, bank.id);
  expect(await bank.reasons()).toEqual({ first_try: SIZE - 4, held_here: 4 });
});

test("what voters told us earlier counts in who is added first", async () => {
  await stopFilling();
  const earlier = await newPhoneBank(SIZE, { restHours: 0 });
  const { admin } = earlier.campaign;
  await admin.trpc.phone.syncList.mutate({ id: earlier.id });
  await addTestAttempts(earlier.campaign, [
    { voter: earlier.voters.at(-1)!, outcome: "talked", support: 5 },
  ]);
  const bank = await earlier.another({ order: "turnout" });
  expect((await (await bank.addCaller()).names())[0]).toBe("Test2599");
});

test("voters in the tail enter as they are by then", async () => {
  const resume = await stopFilling();
  const bank = await newPhoneBank(SIZE);
  const { admin, transact } = bank.campaign;
  const [blocked, deleted] = bank.voters.slice(2_200);
  await admin.ok("POST", "/do-not-call", {
    phone: inventVoter(blocked!.ordinal).phone,
  });
  await admin.ok("DELETE", `/voters/${deleted!.id}`);
  await admin.trpc.phone.update.mutate({ id: bank.id, order: "persuasion" });

  resume();
  await filledQueue(admin, bank.id);
  expect(await bank.reasons()).toEqual({
    first_try: SIZE - 2,
    do_not_call: 1,
    deleted: 1,
  });
  const entered = await entriesOf(bank);
  const ordinals = bank.voters.map(({ ordinal }) => ordinal);
  await transact((scope) => refreshEntries(scope, { ordinals }), {
    keyed: true,
  });
  expect(await entriesOf(bank)).toEqual(entered);
});

test("a caller who finds nobody is told that more are coming, until the tail is in", async () => {
  const resume = await stopFilling();
  const bank = await newPhoneBank(
    people.map((_, at) => ({
      timeZone: at < 2_000 ? "Pacific/Honolulu" : "America/New_York",
    })),
    { callingHours: { from: "09:00", until: "21:00" } },
  );
  bank.campaign.server.setClock("2026-10-06T14:00:00Z");
  const caller = await bank.addCaller();
  expect((await caller.claim()).wait?.reason).toBe("being_added");

  resume();
  await filledQueue(bank.campaign.admin, bank.id);
  expect((await caller.names())[0]).toBe("Test2000");
});
