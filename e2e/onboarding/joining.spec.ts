import type { Page } from "@playwright/test";

import type { TestCampaign } from "@field/api/testing";

import { expect, test } from "../support";
import {
  PHONE_BANK,
  phoneBankInvite,
  VOTER_NAME,
} from "../support/phone-bank-invite";

const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });

async function volunteerNames({
  id,
  transact,
}: TestCampaign): Promise<string[]> {
  const rows = await transact((scope) =>
    scope.sql<{ name: string }>(
      "select display_name as name from member where campaign_id = $1 and role = 'volunteer'",
      [id],
    ),
  );
  return rows.map(({ name }) => name);
}

test("a reload at the name step keeps the code, and a lost reply on a single-use invite makes one member", async ({
  campaign,
  open,
}) => {
  const { url } = await campaign.admin.ok<{ url: string }>("POST", "/invites", {
    role: "volunteer",
    maxUses: 1,
  });
  const page = await open(null, url);
  await expect(page.getByText("Example for Council")).toBeVisible();
  await page.reload();
  await page.route(
    `${campaign.server.url}/join`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByLabel("Your name").fill("李明");
  await button(page, "Join").click();
  await expect(page.getByRole("alert")).toContainText("Can't reach the server");

  await page.reload();
  await expect(page.getByLabel("Your name")).toHaveValue("李明");
  await button(page, "Join").dblclick();
  await button(page, "Not now").click();
  await expect(page.getByText("Nothing assigned yet")).toBeVisible();
  await expect(page.getByTestId("avatar")).toHaveText("李");
  expect(await volunteerNames(campaign)).toEqual(["李明"]);
});

test("an expired link and a wrong code each say which, and stay on the code step", async ({
  open,
  server,
}) => {
  const { url } = await phoneBankInvite(server);
  server.setClock(new Date(Date.now() + 15 * 86_400_000));
  const page = await open(null, url);
  await expect(page.getByRole("alert")).toContainText("expired");
  await page.getByLabel("Invite code").fill("222222");
  await button(page, "Continue").click();
  await expect(page.getByRole("alert")).toContainText(/code/);
  await expect(page.getByRole("alert")).not.toContainText("expired");
  await expect(page.getByLabel("Invite code")).toHaveValue("222222");
});

test("a removed volunteer loses the campaign, and its data leaves the device", async ({
  campaign,
  open,
}) => {
  const volunteer = await campaign.addMember("volunteer", "Cher");
  const page = await open(volunteer, "/");
  await expect(page.getByText("Nothing assigned yet")).toBeVisible();
  await campaign.admin.ok("DELETE", `/members/${volunteer.memberId}`);
  await expect(button(page, "Join with code")).toBeVisible();
  expect(
    await page.evaluate(() =>
      Object.keys(localStorage).filter((key) => key.startsWith("field.data")),
    ),
  ).toEqual([]);
});

test("after one visit the app opens offline, on routes that were never visited too", async ({
  open,
  server,
}) => {
  const { url } = await phoneBankInvite(server);
  const page = await open(null, url, { serviceWorkers: "allow" });
  await page.getByLabel("Your name").fill("Cher");
  await button(page, "Join").click();
  await button(page, "Not now").click();
  await page.getByRole("button", { name: "Start calling" }).click();
  await expect(page.getByText(VOTER_NAME).first()).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(VOTER_NAME).first()).toBeVisible();
  await page.goto(`${server.url}/app/`);
  await expect(page.getByRole("heading", { name: PHONE_BANK })).toBeVisible();
  await page.getByRole("link", { name: "Profile" }).click();
  await expect(button(page, "Sign out")).toBeVisible();
});

test("a browser that is too old gets an explanation, not a blank page", async ({
  page,
  server,
}) => {
  await page.addInitScript("delete Array.prototype.toSorted");
  await page.goto(`${server.url}/app/join`);
  await expect(page.getByText("This browser is too old")).toBeVisible();
  await expect(page.getByLabel("Invite code")).toBeHidden();
});
