import type { CampaignScope } from "@field/db";
import type { SetupProgress } from "@field/validators/team/assignments";

/** Which first steps a campaign has taken, for the checklist on an admin's Home. */
export async function setupProgress(
  scope: CampaignScope,
  hasAssignment: boolean,
): Promise<SetupProgress> {
  const [row] = await scope.sql<Omit<SetupProgress, "hasAssignment">>(
    `select exists (select from voter where campaign_id = $1) as "hasVoters",
            exists (select from saved_list where campaign_id = $1) as "hasList",
            exists (select from script where campaign_id = $1) as "hasScript",
            exists (select from member where campaign_id = $1 and role = 'volunteer' and removed_at is null) as "hasVolunteers"`,
    [scope.campaignId],
  );
  return { ...row!, hasAssignment };
}
