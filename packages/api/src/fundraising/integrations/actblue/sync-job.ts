import { and, eq } from "drizzle-orm";

import type { ActBlueReport } from "@field/db/schema/fundraising/integrations";
import { actBlueConnection } from "@field/db/schema/fundraising/integrations";
import { counted } from "@field/rules/platform/wording";
import type { ActBlueKeys } from "@field/validators/fundraising/integrations";

import { refuse } from "../../../platform/errors";
import type { Job, JobRun } from "../../../platform/jobs/job";
import { readDonorFile } from "../../donors/import/read-donor-file";
import { recordInSlices } from "../../donors/ledger/record-in-slices";
import { unseal } from "../sealed";
import { syncError } from "../sync-error";
import { actBlueReports } from "./client";
import { isOurs, readActBlue } from "./connection";

type SyncRun = JobRun<{ syncId: string }>;

/** Changes the connection if this is still its sync, and says whether it is. New keys or a disconnection end a sync. */
async function advance(
  { transact, data }: SyncRun,
  changes: Partial<typeof actBlueConnection.$inferSelect>,
): Promise<boolean> {
  const rows = await transact((scope) =>
    scope.db
      .update(actBlueConnection)
      .set(changes)
      .where(and(isOurs(scope), eq(actBlueConnection.syncId, data.syncId)))
      .returning(),
  );
  return rows.length > 0;
}

/** Saves a report's gifts, and gives a warning if some of its rows could not be read. */
async function saveReport(
  { services, transact }: SyncRun,
  { type, from }: ActBlueReport,
  csv: Buffer,
): Promise<string | undefined> {
  if (!csv.subarray(0, 100).toString().trim()) return;
  const { gifts, rejected } = await readDonorFile(csv, services.now()).catch(
    (error: unknown) => {
      throw refuse(
        "BAD_GATEWAY",
        `ActBlue's report could not be read. ${syncError(error)}`,
      );
    },
  );
  if (gifts.some(({ source }) => source !== "actblue"))
    throw refuse(
      "BAD_GATEWAY",
      "ActBlue's report lacks line item IDs, so it was not counted.",
    );
  await recordInSlices(
    transact,
    type === "refunded_contributions"
      ? gifts.map((gift) => ({ ...gift, refunded: true }))
      : gifts,
  );
  return (
    rejected[0] &&
    `${counted(rejected.length, "row")} of ActBlue's report from ${from} could not be read. ${rejected[0].reason}`
  );
}

/** Fetches the connection's pending reports one by one, so that after a restart it repeats at most one. */
export const actBlueSyncJob: Job<SyncRun["data"]> = {
  name: "actblue-sync",
  async run(run) {
    const { services, campaignId } = run;
    const connection = await run.transact(readActBlue);
    if (connection?.syncId !== run.data.syncId) return;
    const keys = JSON.parse(
      await unseal(services, campaignId, connection.sealedKeys!),
    ) as ActBlueKeys;
    const fetchReport = actBlueReports(services.settings, keys, run.signal);
    for (const [at, report] of connection.pendingReports.entries()) {
      const lastError = await saveReport(
        run,
        report,
        await fetchReport(report),
      );
      if (
        !(await advance(run, {
          pendingReports: connection.pendingReports.slice(at + 1),
          lastError,
        }))
      )
        return;
    }
    await advance(run, {
      syncId: null,
      hasHistory: true,
      lastSyncAt: services.now(),
    });
  },
  giveUp: async (run, error) =>
    void (await advance(run, { syncId: null, lastError: syncError(error) })),
};
