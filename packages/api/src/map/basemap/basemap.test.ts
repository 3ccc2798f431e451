import { randomUUID } from "node:crypto";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { insertRows } from "@field/db";
import { streetCounty, streetEdge } from "@field/db/schema/voters/streets";
import { MAP_THEMES } from "@field/rules/platform/map-themes";

import type { StandIn, TestCampaign } from "../../testing";
import { newCampaign, startStandIn, startTestServer } from "../../testing";
import { MOST_STREETS } from "./streets-in-view";

const bounds: [number, number, number, number] = [-87.1, 30.5, -87, 30.6];

async function addStreets(
  campaign: TestCampaign,
  edges: Partial<typeof streetEdge.$inferInsert>[],
) {
  const load = { campaignId: campaign.id, loadId: randomUUID() };
  const block = { west: -87.06, south: 30.55, east: -87.05, north: 30.55 };
  const line: [number, number][] = [
    [-87.06, 30.55],
    [-87.05, 30.55],
  ];
  await campaign.transact(async (scope) => {
    await insertRows(scope, streetCounty, [
      { ...load, fips: "12113", edgeCount: edges.length, loadedAt: scope.now },
    ]);
    await insertRows(
      scope,
      streetEdge,
      edges.map((edge, position) => ({
        ...load,
        ...block,
        position,
        line,
        name: "Oak St",
        root: "OAK",
        drawn: true,
        major: false,
        ...edge,
      })),
    );
  });
}

async function streetNames({ admin }: TestCampaign) {
  const { streets } = await admin.trpc.basemap.streets.query({ bounds });
  return streets.map(({ name }) => name);
}

test("the base map holds the campaign's own current streets in view, each once", async () => {
  const [ours, theirs] = [await newCampaign(), await newCampaign()];
  await addStreets(ours, [
    { name: "Oak St" },
    { name: "County Road 9", drawn: false },
    { name: "Far Rd", west: -86.5, east: -86.4 },
    { name: "Half Loaded Ln", loadId: randomUUID() },
  ]);
  expect(await streetNames(ours)).toEqual(["Oak St"]);
  expect(await streetNames(theirs)).toEqual([]);
});

test("a view with too many streets to draw gets the main roads alone", async () => {
  const campaign = await newCampaign();
  await addStreets(campaign, [
    ...Array(MOST_STREETS).fill({}),
    { name: "Main Hwy", major: true },
  ]);
  expect(await streetNames(campaign)).toEqual(["Main Hwy"]);
});

test("a road's blocks are joined, whichever way each runs", async () => {
  const campaign = await newCampaign();
  const [a, b, c, d] = [-87.06, -87.05, -87.04, -87.03].map(
    (lng): [number, number] => [lng, 30.55],
  );
  await addStreets(campaign, [
    ...[
      [b, c],
      [d, c],
      [a, b],
    ].map((line) => ({ name: "Main Hwy", major: true, line })),
    { line: [a, b] },
  ]);
  expect(
    await campaign.admin.trpc.basemap.streets.query({
      bounds,
      majorOnly: true,
    }),
  ).toEqual({
    streets: [{ name: "Main Hwy", major: true, line: [a, b, c, d] }],
  });
});

test("towns come from the voters' cities, unmoved by a stray pin or a misspelling", async () => {
  const { admin, addVoters } = await newCampaign();
  await addVoters([
    { city: "MILTON", lng: -87.04, lat: 30.63 },
    { city: "Milton", lng: -87.03, lat: 30.64 },
    { city: "MILTON", lng: -80, lat: 40 },
    { city: "MILTN", lng: -87.04, lat: 30.63 },
  ]);
  expect(await admin.ok("GET", "/basemap/towns")).toEqual({
    towns: [{ name: "Milton", at: [-87.03, 30.64] }],
  });
});

test("with no Google key there are no tiles", async () => {
  const { admin } = await newCampaign();
  expect(await admin.trpc.basemap.tiles.query({ theme: "day" })).toEqual({
    tileUrl: null,
    logoUrl: null,
  });
});

describe("with a Google key", () => {
  const sessions: { styles: unknown }[] = [];
  const google = { ended: new Set<string | null>(), down: false };
  let standIn: StandIn;
  let campaign: TestCampaign;

  beforeAll(async () => {
    standIn = await startStandIn(async (request, response) => {
      const { pathname, searchParams } = new URL(request.url!, standIn.url);
      if (google.down) return response.writeHead(503).end();
      if (
        searchParams.get("key") !== "test-key" ||
        google.ended.has(searchParams.get("session"))
      )
        return response.writeHead(403).end();
      const reply =
        pathname === "/v1/createSession"
          ? { session: `s${sessions.push((await json(request)) as never)}` }
          : { copyright: `Map data at zoom ${searchParams.get("zoom")}` };
      response
        .writeHead(200, { "content-type": "application/json" })
        .end(JSON.stringify(reply));
    });
    const environment = {
      GOOGLE_TILES_URL: standIn.url,
      GOOGLE_TILES_KEY: "test-key",
      GOOGLE_LOGO_FILE: "no-such-logo.png",
    };
    // Each server keeps its own sessions with Google.
    campaign = await newCampaign(
      await startTestServer({ environment, alone: true }),
    );
  });
  afterAll(async () => {
    await campaign.server.stop();
    await standIn.stop();
  });

  const tileUrl = async (theme: "day" | "night") =>
    (await campaign.admin.trpc.basemap.tiles.query({ theme })).tileUrl;
  const credit = () =>
    campaign.admin.trpc.basemap.credit.query({
      theme: "night",
      bounds,
      zoom: 12,
    });

  test("everyone shares one styled session for each theme", async () => {
    const night = await Promise.all([tileUrl("night"), tileUrl("night")]);
    expect(night).toEqual(
      Array(2).fill(
        `${standIn.url}/v1/2dtiles/{z}/{x}/{y}?session=s1&key=test-key`,
      ),
    );
    expect(await tileUrl("day")).toContain("session=s2");
    expect(JSON.stringify(sessions[0].styles)).toContain(
      MAP_THEMES.night.water,
    );
  });

  test("a logo file that is missing leaves the tiles working", async () => {
    expect(
      await campaign.admin.trpc.basemap.tiles.query({ theme: "day" }),
    ).toEqual({
      tileUrl: expect.stringContaining("/2dtiles/"),
      logoUrl: null,
    });
  });

  test("a session that Google has ended is renewed", async () => {
    const before = await tileUrl("night");
    google.ended.add(new URL(before!).searchParams.get("session"));
    expect(await credit()).toEqual({ copyright: "Map data at zoom 12" });
    expect(await tileUrl("night")).not.toBe(before);
  });

  test("an outage at Google is reported plainly", async () => {
    google.down = true;
    await expect(credit()).rejects.toThrow(
      "Google's map is unavailable just now.",
    );
  });
});
