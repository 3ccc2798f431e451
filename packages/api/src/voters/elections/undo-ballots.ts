import { and, eq, inArray } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { uniq } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import {
  ballotBlock,
  ballotChange,
  BALLOTS_PER_BLOCK,
} from "@field/db/schema/voters/elections";

import type { Transact } from "../../platform/services";
import { followCurrentElection } from "./already-voted";
import { eachBlock, lockBlocks } from "./blocks";
import { forgetEmptyElections } from "./save-elections";
import { storeBlocks } from "./write-ballots";

type Change = typeof ballotChange.$inferSelect;

/** Takes back the ballots and votes that an import set. What a later import said of a voter stays. Safe to repeat. */
export async function undoBallots(
  transact: Transact,
  importId: string,
): Promise<void> {
  // Waits out the last writes of an import that was just canceled.
  await transact((scope) => lockBlocks(scope));
  const changed = await transact(({ db, campaignId }) =>
    db
      .select({
        electionId: ballotChange.electionId,
        block: ballotChange.block,
      })
      .from(ballotChange)
      .where(
        and(
          eq(ballotChange.campaignId, campaignId),
          eq(ballotChange.importId, importId),
        ),
      ),
  );
  const electionIds = uniq(changed.map(({ electionId }) => electionId));
  await eachBlock(
    transact,
    uniq(changed.map(({ block }) => block)),
    (scope, block) => undoBlock(scope, importId, electionIds, block),
  );
  await transact((scope) => forgetEmptyElections(scope, electionIds));
  await followCurrentElection(transact);
}

async function undoBlock(
  scope: CampaignScope,
  importId: string,
  electionIds: string[],
  block: number,
): Promise<void> {
  const { db } = scope;
  const inBlock = (
    table: typeof ballotBlock | typeof ballotChange,
    ids = electionIds,
  ): SQL | undefined =>
    and(
      eq(table.campaignId, scope.campaignId),
      inArray(table.electionId, ids),
      eq(table.block, block),
    );
  const undone = await db
    .delete(ballotChange)
    .where(and(inBlock(ballotChange), eq(ballotChange.importId, importId)))
    .returning();
  const others = await db
    .select()
    .from(ballotChange)
    .where(inBlock(ballotChange))
    .orderBy(ballotChange.turn);
  const blocks = await db
    .select()
    .from(ballotBlock)
    .where(inBlock(ballotBlock));

  // The next import to speak of a voter inherits what this one replaced, so that it can be undone in its turn.
  const heirs = new Set<Change>();
  for (const { electionId, turn, replaced } of undone) {
    const held = blocks.find((one) => one.electionId === electionId);
    const later = others.filter(
      (other) => other.electionId === electionId && other.turn > turn,
    );
    replaced.forEach((byte, at) => {
      if (byte === 0) return;
      const heir = later.find((other) => other.replaced[at] !== 0);
      if (heir) {
        heir.replaced[at] = byte;
        heirs.add(heir);
      } else if (held && held.statuses[at] !== byte - 1) {
        held.statuses[at] = byte - 1;
        scope.touchVoters([block * BALLOTS_PER_BLOCK + at]);
      }
    });
  }

  for (const heir of heirs)
    await db
      .update(ballotChange)
      .set({ replaced: heir.replaced })
      .where(
        and(
          inBlock(ballotChange, [heir.electionId]),
          eq(ballotChange.importId, heir.importId),
        ),
      );
  await storeBlocks(scope, blocks);
}
