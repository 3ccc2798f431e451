import { stringify } from "csv-stringify/sync";
import fc from "fast-check";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { expect, test } from "vitest";

import { awkwardText, damagedBytes, runs } from "@field/rules/testing/fuzz";

import { workbookOfXml } from "../../testing";
import { readTable } from "./read-table";

const read = (file) =>
  readTable(file, async ({ columns, batches }) => {
    const rows = [];
    for await (const batch of batches) rows.push(...batch);
    return [columns, ...rows.map(({ cells }) => cells)];
  });

async function* inChunks(bytes, size) {
  for (let at = 0; at < bytes.length; at += size)
    yield bytes.subarray(at, at + size);
}

test("a table reads back the same however it is saved and however its bytes arrive", async () => {
  const cell = fc.stringMatching(/^[a-zñé]([a-z0-9ñé,;|"] ?){0,6}[a-zñ]$/);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }),
      fc.record({
        delimiter: fc.constantFrom(",", "\t", "|", ";"),
        record_delimiter: fc.constantFrom("\n", "\r\n", "\r"),
        quoted: fc.boolean(),
        eof: fc.boolean(),
      }),
      fc.constantFrom("utf-8", "utf-16le", "utf-16be", "windows-1252"),
      fc.boolean(),
      fc.integer({ min: 1, max: 300 }),
      async (rows, style, encoding, addBOM, chunkBytes) => {
        const table = [["name", "home", "note"], ...rows];
        const bytes = iconv.encode(stringify(table, { ...style }), encoding, {
          addBOM,
        });
        expect(await read(inChunks(bytes, chunkBytes))).toEqual(table);
      },
    ),
    runs(200),
  );
});

const CSV = Buffer.from('name,zip\n"Lee, Ana",32570\nBen,32571\n');
const SHEET = Buffer.from(
  '<row r="1"><c r="A1" t="s"><v>0</v></c></row><row r="2"><c r="A2" t="inlineStr"><is><t>Ana</t></is></c><c r="B2"><v>7</v></c></row>',
);

test.each([
  [
    "text",
    awkwardText("\n", "\r", ",", '"', "sep=", "name", "Column 2", "\0").map(
      (text) => Buffer.from(text),
    ),
  ],
  [
    "separator line",
    awkwardText("\n").map((text) => Buffer.from(`sep=${text}\na,b\nc,d`)),
  ],
  ["UTF-16", damagedBytes(iconv.encode(CSV.toString(), "utf-16le"))],
  [
    "zip",
    damagedBytes(
      zipSync({ "a.csv": CSV, "b.csv": CSV }, { mtime: "2026-01-01" }),
    ),
  ],
  [
    "workbook",
    damagedBytes(SHEET).map((xml) =>
      workbookOfXml(Buffer.from(xml).toString(), ["name"]),
    ),
  ],
  ["workbook's zip", damagedBytes(workbookOfXml(SHEET.toString(), ["name"]))],
])(
  "any %s gives distinct columns and cells that can be stored, or says what is wrong",
  async (_, files) => {
    await fc.assert(
      fc.asyncProperty(files, (file) =>
        read(file).then(
          (table) => {
            expect(new Set(table[0]).size).toBe(table[0].length);
            expect(table.join()).not.toMatch(/[\p{Cc}\p{Cs}]/u);
          },
          (error) => {
            if (error.code !== "BAD_REQUEST") throw error;
          },
        ),
      ),
      runs(100),
    );
  },
);
