import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

import type { TestServer } from "@field/api/testing";

export async function requestCodeOnScreen(
  page: Page,
  server: TestServer,
  email: string,
): Promise<string> {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(
    page.getByText(`The code for ${email} is in the server's terminal.`),
  ).toBeVisible();
  return server.printed
    .findLast((line) => line.includes(email))!
    .split(": ")[1]!;
}
