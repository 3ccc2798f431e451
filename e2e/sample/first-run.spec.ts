import {
  runCommand,
  seedInstallation,
  spawnServer,
} from "@field/server/testing";

import { DESKTOP, expect, test } from "../support";

test("the link printed at first start opens the sample's map with no form, once, and a command prints the way back in", async ({
  open,
}) => {
  const installation = await seedInstallation("embedded", () =>
    Promise.resolve(),
  );
  const server = await spawnServer(installation.environment);
  try {
    await expect.poll(server.output).toContain("/app/start?key=");
    const link = /http\S+\/app\/start\?key=[\w-]+/.exec(server.output())![0];
    const page = await open(null, link, { viewport: DESKTOP });
    await expect(page.getByRole("button", { name: "Save list" })).toBeVisible({
      timeout: 120_000,
    });
    await page.getByRole("link", { name: "Home" }).click();
    await expect(
      page.getByRole("button", { name: "Start calling" }),
    ).toBeVisible();

    const latecomer = await open(null, link);
    await expect(latecomer.getByText("This link has been used")).toBeVisible();

    const { stdout } = runCommand(["sign-in-link"], {
      ...installation.environment,
      PUBLIC_URL: server.url,
    });
    await latecomer.goto(/http\S+/.exec(stdout)![0]);
    await latecomer
      .getByRole("button", { name: "Sign in on this device" })
      .click();
    await expect(
      latecomer.getByRole("button", { name: "Start calling" }),
    ).toBeVisible();
  } finally {
    await server.stop();
    await installation.remove();
  }
});
