import type { Locator } from "@playwright/test";

import { expect, test } from "../support";
import {
  CALL,
  choose,
  phoneBank,
  press,
  voterOnScreen,
  watchDialer,
} from "../support/caller";

const VOTERS = ["Ana", "Ben", "Cy", "Di"].map((firstName) => ({ firstName }));

/** A double tap whose second half comes only once the first has changed the screen. */
async function doubleTap(control: Locator, shown: Locator): Promise<void> {
  const { mouse } = control.page();
  await control.click();
  await expect(shown).toBeVisible();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test("a double tap skips one voter, and on Call chooses no outcome", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, bank.route);
  await watchDialer(page);
  const button = (name: string | RegExp) => page.getByRole("button", { name });
  await doubleTap(button("Skip"), page.getByText("Ben Example"));
  await doubleTap(button(CALL), button("Next"));
  await expect(voterOnScreen(page)).toHaveText("Ben Example");
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
});

test("a tab left behind takes up the notes typed in another, and keeps them", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const first = await open(bank.volunteer, bank.route);
  await expect(voterOnScreen(first)).toHaveText("Ana Example");
  const second = await first.context().newPage();
  await second.goto(first.url());
  await press(second, "Log a result");
  await choose(second, "Talked");
  await second.getByLabel("Notes").fill("Wants a ride");
  await second.close();

  await first.evaluate('document.dispatchEvent(new Event("visibilitychange"))');
  await expect(first.getByLabel("Notes")).toHaveValue("Wants a ride");
  await first.reload();
  await expect(first.getByLabel("Notes")).toHaveValue("Wants a ride");
});

test("a screen that cannot be fetched leaves the rest of the app working", async ({
  campaign,
  open,
}) => {
  const bank = await phoneBank(campaign, VOTERS);
  const page = await open(bank.volunteer, "/");
  const start = page.getByRole("button", { name: /Start calling/ });
  await expect(start).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Assistant", exact: true }).click();
  await expect(page.getByText("This screen didn't open")).toBeVisible();
  await press(page, "Back");
  await expect(start).toBeVisible();
});

test("the browser's Back takes a screen's question away with it", async ({
  campaign,
  open,
}) => {
  await campaign.addList(await campaign.addVoters(1));
  const page = await open(campaign.admin, "/lists");
  await page.getByText("Test list").click();
  await press(page, "Rename");
  await expect(page.getByLabel("List name")).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel("List name")).toBeHidden();
});

test("a link that was cut short, and a name that is too long, are explained in plain words", async ({
  campaign,
  open,
}) => {
  const list = await open(campaign.admin, "/lists/279ccc9c-50");
  await expect.soft(list.getByText("This link is incomplete")).toBeVisible();

  const page = await open(campaign.admin, "/campaigns");
  await press(page, "Create campaign");
  await page.getByLabel("Campaign name").fill("Example ".repeat(11));
  await press(page, /^State:/);
  await choose(page, "Ohio");
  await press(page, "Create campaign");
  await expect(page.getByRole("alert")).toHaveText(
    "Use at most 80 characters.",
  );
});

test("a refused field's error does not start with the server's name for it", async ({
  open,
}) => {
  const page = await open(null, "/sign-in");
  await page.getByLabel("Email", { exact: true }).fill("olive");
  await press(page, "Send code");
  await expect(page.getByRole("alert")).toHaveText(
    "Enter a valid email address.",
  );
});
