import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

import { donorTotals, newCampaign } from "../../testing";
import { findDonors } from "./search/find-donors";

async function withDonors(rows) {
  const campaign = await newCampaign();
  const finance = await campaign.addMember("finance");
  await finance.upload("/donors/import", {
    name: "donors.csv",
    content: `Name,Contact preference,Amount,Date\n${rows.map((row) => `${row},2026-01-05`).join("\n")}`,
  });
  const names = async (query) =>
    (
      await finance.ok("GET", `/donors?${new URLSearchParams(query)}`)
    ).donors.map(({ name }) => name);
  return { ...campaign, finance, names };
}

test("names are found through slips, accents and word order, and filters narrow them", async () => {
  const { names } = await withDonors([
    "José Fablewood,phone,100",
    "Josie Fablewood,email,300",
    "Mabel O'Mock,none,6000",
  ]);
  expect(await names({ name: "fablewood jose" })).toEqual([
    "José Fablewood",
    "Josie Fablewood",
  ]);
  expect(
    await names({ name: "fabelwood", contactPreference: "email" }),
  ).toEqual(["Josie Fablewood"]);
  expect(await names({ name: "omock" })).toEqual(["Mabel O'Mock"]);
  expect(await names({ capacityBand: "over_5k" })).toEqual(["Mabel O'Mock"]);
  expect([await names({ name: "zzyzx" }), await names({ name: "%" })]).toEqual([
    [],
    [],
  ]);
});

test("an index that followed every change answers as one that was just loaded, past a page of donors", async () => {
  const { id, server, finance, names } = await withDonors(
    Array.from(
      { length: 2_500 },
      (_, n) => `Ada${n} Fable,phone,${(n % 40) + 1}`,
    ),
  );
  const { donors, total, nextCursor } = await finance.ok("GET", "/donors");
  expect([donors.length, total, nextCursor]).toEqual([50, 2_500, 50]);
  await finance.ok("PUT", `/donors/${donors[0].id}`, { name: "Zeke Riddle" });
  await finance.ok("POST", `/donors/${donors[9].id}/gifts`, {
    amount: "900",
    date: "2026-02-01",
  });
  expect(await names({ name: "riddle" })).toEqual(["Zeke Riddle"]);
  const otherProcess = { ...server.services };
  for (const filters of [{}, { name: "fable" }, { name: donors[0].name }])
    expect(await findDonors(otherProcess, id, filters)).toEqual(
      await findDonors(server.services, id, filters),
    );
});

test("the band follows giving unless set by hand, and the figures agree", async () => {
  const { finance } = await withDonors([
    "A Fable,,249.99",
    "B Fable,,250",
    "C Fable,,5000",
    "D Fable,,5000.01",
  ]);
  const bands = async () =>
    (await finance.ok("GET", "/donors")).donors.map(
      ({ capacityBand }) => capacityBand,
    );
  expect(await bands()).toEqual(["over_5k", "1k_5k", "250_1k", "under_250"]);
  await finance.ok("POST", "/donors", {
    name: "E Fable",
    capacityBand: "over_5k",
  });
  expect((await bands()).at(-1)).toBe("over_5k");
  expect(await finance.ok("GET", "/fundraising")).toMatchObject({
    donors: 5,
    donorsWhoGave: 4,
    raised: "10500.00",
    averageGift: "2625.00",
    donorsByBand: { under_250: 1, "250_1k": 1, "1k_5k": 1, over_5k: 2 },
  });
});

test("a gift entered by hand counts once when retried, and can be taken back", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok("POST", "/donors", { name: "Ada Fable" });
  const gift = {
    requestId: crypto.randomUUID(),
    amount: "$1,000.10",
    date: "2026-02-01",
  };
  await Promise.all(
    [1, 2].map(() => admin.ok("POST", `/donors/${id}/gifts`, gift)),
  );
  expect(await donorTotals(admin)).toEqual(["Ada Fable 1000.10"]);
  await admin.ok(
    "DELETE",
    `/gifts/${(await admin.ok("GET", `/donors/${id}`)).gifts[0].id}`,
  );
  expect(await donorTotals(admin)).toEqual(["Ada Fable 0.00"]);
});

test("bad or repeated details are refused by field", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok("POST", "/donors", {
    name: "Ada Fable",
    email: "ada@example.org",
    phone: "850-555-0100",
  });
  const field = async (path, body) =>
    (await admin.request("POST", path, body)).body.message.split(":")[0];
  expect([
    await field("/donors", { name: " " }),
    await field("/donors", { name: "Ben", email: "ben" }),
    await field("/donors", { name: "Ben", email: "ADA@example.org" }),
    await field("/donors", { name: "Ben", phone: "555" }),
    await field("/donors", { name: "ada fable", phone: "8505550100" }),
    await field(`/donors/${id}/gifts`, { amount: "-5", date: "2026-02-01" }),
    await field(`/donors/${id}/gifts`, { amount: "5", date: "2999-02-01" }),
  ]).toEqual(["name", "email", "email", "phone", "phone", "amount", "date"]);
});

test("a gift that is corrected and sent again, after its reply was lost, has the corrected amount", async () => {
  const { admin } = await newCampaign();
  const { id } = await admin.ok("POST", "/donors", { name: "Ada Fable" });
  const gift = { requestId: crypto.randomUUID(), date: "2026-02-01" };
  for (const amount of ["25", "250"])
    await admin.ok("POST", `/donors/${id}/gifts`, { ...gift, amount });
  expect(await donorTotals(admin)).toEqual(["Ada Fable 250.00"]);
});

test("adding a donor again after a lost reply makes one donor, with the later details", async () => {
  const { admin, transact } = await newCampaign();
  const requestId = randomUUID();
  const first = await admin.ok("POST", "/donors", {
    requestId,
    name: "Test Donr",
  });
  expect(
    await admin.ok("POST", "/donors", { requestId, name: "Test Donor" }),
  ).toEqual(first);
  expect(await transact(({ sql }) => sql("select name from donor"))).toEqual([
    { name: "Test Donor" },
  ]);
});
