import { newCanvass } from "@field/api/testing";
import { MAP_THEMES } from "@field/rules/platform/map-themes";

import { expect, mapLook, test } from "../support";
import { addSmallTown } from "../support/small-town";

const NIGHT = { style: "night", land: MAP_THEMES.night.land };

test("Check 11: with the setting on night, the list builder's map is dark", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  await campaign.admin.ok("PATCH", "/me", { mapAppearance: "night" });
  const page = await open(campaign.admin, "/map", { colorScheme: "light" });
  expect(await mapLook(page)).toMatchObject(NIGHT);
});

test("Check 11: with the setting on night, the canvass map is dark", async ({
  campaign,
  open,
}) => {
  const { id, volunteer } = await newCanvass(campaign, 3);
  await volunteer.ok("PATCH", "/me", { mapAppearance: "night" });
  const page = await open(volunteer, `/canvass/${id}`, {
    colorScheme: "light",
  });
  expect(await mapLook(page)).toMatchObject(NIGHT);
});
