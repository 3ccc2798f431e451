// Free of zod, so that the app can use these without loading it.
import { outcomesWith } from "../platform/outcomes";

export const QUEUE_ORDERS = ["support", "persuasion", "turnout"] as const;
export type QueueOrder = (typeof QUEUE_ORDERS)[number];

/** The built-in numbers that a queue can be ordered by, as by a kept column. */
export const ORDER_FIELDS = [
  "age",
  "supportScore",
  "voteHistoryCount",
] as const;
export type OrderField = (typeof ORDER_FIELDS)[number];

/** Voters on a list whom a new phone bank can leave out. */
export const LEAVE_OUT_GROUPS = ["reached", "refused", "in_open_bank"] as const;
export type LeaveOutGroup = (typeof LEAVE_OUT_GROUPS)[number];
export const DEFAULT_LEAVE_OUT: LeaveOutGroup[] = ["refused"];

export const PHONE_STATUSES = ["open", "paused", "closed"] as const;
export type PhoneStatus = (typeof PHONE_STATUSES)[number];

export const DEFAULT_QUEUE_SETTINGS = {
  order: "support",
  orderBy: null,
  firstListId: null,
  followList: false,
  restHours: 24,
  maxTries: 3,
  hourlyCap: 200,
  callingHours: { from: "09:00", until: "21:00" },
} as const;

export const PHONE_LIMITS = {
  nameLength: 120,
  briefingLength: 1_000,
  restHours: 720,
  maxTries: 10,
  hourlyCap: 100_000,
  assignees: 10_000,
  heldCalls: 3,
  holdMinutes: 15,
  dialledHoldMinutes: 60,
  skipHours: 12,
  /** How long a new spare is safe from a caller who has run out. */
  spareSeconds: 10,
} as const;

/** Every voter of an assignment has exactly one of these reasons, so the groups add up to the list. */
export const STANDING_REASONS = {
  ready: ["first_try", "retry", "call_back_due", "being_added"],
  held: ["held_here", "held_elsewhere"],
  resting: ["recently_dialled", "call_back_later", "needs_speaker"],
  outsideHours: ["outside_hours"],
  done: [...outcomesWith("finishes"), "out_of_tries"],
  excluded: [
    "no_phone",
    "bad_number",
    "do_not_call",
    ...outcomesWith("removesVoter"),
    "already_voted",
    "inactive",
    "deleted",
  ],
} as const;
export type StandingGroup = keyof typeof STANDING_REASONS;
export type StandingReason<Group extends StandingGroup = StandingGroup> =
  (typeof STANDING_REASONS)[Group][number];

/** Why a caller was given nothing. Only `finished` and `closed` mean that no more will come. */
export const WAIT_REASONS = [
  "resting",
  "outside_hours",
  "held_by_others",
  "being_added",
  "skipped",
  "hourly_cap",
  "needs_speaker",
  "paused",
  "closed",
  "finished",
] as const;
export type WaitReason = (typeof WAIT_REASONS)[number];

export const DIAL_REFUSALS = [
  "taken",
  "outside_hours",
  "resting",
  "do_not_call",
  "left_queue",
  "paused",
  "closed",
] as const;
export type DialRefusal = (typeof DIAL_REFUSALS)[number];
