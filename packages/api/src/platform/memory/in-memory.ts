import { LRUCache } from "lru-cache";

import type { Services } from "../services";
import { perServer } from "../services";

const IDLE_MS = 30 * 60_000;
/** Even an empty index takes some room. */
const LEAST_BYTES = 500_000;

/** A copy of part of one campaign, which can be dropped at any time. */
export interface CampaignIndex {
  /** Applies everything committed so far. Calls never overlap; after a failure the next one resumes. */
  catchUp: () => Promise<void>;
  /** An estimate. */
  readonly bytes: number;
}

interface Follower<Index> {
  index: Index;
  running: Promise<unknown>;
  /** The catch-up that has not begun yet. Whoever asks meanwhile shares it. */
  waiting?: Promise<void>;
}

/** With `partId`, a campaign has several of the kind, such as one for each phone bank. */
type IndexKey = [services: Services, campaignId: string, partId?: string];

export interface IndexKind<Index> {
  /** The index, holding everything committed before this call. Never call it inside a transaction. */
  open: (...key: IndexKey) => Promise<Index>;
  /** The index as it is, if there is one. It may be behind, or still loading. */
  held: (...key: IndexKey) => Index | undefined;
  /** Whether it can be opened without pushing out an index that someone may want. */
  hasRoom: (...key: IndexKey) => boolean;
}

const followersOf = perServer(
  ({ settings }) =>
    new LRUCache<string, { follower: Follower<CampaignIndex> }>({
      maxSize: settings.INDEX_MEMORY_MB * 1e6,
      // An index larger than the whole budget is still kept, alone.
      sizeCalculation: ({ follower }) =>
        Math.min(
          LEAST_BYTES + follower.index.bytes,
          settings.INDEX_MEMORY_MB * 1e6,
        ),
      ttl: IDLE_MS,
      ttlAutopurge: true,
    }),
);

/** Keeps an index of this kind for each campaign in use. All kinds share one budget, and the least recently used goes first. */
export function inMemory<Index extends CampaignIndex>(
  name: string,
  create: (services: Services, campaignId: string, partId: string) => Index,
): IndexKind<Index> {
  const keyOf = (...ids: string[]): string => [name, ...ids].join(" ");
  return {
    async open(services, campaignId, partId = "") {
      const [followers, key] = [
        followersOf(services),
        keyOf(campaignId, partId),
      ];
      const follower = followers.get(key)?.follower ?? {
        index: create(services, campaignId, partId),
        running: Promise.resolve(),
      };
      // The cache weighs an entry again only when it is given a new object.
      followers.set(key, { follower });
      await catchUp(follower);
      followers.set(key, { follower });
      return follower.index as Index;
    },
    held(services, campaignId, partId = "") {
      const [followers, key] = [
        followersOf(services),
        keyOf(campaignId, partId),
      ];
      const entry = followers.get(key);
      // Setting it again starts its idle time afresh.
      if (entry) followers.set(key, entry);
      return entry?.follower.index as Index | undefined;
    },
    hasRoom(services, campaignId, partId = "") {
      const followers = followersOf(services);
      return (
        followers.has(keyOf(campaignId, partId)) ||
        followers.calculatedSize < followers.maxSize / 2
      );
    },
  };
}

function catchUp(follower: Follower<CampaignIndex>): Promise<void> {
  if (!follower.waiting) {
    follower.waiting = follower.running.then(() => {
      follower.waiting = undefined;
      return follower.index.catchUp();
    });
    follower.running = Promise.allSettled([follower.waiting]);
  }
  return follower.waiting;
}
