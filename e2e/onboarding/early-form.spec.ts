import type { Page } from "@playwright/test";

import { accessibilityFaults, expect, test } from "../support";
import { press } from "../support/caller";

/** Opens an address on a link so slow that the app's scripts come only when told to. */
async function openAhead(
  page: Page,
  url: string,
): Promise<() => Promise<void>> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route("**/entry-*.js", (route) =>
    released.then(() => route.continue()),
  );
  await page.goto(url, { waitUntil: "commit" });
  return () => {
    release();
    return expect(page.locator("#early-form")).toHaveCount(0);
  };
}

test("a name begun before the scripts arrive keeps its text, caret and language", async ({
  campaign,
  open,
}) => {
  const { url, code } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const page = await open(null, "/icon.svg");
  const scriptsArrive = await openAhead(page, url);
  await expect(page.getByText(`Joining with code ${code}`)).toBeVisible();
  await page.getByLabel("Your name").fill("Ruiz");
  expect(await accessibilityFaults(page)).toEqual([]);
  await press(page, "Español");
  await page.getByLabel("Tu nombre").press("Home");

  await scriptsArrive();
  await page.keyboard.type("Ana ");
  await expect(page.getByLabel("Tu nombre")).toHaveValue("Ana Ruiz");
});

test("Join, pressed before the scripts arrive, happens when they do", async ({
  campaign,
  open,
}) => {
  const { url } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const page = await open(null, "/icon.svg", { locale: "es-MX" });
  const scriptsArrive = await openAhead(page, url);
  await page.getByLabel("Tu nombre").fill("Ana Ruiz");
  await press(page, "Unirme");

  await scriptsArrive();
  await press(page, "Ahora no");
  await expect(page.getByRole("heading", { name: "Hola, Ana" })).toBeVisible();
});

test("a code entered before the scripts arrive is looked up, unless it was being corrected", async ({
  campaign,
  open,
  server,
}) => {
  const { code } = await campaign.admin.ok("POST", "/invites", {
    role: "volunteer",
  });
  const page = await open(null, "/icon.svg");
  let scriptsArrive = await openAhead(page, `${server.url}/app/join`);
  await page.getByLabel("Invite code").fill("ACD");
  await page.keyboard.type("\nE");
  await scriptsArrive();
  await expect(page.getByLabel("Invite code")).toHaveValue("ACDE");
  await expect(page.getByRole("alert")).toHaveCount(0);

  scriptsArrive = await openAhead(page, `${server.url}/app/join`);
  await page.getByLabel("Invite code").fill(code);
  await page.keyboard.press("Enter");
  await scriptsArrive();
  await expect(page.getByText("Example for Council")).toBeVisible();
  await expect(page.getByLabel("Your name")).toHaveValue("");
});
