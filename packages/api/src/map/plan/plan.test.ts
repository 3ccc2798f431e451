import { expect, test } from "vitest";

import {
  addTestAttempts,
  addTestLayer,
  importVoterFile,
  inSquare,
  newCampaign,
} from "../../testing";
import { setBallots } from "../../voters";

/** Four voters in the first area, two in the second, and two in neither. */
async function race() {
  const campaign = await newCampaign();
  const { admin, server } = campaign;
  server.setClock("2030-10-26T18:00Z");
  const voters = await campaign.addVoters(
    [0, 0, 0, 0, 1, 1, 5, 5].map((square, at) => ({
      ...inSquare(square),
      voteHistoryCount: square === 1 ? 5 : 1,
      district: at % 2 ? "Odd" : "Even",
    })),
  );
  const layer = await addTestLayer(campaign, [{ name: "1" }, { name: "=2" }]);
  const addElection = async (date) =>
    (await admin.ok("POST", "/elections", { name: date, date })).id;
  const vote = (electionId, places) =>
    campaign.transact((scope) =>
      setBallots(
        scope,
        electionId,
        places.map((at) => [voters[at].ordinal, "accepted"]),
      ),
    );
  const table = async (request) =>
    (await admin.ok("POST", "/areas/table", { layerId: layer.id, ...request }))
      .figures;
  return { campaign, admin, server, voters, layer, addElection, vote, table };
}

test("the goal counts each supporter by their latest word, with their ballots and the pace", async () => {
  const { campaign, admin, voters, addElection, vote } = await race();
  await vote(await addElection("2030-11-05"), [0, 3]);
  await addTestAttempts(campaign, [
    { voter: voters[0], support: 5 },
    { voter: voters[0], support: 4 },
    { voter: voters[1], support: 4 },
    { voter: voters[2], support: 5, capturedAt: new Date("2030-10-01") },
    { voter: voters[2], support: 2 },
    { voter: voters[3], support: 5, stands: false },
  ]);
  expect(await admin.ok("GET", "/goal")).toMatchObject({
    votes: null,
    dailyPace: null,
  });
  expect(await admin.ok("PUT", "/goal", { votes: 103 })).toMatchObject({
    ...{ votes: 103, supporters: 2, supportersVoted: 1 },
    ...{ daysLeft: 10, dailyPace: 11 },
  });
  await admin.ok("DELETE", `/voters/${voters[0].id}`);
  expect(await admin.ok("GET", "/goal")).toMatchObject({
    supporters: 1,
    supportersVoted: 0,
  });
});

test("each election has its own goal, and one set before any belongs to the first", async () => {
  const { admin, server, addElection } = await race();
  const votes = async () => (await admin.ok("GET", "/goal")).votes;
  await admin.ok("PUT", "/goal", { votes: 5 });
  const first = await addElection("2030-10-28");
  await addElection("2030-11-05");
  expect(await votes()).toBe(5);
  server.setClock("2030-10-30T18:00Z");
  expect(await votes()).toBeNull();
  await admin.ok("PUT", "/goal", { votes: 7 });
  await admin.ok("PUT", "/current-election", { id: first });
  expect(await votes()).toBe(5);
});

test("the goal is shared out by vote history, a past election or a past contest, on any layer", async () => {
  const { admin, layer, addElection, vote, table } = await race();
  expect(await table()).not.toHaveProperty("goal");
  await admin.ok("PUT", "/goal", { votes: 160 });
  expect((await table()).goal).toEqual([40, 100]);

  await addElection("2030-11-05");
  await vote(await addElection("2026-11-03"), [0, 1, 2, 4]);
  await admin.upload(`/layers/${layer.id}/results`, {
    name: "Mayor 2028.csv",
    content: "Precinct,Ada,Ben,Undervotes\n1,5,15,0\n2,45,30,5\n",
  });
  const { turnouts } = await admin.ok("GET", "/goal/turnouts");
  expect(turnouts).toMatchObject([
    { name: "2026-11-03", turnout: 4 },
    { name: "Mayor 2028", turnout: 100 },
  ]);
  const goal = { votes: 60, turnout: 100, percent: 60 };
  await admin.ok("PUT", "/goal", { ...goal, pastId: turnouts[0].id });
  expect((await table()).goal).toEqual([45, 15]);
  await admin.ok("PUT", "/goal", { ...goal, pastId: turnouts[1].id });
  expect((await table()).goal).toEqual([12, 48]);
  expect((await table({ layerId: "district" })).goal).toEqual([30, 30]);

  const { body } = await admin.request("POST", "/areas/export", {
    layerId: layer.id,
    result: { contestId: turnouts[1].id, candidate: "Ada" },
  });
  expect(String(body).trim().split("\r\n")).toEqual([
    "Area,Goal,Supporters,Gap,Voters,Matching,Attempted,Contacted,Quality conversations,Ballots in,Past share: Ada (%)",
    "'=2,48,0,48,2,2,0,0,0,0,60",
    "1,12,0,12,4,4,0,0,0,0,25",
  ]);

  await admin.ok("DELETE", `/layers/${layer.id}`);
  expect(await admin.ok("GET", "/goal")).toMatchObject({ ...goal, past: null });
});

