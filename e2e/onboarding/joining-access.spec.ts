import type { Page } from "@playwright/test";

import { accessibilityFaults, expect, test } from "../support";
import { PHONE_BANK, phoneBankInvite } from "../support/phone-bank-invite";

/** Text that is cut off by the side of the window. */
function overflowingText(page: Page): Promise<(string | null)[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto]")]
      .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
      .map((text) => text.textContent),
  );
}

async function expectAccessible(page: Page): Promise<void> {
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await overflowingText(page)).toEqual([]);
}

async function tabToAndPress(page: Page, name: string): Promise<void> {
  const target = page.getByRole("button", { name });
  await target.waitFor();
  for (
    let tabs = 0;
    tabs < 12 &&
    !(await target.evaluate((element) => element === document.activeElement));
    tabs++
  ) {
    await page.keyboard.press("Tab");
  }
  await expect(target).toBeFocused();
  await page.keyboard.press("Enter");
}

for (const textSize of ["100%", "200%"]) {
  test(`Welcome, Join and Home pass axe and work by keyboard on a small phone, at ${textSize} text`, async ({
    open,
    server,
  }) => {
    const { code } = await phoneBankInvite(server);
    const page = await open(null, "/", {
      viewport: { width: 360, height: 640 },
      reducedMotion: "reduce",
    });
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await expect(page.getByText("Join with code")).toHaveCSS(
      "font-size",
      textSize === "200%" ? "32px" : "16px",
    );
    await expectAccessible(page);
    await tabToAndPress(page, "Join with code");

    for (const [label, text] of [
      ["Invite code", code],
      ["Your name", "Maximiliana Featherstonehaugh"],
    ] as const) {
      await expect(page.getByLabel(label)).toBeFocused();
      await expectAccessible(page);
      await page.keyboard.type(text);
      await page.keyboard.press("Enter");
    }

    await expect(
      page.getByRole("heading", { name: "Share your location?" }),
    ).toBeVisible();
    await expectAccessible(page);
    await tabToAndPress(page, "Not now");

    await expect(page.getByRole("heading", { name: PHONE_BANK })).toBeVisible();
    await expectAccessible(page);
    await tabToAndPress(page, "Start calling");
    await expect(page).toHaveURL(/\/call\//);
  });
}
