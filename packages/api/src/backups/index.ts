export { readBackupFile, writeBackupFile } from "./backup-file";
export { backupParts } from "./backup-parts";
export { nightlyBackupChore } from "./nightly-backup";
export { restoreParts } from "./restore-parts";
