import type { Page } from "@playwright/test";

import { newCanvass } from "@field/api/testing";
import type { LngLat } from "@field/rules/platform/bounds";

import {
  drawnOnMap,
  expect,
  mapLook,
  moveMap,
  paintAt,
  test,
} from "../support";
import { choose } from "../support/caller";
import { logNextDoor } from "../support/canvasser";

const NEAR: LngLat = [-87.05, 30.6];
const FAR: LngLat = [-87.05, 30.6005];
const BEHIND: LngLat = [-87.05, 30.59];
const UNKNOCKED = [0x4f, 0x46, 0xe5, 255];
const standing = {
  permissions: ["geolocation"],
  geolocation: { longitude: -87.05, latitude: 30.5998 },
  deviceScaleFactor: 2,
};

const homes = (...all: LngLat[]) => all.map(([lng, lat]) => ({ lng, lat }));
/** Beside the symbol, which is in another colour. */
const pinColorAt = (page: Page, at: LngLat) =>
  paintAt(page, "map-marks", at, 6);

test("pins keep their place through a drag, a zoom, a resize and a tilt", async ({
  campaign,
  open,
}) => {
  const { id, volunteer } = await newCanvass(
    campaign,
    homes(NEAR, FAR, BEHIND),
  );
  const page = await open(volunteer, `/canvass/${id}`, standing);
  const isInPlace = () =>
    expect.poll(() => pinColorAt(page, FAR)).toEqual(UNKNOCKED);
  await moveMap(page, NEAR, 17);
  await isInPlace();

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(130, 420, { steps: 5 });
  await page.mouse.up();
  await isInPlace();

  await moveMap(page, FAR, 19);
  await isInPlace();
  await page.setViewportSize({ width: 500, height: 700 });
  await expect(page.getByTestId("map-marks")).toHaveCSS("width", "500px");
  await isInPlace();

  await choose(page, "3D");
  await expect.poll(async () => (await mapLook(page)).pitch).toBe(60);
  await isInPlace();
  expect(await drawnOnMap(page, "pins")).toHaveLength(2);
});

test("a logged door changes its pin and the route", async ({
  campaign,
  open,
}) => {
  const { id, volunteer } = await newCanvass(campaign, homes(NEAR, FAR));
  const page = await open(volunteer, `/canvass/${id}`, standing);
  await expect
    .poll(() => drawnOnMap(page, "lines"))
    .toMatchObject([{ path: [[-87.05, 30.5998], NEAR, FAR] }]);
  expect(await pinColorAt(page, NEAR)).toEqual(UNKNOCKED);

  await logNextDoor(page, "Not home");
  await expect
    .poll(() => drawnOnMap(page, "lines"))
    .toMatchObject([{ path: [NEAR, FAR] }]);
  expect(await drawnOnMap(page, "pins")).toMatchObject([
    { symbol: "?" },
    { symbol: "•", active: true },
  ]);
  const [red, , blue] = await pinColorAt(page, NEAR);
  expect(red).toBeGreaterThan(blue!);
});
