import { expect, test } from "vitest";

import { donorTotals, newCampaign } from "../../testing";

const HOURS = { start: "2026-03-02T19:00:00Z", end: "2026-03-02T21:00:00Z" };
const DONORS = `Name,Phone,Contact preference,Amount,Date
Ada Fable,850-555-0101,phone,100,2026-01-05
Ben Fable,850-555-0102,email,900,2026-01-05
Cal Blocked,850-555-0103,phone,50,2026-01-05
Dee Private,850-555-0104,none,50,2026-01-05
Eli Unlisted,,phone,50,2026-01-05`;

async function setUp() {
  const campaign = await newCampaign();
  const finance = await campaign.addMember("finance");
  await finance.upload("/donors/import", {
    name: "donors.csv",
    content: DONORS,
  });
  await campaign.admin.ok("POST", "/do-not-call", { phone: "8505550103" });
  const read = (id) => finance.ok("GET", `/call-blocks/${id}`);
  const create = async (from, more) =>
    read(
      (await finance.ok("POST", "/call-blocks", { ...HOURS, from, ...more }))
        .id,
    );
  const log = (block, at, body) =>
    finance.request(
      "PUT",
      `/call-blocks/${block.id}/calls/${block.prospects[at].id}`,
      body,
    );
  return { ...campaign, finance, read, create, log };
}

const namesIn = ({ prospects }) => prospects.map(({ name }) => name);

test("a block from a search has the largest donors first, and nobody who may not be called", async () => {
  const { create, log } = await setUp();
  const block = await create({ search: {} });
  expect(namesIn(block)).toEqual(["Ben Fable", "Ada Fable"]);
  await log(block, 0, { outcome: "declined" });
  expect(namesIn(await create({ search: {} }, { size: 1 }))).toEqual([
    "Ada Fable",
  ]);
});

test("a list's voters link to matching donors or become prospects, once", async () => {
  const { finance, addVoters, addList, create } = await setUp();
  const voter = (name, line) => ({
    firstName: name.split(" ")[0],
    lastName: name.split(" ")[1],
    phone: line && `+1850555${line}`,
  });
  const listId = await addList(
    await addVoters([
      voter("Nia Newcomer", "0105"),
      voter("ADA FABLE", "0101"),
      voter("Kit Blocked", "0103"),
      voter("Dee Private", "0104"),
      voter("Lou Unlisted", null),
    ]),
  );
  const block = await create({ listId });
  expect(namesIn(block)).toEqual(["Ada Fable", "Nia Newcomer"]);
  await finance.ok("PUT", `/donors/${block.prospects[1].id}`, {
    name: "Nia Married",
    contactPreference: "none",
  });
  expect(namesIn(await create({ listId }))).toEqual(["Ada Fable"]);
  expect(await donorTotals(finance)).toHaveLength(6);
});

test("a donor who wants no contact is not called under their name on the voter file", async () => {
  const { addVoters, addList, create } = await setUp();
  const listId = await addList(
    await addVoters([
      { firstName: "Deirdre", lastName: "Private", phone: "+18505550104" },
      { firstName: "Nia", lastName: "Newcomer", phone: "+18505550105" },
    ]),
  );
  expect(namesIn(await create({ listId }))).toEqual(["Nia Newcomer"]);
});

test("totals follow a corrected call, and a pledge is not a gift", async () => {
  const { finance, create, log } = await setUp();
  const block = await create({ search: {} });
  const callId = crypto.randomUUID();
  await log(block, 0, { callId, outcome: "pledged", pledge: "100" });
  await log(block, 0, { callId, outcome: "callback", pledge: "100" });
  expect((await log(block, 1, { outcome: "pledged" })).body.message).toMatch(
    /^pledge:/,
  );
  const { totals } = (
    await log(block, 1, { outcome: "pledged", pledge: "250.50" })
  ).body;
  expect(totals).toEqual({
    prospects: 2,
    called: 2,
    pledged: "250.50",
    outcomes: { no_answer: 0, pledged: 1, declined: 0, callback: 1 },
  });
  expect((await finance.ok("GET", "/call-blocks")).blocks).toMatchObject([
    { totals },
  ]);
  expect(
    await finance.ok("GET", `/donors/${block.prospects[1].id}`),
  ).toMatchObject({ totalGiven: "100.00", calls: [{ pledge: "250.50" }] });
});

test("a number blocked after the block was made drops out of it", async () => {
  const { admin, create, read } = await setUp();
  const { id } = await create({ search: {} });
  await admin.ok("POST", "/do-not-call", { phone: "8505550102" });
  expect(namesIn(await read(id))).toEqual(["Ada Fable"]);
});

test("a block with nobody to call or no length, and a result for a stranger, are refused", async () => {
  const { finance, create } = await setUp();
  await expect(
    create({ search: { contactPreference: "none" } }),
  ).rejects.toThrow(/Nobody here can be called/);
  await expect(create({ search: {} }, { end: HOURS.start })).rejects.toThrow(
    /after the start/,
  );
  const [{ id }, stranger] = [
    await create({ search: {} }),
    await finance.ok("POST", "/donors", { name: "Zoe Mock" }),
  ];
  expect(
    (
      await finance.request("PUT", `/call-blocks/${id}/calls/${stranger.id}`, {
        outcome: "declined",
      })
    ).status,
  ).toBe(404);
});

test("someone who has not seen a colleague's pledge does not erase it", async () => {
  const { create, log, read } = await setUp();
  const block = await create({ search: {} });
  const pledge = { outcome: "pledged", pledge: "1,000", isFirst: true };
  await log(block, 0, pledge);
  expect((await log(block, 0, pledge)).status).toBe(200);
  expect(await log(block, 0, { ...pledge, pledge: "5" })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining("pledge") },
  });
  expect((await read(block.id)).totals.pledged).toBe("1000.00");
});

test("a pledge outlasts a later call, and both calls show, once", async () => {
  const { finance, create, log, read } = await setUp();
  const block = await create({ search: {} });
  await log(block, 0, { outcome: "pledged", pledge: "250" });
  for (let sent = 0; sent < 2; sent++)
    await log(block, 0, { outcome: "no_answer" });
  expect(await read(block.id)).toMatchObject({
    totals: { called: 1, pledged: "250.00", outcomes: { pledged: 1 } },
    prospects: [{ outcome: "no_answer", pledge: "250.00" }, {}],
  });
  const { calls } = await finance.ok("GET", `/donors/${block.prospects[0].id}`);
  expect(calls.map(({ outcome }) => outcome)).toEqual(["no_answer", "pledged"]);

  await log(block, 0, { outcome: "pledged", pledge: "300" });
  expect((await finance.ok("GET", "/fundraising")).callTime).toEqual({
    calls: 3,
    pledges: 1,
    pledged: "300.00",
  });
});

test("a call-back comes first once it is due, in its block and in new ones, until it is made", async () => {
  const { finance, create, log, read } = await setUp();
  const block = await create({ search: {} });
  const due = async () => (await finance.ok("GET", "/call-blocks")).due;
  await log(block, 1, { outcome: "callback" });
  expect([await due(), namesIn(await read(block.id))]).toEqual([
    [],
    ["Ben Fable", "Ada Fable"],
  ]);

  await log(block, 1, { outcome: "callback", callbackAt: HOURS.end });
  expect(await due()).toMatchObject([{ name: "Ada Fable", blockId: block.id }]);
  const next = await create({ search: {} });
  for (const each of [await read(block.id), next])
    expect(namesIn(each)).toEqual(["Ada Fable", "Ben Fable"]);

  await log(next, 0, { outcome: "declined" });
  expect(await due()).toEqual([]);
});
