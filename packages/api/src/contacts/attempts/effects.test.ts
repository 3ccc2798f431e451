import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { LOWER_48, testServer } from "../../testing";
import { reportedBank } from "../../testing/reported-bank";

const question = {
  key: "vote",
  text: "Are you with us?",
  options: ["Yes", "No", "Voted"],
  effects: {
    Yes: { support: 5, tag: "Ours", followUp: "Yard sign" },
    No: { support: 1 },
    Voted: { saysVoted: true },
  },
};
const script = { title: "Acting", body: "Hello", questions: [question] };
const says = (vote) => ({ answers: { vote } });
const NOTHING = { supporters: 0, tags: [], followUps: [] };
const ACTED = { supporters: 1, tags: ["Ours"], followUps: ["Yard sign"] };

async function actingBank() {
  (await testServer()).setClock("2026-05-01T15:00Z");
  const bank = await reportedBank([{ phone: "+18505550101" }]);
  const { admin, transact, server } = bank.campaign;
  await admin.ok("PUT", `/scripts/${bank.scriptId}`, script);
  const seen = async () => ({
    supporters: (
      await admin.ok("POST", "/voters/count", {
        filters: { statedSupport: [5] },
      })
    ).count,
    tags: (
      await transact(({ sql }) => sql("select tag from voter_tag", []))
    ).map(({ tag }) => tag),
    followUps: (await admin.ok("GET", "/follow-ups")).followUps.map(
      ({ title }) => title,
    ),
  });
  return { ...bank, admin, seen, setClock: server.setClock };
}

test("an answer's effects go with an undo, a correction or a void, and return when the void is undone", async () => {
  const { log, seen, admin, setClock } = await actingBank();
  const first = await log(0, says("Yes"));
  expect(await seen()).toEqual(ACTED);
  await log(0, { outcome: null, supersedes: first });
  expect(await seen()).toEqual(NOTHING);
  await log(0, {
    ...says("No"),
    support: 5,
    supersedes: await log(0, says("Yes")),
  });
  expect(await seen()).toEqual(NOTHING);
  setClock("2026-05-01T15:01Z");
  const { id } = await admin.ok(
    "POST",
    `/results/${await log(0, says("Yes"))}/void`,
    {},
  );
  expect(await seen()).toEqual(NOTHING);
  await admin.ok("DELETE", `/voids/${id}`);
  expect(await seen()).toEqual(ACTED);
});

test("an undo leaves a tag that another answer or an admin gave", async () => {
  const { log, seen, campaign, voters } = await actingBank();
  const [first, second] = [
    await log(0, says("Yes")),
    await log(0, says("Yes")),
  ];
  await log(0, { outcome: null, supersedes: first });
  expect(await seen()).toEqual(ACTED);
  await log(0, { outcome: null, supersedes: second });
  await campaign.transact(({ sql }) =>
    sql(
      "insert into voter_tag (campaign_id, tag, ordinal) values ($1, 'Ours', $2)",
      [campaign.id, voters[0].ordinal],
    ),
  );
  await log(0, { outcome: null, supersedes: await log(0, says("Yes")) });
  expect(await seen()).toEqual({ ...NOTHING, tags: ["Ours"] });
});

test("answers act at the door, where a correction remembers the knock as first logged", async () => {
  const { log, seen, admin, campaign, voters, scriptId } = await actingBank();
  const { id } = await admin.ok("POST", "/turfs", {
    name: "Riverside",
    listId: await campaign.addList(voters),
    polygon: LOWER_48,
    assigneeIds: [admin.memberId],
    scriptId,
  });
  await admin.ok("POST", `/turfs/${id}/dispatch`);
  const door = { channel: "door" as const, assignmentId: id };
  const supersedes = await log(0, { ...door, ...says("Yes") });
  expect(await seen()).toEqual(ACTED);
  await log(0, { ...door, outcome: "refused", supersedes });
  expect(await seen()).toEqual(NOTHING);
  expect((await admin.trpc.turfs.packet.query({ id })).results).toMatchObject([
    {
      outcome: "refused",
      firstLogged: { outcome: "talked", support: 5, ...says("Yes") },
    },
  ]);
});

test("someone who says they have voted is not called again until the next election", async () => {
  const { log, admin, id, setClock } = await actingBank();
  const excluded = async () =>
    (
      await admin.trpc.phone.standings.query({ id })
    ).groups.excluded.reasons.map(({ reason }) => reason);
  const voted = { outcome: "call_back" as const, ...says("Voted") };
  await log(0, { outcome: null, supersedes: await log(0, voted) });
  expect(await excluded()).toEqual([]);
  await log(0, voted);
  await admin.ok("POST", "/elections", { name: "Primary", date: "2026-05-05" });
  expect(await excluded()).toEqual(["already_voted"]);
  setClock("2026-05-07T15:00Z");
  await admin.ok("POST", "/elections", { name: "General", date: "2026-11-03" });
  expect(await excluded()).toEqual([]);
});

test.each(["012", "021", "120", "210"])(
  "a call corrected twice keeps its date and one follow-up, so later support stands (uploaded as %s)",
  async (order) => {
    const { log, seen, admin, voters, setClock } = await actingBank();
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    const day = (n) => `2026-05-0${n}T15:00:00.000Z`;
    setClock(day(8));
    await log(0, { support: 5, capturedAt: day(3) });
    for (const n of [...order].map(Number))
      await log(0, {
        id: ids[n],
        supersedes: ids[n - 1],
        support: 1,
        quality: true,
        notes: `Take ${n}`,
        capturedAt: day(2 + 2 * n),
      });
    expect(await seen()).toMatchObject({
      supporters: 1,
      followUps: ["Quality conversation"],
    });
    expect(
      (await admin.ok("GET", `/voters/${voters[0].id}`)).history,
    ).toMatchObject([{ support: 5 }, { notes: "Take 2", capturedAt: day(2) }]);
  },
);

test("a void since a time takes back a correction made since then, though its call was earlier", async () => {
  const { log, seen, admin, setClock } = await actingBank();
  const supersedes = await log(0, says("Yes"));
  setClock("2026-05-03T15:00Z");
  await log(0, { ...says("No"), supersedes });
  await admin.ok("POST", `/members/${admin.memberId}/void`, {
    since: "2026-05-02T15:00:00Z",
  });
  expect(await seen()).toEqual(ACTED);
});

test("an effect that could never act is refused", async () => {
  const { admin } = await actingBank();
  for (const effects of [
    { Maybe: { support: 3 } },
    { Yes: { support: 6 } },
    { Yes: { tag: " " } },
    { Yes: { tags: "Ours" } },
    { Yes: { followUp: "x".repeat(61) } },
  ])
    expect(
      (
        await admin.request("POST", "/scripts", {
          ...script,
          questions: [{ ...question, effects }],
        })
      ).status,
    ).toBe(400);
});
