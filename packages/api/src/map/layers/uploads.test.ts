import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { layerAreas } from "@field/rules/map/layer-areas";
import {
  boundsContain,
  boundsOf,
  joinBounds,
} from "@field/rules/platform/bounds";

import {
  addTestLayer,
  hasSharedFiles,
  newCampaign,
  nthSquare,
  sharedFile,
} from "../../testing";

const FIELDS = { name: "Precincts", kind: "precinct" };
const geoFile = (path) => ({
  name: "upload",
  content: readFileSync(sharedFile(`geo/${path}`)),
});

describe.skipIf(!hasSharedFiles)("real boundary files", () => {
  test.each([
    ["santa-rosa-fl/SAN20121106v5_PctMap.zip", 41, "1", [-87.04, 30.63]],
    ["santa-rosa-fl/state-house.geojson", 2, "2", [-87.04, 30.63]],
    ["santa-rosa-fl/state-senate.geojson", 1, "1", [-87.04, 30.63]],
    ["santa-rosa-fl/congressional.geojson", 1, "Florida 1st", [-87.04, 30.63]],
    ["awkward/cassprecinct.zip", 38, "20-01", [-96.85, 46.87]],
    [
      "awkward/BOE_Election_Districts_201605180903412713.zip",
      92,
      "MANCHESTER 03",
      [-77.28, 42.88],
    ],
    ["awkward/Voter_Precincts.zip", 225, "110013 (2)", [-86.25, 41.68]],
    ["awkward/Precincts2016.zip", 56, "ROME TWP", [-82.1, 39.33]],
    [
      "awkward/whatcom-county-precincts-2017.geojson",
      115,
      "142",
      [-122.45, 48.95],
    ],
    ["awkward/GIL.kml", 10, "1-A", [-82.8, 29.7]],
    [
      "awkward/WAS20121106v5_fix_PctMapfb343ed9-2384-4c1b-96c7-95f2e0ec57b0.kmz",
      23,
      "10A",
      [-85.66, 30.6],
    ],
    [
      "awkward/san-juan-wa-precincts.topojson",
      19,
      "SAN JUAN SOUTHEAST",
      [-123.02, 48.53],
    ],
    [
      "national/congressional-districts-119.geojson",
      437,
      "CA-39",
      [-87.04, 30.63],
    ],
    ["large/nyedwi_17a.zip", 5455, "23001", [-73.98, 40.75]],
    ["large/elec2016.zip", 4120, "Foster Twp (Big Stone)", [-93.27, 44.98]],
    [
      "large/statewide-prec-2016-nowater.topojson.zip",
      7195,
      "Ritzville Ward 1",
      [-122.33, 47.61],
    ],
  ])(
    "%s loads in the right place, with distinct labels, under 500 kB",
    async (path, count, label, [lng, lat]) => {
      const { admin } = await newCampaign();
      const { status, body } = await admin.upload(
        "/layers",
        geoFile(path),
        FIELDS,
      );
      expect(status).toBe(200);
      const labels = new Set(body.areas.map((area) => area.label));
      expect([labels.size, labels.has(label)]).toEqual([count, true]);

      const shapes = await admin.trpc.layers.shapes.query({ id: body.id });
      const drawn = layerAreas(shapes).flatMap(
        ({ geometry }) => geometry ?? [],
      );
      expect(drawn).toHaveLength(count);
      expect(boundsContain(joinBounds(drawn.map(boundsOf)), lng, lat)).toBe(
        true,
      );
      expect(gzipSync(JSON.stringify(shapes)).length).toBeLessThan(500_000);
    },
  );

  test("the preview proposes the field that matches the voter file", async () => {
    const { admin, addVoters } = await newCampaign();
    await addVoters([{ precinct: "SAN0001" }, { precinct: "SAN0010" }]);
    const { body } = await admin.upload(
      "/layers/preview",
      geoFile("santa-rosa-fl/SAN20121106v5_PctMap.zip"),
    );
    expect(body).toMatchObject({
      areaCount: 41,
      labelField: expect.stringMatching(/cty_pct|pct_std/),
    });
    expect(body.fields[0].link).toEqual({
      column: "precinct",
      matched: 2,
      values: 2,
    });
  });

  test("a projected shapefile without its .prj, and a street file, are refused with the cause", async () => {
    const { admin } = await newCampaign();
    const content = zipSync(
      unzipSync(geoFile("awkward/cassprecinct.zip").content, {
        filter: ({ name }) => !name.endsWith(".prj"),
      }),
    );
    expect(
      (await admin.upload("/layers", { name: "a.zip", content }, FIELDS)).body
        .message,
    ).toMatch(/include its \.prj/);
    expect(
      (
        await admin.upload(
          "/layers",
          geoFile("santa-rosa-fl/tl_2019_12113_addrfeat.zip"),
          FIELDS,
        )
      ).body.message,
    ).toMatch(/no areas/);
  });
});

