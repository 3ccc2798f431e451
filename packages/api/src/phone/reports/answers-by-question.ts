import type { CampaignScope } from "@field/db";
import type { QuestionAnswers } from "@field/validators/phone/reports";

import { askedQuestions } from "./asked-questions";
import type { Tally } from "./running-tally";

export async function answersByQuestion(
  scope: CampaignScope,
  tally: Tally,
): Promise<QuestionAnswers[]> {
  const questions = await askedQuestions(scope, tally);
  return questions
    .map(({ key, text, current, options, versionIds }) => {
      const counts = new Map<string | null, number>();
      for (const row of tally.answers)
        if (row.key === key && versionIds.has(row.versionId))
          counts.set(row.choice, (counts.get(row.choice) ?? 0) + row.count);
      const choices = options.map((label) => ({
        label,
        count: counts.get(label) ?? 0,
      }));
      return { key, text, current, answered: counts.get(null) ?? 0, choices };
    })
    .filter(({ current, answered }) => current || answered > 0);
}
