import type { CampaignScope } from "@field/db";

/** Whether some of an assignment's voters are still to be added to its queue. */
export async function hasTail(
  scope: CampaignScope,
  assignmentId: string,
): Promise<boolean> {
  const batches = await scope.prepared(
    "select from queue_tail where campaign_id = $1 and assignment_id = $2 limit 1",
    [scope.campaignId, assignmentId],
  );
  return batches.length > 0;
}
