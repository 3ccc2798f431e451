import { addDays } from "date-fns/addDays";
import { arrayContains, desc, eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { callBlock, callLog } from "@field/db/schema/fundraising/donors";
import type { CallInput } from "@field/validators/fundraising/call-time";

import { found, refuse } from "../../platform/errors";
import { readAmount } from "../donors/read-amount";

/** Adds a call to a prospect in a block. The same `callId` again is a retry or a correction, and so, with none, is the same result. */
export async function logCall(
  scope: CampaignScope,
  memberId: string,
  {
    id: blockId,
    donorId,
    callId,
    outcome,
    pledge,
    callbackAt,
    isFirst,
  }: CallInput,
): Promise<void> {
  const { db, campaignId, now } = scope;
  const [block] = await db
    .select({ id: callBlock.id })
    .from(callBlock)
    .where(
      ofCampaign(
        scope,
        callBlock,
        eq(callBlock.id, blockId),
        arrayContains(callBlock.prospectIds, [donorId]),
      ),
    )
    .for("update");
  found(block, "prospect");
  const result = {
    outcome,
    pledgeCents: outcome === "pledged" ? readAmount("pledge", pledge) : null,
    callbackAt:
      outcome === "callback" ? new Date(callbackAt ?? addDays(now, 1)) : null,
  };
  const calls = await db
    .select()
    .from(callLog)
    .where(
      ofCampaign(
        scope,
        callLog,
        eq(callLog.donorId, donorId),
        eq(callLog.blockId, blockId),
      ),
    )
    .orderBy(desc(callLog.loggedAt));
  const [last] = calls;
  const isRepeat =
    last?.outcome === outcome && last.pledgeCents === result.pledgeCents;
  const same = calls.find(
    ({ id }) => id === (callId?.toLowerCase() ?? (isRepeat && last.id)),
  );
  const pledged = calls.find(({ pledgeCents }) => pledgeCents !== null);
  if (isFirst && outcome === "pledged" && pledged && pledged !== same)
    throw refuse(
      "CONFLICT",
      "A pledge has been logged for them meanwhile. Save again to replace it.",
    );
  if (same) {
    await db
      .update(callLog)
      .set(result)
      .where(ofCampaign(scope, callLog, eq(callLog.id, same.id)));
    return;
  }
  const loggedAt = new Date(
    Math.max(now.getTime(), (last?.loggedAt.getTime() ?? 0) + 1),
  );
  const added = await db
    .insert(callLog)
    .values({
      ...result,
      campaignId,
      id: callId,
      blockId,
      donorId,
      memberId,
      loggedAt,
    })
    .onConflictDoNothing()
    .returning();
  if (!added.length)
    throw refuse("CONFLICT", "That callId belongs to another prospect's call.");
}

export async function moveLoggedCalls(
  scope: CampaignScope,
  twinId: string,
  keptId: string,
): Promise<void> {
  await scope.db
    .update(callLog)
    .set({ memberId: keptId })
    .where(ofCampaign(scope, callLog, eq(callLog.memberId, twinId)));
}
