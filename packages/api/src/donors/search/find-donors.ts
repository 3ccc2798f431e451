import { and, eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { donor } from "@field/db/schema/donors";
import type { Donor, DonorFilters } from "@field/validators/donors";

import type { Services, Transact } from "../../services";
import { perServer, transactIn } from "../../services";
import { DonorIndex } from "./donor-index";

const PAGE = 2_000;
const START = { version: 0, id: "00000000-0000-0000-0000-000000000000" };

interface Follower {
  index: DonorIndex;
  seen: typeof START;
  running: Promise<unknown>;
}

const followersOf = perServer(
  () =>
    new LRUCache<string, Follower>({
      max: 200,
      ttl: 30 * 60_000,
      ttlAutopurge: true,
      updateAgeOnGet: true,
    }),
);

/** Versions commit in order and a changed donor only moves forward, so whatever lies past the last row seen is all that is new. */
async function catchUp(follower: Follower, transact: Transact): Promise<void> {
  for (let count = PAGE; count === PAGE;) {
    const { version, id } = follower.seen;
    const rows = await transact(
      ({ db, campaignId }) =>
        db
          .select()
          .from(donor)
          .where(
            and(
              eq(donor.campaignId, campaignId),
              sql`(${donor.version}, ${donor.id}) > (${version}, ${id})`,
            ),
          )
          .orderBy(donor.version, donor.id)
          .limit(PAGE),
      { readOnly: true, keyed: true },
    );
    for (const row of rows) follower.index.put(row);
    follower.seen = rows.at(-1) ?? follower.seen;
    count = rows.length;
  }
}

/** Every donor that fits, as of this call, whichever process changed them. Never call it inside a transaction. */
export async function findDonors(
  services: Services,
  campaignId: string,
  filters: DonorFilters,
): Promise<Donor[]> {
  const followers = followersOf(services);
  const follower = followers.get(campaignId) ?? {
    index: new DonorIndex(),
    seen: START,
    running: Promise.resolve(),
  };
  followers.set(campaignId, follower);
  const caughtUp = follower.running.then(() =>
    catchUp(follower, transactIn(services, campaignId)),
  );
  follower.running = Promise.allSettled([caughtUp]);
  await caughtUp;
  return follower.index.search(filters);
}
