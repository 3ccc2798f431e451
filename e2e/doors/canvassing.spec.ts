import type { IncomingHttpHeaders } from "node:http";

import {
  newCampaign,
  newCanvass,
  startStandIn,
  startTestServer,
} from "@field/api/testing";
import { townStreetFile } from "@field/geo/sample-town/town-street-file";
import { createSite } from "@field/server/testing";

import {
  accessibilityFaults,
  DESKTOP,
  drawnOnMap,
  expect,
  mapLook,
  mapSettled,
  scrollsSideways,
  tapMap,
  test,
} from "../support";
import { choose, press } from "../support/caller";
import { logNextDoor, readyForOffline } from "../support/canvasser";
import { addTownVoters, townPoint } from "../support/small-town";

test("an organizer draws a turf, dispatches it, splits the rest, and sees the volunteer's doors", async ({
  campaign,
  open,
}) => {
  await addTownVoters(campaign);
  const list = await campaign.admin.trpc.lists.create.mutate({
    name: "Town",
    filters: {},
  });
  const volunteer = await campaign.addMember("volunteer", "Wren Walker");
  const page = await open(campaign.admin, `/turfs/new?listId=${list.id}`, {
    viewport: DESKTOP,
  });
  await choose(page, "Draw a shape");
  for (const [x, y] of [
    [2, -0.03],
    [3, -0.03],
    [3, 1],
    [2, 1],
  ] as const)
    await tapMap(page, townPoint(x, y));
  await expect(page.getByTestId("turf-count")).toHaveText(
    "40 doors · 40 voters",
  );
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "Continue");
  await page.getByLabel("Name", { exact: true }).fill("Elm");
  await press(page, "Save turf");
  await press(page, "Assign");
  await page.getByRole("checkbox", { name: "Wren Walker" }).click();
  await press(page, "Save");
  await press(page, "Dispatch");
  await expect(page.getByText("Not opened", { exact: true })).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  const phone = await open(volunteer, "/", {
    viewport: { width: 360, height: 640 },
  });
  await expect(phone.getByText("You have doors to knock: Elm")).toBeVisible();
  await press(phone, "Start knocking: Elm");
  await logNextDoor(phone, "Talked");
  await logNextDoor(phone, "Not home");
  await expect(phone.getByText("1 of 40 contacted")).toBeVisible();
  await choose(phone, "List");
  await expect(phone.getByText(/^Not knocked/).first()).toBeVisible();
  expect(await accessibilityFaults(phone)).toEqual([]);
  expect(await scrollsSideways(phone)).toBe(false);
  await press(phone, "Back");
  await expect(
    phone.getByText(/1 of 40 voters contacted\s+2 attempted/),
  ).toBeVisible();

  await page.goto(`${campaign.server.url}/app/turfs`);
  await expect(page.getByText("1 of 40 contacted")).toBeVisible();
  await expect(page.getByText("200 voters are in no turf.")).toBeVisible();
  await press(page, "Cut more");
  await press(page, "Continue");
  await press(page, "Make turfs");
  await expect(page.getByText("50 doors · Nobody assigned")).toHaveCount(4);
  await expect(
    page.getByText("Every voter with a door is in a turf."),
  ).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("a turf that was never opened opens after a restart with no network, with its streets and script", async ({
  campaign,
  open,
}) => {
  await campaign.admin.upload("/streets", {
    name: "tl_2025_20183_addrfeat.zip",
    content: townStreetFile(),
  });
  const script = await campaign.admin.ok<{ id: string }>("POST", "/scripts", {
    title: "Doors",
    body: "Hello, {firstName}.",
    questions: [
      { key: "sign", text: "A yard sign?", options: ["Gladly", "No room"] },
    ],
  });
  const { streets } = await campaign.admin.trpc.basemap.streets.query({
    bounds: [-180, -90, 180, 90],
  });
  const homes = streets[0]!.line
    .map(([lng, lat]) => ({ lng, lat }))
    .slice(0, 2);
  const { id, volunteer } = await newCanvass(campaign, homes, script.id);
  const page = await open(volunteer, "/", { serviceWorkers: "allow" });
  await readyForOffline(page, id);

  await page.context().setOffline(true);
  await page.reload();
  await press(page, "Start knocking: Riverside");
  await expect.poll(() => drawnOnMap(page, "pins")).toHaveLength(2);
  expect(await drawnOnMap(page, "streets")).not.toEqual([]);
  await press(page, "Log door");
  await choose(page, "Talked");
  await choose(page, "Gladly");
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "Save");
  await expect(page.getByText("1 unsynced")).toBeVisible();

  await page.reload();
  await expect(page.getByText("1 of 2 contacted")).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => volunteer.trpc.turfs.packet.query({ id }))
    .toMatchObject({ results: [{ answers: { sign: "Gladly" } }] });
});

test("3D mode follows the member, opens doors, and shows weather that was asked for without our token", async ({
  open,
}) => {
  const asked: IncomingHttpHeaders[] = [];
  const weather = await startStandIn((request, response) => {
    asked.push(request.headers);
    const period = {
      startTime: "2000-01-01T00:00:00-06:00",
      endTime: "2100-01-01T00:00:00-06:00",
      temperature: 63,
      temperatureUnit: "F",
      shortForecast: "Partly Sunny",
    };
    response.setHeader("access-control-allow-origin", "*");
    response.end(
      JSON.stringify({
        properties: {
          forecastHourly: `${weather.url}/hourly`,
          periods: [period],
        },
      }),
    );
  });
  const server = await startTestServer({
    host: createSite,
    environment: { WEATHER_URL: weather.url },
  });
  try {
    const { id, volunteer, voters } = await newCanvass(
      await newCampaign(server),
      3,
    );
    const page = await open(volunteer, `${server.url}/app/canvass/${id}`, {
      permissions: ["geolocation"],
      geolocation: { longitude: -87.05, latitude: 30.5998 },
    });
    await expect(page.getByLabel("Your position")).toBeVisible();
    await choose(page, "3D");
    await expect(page.getByTestId("weather")).toContainText(
      "63°F · Partly Sunny",
    );
    await expect.poll(async () => (await mapLook(page)).pitch).toBe(60);
    expect(asked.map(({ authorization }) => authorization)).toEqual([
      undefined,
      undefined,
    ]);

    await page
      .context()
      .setGeolocation({ longitude: -87.0496, latitude: 30.5998 });
    await expect
      .poll(async () =>
        (await mapSettled(page)).evaluate((map) => map.getCenter().lng),
      )
      .toBeCloseTo(-87.0496, 5);
    await tapMap(page, [voters[2]!.lng, voters[2]!.lat]);
    await expect(
      page.getByRole("dialog", { name: "3 Example St" }),
    ).toBeVisible();
  } finally {
    await server.stop();
    await weather.stop();
  }
});
