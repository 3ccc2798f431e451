import { startIdentityStandIn, startTestServer } from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { accessibilityFaults, expect, test } from "../support";
import { press, watchLinks } from "../support/caller";
import { PHONE_BANK, phoneBankInvite } from "../support/phone-bank-invite";

const IPHONE =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko)";
const SAFARI = `${IPHONE} Version/17.4 Mobile/15E148 Safari/604.1`;
const INSTAGRAM = `${IPHONE} Mobile/15E148 Instagram 355.0.0`;
const ANDROID_WEB_VIEW =
  "Mozilla/5.0 (Linux; Android 14; Pixel 8; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/131.0.0.0 Mobile Safari/537.36";

test("someone who joins inside another app carries the session to Safari", async ({
  open,
  server,
}) => {
  const { url } = await phoneBankInvite(server);
  const page = await open(null, url, { userAgent: INSTAGRAM });
  await page.getByLabel("Your name").fill("Dana Lee");
  const opened = await watchLinks(page, "x-safari-");
  await press(page, "Join");
  await press(page, "Not now");
  await press(page, "Open in my browser");
  await expect(page.getByRole("button", { name: "Copy link" })).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);

  const safari = await open(null, opened[0]!.replace("x-safari-", ""), {
    userAgent: SAFARI,
  });
  await press(safari, "Sign in on this device");
  await expect(safari.getByRole("heading", { name: PHONE_BANK })).toBeVisible();
  await expect(safari.getByTestId("avatar")).toHaveText("DL");
  await expect(safari.getByText("another app's browser")).toBeHidden();
});

test("Google's sign-in, which refuses a web view, is explained with a way out", async ({
  open,
}) => {
  const identity = await startIdentityStandIn();
  const server = await startTestServer({
    host: createSite,
    environment: identity.environment,
  });
  try {
    const page = await open(null, `${server.url}/app/sign-in`, {
      userAgent: ANDROID_WEB_VIEW,
    });
    const opened = await watchLinks(page, "intent:");
    await expect(page.getByText("Google doesn't allow")).toBeVisible();
    await expect(
      page.getByRole("button", { name: "Continue with Google" }),
    ).toBeDisabled();
    await press(page, "Open in my browser");
    await expect
      .poll(() => opened)
      .toEqual([
        `intent://${new URL(server.url).host}/app/sign-in#Intent;scheme=http;end`,
      ]);
    await page.close();
  } finally {
    await server.stop();
    await identity.stop();
  }
});
