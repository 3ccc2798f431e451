// What a caller sees before their first call and after their last.
import { z } from "zod";

import { scriptVersionSchema } from "../contacts/scripts";
import { phoneAssignmentIdSchema, phoneProgressSchema } from "./banks";
import { tallySchema } from "./calling";

export const practiceSchema = z.object({
  script: scriptVersionSchema,
  briefing: z.string(),
});
export type Practice = z.infer<typeof practiceSchema>;

export const recapRequestSchema = phoneAssignmentIdSchema.extend({
  /** When the caller's day began. It is taken as no more than 25 hours ago. */
  since: z.iso.datetime({ offset: true }).optional(),
});

const workSchema = tallySchema.shape.mine.extend({ supporters: z.number() });

export const recapSchema = z.object({
  name: z.string(),
  /** The day's work. */
  mine: workSchema,
  team: workSchema.extend({ callers: z.number() }),
  progress: phoneProgressSchema,
  /** What has come of all the caller's calls in this phone bank. */
  followed: z.object({
    followUps: z.number(),
    followUpsOwned: z.number(),
    followUpsDone: z.number(),
    supportersVoted: z.number(),
  }),
});
export type Recap = z.infer<typeof recapSchema>;
