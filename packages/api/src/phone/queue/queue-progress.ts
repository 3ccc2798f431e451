import type { CampaignScope } from "@field/db";
import type { PhoneProgress } from "@field/validators/phone/banks";

export async function queueProgress(
  scope: CampaignScope,
  assignment: { id: string; voterCount: number },
): Promise<PhoneProgress> {
  const [counts] = await scope.prepared<Omit<PhoneProgress, "total">>(
    `select count(*) as attempted, count(*) filter (where contacted) as contacted
     from queue_entry where campaign_id = $1 and assignment_id = $2 and attempted`,
    [scope.campaignId, assignment.id],
  );
  return { ...counts!, total: assignment.voterCount };
}
