import type { CampaignScope } from "@field/db";

import { countUse } from "../../platform/limits/count-use";
import { notifyAdmins } from "../../team";

interface Warning {
  kind: "rush" | "removals" | "draws";
  memberId: string;
  since: Date;
  text: (name: string) => string;
}

/** Tells the admins, at most once an hour across all processes. The notice opens the void, ready to confirm. */
export async function warnAdmins(
  scope: CampaignScope,
  { kind, memberId, since, text }: Warning,
): Promise<void> {
  const [member] = await scope.sql<{ name: string }>(
    "select display_name as name from member where campaign_id = $1 and id = $2",
    [scope.campaignId, memberId],
  );
  const hourly = { key: `warning:${kind}:${memberId}`, windowSeconds: 3_600 };
  if (!member || (await countUse(scope, scope.now, hourly)) > 1) return;
  await notifyAdmins(scope, {
    text: text(member.name),
    path: `/voids/new?memberId=${memberId}&since=${since.toISOString()}`,
  });
}
