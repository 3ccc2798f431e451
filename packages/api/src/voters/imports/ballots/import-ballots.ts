import { chunk, groupBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { BallotStatus } from "@field/validators/voters/ballot-options";
import type { ImportTally } from "@field/validators/voters/import-fields";

import type { JobRun } from "../../../platform/jobs/job";
import { blockOf, eachBlock } from "../../elections/blocks";
import { writeBallots } from "../../elections/write-ballots";
import { updateImport } from "../import-record";
import type { ImportRecord } from "../import-record";
import { saveRejections } from "../saving/save-rejections";
import { readBallotFile } from "./read-ballot-file";

/** Of the progress shown, the part that is reading. */
const READING = 0.6;
const BLOCKS_PER_STEP = 30;

const COUNTED_AS: Partial<Record<BallotStatus, keyof ImportTally>> = {
  requested: "ballotsRequested",
  sent: "ballotsSent",
  accepted: "ballotsAccepted",
  rejected: "ballotsRejected",
};

/**
 * Reads a ballot file whole, since any row may outweigh a voter's others, and then saves it. After a crash
 * it starts over, to the same result. Returns false if the import was canceled.
 */
export async function importBallots(
  job: JobRun<unknown>,
  record: ImportRecord,
): Promise<boolean> {
  const { transact, signal } = job;
  const { id, choices } = record;
  const isRunning = async (scope: CampaignScope): Promise<boolean> =>
    (
      await scope.prepared(
        "select 1 from voter_import where campaign_id = $1 and id = $2 and status = 'running'",
        [scope.campaignId, id],
      )
    ).length > 0;
  const goOn = (changes: Partial<ImportRecord>): Promise<boolean> =>
    transact(async (scope) => {
      if (!(await isRunning(scope))) return false;
      await updateImport(scope, id, changes);
      return true;
    });

  const file = await readBallotFile(job, record, (position, share) =>
    goOn({ position, progress: READING * share }),
  );
  if (!file) return false;
  const { rejections, tally } = file;

  await transact(async (scope) => {
    if (await isRunning(scope)) await saveRejections(scope, id, rejections);
  });
  const byBlock = groupBy(file.ballots(), ([ordinal]) => blockOf(ordinal));
  const blocks = Object.keys(byBlock).map(Number);
  // By block, because a deadlock makes one run twice.
  const changed = new Map<number, number>();
  for (const [step, some] of chunk(blocks, BLOCKS_PER_STEP).entries()) {
    signal.throwIfAborted();
    await eachBlock(transact, some, async (scope, block) => {
      if (!(await isRunning(scope))) return;
      const stated = new Map([[choices.electionId!, byBlock[block]!]]);
      changed.set(block, (await writeBallots(scope, stated, id)).size);
    });
    for (const block of some) {
      const count = changed.get(block);
      if (count === undefined) continue;
      tally.updated += count;
      tally.unchanged += byBlock[block]!.length - count;
      for (const [, status] of byBlock[block]!)
        if (COUNTED_AS[status]) tally[COUNTED_AS[status]]++;
    }
    const share = (step * BLOCKS_PER_STEP) / blocks.length;
    // Also after Cancel, whose report must count what was saved.
    await transact((scope) => updateImport(scope, id, { tally }));
    if (!(await goOn({ progress: READING + (1 - READING) * share })))
      return false;
  }
  return goOn({ tally });
}
