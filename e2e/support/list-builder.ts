import type { Page } from "@playwright/test";
import { expect } from "@playwright/test";

/** Waits for the list builder's live count. */
export function countIs(page: Page, count: number): Promise<void> {
  return expect(page.getByTestId("live-count")).toHaveText(
    count.toLocaleString("en-US"),
  );
}

/** Presses the uppermost button of that name: a dialog's, where one is open. */
export function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
}
