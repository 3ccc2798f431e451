import { count, eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { streetCounty } from "@field/db/schema/voters/streets";
import { voter } from "@field/db/schema/voters/voters";
import { countyByFips, countyOfZip } from "@field/geo/counties";
import type { CountyStreets } from "@field/validators/voters/streets";

/** The counties whose streets are loaded or wanted, those with the most voters waiting first. */
export async function listCounties({
  db,
  campaignId,
}: CampaignScope): Promise<CountyStreets[]> {
  const loaded = await db
    .select()
    .from(streetCounty)
    .where(eq(streetCounty.campaignId, campaignId));
  const zips = await db
    .select({ zip: voter.zip, voters: count() })
    .from(voter)
    .where(
      ofCampaign(
        { campaignId },
        voter,
        eq(voter.placement, "zip"),
        voter.active,
      ),
    )
    .groupBy(voter.zip);
  const counties = new Map(
    loaded.map(({ fips }) => [
      fips,
      { ...countyByFips(fips)!, loaded: true, zipOnly: 0 },
    ]),
  );
  for (const { zip, voters } of zips) {
    const county = countyOfZip(zip!);
    if (!county) continue;
    const entry = counties.get(county.fips) ?? {
      ...county,
      loaded: false,
      zipOnly: 0,
    };
    counties.set(county.fips, { ...entry, zipOnly: entry.zipOnly + voters });
  }
  return [...counties.values()].sort(
    (a, b) => b.zipOnly - a.zipOnly || a.name.localeCompare(b.name),
  );
}
