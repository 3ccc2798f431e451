import { newCanvass } from "@field/api/testing";

import { accessibilityFaults, expect, mapLook, tapMap, test } from "../support";
import { choose, press } from "../support/caller";

test("Check 12: with location denied, 3D mode explains why it is needed and the 2D map still works", async ({
  campaign,
  open,
}) => {
  const { id, volunteer, voters } = await newCanvass(campaign, 3);
  const page = await open(volunteer, "/");
  // Granting a list of permissions denies all the others.
  await page.context().grantPermissions([]);
  expect(
    await page.evaluate(
      async () =>
        (await navigator.permissions.query({ name: "geolocation" })).state,
    ),
  ).toBe("denied");
  await page.goto(`${campaign.server.url}/app/canvass/${id}`);

  await choose(page, "3D");
  await expect(page.getByText("3D mode needs your location")).toBeVisible();
  await press(page, "Allow location");
  await expect(page.getByText(/Location is blocked/)).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "Keep using the 2D map");

  await expect(page.getByRole("dialog")).toBeHidden();
  expect((await mapLook(page)).pitch).toBe(0);
  await expect(page.getByLabel("Your position")).toBeHidden();
  await tapMap(page, [voters[1]!.lng, voters[1]!.lat]);
  await choose(page, "Talked");
  await press(page, "Save");
  await expect(page.getByText("1 of 3 contacted")).toBeVisible();
});
