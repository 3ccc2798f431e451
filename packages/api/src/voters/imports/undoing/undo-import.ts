import { and, eq, inArray } from "drizzle-orm";
import { chunk, difference } from "es-toolkit";

import { advanceCounter, giveWay } from "@field/db";
import type { CampaignScope } from "@field/db";
import { importBatch, importRejection } from "@field/db/schema/voters/imports";
import { keptField } from "@field/db/schema/voters/kept";

import { refuse } from "../../../platform/errors";
import { enqueue } from "../../../platform/jobs/job";
import type { Job, JobRun } from "../../../platform/jobs/job";
import type { JobQueue } from "../../../platform/jobs/job-queue";
import { recordAction } from "../../../team";
import { undoBallots } from "../../elections/undo-ballots";
import { votersPlaced, votersUndone } from "../../events";
import { keptKeys } from "../../kept/kept-fields";
import { deleteVoters } from "../../records/delete-voters";
import { placeZipVoters } from "../../streets/place-zip-voters";
import { getImport, listRuns, stands, updateImport } from "../import-record";
import { handOverChanges, handOverVoters } from "./hand-over";
import { restoreVoters } from "./restore-voters";
import { readChanged, readOrdinals, takeChanges } from "./undo-record";

const RESTORED_AT_ONCE = 1_000;
/** Many, because each deletion goes through every saved list. */
const DELETED_AT_ONCE = 5_000;

export async function startUndo(
  scope: CampaignScope,
  jobs: JobQueue,
  memberId: string,
  id: string,
): Promise<void> {
  // The counter's lock keeps another import or undo from starting meanwhile.
  await advanceCounter(scope, "import", 0);
  const record = await getImport(scope, id, { lock: true });
  if (record.status === "undoing" || record.status === "undone") return;
  if (!stands(record))
    throw refuse("CONFLICT", "An import can be undone once it has ended.");
  if (record.sequence === null)
    throw refuse(
      "CONFLICT",
      "This import ran in an earlier version, which kept no record to undo it by.",
    );
  if (
    (await listRuns(scope)).some(
      ({ status }) => status === "running" || status === "undoing",
    )
  )
    throw refuse(
      "CONFLICT",
      "Another import is running or being undone. Try again when it has ended.",
    );
  await updateImport(scope, id, { status: "undoing", progress: 0 });
  await enqueue(jobs, scope, undoImportJob, { id });
  await recordAction(
    scope,
    memberId,
    "import",
    `Undid the import of ${record.name}`,
  );
}

/** Leaves the voters as the other imports alone would have. Every step may be repeated. */
export const undoImportJob: Job<{ id: string }> = {
  name: "undo-voter-import",

  async run(job) {
    const {
      transact,
      data: { id },
    } = job;
    const record = await transact((scope) => getImport(scope, id));
    if (record.status !== "undoing") return;
    const later = (await transact(listRuns)).filter(
      (run) => stands(run) && run.sequence! > record.sequence!,
    );

    await undoBallots(transact, id);
    const added = await readOrdinals(transact, id, "added");
    const addedCount = added.size();
    await handOverVoters(job, id, added, later);
    await handOverChanges(job, id, later);

    const changed = (await readChanged(transact, [id])).array();
    const inPages = pager(job, changed.length + added.size());
    const moves = await inPages(
      changed,
      RESTORED_AT_ONCE,
      async (scope, ordinals) => {
        const changes = await takeChanges(scope, id, ordinals);
        await restoreVoters(scope, changes);
        return changes.filter(({ before }) => before.placement === "zip")
          .length;
      },
    );
    const deleted = await inPages(
      added.array(),
      DELETED_AT_ONCE,
      (scope, ordinals) =>
        deleteUntouched(scope, ordinals, record.startedAt ?? record.createdAt),
    );
    // Their streets may have been added since.
    if (moves > 0) await placeZipVoters(transact);
    if (changed.length + deleted > 0) await votersPlaced.announce(transact);
    await transact((scope) => endUndo(scope, id, addedCount - deleted));
  },

  giveUp: ({ transact, data }) =>
    transact((scope) =>
      updateImport(scope, data.id, {
        status: "failed",
        message:
          "Something went wrong while it was being undone. Undo it again.",
      }),
    ),
};

/** Works through voters in short transactions, showing progress towards `total`, and sums what each page counts. */
function pager(
  { transact, services, signal, data }: JobRun<{ id: string }>,
  total: number,
) {
  let done = 0;
  return async (
    ordinals: number[],
    size: number,
    work: (scope: CampaignScope, page: number[]) => Promise<number>,
  ): Promise<number> => {
    let sum = 0;
    for (const page of chunk(ordinals, size)) {
      signal.throwIfAborted();
      await giveWay(services.database);
      done += page.length;
      sum += await transact(async (scope) => {
        await updateImport(scope, data.id, { progress: done / total });
        return work(scope, page);
      });
    }
    return sum;
  };
}

/** Spares whoever was contacted, signed since the import, or was corrected or merged into by an admin. Returns how many are gone. */
async function deleteUntouched(
  scope: CampaignScope,
  ordinals: number[],
  importedAt: Date,
): Promise<number> {
  const given = [scope.campaignId, ordinals];
  // Locked first, so that the next statement sees every result that names them.
  const present = await scope.sql<{ ordinal: number }>(
    "select ordinal from voter where campaign_id = $1 and ordinal = any ($2) order by ordinal for update",
    given,
  );
  const spared = await scope.sql<{ ordinal: number }>(
    `select ordinal from voter where campaign_id = $1 and ordinal = any ($2) and (
       corrected_fields <> '{}' or placement = 'admin'
       or exists (select from attempt where campaign_id = $1 and voter_id = voter.id)
       or exists (select from signature where campaign_id = $1 and matched_voter_id = voter.id
                    and (captured_at >= $3 or decided_at is not null))
       or ordinal in (select merged_into from former_voter where campaign_id = $1 and merged_into <> ordinal))`,
    [...given, importedAt],
  );
  const [all, kept] = [present, spared].map((rows) =>
    rows.map(({ ordinal }) => ordinal),
  );
  const gone = difference(all!, kept!);
  await votersUndone.announce(scope, gone);
  await deleteVoters(scope, gone);
  return ordinals.length - spared.length;
}

async function endUndo(
  scope: CampaignScope,
  id: string,
  spared: number,
): Promise<void> {
  const { db, campaignId } = scope;
  // Its new place tells later imports that voters have changed since those before it.
  const sequence = await advanceCounter(scope, "import");
  const { choices, tally } = await getImport(scope, id, { lock: true });
  const stillKept = (await listRuns(scope))
    .filter(stands)
    .flatMap((run) => keptKeys(run.choices.kept ?? []));
  const itsOwn = difference(keptKeys(choices.kept ?? []), stillKept);
  await db
    .delete(keptField)
    .where(
      and(eq(keptField.campaignId, campaignId), inArray(keptField.key, itsOwn)),
    );
  for (const table of [importBatch, importRejection])
    await db
      .delete(table)
      .where(and(eq(table.campaignId, campaignId), eq(table.importId, id)));
  await updateImport(scope, id, {
    status: "undone",
    message: null,
    progress: 1,
    sequence,
    tally: { ...tally, spared },
  });
}
