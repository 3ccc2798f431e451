import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";

import { joinByCode, newCampaign, signInByEmail } from "@field/api/testing";
import type { TestCampaign } from "@field/api/testing";

import { DESKTOP, expect, test } from "../support";
import { requestCodeOnScreen } from "../support/email-code";

const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });
const greets = (page: Page, name: string) =>
  expect(page.getByRole("heading", { name: `Hello, ${name}` })).toBeVisible();
const inviteTo = async ({ admin }: TestCampaign) =>
  (await admin.trpc.invites.create.mutate({ role: "volunteer" })).url;
const volunteersOf = async ({ admin }: TestCampaign) =>
  (await admin.trpc.members.list.query()).members
    .filter(({ role }) => role === "volunteer")
    .map(({ displayName }) => displayName);

async function answer(page: Page, reply: string) {
  await expect(page.getByText("Are Ana and Ben one person?")).toBeVisible();
  await button(page, reply).click();
  if (reply === "No, two people") await button(page, "Sign out anyway").click();
}

test("Not Ana? starts a new member, and Ana is signed out only then", async ({
  campaign,
  open,
}) => {
  const ana = await joinByCode(campaign, "Ana");
  const page = await open(ana, "/");
  await greets(page, "Ana");
  await page.goto(await inviteTo(campaign));
  await button(page, "Not Ana?").click();
  await page.getByLabel("Your name").fill("Ben");
  await button(page, "Join").click();
  await expect(page.getByText("Sign Ana out?")).toBeVisible();
  await button(page, "Cancel").click();
  expect(await volunteersOf(campaign)).toEqual(["Ana"]);

  await page.getByLabel("Your name").press("Enter");
  await button(page, "Sign out anyway").click();
  await button(page, "Not now").click();
  await greets(page, "Ben");
  expect(await volunteersOf(campaign)).toEqual(["Ana", "Ben"]);
  await expect
    .poll(async () => (await ana.request("GET", "/me")).status)
    .toBe(401);
});

test("a new name on another campaign's invite does not join on Ana's account unasked", async ({
  campaign,
  open,
  server,
}) => {
  const other = await newCampaign(server);
  const ana = await campaign.addMember("volunteer", "Ana");
  const page = await open(ana, await inviteTo(other));
  await expect(button(page, "Not Ana?")).toBeVisible();
  await page.getByLabel("Your name").fill("Ben");
  await button(page, "Join").click();
  await answer(page, "No, two people");
  await button(page, "Not now").click();
  await greets(page, "Ben");
  const { members } = await other.admin.trpc.members.list.query();
  expect(members.map(({ userId }) => userId)).not.toContain(ana.userId);
});

for (const [reply, team] of [
  ["No, two people", ["Ana", "Ben"]],
  ["Yes, both are me", ["Ben"]],
] as const) {
  test(`Ben's return code on Ana's phone: ${reply}`, async ({
    campaign,
    open,
  }) => {
    const { memberId: id } = await joinByCode(campaign, "Ben");
    const { url } = await campaign.admin.trpc.invites.returnCode.mutate({ id });
    const page = await open(await joinByCode(campaign, "Ana"), url);
    await expect(page.getByLabel("Your name")).toHaveValue("Ben");
    await button(page, "Join").click();
    await answer(page, reply);
    await button(page, "Not now").click();
    await greets(page, "Ben");
    expect(await volunteersOf(campaign)).toEqual(team);
  });

  test(`Ben's email on Ana's phone: ${reply}`, async ({
    campaign,
    open,
    server,
  }) => {
    const email = `${randomUUID()}@example.test`;
    await signInByEmail(server, email, await joinByCode(campaign, "Ben"));
    const page = await open(await joinByCode(campaign, "Ana"), "/sign-in");
    await page
      .getByLabel("Sign-in code")
      .fill(await requestCodeOnScreen(page, server, email));
    await button(page, "Sign in").click();
    await answer(page, reply);
    await page.getByRole("button", { name: "Example for Council" }).click();
    await greets(page, "Ben");
    expect(await volunteersOf(campaign)).toEqual(team);
  });

  test(`Ana adds an email that Ben already uses: ${reply}`, async ({
    campaign,
    open,
    server,
  }) => {
    const email = `${randomUUID()}@example.test`;
    await signInByEmail(server, email, await joinByCode(campaign, "Ben"));
    const page = await open(await joinByCode(campaign, "Ana"), "/profile");
    await page.getByRole("button", { name: "Add an email" }).click();
    await page
      .getByLabel("Sign-in code")
      .fill(await requestCodeOnScreen(page, server, email));
    await button(page, "Add email").click();
    await answer(page, reply);
    await expect(page.getByText(email, { exact: true })).toBeVisible();
    expect(await volunteersOf(campaign)).toEqual(team);
  });
}

test("a volunteer adds a laptop by QR code, and from it signs a lost phone out", async ({
  campaign,
  open,
}) => {
  const phone = await open(await joinByCode(campaign, "Ana"), "/profile", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(phone, "Add a device").click();
  await expect(phone.getByRole("img", { name: "QR code" })).toBeVisible();
  await button(phone, "Copy link").click();
  await expect(phone.getByText("Link copied")).toBeVisible();
  const link = await phone.evaluate(() => navigator.clipboard.readText());
  const laptop = await open(null, link, { viewport: DESKTOP });
  await button(laptop, "Sign in on this device").click();
  await greets(laptop, "Ana");
  await expect(phone.getByText(/ is signed in$/)).toBeVisible();
  await button(phone, "Done").click();
  await phone.getByTestId("device").last().scrollIntoViewIfNeeded();

  await laptop.getByRole("link", { name: "Profile" }).click();
  await expect(laptop.getByTestId("device")).toHaveCount(2);
  await button(laptop, "Sign the others out").click();
  await button(laptop, "Sign them out").click();
  await expect(laptop.getByTestId("device")).toHaveCount(1);
  await phone.getByRole("link", { name: "Home" }).click();
  await expect(button(phone, "Join with code")).toBeVisible();
});
