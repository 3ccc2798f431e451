import { test as base, expect } from "@playwright/test";
import type {
  BrowserContext,
  BrowserContextOptions,
  Page,
} from "@playwright/test";

import { newCampaign, startTestServer } from "@field/api/testing";
import type { TestCampaign, TestServer } from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { PHONE, storeSession } from "./browser";

interface TestFixtures {
  /** An empty campaign with an admin. */
  campaign: TestCampaign;
  /** Opens an app route (or a full address) in a browser of its own, signed in as `who` or as nobody. */
  open: (
    who: { token: string } | null,
    route: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startTestServer({ host: createSite });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  campaign: async ({ server }, provide) => {
    await provide(await newCampaign(server));
  },

  open: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (who, route, options) => {
      const context = await browser.newContext({
        viewport: PHONE,
        serviceWorkers: "block",
        ...options,
      });
      contexts.push(context);
      if (who) await storeSession(context, who.token);
      const page = await context.newPage();
      page.on("pageerror", (error) => faults.push(error.message));
      page.on("console", (message) => {
        if (message.text().includes("Content Security Policy"))
          faults.push(message.text());
      });
      await page.goto(
        route.startsWith("http") ? route : `${server.url}/app${route}`,
      );
      await page.locator("#early-form").waitFor({ state: "hidden" });
      return page;
    });
    for (const context of contexts) await context.close();
    server.setClock(null);
    expect(faults, "uncaught errors and policy violations").toEqual([]);
  },
});
