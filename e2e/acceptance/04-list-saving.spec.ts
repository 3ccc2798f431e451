import { expect, test } from "../support";
import { addTownVoters } from "../support/small-town";

test("Check 4: a list filtered by party and age is saved with the live count", async ({
  campaign,
  open,
}) => {
  await addTownVoters(campaign);
  const page = await open(campaign.admin, "/lists");
  await page.getByRole("button", { name: "New list" }).click();
  await page.getByRole("button", { name: "Party" }).click();
  await page.getByRole("checkbox", { name: "Democratic 120" }).click();
  await page.getByRole("button", { name: "Age", exact: true }).click();
  await page.getByLabel("From", { exact: true }).fill("18");
  await page.getByLabel("To", { exact: true }).fill("40");
  await expect(page.getByTestId("filter-sentence")).toHaveText(
    "Voters who are registered Democratic and are aged 18 to 40.",
  );
  await expect(page.getByTestId("live-count")).toHaveText("60");

  await page.getByRole("button", { name: "Save list" }).click();
  await page.getByLabel("List name").fill("Young Democrats");
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(
    page.getByRole("heading", { name: "Young Democrats" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(
    page.getByRole("button", { name: /^Young Democrats 60 voters/ }),
  ).toBeVisible();
});
