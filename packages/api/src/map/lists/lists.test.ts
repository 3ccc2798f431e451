import { expect, test } from "vitest";

import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { readStreetFile } from "@field/geo/streets/read-street-file";

import {
  addTestLayer,
  importVoterFile,
  inventVoterFile,
  newCampaign,
  newPhoneBank,
} from "../../testing";

const GREENS = { name: "Greens", filters: { parties: ["Green"] } };

test("a list keeps its voters until it is refreshed, which says who came and went", async () => {
  const { admin, addVoters } = await newCampaign();
  const [leaving] = await addVoters([{ party: "Green" }, { party: "Green" }]);
  const { id } = await admin.ok("POST", "/lists", GREENS);
  const arrivals = await addVoters([{ party: "Green" }, { party: "Green" }]);
  await admin.trpc.voters.correct.mutate({
    id: leaving.id,
    changes: { party: "Other" },
  });
  const inList = async () =>
    (await admin.ok("POST", "/voters/count", { filters: { inLists: [id] } }))
      .count;
  expect(await inList()).toBe(2);

  expect(await admin.trpc.lists.refresh.mutate({ id })).toMatchObject({
    count: 3,
    came: { count: 2, voters: arrivals.map(({ id }) => ({ id })) },
    went: { count: 1, voters: [{ id: leaving.id }] },
  });
  expect(await inList()).toBe(3);
});

test("a refresh is previewed, recorded and undone, even after one that changed nothing", async () => {
  const { admin, addVoters } = await newCampaign();
  const { lists, voters } = admin.trpc;
  const [leaving, deleted, staying] = await addVoters(
    Array(3).fill({ party: "Green" }),
  );
  const { id } = await lists.create.mutate(GREENS);
  const [arrival] = await addVoters([{ party: "Green" }]);
  await voters.correct.mutate({ id: leaving.id, changes: { party: "Other" } });
  const change = {
    count: 3,
    came: { count: 1, voters: [{ id: arrival.id }] },
    went: { count: 1, voters: [{ id: leaving.id }] },
  };
  expect(await lists.previewRefresh.query({ id })).toMatchObject(change);
  expect((await lists.get.query({ id })).voterIds).toContain(leaving.id);

  await Promise.all([1, 2].map(() => lists.refresh.mutate({ id })));
  const { refreshes } = await lists.refreshes.query({ id });
  expect(refreshes).toMatchObject([{ came: 1, went: 1, canUndo: true }]);
  const refresh = { id: refreshes[0].id };
  expect(await lists.pastRefresh.query(refresh)).toMatchObject(change);

  await voters.remove.mutate({ id: deleted.id });
  await lists.undoRefresh.mutate(refresh);
  expect(await lists.get.query({ id })).toMatchObject({
    count: 2,
    voterIds: [leaving.id, staying.id],
    refreshedAt: null,
  });
  await expect(lists.undoRefresh.mutate(refresh)).rejects.toThrow(
    "already been undone",
  );
  await lists.remove.mutate({ id });
});

test("a list of ZIP points keeps its people, and its areas' names, once streets place them", async () => {
  const { admin } = await newCampaign();
  const { lists, layers } = admin.trpc;
  const streets = townStreetFile();
  const { edges } = await readStreetFile(streets);
  await importVoterFile(
    admin,
    [...inventVoterFile(edges, { rows: 40 })].join(""),
  );
  const { areas } = await layers.shapes.query({ id: "zip" });
  const { id, count } = await lists.create.mutate({
    name: "By ZIP",
    filters: { areaIds: areas.map((area) => area.id) },
  });
  await admin.upload("/streets", { name: "streets.zip", content: streets });
  expect((await layers.list.query()).zipOnlyVoters).toBeLessThan(count);
  expect(await lists.refresh.mutate({ id })).toMatchObject({
    count,
    went: { count: 0 },
  });
  expect((await lists.areas.query({ id })).areas).toEqual(
    areas.map((area) => ({ id: area.id, name: `ZIP ${area.label}` })),
  );
});

