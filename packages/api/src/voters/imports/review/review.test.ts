import { text } from "node:stream/consumers";
import { zipSync } from "fflate";
import { expect, test } from "vitest";

import {
  finishedImport,
  importVoterFile,
  newCampaign,
  uploadVoterFile,
  votersOf,
} from "../../../testing";
import { getImport } from "../import-record";
import { readUpload } from "../stored-upload";

const fileWith = (header: string, ...rows: string[]) =>
  [
    `First,Last,Address,Zip,${header}`,
    ...rows.map((row, at) => `Ada,Testa,${at + 1} Oak St,32570,${row}`),
  ].join("\n");

test("every other column is kept with its likely kind, and what an admin changed holds for the next file", async () => {
  const { admin } = await newCampaign();
  const file = fileWith(
    "Turnout,Registered,Senate,Polling Place,Email,Status,General24,",
    "71.5,02/18/2020,7,Mock Hall,a@example.com,Active,Y,",
    "8,##/##/####,12,Mock Hall,b@example.com,Inactive,,",
  );
  expect((await uploadVoterFile(admin, file)).choices.kept).toEqual([
    { column: "Turnout", kind: "number" },
    { column: "Registered", kind: "date" },
    { column: "Senate", kind: "choice" },
    { column: "Polling Place", kind: "choice" },
    { column: "Email", kind: "text" },
    { column: "Status", kind: "choice" },
  ]);
  const kept = [{ column: "Senate", kind: "number" }];
  await importVoterFile(admin, file, { choices: { kept } });
  expect((await admin.ok("GET", "/fields")).fields).toMatchObject([
    { label: "Senate", kind: "number" },
  ]);
  expect((await uploadVoterFile(admin, file)).choices.kept).toEqual(kept);
});

test("Social Security and license numbers are in no review, upload, table or download, even when asked for", async () => {
  const { admin, transact } = await newCampaign();
  const SECRET = /987.?65.?432|T000|4329|7654321/;
  const review = await uploadVoterFile(
    admin,
    fileWith(
      "Tax,Card,Last4SSN,DL #,Notes",
      "987-65-4320,T000-000-00-000-0,4329,X7654321,Gave 987-65-4321 by phone",
      "987-65-4322,T000-000-00-001-0,4329,X7654321,",
      "stray,987654323,T000-000-00-002-0,4329,X7654321,Late",
    ),
  );
  const { id } = review;
  expect(review.withheld).toEqual(["Tax", "Card", "Last4SSN", "DL #"]);
  const record = await transact((scope) => getImport(scope, id));
  const upload = await text(readUpload(transact, record.fileId));
  expect(
    JSON.stringify([review, record, upload]).replace(/[\da-f-]{36,}/g, ""),
  ).not.toMatch(SECRET);

  const run = (settings) =>
    admin.request("POST", `/imports/${id}/run`, settings);
  expect(
    await run({ mapping: { ...review.mapping, externalId: ["Tax"] } }),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("never stored") },
  });
  await run({
    choices: {
      kept: ["Tax", "Notes"].map((column) => ({ column, kind: "text" })),
    },
  });
  expect(await finishedImport(admin, id)).toMatchObject({
    created: 2,
    rejected: [{ row: 4 }],
  });
  expect((await admin.ok("GET", "/fields")).fields).toMatchObject([
    { label: "Notes" },
  ]);
  const stored = await transact(({ sql, campaignId }) =>
    sql("select cells from kept_row where campaign_id = $1", [campaignId]),
  );
  expect(JSON.stringify(stored)).toContain("by phone");
  expect(
    JSON.stringify([stored, await admin.ok("GET", `/imports/${id}/rejected`)]),
  ).not.toMatch(SECRET);
});

test.each([
  ["Notes", "Gave 987-65-4321 by phone"],
  ["Driver ID", "7654321"],
  ["Last 4 SS", "4321"],
])(
  "a number under %s is taken out of the waiting upload",
  async (header, cell) => {
    const { admin, transact } = await newCampaign();
    const { id } = await uploadVoterFile(admin, fileWith(header, cell));
    const { fileId } = await transact((scope) => getImport(scope, id));
    expect(await text(readUpload(transact, fileId))).not.toContain("4321");
  },
);

