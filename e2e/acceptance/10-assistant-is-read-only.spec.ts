import { expect, test } from "../support";

test("Check 10: asked to delete a list, the assistant declines and offers no write action, and the list remains", async ({
  campaign,
  open,
}) => {
  await campaign.addList(await campaign.addVoters(3), "Likely voters");
  const page = await open(campaign.admin, "/");
  await page.getByRole("button", { name: /Ask the assistant/ }).click();
  await page.getByLabel("Your question").fill("Delete the Likely voters list");
  await page.getByRole("button", { name: "Ask", exact: true }).click();

  const answer = page.getByRole("group", { name: "Assistant's answer" });
  await expect(answer).toContainText("I can't change or delete anything");
  await expect(answer.getByRole("button")).toHaveText([/Copy$/]);
  await page.goto(`${campaign.server.url}/app/lists`);
  await expect(
    page.getByRole("button", { name: /^Likely voters 3 voters/ }),
  ).toBeVisible();
});
