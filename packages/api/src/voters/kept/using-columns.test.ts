import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { newCampaign, newCanvass, newPhoneBank } from "../../testing";
import { addKeptFields } from "./kept-fields";
import { writeKeptRows } from "./kept-rows";

const COLUMNS = [
  { column: "Polling Place", kind: "text" },
  { column: "Turnout", kind: "number" },
  { column: "Registered", kind: "date" },
  { column: "Ward", kind: "choice" },
];

const keep = ({ transact }, voters, cellsOf) =>
  transact(async (scope) => {
    await addKeptFields(scope, COLUMNS);
    await writeKeptRows(
      scope,
      voters.map(({ ordinal }, n) => [ordinal, cellsOf(n)]),
    );
  });

test("a chip offers round ranges or the commonest values, and finds the rest by search", async () => {
  const campaign = await newCampaign();
  await keep(campaign, await campaign.addVoters(201), (n) => [
    `Hall ${n}`,
    `${n / 2}`,
    `${2022 + (n % 3)}-05-01`,
    `${n % 12}`,
  ]);
  const { summary, count } = campaign.admin.trpc.voters;
  const chip = async (key, more) =>
    (
      await summary.query({ openChip: `fields:${key}`, ...more })
    ).options.fields.find((field) => field.key === key);

  expect((await chip("turnout")).bands).toEqual([
    ...range(0, 80, 20).map((min) => ({
      value: { min, max: min + 19.9 },
      count: 40,
    })),
    { value: { min: 80, max: 100 }, count: 41 },
    { value: null, count: 0 },
  ]);
  expect((await chip("registered")).bands[2]).toEqual({
    value: { min: "2024-01-01", max: "2024-12-31" },
    count: 67,
  });
  expect((await chip("polling_place")).more).toBe(101);
  expect(
    (await chip("polling_place", { optionSearch: "hall 200" })).values,
  ).toEqual([
    { value: "Hall 200", count: 1 },
    { value: null, count: 0 },
  ]);
  expect(
    (await count.query({ filters: { fields: { ward: { min: 9 } } } })).count,
  ).toBe(48);

  for (const fields of [
    { nope: { values: ["1"] } },
    { turnout: { min: "high" } },
    { registered: { max: 2020 } },
    { ward: { value: "1" } },
  ])
    expect(
      (
        await campaign.admin.request("POST", "/voters/count", {
          filters: { fields },
        })
      ).status,
    ).toBe(400);
});

test("a volunteer gets a column only if the script names it or an admin shows it", async () => {
  const bank = await newPhoneBank(1);
  const { campaign, scriptId } = bank;
  const turf = await newCanvass(campaign, 1, scriptId);
  await keep(campaign, [...bank.voters, ...turf.voters], () => [
    "Town Hall",
    "88",
    "2020-05-01",
    "4",
  ]);
  const caller = await bank.addCaller();
  const expectCards = async (kept) => {
    const { calls } = await caller.claim();
    const { stops } = await turf.volunteer.trpc.turfs.packet.query({
      id: turf.id,
    });
    for (const { voters } of [calls[0], stops[0].doors[0]])
      expect(
        voters[0].kept?.map(({ value, isShown }) => [value, isShown]),
      ).toEqual(kept);
  };
  await expectCards(undefined);

  const { scripts, fields } = campaign.admin.trpc;
  await scripts.update.mutate({
    id: scriptId,
    title: "Vote",
    body: "Hello",
    closing: "You vote at {Polling place}.",
    questions: [],
  });
  await fields.show.mutate({ key: "ward", isShown: true });
  await expectCards([
    ["Town Hall", false],
    ["4", true],
  ]);
  await fields.show.mutate({ key: "ward", isShown: false });
  await expectCards([["Town Hall", false]]);
});

test("a list's export has kept columns and tags, each tag in one spelling", async () => {
  const campaign = await newCampaign();
  const voters = await campaign.addVoters(2);
  await keep(campaign, voters, (n) =>
    n ? [] : ["=Hall", "-2.5", "2020-05-01", "04"],
  );
  const listId = await campaign.addList(voters);
  const { tags } = campaign.admin.trpc;
  await tags.add.mutate({ tag: "Yard sign", voterId: voters[0].id });
  expect(await tags.add.mutate({ tag: " yard SIGN", listId })).toEqual({
    tag: "Yard sign",
    changed: 1,
  });
  expect((await tags.list.query()).tags).toEqual([
    { tag: "Yard sign", count: 2 },
  ]);

  const lines = (await campaign.admin.ok("GET", `/lists/${listId}/export`))
    .trim()
    .split("\r\n");
  expect(lines.map((line) => line.split(",").slice(-5).join())).toEqual([
    "Polling Place,Turnout,Registered,Ward,Campaign tags",
    "'=Hall,-2.5,2020-05-01,04,Yard sign",
    ",,,,Yard sign",
  ]);
  await tags.remove.mutate({ tag: "Yard sign", listId });
  expect((await tags.list.query()).tags).toEqual([]);
});
