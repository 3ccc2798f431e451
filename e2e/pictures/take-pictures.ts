// Retakes the manual's pictures, in docs/images, on the sample campaign.
import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";

import { signInByEmail } from "@field/api/testing";
import { onEarth, TOWN } from "@field/geo/sample-town/town-grid";

import { areasDrawn, DESKTOP, expect, tapMap, test } from "../support";
import {
  CALL,
  choose,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";
import { contentShown } from "../support/every-screen";

const ANIMATION_MS = 1_500;

async function picture(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_MS);
  const file = new URL(`../../docs/images/${name}.png`, import.meta.url);
  await page.screenshot({ path: fileURLToPath(file) });
}

test("the manual's pictures", async ({ server, open }) => {
  test.setTimeout(300_000);
  const api = await signInByEmail(server, "olive@example.test");
  const user = { token: api.headers.authorization!.replace("Bearer ", "") };
  await api.ok("POST", "/sample");
  const inTown = { timezoneId: TOWN.timeZone, colorScheme: "dark" } as const;
  const organizer = await open(user, "/", { ...inTown, viewport: DESKTOP });
  const goTo = (name: string): Promise<void> =>
    organizer.getByRole("link", { name, exact: true }).click();

  await expect(organizer.getByRole("button", { name: "Print" })).toBeVisible();
  await contentShown(organizer);
  await picture(organizer, "morning-report");

  await goTo("Map");
  await areasDrawn(organizer);
  for (const place of [onEarth(15, 13), onEarth(18, 12), onEarth(15, 9)])
    await tapMap(organizer, place);
  await picture(organizer, "map");

  await press(organizer, "Clear selection");
  await choose(organizer, "Areas");
  await press(organizer, "Sort by Gap");
  await press(organizer, "Select top 10");
  await picture(organizer, "areas");

  const { url } = await api.ok<{ url: string }>("POST", "/invites", {
    role: "volunteer",
  });
  const volunteer = await open(null, url, inTown);
  await watchDialer(volunteer);
  await volunteer.getByLabel("Your name").fill("Dana Example");
  await picture(volunteer, "join");

  await press(volunteer, "Join");
  await press(volunteer, "Not now");
  await press(volunteer, /^Start calling/);
  await expect(voterOnScreen(volunteer)).toBeVisible();
  await picture(volunteer, "call");

  await press(volunteer, CALL);
  await choose(volunteer, "Yes");
  await volunteer.getByRole("switch", { name: /Quality conversation/ }).click();
  await volunteer
    .getByLabel("Notes")
    .fill("Their street floods every spring. Wants to host a meeting.");
  await picture(volunteer, "result");

  await press(volunteer, "Next");
  await goTo("Calls");
  await press(organizer, /Voter ID calls/);
  await press(organizer, "Open the floor");
  await press(organizer, "Set a goal");
  await choose(organizer, "Dials");
  await organizer.getByLabel("How many").fill("200");
  await press(organizer, "Save");
  await press(volunteer, CALL);
  await press(volunteer, "Raise your hand");
  await expect(organizer.getByText("Hand raised").first()).toBeVisible();
  await expect(organizer.getByText("Saved", { exact: true })).toBeHidden();
  await picture(organizer, "floor");
});
