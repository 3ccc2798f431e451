import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import {
  callerFor,
  importVoterFile,
  LOWER_48,
  newCampaign,
  newCanvass,
} from "../testing";
import type { Caller } from "../testing";
import { turfFigures } from "./turf-figures";

async function canvassOf(voters: Parameters<typeof newCanvass>[1]) {
  const campaign = await newCampaign();
  const canvass = await newCanvass(campaign, voters);
  const { turfs } = campaign.admin.trpc;
  return {
    ...canvass,
    campaign,
    turfs,
    read: () => turfs.get.query({ id: canvass.id }),
  };
}

const workOf = async (member: Caller) =>
  (await member.trpc.assignments.list.query()).assignments;

test("a volunteer sees a turf and is told of it only once it is dispatched to them", async () => {
  const campaign = await newCampaign();
  const { admin } = campaign;
  const [walker, other] = [
    await campaign.addMember(),
    await campaign.addMember(),
  ];
  const listId = await campaign.addList(await campaign.addVoters(2));
  const { id } = await admin.trpc.turfs.create.mutate({
    name: "Riverside",
    listId,
    polygon: LOWER_48,
    assigneeIds: [walker.memberId],
  });
  expect(await workOf(walker)).toEqual([]);
  expect((await walker.request("GET", `/turfs/${id}`)).status).toBe(403);

  await admin.ok("POST", `/turfs/${id}/dispatch`);
  await admin.ok("POST", `/turfs/${id}/dispatch`);
  expect(await walker.ok("GET", `/turfs/${id}`)).toMatchObject({
    status: "dispatched",
    voters: [{}, {}],
  });
  expect((await walker.trpc.notices.list.query()).notices).toMatchObject([
    { path: `/canvass/${id}` },
  ]);
  for (const path of [`/turfs/${id}`, `/turfs/${id}/packet`])
    expect((await other.request("GET", path)).status).toBe(403);
});

test("the list of turfs follows each door, undo and deleted voter since it was last read", async () => {
  const { campaign, knock, voters, turfs, read } = await canvassOf(3);
  const other = await newCanvass(campaign, 2);
  const undone = randomUUID();
  const listed = async () =>
    (await turfs.list.query()).turfs.map(({ id, status, progress }) => ({
      id,
      status,
      progress,
    }));
  for (const change of [
    () => knock(0, "talked", { id: undone }),
    () => other.knock(1, "refused"),
    () => knock(0, null, { supersedes: undone }),
    () => campaign.admin.trpc.voters.remove.mutate({ id: voters[2]!.id }),
    () => other.knock(0, "moved"),
  ]) {
    const before = await listed();
    await change();
    const after = await listed();
    expect(after).not.toEqual(before);
    for (const { id, status, progress } of [
      await read(),
      await turfs.get.query({ id: other.id }),
    ])
      expect(after).toContainEqual({ id, status, progress });
  }
});

test("after 2 of 10 doors, Home, the packet, the admin's view and the assistant's figures agree", async () => {
  const { id, campaign, volunteer, knock, turfs } = await canvassOf(10);
  await knock(0, "not_home");
  await knock(0, "talked", { support: 4 });
  await knock(1, "not_home");

  const progress = {
    voters: 10,
    contacted: 1,
    attempted: 2,
    doors: 10,
    doorsKnocked: 2,
    doorsDone: 1,
  };
  expect(await workOf(volunteer)).toMatchObject([
    { kind: "canvass", done: 1, attempted: 2, total: 10 },
  ]);
  expect((await turfs.list.query()).turfs).toMatchObject([{ progress }]);
  expect(await volunteer.trpc.turfs.packet.query({ id })).toMatchObject({
    progress,
    results: [{}, {}, {}],
  });
  const figuresFor = (memberId: string) =>
    campaign.transact((scope) =>
      turfFigures(scope, {
        id: memberId,
        role: "volunteer",
        campaignId: campaign.id,
      }),
    );
  expect(await figuresFor(volunteer.memberId)).toMatchObject([
    { ...progress, outcomes: { not_home: 2, talked: 1 }, support: { 4: 1 } },
  ]);
  expect(await figuresFor((await campaign.addMember()).memberId)).toEqual([]);
});

test("a turf is complete once every household has a result other than not home, and an undo reopens it", async () => {
  const { knock, read } = await canvassOf([
    { address: "1 Oak St" },
    { address: "1 Oak St" },
    {},
  ]);
  await knock(0, "refused");
  await knock(2, "not_home");
  expect((await read()).status).toBe("dispatched");
  const { accepted } = await knock(2, "moved");
  expect(await read()).toMatchObject({
    status: "complete",
    progress: { voters: 3 },
  });
  await knock(2, null, { supersedes: accepted[0] });
  expect((await read()).status).toBe("dispatched");
});

test("when one of two residents has moved the other is still to be knocked, and Home says when the turf is done", async () => {
  const { knock, read, volunteer } = await canvassOf([
    { address: "1 Oak St" },
    { address: "1 Oak St" },
  ]);
  await knock(0, "moved");
  expect((await read()).progress).toMatchObject({
    doorsKnocked: 0,
    doorsDone: 0,
  });
  await knock(1, "not_home");
  expect((await read()).progress).toMatchObject({
    doorsKnocked: 1,
    doorsDone: 0,
  });
  expect(await workOf(volunteer)).toMatchObject([{ isComplete: false }]);
  await knock(1, "moved");
  expect(await workOf(volunteer)).toMatchObject([{ isComplete: true }]);
});

