import type { CampaignScope } from "@field/db";

import { followAttempts } from "./follow-attempts";
import { rejudgeAttempts } from "./store-attempts";
import type { VoidStep } from "./void-reach";
import { capturesBehind, TOGGLE_VOID } from "./void-reach";

const MARK = `
  update attempt set ${TOGGLE_VOID} where campaign_id = $1 and id = any ($3) returning supersedes`;

/** Makes some more of a member's attempts follow a void, or its undoing. Returns how many. */
export async function voidAttempts(
  scope: CampaignScope,
  step: VoidStep,
): Promise<number> {
  const { voidId, memberId } = step;
  const ids = await capturesBehind(scope, "attempt", step);
  if (!ids.length) return 0;
  const marked = await scope.sql<{ supersedes: string | null }>(MARK, [
    scope.campaignId,
    voidId,
    ids,
  ]);
  const rejudged = await rejudgeAttempts(scope, memberId, [
    ...ids,
    ...marked.flatMap(({ supersedes }) => supersedes ?? []),
  ]);
  await followAttempts(scope, memberId, { added: [], rejudged });
  return ids.length;
}
