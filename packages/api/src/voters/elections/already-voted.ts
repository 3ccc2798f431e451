// Keeps each voter's `alreadyVoted`, which queues, turfs and the map read, equal to "accepted in the current election".

import { and, eq, ne } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import {
  ballotBlock,
  BALLOTS_PER_BLOCK,
  election,
} from "@field/db/schema/voters/elections";
import { MINUTE_MS } from "@field/rules/platform/durations";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import type { Transact } from "../../platform/services";
import { electionChanged, votersChanged } from "../events";
import { ACCEPTED, eachBlock, lockBlocks } from "./blocks";
import { readBallotCodes } from "./read-ballots";
import { currentElection, pickCurrent } from "./read-elections";

// The byte's place wraps round, because the planner may test it before the range.
const MARK = `
  update voter set already_voted = not already_voted
  where campaign_id = $1 and ordinal >= $2 and ordinal < $2 + ${BALLOTS_PER_BLOCK}
    and already_voted <> (get_byte($3, ordinal % ${BALLOTS_PER_BLOCK}) = ${ACCEPTED})
  returning ordinal`;

/** Marks the voters of a locked block by its codes in the current election. */
export async function markBlock(
  scope: CampaignScope,
  block: number,
  codes: Buffer = Buffer.alloc(BALLOTS_PER_BLOCK),
): Promise<void> {
  const marked = await scope.prepared<{ ordinal: number }>(MARK, [
    scope.campaignId,
    block * BALLOTS_PER_BLOCK,
    codes,
  ]);
  if (marked.length === 0) return;
  const ordinals = marked.map(({ ordinal }) => ordinal);
  scope.touchVoters(ordinals);
  await votersChanged.announce(scope, ordinals);
}

/** Marks everyone afresh if another election has become current. Safe to repeat, and to cut short. */
export async function followCurrentElection(transact: Transact): Promise<void> {
  const current = await transact(currentElection);
  if (!current || current.isMarked) return;
  const isOurs = eq(election.campaignId, current.campaignId);
  const blocks = await transact(async (scope) => {
    // Waits for writers who began under the election before.
    await lockBlocks(scope);
    await scope.db
      .update(election)
      .set({ isMarked: false })
      .where(and(isOurs, election.isMarked, ne(election.id, current.id)));
    return scope.db
      .selectDistinct({ block: ballotBlock.block })
      .from(ballotBlock)
      .where(eq(ballotBlock.campaignId, scope.campaignId));
  });
  const isStillCurrent = async (scope: CampaignScope): Promise<boolean> =>
    (await currentElection(scope))?.id === current.id;

  await eachBlock(
    transact,
    blocks.map(({ block }) => block),
    async (scope, block) => {
      if (!(await isStillCurrent(scope))) return;
      const [held] = await readBallotCodes(scope, current.id, [
        block * BALLOTS_PER_BLOCK,
      ]);
      await markBlock(scope, block, held?.codes);
    },
  );
  await electionChanged.announce(transact);
  await transact(async (scope) => {
    await lockBlocks(scope);
    if (await isStillCurrent(scope))
      await scope.db
        .update(election)
        .set({ isMarked: eq(election.id, current.id) })
        .where(isOurs);
  });
}

/** Moves campaigns on when an election's day has passed, and finishes a move that a crash cut short. */
export const currentElectionChore: Chore = {
  name: "current election",
  everyMs: MINUTE_MS,
  atStart: true,
  async run(services) {
    const all = await services.database.db
      .select()
      .from(election)
      .orderBy(election.date, election.name);
    for (const own of Object.values(groupBy(all, (one) => one.campaignId))) {
      const current = pickCurrent(own, services.now());
      if (current && !current.isMarked)
        await followCurrentElection(transactIn(services, current.campaignId));
    }
  },
};
