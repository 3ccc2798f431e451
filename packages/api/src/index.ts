import type { inferRouterInputs, inferRouterOutputs } from "@trpc/server";

import type { FieldRouter } from "./root";

export type { FieldRouter };
export type RouterOutputs = inferRouterOutputs<FieldRouter>;

type Inputs = Omit<inferRouterInputs<FieldRouter>, "join">;
type IfRepeatable<Input, Name> = Input extends object
  ? "requestId" extends keyof Input
    ? Name
    : never
  : never;

/** The name of each procedure that is built with `creating`, such as "lists.create". */
export type CreatingProcedure = {
  [Feature in keyof Inputs]: {
    [Name in keyof Inputs[Feature] & string]: IfRepeatable<
      Inputs[Feature][Name],
      `${Feature}.${Name}`
    >;
  }[keyof Inputs[Feature] & string];
}[keyof Inputs];

export type { Services } from "./platform/services";
export { type RunningApi, startApi } from "./start-api";
export { operatorLink } from "./team/auth/sign-in-links";
export { logFailure } from "./platform/errors";
export { sendJson } from "./platform/http/serve-rest";
export { backupParts } from "./platform/backups/backup-parts";
export {
  readBackupFile,
  writeBackupFile,
} from "./platform/backups/backup-file";
export { restoreParts } from "./platform/backups/restore-parts";
export { firstRunLink } from "./sample/first-run";
export { endEveryWindow } from "./platform/live/windows";
export { type Probe, PROBE_MS } from "./platform/http/probe";
export { checkMail } from "./platform/send-mail";
