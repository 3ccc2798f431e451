import { eq, isNull, or } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { callLog } from "@field/db/schema/fundraising/donors";
import type { CallInput } from "@field/validators/fundraising/call-time";

import { found, refuse } from "../../platform/errors";
import { readAmount } from "../donors/read-amount";

/** Sets a prospect's result in a block. Logging again replaces it, so a retry or a correction counts once. */
export async function logCall(
  { db, sql, campaignId, now }: CampaignScope,
  { id, donorId, outcome, pledge, isFirst }: CallInput,
): Promise<void> {
  const [block] = await sql(
    "select from call_block where campaign_id = $1 and id = $2 and $3 = any(prospect_ids)",
    [campaignId, id, donorId],
  );
  found(block, "prospect");
  const result = {
    outcome,
    pledgeCents: outcome === "pledged" ? readAmount("pledge", pledge) : null,
    loggedAt: now,
  };
  const { pledgeCents } = callLog;
  const saved = await db
    .insert(callLog)
    .values({ ...result, campaignId, blockId: id, donorId })
    .onConflictDoUpdate({
      target: [callLog.campaignId, callLog.blockId, callLog.donorId],
      set: result,
      setWhere: isFirst
        ? or(isNull(pledgeCents), eq(pledgeCents, result.pledgeCents ?? 0))
        : undefined,
    })
    .returning();
  if (!saved.length)
    throw refuse(
      "CONFLICT",
      "A pledge has been logged for them meanwhile. Save again to replace it.",
    );
}
