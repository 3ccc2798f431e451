import type { Page } from "@playwright/test";

/** Presses the button with this name, and answers the browser's file picker. */
export async function chooseFile(
  page: Page,
  button: string,
  { name, content }: { name: string; content: string | Uint8Array },
): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: button }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
}
