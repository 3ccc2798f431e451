import { z } from "zod";

import { CHANNELS, QUALITY_REASONS } from "../platform/enums";
import { languageTagSchema } from "../platform/language-tag";
import { OUTCOME_TABLE, OUTCOMES } from "../platform/outcomes";
import { ATTEMPT_LIMITS } from "./contact-options";

const id = z.guid().toLowerCase();
const instant = z.iso.datetime({ offset: true });

/** Drops what PostgreSQL cannot store (NUL, half an emoji), which would otherwise fail a whole batch. */
const typedText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .overwrite((text) => text.replace(/\p{Cs}/gu, "").replaceAll("\0", ""));

const answer = typedText(ATTEMPT_LIMITS.answerLength);

export const attemptSchema = z
  .object({
    id,
    voterId: id,
    /** The phone assignment or turf. */
    assignmentId: id,
    channel: z.enum(CHANNELS),
    /** Null, with `supersedes`, is an undo. */
    outcome: z.enum(OUTCOMES).nullable(),
    /** The sender's earlier capture that this one replaces. Either may arrive first. */
    supersedes: id.nullish(),
    /** The number dialled. Left out: the one that this caller was last given for the voter. */
    phone: z.string().max(20).nullish(),
    /** Left out: the version that was current when the voter was handed over. */
    scriptVersionId: id.nullish(),
    answers: z
      .record(
        typedText(200),
        z.union([answer, z.array(answer).max(ATTEMPT_LIMITS.answers)]),
      )
      .refine(
        (answers) => Object.keys(answers).length <= ATTEMPT_LIMITS.answers,
        "There are too many answers.",
      )
      .nullish(),
    support: z.int().min(1).max(5).nullish(),
    /** Counts only with `talked`. */
    quality: z.boolean().nullish(),
    qualityReasons: z.array(z.enum(QUALITY_REASONS)).max(20).nullish(),
    notes: typedText(ATTEMPT_LIMITS.notesLength).nullish(),
    /** For `call_back`. Left out: the same time tomorrow. */
    callBackAt: instant.nullish(),
    /** For `other_language`: the voter waits for a caller who speaks it. Left out, they leave the queue. */
    language: languageTagSchema.nullish(),
    capturedAt: instant,
  })
  .refine(
    ({ channel, outcome, supersedes }) =>
      outcome ? channel in OUTCOME_TABLE[outcome] : !!supersedes,
    { path: ["outcome"], error: "Choose an outcome that fits this channel." },
  )
  .refine(({ id, supersedes }) => id !== supersedes, {
    path: ["supersedes"],
    error: "A result cannot replace itself.",
  });
export type AttemptCapture = z.infer<typeof attemptSchema>;

/** Items are checked one by one against `attemptSchema`, so that a malformed one never blocks the rest. */
export const attemptBatchSchema = z.object({
  attempts: z
    .array(z.unknown().meta(z.toJSONSchema(attemptSchema, { io: "input" })))
    .max(
      ATTEMPT_LIMITS.batch,
      `Send at most ${ATTEMPT_LIMITS.batch} results at a time.`,
    ),
});

export const batchReceiptSchema = z.object({
  /** Repeats too. */
  accepted: z.array(z.string()),
  rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
});
export type BatchReceipt = z.infer<typeof batchReceiptSchema>;
