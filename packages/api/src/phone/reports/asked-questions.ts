import type { CampaignScope } from "@field/db";
import { questionLabel } from "@field/rules/contacts/question-label";
import type { Question } from "@field/validators/contacts/scripts";

import { loadScriptVersions } from "../../contacts";
import type { Tally } from "./running-tally";

/** A question in one wording, with every script version that asked it so. */
export interface AskedQuestion extends Question {
  versionIds: Set<string>;
  /** Whether the newest of the versions asks it. */
  current: boolean;
}

/** The questions of the script versions that were answered, the newest's first. A reworded question is a different one. */
export async function askedQuestions(
  scope: CampaignScope,
  tally: Tally,
): Promise<AskedQuestion[]> {
  const versionIds = new Set(tally.answers.map((row) => row.versionId));
  const versions = await loadScriptVersions(scope, [...versionIds]);
  const asked: AskedQuestion[] = [];
  for (const version of versions)
    for (const { key, text, kind, options } of version.questions) {
      const same = asked.find(
        (question) =>
          question.key === key &&
          question.text === text &&
          question.kind === kind,
      );
      if (same) {
        same.versionIds.add(version.versionId);
        same.options = [...new Set([...same.options, ...options])];
      } else {
        asked.push({
          key,
          text,
          kind,
          options,
          versionIds: new Set([version.versionId]),
          current: version === versions[0],
        });
      }
    }
  return asked.map((question) => ({
    ...question,
    text: questionLabel(question.text),
  }));
}
