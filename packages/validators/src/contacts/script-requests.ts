import { z } from "zod";

import { QUESTION_KINDS } from "./script-content";
import { scriptProblems } from "./script-problems";
import type { Question, ScriptContent } from "./scripts";

const words = z.string().trim();

const newQuestionSchema = z
  .object({
    key: words,
    text: words,
    options: z.array(words).default([]),
    kind: z.enum(QUESTION_KINDS).optional(),
    showIf: z.object({ key: words, options: z.array(words) }).optional(),
  })
  .transform(({ kind, ...question }): Question => ({
    ...question,
    kind: kind ?? (question.options.length > 0 ? "single" : "text"),
  }));

const content = {
  title: words,
  body: words,
  questions: z.array(newQuestionSchema).default([]),
  closing: words.default(""),
  voicemail: words.default(""),
  paidForBy: words.default(""),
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
