// Free of zod, so that the editor checks a draft by the same rules as the server without loading it.

export const QUESTION_KINDS = ["single", "multiple", "text"] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const SCRIPT_LIMITS = {
  title: 120,
  passage: 10_000,
  paidForBy: 300,
  questions: 50,
  key: 64,
  question: 500,
  options: 30,
  option: 200,
  answer: 1_000,
  /** Of a tag or a follow-up. */
  effectName: 60,
  talkingPoints: 50,
  talkingPoint: 2_000,
  textMessage: 600,
  translations: 10,
  translatedLines: 2_000,
} as const;
