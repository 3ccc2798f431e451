import { and, desc, eq, inArray } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import {
  ballotBlock,
  BALLOTS_PER_BLOCK,
  election,
} from "@field/db/schema/voters/elections";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { blockOf } from "./blocks";

const CURRENT_ID =
  "(select id from election where campaign_id = $1 and is_marked)";

const statusIn = (codes: Buffer | undefined, ordinal: number): BallotStatus =>
  BALLOT_STATUSES[codes?.[ordinal % BALLOTS_PER_BLOCK] ?? 0]!;

/** An election's blocks, or those that hold these voters. `first` is the ordinal of a block's first code. */
export async function readBallotCodes(
  { db, campaignId }: CampaignScope,
  electionId: string,
  ordinals?: number[],
): Promise<{ first: number; codes: Buffer }[]> {
  const rows = await db
    .select({ block: ballotBlock.block, codes: ballotBlock.statuses })
    .from(ballotBlock)
    .where(
      and(
        eq(ballotBlock.campaignId, campaignId),
        eq(ballotBlock.electionId, electionId),
        ordinals && inArray(ballotBlock.block, uniq(ordinals.map(blockOf))),
      ),
    );
  return rows.map(({ block, codes }) => ({
    first: block * BALLOTS_PER_BLOCK,
    codes,
  }));
}

/** Tells where these voters' ballots stand in an election. */
export async function readBallots(
  scope: CampaignScope,
  electionId: string,
  ordinals: number[],
): Promise<(ordinal: number) => BallotStatus> {
  const rows = await readBallotCodes(scope, electionId, ordinals);
  const blocks = new Map(
    rows.map(({ first, codes }) => [blockOf(first), codes]),
  );
  return (ordinal) => statusIn(blocks.get(blockOf(ordinal)), ordinal);
}

/** Tells where these voters' ballots stand in the current election. One statement, since every claim runs it. */
export async function currentBallots(
  scope: CampaignScope,
  ordinals: number[],
): Promise<(ordinal: number) => BallotStatus> {
  const rows = await scope.prepared<{ block: number; statuses: Buffer }>(
    `select block, statuses from ballot_block where campaign_id = $1 and block = any ($2)
       and election_id = ${CURRENT_ID}`,
    [scope.campaignId, uniq(ordinals.map(blockOf))],
  );
  const blocks = new Map(rows.map(({ block, statuses }) => [block, statuses]));
  return (ordinal) => statusIn(blocks.get(blockOf(ordinal)), ordinal);
}

/** Every election in which a voter has a ballot, latest first. */
export async function ballotsOfVoter(
  { db, campaignId }: CampaignScope,
  ordinal: number,
): Promise<{ electionId: string; name: string; status: BallotStatus }[]> {
  const rows = await db
    .select({
      electionId: election.id,
      name: election.name,
      codes: ballotBlock.statuses,
    })
    .from(election)
    .innerJoin(
      ballotBlock,
      and(
        eq(ballotBlock.campaignId, campaignId),
        eq(ballotBlock.electionId, election.id),
        eq(ballotBlock.block, blockOf(ordinal)),
      ),
    )
    .where(eq(election.campaignId, campaignId))
    .orderBy(desc(election.date));
  return rows
    .map(({ codes, ...row }) => ({ ...row, status: statusIn(codes, ordinal) }))
    .filter(({ status }) => status !== "none");
}

/** SQL for a ballot's place in `BALLOT_STATUSES`, from SQL for its election and voter. The campaign is `$1`. */
export const ballotCodeSql = (electionId: string, ordinal: string): string =>
  `coalesce((select get_byte(statuses, ${ordinal} % ${BALLOTS_PER_BLOCK}) from ballot_block
    where campaign_id = $1 and election_id = ${electionId} and block = ${ordinal} / ${BALLOTS_PER_BLOCK}), 0)`;

export const currentBallotCodeSql = (ordinal: string): string =>
  ballotCodeSql(CURRENT_ID, ordinal);
