import {
  CLIENTS,
  startIdentityStandIn,
  startTestServer,
} from "@field/api/testing";
import { createSite } from "@field/server/testing";

import { expect, test } from "../support";

test("a refused Google sign-in offers a retry, and the retry reaches the campaign picker", async ({
  open,
}) => {
  const identity = await startIdentityStandIn();
  const server = await startTestServer({
    host: createSite,
    environment: identity.environment,
  });
  try {
    const page = await open(null, `${server.url}/app/sign-in`);
    let agrees = false;
    // The provider's consent page.
    await page.route(`${identity.url}/authorize*`, (route) => {
      const asked = Object.fromEntries(
        new URL(route.request().url()).searchParams,
      );
      const claims = {
        sub: "gale",
        aud: CLIENTS.google,
        nonce: asked.nonce,
        email: "gale@example.test",
        email_verified: true,
        hd: "example.test",
      };
      const answer = agrees
        ? `code=${identity.authorize(claims, asked.redirect_uri)}`
        : "error=access_denied";
      return route.fulfill({
        status: 302,
        headers: {
          location: `${asked.redirect_uri}?state=${asked.state}&${answer}`,
        },
      });
    });
    await expect(
      page.getByRole("button", { name: "Continue with Apple" }),
    ).toBeVisible();
    await page.getByRole("button", { name: "Continue with Google" }).click();
    await expect(page.getByRole("alert")).toContainText("Try again");

    agrees = true;
    await page.getByRole("button", { name: "Continue with Google" }).click();
    await expect(
      page.getByRole("heading", { name: "Your campaigns" }),
    ).toBeVisible();
    await expect(page.getByText("gale@example.test")).toBeVisible();
  } finally {
    await server.stop();
    await identity.stop();
  }
});
