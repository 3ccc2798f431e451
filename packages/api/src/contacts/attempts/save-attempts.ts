import type { CampaignScope } from "@field/db";
import {
  effectsOfAnswers,
  supportFromAnswers,
} from "@field/rules/contacts/answer-effects";
import type { AttemptCapture } from "@field/validators/contacts/attempts";
import { CHANNELS } from "@field/validators/platform/enums";

import type { Membership } from "../../platform/identify";
import { limitCaptures } from "../../platform/limits/limit-captures";
import { attemptChannels } from "./attempt-channel";
import {
  answersProblem,
  handOutProblem,
  longTextBytes,
  questionsOf,
} from "./bound-attempts";
import { followAttempts } from "./follow-attempts";
import { placeCaptures } from "./place-captures";
import { storeAttempts } from "./store-attempts";
import { toAttemptRow } from "./to-attempt-row";
import type { AttemptRow } from "./to-attempt-row";

/** Stores the captures that are new and allowed, with all that follows from them. Returns the reasons for refusals, by id. */
export async function saveAttempts(
  scope: CampaignScope,
  member: Membership,
  captures: AttemptCapture[],
): Promise<Map<string, string>> {
  const { placed, refusals } = await placeCaptures(scope, member, captures);
  const rows: AttemptRow[] = [];
  for (const channel of CHANNELS) {
    const own = placed.filter((capture) => capture.channel === channel);
    if (!own.length) continue;
    const permits = await attemptChannels[channel].authorize(
      scope,
      member,
      own,
    );
    for (const [position, capture] of own.entries()) {
      const permit = permits[position]!;
      if ("reason" in permit) {
        refusals.set(capture.id, permit.reason);
        continue;
      }
      const problem =
        handOutProblem(capture, permit, rows) ??
        (await answersProblem(scope, capture, permit));
      if (problem) refusals.set(capture.id, problem);
      else
        rows.push(
          await withEffects(scope, toAttemptRow(capture, permit, scope.now)),
        );
    }
  }
  if (!rows.length) return refusals;

  await limitCaptures(scope, member.id, "bytes", longTextBytes(rows));
  const changes = await storeAttempts(scope, member.id, rows);
  await followAttempts(scope, member.id, changes);
  return refusals;
}

async function withEffects(
  scope: CampaignScope,
  row: AttemptRow,
): Promise<AttemptRow> {
  const { answers, scriptVersionId } = row;
  if (!scriptVersionId || !Object.keys(answers).length) return row;
  const questions = await questionsOf(scope, scriptVersionId);
  return {
    ...row,
    support: supportFromAnswers(questions, answers) ?? row.support,
    effects: effectsOfAnswers(questions, answers),
  };
}
