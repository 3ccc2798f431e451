import type { Page } from "@playwright/test";
import axe from "axe-core";

/** What axe finds wrong with the page as it stands, a line for each element. Expect an empty list. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // A sheet gets its dialog role only once it has faded in.
  await page.waitForFunction(() => {
    const top = Array.from(document.querySelectorAll("[aria-modal]")).at(-1);
    return !top || top.hasAttribute("role");
  });
  // Figures are dimmed while newer ones are on their way.
  await page
    .locator("[role=status][aria-busy=true]")
    .filter({ visible: true })
    .waitFor({ state: "detached" });
  if (await page.evaluate("!window.axe")) await page.evaluate(axe.source);
  // Describing and sending all that passed costs more than the checks do.
  const violations = await page.evaluate<axe.Result[]>(
    'axe.run({ resultTypes: ["violations"], selectors: false }).then((found) => found.violations)',
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** True where the page is wider than its window. */
export function scrollsSideways(page: Page): Promise<boolean> {
  return page.evaluate(() => document.documentElement.scrollWidth > innerWidth);
}
