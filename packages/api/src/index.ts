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

export type { Services } from "./services";
export { startApi, type RunningApi } from "./start-api";
export { operatorLink } from "./auth";
export { logFailure } from "./errors";
export { sendJson } from "./http/serve-rest";
export {
  backupParts,
  readBackupFile,
  restoreParts,
  writeBackupFile,
} from "./backups";
export { firstRunLink } from "./sample/first-run";
