import { eq, getTableColumns, inArray } from "drizzle-orm";
import { omit, uniq } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import {
  ballotChange,
  BALLOTS_PER_BLOCK,
} from "@field/db/schema/voters/elections";
import { voterImport } from "@field/db/schema/voters/imports";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { blockOf, lockBlocks } from "./blocks";
import { ballotsOfVoter, readBallots } from "./read-ballots";
import { setBallots } from "./write-ballots";

type Change = typeof ballotChange.$inferSelect & { sequence: number | null };

/** Where a ballot stood before any import, and after each that spoke of it. */
interface History {
  first: BallotStatus;
  after: Map<string, BallotStatus>;
}

const progressOf = (status: BallotStatus): number =>
  status === "accepted" ? Infinity : BALLOT_STATUSES.indexOf(status);

const further = (one: BallotStatus, other: BallotStatus): BallotStatus =>
  progressOf(other) > progressOf(one) ? other : one;

const speaksOf = ({ block, replaced }: Change, ordinal: number): boolean =>
  block === blockOf(ordinal) && replaced[ordinal % BALLOTS_PER_BLOCK] !== 0;

/** Gives the kept voter whichever ballot is further along in each election, now and before each file that may be undone. */
export async function mergeBallots(
  scope: CampaignScope,
  kept: number,
  gone: number,
): Promise<void> {
  const both = [kept, gone];
  await lockBlocks(scope, both.map(blockOf));
  const all = await readChanges(scope, both.map(blockOf));
  const electionIds = [
    ...(await ballotsOfVoter(scope, gone)),
    ...all.filter((change) => speaksOf(change, gone)),
  ].map(({ electionId }) => electionId);

  for (const electionId of uniq(electionIds)) {
    const statusOf = await readBallots(scope, electionId, both);
    const changes = all.filter((change) => change.electionId === electionId);
    const histories = both.map((one) => historyOf(changes, one, statusOf(one)));
    const own = changesForBoth(changes, kept, gone);
    retell(own, kept, histories);
    await replaceChanges(scope, own);
    await setBallots(scope, electionId, [
      [kept, further(statusOf(kept), statusOf(gone))],
    ]);
  }
}

function readChanges(
  scope: CampaignScope,
  blocks: number[],
): Promise<Change[]> {
  return scope.db
    .select({
      ...getTableColumns(ballotChange),
      sequence: voterImport.sequence,
    })
    .from(ballotChange)
    .leftJoin(
      voterImport,
      ofCampaign(scope, voterImport, eq(voterImport.id, ballotChange.importId)),
    )
    .where(ofCampaign(scope, ballotChange, inArray(ballotChange.block, blocks)))
    .orderBy(ballotChange.turn);
}

function historyOf(
  changes: Change[],
  ordinal: number,
  latest: BallotStatus,
): History {
  const history: History = { first: latest, after: new Map() };
  for (const change of changes.toReversed()) {
    if (!speaksOf(change, ordinal)) continue;
    history.after.set(change.importId, history.first);
    history.first =
      BALLOT_STATUSES[change.replaced[ordinal % BALLOTS_PER_BLOCK]! - 1]!;
  }
  return history;
}

/** The changes to the kept voter's block, with an empty one in its turn for each import that reached only the other's. */
function changesForBoth(
  changes: Change[],
  kept: number,
  gone: number,
): Change[] {
  const block = blockOf(kept);
  const own = changes.filter((change) => change.block === block);
  for (const other of changes.filter((change) => speaksOf(change, gone))) {
    if (own.some(({ importId }) => importId === other.importId)) continue;
    const last = own.findLastIndex((one) => one.sequence! < other.sequence!);
    const replaced = Buffer.alloc(BALLOTS_PER_BLOCK);
    own.splice(last + 1, 0, { ...other, block, replaced });
  }
  return own;
}

/** Writes both histories into the changes as one voter's. A file that the other record outweighed vouches for nothing. */
function retell(changes: Change[], kept: number, histories: History[]): void {
  let statuses = histories.map(({ first }) => first);
  for (const { importId, replaced } of changes) {
    const before = statuses.reduce(further);
    const stated = histories.map(({ after }) => after.get(importId));
    statuses = statuses.map((status, at) => stated[at] ?? status);
    const after = statuses.reduce(further);
    replaced[kept % BALLOTS_PER_BLOCK] =
      after !== before || stated.includes(after)
        ? BALLOT_STATUSES.indexOf(before) + 1
        : 0;
  }
}

/** Stores a block's changes in this order. */
async function replaceChanges(
  { db }: CampaignScope,
  changes: Change[],
): Promise<void> {
  const { campaignId, electionId, block, importId } = ballotChange;
  for (const [at, change] of changes.entries()) {
    const set = { turn: at + 1, replaced: change.replaced };
    await db
      .insert(ballotChange)
      .values({ ...omit(change, ["sequence"]), ...set })
      .onConflictDoUpdate({
        target: [campaignId, electionId, block, importId],
        set,
      });
  }
}
