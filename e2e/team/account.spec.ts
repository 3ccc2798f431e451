import { fileURLToPath } from "node:url";
import type { Page } from "@playwright/test";

import { newCampaign, startStandIn, startTestServer } from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { DESKTOP, expect, test } from "../support";
import { storeSession } from "../support/browser";
import { requestCodeOnScreen } from "../support/email-code";

const PICTURE = fileURLToPath(
  new URL("../../apps/expo/public/icon-192.png", import.meta.url),
);

const button = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true });

test("an organizer signs in by email code, creates a campaign and sets up their profile", async ({
  open,
  server,
}) => {
  const page = await open(null, "/", { viewport: DESKTOP });
  await button(page, "Sign in").click();
  const code = await requestCodeOnScreen(page, server, "olive@example.test");
  await page
    .getByLabel("Sign-in code")
    .fill(code === "000000" ? "111111" : "000000");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toContainText("code");
  await page.getByLabel("Sign-in code").fill(code);
  await button(page, "Sign in").click();

  await button(page, "Create campaign").click();
  await page.getByLabel("Campaign name").fill("Olive for Mayor");
  await page.getByLabel("Your name").fill("Dr. Olivia Mock");
  await button(page, "State: Choose").click();
  await page.getByRole("radio", { name: "Florida" }).click();
  await button(page, "Create campaign").click();
  await expect(page.getByText("0 of 5 done")).toBeVisible();
  await expect(
    page.getByRole("heading", { name: "Hello, Olivia" }),
  ).toBeVisible();

  await page.getByRole("link", { name: "Profile" }).click();
  await button(page, "Edit name").click();
  await page.getByLabel("Name", { exact: true }).fill("Olive Example");
  await button(page, "Save").click();
  await expect(page.getByTestId("avatar")).toHaveText("OE");
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Add photo").click();
  await (await chooser).setFiles(PICTURE);
  await expect(page.getByTestId("avatar").locator("img")).toBeAttached();

  await button(page, "Delete my account").click();
  await button(page, "Delete account").click();
  await button(page, "Erase everything").click();
  await expect(button(page, "Join with code")).toBeVisible();
});

test("a code-only volunteer is warned before signing out, and can add an email and return", async ({
  campaign,
  open,
  server,
}) => {
  const { url } = await campaign.admin.ok<{ url: string }>("POST", "/invites", {
    role: "volunteer",
  });
  const page = await open(null, url);
  await page.getByLabel("Your name").fill("Dana Lee");
  await button(page, "Join").click();
  await button(page, "Not now").click();
  await page.getByRole("link", { name: "Profile" }).click();
  await button(page, "Sign out").click();
  await expect(page.getByText("You joined without an email")).toBeVisible();
  await button(page, "Stay signed in").click();

  await page.getByRole("button", { name: "Add an email" }).click();
  await page
    .getByLabel("Sign-in code")
    .fill(await requestCodeOnScreen(page, server, "dana@example.test"));
  await button(page, "Add email").click();
  await expect(
    page.getByText("dana@example.test", { exact: true }),
  ).toBeVisible();

  const otherPhone = await open(null, "/sign-in");
  await otherPhone
    .getByLabel("Sign-in code")
    .fill(await requestCodeOnScreen(otherPhone, server, "dana@example.test"));
  await button(otherPhone, "Sign in").click();
  await otherPhone.getByRole("button", { name: "Example for Council" }).click();
  await expect(
    otherPhone.getByRole("heading", { name: "Hello, Dana" }),
  ).toBeVisible();
});

test("with a DSN set, a crash is reported with the user's id and nothing else about them", async ({
  page,
}) => {
  let received = "";
  const sentry = await startStandIn((request, response) => {
    request.on("data", (chunk) => (received += String(chunk)));
    request.on("end", () =>
      response.writeHead(200, { "access-control-allow-origin": "*" }).end("{}"),
    );
  });
  const server = await startTestServer({
    host: createSite,
    environment: { SENTRY_DSN: `${sentry.url.replace("//", "//key@")}/1` },
  });
  try {
    const volunteer = await (
      await newCampaign(server)
    ).addMember("volunteer", "Dana Lee");
    await storeSession(page.context(), volunteer.token);
    await page.goto(`${server.url}/app/profile?note=private`);
    await expect
      .poll(async () => {
        await page.evaluate(
          "setTimeout(() => { throw new Error('Invented crash') })",
        );
        return received;
      })
      .toContain("Invented crash");
    expect(received).toContain(`"user":{"id":"${volunteer.userId}"}`);
    expect(received).not.toMatch(/Dana|example\.test|note=private/);
  } finally {
    await server.stop();
    await sentry.stop();
  }
});
