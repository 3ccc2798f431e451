import type { Locator, Page } from "@playwright/test";

export const petitionProgress = (page: Page): Locator =>
  page.getByTestId("petition-progress").filter({ visible: true });

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole("img", { name: "Signature box" });
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let step = 1; step <= 8; step++)
    await page.mouse.move(x + 40 + 28 * step, y + (step % 2 ? 40 : 110));
  await page.mouse.up();
}

/** Fills in the collector's form as on a number pad, signs and adds it. `dob` is YYYY-MM-DD. */
export async function collectSignature(
  page: Page,
  signer: { name: string; address: string; dob: string },
): Promise<void> {
  const [year, month, day] = signer.dob.split("-");
  await page.getByLabel("Full name").fill(signer.name);
  await page.getByLabel("Home address").fill(signer.address);
  await page
    .getByLabel("Date of birth")
    .pressSequentially(`${month}${day}${year}`);
  await drawSignature(page);
  await page.getByRole("button", { name: "Add signature" }).click();
}
