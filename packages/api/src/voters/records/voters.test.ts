import { expect, test } from "vitest";

import { buildingKey } from "@field/geo/address/parse-address";

import {
  addTestAttempts,
  addTestLayer,
  inSquare,
  newCampaign,
} from "../../testing";

const countOf = async ({ admin }, filters = {}) =>
  (await admin.ok("POST", "/voters/count", { filters })).count;

test("a call logged a moment ago is already in the counts, and an undo takes it out", async () => {
  const campaign = await newCampaign();
  const [voter] = await campaign.addVoters(3);
  const filters = {
    contact: { contacted: true },
    quality: true,
    statedSupport: [5],
    lastOutcomes: ["talked"],
  };
  expect(await countOf(campaign, filters)).toBe(0);
  await addTestAttempts(campaign, [{ voter, quality: true, support: 5 }]);
  expect(await countOf(campaign, filters)).toBe(1);
  await campaign.transact(async (scope) => {
    await scope.sql("update attempt set stands = false");
    scope.touchVoters([voter.ordinal]);
  });
  expect(await countOf(campaign, filters)).toBe(0);
});

test("changes are not missed when the log has been pruned", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters(2);
  expect(await countOf(campaign)).toBe(2);
  await campaign.addVoters(3);
  await campaign.transact(({ sql }) => sql("delete from voter_change"));
  await campaign.addVoters(1);
  expect(await countOf(campaign)).toBe(6);
});

test("counts asked for during writes each include the asker's own write", async () => {
  const campaign = await newCampaign();
  const seen = await Promise.all(
    Array.from({ length: 20 }, async (_, at) => {
      await campaign.addVoters(
        Array.from({ length: 9 }, () => ({ precinct: String(at) })),
      );
      return countOf(campaign, { precincts: [String(at)] });
    }),
  );
  expect(new Set(seen)).toEqual(new Set([9]));
});

test("a voter grows a year older on their birthday, and with a year only on New Year's Day", async () => {
  const campaign = await newCampaign();
  await campaign.addVoters([
    { dob: "2000-06-15", birthYear: 2000 },
    { birthYear: 2000 },
    {},
  ]);
  campaign.server.setClock("2030-06-14T18:00Z");
  expect(await countOf(campaign, { age: { min: 30 } })).toBe(1);
  campaign.server.setClock("2030-06-15T18:00Z");
  expect(await countOf(campaign, { age: { min: 30 } })).toBe(2);
});

test("a misspelt filter is refused rather than ignored", async () => {
  const { admin } = await newCampaign();
  const { status, body } = await admin.request("POST", "/voters/count", {
    filters: { party: ["Green"] },
  });
  expect([status, body.message]).toEqual([
    400,
    expect.stringContaining("party"),
  ]);
});

test("three voters at two spellings of one address are one dot, and 412 and 412 1/2 are two doors", async () => {
  const { admin, addVoters } = await newCampaign();
  const addresses = [
    "12 Oak St",
    "12 Oak St",
    "12 OAK STREET",
    "412 Oak St",
    "412 1/2 Oak St",
  ];
  await addVoters(
    addresses.map((address) => ({
      address,
      buildingKey: buildingKey(address),
    })),
  );
  const view = { bounds: [-88, 30, -86, 31] };
  const { households } = await admin.trpc.voters.households.query(view);
  expect(households.map(({ ordinals }) => ordinals.length)).toEqual([3, 1, 1]);
  expect((await admin.trpc.voters.summary.query({})).doors).toBe(3);
  expect(
    (await admin.trpc.voters.search.query({ ordinals: households[0].ordinals }))
      .total,
  ).toBe(3);
  expect(
    await admin.trpc.voters.households.query({ ...view, limit: 2 }),
  ).toEqual({ households: [], tooMany: true });
  expect(
    await admin.trpc.voters.households.query({
      ...view,
      limit: 2,
      sample: true,
    }),
  ).toEqual({ households: households.slice(0, 2), tooMany: true });
});

test("a door counts only while someone behind it has yet to vote, as in a turf", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([
    { buildingKey: buildingKey("12 Oak St"), alreadyVoted: true },
    { buildingKey: buildingKey("14 Oak St"), alreadyVoted: true },
    { buildingKey: buildingKey("14 Oak St") },
  ]);
  expect(await admin.trpc.voters.summary.query({})).toMatchObject({
    count: 3,
    doors: 1,
  });
});

test("callable numbers count a shared number once, and leave out blocked, wrong and dead ones", async () => {
  const campaign = await newCampaign();
  const [shared, wrong, spare, dead, voted] = [1, 2, 3, 4, 5].map(
    (last) => `+1850555010${last}`,
  );
  const voters = await campaign.addVoters([
    { phone: wrong, sparePhones: [spare] },
    { phone: dead },
    { phone: dead },
    { phone: shared },
    { phone: shared },
    { phone: voted, alreadyVoted: true },
    { phone: null },
  ]);
  const { trpc } = campaign.admin;
  const callable = async () =>
    (await trpc.voters.summary.query({})).callableNumbers;
  expect(await callable()).toBe(3);
  await addTestAttempts(campaign, [
    { voter: voters[0], outcome: "wrong_number", phoneDialled: wrong },
    { voter: voters[1], outcome: "disconnected", phoneDialled: dead },
  ]);
  expect(await callable()).toBe(2);
  await trpc.doNotCall.add.mutate({ phone: spare });
  expect(await callable()).toBe(1);
  await trpc.doNotCall.remove.mutate({ phone: spare });
  expect(await callable()).toBe(2);
});

test("search finds the start of any word of a name or address, without accents, or a phone's last digits", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([
    {
      firstName: "José",
      lastName: "O'Example-Peña",
      address: "12 Oak St",
      phone: "+18505550142",
    },
    { firstName: "Josie", lastName: "Sample", address: "9 Elm St" },
  ]);
  const found = async (text) =>
    (await admin.trpc.voters.search.query({ text })).voters.map(
      ({ firstName }) => firstName,
    );
  expect(await found("jos")).toEqual(["José", "Josie"]);
  for (const text of [
    "JOSE pena",
    "oexample",
    "12 oak",
    "0142",
    "(850) 555-0142",
  ])
    expect(await found(text)).toEqual(["José"]);
  expect(await found("ample")).toEqual([]);
});

test("each shading metric is worked out from the matching voters of each area", async () => {
  const campaign = await newCampaign();
  const [voter] = await campaign.addVoters(
    [
      { party: "Green", supportScore: 80 },
      { party: "Green", supportScore: 41 },
      { party: "Green" },
      { party: "Other", supportScore: 0 },
    ].map((fields) => ({ ...fields, ...inSquare(0) })),
  );
  await addTestAttempts(campaign, [{ voter, quality: true }]);
  const { id, areas } = await addTestLayer(campaign, [
    { name: "1" },
    { name: "2" },
  ]);
  const shade = async (metric) => {
    const filters = { parties: ["Green"], areaIds: [areas[1].id] };
    const { values } = await campaign.admin.trpc.voters.shading.query({
      layerId: id,
      metric,
      filters,
    });
    return areas.map((area) => values[area.id]);
  };
  expect(
    await Promise.all(
      ["matching", "share", "support", "coverage", "quality"].map(shade),
    ),
  ).toEqual([
    [3, 0],
    [0.75, null],
    [60.5, null],
    [0.3333, null],
    [1, 0],
  ]);
});
