import { z } from "zod";

import { QUESTION_KINDS } from "./script-content";

const answerEffectSchema = z.object({
  support: z.number().optional(),
  tag: z.string().optional(),
  /** The title of the follow-up to open. */
  followUp: z.string().optional(),
  saysVoted: z.boolean().optional(),
});
export type AnswerEffect = z.infer<typeof answerEffectSchema>;

/** What one result's answers do, besides setting its support. */
export interface ResultEffects {
  tags: string[];
  followUps: string[];
  saysVoted: boolean;
}

const talkingPointSchema = z.object({ title: z.string(), text: z.string() });
export type TalkingPoint = z.infer<typeof talkingPointSchema>;

export const questionSchema = z.object({
  key: z.string(),
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  /** Empty for a free-text question. */
  options: z.array(z.string()),
  /** A branch is asked only when an earlier question got one of these answers. */
  showIf: z
    .object({ key: z.string(), options: z.array(z.string()) })
    .optional(),
  /** By option. */
  effects: z.record(z.string(), answerEffectSchema).optional(),
});
export type Question = z.infer<typeof questionSchema>;

const translatedLineSchema = z.object({
  /** The words that were translated. The line is read only where the script still has them. */
  original: z.string(),
  text: z.string(),
  /** Where they last stood, so that the editor can offer the line again once they are reworded. */
  place: z.string().optional(),
});
export type TranslatedLine = z.infer<typeof translatedLineSchema>;

const scriptTranslationSchema = z.object({
  language: z.string(),
  lines: z.array(translatedLineSchema),
});
export type ScriptTranslation = z.infer<typeof scriptTranslationSchema>;

export const scriptContentSchema = z.object({
  title: z.string(),
  body: z.string(),
  questions: z.array(questionSchema),
  closing: z.string(),
  voicemail: z.string(),
  paidForBy: z.string(),
  // A script that a device stored with 0.2.0 has none of these.
  talkingPoints: z.array(talkingPointSchema).optional(),
  textMessage: z.string().optional(),
  translations: z.array(scriptTranslationSchema).optional(),
});
export type ScriptContent = z.infer<typeof scriptContentSchema>;

/** One version of a script. `id` is the script's; the content under a `versionId` never changes. */
export const scriptVersionSchema = scriptContentSchema.extend({
  id: z.string(),
  versionId: z.string(),
  version: z.number(),
});
export type ScriptVersion = z.infer<typeof scriptVersionSchema>;

export const scriptSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  version: z.number(),
  questionCount: z.number(),
  updatedAt: z.string(),
});
export type ScriptSummary = z.infer<typeof scriptSummarySchema>;

/** By question key. Answers hold the option's own words, so they read the same after any edit. */
export const answersSchema = z.record(
  z.string(),
  z.union([z.string(), z.array(z.string())]),
);
export type Answers = z.infer<typeof answersSchema>;
