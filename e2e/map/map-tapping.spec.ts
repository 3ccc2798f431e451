import {
  accessibilityFaults,
  areasDrawn,
  DESKTOP,
  drawnOnMap,
  expect,
  isHighlighted,
  mapLook,
  moveMap,
  screenPointOf,
  scrollsSideways,
  tapMap,
  test,
} from "../support";
import { countIs, press } from "../support/list-builder";
import { addSmallTown, PRECINCTS, townPoint } from "../support/small-town";

const { Oak, Pine, Elm } = PRECINCTS;

test("taps add and remove areas, across layers, with undo, and survive a reload", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", { viewport: DESKTOP });
  await expect(page.getByTestId("legend")).toContainText("120");
  await expect(page.getByTestId("area-figures")).toContainText("240Voters");
  await areasDrawn(page);
  await page.getByRole("radio", { name: "Charts" }).click();
  const asked: string[] = [];
  page.on("request", (request) => asked.push(request.url()));

  await tapMap(page, Oak.at);
  await tapMap(page, Pine.at);
  await countIs(page, 200);
  await press(page, "Undo");
  await countIs(page, 120);
  await expect(
    page.getByRole("checkbox", { name: "Republican: 60" }),
  ).toBeVisible();
  await press(page, "Redo");
  await tapMap(page, Oak.at);
  await countIs(page, 80);
  expect(asked.filter((url) => /shading|plan\.areas/.test(url))).toEqual([]);

  await page.getByRole("radio", { name: "Wards" }).click();
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(2);
  await tapMap(page, Oak.at);
  await countIs(page, 200);
  await page.getByRole("checkbox", { name: "65+: 100" }).click();
  await countIs(page, 100);

  await page.reload();
  await expect(page.getByTestId("filter-sentence")).toHaveText(
    "Voters in Pine and West who are aged 65 or older.",
  );
  await expect.poll(() => isHighlighted(page, Oak.at)).toBe(true);
  expect(await isHighlighted(page, Elm.at)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("a tap highlights without the server, and a slow reply never replaces a newer one", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", { viewport: DESKTOP });
  await countIs(page, 240);
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(3);
  let held;
  await page.route("**/voters.summary", (route) =>
    held ? route.continue() : void (held = route),
  );

  await tapMap(page, Oak.at);
  await expect.poll(() => isHighlighted(page, Oak.at)).toBe(true);
  await expect.poll(() => held).toBeDefined();
  await tapMap(page, Elm.at);
  await countIs(page, 160);
  await held.continue();
  await (await held.request().response()).finished();
  await mapLook(page);
  await countIs(page, 160);
});

test("areas are also chosen by drawing, by name and by view, and previewed by hovering", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", { viewport: DESKTOP });
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(3);
  const { x, y } = await screenPointOf(page, Pine.at);
  await page.mouse.move(x, y);
  await expect(page.getByTestId("area-preview")).toHaveText("Pine80 voters");

  // A drag moves the map and selects nothing.
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 4 });
  await page.mouse.up();
  expect((await screenPointOf(page, Pine.at)).x).toBeGreaterThan(x + 40);
  await expect(page.getByRole("button", { name: "Undo" })).toBeDisabled();
  await moveMap(page, townPoint(1.5, 0.5), 13.5);

  await press(page, "Draw a shape");
  for (const corner of [
    townPoint(0.5, -0.1),
    townPoint(1, -0.1),
    townPoint(1, 1.1),
    townPoint(0.5, 1.1),
  ])
    await tapMap(page, corner);
  await press(page, "Finish");
  await countIs(page, 60);

  await press(page, "Find an area");
  await page.getByLabel("Area name").fill("el");
  await page.getByRole("checkbox", { name: "Elm" }).press("Space");
  await countIs(page, 100);

  await press(page, "Clear selection");
  await moveMap(page, townPoint(2, 0.5), 15);
  await press(page, "Select all in view");
  await expect(page.getByTestId("filter-sentence")).toHaveText(
    "All voters in Pine and Elm.",
  );
});

test("on a small phone, a household's dot opens its voters, and dots follow the filters", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
  });
  const home = townPoint(0.05, 0.02);
  await areasDrawn(page);
  await moveMap(page, home, 18);
  await expect.poll(() => drawnOnMap(page, "pins")).toHaveLength(1);
  const { x, y } = await screenPointOf(page, home);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId("voter-row")).toHaveText([/Test0 Oak/]);
  await press(page, "Close");

  // Hovering waits until nothing covers the drawer and it is still.
  await page.getByTestId("filter-sentence").hover();
  const sentence = (await page.getByTestId("filter-sentence").boundingBox())!;
  await page.mouse.move(sentence.x + 200, sentence.y);
  await page.mouse.down();
  await page.mouse.move(sentence.x + 200, sentence.y - 150, { steps: 15 });
  await page.mouse.up();
  await page.getByRole("radio", { name: "Charts" }).click();
  await expect(page.getByRole("group", { name: "Party chart" })).toBeVisible();

  await press(page, "Party");
  await page.getByRole("checkbox", { name: "Republican 120" }).click();
  await press(page, "Done");
  await expect.poll(() => drawnOnMap(page, "pins")).toHaveLength(0);
  expect(await scrollsSideways(page)).toBe(false);
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("on a touch screen a long press previews an area, and a tap selects it", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map", { hasTouch: true });
  await expect.poll(() => drawnOnMap(page, "area-fills")).toHaveLength(3);
  const touch = await page.context().newCDPSession(page);
  await touch.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints: [await screenPointOf(page, Elm.at)],
  });
  await expect(page.getByTestId("area-preview")).toHaveText("Elm40 voters");
  await touch.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });

  const { x, y } = await screenPointOf(page, Pine.at);
  await page.touchscreen.tap(x, y);
  await expect(page.getByTestId("filter-sentence")).toHaveText(
    "All voters in Pine.",
  );
  await expect(page.getByTestId("area-preview")).toBeHidden();
});