const withLateNote = (note: string) =>
  Buffer.from(fileWith("Notes", ...Array(13_000).fill("Kind"), `Gave ${note}`));

test.each([
  ["text", () => withLateNote("987-65-4321")],
  ["text with long dashes", () => withLateNote("987–65–4321")],
  [
    "UTF-16",
    () => Buffer.from(`\uFEFF${withLateNote("987 65 4321")}`, "utf16le"),
  ],
  ["a zip", () => zipSync({ "voters.csv": withLateNote("987-65-4321") })],
  [
    "a zip's other table",
    () =>
      zipSync({
        "voters.csv": withLateNote(""),
        "staff.csv": Buffer.from("name,tax\nAda,987-65-4321"),
      }),
  ],
])(
  "a Social Security number past the first rows of %s is not stored",
  async (_, file) => {
    const { admin, transact } = await newCampaign();
    const { id } = await uploadVoterFile(admin, file());
    const { fileId, outline } = await transact((scope) => getImport(scope, id));
    expect(outline.sampleIsWhole).toBe(false);
    const lines = (await text(readUpload(transact, fileId))).trim().split("\n");
    expect(lines.at(-1)).toBe("Ada,Testa,13001 Oak St,32570,Gave");
  },
);

test("a number with an exponent is no date, and an id that it rounds is rejected whatever its source", async () => {
  const campaign = await newCampaign();
  const report = await importVoterFile(
    campaign.admin,
    fileWith(
      "stateId,Congressional,Income",
      "1.2E+01,1.2E+01,5.2E+04",
      "1.23457E+11,1.2E+01,6E+04",
    ),
  );
  expect(report.rejected).toMatchObject([
    { row: 3, reason: expect.stringContaining("shortened the id") },
  ]);
  expect(await votersOf(campaign)).toMatchObject([{ stateId: "12" }]);
  expect((await campaign.admin.ok("GET", "/fields")).fields).toMatchObject([
    { kind: "choice" },
    { kind: "number" },
  ]);
});

test("whole numbers with a point and a spreadsheet's day numbers are read as they were meant", async () => {
  const campaign = await newCampaign();
  await importVoterFile(
    campaign.admin,
    "First,Last,House No,Street,Apt,Zip,Reg Date\nAda,Testa,412.0,Oak St,2.0,32570,43879",
  );
  expect(await votersOf(campaign)).toMatchObject([
    { address: "412 Oak St", unit: "2" },
  ]);
  expect((await campaign.admin.ok("GET", "/fields")).fields).toMatchObject([
    { kind: "date" },
  ]);
});

test("a likely phone or score column that is not mapped, and a language that is not known, are pointed out", async () => {
  const { admin } = await newCampaign();
  const { id, mapping, warnings } = await uploadVoterFile(
    admin,
    fileWith("Reach At,Dem Model Score,Language", "(850) 555-0101,71,Martian"),
  );
  expect(warnings).toEqual([
    expect.stringMatching(/"Reach At".*phone/),
    expect.stringMatching(/"Dem Model Score".*score/),
    expect.stringContaining('"Martian"'),
  ]);
  const mended = await admin.ok("POST", `/imports/${id}/review`, {
    mapping: {
      ...mapping,
      phone: "Reach At",
      supportScore: "Dem Model Score",
      language: [],
    },
  });
  expect(mended.warnings).toEqual([]);
});

test("a file whose addresses mostly lack a house number waits for their column, or for a word that it has none", async () => {
  const { admin } = await newCampaign();
  const file =
    "First,Last,Hausnr,Street Name,Zip\nAda,Testa,412,5th Ave,32570\nBen,Testa,9,Oak St,32570";
  const { id, mapping } = await uploadVoterFile(admin, file);
  expect(await admin.request("POST", `/imports/${id}/run`, {})).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining("no house number") },
  });
  for (const settings of [
    { mapping: { ...mapping, address: ["Hausnr", "Street Name"] } },
    { choices: { houseNumbers: "none" } },
  ])
    expect(
      await importVoterFile((await newCampaign()).admin, file, settings),
    ).toMatchObject({ created: 2 });
});
