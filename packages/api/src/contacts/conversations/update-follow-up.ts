import type { CampaignScope } from "@field/db";
import { followUp } from "@field/db/schema/contacts/follow-ups";
import type { FollowUpChange } from "@field/validators/contacts/conversations";

import { found } from "../../platform/errors";
import { CALL_ID } from "../attempts/call-id";

/** Changes only what is given. The id may be of a capture that has since been corrected. */
export async function updateFollowUp(
  { db, sql, campaignId, now }: CampaignScope,
  { id, ownerId, done }: FollowUpChange,
): Promise<void> {
  const [call] = await sql<{ callId: string }>(
    `select ${CALL_ID} as "callId" from attempt a where campaign_id = $1 and id = $2`,
    [campaignId, id],
  );
  const { callId } = found(call, "conversation");
  if (ownerId) {
    const [owner] = await sql(
      "select from member where campaign_id = $1 and id = $2 and removed_at is null",
      [campaignId, ownerId],
    );
    found(owner, "member");
  }
  const doneAt = done ? now : null;
  const change = { ownerId, doneAt: done === undefined ? undefined : doneAt };
  await db
    .insert(followUp)
    .values({ campaignId, callId, ...change })
    .onConflictDoUpdate({
      target: [followUp.campaignId, followUp.callId],
      set: change,
    });
}
