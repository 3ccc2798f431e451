import type { DonorScope } from "./lock-donors";

/** Sums these donors' gifts afresh. */
export async function recomputeTotals(
  { sql, campaignId, version }: DonorScope,
  donorIds: string[],
): Promise<void> {
  if (!donorIds.length) return;
  await sql(
    `update donor set version = $3, total_cents = (
       select coalesce(sum(cents), 0) from donation
       where donation.campaign_id = $1 and donor_id = donor.id and not refunded and not other_committee)
     where campaign_id = $1 and id = any($2)`,
    [campaignId, [...new Set(donorIds)], version],
  );
}
