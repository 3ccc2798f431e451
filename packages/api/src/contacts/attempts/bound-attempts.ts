import { sumBy } from "es-toolkit";
import { LRUCache } from "lru-cache";

import type { CampaignScope } from "@field/db";
import { misfitAnswer } from "@field/rules/contacts/fit-answers";
import { ATTEMPT_LIMITS } from "@field/validators/contacts/contact-options";
import type { Question } from "@field/validators/contacts/scripts";

import type { Permit, PlacedCapture } from "./attempt-channel";
import type { AttemptRow } from "./to-attempt-row";

const SHORT_TEXT_BYTES = 300;

// A version never changes, so saving a result need not read it again.
const versionQuestions = new LRUCache<string, Question[]>({ max: 200 });

const OF_VERSION =
  "select questions from script_version where campaign_id = $1 and id = $2";
const OF_EVERY_VERSION = `
  select questions from script_version
  where campaign_id = $1 and script_id = (select script_id from script_version where campaign_id = $1 and id = $2)`;

async function readQuestions(
  scope: CampaignScope,
  query: string,
  versionId: string,
): Promise<Question[]> {
  const versions = await scope.prepared<{ questions: Question[] }>(query, [
    scope.campaignId,
    versionId,
  ]);
  return versions.flatMap(({ questions }) => questions);
}

export async function questionsOf(
  scope: CampaignScope,
  versionId: string,
): Promise<Question[]> {
  const questions =
    versionQuestions.get(versionId) ??
    (await readQuestions(scope, OF_VERSION, versionId));
  versionQuestions.set(versionId, questions);
  return questions;
}

/** Why the capture's answers do not fit its script, if they do not. */
export async function answersProblem(
  scope: CampaignScope,
  { answers, scriptVersionId, supersedes }: PlacedCapture,
  permit: Permit,
): Promise<string | undefined> {
  if (!answers || !Object.keys(answers).length) return undefined;
  if (Buffer.byteLength(JSON.stringify(answers)) > ATTEMPT_LIMITS.answersBytes)
    return `answers: They may come to ${ATTEMPT_LIMITS.answersBytes / 1_000} kB at most.`;
  const versionId = scriptVersionId ?? permit.scriptVersionId;
  if (!versionId) return "answers: This turf has no script.";
  let misfit = misfitAnswer(await questionsOf(scope, versionId), answers);
  // The script may have been edited since these were asked.
  if (misfit !== undefined && (supersedes ?? !scriptVersionId))
    misfit = misfitAnswer(
      await readQuestions(scope, OF_EVERY_VERSION, versionId),
      answers,
    );
  return misfit === undefined
    ? undefined
    : `answers: The script has no question "${misfit}" that takes this answer.`;
}

/** Why the hand-out has no room for the capture, given the batch's `accepted` ones. The last result can still be undone. */
export function handOutProblem(
  capture: PlacedCapture,
  { logged }: Permit,
  accepted: AttemptRow[],
): string | undefined {
  const most = ATTEMPT_LIMITS.perHandOut;
  const used =
    logged +
    accepted.filter(
      ({ voterId, assignmentId }) =>
        voterId === capture.voterId && assignmentId === capture.assignmentId,
    ).length;
  return used < (capture.outcome ? most : 2 * most)
    ? undefined
    : /* i18n */ `You have already logged this voter ${most} times since they were handed to you.`;
}

/** The notes and answers that count against the sender's hour. Short ones do not, so that an ordinary save writes no count. */
export function longTextBytes(rows: AttemptRow[]): number {
  return sumBy(rows, ({ notes, answers }) =>
    Math.max(
      0,
      Buffer.byteLength(notes + JSON.stringify(answers)) - SHORT_TEXT_BYTES,
    ),
  );
}
