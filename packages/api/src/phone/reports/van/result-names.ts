import { desc, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { vanExport } from "@field/db/schema/phone/van-exports";
import type { ResultNames } from "@field/validators/phone/reports";
import {
  OUTCOME_TABLE,
  PHONE_OUTCOMES,
} from "@field/validators/platform/outcomes";

const USUAL_NAMES = Object.fromEntries(
  PHONE_OUTCOMES.map((outcome) => [
    outcome,
    OUTCOME_TABLE[outcome].phone.vanName,
  ]),
) as ResultNames;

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
