import type { CampaignScope } from "@field/db";
import { hasTrait, outcomesWith } from "@field/validators/platform/outcomes";

import { progressed } from "../../platform/live";
import { openFollowUps } from "../follow-ups/open-follow-ups";
import { attemptChannels } from "./attempt-channel";
import type { AttemptChanges, StoredAttempt } from "./attempt-channel";
import { markVoters } from "./mark-voters";

/** Brings all that is derived from a member's attempts up to date, whether an upload or a void changed them. */
export async function followAttempts(
  scope: CampaignScope,
  memberId: string,
  changes: AttemptChanges,
): Promise<void> {
  const changed = [...changes.added, ...changes.rejudged];
  await followDepartures(scope, changed);
  await markVoters(scope, changed);
  await openFollowUps(scope, changed);
  for (const channel of Object.values(attemptChannels))
    await channel.settle?.(scope, memberId, changes);
  scope.touchVoters(changed.map(({ voterOrdinal }) => voterOrdinal));
  for (const id of new Set(changed.map(({ assignmentId }) => assignmentId)))
    progressed(scope, id, "attempts");
}

/** Keeps `voter.departed` in step with the Moved and Deceased results that stand. */
async function followDepartures(
  scope: CampaignScope,
  changed: StoredAttempt[],
): Promise<void> {
  const ordinals = changed
    .filter(({ outcome }) => hasTrait(outcome, "removesVoter"))
    .map(({ voterOrdinal }) => voterOrdinal);
  if (!ordinals.length) return;
  await scope.prepared(
    `update voter set departed = (
       select outcome from attempt
       where campaign_id = $1 and voter_id = voter.id and stands and not is_of_other_home and outcome = any ($3::text[])
       order by array_position($3, outcome) desc limit 1)
     where campaign_id = $1 and ordinal = any ($2)`,
    [scope.campaignId, ordinals, outcomesWith("removesVoter")],
  );
}
