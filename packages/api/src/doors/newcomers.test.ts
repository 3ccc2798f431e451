import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import type { NewVoter } from "@field/db";
import { TURF_LIMITS } from "@field/validators/doors/turf-options";

import { refreshList } from "../map/lists/refresh-list";
import { transactIn } from "../platform/services";
import { losingCommit, LOWER_48, newCampaign } from "../testing";

const OAK = { address: "1 Oak St", lng: -87.05, lat: 30.6 };
const ELM = { address: "2 Elm St", lng: -87.02, lat: 30.6 };
const ASH = { address: "3 Ash St", lng: -86.99, lat: 30.6 };

/** A list of everyone, split into a turf for each building and dispatched to a volunteer. */
async function cutList(given: Partial<NewVoter>[]) {
  const campaign = await newCampaign();
  const voters = await campaign.addVoters(given);
  const volunteer = await campaign.addMember("volunteer", "Wren Walker");
  const { lists, turfs } = campaign.admin.trpc;
  const { id: listId } = await lists.create.mutate({ name: "Everyone" });
  const split = () =>
    turfs.split.mutate({ listId, name: "Ward", doorsPerTurf: 1 });
  const { ids } = await split();
  for (const id of ids)
    await turfs.update.mutate({ id, assigneeIds: [volunteer.memberId] });
  await turfs.dispatchAll.mutate({ listId });
  const listed = async () => (await turfs.list.query()).turfs;
  return {
    campaign,
    voters,
    listId,
    turfs,
    split,
    listed,
    refresh: () => lists.refresh.mutate({ id: listId }),
    coverage: () => turfs.coverage.query({ listId }),
    /** Each turf's doors, as the first names behind them. */
    doors: async () => {
      const packets = (await listed()).map((turf) => turfs.packet.query(turf));
      return (await Promise.all(packets)).map(({ stops }) =>
        stops
          .flatMap(({ doors }) => doors)
          .map(({ voters }) => voters.map((each) => each.firstName).join()),
      );
    },
    talkTo: (voter: number, turf: number) =>
      volunteer.trpc.attempts.batch.mutate({
        attempts: [
          {
            id: randomUUID(),
            voterId: voters[voter]!.id,
            assignmentId: ids[turf],
            channel: "door",
            outcome: "talked",
            capturedAt: new Date().toISOString(),
          },
        ],
      }),
    moveHouse: (voter: number, { address, lng, lat }: typeof OAK) =>
      campaign.transact(async (scope) => {
        const { ordinal } = voters[voter]!;
        await scope.sql(
          `update voter set address = $3, building_key = upper($3), lng = $4, lat = $5
           where campaign_id = $1 and ordinal = $2`,
          [campaign.id, ordinal, address, lng, lat],
        );
        scope.touchVoters([ordinal]);
      }),
  };
}

test("Refresh puts a newcomer in the turf that has their building, and a split takes only new buildings", async () => {
  const list = await cutList([OAK, ELM]);
  await list.listed();
  await list.campaign.addVoters([OAK, { ...ELM, unit: "B" }, ASH]);

  expect(await list.refresh()).toMatchObject({ joinedTurfs: 2 });
  expect(await list.coverage()).toMatchObject({
    inNoTurf: 1,
    doorsInNoTurf: 1,
  });
  expect((await list.listed()).map(({ progress }) => progress)).toMatchObject([
    { voters: 2, doors: 1 },
    { voters: 2, doors: 2 },
  ]);
  await list.split();
  expect(await list.doors()).toEqual([
    ["Test0,Test2"],
    ["Test1", "Test3"],
    ["Test4"],
  ]);
});

test("a new unit reopens a complete turf, and a newcomer at a finished door does not", async () => {
  const list = await cutList([OAK, ELM]);
  await list.talkTo(0, 0);
  await list.talkTo(1, 1);
  await list.campaign.addVoters([OAK, { ...ELM, unit: "B" }]);
  await list.refresh();
  expect(await list.listed()).toMatchObject([
    { status: "complete", progress: { contacted: 1, voters: 2 } },
    { status: "dispatched", progress: { contacted: 1, voters: 2 } },
  ]);
});

test("a new tenant joins the turf that had the old one, who is now inactive", async () => {
  const list = await cutList([OAK, ELM]);
  await list.talkTo(0, 0);
  await list.campaign.admin.ok("DELETE", `/voters/${list.voters[0]!.id}`);
  await list.campaign.addVoters([OAK]);
  await list.refresh();
  expect(await list.doors()).toEqual([["Test2"], ["Test1"]]);
  expect((await list.listed())[0]!.status).toBe("dispatched");
});

