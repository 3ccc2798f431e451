import type { SQL } from "drizzle-orm";
import { and, desc, eq, not } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { savedList } from "@field/db/schema/map/lists";
import { voter } from "@field/db/schema/voters/voters";
import { areaName } from "@field/rules/map/layer-areas";
import { naturalOrder } from "@field/rules/platform/natural-order";
import type { Filters } from "@field/validators/map/filters";
import type {
  ListArea,
  SavedList,
  SavedListDetail,
} from "@field/validators/map/lists";

import { found } from "../../platform/errors";
import type { Transact } from "../../platform/services";
import { countBoth } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { openIndex } from "../voter-index/open-index";
import { areaLayers } from "../voter-index/reading/area-layers";

export type ListReader = IndexReader & { transact: Transact };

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

/** A list holds its inactive voters, for when they are restored, but does not count them. Never call it inside a transaction. */
export async function countingActive<List extends SavedList>(
  { services, member, transact }: ListReader,
  lists: List[],
): Promise<List[]> {
  const [inactive] = await transact((scope) =>
    scope.db
      .select({ id: voter.id })
      .from(voter)
      .where(ofCampaign(scope, voter, not(voter.active)))
      .limit(1),
  );
  if (!inactive) return lists;
  const index = await openIndex(services, member.campaignId);
  return lists.map((list) => {
    const held = index.lists.find((each) => each.id === list.id);
    return held
      ? {
          ...list,
          count: countBoth(held.members.bits, index.voters.active.bits),
        }
      : list;
  });
}

/** The areas that a list was made from, less those of deleted layers. */
export async function readListAreas(
  { services, member, transact }: ListReader,
  listId: string,
): Promise<ListArea[]> {
  const list = await transact((scope) => readList(scope, listId));
  const areaIds = list.filters?.areaIds ?? [];
  const chosen = new Set(areaIds);
  return areaLayers(await openIndex(services, member.campaignId))
    .flatMap(({ info, idStart, uploaded }) => {
      const areas =
        uploaded?.areas.filter((area) => chosen.has(area.id)) ??
        areaIds
          .filter((each) => each.startsWith(idStart))
          .map((each) => ({ id: each, label: each.slice(idStart.length) }));
      return areas.map((area) => ({
        id: area.id,
        name: areaName(info.kind, area.label),
      }));
    })
    .sort((a, b) => naturalOrder.compare(a.name, b.name));
}