test("a file that cannot be read, or a label field that it lacks, changes nothing", async () => {
  const campaign = await newCampaign();
  const reply = await campaign.admin.upload(
    "/layers",
    { name: "a.geojson", content: '{"type":' },
    FIELDS,
  );
  expect([reply.status, reply.body.message]).toEqual([
    400,
    expect.stringContaining("not valid JSON"),
  ]);
  await expect(
    addTestLayer(campaign, [{ name: "1" }], { labelField: "PCT" }),
  ).rejects.toThrow("Its fields are: name");
  expect((await campaign.admin.trpc.layers.list.query()).layers).toEqual([]);
  expect(
    await campaign.transact(({ sql }) => sql("select from file_chunk")),
  ).toEqual([]);
});

test("among 500 precincts, one with 20,000 corners is simplified for drawing and counted in full", async () => {
  const campaign = await newCampaign();
  const teeth = Array.from({ length: 20_000 }, (_, at) => [
    -87 + at / 2e5,
    30.7 + ((at % 2) * (1 + (at % 97))) / 1e5,
  ]);
  const shape = {
    type: "Polygon",
    coordinates: [[...teeth, [-86.9, 30.6], [-87, 30.6]]],
  };
  await campaign.addVoters(
    [5_001, 5_002].map((at) => ({ lng: -87 + at / 2e5, lat: 30.700005 })),
  );
  const others = Array.from({ length: 499 }, (_, at) => ({
    name: `P${at}`,
    shape: nthSquare(at + 1),
  }));
  const { id, areas } = await addTestLayer(campaign, [
    { name: "Ragged", shape },
    ...others,
  ]);

  const { shapes } = campaign.admin.trpc.layers;
  const corners = async () =>
    layerAreas(await shapes.query({ id }))[0].geometry.coordinates.flat(2)
      .length;
  expect(await corners()).toBeLessThan(5_000);
  expect((await shapes.query({ id, areaIds: [areas[1].id] })).areas).toEqual([
    areas[1],
  ]);
  expect(
    await campaign.admin.ok("POST", "/voters/count", {
      filters: { areaIds: [areas[0].id] },
    }),
  ).toEqual({ count: 1 });
});

test("a new label field keeps the area ids, and a deleted layer's ids are never given again", async () => {
  const campaign = await newCampaign();
  const { layers } = campaign.admin.trpc;
  const { id, areas } = await addTestLayer(campaign, [
    { name: "1", city: "Alpha" },
  ]);
  await layers.update.mutate({ id, name: "Towns", labelField: "city" });
  expect((await layers.shapes.query({ id })).areas).toEqual([
    { id: areas[0].id, label: "Alpha" },
  ]);
  expect((await layers.list.query()).layers).toMatchObject([{ name: "Towns" }]);

  await layers.remove.mutate({ id });
  expect(
    await campaign.transact(({ sql }) => sql("select from file_chunk")),
  ).toEqual([]);
  expect((await addTestLayer(campaign, [{ name: "1" }])).areas[0].id).not.toBe(
    areas[0].id,
  );
});

test("another campaign's layer is not found", async () => {
  const { id } = await addTestLayer(await newCampaign(), [{ name: "1" }]);
  const { admin } = await newCampaign();
  const replies = [
    await admin.request("POST", "/voters/count", { filters: {}, layerId: id }),
    await admin.request("PATCH", `/layers/${id}`, { name: "Mine" }),
    await admin.request("DELETE", `/layers/${id}`),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});
