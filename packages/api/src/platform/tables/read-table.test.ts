import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { describe, expect, it } from "vitest";

import { readTable } from "./read-table";

const read = (file: string | Uint8Array) =>
  readTable(
    typeof file === "string" ? Buffer.from(file) : file,
    async (table) => {
      const rows = [];
      for await (const batch of table.batches) rows.push(...batch);
      return { ...table, rows, cells: rows.map(({ cells }) => cells) };
    },
  );

const zip = (files: Record<string, string>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, Buffer.from(text)]),
    ),
  );

describe("readTable", () => {
  it("numbers rows as a spreadsheet does, past a title, empty rows and a cell of two lines", async () => {
    const table = await read(
      'Voters, 2026;;\r\n\r\nname;note;zip\n;;\nAna;"two\nlines";32570\rBen;;32571',
    );
    expect(table.columns).toEqual(["name", "note", "zip"]);
    expect(table.rows.map(({ number }) => number)).toEqual([5, 6]);
    expect(table.cells[0]).toEqual(["Ana", "two lines", "32570"]);
  });

  it("obeys a SEP= line and does not count it", async () => {
    expect((await read("SEP=|\nname|zip\nLee, Ana|32570")).rows).toEqual([
      { number: 2, cells: ["Lee, Ana", "32570"] },
    ]);
  });

  it("keeps the first row of a file without a header", async () => {
    const table = await read("(850) 555-0101\n8505550102\n");
    expect(table).toMatchObject({
      hasHeader: false,
      columns: ["Column 1"],
      cells: [["(850) 555-0101"], ["8505550102"]],
    });
  });

  it("takes a year above Y and N as a header", async () => {
    expect((await read("name,2024,name\nAna,Y,x")).columns).toEqual([
      "name",
      "2024",
      "name (column 3)",
    ]);
  });

  it.each(["utf-8", "utf-16le", "utf-16be", "windows-1252"])(
    "reads an accent far down a %s file",
    async (encoding) => {
      const { cells } = await read(
        iconv.encode(
          `name,zip\n${"Ana,32570\n".repeat(20_000)}Peñalver-Šimek,32571`,
          encoding,
        ),
      );
      expect([cells.length, cells.at(-1)]).toEqual([
        20_001,
        ["Peñalver-Šimek", "32571"],
      ]);
    },
  );

  it("undoes a word processor's punctuation and a spreadsheet's text marks", async () => {
    expect(
      (await read('name,zip,phone\n O’Mock–Faux\u00A0,="０２１３４",\'+1 850'))
        .cells,
    ).toEqual([["O'Mock-Faux", "02134", "+1 850"]]);
  });

  it("keeps a stray quotation mark inside its own cell", async () => {
    expect((await read('name,zip\n"Bud" Lee,32570\nAna,32571')).cells).toEqual([
      ['"Bud" Lee', "32570"],
      ["Ana", "32571"],
    ]);
  });

  it("keeps stray marks in every row of a long file, wherever its pieces end", async () => {
    const row = '"Bud" Lee,"a, ""b""\r\nc","Al "Bo""\r\n';
    const { cells } = await read(`name,note,kin\r\n${row.repeat(9_000)}`);
    expect(cells).toHaveLength(9_000);
    expect(new Set(cells.map((one) => one.join("|")))).toEqual(
      new Set(['"Bud" Lee|a, "b" c|"Al "Bo""']),
    );
  });

  it("refuses a quotation mark that would swallow the rows up to the next one", async () => {
    await expect(
      read(
        'name,home\nAna,1 Oak St\n"Bud,2 Oak St\nCy,3 Oak St\nDi,"4 Oak St, Apt 2"\nEd,5 Oak St',
      ),
    ).rejects.toThrow("Row 3 never ends");
    expect((await read('name,note\nAna,"""Yes""\nshe said"')).cells).toEqual([
      ["Ana", '"Yes" she said'],
    ]);
  });

  it("passes over a title with a comma above a narrow header", async () => {
    const table = await read(
      "Phones, from our vendor\nid,phone,score\n1,8505550101,70",
    );
    expect(table.columns).toEqual(["id", "phone", "score"]);
  });

  it("reads a zip's parts in order and leaves out its notes", async () => {
    const table = await read(
      zip({
        "part10.csv": "name,zip\nCy,32572",
        "part2.csv": "name,zip\nAna,32570\nBen,32571",
        "README.txt": "Hello",
      }),
    );
    expect(table.rows.map(({ part, number }) => `${part} ${number}`)).toEqual([
      "part2.csv 2",
      "part2.csv 3",
      "part10.csv 2",
    ]);
    expect(table.otherParts).toEqual(["README.txt"]);
  });

  it.each([
    ["", /is empty/],
    ['name,zip\nAna,32570\n"Ben,32571\nCy,32572', /Row 3 never ends/],
    [",".repeat(1e6), /Row 1 never ends/],
    ["%PDF-1.7", /is a PDF/],
    ["PK\x03\x04 cut short", /zip cannot be opened/],
    [zip({ "map.shp": "x" }), /holds no CSV/],
    ["a,".repeat(2_001), /over 2,000 columns/],
  ])("says what is wrong with bad file %#", async (file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});
