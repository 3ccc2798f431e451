import { isDeepStrictEqual } from "node:util";
import { TypedFastBitSet } from "typedfastbitset";

import type { CampaignScope } from "@field/db";

import type { Transact } from "../../../platform/services";
import { listRuns } from "../import-record";
import type { ImportRecord } from "../import-record";
import type { RowPlan } from "../rows/row-plan";
import { Listings } from "../undoing/listings";
import { readChanged, readListings } from "../undoing/undo-record";

/** About 300 MB. Further rows are read as any other. */
const MOST_ROWS = 5_000_000;

/** The rows of the last file that was read the same way, as far as saving them again is sure to change nothing. */
export interface SeenRows {
  /** The place in `listings` of the row with this hash. */
  find: (hash: string) => number | undefined;
  listings: Listings;
}

/** Thirty bits, which a Map keeps without boxing. Of two rows that share them, one is simply read again. */
const shortKey = (hash: string): number =>
  (hash.charCodeAt(0) << 22) ^
  (hash.charCodeAt(1) << 15) ^
  (hash.charCodeAt(2) << 8) ^
  hash.charCodeAt(3);

export async function readSeenRows(
  transact: Transact,
  record: ImportRecord,
  plan: RowPlan,
): Promise<SeenRows | undefined> {
  const { mapping, choices, fingerprint } = record;
  // Such a mark is about whichever election is current.
  if (plan.kind !== "voters" || mapping.alreadyVoted || choices.everyoneVoted)
    return;
  const runs = await transact(listRuns);
  const at = runs.findLastIndex(
    (run) =>
      run.status === "done" &&
      run.fingerprint === fingerprint &&
      isDeepStrictEqual([run.mapping, run.choices], [mapping, choices]),
  );
  const [last, since] = [runs[at], runs.slice(at + 1)];
  if (!last || since.some(({ status }) => status === "undone")) return;

  const stale = await readChanged(
    transact,
    since.map(({ id }) => id),
  );
  for (const { ordinal } of await transact(readAbsent)) stale.add(ordinal);
  const once = new TypedFastBitSet();
  const places = new Map<number, number>();
  const pages: Buffer[] = [];
  let count = 0;
  for await (const page of readListings(transact, last)) {
    const fits = count < MOST_ROWS;
    if (fits) pages.push(page.bytes);
    for (let at = 0; at < page.count; at++) {
      // Of a voter's several rows, only the last had its way.
      if (!once.checkedAdd(page.ordinal(at))) stale.add(page.ordinal(at));
      if (fits) places.set(shortKey(page.hash(at)), count++);
    }
  }
  const listings = new Listings(choices, Buffer.concat(pages));
  return {
    listings,
    find(hash) {
      const at = places.get(shortKey(hash));
      return at !== undefined &&
        listings.hash(at) === hash &&
        !stale.has(listings.ordinal(at))
        ? at
        : undefined;
    },
  };
}

/** Everyone who is inactive, deleted or merged away. */
function readAbsent({
  sql,
  campaignId,
}: CampaignScope): Promise<{ ordinal: number }[]> {
  return sql(
    "select ordinal from voter where campaign_id = $1 and not active union all select ordinal from former_voter where campaign_id = $1",
    [campaignId],
  );
}
