// SCREENSHOTS names a folder that gets a picture of each screen.
import path from "node:path";

import { anIdOfEachKind, callerFor, newUser } from "@field/api/testing";

import {
  accessibilityFaults,
  DESKTOP,
  expect,
  PHONE,
  scrollsSideways,
  test,
} from "./support";
import { contentShown, everyScreen } from "./support/every-screen";

let token, screens;

test.beforeAll(async ({ server }) => {
  ({ token } = await newUser(server));
  const admin = callerFor(server, token);
  const { campaignId } = await admin.ok("POST", "/sample");
  await admin.upload("/imports", {
    name: "voters.csv",
    content:
      "First Name,Last Name,Address,ZIP\nAda,Samplewood,1 Acorn St,66952\n",
  });
  screens = everyScreen(
    await anIdOfEachKind(server.services.database, campaignId),
  );
});

for (const [size, viewport] of Object.entries({
  phone: PHONE,
  desktop: DESKTOP,
}))
  test(`every screen of the sample campaign loads, passes axe and fits at ${size} size`, async ({
    open,
    server,
  }) => {
    test.setTimeout(600_000);
    const page = await open({ token }, "/", { viewport, colorScheme: "dark" });
    const faults = [];
    page.on(
      "response",
      (response) =>
        response.status() >= 500 &&
        faults.push(`${response.status()} ${response.url()}`),
    );
    for (const { name, route } of screens) {
      await page.goto(`${server.url}/app${route}`, {
        waitUntil: "networkidle",
      });
      await contentShown(page);
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: path.join(
            process.env.SCREENSHOTS,
            `${size}${name.replace(/\W+/g, "-")}.png`,
          ),
        });
      if (await scrollsSideways(page)) faults.push(`${name} scrolls sideways`);
      faults.push(
        ...(await accessibilityFaults(page)).map((fault) => `${name} ${fault}`),
      );
    }
    expect(faults).toEqual([]);
  });
