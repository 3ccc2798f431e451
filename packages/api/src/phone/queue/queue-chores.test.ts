import { expect, test } from "vitest";

import { newPhoneBank, passMinutes } from "../../testing";
import { updateAssignment } from "../banks/change-assignment";
import { reworkQueuesChore, wakeQueuesChore } from "./queue-chores";

const SIZE = 1_300;

const countEntries = ({ campaign }, condition) =>
  campaign.transact(async ({ sql }) => {
    const rows = await sql(`select from queue_entry where ${condition}`);
    return rows.length;
  });

test("a new order that a crash cuts short is finished without being asked for again", async () => {
  const bank = await newPhoneBank(
    Array.from({ length: SIZE }, (_, at) => ({
      supportScore: at === SIZE - 1 ? 50 : 90,
    })),
  );
  let transactions = 0;
  const crashing = (...work) =>
    ++transactions > 2
      ? Promise.reject(new Error("The server stopped."))
      : bank.campaign.transact(...work);
  await expect(
    updateAssignment(crashing, { id: bank.id, order: "persuasion" }),
  ).rejects.toThrow("stopped");

  await reworkQueuesChore.run(bank.campaign.server.services);
  expect((await (await bank.addCaller()).names())[0]).toBe(`Test${SIZE - 1}`);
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