test.each([
  { votes: 0 },
  { votes: 2.5 },
  { votes: 10, turnout: 100 },
  { votes: 10, turnout: 100, percent: 52 },
])("a goal of %j is refused, and the earlier one stays", async (goal) => {
  const { admin } = await newCampaign();
  await admin.ok("PUT", "/goal", { votes: 5 });
  expect((await admin.request("PUT", "/goal", goal)).status).toBe(400);
  expect((await admin.ok("GET", "/goal")).votes).toBe(5);
});

test("an area shows its own latest quality conversations, of those that stand", async () => {
  const { campaign, admin, voters, layer } = await race();
  const talk = (at, notes, day, more) => ({
    ...{ voter: voters[at], notes, quality: true, ...more },
    capturedAt: new Date(`2030-10-${day}`),
  });
  await addTestAttempts(campaign, [
    talk(0, "Older", 10),
    talk(1, "Newer", 12),
    talk(1, "Plain", 13, { quality: false }),
    talk(1, "Undone", 14, { stands: false }),
    talk(4, "Next door", 15),
  ]);
  const { conversations } = await admin.ok("POST", "/areas/conversations", {
    filters: { areaIds: [layer.areas[0].id] },
  });
  expect(conversations.map(({ notes }) => notes)).toEqual(["Newer", "Older"]);
});

test("a kept column of districts becomes a layer that follows later files", async () => {
  const { admin } = await newCampaign();
  const file = (zoneOf) =>
    "Voter ID,First name,Last name,Address,Lat,Lng,Water zone\n" +
    Array.from(
      { length: 40 },
      (_, n) =>
        `${1000 + n},Test${n},Fable,${n + 1} Test St,${30.6 + (n % 5) / 100},${-87 + n / 500},${zoneOf(n)}\n`,
    ).join("");
  await importVoterFile(
    admin,
    file((n) => (n < 25 ? "West" : "East")),
  );
  const path = "/fields/water_zone/layer";
  const { id: layerId } = await admin.ok("PUT", path, { isLayer: true });
  expect((await admin.ok("GET", "/layers")).layers).toMatchObject([
    { id: layerId, name: "Water zone", approximate: true, areaCount: 2 },
  ]);
  const { areas, topology } = await admin.ok(
    "POST",
    `/layers/${layerId}/shapes`,
    {},
  );
  for (const { type } of topology.objects.areas.geometries)
    expect(type).toMatch(/Polygon/);
  const filters = { areaIds: [areas[0].id] };
  const list = await admin.ok("POST", "/lists", { name: "East", filters });
  expect(list.count).toBe(15);

  await importVoterFile(
    admin,
    file((n) => (n < 20 ? "West" : "East")),
  );
  const { voters } = await admin.ok("POST", "/voters/search", { filters });
  await admin.ok("DELETE", `/voters/${voters[0].id}`);
  expect(await admin.ok("POST", "/areas/table", { layerId })).toMatchObject({
    labels: ["East", "West"],
    figures: { voters: [19, 20] },
  });

  await admin.ok("PUT", path, { isLayer: false });
  expect((await admin.ok("GET", "/layers")).layers).toEqual([]);
  const refresh = await admin.request("POST", `/lists/${list.id}/refresh`);
  expect(refresh.status).toBe(409);
});
