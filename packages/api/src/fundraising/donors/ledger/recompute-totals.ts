import { eq, not, sql, sum } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import { donation, donor } from "@field/db/schema/fundraising/donors";

import type { DonorScope } from "./lock-donors";

/** Sums these donors' gifts afresh. */
export async function recomputeTotals(
  scope: DonorScope,
  donorIds: string[],
): Promise<void> {
  if (!donorIds.length) return;
  const given = scope.db
    .select({ cents: sum(donation.cents) })
    .from(donation)
    .where(
      ofCampaign(
        scope,
        donation,
        eq(donation.donorId, donor.id),
        not(donation.refunded),
        not(donation.otherCommittee),
      ),
    );
  await scope.db
    .update(donor)
    .set({ version: scope.version, totalCents: sql`coalesce(${given}, 0)` })
    .where(ofCampaign(scope, donor, isAnyOf(donor.id, [...new Set(donorIds)])));
}
