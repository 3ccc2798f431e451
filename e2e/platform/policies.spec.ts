import { writeFileSync } from "node:fs";

import { startTestServer } from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { accessibilityFaults, expect, test } from "../support";

test("Welcome and Profile link to the privacy policy and the terms, which name Google's", async ({
  campaign,
  open,
}) => {
  for (const [who, route, name] of [
    [null, "/welcome", "Privacy policy"],
    [campaign.admin, "/profile", "Terms of use"],
  ] as const) {
    const app = await open(who, route);
    const opened = app.context().waitForEvent("page");
    await app.getByRole("button", { name }).click();
    const page = await opened;
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await expect(
      page.getByRole("link", { name: "Google Privacy Policy" }),
    ).toBeVisible();
    expect(await accessibilityFaults(page)).toEqual([]);
  }
});

test("an operator's own file replaces a page, also for a program that does not ask for HTML", async () => {
  const PRIVACY_FILE = test.info().outputPath("política 100%.md");
  writeFileSync(PRIVACY_FILE, "Write to **Example for Mayor**.");
  const server = await startTestServer({
    host: createSite,
    environment: { PRIVACY_FILE },
  });
  const read = async (page: string) => (await fetch(server.url + page)).text();
  try {
    expect(await read("/privacy")).toContain(
      "<strong>Example for Mayor</strong>",
    );
    expect(await read("/terms")).toContain("No warranty");
  } finally {
    await server.stop();
  }
});
