import { z } from "zod";

import type { RequestContext } from "../../../platform/context";
import type { Job } from "../../../platform/jobs/job";
import { enqueue } from "../../../platform/jobs/job";
import { transactIn } from "../../../platform/services";
import { readWebhook } from "../read-webhook";
import { NEEDS_RECONNECT, readBanks, updateBank } from "./banks";
import { finishLinks } from "./finish-links";
import { startBankSync } from "./sync-job";
import { verifiedBody } from "./verify-webhook";

const webhookSchema = z.object({
  webhook_code: z.string(),
  item_id: z.string().nullish(),
});

// After ERROR, a sync meets the error itself and reports it.
const SYNC_CODES = ["SYNC_UPDATES_AVAILABLE", "LOGIN_REPAIRED", "ERROR"];
const ENDING_CODES = ["PENDING_DISCONNECT", "PENDING_EXPIRATION"];

export const finishLinksJob: Job<null> = {
  name: "plaid-finish-links",
  run: async ({ services, campaignId, signal }) =>
    void (await finishLinks(services, campaignId, signal)),
};

/** Queues what a webhook calls for, and answers at once. One about another campaign's bank does nothing. */
export async function receivePlaidWebhook(
  context: RequestContext,
  campaignId: string,
): Promise<void> {
  const { services } = context;
  const { webhook_code: code, item_id } = readWebhook(
    webhookSchema,
    await verifiedBody(context),
  );
  await transactIn(
    services,
    campaignId,
  )(async (scope) => {
    if (code === "SESSION_FINISHED")
      return enqueue(services.jobs, scope, finishLinksJob, null);
    const bank = (await readBanks(scope)).find(
      ({ itemId }) => itemId === item_id,
    );
    if (bank && SYNC_CODES.includes(code))
      await startBankSync(services, scope, bank.id);
    if (bank && ENDING_CODES.includes(code))
      await updateBank(scope, bank.id, { isEnding: true });
    if (bank && code === "USER_PERMISSION_REVOKED")
      await updateBank(scope, bank.id, NEEDS_RECONNECT);
  });
}
