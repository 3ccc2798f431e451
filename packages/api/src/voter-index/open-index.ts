import { LRUCache } from "lru-cache";

import type { Services } from "../services";
import { perServer, transactIn } from "../services";
import { VoterIndex } from "./voter-index";

const IDLE_MS = 30 * 60_000;
const MAX_CAMPAIGNS = 200;

interface Follower {
  index: VoterIndex;
  running: Promise<unknown>;
  /** The catch-up that has not begun yet. Whoever asks meanwhile shares it. */
  waiting?: Promise<void>;
}

const followersOf = perServer(
  () =>
    new LRUCache<string, Follower>({
      max: MAX_CAMPAIGNS,
      ttl: IDLE_MS,
      ttlAutopurge: true,
      updateAgeOnGet: true,
    }),
);

/**
 * A campaign's index, holding everything committed before this call. Never call it inside a
 * transaction, and do not keep its bitsets across an await: they grow with the campaign.
 */
export async function openIndex(
  services: Services,
  campaignId: string,
): Promise<VoterIndex> {
  const followers = followersOf(services);
  const follower: Follower = followers.get(campaignId) ?? {
    index: new VoterIndex(transactIn(services, campaignId)),
    running: Promise.resolve(),
  };
  followers.set(campaignId, follower);

  if (!follower.waiting) {
    follower.waiting = follower.running.then(() => {
      follower.waiting = undefined;
      return follower.index.catchUp();
    });
    follower.running = Promise.allSettled([follower.waiting]);
  }
  await follower.waiting;
  return follower.index;
}
