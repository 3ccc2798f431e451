export type {
  AttemptChanges,
  AttemptChannel,
  Permit,
  PlacedCapture,
  Refusal,
  StoredAttempt,
} from "./attempt-channel";
export { saveAttempts } from "./save-attempts";
