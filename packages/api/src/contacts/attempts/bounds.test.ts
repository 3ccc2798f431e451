import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";

import {
  HOURLY_CAPTURES,
  limitCaptures,
} from "../../platform/limits/limit-captures";
import { newCanvass } from "../../testing/canvass";
import { newPetitionDrive, SIGNERS } from "../../testing/petition-drive";
import { newPhoneBank, passMinutes } from "../../testing/phone-bank";
import { newCampaign } from "../../testing/test-campaign";

const SCRIPT = {
  title: "Signs",
  body: "Hello",
  questions: [
    { key: "sign", text: "A sign?", options: ["Yes", "No"] },
    {
      key: "issues",
      text: "Issues?",
      kind: "multiple",
      options: ["Roads", "Schools"],
    },
    { key: "else", text: "Anything else?", kind: "text", options: [] },
  ],
};
const HUGE = Object.fromEntries(
  Array.from({ length: 19 }, (_, key) => [
    key || "else",
    Array(100).fill("x".repeat(2_000)),
  ]),
);
const { perHandOut } = ATTEMPT_LIMITS;

async function onACall(settings = {}) {
  const bank = await newPhoneBank(1, settings);
  await bank.campaign.admin.ok("PUT", `/scripts/${bank.scriptId}`, SCRIPT);
  passMinutes(bank, 1);
  const caller = await bank.addCaller();
  await caller.claim();
  return { bank, caller, voter: bank.voters[0]! };
}

test("answers that the script could not have been given are refused one by one, with the reason", async () => {
  const { caller, voter } = await onACall();
  const talk = (answers) => caller.capture(voter, "talked", { answers });
  const fitting = [
    { sign: "Yes", issues: ["Roads", "Schools"], else: "Pot\0holes" },
    { sign: ["No"], issues: "Roads" },
    { sign: "", issues: [] },
  ].map(talk);
  const misfits = [
    { other: "Yes" },
    { sign: "Maybe" },
    { sign: ["Yes", "No"] },
    { issues: ["Roads", "Roads"] },
    { else: ["a", "b"] },
    HUGE,
  ].map(talk);
  const { accepted, rejected } = await caller.send(...fitting, ...misfits);
  expect(accepted).toEqual(fitting.map(({ id }) => id));
  expect(rejected[0]!.reason).toBe(
    'answers: The script has no question "other" that takes this answer.',
  );
  expect(rejected.at(-1)!.reason).toBe(
    "answers: They may come to 30 kB at most.",
  );
});

test("a door logged offline, and its correction, keep an answer that an edit has since removed", async () => {
  const campaign = await newCampaign();
  const { id } = await campaign.admin.ok("POST", "/scripts", SCRIPT);
  const version = async () =>
    (await campaign.admin.ok("GET", `/scripts/${id}`)).versionId;
  const { knock } = await newCanvass(campaign, 1, id);
  const before = await version();
  await campaign.admin.ok("PUT", `/scripts/${id}`, {
    ...SCRIPT,
    questions: [],
  });
  const log = async (more) =>
    (await knock(0, "talked", { answers: { sign: "Yes" }, ...more })).accepted;
  const [first] = await log({ scriptVersionId: before });
  expect(await log({})).toHaveLength(1);
  expect(
    await log({ scriptVersionId: await version(), supersedes: first }),
  ).toHaveLength(1);
  expect(await log({ scriptVersionId: await version() })).toEqual([]);
});

test("one hand-out takes a bounded number of results, the last can be undone, and the next hand-out starts afresh", async () => {
  const { bank, caller, voter } = await onACall({ restHours: 0 });
  const callBack = {
    callBackAt: bank.campaign.server.services.now().toISOString(),
  };
  const batches = [1, 2, 3].map(() =>
    Array.from({ length: 15 }, () =>
      caller.capture(voter, "call_back", callBack),
    ),
  );
  const sendAll = async () =>
    (await Promise.all(batches.map((batch) => caller.send(...batch)))).flatMap(
      ({ accepted }) => accepted,
    );
  const accepted = await sendAll();
  expect(accepted).toHaveLength(perHandOut);
  expect(await sendAll()).toEqual(accepted);
  await caller.log(voter, null, { supersedes: accepted[0] });
  await expect(caller.log(voter, "talked")).rejects.toThrow(
    "already logged this voter 20 times",
  );

  passMinutes(bank, 60);
  expect((await caller.claim()).calls).toHaveLength(1);
  await caller.log(voter, "talked");
});

