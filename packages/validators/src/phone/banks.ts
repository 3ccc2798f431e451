// What an organizer sends and sees. The caller's side is in calling.ts.
import { z } from "zod";

import { BAD_CURSOR, idPageSchema } from "../platform/pages";
import { assigneesSeenSchema } from "../team/assignees";
import type { StandingGroup } from "./phone-options";
import {
  LEAVE_OUT_GROUPS,
  PHONE_LIMITS,
  PHONE_STATUSES,
  QUEUE_ORDERS,
  STANDING_REASONS,
} from "./phone-options";

const timeOfDay = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Enter a time such as 09:00.");

const newCallingHoursSchema = z
  .object({ from: timeOfDay, until: timeOfDay })
  .refine(
    ({ from, until }) => from < until,
    "Calling hours must end after they start.",
  );

/** One of `ORDER_FIELDS` or a number column from `GET /fields`, which then weighs more than the order's own rules. */
const orderBySchema = z.object({
  field: z.string().max(200),
  direction: z.enum(["asc", "desc"]),
});
export type OrderBy = z.infer<typeof orderBySchema>;

const editable = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name for the assignment.")
    .max(PHONE_LIMITS.nameLength),
  scriptId: z.uuid(),
  briefing: z.string().trim().max(PHONE_LIMITS.briefingLength).optional(),
  assigneeIds: z.array(z.uuid()).max(PHONE_LIMITS.assignees).optional(),
  /** Keeps out those who are merely invited to every phone bank. Admins can always call. */
  onlyAssignees: z.boolean().optional(),
  /** Keeps the queue to whoever matches the list's filters. The saved list stays as it is. */
  followList: z.boolean().optional(),
  order: z.enum(QUEUE_ORDERS).optional(),
  orderBy: orderBySchema.nullish(),
  /** A list whose voters are called before the others. */
  firstListId: z.uuid().nullish(),
  restHours: z.number().min(0).max(PHONE_LIMITS.restHours).optional(),
  maxTries: z.int().min(1).max(PHONE_LIMITS.maxTries).optional(),
  hourlyCap: z.int().min(1).max(PHONE_LIMITS.hourlyCap).optional(),
  callingHours: newCallingHoursSchema.nullable().optional(),
});

export const phoneAssignmentIdSchema = z.object({ id: z.uuid() });

export const readPhoneAssignmentSchema = phoneAssignmentIdSchema.extend({
  limit: idPageSchema.shape.limit,
  cursor: z
    .string()
    // Tier, sort value, priority and ordinal.
    .regex(
      /^-?\d{1,10}_-?\d{1,20}(\.\d{1,25})?(e-?\d\d)?_-?\d{1,10}_\d{1,9}$/,
      BAD_CURSOR,
    )
    .refine(
      (text) =>
        [0, 2].every(
          (at) => z.int32().safeParse(Number(text.split("_")[at])).success,
        ),
      BAD_CURSOR,
    )
    .nullish(),
});
export type PriorityOrderRequest = z.infer<typeof readPhoneAssignmentSchema>;

export const createPhoneAssignmentSchema = editable.extend({
  listId: z.uuid(),
  /** Left out: those who refused. */
  leaveOut: z
    .array(z.enum(LEAVE_OUT_GROUPS))
    .max(LEAVE_OUT_GROUPS.length)
    .optional(),
});
export type NewPhoneAssignment = z.infer<typeof createPhoneAssignmentSchema>;

export const updatePhoneAssignmentSchema = phoneAssignmentIdSchema.extend({
  ...editable.partial().shape,
  assigneesSeen: assigneesSeenSchema,
});
export type PhoneAssignmentChanges = z.infer<
  typeof updatePhoneAssignmentSchema
>;

export const setPhoneStatusSchema = phoneAssignmentIdSchema.extend({
  status: z.enum(PHONE_STATUSES),
});

export const listPhoneAssignmentsSchema = z
  .object({
    /** Only those made from this list that are not closed. */
    listId: z.uuid().optional(),
  })
  .optional();

export const previewListSchema = z.object({ listId: z.uuid() });

