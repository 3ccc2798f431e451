import { expect, test } from "vitest";

import { postgresForTests } from "@field/db/testing";

import { callerFor } from "../../testing/caller";
import { newCanvass } from "../../testing/canvass";
import { newPetitionDrive, SIGNERS } from "../../testing/petition-drive";
import { newPhoneBank, passMinutes } from "../../testing/phone-bank";
import { newCampaign } from "../../testing/test-campaign";
import { watchInvitesChore } from "./watch-invites";
import { watchMember, watchMembersChore } from "./watch-members";

/** On PostgreSQL the other server may have taken the uploads, so this one is told of them too. */
async function noticesOf({ id, server, admin }, watched?) {
  if (watched && postgresForTests)
    watchMember(server.services, {
      id: watched.memberId,
      campaignId: id,
      role: "volunteer",
    });
  await watchMembersChore.run(server.services);
  await watchInvitesChore.run(server.services);
  const { notices } = await admin.ok("GET", "/notices");
  return notices.filter(({ path }) => path.startsWith("/voids"));
}

/** The calls are made this far apart, and uploaded together. */
async function shift(outcomes, minutesEach, answers?) {
  const bank = await newPhoneBank(outcomes.length);
  await bank.campaign.admin.ok("PUT", `/scripts/${bank.scriptId}`, {
    title: "Ballots",
    body: "Hello",
    questions: [
      {
        key: "voted",
        text: "Have you voted?",
        options: ["Yes", "No"],
        effects: { Yes: { saysVoted: true } },
      },
    ],
  });
  passMinutes(bank, 1);
  const caller = await bank.addCaller("Mal Mockford");
  const captures = [];
  for (const outcome of outcomes) {
    const [{ phone, voters }] = (await caller.claim()).calls;
    passMinutes(bank, minutesEach);
    captures.push(caller.capture(voters[0], outcome, { answers }));
    await caller.trpc.phone.skip.mutate({ id: bank.id, phone });
  }
  await caller.send(...captures);
  return { campaign: bank.campaign, caller };
}

test("calls logged seconds apart are reported to the admins once", async () => {
  const { campaign, caller } = await shift(Array(25).fill("no_answer"), 1 / 30);
  await noticesOf(campaign, caller);
  expect(await noticesOf(campaign, caller)).toMatchObject([
    { text: expect.stringContaining("Mal Mockford logged 25 results faster") },
  ]);
});

test("an honest shift that arrives all at once is not reported", async () => {
  const outcomes = Array.from({ length: 27 }, (_, at) =>
    at % 3 ? "no_answer" : "wrong_number",
  );
  const { campaign, caller } = await shift(outcomes, 0.5);
  expect(await noticesOf(campaign, caller)).toEqual([]);
});

test("a run of removals is reported, and the void that it opens spares the work before it", async () => {
  const { campaign, caller } = await shift(
    ["refused", "talked", "busy", ...Array(20).fill("deceased")],
    1,
  );
  const [notice, ...others] = await noticesOf(campaign, caller);
  expect(others).toEqual([]);
  expect(notice.text).toContain("remove voters, in 20 households");
  const { memberId, since } = Object.fromEntries(
    new URLSearchParams(notice.path.split("?")[1]),
  );
  expect(
    await campaign.admin.ok("POST", `/members/${memberId}/void`, { since }),
  ).toMatchObject({ voided: 20 });
});

test("a run of voters who all say that they have voted is reported too", async () => {
  const { campaign, caller } = await shift(Array(20).fill("talked"), 1, {
    voted: "Yes",
  });
  expect(await noticesOf(campaign, caller)).toMatchObject([
    { text: expect.stringContaining("remove voters, in 20 households") },
  ]);
});

test.each([
  ["one locked building is not", () => "tower", 0],
  ["as many houses is", (at) => `house ${at}`, 1],
])("logging 25 doors at once in %s reported", async (_, building, count) => {
  const campaign = await newCampaign();
  const doors = Array.from({ length: 25 }, (_, at) => ({
    buildingKey: building(at),
    unit: `${at}`,
  }));
  const { knock } = await newCanvass(campaign, doors);
  const capturedAt = new Date().toISOString();
  for (const at of doors.keys())
    await knock(at, "inaccessible", { capturedAt });
  // A last upload to each server, where two take turns.
  for (const at of [0, 1]) await knock(at, "inaccessible", { capturedAt });
  await expect
    .poll(() => noticesOf(campaign), { timeout: 20_000 })
    .toHaveLength(count);
});

test("signatures collected faster than people can sign are reported", async () => {
  const campaign = await newCampaign();
  const { sign, collector } = await newPetitionDrive(campaign);
  campaign.server.setClock(new Date());
  for (let signed = 0; signed < 25; signed++) await sign(SIGNERS.ada);
  expect(await noticesOf(campaign, collector)).toMatchObject([
    { path: expect.stringContaining(collector.memberId) },
  ]);
});

test("an invite whose joiners only look is reported once their calls lapse, and not while they log", async () => {
  const bank = await newPhoneBank(110);
  const { campaign } = bank;
  passMinutes(bank, 1);
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const results = [];
  for (let joined = 0; joined < 34; joined++) {
    const { token } = await callerFor(campaign.server).ok("POST", "/join", {
      code,
      name: `Looker ${joined}`,
    });
    const caller = callerFor(campaign.server, token);
    const { calls } = await caller.trpc.phone.claim.mutate({ id: bank.id });
    const attempt = {
      id: calls[0].id,
      voterId: calls[0].voters[0].id,
      assignmentId: bank.id,
      channel: "phone",
      outcome: "busy",
      capturedAt: new Date().toISOString(),
    };
    results.push(() =>
      caller.ok("POST", "/attempts/batch", { attempts: [attempt] }),
    );
  }
  expect(await noticesOf(campaign)).toEqual([]);
  for (const send of results) await send();
  passMinutes(bank, 16);
  expect(await noticesOf(campaign)).toEqual([]);

  await campaign.transact(({ sql }) =>
    sql("delete from attempt where campaign_id = $1", [campaign.id]),
  );
  expect(await noticesOf(campaign)).toMatchObject([
    { text: expect.stringContaining("drew 102 calls and logged 0") },
  ]);
});
