import { arrayContains, eq, isNull, or } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { callBlock, callLog } from "@field/db/schema/fundraising/donors";
import type { CallInput } from "@field/validators/fundraising/call-time";

import { found, refuse } from "../../platform/errors";
import { readAmount } from "../donors/read-amount";

/** Sets a prospect's result in a block. Logging again replaces it, so a retry or a correction counts once. */
export async function logCall(
  { db, campaignId, now }: CampaignScope,
  { id, donorId, outcome, pledge, isFirst }: CallInput,
): Promise<void> {
  const [block] = await db
    .select({ id: callBlock.id })
    .from(callBlock)
    .where(
      ofCampaign(
        { campaignId },
        callBlock,
        eq(callBlock.id, id),
        arrayContains(callBlock.prospectIds, [donorId]),
      ),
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
