import { newPetitionDrive, SIGNERS } from "@field/api/testing";

import { expect, test } from "../support";
import { collectSignature, petitionProgress } from "../support/collector";

test("Check 8: with a threshold of 2 and 1 valid signature, a matching signer makes 2/2 (100%)", async ({
  campaign,
  open,
}) => {
  const drive = await newPetitionDrive(campaign, { threshold: 2 });
  await drive.sign(SIGNERS.ada);
  const page = await open(drive.collector, "/");
  await page.getByRole("button", { name: "Collect signatures" }).click();

  await collectSignature(page, SIGNERS.ben);

  await expect(page.getByText("Valid: Ben Testerly")).toBeVisible();
  await expect(petitionProgress(page)).toHaveText("2/2 (100%)");

  await collectSignature(page, SIGNERS.cora);
  await expect(petitionProgress(page)).toHaveText("3/2 (100%)");
});
