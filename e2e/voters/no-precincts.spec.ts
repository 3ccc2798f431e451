import { addTestLayer, votersOf } from "@field/api/testing";

import {
  accessibilityFaults,
  chooseFile,
  drawnOnMap,
  expect,
  scrollsSideways,
  test,
} from "../support";
import { press } from "../support/list-builder";

test("a file with no precincts keeps its ticked columns and shows on the map, and a corrected address asks for its pin", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  const page = await open(admin, "/import", {
    viewport: { width: 360, height: 640 },
  });
  await chooseFile(page, "Choose a voter file", {
    name: "voters.csv",
    content: [
      "First,Last,Address,Zip,Lat,Lng,Turnout Score,Polling Place,SSN",
      "Ada,Testa,12 Oak St,32570,30.65,-86.9002,71,Mock Hall,987-65-4320",
      "Ben,Sample,9 Elm St,32570,30.68,-86.82,8,Mock Hall,987-65-4321",
    ].join("\n"),
  });
  await page.getByRole("checkbox", { name: /^Polling Place/ }).click();
  await expect(page.getByText(/^Never stored.*SSN/)).toBeVisible();
  expect(await scrollsSideways(page)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "Import");
  await expect(page.getByTestId("created")).toHaveText("2Added");
  expect(await admin.ok("GET", "/fields")).toMatchObject({
    fields: [{ label: "Turnout Score", kind: "number" }],
  });

  const [app] = page.url().split("/import");
  await page.goto(`${app}/map`);
  await expect.poll(() => drawnOnMap(page, "pins")).toHaveLength(2);

  await addTestLayer(campaign, [{ name: "1" }, { name: "2" }]);
  const [ada] = await votersOf(campaign);
  await page.goto(`${app}/voters/${ada!.id}`);
  await press(page, "Correct");
  await page.getByLabel("Street address").fill("7 Nowhere Ln");
  await press(page, "Save corrections");
  await expect(page.getByText(/not on a street that we know/)).toBeVisible();
  await page
    .getByRole("dialog")
    .locator(".maplibregl-canvas")
    .click({ position: { x: 240, y: 170 } });
  await press(page, "Save pin");
  await expect(page.getByText("Pin moved. Their precinct is 2.")).toBeVisible();
});
