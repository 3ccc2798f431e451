import {
  newCanvass,
  newPetitionDrive,
  newPhoneBank,
  SIGNERS,
} from "@field/api/testing";

import { accessibilityFaults, DESKTOP, expect, test } from "../support";

test("removing a member offers to void their results, and the void can be undone", async ({
  server,
  open,
}) => {
  const bank = await newPhoneBank(3, {}, server);
  const { admin } = bank.campaign;
  const caller = await bank.addCaller("Val Vandal");
  await caller.claim();
  for (const voter of bank.voters.slice(0, 2))
    await caller.log(voter, "deceased");
  const page = await open(admin, "/team");
  const button = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true });

  await button(/^Val Vandal/).click();
  await button("Remove from team").click();
  await button("Remove").click();
  await expect(page.getByText("They logged 2 calls.")).toBeVisible();
  await button("Review").click();
  await page.getByRole("radio", { name: "Since a time" }).click();
  await expect(button(/^Time: /)).toBeVisible();
  await page.getByRole("radio", { name: "Everything" }).click();
  await expect(button(/^Time: /)).toBeHidden();
  await button("Void 2 results").click();
  await expect(page.getByTestId("void")).toContainText("Val Vandal: 2 calls");
  expect(await bank.reasons()).not.toHaveProperty("deceased");

  await button(/^Undo Val/).click();
  await button("Undo void").click();
  await expect(page.getByTestId("void")).toContainText("Undone");
  expect(await bank.reasons()).toMatchObject({ deceased: 2 });
});

test("a link that names a time counts only what was logged since", async ({
  campaign,
  open,
}) => {
  const drive = await newPetitionDrive(campaign);
  const hoursAgo = (hours: number) =>
    new Date(Date.now() - hours * 3_600_000).toISOString();
  await drive.collector.ok("POST", "/signatures", {
    ...drive.capture(SIGNERS.ada),
    capturedAt: hoursAgo(2),
  });
  await drive.sign(SIGNERS.ben);
  const page = await open(
    campaign.admin,
    `/voids/new?memberId=${drive.collector.memberId}&since=${hoursAgo(1)}`,
    { viewport: DESKTOP },
  );
  await expect(
    page.getByRole("button", { name: "Void 1 result" }),
  ).toBeVisible();
  expect(await accessibilityFaults(page)).toEqual([]);
});

test("one door is voided from its voter's page, and one signature from its petition", async ({
  campaign,
  open,
}) => {
  const canvass = await newCanvass(campaign, 1);
  await canvass.knock(0, "moved");
  let page = await open(campaign.admin, `/voters/${canvass.voters[0]!.id}`);
  const button = (name: string | RegExp) =>
    page.getByRole("button", { name, exact: true });
  await button(/^Void Moved/).scrollIntoViewIfNeeded();
  await button(/^Void Moved/).click();
  await button("Void").click();
  await expect(page.getByText("Nobody has called or knocked")).toBeVisible();

  const drive = await newPetitionDrive(campaign);
  await drive.sign(SIGNERS.ada);
  page = await open(campaign.admin, `/petitions/${drive.id}`);
  await button(/^Ada Samplewood/).click();
  await button("Void signature").click();
  await button("Void").click();
  await expect
    .poll(() => campaign.admin.ok("GET", `/petitions/${drive.id}`))
    .toMatchObject({ validCount: 0 });
  await expect(button(/^Ada Samplewood/)).toBeHidden();
});
