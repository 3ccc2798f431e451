import { expect, test } from "vitest";

import { layerAreas } from "@field/rules/map/layer-areas";

import { addTestLayer, inSquare, newCampaign, nthSquare } from "../../testing";

const many = (count, fields) => Array.from({ length: count }, () => fields);
const countsIn = async ({ admin }, layer) => {
  const { byArea } = await admin.ok("POST", "/voters/count", {
    filters: {},
    layerId: layer.id,
  });
  return layer.areas.map(({ id }) => byArea[id]);
};

test("areas of 120 and 80 add up, and without the second every breakdown says 120", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([
    ...many(100, {
      ...inSquare(0),
      party: "Green",
      birthYear: 1980,
      supportScore: 50,
    }),
    ...many(20, inSquare(0)),
    ...many(80, { ...inSquare(1), party: "Green" }),
  ]);
  const { areas } = await addTestLayer(campaign, [
    { name: "1" },
    { name: "2" },
  ]);
  const summaryOf = (chosen) =>
    campaign.admin.trpc.voters.summary.query({
      filters: { areaIds: chosen.map(({ id }) => id) },
    });

  expect((await summaryOf(areas)).count).toBe(200);
  const { count, doors, callableNumbers, charts } = await summaryOf(
    areas.slice(0, 1),
  );
  const totals = Object.values(charts).map((bars) =>
    bars.reduce((sum, bar) => sum + bar.count, 0),
  );
  expect([count, doors, callableNumbers, ...totals]).toEqual(many(7, 120));
});

test("a district, a precinct in it and a drawn shape over both count nobody twice", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([0, 0, 1, 2, 3].map(inSquare));
  const precincts = await addTestLayer(campaign, [
    { name: "1" },
    { name: "2" },
  ]);
  const districts = await addTestLayer(
    campaign,
    [{ name: "A", shape: nthSquare(0, 2) }],
    { kind: "district" },
  );
  const filters = {
    areaIds: [precincts.areas[0].id, districts.areas[0].id],
    shapes: [nthSquare(1, 2)],
  };
  expect(
    await campaign.admin.ok("POST", "/voters/count", {
      filters,
      layerId: precincts.id,
    }),
  ).toEqual({
    count: 4,
    byArea: { [precincts.areas[0].id]: 2, [precincts.areas[1].id]: 1 },
  });
});

test("a voter on a shared edge is in exactly one area", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([{ lng: -86.9, lat: 30.65 }]);
  expect(
    await countsIn(
      campaign,
      await addTestLayer(campaign, [{ name: "1" }, { name: "2" }]),
    ),
  ).toEqual([0, 1]);
});

test("0101, 101.0 and PCT 101 link to the shape 101, and 101 B is reported instead", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters(
    ["0101", "101.0", "PCT 101", "101 B"].map((precinct) => ({
      precinct,
      ...inSquare(1),
    })),
  );
  const layer = await addTestLayer(
    campaign,
    [{ name: "101" }, { name: "102" }],
    { linkedTo: "precinct" },
  );
  expect(await countsIn(campaign, layer)).toEqual([3, 1]);
  expect(
    await campaign.admin.trpc.layers.report.query({ id: layer.id }),
  ).toMatchObject({
    disagreeing: 3,
    unplaced: 0,
    unmatchedValues: [{ value: "101 B", voters: 1 }],
    fields: [
      { name: "name", link: { column: "precinct", matched: 3, values: 4 } },
    ],
  });
  const listed = await campaign.admin.trpc.voters.search.query({
    problem: { layerId: layer.id, kind: "disagreeing" },
  });
  expect(listed.voters.map(({ precinct }) => precinct)).toEqual([
    "0101",
    "101.0",
    "PCT 101",
  ]);
});

test("1-80A and 1-80B are placed by position when the shapes have only 1-80, and reported", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([
    { precinct: "1-80A", ...inSquare(0) },
    { precinct: "1-80B", ...inSquare(5) },
  ]);
  const layer = await addTestLayer(campaign, [{ name: "1-80" }], {
    linkedTo: "precinct",
  });
  const report = await campaign.admin.trpc.layers.report.query({
    id: layer.id,
  });
  expect(report).toMatchObject({ placed: 1, unplaced: 1, disagreeing: 0 });
  expect(report.unmatchedValues.map(({ value }) => value)).toEqual([
    "1-80A",
    "1-80B",
  ]);
});

