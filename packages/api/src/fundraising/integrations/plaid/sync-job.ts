import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { insertRows, isAnyOf, ofCampaign } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";
import { bankDeposit } from "@field/db/schema/fundraising/integrations";

import type { Job } from "../../../platform/jobs/job";
import { enqueue } from "../../../platform/jobs/job";
import type { Services } from "../../../platform/services";
import type { DonorScope } from "../../donors/ledger/lock-donors";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { recomputeTotals } from "../../donors/ledger/recompute-totals";
import { unseal } from "../sealed";
import { syncError } from "../sync-error";
import { NEEDS_RECONNECT, readBanks, updateBank } from "./banks";
import { plaidCodeOf } from "./client";
import type { BankChanges } from "./fetch-changes";
import { fetchChanges } from "./fetch-changes";

/** A gift that was made from a deposit follows the bank's correction or reversal of it. */
async function saveChanges(
  scope: DonorScope,
  connectionId: string,
  { deposits }: BankChanges,
): Promise<void> {
  const { campaignId } = scope;
  const kept = [...deposits].flatMap(([sourceRef, deposit]) =>
    deposit ? { ...deposit, campaignId, connectionId, sourceRef } : [],
  );
  const gone = [...deposits].flatMap(([sourceRef, deposit]) =>
    deposit ? [] : sourceRef,
  );
  await insertRows(scope, bankDeposit, kept, {
    key: ["campaignId", "sourceRef"],
    replace: true,
  });
  await scope.db
    .delete(bankDeposit)
    .where(
      ofCampaign(scope, bankDeposit, isAnyOf(bankDeposit.sourceRef, gone)),
    );
  const reversed = await scope.db
    .delete(donation)
    .where(ofCampaign(scope, donation, isAnyOf(donation.sourceRef, gone)))
    .returning({ donorId: donation.donorId });
  const corrected = await scope.db
    .update(donation)
    .set({ cents: bankDeposit.cents, date: bankDeposit.date })
    .from(bankDeposit)
    .where(
      ofCampaign(
        scope,
        donation,
        ofCampaign(
          scope,
          bankDeposit,
          isAnyOf(
            bankDeposit.sourceRef,
            kept.map(({ sourceRef }) => sourceRef),
          ),
        ),
        eq(donation.sourceRef, bankDeposit.sourceRef),
      ),
    )
    .returning({ donorId: donation.donorId });
  await recomputeTotals(
    scope,
    [...reversed, ...corrected].map((row) => row.donorId),
  );
}

/** Changes and cursor commit together, so a sync that is cut short loses and repeats nothing. */
export const bankSyncJob: Job<{ bankId: string }> = {
  name: "plaid-sync",
  async run({ services, campaignId, transact, data: { bankId }, signal }) {
    const current = async (scope: CampaignScope) =>
      (await readBanks(scope)).find(({ id }) => id === bankId);
    for (let bank = await transact(current); bank;) {
      const { cursor, sealedToken } = bank;
      const changes = await fetchChanges(
        services.settings,
        await unseal(services, campaignId, sealedToken),
        cursor,
        signal,
      );
      bank = await transact(async (scope) => {
        const locked = await lockDonors(scope);
        const latest = await current(scope);
        // Another sync got there first, so this one goes on from where that one ended.
        if (latest?.cursor !== cursor) return latest;
        await saveChanges(locked, bankId, changes);
        await updateBank(scope, bankId, {
          cursor: changes.cursor,
          syncing: false,
          needsReconnect: false,
          lastSyncAt: scope.now,
          lastError: null,
        });
      });
    }
  },
  giveUp: ({ transact, data }, error) =>
    transact((scope) =>
      updateBank(scope, data.bankId, {
        syncing: false,
        ...(plaidCodeOf(error) === "ITEM_LOGIN_REQUIRED"
          ? NEEDS_RECONNECT
          : { lastError: syncError(error) }),
      }),
    ),
};

export async function startBankSync(
  { jobs }: Services,
  scope: CampaignScope,
  bankId: string,
): Promise<void> {
  await updateBank(scope, bankId, { syncing: true });
  await enqueue(jobs, scope, bankSyncJob, { bankId });
}
