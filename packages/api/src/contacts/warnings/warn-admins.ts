import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { member } from "@field/db/schema/team/campaigns";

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
  const [suspect] = await scope.db
    .select({ name: member.displayName })
    .from(member)
    .where(ofCampaign(scope, member, eq(member.id, memberId)));
  const hourly = { key: `warning:${kind}:${memberId}`, windowSeconds: 3_600 };
  if (!suspect || (await countUse(scope, scope.now, hourly)) > 1) return;
  await notifyAdmins(scope, {
    text: text(suspect.name),
    path: `/voids/new?memberId=${memberId}&since=${since.toISOString()}`,
  });
}
