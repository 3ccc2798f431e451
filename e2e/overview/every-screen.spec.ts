// SCREENSHOTS names a folder that gets a picture of each screen.
import path from "node:path";
import type { Page } from "@playwright/test";

import { anIdOfEachKind, callerFor, newUser } from "@field/api/testing";
import { flyerLink } from "@field/rules/team/invite-code";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  PHONE,
  scrollsSideways,
  test,
} from "../support";
import { contentShown, everyScreen } from "../support/every-screen";
import { SHEETS, VIEWS } from "../support/every-sheet";
import { phoneBankInvite } from "../support/phone-bank-invite";

let token, screens;

test.beforeAll(async ({ server }) => {
  ({ token } = await newUser(server));
  const admin = callerFor(server, token);
  const { campaignId } = await admin.ok("POST", "/sample");
  await admin.ok("PATCH", "/me", { displayName: "Dana Samplewood" });
  await admin.upload("/imports", {
    name: "voters.csv",
    content:
      "First Name,Last Name,Address,ZIP\nAda,Samplewood,1 Acorn St,66952\n",
  });
  screens = everyScreen(
    await anIdOfEachKind(server.services.database, campaignId),
  );
});

/** Gives a check of the page as it stands. Its faults are soft, so that one run lists them all. */
function inspector(page: Page, size: string) {
  page.on("response", (response) => {
    if (response.status() >= 500)
      expect.soft(response.status(), response.url()).toBeLessThan(500);
  });
  return async (name: string) => {
    await contentShown(page);
    expect.soft(await accessibilityFaults(page), name).toEqual([]);
    expect
      .soft(await scrollsSideways(page), `${name} scrolls sideways`)
      .toBe(false);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: path.join(
          process.env.SCREENSHOTS,
          `${size}-${name.replace(/\W+/g, "-")}.png`,
        ),
      });
  };
}

const press = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name }).first().click();

for (const [size, viewport] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
})) {
  const browser = { viewport, colorScheme: "dark" } as const;

  test(`every screen and sheet of the sample campaign loads, passes axe and fits at ${size} size`, async ({
    open,
    server,
  }) => {
    test.setTimeout(900_000);
    const page = await open({ token }, "/", browser);
    // An open stream would keep the network from ever being idle.
    await page.route("**/live.events*", (route) =>
      route.fulfill({ status: 204 }),
    );
    const inspect = inspector(page, size);
    for (const { name, route } of screens) {
      const address = `${server.url}/app${route}`;
      await page.goto(address, { waitUntil: "networkidle" });
      await inspect(name);
      for (const way of [...VIEWS, ...SHEETS]) {
        const [screen, ...presses] = way;
        if (screen !== name) continue;
        await page.goto(address);
        for (const button of presses) await press(page, button);
        if (SHEETS.includes(way))
          await page.getByRole("dialog").last().waitFor();
        await inspect(`sheet ${name} ${presses.join(" ")}`);
      }
    }
  });

  test(`every signed-out screen and public page passes axe and fits at ${size} size`, async ({
    open,
    server,
  }) => {
    const { code, url } = await phoneBankInvite(server);
    // Welcome's tagline fades in and out, and has no one contrast while it does.
    const page = await open(null, "/welcome", {
      ...browser,
      reducedMotion: "reduce",
    });
    const inspect = inspector(page, size);
    const reach = async (name: string, words: string) => {
      await page.getByText(words).filter({ visible: true }).first().waitFor();
      await inspect(`public ${name}`);
    };
    for (const [name, address, words] of [
      ["flyer", flyerLink(url), "Anyone who sees"],
      ["no flyer", "/flyer", "No flyer to print"],
      ["delete account", "/delete-account", "Delete your account"],
      ["no page", "/no-such-page", "Nothing is here"],
      ["no screen", "/app/no-such-screen", "Nothing lives at"],
      ["wrong first link", "/app/start?key=wrong", "This link didn't open"],
      ["welcome", "/app/welcome", "Join with code"],
    ] as const) {
      await page.goto(new URL(address, server.url).href);
      await reach(name, words);
    }

    await press(page, "Sign in");
    await reach("sign in", "Send code");
    await page.getByLabel("Email").fill(`${size}@example.test`);
    await press(page, "Send code");
    await reach("sign-in code", "Send a new code");

    await press(page, "I have an invite code");
    await reach("join code", "Enter your code");
    await page.getByLabel("Invite code").fill(code);
    await page.keyboard.press("Enter");
    await page.getByLabel("Your name").fill("Mary Jo Example");
    await inspect("public join name");
    await page.keyboard.press("Enter");
    await reach("join location", "Share your location?");
    await press(page, "Not now");
    await reach("volunteer home", "Start calling");
  });
}
