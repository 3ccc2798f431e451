import { uniq } from "es-toolkit";
import pMap from "p-map";

import { errorCode } from "@field/db";
import type { CampaignScope } from "@field/db";
import { BALLOTS_PER_BLOCK } from "@field/db/schema/voters/elections";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";

import type { Transact } from "../../platform/services";

export const ACCEPTED = BALLOT_STATUSES.indexOf("accepted");

/** Blocks share this many locks, so that no transaction needs more. */
const LOCKS = 16;
const BLOCKS_AT_ONCE = 3;
const DEADLOCK = "40P01";

export const blockOf = (ordinal: number): number =>
  Math.floor(ordinal / BALLOTS_PER_BLOCK);

/** Makes writers of these blocks take turns, in every election. Not a row lock, since a block may have no row yet. */
export async function lockBlocks(
  scope: CampaignScope,
  blocks: number[] = [...Array(LOCKS).keys()],
): Promise<void> {
  await scope.prepared(
    "select pg_advisory_xact_lock(hashtext($1), lock) from unnest($2::int[]) as lock",
    [
      `ballots ${scope.campaignId}`,
      uniq(blocks.map((block) => block % LOCKS)).sort((a, b) => a - b),
    ],
  );
}

/** Works on each block in a short transaction of its own, which holds the block's lock. */
export async function eachBlock(
  transact: Transact,
  blocks: Iterable<number>,
  work: (scope: CampaignScope, block: number) => Promise<unknown>,
): Promise<void> {
  const workOn = async (block: number): Promise<void> => {
    try {
      await transact(
        async (scope) => {
          await lockBlocks(scope, [block]);
          await work(scope, block);
        },
        { keyed: true },
      );
    } catch (error) {
      // An import of voters locks them first and their blocks after.
      if (errorCode(error) !== DEADLOCK) throw error;
      await workOn(block);
    }
  };
  await pMap(blocks, workOn, { concurrency: BLOCKS_AT_ONCE });
}