test("a list's count equals its contents while a voter is inactive, and once they are restored", async () => {
  const bank = await newPhoneBank(3);
  const { admin } = bank.campaign;
  const caller = await bank.addCaller();
  const [voter] = (await caller.claim()).calls[0].voters;
  await caller.log(voter, "talked");
  const counts = async () => {
    const list = await admin.trpc.lists.get.query({ id: bank.listId });
    const { lists } = await admin.ok("GET", "/lists");
    return [lists[0].count, list.count, list.voterIds.length];
  };
  await admin.trpc.voters.remove.mutate({ id: voter.id });
  expect(await counts()).toEqual([2, 2, 2]);
  await admin.trpc.voters.restore.mutate({ id: voter.id });
  expect(await counts()).toEqual([3, 3, 3]);
});

test("a list whose layer was deleted is not emptied by a refresh", async () => {
  const campaign = await newCampaign();
  const { lists, layers } = campaign.admin.trpc;
  await campaign.addVoters([{ lng: -86.95, lat: 30.65 }]);
  const layer = await addTestLayer(campaign, [{ name: "1" }]);
  const { id } = await lists.create.mutate({
    name: "One",
    filters: { areaIds: [layer.areas[0].id] },
  });
  await layers.remove.mutate({ id: layer.id });
  await expect(lists.refresh.mutate({ id })).rejects.toThrow(
    "map layer that has been deleted",
  );
  expect((await lists.get.query({ id })).count).toBe(1);
});

test("a list is renamed, reopened with its filters, and deleted", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok("POST", "/lists", GREENS);
  await admin.ok("PATCH", `/lists/${id}`, { name: " Renamed " });
  expect(await admin.ok("GET", `/lists/${id}`)).toMatchObject({
    name: "Renamed",
    count: 0,
    filters: GREENS.filters,
  });
  await admin.ok("DELETE", `/lists/${id}`);
  expect(await admin.ok("GET", "/lists")).toEqual({ lists: [] });
});

test("an export has a row for each voter, keeps formulas as text, and is logged", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([
    { party: "Green", firstName: "=1+1", phone: "+18505550142" },
    { party: "Other" },
  ]);
  const { id } = await admin.ok("POST", "/lists", GREENS);
  const lines = (await admin.ok("GET", `/lists/${id}/export`))
    .trim()
    .split("\r\n");
  expect(lines).toEqual([
    expect.stringMatching(/^externalId,firstName,/),
    expect.stringMatching(/^,'=1\+1,Voter,.*\(850\) 555-0142/),
  ]);
  expect((await admin.ok("GET", "/activity")).entries).toMatchObject([
    { kind: "export" },
  ]);
});

test("finance sees only the list of lists, volunteers nothing, and other campaigns nothing", async () => {
  const campaign = await newCampaign();
  const { id } = await campaign.admin.ok("POST", "/lists", GREENS);
  const statuses = (caller) =>
    Promise.all(
      [
        ["GET", "/lists"],
        ["GET", `/lists/${id}/export`],
        ["DELETE", `/lists/${id}`],
        ["POST", "/voters/search", {}],
      ].map(async (call) => (await caller.request(...call)).status),
    );
  expect(await statuses(await campaign.addMember("finance"))).toEqual([
    200, 403, 403, 403,
  ]);
  expect(await statuses(await campaign.addMember("volunteer"))).toEqual([
    403, 403, 403, 403,
  ]);
  expect(await statuses((await newCampaign()).admin)).toEqual([
    200, 404, 404, 200,
  ]);
});

test("deleting a voter lowers the count of the lists that held them, and of no other", async () => {
  const { admin, addVoters } = await newCampaign();
  const [green] = await addVoters([{ party: "Green" }, { party: "Other" }]);
  const { lists, voters } = admin.trpc;
  const everyone = await lists.create.mutate({ name: "All", filters: {} });
  const others = await lists.create.mutate({
    name: "Others",
    filters: { parties: ["Other"] },
  });
  await voters.remove.mutate({ id: green!.id });
  for (const { id } of [everyone, others])
    expect((await lists.get.query({ id })).count).toBe(1);
});
