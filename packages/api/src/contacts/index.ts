export type {
  AttemptChannel,
  Permit,
  StoredAttempt,
} from "./attempts/attempt-channel";
export { CALL_ID } from "./attempts/call-id";
export { receiveBatch } from "./attempts/receive-batch";
export { saveAttempts } from "./attempts/save-attempts";
export { voidAttempts } from "./attempts/void-attempts";
export {
  capturesBehind,
  countLateResult,
  reaches,
  STORED_CAPTURES,
  TOGGLE_VOID,
  voidsAwaiting,
  type VoidStep,
} from "./attempts/void-reach";
export { isBlocked } from "./do-not-call/is-blocked";
export { feedSource } from "./follow-ups/feed-source";
export { feedCounts, votersDueFollowUp } from "./follow-ups/read-feed";
export { loadScript, loadScriptVersions } from "./scripts/load-script";
export { createScript } from "./scripts/save-script";
export { watchMember } from "./warnings/watch-members";
export { keptOnCards } from "./scripts/kept-on-cards";
