import type { inferRouterOutputs } from "@trpc/server";

import type { FieldRouter } from "./root";

export type { FieldRouter };
export type RouterOutputs = inferRouterOutputs<FieldRouter>;

export type { Services } from "./services";
export { startApi, type RunningApi } from "./start-api";
export { logFailure } from "./errors";
export { sendJson } from "./http/serve-rest";
export {
  backupParts,
  readBackupFile,
  restoreParts,
  writeBackupFile,
} from "./backups";
export { firstRunLink } from "./sample/first-run";
