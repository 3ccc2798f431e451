export type {
  AttemptChanges,
  AttemptChannel,
  Permit,
  StoredAttempt,
} from "./attempt-channel";
export { saveAttempts } from "./save-attempts";
export { voidAttempts } from "./void-attempts";
