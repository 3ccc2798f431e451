import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { seededRandom } from "@field/rules/platform/seeded-random";

import { fictionalPhones } from "../../sample/invented-people";
import { handOverMember } from "../../team/members/hand-over-member";
import {
  addTestAttempts,
  importVoterFile,
  newCampaign,
  newPhoneBank,
  passMinutes,
} from "../../testing";
import { reportedBank, SCRIPT } from "../../testing/reported-bank";

const PHONES = [...fictionalPhones(seededRandom(1))];

const reportOf = ({ campaign, id }) =>
  campaign.admin.trpc.phoneReports.detail.query({ id, timeZone: "UTC" });

/** On PostgreSQL two servers take turns, and both must hold what is about to go stale. */
const onEachServer = async (read) => [await read(), await read()];

test("counts go on after files that give every voter a new number and address", async () => {
  const { admin } = await newCampaign();
  for (const file of range(4)) {
    const rows = range(300).map((n) => {
      const nth = file * 300 + n;
      return `V${n},Test,Voter,${nth + 1} Example St,${PHONES[nth].slice(2)},30.6,-87`;
    });
    await importVoterFile(
      admin,
      ["externalId,firstName,lastName,address,phone,lat,lng", ...rows].join(
        "\n",
      ),
    );
    expect(await admin.trpc.voters.summary.query({})).toMatchObject({
      count: 300,
      doors: 300,
      callableNumbers: 300,
    });
  }
});

test("counts go on as wrong numbers move every voter to their second", async () => {
  const campaign = await newCampaign();
  const voters = await campaign.addVoters(
    range(300).map((n) => ({
      phone: PHONES[n],
      sparePhones: [PHONES[300 + n]],
    })),
  );
  const callable = async () =>
    (await campaign.admin.trpc.voters.summary.query({})).callableNumbers;
  await onEachServer(callable);
  await addTestAttempts(
    campaign,
    voters.map((voter, n) => ({
      voter,
      outcome: "wrong_number",
      phoneDialled: PHONES[n],
    })),
  );
  expect(await callable()).toBe(300);
});

test("answers to a text question count once it offers them as choices", async () => {
  const { campaign, scriptId, log } = await reportedBank(6);
  const { voters, scripts } = campaign.admin.trpc;
  const { versionId: scriptVersionId } = await scripts.get.query({
    id: scriptId,
  });
  for (const n of range(6))
    await log(n, {
      scriptVersionId,
      answers: { else: n < 5 ? "Schools" : "Parks" },
    });
  const countOf = async (answer) =>
    (await voters.count.query({ filters: { answers: { else: [answer] } } }))
      .count;
  const offer = (options) =>
    scripts.update.mutate({
      ...SCRIPT,
      id: scriptId,
      questions: [{ key: "else", text: "Anything else?", options }],
    });

  await onEachServer(() => countOf("Schools"));
  await offer(["Schools", "Roads"]);
  expect(await onEachServer(() => countOf("Schools"))).toEqual([5, 5]);
  await offer(["Schools", "Parks"]);
  expect(await countOf("Parks")).toBe(1);
});

test("an open report shows a merged caller once, and a corrected precinct at once", async () => {
  const bank = await newPhoneBank(range(6).map(() => ({ precinct: "1" })));
  const [ana, twin] = [
    await bank.addCaller("Ana"),
    await bank.addCaller("Ana again"),
  ];
  const called = [];
  for (const caller of [ana, twin]) {
    called.push((await caller.claim()).calls[0].voters[0]);
    await caller.log(called.at(-1), "talked");
  }
  passMinutes(bank, 2);
  await onEachServer(() => reportOf(bank));
  passMinutes(bank, 2);

  await bank.campaign.transact((scope) =>
    handOverMember(scope, twin.memberId, ana.userId, "existing"),
  );
  expect((await reportOf(bank)).callers).toMatchObject([
    { name: "Ana", dials: 2 },
  ]);
  await bank.campaign.admin.trpc.voters.correct.mutate({
    id: called[0].id,
    changes: { precinct: "2" },
  });
  expect((await reportOf(bank)).precincts).toMatchObject([
    { name: "1", dials: 1 },
    { name: "2", dials: 1 },
  ]);
});

test("a refresh does not say that deleted voters went", async () => {
  const { admin, addVoters } = await newCampaign();
  const voters = await addVoters(10);
  const { id } = await admin.trpc.lists.create.mutate({
    name: "All",
    filters: {},
  });
  await onEachServer(() => admin.trpc.voters.count.query({}));
  for (const voter of voters.slice(0, 3))
    await admin.trpc.voters.remove.mutate({ id: voter.id });
  expect(await admin.trpc.lists.refresh.mutate({ id })).toMatchObject({
    count: 7,
    came: { count: 0 },
    went: { count: 0 },
  });
});

test.each([
  ["name", false],
  ["name", true],
  ["address", false],
  ["age", false],
  ["supportScore", true],
])(
  "the next page by %s (descending: %s) goes on from where the last ended, though its voters change",
  async (sort, descending) => {
    const { admin, addVoters } = await newCampaign();
    const { voters } = admin.trpc;
    const nth = (word, n) => ({
      lastName: word,
      address: `1 ${word} St`,
      dob: `${1990 - n}-01-01`,
      supportScore: n,
    });
    await addVoters(
      ["Birch", "Cedar", "Elm", "Fir", "Oak", "Pine"].map((word, n) =>
        nth(word, n + 10),
      ),
    );
    const idsOf = async (page) =>
      (await voters.search.query({ sort, descending, ...page })).voters.map(
        ({ id }) => id,
      );
    const ids = await idsOf({});
    const { nextCursor } = await voters.search.query({
      sort,
      descending,
      limit: 2,
    });

    // The second takes over the code that the first one's old value had in the index.
    for (const [id, n] of [
      [ids[1], 0],
      [ids[0], 1],
    ]) {
      const changes = descending ? nth(`Alder${n}`, n) : nth(`Yew${n}`, 20 + n);
      await voters.correct.mutate({ id, changes });
      expect(
        await onEachServer(() => idsOf({ limit: 2, cursor: nextCursor })),
      ).toEqual([ids.slice(2, 4), ids.slice(2, 4)]);
    }
  },
);

test("a cursor that no page gave, or that another order gave, is refused", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters(2);
  const { nextCursor } = await admin.ok("POST", "/voters/search", { limit: 1 });
  for (const cursor of ["17", "!", nextCursor])
    expect(
      await admin.request("POST", "/voters/search", { cursor, sort: "age" }),
    ).toMatchObject({ status: 400 });
});
