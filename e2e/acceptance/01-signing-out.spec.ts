import { expect, test } from "../support";

test("Check 1: signing out lands on Welcome, and Back does not return to Home", async ({
  campaign,
  open,
}) => {
  const volunteer = await campaign.addMember("volunteer", "Dana Lee");
  const page = await open(volunteer, "/");
  const home = page.getByRole("heading", { name: "Hello, Dana" });
  const welcome = page.getByRole("button", { name: "Join with code" });
  await expect(home).toBeVisible();

  await page.getByRole("link", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(welcome).toBeVisible();
  expect(
    await page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.startsWith("field.")),
    ),
  ).toEqual([]);
  expect((await volunteer.request("GET", "/me")).status).toBe(401);

  await page.goBack();
  await expect(home).toBeHidden();
  await page.goto(`${campaign.server.url}/app/`);
  await expect(welcome).toBeVisible();
});
