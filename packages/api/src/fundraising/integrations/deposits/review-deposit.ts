import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";
import { bankDeposit } from "@field/db/schema/fundraising/integrations";

import { found, refuse } from "../../../platform/errors";
import { lockDonors } from "../../donors/ledger/lock-donors";
import { recomputeTotals } from "../../donors/ledger/recompute-totals";
import { readDonorRow } from "../../donors/read-donor";

const isDeposit = ({ campaignId }: CampaignScope, id: string) =>
  and(eq(bankDeposit.campaignId, campaignId), eq(bankDeposit.id, id));

/** Makes a deposit this donor's gift, once. */
export async function nameDeposit(
  scope: CampaignScope,
  id: string,
  donorId: string,
): Promise<void> {
  const { db, campaignId } = scope;
  const locked = await lockDonors(scope);
  const { cents, date, sourceRef } = found(
    (await db.select().from(bankDeposit).where(isDeposit(scope, id)))[0],
    "deposit",
  );
  await readDonorRow(scope, donorId);
  const [named] = await db
    .select()
    .from(donation)
    .where(
      and(
        eq(donation.campaignId, campaignId),
        eq(donation.sourceRef, sourceRef),
      ),
    );
  if (named?.donorId === donorId) return;
  if (named)
    throw refuse("CONFLICT", "This deposit is already another donor's gift.");
  await db
    .insert(donation)
    .values({ campaignId, donorId, cents, date, sourceRef, source: "plaid" });
  await recomputeTotals(locked, [donorId]);
}

export async function setDepositAside(
  scope: CampaignScope,
  id: string,
  setAside: boolean,
): Promise<void> {
  found(
    (
      await scope.db
        .update(bankDeposit)
        .set({ setAside })
        .where(isDeposit(scope, id))
        .returning()
    )[0],
    "deposit",
  );
}
