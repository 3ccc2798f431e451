import { z } from "zod";

import { QUESTION_KINDS, SCRIPT_LIMITS } from "./script-content";
import { scriptProblems } from "./script-problems";
import type { Question, ScriptContent } from "./scripts";

const words = z.string().trim();

const newEffectSchema = z.strictObject({
  support: z.int().min(1).max(5).optional(),
  tag: words.min(1, "Name the tag.").optional(),
  followUp: words.min(1, "Name the follow-up.").optional(),
  saysVoted: z.boolean().optional(),
});

const newQuestionSchema = z
  .object({
    key: words,
    text: words,
    options: z.array(words).default([]),
    kind: z.enum(QUESTION_KINDS).optional(),
    showIf: z.object({ key: words, options: z.array(words) }).optional(),
    effects: z.record(words, newEffectSchema).optional(),
  })
  .transform(({ kind, ...question }): Question => ({
    ...question,
    kind: kind ?? (question.options.length > 0 ? "single" : "text"),
  }));

const newTranslationSchema = z.object({
  language: z
    .string()
    .regex(
      /^(?!en$)[a-z]{2,3}$/,
      "Name a language other than English by its tag, such as es.",
    ),
  lines: z
    .array(
      z.object({
        original: words.max(SCRIPT_LIMITS.passage),
        text: words,
        place: words.max(SCRIPT_LIMITS.key).optional(),
      }),
    )
    .max(SCRIPT_LIMITS.translatedLines),
});

const content = {
  title: words,
  body: words,
  questions: z.array(newQuestionSchema).default([]),
  closing: words.default(""),
  voicemail: words.default(""),
  paidForBy: words.default(""),
  talkingPoints: z.array(z.object({ title: words, text: words })).default([]),
  textMessage: words.default(""),
  translations: z
    .array(newTranslationSchema)
    .max(SCRIPT_LIMITS.translations)
    .default([]),
};

function reportProblems(script: ScriptContent, context: z.RefinementCtx): void {
  for (const problem of scriptProblems(script))
    context.addIssue({ code: "custom", ...problem });
}

export const scriptIdSchema = z.object({ id: z.uuid() });

export const createScriptSchema = z.object(content).superRefine(reportProblems);

export const updateScriptSchema = scriptIdSchema
  .extend({
    ...content,
    /** The version that the editor started from. If given, a save over someone else's edit is refused. */
    baseVersionId: z.uuid().optional(),
  })
  .superRefine(reportProblems);
