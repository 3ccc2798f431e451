import type { CampaignScope } from "@field/db";

import type { SurveyQuestion } from "./contact-columns";

/** The multiple-choice questions of every script, by key: the newest wording, and every option ever offered. */
export async function readQuestions(
  scope: CampaignScope,
): Promise<SurveyQuestion[]> {
  const versions = await scope.sql<{ questions: Partial<SurveyQuestion>[] }>(
    "select questions from script_version where campaign_id = $1 order by created_at desc, id",
    [scope.campaignId],
  );
  const byKey = new Map<string, SurveyQuestion>();
  for (const { key, text, options } of versions.flatMap(
    (row) => row.questions,
  )) {
    if (!key || !options?.length) continue;
    const newer = byKey.get(key);
    byKey.set(key, {
      key,
      text: newer?.text ?? text ?? key,
      options: [...new Set([...(newer?.options ?? []), ...options])],
    });
  }
  return [...byKey.values()];
}
