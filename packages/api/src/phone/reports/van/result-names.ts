import { desc, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { vanExport } from "@field/db/schema/phone/van-exports";
import type { ResultNames } from "@field/validators/phone/reports";

const USUAL_NAMES: ResultNames = {
  talked: "Canvassed",
  no_answer: "Not Home",
  left_message: "Left Message",
  busy: "Busy",
  call_back: "Call Back",
  refused: "Refused",
  wrong_number: "Wrong Number",
  disconnected: "Disconnected",
  do_not_call: "Do Not Call",
  moved: "Moved",
  deceased: "Deceased",
  other_language: "Other Language",
};

/** Result names differ between VAN committees, so a campaign keeps those of its last file. */
export async function currentResultNames({
  db,
  campaignId,
}: CampaignScope): Promise<ResultNames> {
  const [last] = await db
    .select({ resultNames: vanExport.resultNames })
    .from(vanExport)
    .where(eq(vanExport.campaignId, campaignId))
    .orderBy(desc(vanExport.createdAt))
    .limit(1);
  return last?.resultNames ?? USUAL_NAMES;
}