test("Ward 4 in two cities is two areas with different labels, each with its own voters", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters(
    [0, 1, 1].map((nth) => ({ precinct: "Ward 4", ...inSquare(nth) })),
  );
  const wards = [
    { name: "Ward 4", city: "Alpha" },
    { name: "Ward 4", city: "Beta" },
  ];
  const layer = await addTestLayer(campaign, wards, {
    labelField: "name",
    linkedTo: "precinct",
  });
  expect(layer.areas.map(({ label }) => label)).toEqual([
    "Ward 4 (Alpha)",
    "Ward 4 (Beta)",
  ]);
  expect(await countsIn(campaign, layer)).toEqual([1, 2]);
});

test("another county's precinct 101 stays out of this county's shape 101", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([
    { precinct: "101 (Near)", ...inSquare(1) },
    { precinct: "101 (Far)", ...inSquare(8) },
  ]);
  const layer = await addTestLayer(
    campaign,
    [{ name: "101" }, { name: "102" }],
    { linkedTo: "precinct" },
  );
  expect(await countsIn(campaign, layer)).toEqual([1, 0]);
});

test("a ZIP point decides no area, but the file's value does once the layer is linked", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([
    { placement: "zip", zip: "32570", precinct: "2", ...inSquare(0) },
  ]);
  const layer = await addTestLayer(campaign, [{ name: "1" }, { name: "2" }]);
  expect(await countsIn(campaign, layer)).toEqual([0, 0]);
  await campaign.admin.trpc.layers.update.mutate({
    id: layer.id,
    linkedTo: "precinct",
  });
  expect(await countsIn(campaign, layer)).toEqual([0, 1]);
});

test("new and moved voters are placed without being asked", async () => {
  const campaign = await newCampaign();
  const layer = await addTestLayer(campaign, [{ name: "1" }, { name: "2" }]);
  const [first] = await campaign.addVoters(many(70, inSquare(0)));
  expect(await countsIn(campaign, layer)).toEqual([70, 0]);
  await campaign.admin.trpc.voters.move.mutate({
    id: first.id,
    ...inSquare(1),
  });
  expect(await countsIn(campaign, layer)).toEqual([69, 1]);
});

test("with no boundary file there are approximate outlines, and ZIP points for those placed only by ZIP", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([
    { precinct: "10", ...inSquare(0) },
    { precinct: "9", ...inSquare(1) },
    { precinct: "11", placement: "zip", zip: "32570", ...inSquare(2) },
  ]);
  const { layers, zipOnlyVoters } = await admin.trpc.layers.list.query();
  expect([
    zipOnlyVoters,
    layers.map(({ id, approximate }) => [id, approximate]),
  ]).toEqual([
    1,
    [
      ["precinct", true],
      ["zip", true],
    ],
  ]);

  const drawn = async (id) =>
    layerAreas(await admin.trpc.layers.shapes.query({ id }));
  const [precincts, zips] = [await drawn("precinct"), await drawn("zip")];
  expect(
    precincts.map(({ label, geometry }) => [label, geometry?.type]),
  ).toEqual([
    ["9", "MultiPolygon"],
    ["10", "MultiPolygon"],
    ["11", undefined],
  ]);
  expect(zips).toMatchObject([
    {
      label: "32570",
      geometry: { type: "Point", coordinates: Object.values(inSquare(2)) },
    },
  ]);
  expect(
    await admin.ok("POST", "/voters/count", {
      filters: { areaIds: [precincts[0].id, zips[0].id] },
    }),
  ).toEqual({ count: 2 });
});

test("outlines are drawn again for a new precinct, but not for one pin among thousands", async () => {
  const { admin, addVoters } = await newCampaign();
  const [moved, renamed] = await addVoters(
    Array.from({ length: 3_000 }, () => ({ precinct: "1", ...inSquare(0) })),
  );
  const { layers, voters } = admin.trpc;
  const revision = async () => (await layers.list.query()).layers[0].revision;
  const first = await revision();
  await voters.move.mutate({ id: moved.id, ...inSquare(1) });
  expect(await revision()).toBe(first);
  await voters.correct.mutate({ id: renamed.id, changes: { precinct: "2" } });
  expect(await revision()).not.toBe(first);
  expect((await layers.shapes.query({ id: "precinct" })).areas).toHaveLength(2);
});

test("with only ZIP points, precincts can be ticked but have no outline", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([{ precinct: "1", placement: "zip", zip: "32570" }]);
  expect(
    layerAreas(await admin.trpc.layers.shapes.query({ id: "precinct" })),
  ).toEqual([{ id: "p:1", label: "1", geometry: null }]);
});
