import {
  DESKTOP,
  drawnOnMap,
  expect,
  isHighlighted,
  mapLook,
  tapMap,
  test,
} from "../support";
import { countIs, press } from "../support/list-builder";
import {
  addSmallTown,
  addTownVoters,
  PRECINCTS,
  townPoint,
} from "../support/small-town";

const { Oak, Elm } = PRECINCTS;

test("with no boundary file, approximate outlines can be tapped, and auto follows the system", async ({
  campaign,
  open,
}) => {
  await addTownVoters(campaign);
  const page = await open(campaign.admin, "/map", { colorScheme: "light" });
  await expect(page.getByText("Approximate outlines")).toBeVisible();
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(3);
  await tapMap(page, townPoint(1.5, 0.5));
  await countIs(page, 80);

  expect((await mapLook(page)).style).toBe("day");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect.poll(async () => (await mapLook(page)).style).toBe("night");
  await expect.poll(() => isHighlighted(page, townPoint(1.5, 0.5))).toBe(true);
});

test("voters known only by ZIP area get tappable points and the precinct checklist", async ({
  campaign,
  open,
}) => {
  const inZip = (zip: string, [lng, lat]: number[], precinct: string) => ({
    zip,
    lng,
    lat,
    precinct,
    placement: "zip" as const,
  });
  await campaign.addVoters([
    inZip("32570", Oak.at, "1"),
    inZip("32570", Oak.at, "2"),
    inZip("32571", Elm.at, "2"),
    inZip("32571", Elm.at, "2"),
  ]);
  const page = await open(campaign.admin, "/map", { viewport: DESKTOP });
  await expect(page.getByRole("button", { name: "Add streets" })).toBeVisible();
  await expect.poll(() => drawnOnMap(page, "pins")).toHaveLength(2);
  await tapMap(page, Oak.at);
  await countIs(page, 2);
  await page.getByRole("radio", { name: "Areas", exact: true }).click();
  await page.getByRole("checkbox", { name: "Precinct 2" }).click();
  await countIs(page, 4);
});

test("without WebGL the map says so, and the checklist still builds a list", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/lists", { viewport: DESKTOP });
  await page.evaluate(
    () => void (HTMLCanvasElement.prototype.getContext = () => null),
  );
  await press(page, "New list");
  await expect(page.getByText("This browser cannot draw maps")).toBeVisible();
  await page.getByRole("radio", { name: "Areas" }).click();
  await page.getByRole("checkbox", { name: /^Oak/ }).click();
  await countIs(page, 120);
});
