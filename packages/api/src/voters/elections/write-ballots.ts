import { groupBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { BALLOTS_PER_BLOCK } from "@field/db/schema/voters/elections";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { markBlock } from "./already-voted";
import { ACCEPTED, blockOf, lockBlocks } from "./blocks";
import { currentElection } from "./read-elections";

/** "not_accepted" takes back a vote, and leaves any other status alone. */
export type StatedBallot = [
  ordinal: number,
  status: BallotStatus | "not_accepted",
];

interface BlockKey {
  electionId: string;
  block: number;
}

export interface Block extends BlockKey {
  statuses: Buffer;
}

const READ = `
  select
    (select statuses from ballot_block where campaign_id = $1 and election_id = key.election_id and block = key.block),
    (select replaced from ballot_change
     where campaign_id = $1 and election_id = key.election_id and block = key.block and import_id = $4)
  from unnest($2::uuid[], $3::int[]) with ordinality as key (election_id, block, place) order by place`;

const STORE = `
  insert into ballot_block (campaign_id, election_id, block, statuses)
  select $1, * from unnest($2::uuid[], $3::int[], $4::bytea[])
  on conflict (campaign_id, election_id, block) do update set statuses = excluded.statuses`;

const REMEMBER = `
  insert into ballot_change (campaign_id, import_id, election_id, block, replaced, turn)
  select $1, $5, given.*, (
    select coalesce(max(turn), 0) + 1 from ballot_change
    where campaign_id = $1 and election_id = given.election_id and block = given.block)
  from unnest($2::uuid[], $3::int[], $4::bytea[]) as given (election_id, block, replaced)
  on conflict (campaign_id, election_id, block, import_id) do update set replaced = excluded.replaced`;

const keysOf = (scope: CampaignScope, blocks: BlockKey[]): unknown[] => [
  scope.campaignId,
  blocks.map(({ electionId }) => electionId),
  blocks.map(({ block }) => block),
];

/** Sets ballots, given under their elections' ids, and returns the voters for whom that changed something. With `importId`, it can be undone. */
export async function writeBallots(
  scope: CampaignScope,
  byElection: Map<string, StatedBallot[]>,
  importId?: string,
): Promise<Set<number>> {
  const changedVoters = new Set<number>();
  const wanted = [...byElection].flatMap(([electionId, ballots]) =>
    Object.entries(groupBy(ballots, ([ordinal]) => blockOf(ordinal))).map(
      ([block, stated]) => ({ electionId, block: Number(block), stated }),
    ),
  );
  if (wanted.length === 0) return changedVoters;
  await lockBlocks(
    scope,
    wanted.map(({ block }) => block),
  );
  const stored = await scope.prepared<
    Record<"statuses" | "replaced", Buffer | null>
  >(READ, [...keysOf(scope, wanted), importId]);

  const touched: number[] = [];
  const blocks = wanted.map(({ stated, ...key }, place) => {
    const before = stored[place]!.statuses ?? Buffer.alloc(BALLOTS_PER_BLOCK);
    const replaced = stored[place]!.replaced ?? Buffer.alloc(BALLOTS_PER_BLOCK);
    const statuses = Buffer.from(before);
    for (const [ordinal, status] of stated) {
      const at = ordinal % BALLOTS_PER_BLOCK;
      if (status === "not_accepted" && before[at] !== ACCEPTED) continue;
      replaced[at] ||= before[at]! + 1;
      statuses[at] =
        status === "not_accepted" ? 0 : BALLOT_STATUSES.indexOf(status);
      if (statuses[at] !== before[at]) touched.push(ordinal);
      if (statuses[at] !== replaced[at] - 1) changedVoters.add(ordinal);
    }
    return { ...key, statuses, replaced, isChanged: !statuses.equals(before) };
  });

  if (importId)
    await scope.prepared(REMEMBER, [
      ...keysOf(scope, blocks),
      blocks.map(({ replaced }) => replaced),
      importId,
    ]);
  await storeBlocks(
    scope,
    blocks.filter(({ isChanged }) => isChanged),
  );
  scope.touchVoters(touched);
  return changedVoters;
}

/** Stores locked blocks, and marks who has voted. */
export async function storeBlocks(
  scope: CampaignScope,
  blocks: Block[],
): Promise<void> {
  if (blocks.length === 0) return;
  await scope.prepared(STORE, [
    ...keysOf(scope, blocks),
    blocks.map(({ statuses }) => statuses),
  ]);
  const current = await currentElection(scope);
  for (const { electionId, block, statuses } of blocks)
    if (electionId === current?.id) await markBlock(scope, block, statuses);
}

export async function setBallots(
  scope: CampaignScope,
  electionId: string,
  ballots: StatedBallot[],
): Promise<void> {
  await writeBallots(scope, new Map([[electionId, ballots]]));
}
