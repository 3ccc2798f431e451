import type { CampaignScope } from "@field/db";

import { logFailure } from "../../../platform/errors";
import type { Job } from "../../../platform/jobs/job";
import { enqueue } from "../../../platform/jobs/job";
import type { JobQueue } from "../../../platform/jobs/job-queue";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { unseal } from "../sealed";
import { readBanks } from "./banks";
import { askPlaid, plaidCodeOf } from "./client";

const HOUR_SECONDS = 3_600;
const MAX_TRIES = 24 * 30;
const ALREADY_GONE = ["ITEM_NOT_FOUND", "INVALID_ACCESS_TOKEN"];

/** Ends Plaid's access to a bank, and its billing. The job holds the token itself, since the campaign may be gone. */
export const unlinkBankJob: Job<{ sealedToken: string; tried: number }> = {
  name: "plaid-unlink",
  async run({ services, campaignId, transact, data, signal }) {
    const access_token = await unseal(services, campaignId, data.sealedToken);
    try {
      await askPlaid(
        services.settings,
        (plaid, options) => plaid.itemRemove({ access_token }, options),
        signal,
      );
    } catch (error) {
      if (ALREADY_GONE.includes(plaidCodeOf(error) ?? "")) return;
      if (signal.aborted || data.tried >= MAX_TRIES) throw error;
      logFailure(services.log, error, { job: unlinkBankJob.name });
      await transact((scope) =>
        enqueue(
          services.jobs,
          scope,
          unlinkBankJob,
          { ...data, tried: data.tried + 1 },
          HOUR_SECONDS,
        ),
      );
    }
  },
};

export function unlinkLater(
  jobs: JobQueue,
  scope: CampaignScope,
  sealedToken: string,
): Promise<void> {
  return enqueue(jobs, scope, unlinkBankJob, { sealedToken, tried: 0 });
}

/** For the transaction that erases a campaign. */
export async function unlinkEveryBank(
  jobs: JobQueue,
  scope: CampaignScope,
): Promise<void> {
  // Waits for a bank that is being added at this moment.
  await lockDonors(scope);
  for (const { sealedToken } of await readBanks(scope))
    await unlinkLater(jobs, scope, sealedToken);
}
