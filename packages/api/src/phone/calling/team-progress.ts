import { LRUCache } from "lru-cache";

import type { CampaignScope } from "@field/db";
import type { PhoneProgress } from "@field/validators/phone/banks";

import { perServer } from "../../platform/services";
import type { Services } from "../../platform/services";
import { queueProgress } from "../queue/queue-progress";

const ATTEMPTED_PER_SECOND_KEPT = 5_000;

const recent = perServer(
  () => new LRUCache<string, PhoneProgress>({ max: 1_000 }),
);

/** Every caller asks on Home and after every call, so a count that is slow to make is shared for a while. A small one is always fresh. */
export async function teamProgress(
  services: Services,
  scope: CampaignScope,
  assignment: { id: string; voterCount: number },
): Promise<PhoneProgress> {
  const kept = recent(services).get(assignment.id);
  if (kept) return kept;
  const progress = await queueProgress(scope, assignment);
  const seconds = Math.floor(progress.attempted / ATTEMPTED_PER_SECOND_KEPT);
  if (seconds)
    recent(services).set(assignment.id, progress, { ttl: seconds * 1_000 });
  return progress;
}
