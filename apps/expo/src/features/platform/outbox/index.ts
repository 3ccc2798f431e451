export type { Capture } from "./captures";
export {
  useCaptures,
  useHasCaptured,
  useOnSynced,
  useSyncStatus,
} from "./hooks";
export { keepCaptures, retryCapture, saveCapture } from "./save-capture";
export { syncNow, uploadResultsWith } from "./sync";
export { UnsyncedBanner } from "./UnsyncedBanner";
export { countUnsynced, syncedCaptureIds } from "./outbox-state";
export { SyncStatusCard } from "./SyncStatusCard";
export { RemovalBanner } from "./RemovalBanner";
