import type { CampaignScope } from "@field/db";
import { voterImport } from "@field/db/schema/voters/imports";
import { answerTo } from "@field/rules/voters/import-answers";
import type { Review } from "@field/validators/voters/imports";

import { refuse } from "../../platform/errors";
import { deleteFile } from "../../platform/files/stored-files";
import { enqueue } from "../../platform/jobs/job";
import type { JobQueue } from "../../platform/jobs/job-queue";
import { recordAction } from "../../team";
import { ensureElections } from "../elections/save-elections";
import { importJob } from "./import-job";
import { endImport, getImport, isImport, updateImport } from "./import-record";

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
  const { status } = await getImport(scope, id, { lock: true });
  if (status !== "mapping")
    throw refuse("CONFLICT", "This import has already started.");
  const [electionId] = election
    ? await ensureElections(scope, [election], "ballots")
    : [];
  await updateImport(scope, id, {
    mapping,
    choices: { ...choices, electionId },
    sample: [],
    status: "running",
    startedAt: scope.now,
  });
  await enqueue(jobs, scope, importJob, { id });
  await recordAction(scope, memberId, "import", `Imported ${review.name}`);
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
