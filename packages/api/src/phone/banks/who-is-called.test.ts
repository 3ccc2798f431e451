import { expect, test } from "vitest";

import { insertRows } from "@field/db";
import { keptField, keptRow } from "@field/db/schema/voters/kept";

import {
  eventually,
  importVoterFile,
  inventVoter,
  newPhoneBank,
  passMinutes,
} from "../../testing";
import { currentElection } from "../../voters";

/** Places in the list, in calling order, read a page of two at a time. */
async function orderOf({ id, campaign, voters }) {
  const ids = [];
  let cursor;
  do {
    const page = await campaign.admin.trpc.phone.get.query({
      id,
      limit: 2,
      cursor,
    });
    ids.push(...page.priorityOrder);
    cursor = page.nextCursor;
  } while (cursor);
  return ids.map((voterId) =>
    voters.findIndex((voter) => voter.id === voterId),
  );
}

test("a number column and a priority list set the order, from the next claim on", async () => {
  const turnout = ["9", "", "10.5", "n/a", "-2", "10.25"];
  const bank = await newPhoneBank(turnout.length);
  const { id, campaign, voters } = bank;
  await campaign.transact(async (scope) => {
    const { campaignId } = scope;
    await insertRows(scope, keptField, [
      { campaignId, key: "turnout", slot: 1, label: "Turnout", kind: "number" },
    ]);
    await insertRows(
      scope,
      keptRow,
      voters.map(({ ordinal }, at) => ({
        campaignId,
        ordinal,
        cells: turnout[at],
      })),
    );
  });
  const change = (settings) =>
    campaign.admin.trpc.phone.update.mutate({ id, ...settings });
  const caller = await bank.addCaller();
  expect(
    await orderOf(
      await bank.another({ orderBy: { field: "turnout", direction: "asc" } }),
    ),
  ).toEqual([4, 0, 5, 2, 1, 3]);
  await caller.claim();

  await change({ orderBy: { field: "turnout", direction: "desc" } });
  expect(await caller.names()).toEqual(["Test2", "Test5", "Test0"]);
  await change({ firstListId: await campaign.addList(voters.slice(3, 5)) });
  expect(await caller.names()).toEqual(["Test4", "Test3", "Test2"]);
  await change({ firstListId: null, orderBy: null });
  expect(await caller.names()).toEqual(["Test0", "Test1", "Test2"]);
  await expect(
    change({ orderBy: { field: "shoe", direction: "asc" } }),
  ).rejects.toThrow("no number column");
});

test.each([
  ["age", "desc", "Age", [1, 0, 2]],
  ["supportScore", "asc", "Support score", [2, 0, 1]],
  ["voteHistoryCount", "asc", "Vote history", [2, 1, 0]],
])(
  "the built-in %s sets the order too, with unknowns last",
  async (field, direction, label, order) => {
    const bank = await newPhoneBank(
      [
        { birthYear: 1990, supportScore: 80, voteHistoryCount: null },
        { birthYear: 1950, supportScore: null, voteHistoryCount: 4 },
        { birthYear: null, supportScore: 20, voteHistoryCount: 1 },
      ],
      { orderBy: { field, direction: direction as "asc" } },
    );
    expect(await orderOf(bank)).toEqual(order);
    expect(
      await bank.campaign.admin.trpc.phone.get.query({ id: bank.id }),
    ).toMatchObject({ orderByLabel: label });
  },
);

test("a second file's scores reorder a bank, however they are written", async () => {
  const first = await newPhoneBank(
    ["A", "B", "C"].map((stateId) => ({ stateId, externalId: stateId })),
  );
  const importScores = async (...scores) =>
    expect(
      await importVoterFile(
        first.campaign.admin,
        `State Voter ID,Turnout Score\nA,${scores[0]}\nB,${scores[1]}\nC,${scores[2]}`,
      ),
    ).toMatchObject({ updated: 3 });
  await importScores(".5", "0.25", ".75");
  const bank = await first.another({
    orderBy: { field: "turnout_score", direction: "desc" },
  });
  expect(await orderOf(bank)).toEqual([2, 0, 1]);
  await importScores("85%", '"1,200"', "9");
  expect(await orderOf(bank)).toEqual([1, 0, 2]);
});

test("a new bank counts the reached, the refused and those in another bank, and leaves out the refused unless told", async () => {
  const first = await newPhoneBank(3, { restHours: 0 });
  const { campaign, voters } = first;
  const { phone } = campaign.admin.trpc;
  const caller = await first.addCaller();
  await caller.claim();
  await caller.log(voters[0], "talked");
  await caller.log(voters[1], "refused");
  await caller.trpc.phone.leave.mutate({ id: first.id });
  voters.push(...(await campaign.addVoters(1)));
  const listId = await campaign.addList(voters);
  expect((await phone.previewList.query({ listId })).groups).toEqual({
    reached: 1,
    refused: 1,
    in_open_bank: 3,
  });

  const calledWith = async (leaveOut) => {
    const bank = await first.another({ listId, leaveOut, restHours: 0 });
    await phone.syncList.mutate({ id: bank.id });
    return (await orderOf(bank)).sort();
  };
  expect(await calledWith(["in_open_bank"])).toEqual([3]);
  expect(await calledWith(undefined)).toEqual([0, 2, 3]);
  expect(await calledWith(["reached", "refused"])).toEqual([2, 3]);
  expect(await calledWith([])).toEqual([0, 1, 2, 3]);
});

