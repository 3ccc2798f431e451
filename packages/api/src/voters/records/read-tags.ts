import { sql } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voterTag } from "@field/db/schema/voters/kept";

/** By ordinal, in alphabetical order. A voter with none is left out. */
export async function readTags(
  scope: CampaignScope,
  ordinals: number[],
): Promise<Map<number, string[]>> {
  const rows = await scope.db
    .select({
      ordinal: voterTag.ordinal,
      tags: sql<string[]>`json_agg(tag order by tag)`,
    })
    .from(voterTag)
    .where(ofCampaign(scope, voterTag, isAnyOf(voterTag.ordinal, ordinals)))
    .groupBy(voterTag.ordinal);
  return new Map(rows.map(({ ordinal, tags }) => [ordinal, tags]));
}
