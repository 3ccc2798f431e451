import type { Page } from "@playwright/test";

import { newPetitionDrive, SIGNERS } from "@field/api/testing";

import { expect, test } from "../support";
import { collectSignature } from "../support/collector";
import { countIs, press } from "../support/list-builder";
import { addSmallTown } from "../support/small-town";

const DONORS = `Name,Phone,Amount,Date
Ada Fable,850-555-0101,900,2026-01-05
Ben Fable,850-555-0102,100,2026-01-05`;

const keptOnDevice = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

test("after a reload, Back from a voter returns to the map's search", async ({
  campaign,
  open,
}) => {
  await addSmallTown(campaign);
  const page = await open(campaign.admin, "/map");
  await countIs(page, 240);
  await page.reload();
  await press(page, "Show details");
  await page.getByRole("radio", { name: "Voters" }).click();
  const searched = page.waitForResponse((reply) =>
    `${reply.url()} ${reply.request().postData()}`.includes("elm"),
  );
  await page.getByRole("searchbox").fill("elm");
  await searched;
  await page
    .getByTestId("voter-row")
    .filter({ hasText: "Elm" })
    .first()
    .click();
  await expect(page.getByRole("heading", { name: /Elm/ })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("elm");
});

test("after a reload, Back from a donor returns to the search on the Donors tab", async ({
  campaign,
  open,
}) => {
  await campaign.admin.upload("/donors/import", {
    name: "donors.csv",
    content: DONORS,
  });
  const page = await open(campaign.admin, "/donors");
  await expect(page.getByRole("searchbox")).toBeVisible();
  await page.reload();
  await page.getByRole("searchbox").fill("ben");
  await expect(page.getByRole("button", { name: /^Ada/ })).toBeHidden();
  await press(page, /^Ben Fable/);
  await expect(page.getByTestId("total-given")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("searchbox")).toHaveValue("ben");
});

test("an unsaved pledge outlasts a reload, and replaces no unseen pledge without a warning", async ({
  campaign,
  open,
}) => {
  const { admin } = campaign;
  await admin.upload("/donors/import", { name: "d.csv", content: DONORS });
  const page = await open(admin, "/call-time/new");
  await press(page, "Create block");
  await press(page, "Skip");
  await page.getByRole("radio", { name: "Pledged" }).click();
  const pledge = page.getByLabel("Pledge in dollars");
  await pledge.fill("512.34");
  const block = `/call-blocks/${page.url().split("/").at(-1)}`;
  const { prospects } = await admin.ok("GET", block);
  await admin.ok("PUT", `${block}/calls/${prospects[1].id}`, {
    outcome: "pledged",
    pledge: "75",
  });

  await page.reload();
  await expect(page.getByTestId("prospect")).toHaveText("Ben Fable");
  await expect(pledge).toHaveValue("512.34");
  await press(page, "Save and next");
  await expect(page.getByText("A pledge has been logged")).toBeVisible();
  await press(page, "Save and next");
  await expect(page.getByTestId("prospect")).toHaveText("Ada Fable");
  expect(await keptOnDevice(page)).not.toContain("512.34");

  await page.getByRole("radio", { name: "Pledged" }).click();
  await pledge.fill("43.21");
  await press(page, "Back");
  await press(page, "Discard");
  await expect.poll(() => keptOnDevice(page)).not.toContain("43.21");
});

test("a half-typed signer outlasts a reload, but not saving, discarding, a long wait or signing out", async ({
  campaign,
  open,
}) => {
  const { collector, id } = await newPetitionDrive(campaign);
  const page = await open(collector, `/collect/${id}`);
  const address = page.url();
  const name = page.getByLabel("Full name");
  const isForgotten = () =>
    expect.poll(() => keptOnDevice(page)).not.toContain("Mockford");

  await name.fill("Cora Mockford");
  await page.reload();
  await expect(name).toHaveValue("Cora Mockford");
  await collectSignature(page, SIGNERS.cora);
  await expect(page.getByText("Valid: Cora Mockford")).toBeVisible();
  await isForgotten();

  await name.fill("Dov Mockford");
  await press(page, "Back");
  await press(page, "Discard");
  await isForgotten();

  await page.goto(address);
  await name.fill("Eve Mockford");
  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.reload();
  await expect(name).toHaveValue("");
  await isForgotten();

  await name.fill("Flo Mockford");
  await page.goto(`${campaign.server.url}/app/profile`);
  expect(await keptOnDevice(page)).toContain("Flo Mockford");
  await press(page, "Sign out");
  await isForgotten();
});
