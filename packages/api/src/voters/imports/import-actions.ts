import { advanceCounter } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voterImport } from "@field/db/schema/voters/imports";
import { answerTo } from "@field/rules/voters/import-answers";
import { ID_SOURCES } from "@field/validators/voters/import-fields";
import type { Review } from "@field/validators/voters/imports";

import { refuse } from "../../platform/errors";
import { deleteFile } from "../../platform/files/stored-files";
import { enqueue } from "../../platform/jobs/job";
import type { JobQueue } from "../../platform/jobs/job-queue";
import { recordAction } from "../../team";
import { ensureElections } from "../elections/save-elections";
import { addKeptFields } from "../kept/kept-fields";
import { importJob } from "./import-job";
import {
  endImport,
  getImport,
  isImport,
  listRuns,
  updateImport,
} from "./import-record";

export async function startImport(
  scope: CampaignScope,
  jobs: JobQueue,
  memberId: string,
  review: Review,
): Promise<void> {
  const { id, mapping, choices, election } = review;
  if (review.problem) throw refuse("BAD_REQUEST", review.problem);
  const open = review.questions.find(
    (question) => !answerTo(question, choices),
  );
  if (open) {
    const answers = open.options.map(({ value }) => value).join(", ");
    throw refuse(
      "BAD_REQUEST",
      `${open.text} Answer in choices.${open.key} with one of: ${answers}.`,
    );
  }
  const sequence = await advanceCounter(scope, "import");
  const { status, outline, fingerprint } = await getImport(scope, id, {
    lock: true,
  });
  if (status !== "mapping")
    throw refuse("CONFLICT", "This import has already started.");
  const [electionId] = election
    ? await ensureElections(scope, [election], "ballots")
    : [];
  await refuseDuringUndo(scope);
  await addKeptFields(scope, choices.kept ?? []);
  const idSources = ID_SOURCES.filter(
    (source) => source !== "otherId" && mapping[source],
  );
  await updateImport(scope, id, {
    sequence,
    source:
      review.kind === "voters"
        ? (outline.layoutId ?? (idSources.join() || fingerprint))
        : null,
    mapping,
    choices: { ...choices, electionId },
    sample: [],
    status: "running",
    startedAt: scope.now,
  });
  await enqueue(jobs, scope, importJob, { id });
  await recordAction(scope, memberId, "import", `Imported ${review.name}`);
}

async function refuseDuringUndo(scope: CampaignScope): Promise<void> {
  if ((await listRuns(scope)).some(({ status }) => status === "undoing"))
    throw refuse(
      "CONFLICT",
      "An import is being undone. Try again when that has ended.",
    );
}

export async function startKeepingByZip(
  scope: CampaignScope,
  jobs: JobQueue,
  memberId: string,
  id: string,
): Promise<void> {
  const { status, name } = await getImport(scope, id, { lock: true });
  if (status !== "done")
    throw refuse(
      "CONFLICT",
      "Rows can be kept by ZIP area once their import is done.",
    );
  await refuseDuringUndo(scope);
  await updateImport(scope, id, { status: "running", progress: 0 });
  await enqueue(jobs, scope, importJob, { id });
  await recordAction(
    scope,
    memberId,
    "import",
    `Kept rejected rows of ${name} by ZIP area`,
  );
}

/** Discards an upload that has not started. A running import stops, and keeps what it has saved. */
export async function cancelImport(
  scope: CampaignScope,
  id: string,
): Promise<void> {
  const { status, fileId } = await getImport(scope, id, { lock: true });
  if (status !== "mapping") return endImport(scope, id, "It was canceled.");
  await scope.db.delete(voterImport).where(isImport(scope, id));
  await deleteFile(scope, fileId!);
}
