import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";

import {
  hasSharedFiles,
  newCampaign,
  sharedFile,
  startStandIn,
  startTestServer,
} from "@field/api/testing";
import { readBoundaries } from "@field/geo/boundaries/read-boundaries";
import { innerPointOf } from "@field/rules/platform/inner-point";
import { createSite } from "@field/server/testing";

import {
  accessibilityFaults,
  DESKTOP,
  drawnOnMap,
  expect,
  tapMap,
  test,
} from "../support";
import { addTownVoters, boundaryFile } from "../support/small-town";

async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a boundary file" }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}

test("a county's shapefile is added as published, and its real precincts can be tapped", async ({
  campaign,
  open,
}) => {
  test.skip(!hasSharedFiles, "Needs the ../shared folder of geographic data.");
  const file = readFileSync(
    sharedFile("geo/santa-rosa-fl/SAN20121106v5_PctMap.zip"),
  );
  const middles = (await readBoundaries(file))
    .map(({ shape }) => innerPointOf(shape))
    .sort((a, b) => b[1] - a[1]);
  // The nth precinct from the north has n voters.
  await campaign.addVoters(
    middles.flatMap(([lng, lat], at) => Array(at + 1).fill({ lng, lat })),
  );

  const page = await open(campaign.admin, "/layers/new", { viewport: DESKTOP });
  await chooseFile(page, "precincts.zip", file);
  await expect(page.getByText(`${middles.length} areas`)).toBeVisible();
  await page.getByRole("button", { name: "Add to the map" }).click();
  await page.getByRole("button", { name: "Open on the map" }).click();
  await expect
    .poll(async () => (await drawnOnMap(page, "area-fills")).length)
    .toBeGreaterThan(30);
  await tapMap(page, middles[4]);
  await tapMap(page, middles[6]);
  await expect(page.getByTestId("live-count")).toHaveText("12");
});

test("a bad file is explained; a good one is linked, and its stray voters are listed", async ({
  campaign,
  open,
}) => {
  await addTownVoters(campaign);
  const page = await open(campaign.admin, "/layers/new");
  await chooseFile(page, "notes.geojson", "Not a map");
  await expect(page.getByRole("alert")).toContainText(
    "notes.geojson was not added",
  );

  // Oak is drawn too narrow, and Elm is missing.
  await chooseFile(
    page,
    "precincts.geojson",
    boundaryFile({ Oak: [0, 0.9], Pine: [0.9, 1.1] }),
  );
  await expect(page.getByText("Such as: Oak, Pine")).toBeVisible();
  await expect(
    page.getByRole("radio", { name: /precinct column/ }),
  ).toBeChecked();
  await page.getByRole("button", { name: "Add to the map" }).click();
  await expect(
    page.getByRole("button", { name: /^12 voters with a pin elsewhere/ }),
  ).toBeVisible();
  await expect(page.getByText("Elm (40 voters)")).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await page.getByRole("button", { name: /^40 voters unplaced/ }).click();
  await expect(page.getByTestId("voter-row").first()).toContainText("Elm");
});

const ANY_PICTURE = fileURLToPath(
  new URL("../../apps/expo/public/icon-192.png", import.meta.url),
);

for (const credit of ["text", "logo"])
  test(`with a key, Google's tiles are shown, credited by its ${credit}`, async ({
    open,
  }) => {
    const pixel = Buffer.from(
      "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
      "base64",
    );
    const tiles: string[] = [];
    const google = await startStandIn(({ url = "" }, response) => {
      response.setHeader("access-control-allow-origin", "*");
      if (url.startsWith("/v1/2dtiles/") && tiles.push(url))
        return response.end(pixel);
      response.end(
        JSON.stringify({ session: "s1", copyright: "Map data by a stand-in" }),
      );
    });
    const server = await startTestServer({
      host: createSite,
      environment: {
        GOOGLE_TILES_URL: google.url,
        GOOGLE_TILES_KEY: "test-key",
        GOOGLE_LOGO_FILE: credit === "logo" ? ANY_PICTURE : "",
      },
    });
    try {
      const campaign = await newCampaign(server);
      await addTownVoters(campaign);
      const page = await open(campaign.admin, `${server.url}/app/map`);
      await expect(page.getByText("Map data by a stand-in")).toBeVisible();
      await expect(
        credit === "logo"
          ? page.getByAltText("Google Maps")
          : page.getByText("Google Maps", { exact: true }),
      ).toBeInViewport({ ratio: 1 });
      await expect
        .poll(() => tiles[0])
        .toMatch(/^\/v1\/2dtiles\/\d+\/\d+\/\d+\?session=s1&key=test-key$/);
      await page.close();
    } finally {
      await server.stop();
      await google.stop();
    }
  });
