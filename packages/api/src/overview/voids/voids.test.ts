import { expect, test } from "vitest";

import { handOverMember } from "../../team/members/hand-over-member";
import {
  newCampaign,
  newPetitionDrive,
  newPhoneBank,
  passMinutes,
  SIGNERS,
} from "../../testing";
import { reportedBank } from "../../testing/reported-bank";
import { createVoid } from "./manage-voids";
import { settleVoidsChore } from "./settle-void";

async function bankWithCaller(people = 3) {
  const bank = await newPhoneBank(people);
  const caller = await bank.addCaller("Val Vandal");
  await caller.claim();
  const { admin, server } = bank.campaign;
  return {
    bank,
    caller,
    admin,
    now: () => server.services.now().toISOString(),
    voidAll: (body) =>
      admin.ok("POST", `/members/${caller.memberId}/void`, body),
  };
}
const blocked = async (admin) => (await admin.ok("GET", "/do-not-call")).total;
const history = async (admin, voter) =>
  (await admin.ok("GET", `/voters/${voter.id}`)).history.map(
    ({ outcome }) => outcome,
  );

test("a removed member's results are counted, voided, listed and brought back", async () => {
  const { bank, caller, admin, voidAll } = await bankWithCaller();
  await caller.log(bank.voters[0], "deceased");
  await caller.log(bank.voters[1], "do_not_call");
  await admin.ok("DELETE", `/members/${caller.memberId}`);
  const damaged = await bank.reasons();
  expect(
    await admin.ok("GET", `/members/${caller.memberId}/result-counts`),
  ).toEqual({ calls: 2, doors: 0, signatures: 0 });

  const { id, voided } = await voidAll();
  expect(voided).toBe(2);
  expect(await bank.reasons()).toEqual(await (await bank.another()).reasons());
  expect(Object.values(await bank.reasons())).toEqual([3]);
  expect(await blocked(admin)).toBe(0);
  expect((await admin.ok("GET", "/voids")).voids).toMatchObject([
    { id, memberName: "Val Vandal", calls: 2, undoneAt: null },
  ]);

  await admin.ok("DELETE", `/voids/${id}`);
  await admin.ok("DELETE", `/voids/${id}`);
  expect(await bank.reasons()).toEqual(damaged);
  expect(await blocked(admin)).toBe(1);
  const { entries } = await admin.ok("GET", "/activity");
  expect(entries.slice(0, 2).map(({ summary }) => summary)).toEqual([
    "Undid the void of 2 calls by Val Vandal",
    "Voided 2 calls by Val Vandal",
  ]);
});

test("a void catches a result that was still on the phone, but none from before its start or after it", async () => {
  const { bank, caller, admin, now, voidAll } = await bankWithCaller(1);
  const [voter] = bank.voters;
  const early = caller.capture(voter, "busy");
  passMinutes(bank, 1);
  const since = now();
  const late = caller.capture(voter, "do_not_call");
  passMinutes(bank, 1);
  expect((await voidAll({ since })).voided).toBe(0);
  passMinutes(bank, 1);

  const { accepted } = await caller.send(
    early,
    late,
    caller.capture(voter, "talked"),
  );
  expect(accepted).toHaveLength(3);
  expect(await history(admin, voter)).toEqual(["talked", "busy"]);
  expect(await blocked(admin)).toBe(0);
  expect((await admin.ok("GET", "/voids")).voids).toMatchObject([{ calls: 1 }]);
});

test("voiding a correction by itself does not bring back the mistake that it corrected", async () => {
  const { bank, caller, admin } = await bankWithCaller([
    { firstName: "Ada", lastName: "Samplewood" },
  ]);
  const [voter] = bank.voters;
  const supersedes = await caller.log(voter, "deceased");
  const id = await caller.log(voter, "talked", { supersedes });

  expect(await admin.ok("POST", `/results/${id}/void`)).toMatchObject({
    voided: 1,
  });
  expect(await history(admin, voter)).toEqual([]);
  expect((await admin.ok("GET", "/voids")).voids).toMatchObject([
    { about: "Ada Samplewood" },
  ]);
});

