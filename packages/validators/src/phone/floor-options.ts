// Free of zod, so that the app can use these without loading it.

/** What a caller's own screen can say of them. */
export const CALLER_ACTIVITIES = ["calling", "wrapping_up", "idle"] as const;
export type CallerActivity = (typeof CALLER_ACTIVITIES)[number];

export const CALLER_STATES = [...CALLER_ACTIVITIES, "offline"] as const;
export type CallerState = (typeof CALLER_STATES)[number];

export const GOAL_MEASURES = [
  "dials",
  "conversations",
  "qualityConversations",
] as const;
export type GoalMeasure = (typeof GOAL_MEASURES)[number];

export const FLOOR_LIMITS = {
  goal: 10_000_000,
  messageLength: 300,
  messagesPerHour: 200,
  messagesShown: 3,
  callersShown: 200,
  /** A caller's screen says that it is still there this often. */
  reportMs: 60_000,
} as const;
