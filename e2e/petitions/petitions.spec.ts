import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";

import { newPetitionDrive, SIGNERS } from "@field/api/testing";

import { accessibilityFaults, expect, scrollsSideways, test } from "../support";
import { collectSignature, petitionProgress } from "../support/collector";

const SMALL_PHONE = { viewport: { width: 360, height: 700 } };
const button = (page: Page, name: string) => page.getByRole("button", { name });

async function expectUsable(page: Page): Promise<void> {
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await scrollsSideways(page)).toBe(false);
}

test("an organizer creates and assigns a petition, collects, reviews and exports it", async ({
  campaign,
  open,
}) => {
  const { collector } = await newPetitionDrive(campaign);
  const page = await open(campaign.admin, "/petitions", SMALL_PHONE);
  await expect(page.getByText("not a legal filing")).toBeVisible();
  await expect(petitionProgress(page)).toHaveText("0/2 (0%)");
  await expectUsable(page);

  await button(page, "New petition").click();
  await button(page, "Create petition").click();
  await expect(page.getByText("Give the petition a title.")).toBeVisible();
  await page.getByLabel("Title").fill("Safer crossings");
  await page.getByLabel("Valid signatures needed").fill("1,000");
  await page.getByRole("checkbox", { name: "Ward 1" }).click();
  await page.getByRole("checkbox", { name: "Cal Collector" }).click();
  await expectUsable(page);
  await button(page, "Create petition").click();

  await button(page, "Collect signatures").click();
  await button(page, "Add signature").click();
  await expect(page.getByText("Ask them to sign in the box.")).toBeVisible();
  await collectSignature(page, SIGNERS.cora);
  await expect(page.getByText("Valid: Cora Mockford")).toBeVisible();
  await expectUsable(page);
  await button(page, "Back").click();

  await expect(petitionProgress(page)).toHaveText("1/1,000 (0%)");
  await expect(page.getByTestId("signature")).toContainText(
    "Outside jurisdiction",
  );
  await expectUsable(page);
  const download = page.waitForEvent("download");
  await button(page, "Export").click();
  expect(await readFile(await (await download).path(), "utf8")).toContain(
    "Cora Mockford,7 Fable Ave,1992-07-30,Valid,Yes",
  );
  await page.getByTestId("signature").getByRole("button").click();
  await expect(
    page.getByAltText("Signature of Cora Mockford"),
  ).toHaveJSProperty("naturalWidth", 800);
  await expectUsable(page);
  await button(page, "Unmatch").click();
  await expect(petitionProgress(page)).toHaveText("0/1,000 (0%)");
  await page.getByTestId("signature").getByRole("button").click();
  await expect(page.getByText("Unmatched by")).toBeVisible();
  await button(page, "Match a voter").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "7 Fable Ave" })
    .click();
  await expect(petitionProgress(page)).toHaveText("1/1,000 (0%)");

  const { assignments } = await collector.trpc.assignments.list.query();
  expect(assignments.map(({ name }) => name)).toContain("Safer crossings");
});

test("having seen only Home, a collector works offline, and signatures stay pending until they sync", async ({
  campaign,
  open,
}) => {
  const drive = await newPetitionDrive(campaign);
  const page = await open(drive.collector, "/", { serviceWorkers: "allow" });
  await expect(button(page, "Collect signatures")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await button(page, "Collect signatures").click();
  await collectSignature(page, SIGNERS.ada);
  await expect(page.getByText("Pending: Ada Samplewood")).toBeVisible();
  await page.reload();
  await collectSignature(page, { ...SIGNERS.ben, dob: "1975-11-03" });
  await expect(page.getByText("Pending: Ben Testerly")).toBeVisible();
  await expect(page.getByTestId("earlier-signature")).toContainText("Pending");
  await expect(petitionProgress(page)).toHaveText("0/2 (0%)");

  await page.context().setOffline(false);
  await expect(page.getByText("Invalid: Ben Testerly")).toBeVisible();
  await expect(page.getByTestId("earlier-signature")).toContainText("Valid");
  await expect(petitionProgress(page)).toHaveText("1/2 (50%)");
});
