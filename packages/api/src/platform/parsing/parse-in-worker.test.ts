import { zipSync } from "fflate";
import { expect, onTestFinished, test } from "vitest";

import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { readStreetFile } from "@field/geo/streets/read-street-file";

import { workbook } from "../../testing";
import { readTable } from "../tables/read-table";
import { parseInWorker } from "./parse-in-worker";
import { PARSE_LIMITS } from "./parse-limits";

async function collect(batches) {
  const all = [];
  for await (const batch of batches) all.push(batch);
  return all;
}

const ROWS = Array.from({ length: 20_000 }, (_, n) => [`Tést "${n}"`, n]);
const LARGE = workbook([["Name", "Number"], ...ROWS]);

test("a worker gives exactly what the reader gives in this process", async () => {
  const { county, edges } = await readStreetFile(townStreetFile());
  const { batches, summary } = parseInWorker("streets", townStreetFile());
  expect((await collect(batches)).flat()).toEqual(edges);
  expect(await summary).toEqual(county);
});

test("a large workbook arrives whole and in order, in several batches", async () => {
  const batches = await readTable(LARGE, (table) => collect(table.batches));
  expect(batches.length).toBeGreaterThan(2);
  expect(batches.flat().map(({ cells }) => cells)).toEqual(
    ROWS.map((row) => row.map(String)),
  );
});

test("a fault in the file is a plain refusal, whichever part is awaited", async () => {
  const refusal = { code: "BAD_REQUEST", message: "This file is empty." };
  const { batches, summary } = parseInWorker("boundaries", new Uint8Array());
  await expect(collect(batches)).rejects.toMatchObject(refusal);
  await expect(summary).rejects.toMatchObject(refusal);
  await expect(
    readTable(
      zipSync({ "xl/workbook.xml": Buffer.from("<") }),
      async () => null,
    ),
  ).rejects.toMatchObject({
    code: "BAD_REQUEST",
    message: expect.stringContaining("This workbook cannot be opened."),
  });
});

test("more files than workers all finish, though some readers stop early", async () => {
  const columns = await Promise.all(
    [1, 2, 3, 4, 5].map(() => readTable(LARGE, async (table) => table.columns)),
  );
  expect(columns).toEqual(Array(5).fill(["Name", "Number"]));
});

test.each([
  [{ memoryBytes: 1 }, "of memory to read"],
  [{ seconds: 0 }, "minutes to read"],
])(
  "a worker that passes %o is ended, and the next file is read",
  async (lowered, words) => {
    const read = () => parseInWorker("streets", townStreetFile()).summary;
    const county = await read();
    const usual = { ...PARSE_LIMITS };
    onTestFinished(() => void Object.assign(PARSE_LIMITS, usual));
    Object.assign(PARSE_LIMITS, lowered);
    const slow = Buffer.from(`<kml>${"<Placemark/>".repeat(2e6)}</kml>`);
    await expect(
      collect(parseInWorker("boundaries", slow).batches),
    ).rejects.toMatchObject({
      code: "BAD_REQUEST",
      message: expect.stringContaining(words),
    });
    Object.assign(PARSE_LIMITS, usual);
    expect(await read()).toEqual(county);
  },
);
