import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { donation } from "@field/db/schema/fundraising/donors";
import { formatMoney, toDollars } from "@field/rules/fundraising/money";
import type { GiftInput } from "@field/validators/fundraising/donors";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../../team";
import { giftDateProblem } from "./gift-date-problem";
import { lockDonors } from "./ledger/lock-donors";
import { recomputeTotals } from "./ledger/recompute-totals";
import { removeGifts } from "./ledger/remove-donors";
import { readAmount } from "./read-amount";
import { readDonorRow } from "./read-donor";

/** Adds a gift by hand, or replaces the one with this `sourceRef`, which it returns. */
export async function addGift(
  scope: CampaignScope,
  { donorId, amount, date }: GiftInput,
  sourceRef = `hand:${randomUUID()}`,
): Promise<string> {
  const cents = readAmount("amount", amount);
  const problem = giftDateProblem(date, scope.now);
  if (problem) throw refuse("BAD_REQUEST", `date: ${problem}`);
  const locked = await lockDonors(scope);
  await readDonorRow(scope, donorId);
  await scope.db
    .insert(donation)
    .values({
      campaignId: scope.campaignId,
      donorId,
      cents,
      date,
      source: "manual",
      sourceRef,
    })
    .onConflictDoUpdate({
      target: [donation.campaignId, donation.sourceRef],
      set: { cents, date },
    });
  await recomputeTotals(locked, [donorId]);
  return sourceRef;
}

export async function removeGift(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const locked = await lockDonors(scope);
  const [removed] = await removeGifts(locked, eq(donation.id, id));
  const { donorId, cents, date } = found(removed, "gift");
  await recomputeTotals(locked, [donorId]);
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Removed a gift of ${formatMoney(toDollars(cents))} dated ${date}`,
  );
}
