import { z } from "zod";

import { QUALITY_REASONS } from "../platform/enums";
import { floorMessageSchema } from "../platform/live";
import {
  CALLER_ACTIVITIES,
  CALLER_STATES,
  FLOOR_LIMITS,
  GOAL_MEASURES,
} from "./floor-options";
import { PHONE_STATUSES } from "./phone-options";

const onFloor = z.object({ id: z.uuid() });

export const reportActivitySchema = onFloor.extend({
  activity: z.enum(CALLER_ACTIVITIES),
  callId: z.uuid().nullish(),
});
export const raiseHandSchema = onFloor.extend({ isRaised: z.boolean() });
export const lowerHandSchema = onFloor.extend({ memberId: z.uuid() });
export const setCaptainSchema = onFloor.extend({
  memberId: z.uuid().nullable(),
});

export const setGoalSchema = onFloor.extend({
  goal: z
    .object({
      target: z.int().min(1).max(FLOOR_LIMITS.goal),
      measure: z.enum(GOAL_MEASURES),
    })
    .nullable(),
});

export const sendMessageSchema = onFloor.extend({
  /** Left out: every caller. */
  memberId: z.uuid().optional(),
  text: z
    .string()
    .trim()
    .min(1, /* i18n */ "Write a message.")
    .max(FLOOR_LIMITS.messageLength),
});
export type NewFloorMessage = z.infer<typeof sendMessageSchema>;

const countsSchema = z.object({
  dials: z.number(),
  conversations: z.number(),
  qualityConversations: z.number(),
});

/** All that the projector is sent: nothing about any voter. */
export const floorProgressSchema = z.object({
  name: z.string(),
  status: z.enum(PHONE_STATUSES),
  goal: z
    .object({ target: z.number(), measure: z.enum(GOAL_MEASURES) })
    .nullable(),
  today: countsSchema,
});
export type FloorProgress = z.infer<typeof floorProgressSchema>;

const floorCallerSchema = countsSchema.extend({
  memberId: z.string(),
  displayName: z.string(),
  state: z.enum(CALLER_STATES),
  isHandRaised: z.boolean(),
  dialsPerHour: z.number(),
});
export type FloorCaller = z.infer<typeof floorCallerSchema>;

const conversationSchema = z.object({
  id: z.string(),
  callerName: z.string(),
  capturedAt: z.string(),
  support: z.number().nullable(),
  qualityReasons: z.array(z.enum(QUALITY_REASONS)),
});

export const captainsFloorSchema = floorProgressSchema.extend({
  captain: z.object({ id: z.string(), displayName: z.string() }).nullable(),
  states: z.partialRecord(z.enum(CALLER_STATES), z.number()),
  /** Raised hands first and the offline last, up to `FLOOR_LIMITS.callersShown`. */
  callers: z.array(floorCallerSchema),
  qualityConversations: z.array(conversationSchema),
});

export const floorSchema = captainsFloorSchema.extend({
  qualityConversations: z.array(
    conversationSchema.extend({ voterName: z.string(), notes: z.string() }),
  ),
});
export type Floor = z.infer<typeof floorSchema>;

export const ownFloorSchema = z.object({
  isHandRaised: z.boolean(),
  /** The last few of the past hour, oldest first. */
  messages: z.array(floorMessageSchema),
});
