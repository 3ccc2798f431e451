import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  ballotChange,
  BALLOTS_PER_BLOCK,
} from "@field/db/schema/voters/elections";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { blockOf, lockBlocks } from "./blocks";
import { ballotsOfVoter } from "./read-ballots";
import { writeBallots } from "./write-ballots";
import type { StatedBallot } from "./write-ballots";

interface Step {
  status: BallotStatus;
  importId?: string;
}

const progressOf = (status: BallotStatus): number =>
  status === "accepted" ? Infinity : BALLOT_STATUSES.indexOf(status);

/** Gives the kept voter whichever ballot is further along in each election. Undoing the file that brought it still takes it back. */
export async function mergeBallots(
  scope: CampaignScope,
  kept: number,
  gone: number,
): Promise<void> {
  await lockBlocks(scope, [kept, gone].map(blockOf));
  const own = await ballotsOfVoter(scope, kept);
  for (const { electionId, status } of await ballotsOfVoter(scope, gone)) {
    const held =
      own.find((ballot) => ballot.electionId === electionId)?.status ?? "none";
    const further = (other: BallotStatus): BallotStatus =>
      progressOf(other) > progressOf(held) ? other : held;
    if (further(status) === held) continue;
    for (const step of await stepsTo(scope, electionId, [gone, status]))
      await writeBallots(
        scope,
        new Map<string, StatedBallot[]>([
          [electionId, [[kept, further(step.status)]]],
        ]),
        step.importId,
      );
  }
}

/** Where a ballot stood before any import, and after each that spoke of it. */
async function stepsTo(
  scope: CampaignScope,
  electionId: string,
  [ordinal, latest]: [number, BallotStatus],
): Promise<Step[]> {
  const at = ordinal % BALLOTS_PER_BLOCK;
  const ofBlock = await scope.db
    .select()
    .from(ballotChange)
    .where(
      ofCampaign(
        scope,
        ballotChange,
        eq(ballotChange.electionId, electionId),
        eq(ballotChange.block, blockOf(ordinal)),
      ),
    )
    .orderBy(ballotChange.turn);
  const changes = ofBlock.filter(({ replaced }) => replaced[at] !== 0);
  return [
    ...changes.map(({ replaced }) => BALLOT_STATUSES[replaced[at]! - 1]!),
    latest,
  ].map((status, turn) => ({ status, importId: changes[turn - 1]?.importId }));
}