test("a listed voter who gains a door in a turf joins it at the next split, which makes no turf for them", async () => {
  const list = await cutList([OAK, { ...OAK, placement: "zip" }]);
  const { lng, lat } = OAK;
  await list.campaign.admin.trpc.voters.move.mutate({
    id: list.voters[1]!.id,
    lng,
    lat,
  });
  expect(await list.coverage()).toMatchObject({
    inNoTurf: 1,
    doorsInNoTurf: 0,
  });

  expect(await list.split()).toEqual({ ids: [], joinedTurfs: 1 });
  expect(await list.doors()).toEqual([["Test0,Test1"]]);
  expect((await list.coverage()).inNoTurf).toBe(0);
  await expect(list.split()).rejects.toThrow("no doors left");
});

test("a voter who moves across town leaves their turf for the one at their new door, and an offline result is still taken", async () => {
  const list = await cutList([OAK, OAK, ELM]);
  await list.listed();
  await list.moveHouse(1, ELM);
  expect(await list.doors()).toEqual([["Test0"], ["Test2"]]);
  expect((await list.coverage()).inNoTurf).toBe(1);
  expect((await list.talkTo(1, 0)).rejected).toEqual([]);

  await list.split();
  expect(await list.doors()).toEqual([["Test0"], ["Test2,Test1"]]);
  expect((await list.coverage()).inNoTurf).toBe(0);
});

test("a voter who moves away does not bring their new neighbours into the old turf", async () => {
  const list = await cutList([OAK, OAK]);
  await list.moveHouse(1, ASH);
  await list.campaign.addVoters([ASH]);
  await list.refresh();
  await list.split();
  expect(await list.doors()).toEqual([["Test0"], ["Test1,Test2"]]);
});

test("a pin that is put right nearby keeps its turf", async () => {
  const list = await cutList([OAK, ELM]);
  await list.moveHouse(0, { ...OAK, lng: OAK.lng - 0.001 });
  expect(await list.doors()).toEqual([["Test0"], ["Test1"]]);
});

test("a shape may be drawn over a turf on purpose, and a newcomer then joins only the newest", async () => {
  const list = await cutList([OAK]);
  const { listId, turfs, campaign } = list;
  const { dots } = await turfs.buildings.query({ listId });
  expect(dots.map((dot) => dot.slice(2))).toEqual([[1, 1, 1]]);
  await turfs.create.mutate({ listId, name: "Ward again", polygon: LOWER_48 });
  await campaign.addVoters([{ ...OAK, unit: "B" }]);
  await list.refresh();
  expect(await list.doors()).toEqual([["Test0"], ["Test0", "Test1"]]);
});

test("refreshes and a split at once add a newcomer once", async () => {
  const list = await cutList([OAK]);
  await list.campaign.addVoters([OAK]);
  await Promise.allSettled([list.refresh(), list.refresh(), list.split()]);
  expect(await list.doors()).toEqual([["Test0,Test1"]]);
});

test("a full turf takes no more, and those left over are counted and get no second turf", async () => {
  const list = await cutList(
    Array<typeof OAK>(TURF_LIMITS.voters - 1).fill(OAK),
  );
  await list.campaign.addVoters([OAK, OAK]);
  expect((await list.refresh()).joinedTurfs).toBe(1);
  expect((await list.coverage()).inNoTurf).toBe(1);
  await expect(list.split()).rejects.toThrow("turfs are full");
}, 60_000);

test.each([/update "saved_list"/, /update turf/])(
  "a Refresh that a crash stops after %s is finished by the next",
  async (statement) => {
    const list = await cutList([OAK, ELM]);
    const { id, admin, server, addVoters } = list.campaign;
    await addVoters([OAK]);
    const crashing = losingCommit(server.services, statement, {
      staysDown: true,
    });
    const reader = {
      services: server.services,
      member: { id: admin.memberId, campaignId: id },
      transact: transactIn(crashing, id),
    };
    await expect(refreshList(reader, list.listId)).rejects.toThrow(
      "terminated",
    );

    expect((await list.refresh()).count).toBe(3);
    expect(await list.doors()).toEqual([["Test0,Test2"], ["Test1"]]);
  },
);
