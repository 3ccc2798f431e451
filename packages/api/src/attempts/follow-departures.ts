import type { CampaignScope } from "@field/db";

import type { StoredAttempt } from "./attempt-channel";

/** Keeps `voter.departed` in step with the Moved and Deceased results that stand. */
export async function followDepartures(
  scope: CampaignScope,
  changed: StoredAttempt[],
): Promise<void> {
  const ordinals = changed
    .filter(({ outcome }) => outcome === "moved" || outcome === "deceased")
    .map(({ voterOrdinal }) => voterOrdinal);
  if (!ordinals.length) return;
  await scope.prepared(
    `update voter set departed = (
       select outcome from attempt
       where campaign_id = $1 and voter_id = voter.id and stands and outcome in ('moved', 'deceased')
       order by outcome = 'deceased' desc limit 1)
     where campaign_id = $1 and ordinal = any ($2)`,
    [scope.campaignId, ordinals],
  );
}
