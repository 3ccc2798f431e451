import type { SQL } from "drizzle-orm";
import { desc, eq, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { listRefresh } from "@field/db/schema/map/lists";
import type { PastRefresh, ShownChange } from "@field/validators/map/lists";

import { found } from "../../platform/errors";
import { readVoters } from "../../voters";
import { readList } from "./read-lists";

const VOTERS_SHOWN = 100;
const { id, count, came, went, refreshedAt } = listRefresh;

type Ordinals = Int32Array | number[];

export function isRefresh(
  scope: CampaignScope,
  refreshId: string,
): SQL | undefined {
  return ofCampaign(scope, listRefresh, eq(id, refreshId));
}

export async function showChange(
  scope: CampaignScope,
  change: { count: number; came: Ordinals; went: Ordinals },
): Promise<ShownChange> {
  const shown = async (ordinals: Ordinals) => ({
    count: ordinals.length,
    voters: await readVoters(scope, [...ordinals.slice(0, VOTERS_SHOWN)]),
  });
  return {
    count: change.count,
    came: await shown(change.came),
    went: await shown(change.went),
  };
}

/** Newest first. */
export async function readRefreshes(
  scope: CampaignScope,
  listId: string,
): Promise<PastRefresh[]> {
  await readList(scope, listId);
  const rows = await scope.db
    .select({
      id,
      refreshedAt,
      came: sql<number>`cardinality(${came})`,
      went: sql<number>`cardinality(${went})`,
      isUndone: sql<boolean>`${listRefresh.undoneAt} is not null`,
      canUndo: sql<boolean>`${listRefresh.earlierOrdinals} is not null`,
    })
    .from(listRefresh)
    .where(ofCampaign(scope, listRefresh, eq(listRefresh.listId, listId)))
    .orderBy(desc(listRefresh.revision));
  return rows.map((row) => ({
    ...row,
    refreshedAt: row.refreshedAt.toISOString(),
  }));
}

export async function readRefresh(
  scope: CampaignScope,
  refreshId: string,
): Promise<ShownChange> {
  const [row] = await scope.db
    .select({ count, came, went })
    .from(listRefresh)
    .where(isRefresh(scope, refreshId));
  return showChange(scope, found(row, "refresh"));
}