test("voiding a refusal puts its voter in the bank that left them out", async () => {
  const first = await newPhoneBank(1);
  const caller = await first.addCaller();
  await caller.claim();
  await caller.log(first.voters[0], "refused");
  const later = await first.another();
  expect(await later.reasons()).toEqual({});
  await first.campaign.admin.ok("POST", `/members/${caller.memberId}/void`, {});
  expect(await (await later.addCaller()).names()).toEqual(["Test0"]);
});

test("a bank that follows its list's filters gains and loses voters by itself, and keeps its finished calls", async () => {
  const first = await newPhoneBank(
    ["Green", "Green", "Libertarian"].map((party) => ({ party })),
  );
  await expect(first.another({ followList: true })).rejects.toThrow(
    "no filters to follow",
  );
  const { lists, voters } = first.campaign.admin.trpc;
  const list = await lists.create.mutate({
    name: "Greens",
    filters: { parties: ["Green"], contact: { contacted: false } },
  });
  const bank = await first.another({ listId: list.id, followList: true });
  const caller = await bank.addCaller();
  await caller.claim();
  await caller.log(bank.voters[0], "talked");
  await voters.correct.mutate({
    id: bank.voters[1].id,
    changes: { party: "Libertarian" },
  });
  await voters.correct.mutate({
    id: bank.voters[2].id,
    changes: { party: "Green" },
  });

  await eventually(async () => (await caller.names()).join() === "Test2");
  expect((await caller.next()).tally.team).toEqual({
    attempted: 1,
    contacted: 1,
    total: 2,
  });
  expect((await lists.get.query({ id: list.id })).count).toBe(2);
});

test("a bank of supporters whose ballot is still out follows each morning's ballot file", async () => {
  const first = await newPhoneBank(
    [90, 80, 70, 10].map((supportScore, at) => ({
      supportScore,
      stateId: `S${at}`,
    })),
  );
  const { admin, server, transact } = first.campaign;
  const loadBallots = (day, ...statuses) => {
    server.setClock(`2030-10-${day}T12:00:00Z`);
    const rows = statuses.map((status, at) => `S${at},11/05/2030,${status}`);
    return importVoterFile(
      admin,
      ["State Voter ID,Election Date,Ballot Status", ...rows].join("\n"),
    );
  };
  await loadBallots(15, "Sent", "Sent");
  const list = await admin.trpc.lists.create.mutate({
    name: "Still out",
    filters: {
      supportScore: { min: 60 },
      ballots: [
        {
          electionId: (await transact(currentElection))!.id,
          statuses: ["sent"],
        },
      ],
    },
  });
  const bank = await first.another({ listId: list.id, followList: true });
  expect(await orderOf(bank)).toEqual([0, 1]);
  await loadBallots(16, "Accepted", "Sent", "Sent", "Sent");
  await eventually(async () => (await orderOf(bank)).join() === "1,2");
});

test("progress is out of those with a phone, also after one is found", async () => {
  const { campaign, voters } = await newPhoneBank([
    {},
    { phone: null },
    { phone: null },
  ]);
  const { admin } = campaign;
  const total = async () =>
    (await admin.ok("GET", "/assignments")).assignments[0].total;
  expect(await total()).toBe(1);
  await admin.trpc.voters.correct.mutate({
    id: voters[1].id,
    changes: { phone: inventVoter(9).phone },
  });
  expect(await total()).toBe(2);
});

test("a bank limited to chosen callers keeps out someone invited to every phone bank", async () => {
  const bank = await newPhoneBank(3);
  const { id, campaign } = bank;
  const [chosen, other] = [await bank.addCaller(), await campaign.addMember()];
  await campaign.transact(({ sql }) =>
    sql("update member set joins_every_phone_bank = true"),
  );
  await other.trpc.phone.claim.mutate({ id });

  await campaign.admin.trpc.phone.update.mutate({ id, onlyAssignees: true });
  expect(await chosen.names()).toHaveLength(3);
  await expect(other.trpc.phone.claim.mutate({ id })).rejects.toThrow(
    "not on this",
  );
  expect((await other.ok("GET", "/assignments")).assignments).toEqual([]);
});

test("someone who asked for no calls stays blocked on a new number, until an admin lifts the block", async () => {
  const bank = await newPhoneBank(1, { restHours: 0 });
  const { admin } = bank.campaign;
  const caller = await bank.addCaller();
  const [{ phone }] = (await caller.claim()).calls;
  await caller.log(bank.voters[0], "do_not_call");
  await admin.trpc.voters.correct.mutate({
    id: bank.voters[0].id,
    changes: { phone: inventVoter(9).phone },
  });
  expect(await caller.names()).toEqual([]);
  expect(await (await bank.another()).reasons()).toEqual({ do_not_call: 1 });

  await admin.ok("POST", "/do-not-call/remove", { phone });
  expect(await caller.names()).toEqual(["Test0"]);
});

test.each(["talked", "refused"])(
  "a call-back promised after %s is offered at its time",
  async (outcome) => {
    const bank = await newPhoneBank(1);
    const caller = await bank.addCaller();
    await caller.claim();
    await caller.log(bank.voters[0], outcome);
    passMinutes(bank, 5);
    await caller.log(bank.voters[0], "call_back");
    expect(await bank.reasons()).toEqual({ call_back_later: 1 });
    passMinutes(bank, 24 * 60);
    expect(await caller.names()).toEqual(["Test0"]);
    await caller.log(bank.voters[0], "talked");
    expect(await bank.reasons()).toEqual({ talked: 1 });
  },
);
