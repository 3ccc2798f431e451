import { writeFile } from "node:fs/promises";
import { expect } from "@playwright/test";
import type { WebDriver } from "selenium-webdriver";

import { test as base } from "../fixtures";
import type { Dialer } from "./dialer";
import { startDialer } from "./dialer";
import type { Engine } from "./launch";
import { withBrowser } from "./launch";
import type { Relay } from "./relay";
import { startRelay } from "./relay";
import { Tab } from "./tab";

export const test = base.extend<
  { dialer: Dialer; network: Relay; tab: Tab },
  { driver: WebDriver }
>({
  driver: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    ({}, provide, { project }) => withBrowser(project.name as Engine, provide),
    { scope: "worker", timeout: 120_000 },
  ],

  // eslint-disable-next-line no-empty-pattern -- As above.
  dialer: async ({}, provide) => {
    const dialer = await startDialer();
    await provide(dialer);
    dialer.stop();
  },

  network: async ({ server }, provide) => {
    const relay = await startRelay(server.url);
    await provide(relay);
    relay.stop();
  },

  tab: async ({ dialer, driver, network }, provide, info) => {
    const tab = new Tab(driver, network.url, dialer);
    await provide(tab);
    if (info.status !== "passed")
      await writeFile(
        info.outputPath("failed.png"),
        await driver.takeScreenshot(),
        "base64",
      );
    const faults = await tab.faults();
    await driver.get("about:blank");
    expect(faults, "uncaught errors and policy violations").toEqual([]);
  },
});
