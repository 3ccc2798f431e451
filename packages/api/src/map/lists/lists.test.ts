import { expect, test } from "vitest";

import { addTestLayer, newCampaign } from "../../testing";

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