/** What a list offers a phone bank, before one is made from it. */
export const listPreviewSchema = z.object({
  total: z.number(),
  withPhone: z.number(),
  /** False leaves the order's later rules in charge. */
  hasScores: z.boolean(),
  /** A voter can be in more than one. */
  groups: z.record(z.enum(LEAVE_OUT_GROUPS), z.number()),
});
export type ListPreview = z.infer<typeof listPreviewSchema>;

/** Times of day as "09:00", judged in the voter's own time zone. */
export const callingHoursSchema = z.object({
  from: z.string(),
  until: z.string(),
});
export type CallingHours = z.infer<typeof callingHoursSchema>;

export const queueSettingsSchema = z.object({
  order: z.enum(QUEUE_ORDERS),
  orderBy: orderBySchema.nullable(),
  firstListId: z.string().nullable(),
  followList: z.boolean(),
  restHours: z.number(),
  maxTries: z.number(),
  /** Calls that one caller may draw in an hour, skips included. */
  hourlyCap: z.number(),
  /** Null allows any time. */
  callingHours: callingHoursSchema.nullable(),
});
export type QueueSettings = z.infer<typeof queueSettingsSchema>;

/** Distinct voters. */
export const phoneProgressSchema = z.object({
  contacted: z.number(),
  attempted: z.number(),
  /** Those who have a phone. */
  total: z.number(),
});
export type PhoneProgress = z.infer<typeof phoneProgressSchema>;

export const phoneAssignmentSummarySchema = phoneProgressSchema.extend({
  id: z.string(),
  name: z.string(),
  status: z.enum(PHONE_STATUSES),
  listId: z.string(),
  callersNow: z.number(),
  createdAt: z.string(),
});
export type PhoneAssignmentSummary = z.infer<
  typeof phoneAssignmentSummarySchema
>;

export const phoneAssignmentDetailSchema = phoneAssignmentSummarySchema
  .extend(queueSettingsSchema.shape)
  .extend({
    campaignId: z.string(),
    /** Null once the list is deleted. */
    listName: z.string().nullable(),
    scriptId: z.string(),
    scriptTitle: z.string(),
    briefing: z.string(),
    assigneeIds: z.array(z.string()),
    onlyAssignees: z.boolean(),
    leaveOut: z.array(z.enum(LEAVE_OUT_GROUPS)),
    firstListName: z.string().nullable(),
    orderByLabel: z.string().nullable(),
    hasScores: z.boolean(),
  });
export type PhoneAssignmentDetail = z.infer<typeof phoneAssignmentDetailSchema>;

export const priorityOrderSchema = z.object({
  /** One page of voters' ids. */
  priorityOrder: z.array(z.string()),
  nextCursor: z.string().nullable(),
});
export type PriorityOrder = z.infer<typeof priorityOrderSchema>;

export const activeCallerSchema = z.object({
  memberId: z.string(),
  displayName: z.string(),
  lastSeenAt: z.string(),
  heldCalls: z.number(),
  /** They opened the dialer and have not logged that call yet. */
  onCall: z.boolean(),
});
export type ActiveCaller = z.infer<typeof activeCallerSchema>;

export const standingCountSchema = z.object({
  count: z.number(),
  /** Only those above zero, largest first. */
  reasons: z.array(
    z.object({
      reason: z.enum(Object.values(STANDING_REASONS).flat()),
      count: z.number(),
    }),
  ),
});
export type StandingCount = z.infer<typeof standingCountSchema>;

export const standingsSchema = phoneProgressSchema.extend({
  status: z.enum(PHONE_STATUSES),
  voters: z.number(),
  /** The counts add up to `voters`. */
  groups: z.record(
    z.enum(Object.keys(STANDING_REASONS) as StandingGroup[]),
    standingCountSchema,
  ),
  /** Those still to be called whose language is not English, most first. */
  languages: z.array(
    z.object({
      language: z.string(),
      waiting: z.number(),
      /** Of those, the ones whom only a speaker can be given. */
      needSpeaker: z.number(),
    }),
  ),
  callers: z.array(activeCallerSchema),
  hasScores: z.boolean(),
});
export type Standings = z.infer<typeof standingsSchema>;
