import { expect, onTestFinished, test, vi } from "vitest";

import { transactIn } from "../../platform/services";
import { newPhoneBank, passMinutes } from "../../testing";
import { losingCommit } from "../../testing/losing-commit";
import { updateAssignment } from "../banks/change-assignment";
import { fillQueuesChore, wakeQueuesChore } from "./queue-chores";

const SIZE = 1_300;

const countEntries = ({ campaign }, condition) =>
  campaign.transact(async ({ sql }) => {
    const rows = await sql(`select from queue_entry where ${condition}`);
    return rows.length;
  });

test("a new order that a crash cuts short is finished without being asked for again", async () => {
  const bank = await newPhoneBank(
    Array.from({ length: 2 * SIZE }, (_, at) => ({
      supportScore: at === 2 * SIZE - 1 ? 50 : 90,
    })),
  );
  const { services } = bank.campaign.server;
  const fill = fillQueuesChore.run;
  const stopped = vi.spyOn(fillQueuesChore, "run").mockResolvedValue(undefined);
  onTestFinished(() => stopped.mockRestore());
  await fill(services);
  const caller = await bank.addCaller();
  expect(await caller.names()).toEqual(["Test0", "Test1", "Test2"]);

  const crashing = losingCommit(services, /synchronous_commit/);
  await expect(
    updateAssignment(transactIn(crashing, bank.campaign.id), {
      id: bank.id,
      order: "persuasion",
    }),
  ).rejects.toThrow();
  expect(await countEntries(bank, "tier = 0")).toBeGreaterThan(0);
  expect((await caller.names())[0]).toBe(`Test${2 * SIZE - 1}`);

  await fill(services);
  expect(await countEntries(bank, "tier = 0")).toBe(0);
});

test("rests that end while nobody calls are woken before the next claim, and no others", async () => {
  const bank = await newPhoneBank(SIZE);
  const { admin, server } = bank.campaign;
  const caller = await bank.addCaller();
  const missAll = async (voters) => {
    const attempts = voters.map((voter) => caller.capture(voter, "no_answer"));
    const { rejected } = await admin.ok("POST", "/attempts/batch", {
      attempts,
    });
    expect(rejected).toEqual([]);
  };
  for (const from of [0, 400, 800])
    await missAll(bank.voters.slice(from, from + 400));
  passMinutes(bank, 60);
  await missAll(bank.voters.slice(1_200));
  expect(await countEntries(bank, "wakes_at is not null")).toBe(SIZE);

  passMinutes(bank, 23 * 60 + 30);
  await wakeQueuesChore.run(server.services);
  expect(await countEntries(bank, "wakes_at is not null")).toBe(100);
});
