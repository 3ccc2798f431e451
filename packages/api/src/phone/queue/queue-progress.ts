import { LRUCache } from "lru-cache";

import type { CampaignScope } from "@field/db";
import type { PhoneProgress } from "@field/validators/phone/banks";

import { perServer } from "../../platform/services";
import type { Services } from "../../platform/services";

const FRESH_BELOW_ATTEMPTED = 500;
const ATTEMPTED_PER_MS_KEPT = 5;
const RECOUNT_MS = 100;

interface Counted {
  id: string;
  phoneCount: number;
}

export async function queueProgress(
  scope: CampaignScope,
  assignment: Counted,
): Promise<PhoneProgress> {
  const [counts] = await scope.prepared<Omit<PhoneProgress, "total">>(
    `select count(*) as attempted, count(*) filter (where contacted) as contacted
     from queue_entry where campaign_id = $1 and assignment_id = $2 and attempted`,
    [scope.campaignId, assignment.id],
  );
  return { ...counts!, total: assignment.phoneCount };
}

const recent = perServer(
  () => new LRUCache<string, PhoneProgress>({ max: 1_000 }),
);

/** Every caller asks on Home and after every call, so a count that is slow to make is shared for a while. A small one is always fresh. */
export async function teamProgress(
  services: Services,
  scope: CampaignScope,
  assignment: Counted,
): Promise<PhoneProgress> {
  const counts = recent(services);
  const kept = counts.peek(assignment.id, { allowStale: true });
  if (kept && counts.has(assignment.id)) return kept;
  // So that a crowd does not all count at once.
  if (kept) counts.set(assignment.id, kept, { ttl: RECOUNT_MS });
  const progress = await queueProgress(scope, assignment);
  if (progress.attempted >= FRESH_BELOW_ATTEMPTED)
    counts.set(assignment.id, progress, {
      ttl: Math.floor(progress.attempted / ATTEMPTED_PER_MS_KEPT),
    });
  return progress;
}