test("a new turf is warned of the doors that it shares with another list's turf, until that is complete", async () => {
  const {
    id,
    listId: own,
    campaign,
    voters,
    knock,
    turfs,
  } = await canvassOf(3);
  const { address, lng, lat } = voters[0]!;
  const added = await campaign.addVoters([
    { address, lng, lat },
    { address: "7 Far Rd", lng: -100, lat: 40 },
  ]);
  const listId = await campaign.addList([voters[1]!, ...added]);
  const overlaps = async (cut) => (await turfs.overlaps.query(cut)).overlaps;
  const both = [{ id, name: "Riverside", doors: 2 }];
  expect(await overlaps({ listId })).toEqual(both);
  expect(await overlaps({ listId, polygon: LOWER_48 })).toEqual(both);
  const far = {
    type: "MultiPolygon",
    coordinates: [
      [
        [
          [-101, 39],
          [-99, 39],
          [-100, 41],
          [-101, 39],
        ],
      ],
    ],
  };
  expect(await overlaps({ listId, polygon: far })).toEqual([]);
  expect(await overlaps({ listId: own, polygon: LOWER_48 })).toEqual([]);
  for (const voter of [0, 1, 2]) await knock(voter, "talked");
  expect(await overlaps({ listId })).toEqual([]);
});

test("doors that arrive after the turf was reassigned and its list deleted still count", async () => {
  const { id, listId, campaign, volunteer, knock, turfs, read } =
    await canvassOf(3);
  const next = await campaign.addMember();
  await turfs.update.mutate({ id, assigneeIds: [next.memberId] });
  await campaign.admin.ok("DELETE", `/lists/${listId}`);

  expect((await knock(0, "talked")).rejected).toEqual([]);
  expect((await read()).progress.contacted).toBe(1);
  expect((await volunteer.request("GET", `/turfs/${id}`)).status).toBe(403);
  expect((await next.trpc.notices.list.query()).notices).toHaveLength(1);
});

test("a door is refused, with its reason, from someone never assigned or about a voter outside the turf", async () => {
  const { campaign, knock } = await canvassOf(1);
  const [outsider] = await campaign.addVoters(1);
  expect(
    (await knock(0, "talked", {}, await campaign.addMember())).rejected,
  ).toMatchObject([{ reason: "That turf was not dispatched to you." }]);
  expect(
    (await knock(0, "talked", { voterId: outsider!.id })).rejected,
  ).toMatchObject([{ reason: "That voter is not in this turf." }]);
});

test("a voter found to have moved leaves every other turf", async () => {
  const { listId, knock, turfs } = await canvassOf(2);
  const other = await turfs.create.mutate({
    name: "Again",
    listId,
    polygon: LOWER_48,
  });
  await knock(0, "moved");
  expect((await turfs.get.query(other)).voters).toMatchObject([
    { firstName: "Test1" },
  ]);
});

test("someone who has already voted leaves the turf, unless their door was settled", async () => {
  const { campaign, knock, read } = await canvassOf([
    { externalId: "A" },
    { externalId: "B" },
    { externalId: "C" },
  ]);
  await knock(0, "talked");
  await knock(1, "not_home");
  await importVoterFile(campaign.admin, "externalId,voted\nA,Y\nB,Y\nC,Y");
  expect(await read()).toMatchObject({
    status: "complete",
    voters: [{ externalId: "A" }],
  });
});

test("storing a turf on a phone does not count as opening it", async () => {
  const { id, volunteer, read } = await canvassOf(1);
  await volunteer.trpc.turfs.packet.query({ id });
  expect((await read()).assignees).toMatchObject([{ hasOpened: false }]);
  await volunteer.trpc.turfs.opened.mutate({ id });
  expect((await read()).assignees).toMatchObject([{ hasOpened: true }]);
});

test("newcomers on one invite are spread over its unfinished turfs, one each", async () => {
  const { id: finished, campaign, knock, turfs } = await canvassOf(1);
  await knock(0, "talked");
  await turfs.update.mutate({ id: finished, assigneeIds: [] });
  const listId = await campaign.addList(await campaign.addVoters(20));
  const { ids } = await turfs.split.mutate({
    listId,
    name: "Ward",
    doorsPerTurf: 10,
  });
  const { code } = await campaign.admin.ok<{ code: string }>(
    "POST",
    "/invites",
    {
      role: "volunteer",
      assignmentIds: [finished, ...ids],
    },
  );
  await turfs.dispatchAll.mutate({ listId });

  await Promise.all(
    ["Ann", "Ben", "Cy", "Di"].map((name) =>
      callerFor(campaign.server).ok("POST", "/join", { code, name }),
    ),
  );
  expect(
    (await turfs.list.query()).turfs.map(({ assignees }) => assignees.length),
  ).toEqual([0, 2, 2]);
});
