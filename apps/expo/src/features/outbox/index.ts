export type { Capture, Payloads, SignatureReply } from "./captures";
export { useCaptures, useOnSynced, useSyncStatus } from "./hooks";
export { retryCapture, saveCapture } from "./save-capture";
export { syncNow } from "./sync";
export { UnsyncedBanner } from "./UnsyncedBanner";
