import { z } from "zod";

import { QUALITY_REASONS } from "../platform/enums";
import { unchecked } from "../platform/replies";
import { candidacySchema } from "./contests";
import { filtersSchema } from "./filters";
import { layerIdSchema } from "./layers";
import { AREA_FIGURES } from "./map-options";

const votesSchema = (what: string) =>
  z
    .int(`Enter ${what} as a whole number.`)
    .min(1, `Enter ${what} as a number above zero.`)
    .max(2e8, "That is more than the country has voters.");

const BAD_PERCENT = "Enter a share above 0 and up to 100.";

export const setGoalSchema = z.object({
  /** With `percent`, how `votes` was worked out. */
  turnout: votesSchema("the turnout").nullish(),
  percent: z
    .number(BAD_PERCENT)
    .positive(BAD_PERCENT)
    .max(100, BAD_PERCENT)
    .nullish(),
  votes: votesSchema("the votes"),
  /** An id from `GET /goal/turnouts`, by whose turnout the goal is shared out. Left out: by vote history. */
  pastId: z.uuid().nullish(),
});
export type NewGoal = z.infer<typeof setGoalSchema>;

export const goalSchema = z.object({
  /** Null until one is set for the current election. */
  votes: z.number().nullable(),
  turnout: z.number().nullable(),
  percent: z.number().nullable(),
  past: z.object({ id: z.string(), name: z.string() }).nullable(),
  election: z
    .object({ id: z.string(), name: z.string(), date: z.string() })
    .nullable(),
  /** Their latest stated support is 4 or 5. */
  supporters: z.number(),
  supportersVoted: z.number(),
  /** Zero on election day; null after it, or where its date is not known. */
  daysLeft: z.number().nullable(),
  /** New supporters needed each day. */
  dailyPace: z.number().nullable(),
});
export type Goal = z.infer<typeof goalSchema>;

export const pastTurnoutSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(["election", "contest"]),
  /** How many of today's voters voted in an election, or a contest's ballots in the areas that have voters. */
  turnout: z.number(),
});
export type PastTurnout = z.infer<typeof pastTurnoutSchema>;

export const areaTableRequestSchema = z.object({
  layerId: layerIdSchema,
  filters: filtersSchema.default({}),
  /** Whose past share to give. */
  result: candidacySchema.optional(),
});
export type AreaTableRequest = z.infer<typeof areaTableRequestSchema>;

/** A list for each column, in the order of `areaIds`. Unpack with `areaRows`. */
export const areaTableSchema = z.object({
  areaIds: unchecked(z.array(z.string())),
  labels: unchecked(z.array(z.string())),
  /** With no goal there is no `goal` or `gap`; with no `result`, no `pastVotes` or `pastTotal`. */
  figures: unchecked(
    z.partialRecord(z.enum(AREA_FIGURES), z.array(z.number())),
  ),
});
export type AreaTable = z.infer<typeof areaTableSchema>;

export const latestConversationSchema = z.object({
  id: z.string(),
  voterId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  memberName: z.string().nullable(),
  capturedAt: z.date(),
  support: z.number().nullable(),
  reasons: z.array(z.enum(QUALITY_REASONS)),
  notes: z.string(),
});
export type LatestConversation = z.infer<typeof latestConversationSchema>;
