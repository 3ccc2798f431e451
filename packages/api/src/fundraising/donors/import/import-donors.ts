import { eq } from "drizzle-orm";

import { donor } from "@field/db/schema/fundraising/donors";
import { counted } from "@field/rules/platform/wording";
import type { DonorImport } from "@field/validators/fundraising/donors";

import { inSlices } from "../../../platform/in-slices";
import type { Transact } from "../../../platform/services";
import { whileCampaignLasts } from "../../../platform/while-campaign-lasts";
import { recordAction } from "../../../team";
import { lockDonors } from "../ledger/lock-donors";
import { matchDonors } from "../ledger/match-donors";
import { recordInSlices } from "../ledger/record-in-slices";
import type { DonorFile } from "./read-donor-file";

const LISTED_ROWS = 100;

/** Saves a file's donors and gifts. One that is cut short can be imported again, and adds only what is missing. */
export async function importDonors(
  transact: Transact,
  memberId: string,
  fileName: string,
  file: DonorFile,
): Promise<DonorImport> {
  const countDonors = () =>
    transact(({ db, campaignId }) =>
      db.$count(donor, eq(donor.campaignId, campaignId)),
    );
  const before = await countDonors();
  const giftsAdded = await recordInSlices(transact, file.gifts);
  const write = whileCampaignLasts(transact);
  await inSlices(write, file.people, async (scope, slice) =>
    matchDonors(await lockDonors(scope), slice),
  );
  const donorsAdded = (await countDonors()) - before;
  const summary = `Imported ${counted(donorsAdded, "donor")} and ${counted(giftsAdded, "gift")} from ${fileName}`;
  await write((scope) => recordAction(scope, memberId, "import", summary));
  return {
    donorsAdded,
    giftsAdded,
    giftsSkipped: file.gifts.length - giftsAdded,
    ignoredColumns: file.ignoredColumns,
    rejected: {
      count: file.rejected.length,
      rows: file.rejected.slice(0, LISTED_ROWS),
    },
  };
}
