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
} as const;

export interface Question {
  key: string;
  text: string;
  kind: QuestionKind;
  /** Empty for a free-text question. */
  options: string[];
  /** A follow-up is asked only when an earlier question got one of these answers. */
  showIf?: { key: string; options: string[] };
}

export interface ScriptContent {
  title: string;
  body: string;
  questions: Question[];
  closing: string;
  voicemail: string;
  paidForBy: string;
}

/** One version of a script. `id` is the script's; the content under a `versionId` never changes. */
export interface ScriptVersion extends ScriptContent {
  id: string;
  versionId: string;
  version: number;
}

export interface ScriptSummary {
  id: string;
  title: string;
  version: number;
  questionCount: number;
  updatedAt: string;
}

/** By question key. Answers hold the option's own words, so they read the same after any edit. */
export type Answers = Record<string, string | string[]>;
