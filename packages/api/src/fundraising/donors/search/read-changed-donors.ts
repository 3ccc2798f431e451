import type { CampaignScope } from "@field/db";

import type { DonorRow, ListedDonor } from "../read-donor";

export type DonorCursor = Pick<DonorRow, "version" | "id">;

export interface DonorChanges {
  donors: ListedDonor[];
  removed: DonorCursor[];
}

// One JSON value is parsed several times faster than rows.
const CHANGED = `
  select coalesce(json_agg(page order by version, id), '[]') as donors,
    (select coalesce(json_agg(gone order by version), '[]') from removed_donor gone where campaign_id = $1 and version > $5) as removed
  from (
    select id, version, name, name_key as "nameKey", email, phone, band_by_hand as "bandByHand",
      contact_preference as "contactPreference", total_cents as "totalCents",
      (select json_agg(json_build_object('name', name, 'nameKey', name_key) order by name)
       from donor_alias where campaign_id = $1 and donor_id = donor.id) as aliases
    from donor where campaign_id = $1 and (version, id) > ($2, $3) order by version, id limit $4) page`;

/** Versions commit in order and a changed donor only moves forward, so whatever lies past the last row seen is all that is new. */
export async function readChangedDonors(
  scope: CampaignScope,
  { version, id }: DonorCursor,
  removedThrough: number,
  limit: number,
): Promise<DonorChanges> {
  const [page] = await scope.prepared<DonorChanges>(CHANGED, [
    scope.campaignId,
    version,
    id,
    limit,
    removedThrough,
  ]);
  return page!;
}
