import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { member } from "@field/db/schema/team/campaigns";

import {
  importVoterFile,
  newCampaign,
  newPhoneBank,
  passMinutes,
} from "../testing";
import type { Caller } from "../testing";

test("assignees, admins and those invited to every phone bank may call, and nobody else", async () => {
  const bank = await newPhoneBank(12);
  const { campaign } = bank;
  const [assigned, invited, outsider] = [
    await bank.addCaller(),
    await campaign.addMember(),
    await campaign.addMember(),
  ];
  await campaign.transact(({ db }) =>
    db
      .update(member)
      .set({ joinsEveryPhoneBank: true })
      .where(eq(member.id, invited.memberId)),
  );
  const access = async (who: Caller) => [
    (await who.request("POST", `/phone-assignments/${bank.id}/claim`)).status,
    (await who.trpc.assignments.list.query()).assignments.length,
  ];
  for (const who of [assigned, invited, campaign.admin])
    expect(await access(who)).toEqual([200, 1]);
  expect(await access(outsider)).toEqual([403, 0]);
  expect(await access((await newCampaign()).admin)).toEqual([404, 0]);

  await campaign.admin.trpc.phone.update.mutate({
    id: bank.id,
    assigneeIds: [],
  });
  expect(await access(assigned)).toEqual([403, 0]);
  expect(await bank.reasons()).toEqual({ held_here: 6, first_try: 6 });
});

test("pausing frees holds and says so, a late result is kept, and closing is final", async () => {
  const bank = await newPhoneBank(2);
  const caller = await bank.addCaller();
  const setStatus = (status: "open" | "paused" | "closed") =>
    bank.campaign.admin.trpc.phone.setStatus.mutate({ id: bank.id, status });
  await caller.claim();
  await setStatus("paused");
  expect((await caller.claim()).wait?.reason).toBe("paused");
  expect(await bank.reasons()).toEqual({ first_try: 2 });
  await setStatus("open");
  expect(await caller.names()).toHaveLength(2);

  await setStatus("closed");
  await caller.log(bank.voters[0]!, "talked");
  expect((await caller.claim()).wait?.reason).toBe("closed");
  expect(await bank.reasons()).toEqual({ talked: 1, first_try: 1 });
  await expect(setStatus("open")).rejects.toThrow("closed");
});

test("the admin sees who is calling, until they leave or go idle", async () => {
  const bank = await newPhoneBank(9);
  const [dana, eli] = [
    await bank.addCaller("dana"),
    await bank.addCaller("Eli"),
  ];
  const calling = async () =>
    (await bank.campaign.admin.trpc.phone.standings.query({ id: bank.id }))
      .callers;
  await eli.claim();
  const { phone } = (await dana.claim()).calls[0]!;
  await dana.trpc.phone.dial.mutate({ id: bank.id, phone });
  expect(await calling()).toMatchObject([
    { displayName: "dana", heldCalls: 3, onCall: true },
    { displayName: "Eli", heldCalls: 3, onCall: false },
  ]);
  passMinutes(bank, 16);
  expect(await calling()).toMatchObject([
    { displayName: "dana", heldCalls: 1 },
  ]);
  await dana.trpc.phone.leave.mutate({ id: bank.id });
  expect(await calling()).toEqual([]);
});

test("the queue follows edits to voters, and an attempt keeps the number that was dialled", async () => {
  const bank = await newPhoneBank([{}, { phone: null }, {}, {}]);
  const [called, unlisted, deleted, retired] = bank.voters;
  const { voters } = bank.campaign.admin.trpc;
  const caller = await bank.addCaller();
  await caller.claim();
  await voters.correct.mutate({
    id: called!.id,
    changes: { phone: "850 555 0191" },
  });
  await caller.log(called!, "no_answer");
  await voters.correct.mutate({
    id: unlisted!.id,
    changes: { phone: "850 555 0192" },
  });
  await voters.move.mutate({ id: unlisted!.id, lat: 33.45, lng: -112.07 });
  await voters.remove.mutate({ id: deleted!.id });
  await bank.campaign.admin.ok("POST", "/attempts/batch", {
    attempts: [caller.capture(retired!, "busy")],
  });
  await voters.remove.mutate({ id: retired!.id });

  expect((await caller.claim()).calls).toMatchObject([
    { phone: "+18505550192", timeZone: "America/Phoenix" },
    { phone: "+18505550191" },
  ]);
  expect(await bank.reasons()).toEqual({
    held_here: 2,
    deleted: 1,
    inactive: 1,
  });
  expect(
    (await caller.trpc.phone.recent.query({ id: bank.id })).calls,
  ).toMatchObject([{ phone: called!.phone }]);
  expect((await caller.trpc.phone.tally.query({ id: bank.id })).team).toEqual({
    contacted: 0,
    attempted: 2,
    total: 3,
  });
});

test("an assignment takes up a refreshed list, and outlives it", async () => {
  const first = await newPhoneBank([
    { firstName: "Stays", party: "Green" },
    { firstName: "Goes", party: "Green" },
  ]);
  const { lists, voters, phone } = first.campaign.admin.trpc;
  const list = await lists.create.mutate({
    name: "Greens",
    filters: { parties: ["Green"] },
  });
  const bank = await first.another({ listId: list.id });
  await first.campaign.addVoters([
    { firstName: "Comes", party: "Green", timeZone: "America/Denver" },
  ]);
  await voters.correct.mutate({
    id: first.voters[1]!.id,
    changes: { party: "Libertarian" },
  });
  await lists.refresh.mutate({ id: list.id });
  expect(
    (await phone.list.query({ listId: list.id })).assignments,
  ).toMatchObject([{ id: bank.id }]);
  expect(await phone.syncList.mutate({ id: bank.id })).toEqual({
    added: 1,
    removed: 1,
    keptForCallBack: 0,
  });

  await lists.remove.mutate({ id: list.id });
  expect(await (await bank.addCaller()).names()).toEqual(["Stays", "Comes"]);
  expect(await phone.get.query({ id: bank.id })).toMatchObject({
    listName: null,
    total: 2,
    restHours: 24,
  });
});

test("another campaign's list, script or member is refused, as are hours that end before they start", async () => {
  const [bank, theirs] = [await newPhoneBank(1), await newPhoneBank(1)];
  await expect(bank.another({ listId: theirs.listId })).rejects.toThrow("404");
  await expect(bank.another({ scriptId: theirs.scriptId })).rejects.toThrow(
    "404",
  );
  await expect(
    bank.another({ assigneeIds: [theirs.campaign.admin.memberId] }),
  ).rejects.toThrow("404");
  await expect(
    bank.another({ callingHours: { from: "21:00", until: "09:00" } }),
  ).rejects.toThrow("must end after");
  expect(
    (await bank.campaign.admin.trpc.phone.list.query()).assignments,
  ).toHaveLength(1);
});

test("a re-import that marks a voter as having voted takes them out of the queue", async () => {
  const empty = await newPhoneBank(0);
  const { admin } = empty.campaign;
  const importWith = (voted: string) =>
    importVoterFile(
      admin,
      `externalId,firstName,lastName,address,lat,lng,phone,Already voted\nV1,Ana,Ruiz,1 Example St,30.6,-87.05,850-555-0142,${voted}`,
    );
  await importWith("No");
  const list = await admin.trpc.lists.create.mutate({
    name: "All",
    filters: {},
  });
  const bank = await empty.another({ listId: list.id });
  expect(await bank.reasons()).toEqual({ first_try: 1 });
  await importWith("Yes");
  expect(await bank.reasons()).toEqual({ already_voted: 1 });
});
