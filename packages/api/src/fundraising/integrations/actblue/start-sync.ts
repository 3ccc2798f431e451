import { randomUUID } from "node:crypto";

import type { CampaignScope } from "@field/db";
import { actBlueConnection } from "@field/db/schema/fundraising/integrations";

import { refuse } from "../../../platform/errors";
import { enqueue } from "../../../platform/jobs/job";
import type { Services } from "../../../platform/services";
import { isOurs, saveActBlue } from "./connection";
import { planReports } from "./plan-reports";
import { actBlueSyncJob } from "./sync-job";

/** Starts a sync, unless one is running. */
export async function startActBlueSync(
  { jobs }: Services,
  scope: CampaignScope,
): Promise<void> {
  const [connection] = await scope.db
    .select()
    .from(actBlueConnection)
    .where(isOurs(scope))
    .for("update");
  if (!connection?.sealedKeys)
    throw refuse("PRECONDITION_FAILED", "Enter ActBlue's API keys first.");
  if (connection.syncId) return;
  const syncId = randomUUID();
  const pendingReports = planReports(
    scope.now,
    connection.hasHistory ? connection.lastSyncAt : null,
  );
  await saveActBlue(scope, { syncId, pendingReports, lastError: null });
  await enqueue(jobs, scope, actBlueSyncJob, { syncId });
}