test("what an admin decided about a number outlasts a void and its undoing", async () => {
  const phones = ["+18505550101", "+18505550102"];
  const { bank, caller, admin, voidAll } = await bankWithCaller(
    phones.map((phone) => ({ phone })),
  );
  for (const voter of bank.voters) await caller.log(voter, "do_not_call");
  await admin.ok("POST", "/do-not-call/remove", { phone: phones[0] });
  await admin.ok("POST", "/do-not-call", { phone: phones[1] });
  const decided = await admin.ok("GET", "/do-not-call");

  const { id } = await voidAll();
  expect(await admin.ok("GET", "/do-not-call")).toEqual(decided);
  await admin.ok("DELETE", `/voids/${id}`);
  expect(await admin.ok("GET", "/do-not-call")).toEqual(decided);
});

test("a closed phone bank's standings follow a void", async () => {
  const { bank, caller, admin, voidAll } = await bankWithCaller(1);
  await caller.log(bank.voters[0], "wrong_number");
  await admin.ok("POST", `/phone-assignments/${bank.id}/status`, {
    status: "closed",
  });
  expect(await bank.reasons()).toHaveProperty("wrong_number");
  await voidAll();
  expect(await bank.reasons()).not.toHaveProperty("wrong_number");
});

test("a merge neither widens a void nor stops it being undone", async () => {
  const { bank, caller, admin, voidAll } = await bankWithCaller(1);
  const [voter] = bank.voters;
  await admin.ok("POST", "/attempts/batch", {
    attempts: [caller.capture(voter, "busy")],
  });
  passMinutes(bank, 1);
  await caller.log(voter, "talked");
  const { id } = await voidAll();
  await bank.campaign.transact((scope) =>
    handOverMember(scope, caller.memberId, admin.userId, "existing"),
  );

  expect(await history(admin, voter)).toEqual(["busy"]);
  await admin.ok("DELETE", `/voids/${id}`);
  expect(await history(admin, voter)).toEqual(["talked", "busy"]);
  expect((await admin.ok("GET", "/members")).members).toMatchObject([
    { calls: 2 },
  ]);
});

test("a void that a crash left unfinished is finished by itself, in as many steps as it takes", async () => {
  const { campaign, voters, id } = await newPhoneBank(300);
  const { admin, server, transact } = campaign;
  await transact(({ sql, now }) =>
    sql(
      `insert into attempt (campaign_id, voter_id, voter_ordinal, member_id, assignment_id, channel, outcome, captured_at, synced_at)
       select campaign_id, id, ordinal, $2, $3, 'phone', 'talked', $4, $4 from voter where campaign_id = $1
       on conflict do nothing`,
      [campaign.id, admin.memberId, id, now],
    ),
  );
  const { voided } = await transact((scope) =>
    createVoid(scope, admin.memberId, { memberId: admin.memberId }),
  );
  expect(voided).toBe(voters.length);

  await settleVoidsChore.run(server.services);
  expect(
    await admin.ok("GET", `/members/${admin.memberId}/result-counts`),
  ).toMatchObject({ calls: 0 });
});

test("a true signature that arrives while the forged one is being voided ends up counted", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const drive = await newPetitionDrive(campaign);
  const signers = Object.values(SIGNERS);
  for (const signer of signers) await drive.sign(signer);

  await Promise.all([
    admin.ok("POST", `/members/${drive.collector.memberId}/void`),
    ...signers.map((signer) => drive.sign(signer, admin)),
  ]);
  expect(
    (await admin.ok("GET", `/petitions/${drive.id}`)).counts,
  ).toMatchObject({ valid: 3, duplicate: 0 });
  expect(
    await admin.ok("GET", `/petitions/${drive.id}/progress`),
  ).toMatchObject({ validCount: 3 });
});

test("a call that is voided after going to VAN leaves its file, and is listed for removal there", async () => {
  const bank = await reportedBank(
    ["101", "102"].map((externalId) => ({ externalId, idKind: "van" })),
  );
  const { admin } = bank.campaign;
  const files = `/phone-assignments/${bank.id}/van-files`;
  const exported = await bank.log(0);
  const file = await admin.ok("POST", files, {});
  await bank.log(1);
  await admin.ok("POST", `/results/${exported}/void`);

  expect(await admin.ok("GET", files)).toMatchObject({ ready: 1, changed: 1 });
  expect(await bank.download(`/van-files/${file.id}`)).toEqual([]);
  expect(
    await bank.download(`/phone-assignments/${bank.id}/van-left-out`),
  ).toMatchObject([{ Reason: expect.stringContaining("remove it in VAN") }]);
});
