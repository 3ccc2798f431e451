import { sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { savedList } from "@field/db/schema/map/lists";
import type { Filters } from "@field/validators/map/filters";

export interface NewList {
  name: string;
  createdBy: string;
  ordinals: Iterable<number>;
  /** Left out for chosen voters, whom no filter would give again. */
  filters?: Filters;
}

/** The columns that hold a list's voters, each once and in ascending order. */
export function listMembers(ordinals: Iterable<number>): {
  voterOrdinals: SQL;
  count: number;
} {
  const sorted = Int32Array.from(ordinals)
    .sort()
    .filter((ordinal, at, all) => ordinal !== all[at - 1]);
  return {
    voterOrdinals: sql`${`{${sorted.join()}}`}::int[]`,
    count: sorted.length,
  };
}

export async function saveList(
  { db, campaignId, now }: CampaignScope,
  { name, createdBy, ordinals, filters }: NewList,
): Promise<{ id: string; count: number }> {
  const [saved] = await db
    .insert(savedList)
    .values({
      campaignId,
      name,
      createdBy,
      filters,
      createdAt: now,
      ...listMembers(ordinals),
    })
    .returning({ id: savedList.id, count: savedList.count });
  return saved!;
}
