import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";

import { attempt } from "@field/db/schema/contacts/attempts";

import { newPhoneBank, passMinutes } from "../../testing";

async function onACall() {
  const bank = await newPhoneBank(6);
  passMinutes(bank, 1);
  const caller = await bank.addCaller();
  const claim = await caller.claim();
  const standing = () =>
    bank.campaign.transact(({ db }) =>
      db.select().from(attempt).where(eq(attempt.stands, true)),
    );
  return { bank, caller, claim, voter: bank.voters[0]!, standing };
}

test("a result that is repeated, in one batch or at the same instant, counts once", async () => {
  const { caller, voter, standing } = await onACall();
  const result = caller.capture(voter, "talked");
  const receipts = await Promise.all([
    caller.send(result, result),
    caller.send(result),
  ]);
  expect(receipts.flatMap(({ accepted }) => accepted)).toEqual([
    result.id,
    result.id,
    result.id,
  ]);
  await caller.send({ ...result, outcome: "refused" });
  expect(await standing()).toMatchObject([{ outcome: "talked" }]);
});

test("each bad item is rejected with its reason and blocks none of the rest", async () => {
  const { bank, caller, voter, standing } = await onACall();
  const good = caller.capture(voter, "talked", {
    notes: "a\0b\ud83d",
  });
  const { accepted, rejected } = await caller.send(
    null,
    { ...caller.capture(voter, "talked"), outcome: "hung_up" },
    { ...caller.capture(voter, "talked"), outcome: "not_home" },
    caller.capture(voter, null),
    caller.capture(voter, "talked", { support: 9 }),
    caller.capture({ id: randomUUID() }, "talked"),
    caller.capture(bank.voters[5]!, "talked"),
    caller.capture(voter, "talked", { assignmentId: randomUUID() }),
    caller.capture(voter, "talked", { channel: "door" }),
    good,
  );
  expect(accepted).toEqual([good.id]);
  expect(rejected).toHaveLength(9);
  expect(rejected[6]?.reason).toContain("not handed to you");
  expect(await standing()).toMatchObject([{ notes: "ab" }]);
});

test.each(["012", "021", "102", "120", "201", "210"])(
  "a result, its undo and its correction end the same when they arrive as %s",
  async (order) => {
    const { bank, caller, voter, standing } = await onACall();
    const first = caller.capture(voter, "do_not_call");
    passMinutes(bank, 1);
    const undo = caller.capture(voter, null, { supersedes: first.id });
    passMinutes(bank, 1);
    const correction = caller.capture(voter, "no_answer", {
      supersedes: first.id,
    });
    for (const position of order)
      await caller.send([first, undo, correction][Number(position)]);
    expect(await standing()).toMatchObject([{ id: correction.id }]);
    expect(await bank.reasons()).toEqual({
      recently_dialled: 1,
      held_here: 2,
      first_try: 3,
    });
  },
);

test("nobody can replace another caller's result, or reuse its id", async () => {
  const { bank, caller, voter, standing } = await onACall();
  const other = await bank.addCaller();
  const theirs = (await other.claim()).calls[0]!.voters[0]!;
  const result = caller.capture(voter, "talked");
  await other.log(theirs, null, { supersedes: result.id });
  await caller.send(result);
  await expect(
    other.log(theirs, null, { supersedes: result.id }),
  ).rejects.toThrow("your own");
  await expect(other.log(theirs, "busy", { id: result.id })).rejects.toThrow(
    "has this id",
  );
  expect(await standing()).toMatchObject([{ id: result.id }]);
});

test("a wrong device clock is held between the hand-out and the upload", async () => {
  const { bank, caller, claim, standing } = await onACall();
  passMinutes(bank, 5);
  await caller.log(bank.voters[0]!, "busy", {
    capturedAt: "1970-01-01T00:00:00Z",
  });
  await caller.log(bank.voters[1]!, "busy", {
    capturedAt: "2099-01-01T00:00:00+02:00",
  });
  const times = (await standing()).map(({ capturedAt }) =>
    capturedAt.toISOString(),
  );
  expect(times.sort()).toEqual([
    claim.serverTime,
    bank.campaign.server.services.now().toISOString(),
  ]);
  expect(await bank.reasons()).toMatchObject({ recently_dialled: 2 });
});

test("quality counts only with Talked", async () => {
  const { caller, voter, standing } = await onACall();
  await caller.log(voter, "refused", {
    quality: true,
    qualityReasons: ["made_plan"],
  });
  expect(await standing()).toMatchObject([
    { quality: false, qualityReasons: [] },
  ]);
});

test("when the script is edited mid-call, that call keeps its version and the next has the new one", async () => {
  const { bank, caller, claim, voter, standing } = await onACall();
  await bank.campaign.admin.trpc.scripts.update.mutate({
    id: bank.scriptId,
    title: "Edited",
    body: "New text",
    questions: [],
  });
  const next = await caller.trpc.phone.claim.mutate({
    id: bank.id,
    withScript: true,
  });
  expect(next.script).toMatchObject({
    body: "New text",
    versionId: next.assignment.scriptVersionId,
  });
  await caller.log(voter, "talked");
  expect(await standing()).toMatchObject([
    { scriptVersionId: claim.assignment.scriptVersionId },
  ]);
});
