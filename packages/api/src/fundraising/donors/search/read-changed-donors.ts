import type { CampaignScope } from "@field/db";

import type { DonorRow } from "../read-donor";

export type IndexedDonor = Omit<DonorRow, "campaignId" | "voterId">;

export type DonorCursor = Pick<DonorRow, "version" | "id">;

// One JSON value is parsed several times faster than rows.
const CHANGED = `
  select coalesce(json_agg(page order by version, id), '[]') as donors from (
    select id, version, name, name_key as "nameKey", email, phone, band_by_hand as "bandByHand",
      contact_preference as "contactPreference", total_cents as "totalCents"
    from donor where campaign_id = $1 and (version, id) > ($2, $3) order by version, id limit $4) page`;

/** Versions commit in order and a changed donor only moves forward, so whatever lies past the last row seen is all that is new. */
export async function readChangedDonors(
  scope: CampaignScope,
  { version, id }: DonorCursor,
  limit: number,
): Promise<IndexedDonor[]> {
  const [page] = await scope.prepared<{ donors: IndexedDonor[] }>(CHANGED, [
    scope.campaignId,
    version,
    id,
    limit,
  ]);
  return page!.donors;
}
