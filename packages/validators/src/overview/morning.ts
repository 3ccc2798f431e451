import { z } from "zod";

import { goalSchema } from "../map/plan";
import { timeZoneSchema } from "../platform/time-zone";

/** Each counts voters, not results. */
const dayWorkSchema = z.object({
  called: z.number(),
  knocked: z.number(),
  contacted: z.number(),
  quality: z.number(),
  /** Said 4 or 5 that day, for the first time. */
  newSupporters: z.number(),
});
export type DayFigure = keyof z.infer<typeof dayWorkSchema>;

export const morningRequestSchema = z.object({
  /** Left out: that of the campaign's first voter. */
  timeZone: timeZoneSchema.optional(),
});

export const morningReportSchema = z.object({
  today: z.string(),
  voters: z.number(),
  goal: goalSchema,
  yesterday: dayWorkSchema,
  dayBefore: dayWorkSchema,
  ballotsIn: z.number(),
  /** Voters with a follow-up that is due today or earlier. */
  followUpsDue: z.number(),
  /** Open phone banks with under two days of calling left, the driest first. */
  dryBanks: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      left: z.number(),
      /** Voters called on its busiest day of the last week. */
      busiestDay: z.number(),
    }),
  ),
  /** The areas furthest from their share of the goal. */
  areasBehind: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      goal: z.number(),
      supporters: z.number(),
    }),
  ),
});
export type MorningReport = z.infer<typeof morningReportSchema>;

export const morningVotersRequestSchema = morningRequestSchema.extend({
  figure: z.enum([...dayWorkSchema.keyof().options, "followUpsDue"]),
  daysAgo: z.int().min(0).max(2),
});
export type MorningVotersRequest = z.infer<typeof morningVotersRequestSchema>;

export const morningVotersSchema = z.object({
  count: z.number(),
  /** As many as one search of voters takes. */
  ordinals: z.array(z.number()),
});
export type MorningVoters = z.infer<typeof morningVotersSchema>;
