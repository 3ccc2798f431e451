import type { Page } from "@playwright/test";

import type { TestCampaign } from "@field/api/testing";

import {
  accessibilityFaults,
  areasDrawn,
  drawnOnMap,
  expect,
  isHighlighted,
  moveMap,
  paintAt,
  screenPointOf,
  tapMap,
  test,
} from "../support";
import { countIs, press } from "../support/list-builder";
import {
  addSmallTown,
  addTownVoters,
  boundaryFile,
  PRECINCTS,
  townPoint,
} from "../support/small-town";

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const toolbar = (page: Page) => page.getByRole("toolbar");

/** The town, and one voter far to its north, so that the first view is fitted by height. */
async function addTallTown(campaign: TestCampaign): Promise<void> {
  const [lng, lat] = townPoint(1.5, 4);
  await campaign.addVoters(Array.from({ length: 20 }, () => ({ lng, lat })));
  await addSmallTown(campaign);
}

test("on a small phone the first view keeps the southern areas above the toolbar", async ({
  campaign,
  open,
}) => {
  await addTallTown(campaign);
  const page = await open(campaign.admin, "/map", SMALL_PHONE);
  await countIs(page, 260);
  await areasDrawn(page);
  const south = await screenPointOf(page, townPoint(1.5, 0));
  expect(south.y).toBeLessThan((await toolbar(page).boundingBox())!.y);
  await tapMap(page, PRECINCTS.Pine.at);
  await countIs(page, 80);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
])
  test(`at ${viewport.width} by ${viewport.height} the tools keep to one line and leave the areas free`, async ({
    campaign,
    open,
  }) => {
    await addSmallTown(campaign);
    const page = await open(campaign.admin, "/map", { viewport });
    await countIs(page, 240);
    await areasDrawn(page);
    await expect(toolbar(page)).toBeInViewport({ ratio: 1 });
    expect((await toolbar(page).boundingBox())!.height).toBeLessThan(60);
    await press(page, "Recenter");
    await tapMap(page, PRECINCTS.Pine.at);
    await countIs(page, 80);
    await press(page, "Show map tools");
    await expect(
      page.getByRole("radio", { name: "Precincts" }),
    ).toBeInViewport();
  });

test("approximate areas that real boundaries replace stay in sight, as a chip", async ({
  campaign,
  open,
}) => {
  await addTownVoters(campaign);
  const page = await open(campaign.admin, "/map");
  await areasDrawn(page);
  await tapMap(page, PRECINCTS.Pine.at);
  await countIs(page, 80);
  await campaign.admin.upload(
    "/layers",
    { name: "areas.geojson", content: boundaryFile({ Middle: [0, 2] }) },
    { name: "Real precincts", kind: "precinct" },
  );
  await page.reload();
  await expect(page.getByText(/now in the Precinct filter/)).toBeVisible();
  await countIs(page, 80);
});

test("with large text the map's controls fold away behind one button", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", SMALL_PHONE);
  await expect(toolbar(page)).toBeVisible();
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await expect(toolbar(page)).toBeHidden();
  await areasDrawn(page);
  await press(page, "Recenter");
  await tapMap(page, PRECINCTS.Oak.at);
  await countIs(page, 120);
  expect(await accessibilityFaults(page)).toEqual([]);

  await press(page, "Show map tools");
  await press(page, "Undo");
  await countIs(page, 240);
  await press(page, "Hide map tools");
  await expect(toolbar(page)).toBeHidden();
});

test("a selection's outline breaks where it would cross a label", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  await campaign.admin.upload(
    "/layers",
    { name: "areas.geojson", content: boundaryFile({ Middle: [0, 2] }) },
    { name: "Zones", kind: "district" },
  );
  const page = await open(campaign.admin, "/map");
  await areasDrawn(page);
  await moveMap(page, townPoint(1, 0.5), 13);
  await tapMap(page, PRECINCTS.Oak.at);
  await expect.poll(() => isHighlighted(page, PRECINCTS.Oak.at)).toBe(true);
  await page.getByRole("radio", { name: "Zones" }).click();
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(1);

  const opacityAt = async (y: number) =>
    (await paintAt(page, "map-highlights", townPoint(1, y)))[3];
  await expect.poll(() => opacityAt(0.5)).toBeLessThan(128);
  expect(await opacityAt(0.2)).toBe(255);
});
