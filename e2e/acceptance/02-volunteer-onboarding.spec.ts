import { expect, test } from "../support";
import {
  PHONE_BANK,
  phoneBankInvite,
  VOTER_NAME,
} from "../support/phone-bank-invite";

// `npm run bench -- join` holds this same path to the clock.
test("Check 2: a volunteer joins with a code and a name, and Home has their assignment", async ({
  open,
  server,
}) => {
  const { code } = await phoneBankInvite(server);
  const page = await open(null, "/");
  await page.getByRole("button", { name: "Join with code" }).click();
  await page
    .getByLabel("Invite code")
    .fill(`${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("Example for Council")).toBeVisible();
  await page.getByLabel("Your name").fill("dana lee");
  await page.getByRole("button", { name: "Join", exact: true }).click();
  // The browser's own prompt is never answered.
  await page.getByRole("button", { name: "Allow location" }).click();

  await expect(page.getByRole("heading", { name: PHONE_BANK })).toBeVisible();
  await expect(page.getByTestId("avatar")).toHaveText("DL");
  await page.getByRole("button", { name: "Start calling" }).click();
  await expect(page.getByText(VOTER_NAME).first()).toBeVisible();
});
