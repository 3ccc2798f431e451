import { stringify } from "csv-stringify/sync";
import { format } from "date-fns/format";
import fc from "fast-check";
import { zipSync } from "fflate";
import iconv from "iconv-lite";
import { expect, it } from "vitest";

import { importVoterFile, newCampaign, votersOf } from "../../testing";

const HEADER = [
  "External ID",
  "First Name",
  "Last Name",
  "DOB",
  "Gender",
  "Party",
  "Address",
  "Unit",
  "City",
  "ZIP",
  "Phone",
];
const PEOPLE = [
  [
    "101",
    "José",
    "Peñalver",
    new Date(1980, 2, 4),
    "M",
    "Dem",
    "12B NW 5th St",
    "Apt 4B",
    "Allston",
    "02134",
    "(617) 555-0101",
  ],
  [
    "102",
    "Jo Ellen",
    "O'Mockley-Faux",
    new Date(1951, 11, 25),
    "Female",
    "Republican",
    "412 1/2 McSample Ave",
    "",
    "Milton",
    "32570",
    "",
  ],
  [
    "103",
    "Zoë",
    "Fibwell, Sr",
    new Date(2003, 0, 31),
    "X",
    "No Party",
    "9 St Mary's Rd",
    "#2",
    "Pace",
    "32571",
    "850-555-0103",
  ],
];

const spelling = fc.record({
  delimiter: fc.constantFrom(",", "\t", "|", ";"),
  lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
  encoding: fc.constantFrom("utf-8", "utf-16le", "utf-16be", "windows-1252"),
  addBOM: fc.boolean(),
  quoted: fc.boolean(),
  zipped: fc.boolean(),
  letterCase: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
  date: fc.constantFrom(
    "yyyy-MM-dd",
    "M/d/yyyy",
    "dd/MM/yyyy",
    "d.M.yy",
    "yyyyMMdd",
    "MMddyyyy",
    "MMMM do, yyyy",
    "dd-MMM-yy",
    "yyyy/M/d",
    "yyyy-MM-dd'T'HH:mm:ss",
    "M/d/yyyy h:mm a",
  ),
  above: fc.constantFrom("nothing", "title", "separator"),
  emptyRows: fc.boolean(),
  lostZeros: fc.boolean(),
});
type Spelling =
  typeof spelling extends fc.Arbitrary<infer Value> ? Value : never;

function write(how: Spelling): Uint8Array {
  const rows = [HEADER, ...PEOPLE].flatMap((row) => {
    const cells = row.map((cell) =>
      (cell instanceof Date
        ? format(cell, how.date)
        : cell.replace(/^0/, how.lostZeros ? "" : "0"))[how.letterCase](),
    );
    return how.emptyRows ? [cells, cells.map(() => "")] : [cells];
  });
  const above = {
    nothing: "",
    title: `Voters, all of them${how.lineEnd}`,
    separator: `SEP=${how.delimiter}${how.lineEnd}`,
  }[how.above];
  const text =
    above +
    stringify(rows, {
      delimiter: how.delimiter,
      record_delimiter: how.lineEnd,
      quoted: how.quoted,
    });
  const bytes = iconv.encode(text, how.encoding, { addBOM: how.addBOM });
  return how.zipped ? zipSync({ "voters.csv": bytes }) : bytes;
}

async function votersFrom(file: Uint8Array) {
  const campaign = await newCampaign();
  await importVoterFile(campaign.admin, file);
  return (await votersOf(campaign)).map(
    ({ id: _id, campaignId: _campaign, ...voter }) => voter,
  );
}

it("gives the same voters whatever the separator, encoding, line ends, letter case and date spelling", async () => {
  const clean = await votersFrom(
    Buffer.from(
      stringify([HEADER, ...PEOPLE], {
        cast: { date: (date) => format(date, "yyyy-MM-dd") },
      }),
    ),
  );
  expect(clean.map(({ dob }) => dob)).toEqual([
    "1980-03-04",
    "1951-12-25",
    "2003-01-31",
  ]);
  await fc.assert(
    fc.asyncProperty(spelling, async (how) => {
      expect(await votersFrom(write(how))).toEqual(clean);
    }),
    { seed: 6, numRuns: 30 },
  );
});
