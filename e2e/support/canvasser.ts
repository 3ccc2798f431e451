import type { Page } from "@playwright/test";

import { choose, press } from "./caller";

/** Logs the next door on the route, and waits for its sheet to close. */
export async function logNextDoor(page: Page, outcome: string): Promise<void> {
  await press(page, "Log door");
  await choose(page, outcome);
  await press(page, "Save");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

/** Waits until the browser holds the whole app and this turf. */
export async function readyForOffline(
  page: Page,
  turfId: string,
): Promise<void> {
  await page.waitForFunction(
    (id) =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).some((key) => key.endsWith(`turf/${id}`)),
    turfId,
  );
}

/** Voters in so many units of one building. */
export function building(
  units: number,
): { address: string; unit: string; lng: number; lat: number }[] {
  return Array.from({ length: units }, (_, n) => ({
    address: "40 Tower Pl",
    unit: String(n + 1),
    lng: -87.051,
    lat: 30.601,
  }));
}
