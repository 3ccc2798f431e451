export { actBlueSyncJob } from "./actblue/sync-job";
export { dailySyncChore } from "./daily-sync";
export { finishLinksJob } from "./plaid/receive-webhook";
export { bankSyncJob } from "./plaid/sync-job";
export { unlinkBankJob, unlinkEveryBank } from "./plaid/unlink-job";
