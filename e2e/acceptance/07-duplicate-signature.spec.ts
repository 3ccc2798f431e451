import { newPetitionDrive, SIGNERS } from "@field/api/testing";

import { expect, test } from "../support";
import { collectSignature, petitionProgress } from "../support/collector";

test("Check 7: the same person entered again shows duplicate, and progress is unchanged", async ({
  campaign,
  open,
}) => {
  const drive = await newPetitionDrive(campaign);
  await drive.sign(SIGNERS.ada, campaign.admin);
  const page = await open(drive.collector, `/collect/${drive.id}`);
  await expect(petitionProgress(page)).toHaveText("1/2 (50%)");

  await collectSignature(page, SIGNERS.ada);

  await expect(page.getByText("Duplicate: Ada Samplewood")).toBeVisible();
  await expect(petitionProgress(page)).toHaveText("1/2 (50%)");
  const { counts } = await campaign.admin.trpc.petitions.get.query({
    id: drive.id,
  });
  expect(counts).toMatchObject({ valid: 1, duplicate: 1 });
});