test("a door takes a bounded number of results and undos", async () => {
  const { knock } = await newCanvass(await newCampaign(), 1);
  let accepted = 0;
  for (let sent = 0; sent <= 2 * perHandOut; sent++)
    accepted += (await knock(0, null, { supersedes: randomUUID() })).accepted
      .length;
  expect(accepted).toBe(2 * perHandOut);
  expect((await knock(0, "talked")).accepted).toEqual([]);
});

test.each(["signatures", "bytes"])(
  "a backlog past the hour's %s waits for the next hour, and holds up nobody else",
  async (kind) => {
    const campaign = await newCampaign();
    const { collector, capture, sign } = await newPetitionDrive(campaign);
    const send = (signature) =>
      collector.request("POST", "/signatures", signature);
    const [early, late] = [capture(SIGNERS.ada), capture(SIGNERS.ben)];
    await send(early);
    const spent = kind === "bytes" ? early.signatureImage.length : 1;
    await campaign.transact((scope) =>
      limitCaptures(
        scope,
        collector.memberId,
        kind,
        HOURLY_CAPTURES[kind] - spent,
      ),
    );

    expect((await send(late)).status).toBe(429);
    expect((await send(early)).body).toMatchObject({
      status: "valid",
      validCount: 1,
    });
    await sign(SIGNERS.cora, campaign.admin);
    campaign.server.setClock(new Date(Date.now() + 3_601_000));
    expect((await send(late)).body).toMatchObject({
      status: "valid",
      validCount: 3,
    });
  },
);

test("long notes count against the same hour, and ordinary results do not", async () => {
  const { bank, caller, voter } = await onACall();
  await bank.campaign.transact((scope) =>
    limitCaptures(scope, caller.memberId, "bytes", HOURLY_CAPTURES.bytes),
  );
  await expect(
    caller.log(voter, "talked", { notes: "x".repeat(5_000) }),
  ).rejects.toThrow("429");
  await caller.log(voter, "talked", { notes: "Wants a sign." });
});

test("reads stay small when results were stored without these bounds", async () => {
  const { bank, caller, voter } = await onACall();
  const { admin, transact } = bank.campaign;
  const canvass = await newCanvass(bank.campaign, 1);
  await canvass.knock(0, "talked");
  await caller.log(voter, "talked", { quality: true });
  await transact(async ({ sql, campaignId }) => {
    await sql("update attempt set answers = $2 where campaign_id = $1", [
      campaignId,
      JSON.stringify(HUGE),
    ]);
    const same =
      "campaign_id, voter_id, voter_ordinal, member_id, assignment_id, channel, outcome, quality, synced_at";
    await sql(
      `insert into attempt (${same}, captured_at, notes)
       select ${same}, captured_at - n * interval '1 second', repeat('x', 5000) from attempt, generate_series(1, 600) n where campaign_id = $1 on conflict do nothing`,
      [campaignId],
    );
  });
  passMinutes(bank, 3 * 24 * 60);
  const { calls } = await (await (await bank.another()).addCaller()).claim();
  expect(calls).toHaveLength(1);

  const sizeOf = async (reading) => JSON.stringify(await reading).length;
  for (const reading of [
    calls,
    admin.ok("GET", `/voters/${voter.id}`),
    canvass.volunteer.ok("GET", `/turfs/${canvass.id}/packet`),
    caller.trpc.phone.recent.query({ id: bank.id }),
    admin.ok("POST", "/assistant", { message: "Summarize field feedback" }),
  ])
    expect(await sizeOf(reading)).toBeLessThan(1_500_000);
  expect(
    await sizeOf(admin.ok("GET", `/phone-assignments/${bank.id}/export`)),
  ).toBeLessThan(3_500_000);
});
