import { expect, test } from "vitest";

import {
  actBlueNotice,
  connectWebhooks,
  donorTotals,
  newCampaign,
} from "../../../testing";

const upload = async (admin, content) =>
  (await admin.upload("/donors/import", { name: "donors.csv", content })).body;

test("a file adds donors and gifts, names its bad rows, and adds nothing when read again", async () => {
  const { admin } = await newCampaign();
  const content = `First Name,Last Name,E-mail,Phone,Gift Amount,Gift Date,Employer
ADA,FABLE,ada@example.org,,"$1,250.50",3/14/2026,
Ada,Fable,ada@example.org,850-555-0100,25,2026-03-15,
Ada,Fable,ada@example.org,,25,2026-03-15,
Ben,Mock,,,$0.00,,
,,nobody@example.org,,5,2026-03-15,
Eli,Mock,,,"12,50",2026-03-15,
Fay,Mock,,555,5,2026-03-15,
Gus,Mock,,,5,,
Hal,Mock,,,#N/A,2026-03-15,`;
  const report = await upload(admin, content);
  expect(report).toMatchObject({
    donorsAdded: 2,
    giftsAdded: 3,
    ignoredColumns: ["Employer"],
  });
  expect(report.rejected.rows.map(({ row }) => row)).toEqual([6, 7, 8, 9, 10]);
  expect(await upload(admin, content)).toMatchObject({
    donorsAdded: 0,
    giftsAdded: 0,
    giftsSkipped: 3,
  });
  expect(await donorTotals(admin)).toEqual([
    "Ada Fable 1300.50",
    "Ben Mock 0.00",
  ]);
});

test("ActBlue's own export does not double what its webhook brought", async () => {
  const { admin } = await newCampaign();
  await (
    await connectWebhooks(admin)
  )(actBlueNotice());
  await upload(
    admin,
    "Lineitem ID,Date,Amount,Donor First Name,Donor Last Name\n101,2026-03-02 22:05:00,25.00,Nora,Mockwell",
  );
  expect(await donorTotals(admin)).toEqual(["Nora Mockwell 25.00"]);
});

test("a file cannot lift a donor's wish for no contact", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok("POST", "/donors", {
    name: "Ada Fable",
    email: "ada@example.org",
    contactPreference: "none",
  });
  await upload(
    admin,
    "Name,Email,Phone,Contact preference\nAda Fable,ada@example.org,8505550100,phone",
  );
  expect(await admin.ok("GET", `/donors/${id}`)).toMatchObject({
    contactPreference: "none",
    phone: "+18505550100",
  });
});

test.each([
  ["Email,Amount\nada@example.org,5", /Name column/],
  ["Name,Amount\nAda Fable,5", /needs a Date column/],
  [
    "Name,Amount,Date\nAda Fable,5,02/03/2026\nBen Mock,5,25/03/2026",
    /row 3.*day first/,
  ],
])(
  "a file that could only be misread is refused whole",
  async (content, message) => {
    const { admin } = await newCampaign();
    expect((await upload(admin, content)).message).toMatch(message);
    expect(await donorTotals(admin)).toEqual([]);
  },
);

test("a spreadsheet that has since gained addresses and numbers adds those, and no gift twice", async () => {
  const { admin } = await newCampaign();
  const file = (...rows) =>
    ["Name,Email,Phone,Amount,Date", ...rows].join("\n");
  await upload(
    admin,
    file("Ada Fable,,8505550100,100,2026-03-14", "Ben Mock,,,50,2026-03-14"),
  );
  const later = file(
    "Ada Fable,ada@example.org,8505550100,100,2026-03-14",
    "Ben Mock,,8505550101,50,2026-03-14",
    "Ben Mock,,8505550101,50,2026-03-14",
  );
  expect(await upload(admin, later)).toMatchObject({ giftsAdded: 1 });
  expect(await upload(admin, later)).toMatchObject({ giftsAdded: 0 });
  const { donors } = await admin.ok("GET", "/donors");
  expect(donors.toSorted((a, b) => a.name.localeCompare(b.name))).toMatchObject(
    [
      { email: "ada@example.org", totalGiven: "100.00" },
      { phone: "+18505550101", totalGiven: "100.00" },
    ],
  );
});

test("a file's line items for another committee add neither gifts nor donors", async () => {
  const { admin } = await newCampaign();
  await admin.ok("PUT", "/integrations/actblue/entity", { entityId: "7001" });
  await upload(
    admin,
    "Lineitem ID,Recipient ID,Date,Amount,Name\n1,7001,2026-03-02,25,Ada Fable\n2,9,2026-03-02,25,Ben Mock",
  );
  expect(await donorTotals(admin)).toEqual(["Ada Fable 25.00"]);
});
