import { zipSync } from "fflate";
import { expect, onTestFinished, test, vi } from "vitest";

import { importVoterFile, newCampaign, workbookOfXml } from "../../testing";
import { readTable } from "../tables/read-table";

const times = (length, make) => Array.from({ length }, (_, nth) => make(nth));
const refusal = (words) => ({
  status: 400,
  body: { message: expect.stringContaining(words) },
});
const polygon = (...coordinates) => ({ type: "Polygon", coordinates });
const zigzag = (corners) =>
  times(corners, (nth) => [-88 + (2 * nth) / corners, 30 + (nth % 2)]);
const TRIANGLE = polygon(zigzag(3));
const HEADER = "firstName,lastName,address,zip,lat,lng\n";
const ROW = "Ana,Testa,1 Oak St,32570,30.63,-87.04\n";

async function uploadLayer(json) {
  const { admin } = await newCampaign();
  const content = typeof json === "string" ? json : JSON.stringify(json);
  return admin.upload(
    "/layers",
    { name: "areas.json", content },
    { name: "Areas", kind: "precinct" },
  );
}

test.each([
  [
    "reuses one long line thousands of times",
    "3,000,000 corner points",
    () => ({
      type: "Topology",
      arcs: [zigzag(5_000)],
      objects: {
        areas: {
          type: "GeometryCollection",
          geometries: Array(20).fill({
            type: "Polygon",
            arcs: [Array(5_000).fill(0)],
          }),
        },
      },
    }),
  ],
  [
    "reuses it for a line",
    "holds no areas",
    () => ({
      type: "Topology",
      arcs: [zigzag(5_000)],
      objects: { road: { type: "LineString", arcs: Array(100_000).fill(0) } },
    }),
  ],
  [
    "piles thousands of areas on one spot",
    "overlap or double back",
    () => ({
      type: "FeatureCollection",
      features: Array(10_000).fill({ geometry: TRIANGLE }),
    }),
  ],
  ["zigzags", "overlap or double back", () => polygon(zigzag(100_000))],
])("a boundary file that %s is refused", async (_, words, json) => {
  expect(await uploadLayer(json())).toMatchObject(refusal(words));
});

test("collections nested thousands deep are read", async () => {
  const nested = (shape) =>
    '{"type":"GeometryCollection","geometries":['.repeat(20_000) +
    JSON.stringify(shape) +
    "]}".repeat(20_000);
  for (const json of [
    nested(TRIANGLE),
    `{"type":"Topology","arcs":${JSON.stringify(TRIANGLE.coordinates)},"objects":{"areas":${nested({ type: "Polygon", arcs: [[0]] })}}}`,
  ])
    expect((await uploadLayer(json)).body.areas).toHaveLength(1);
});

const sheet = (rows, column, cell = "><v>1</v>") =>
  times(
    rows,
    (nth) => `<row r="${nth + 1}"><c r="${column}${nth + 1}"${cell}</c></row>`,
  ).join("");

test.each([
  ["over 2,000 columns", () => workbookOfXml(sheet(20_000, "XFD"))],
  ["over 30 million cells", () => workbookOfXml(sheet(20_000, "BXA"))],
  ["over 2 million rows", () => workbookOfXml('<row r="4000000000"></row>')],
  [
    "over 300 MB",
    () =>
      workbookOfXml(sheet(5_000, "A", ' t="s"><v>0</v>'), ["x".repeat(1e5)]),
  ],
  [
    "over 131,072 characters",
    () => workbookOfXml(sheet(2, "A", ' t="s"><v>0</v>'), ["x".repeat(2e5)]),
  ],
  [
    "over 300 times its size",
    () => zipSync({ "voters.csv": Buffer.alloc(31e6, "\n") }),
  ],
  [
    "over 2,000 files",
    () =>
      zipSync(
        Object.fromEntries(
          times(2_001, (nth) => [`${nth}.csv`, Buffer.from(ROW)]),
        ),
        { level: 0 },
      ),
  ],
  [
    "over 2 million empty rows",
    () => HEADER + (ROW + "\n".repeat(1.1e6)).repeat(2),
  ],
])("a small voter file is refused with: %s", async (words, file) => {
  const { admin } = await newCampaign();
  expect(
    await admin.upload("/imports", { name: "voters", content: file() }),
  ).toMatchObject(refusal(words));
});

test("formatting that reaches a workbook's last column costs nothing", async () => {
  const file = workbookOfXml(
    '<row r="1"><c r="A1" t="s"><v>0</v></c><c r="XFD1" s="0"/></row><row r="2"><c r="XFD2" s="0"></c></row>',
    ["name"],
  );
  expect(await readTable(file, async ({ columns }) => columns)).toEqual([
    "name",
  ]);
});

test("300,000 blank lines are read with no error built for each, and with other work done meanwhile", async () => {
  const errors = vi.spyOn(Error, "captureStackTrace");
  let turns = 0;
  let next = setImmediate(function turn() {
    turns++;
    next = setImmediate(turn);
  });
  onTestFinished(() => {
    clearImmediate(next);
    errors.mockRestore();
  });
  const numbers = [];
  await readTable(
    Buffer.from(HEADER + "\n".repeat(300_000) + ROW),
    async ({ batches }) => {
      for await (const rows of batches)
        numbers.push(...rows.map(({ number }) => number));
    },
  );
  expect(numbers).toEqual([300_002]);
  expect(turns).toBeGreaterThan(30);
  expect(errors.mock.calls.length).toBeLessThan(1_000);
});

test("a very long cell rejects its row where it is mapped, and is passed over where it is not", async () => {
  const { admin } = await newCampaign();
  const long = `"${", a".repeat(40_000)}"`;
  const report = await importVoterFile(
    admin,
    `notes,${HEADER}${long},${ROW},${ROW.replace("1 Oak St", long)}`,
  );
  expect(report).toMatchObject({
    created: 1,
    rejected: [{ row: 3, reason: '"address" is longer than 200 characters.' }],
  });
});

test("zigzag shapes are counted among a few voters, and refused among many, in a filter and in a turf", async () => {
  const { admin, addVoters, addList } = await newCampaign();
  const shapes = Array(20).fill(polygon(zigzag(2_000)));
  const count = () =>
    admin.request("POST", "/voters/count", { filters: { shapes } });
  await addVoters(10);
  expect((await count()).status).toBe(200);

  const listId = await addList(await addVoters(2_000));
  expect(await count()).toMatchObject(refusal("doubles back too many times"));
  expect(
    await admin.request("POST", "/turfs", {
      name: "Zigzag",
      listId,
      polygon: {
        type: "MultiPolygon",
        coordinates: Array(20).fill(Array(2).fill(zigzag(2_000))),
      },
    }),
  ).toMatchObject(refusal("doubles back too many times"));
});
