import type { SQL } from "drizzle-orm";
import { and, desc, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { savedList } from "@field/db/schema/map/lists";
import type { Filters } from "@field/validators/map/filters";
import type { SavedList, SavedListDetail } from "@field/validators/map/lists";

import { found } from "../../platform/errors";

const { id, name, count, createdBy, createdAt, refreshedAt, filters } =
  savedList;
const SHOWN = { id, name, count, createdBy, createdAt, refreshedAt };

function withTextTimes(
  row: Pick<typeof savedList.$inferSelect, keyof typeof SHOWN>,
): SavedList {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    refreshedAt: row.refreshedAt?.toISOString() ?? null,
  };
}

export function isList(
  { campaignId }: CampaignScope,
  listId: string,
): SQL | undefined {
  return and(eq(savedList.campaignId, campaignId), eq(id, listId));
}

/** Newest first. */
export async function readLists({
  db,
  campaignId,
}: CampaignScope): Promise<SavedList[]> {
  const rows = await db
    .select(SHOWN)
    .from(savedList)
    .where(eq(savedList.campaignId, campaignId))
    .orderBy(desc(createdAt), id);
  return rows.map(withTextTimes);
}

/** The list, or a 404. */
export async function readList(
  scope: CampaignScope,
  listId: string,
): Promise<SavedListDetail> {
  const [row] = await scope.db
    .select({ ...SHOWN, filters })
    .from(savedList)
    .where(isList(scope, listId));
  const list = found(row, "list");
  return {
    ...withTextTimes(list),
    campaignId: scope.campaignId,
    filters: list.filters as Filters | null,
  };
}
