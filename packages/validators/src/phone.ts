// What an organizer sends and sees. The caller's side is in calls.ts.
import { z } from "zod";

import { assigneesSeenSchema } from "./assignees";
import { BAD_CURSOR, idPageSchema } from "./pages";
import type {
  PhoneStatus,
  QueueSettings,
  StandingGroup,
  StandingReason,
} from "./phone-options";
import { PHONE_LIMITS, PHONE_STATUSES, QUEUE_ORDERS } from "./phone-options";

const timeOfDay = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, "Enter a time such as 09:00.");

const callingHoursSchema = z
  .object({ from: timeOfDay, until: timeOfDay })
  .refine(
    ({ from, until }) => from < until,
    "Calling hours must end after they start.",
  );

const editable = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name for the assignment.")
    .max(PHONE_LIMITS.nameLength),
  scriptId: z.uuid(),
  assigneeIds: z.array(z.uuid()).max(PHONE_LIMITS.assignees).optional(),
  order: z.enum(QUEUE_ORDERS).optional(),
  restHours: z.number().min(0).max(PHONE_LIMITS.restHours).optional(),
  maxTries: z.int().min(1).max(PHONE_LIMITS.maxTries).optional(),
  hourlyCap: z.int().min(1).max(PHONE_LIMITS.hourlyCap).optional(),
  callingHours: callingHoursSchema.nullable().optional(),
});

export const phoneAssignmentIdSchema = z.object({ id: z.uuid() });

export const readPhoneAssignmentSchema = phoneAssignmentIdSchema.extend({
  limit: idPageSchema.shape.limit,
  cursor: z
    .string()
    .regex(/^-?\d{1,10}_\d{1,9}$/, BAD_CURSOR)
    .refine((text) => z.int32().safeParse(parseInt(text)).success, BAD_CURSOR)
    .nullish(),
});
export type PriorityOrderRequest = z.infer<typeof readPhoneAssignmentSchema>;

export const createPhoneAssignmentSchema = editable.extend({
  listId: z.uuid(),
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
export interface ListPreview {
  total: number;
  withPhone: number;
  /** False leaves the order's later rules in charge. */
  hasScores: boolean;
}

/** Distinct voters. */
export interface PhoneProgress {
  contacted: number;
  attempted: number;
  total: number;
}

export interface PhoneAssignmentSummary extends PhoneProgress {
  id: string;
  name: string;
  status: PhoneStatus;
  listId: string;
  callersNow: number;
  createdAt: string;
}

export interface PhoneAssignmentDetail
  extends PhoneAssignmentSummary, QueueSettings {
  campaignId: string;
  /** Null once the list is deleted. */
  listName: string | null;
  scriptId: string;
  scriptTitle: string;
  assigneeIds: string[];
  hasScores: boolean;
}

export interface PriorityOrder {
  /** One page of voters' ids. */
  priorityOrder: string[];
  nextCursor: string | null;
}

export interface ActiveCaller {
  memberId: string;
  displayName: string;
  lastSeenAt: string;
  heldCalls: number;
  /** They opened the dialer and have not logged that call yet. */
  onCall: boolean;
}

export interface StandingCount {
  count: number;
  /** Only those above zero, largest first. */
  reasons: { reason: StandingReason; count: number }[];
}

export interface Standings extends PhoneProgress {
  status: PhoneStatus;
  /** The counts add up to `total`. */
  groups: Record<StandingGroup, StandingCount>;
  callers: ActiveCaller[];
  hasScores: boolean;
}
