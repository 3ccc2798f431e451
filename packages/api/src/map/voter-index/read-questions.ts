import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { questionLabel } from "@field/rules/contacts/question-label";

export interface SurveyQuestion {
  key: string;
  text: string;
  options: string[];
}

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
      text: newer?.text ?? questionLabel(text ?? key),
      options: [...new Set([...(newer?.options ?? []), ...options])],
    });
  }
  return [...byKey.values()];
}

/** The voters, in ascending order, who gave as an answer what has only now become an option. */
export async function readEarlyAnswerers(
  scope: CampaignScope,
  before: SurveyQuestion[],
  now: SurveyQuestion[],
): Promise<number[]> {
  const added = now.flatMap(({ key, options }) => {
    const offered = before.find((old) => old.key === key)?.options ?? [];
    return difference(options, offered).map((option) => ({ key, option }));
  });
  if (added.length === 0) return [];
  const rows = await scope.sql<{ ordinal: number }>(
    `select distinct voter_ordinal as ordinal from attempt
     where campaign_id = $1 and stands and answers ?| $2::text[] and exists (
       select from unnest($2::text[], $3::text[]) as added (key, option) where answers -> added.key ? added.option)
     order by 1`,
    [
      scope.campaignId,
      added.map(({ key }) => key),
      added.map(({ option }) => option),
    ],
  );
  return rows.map(({ ordinal }) => ordinal);
}

/** For each question that was answered, by key, the options chosen. Free text chooses none. */
export type Choices = Record<string, string[]>;

/** SQL for an attempt's `Choices` among these questions' options. What was typed, at any length, stays in the database. */
export function offeredChoices(answers: string, questions: string): string {
  return `(
    select coalesce(json_object_agg(given.key, array(
      select option from jsonb_array_elements_text(jsonb_path_query_first(
        ${questions}, '$[*] ? (@.key == $key).options', jsonb_build_object('key', given.key))) as option
      where given.value ? option)), '{}')
    from jsonb_each(${answers}) given where given.value not in ('""', '[]'))`;
}
