import { sql } from "drizzle-orm";

import { isAnyOf, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { voter } from "@field/db/schema/voters/voters";
import type { Filters } from "@field/validators/map/filters";

import { found, refuse } from "../../platform/errors";
import {
  bitsetOf,
  both,
  countBits,
  either,
  ordinalsOf,
  without,
} from "../voter-index/columns/bitset";
import { withFilters } from "../voter-index/evaluate-filters";
import { readListOrdinals } from "../voter-index/read-list-ordinals";
import { areaLayers } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import type { ListReader } from "./read-lists";
import { readList } from "./read-lists";

/** Ordinals, in ascending order. Inactive voters neither come nor go, since the list does not show them. */
export interface ListChange {
  ordinals: Int32Array;
  count: number;
  came: Int32Array;
  went: Int32Array;
}

export function changeBetween(
  { capacity, voters, lists }: VoterIndex,
  listId: string,
  ordinals: Int32Array,
): ListChange {
  const list = found(
    lists.find(({ id }) => id === listId.toLowerCase()),
    "list",
  );
  const before = both(list.members.bits, voters.active.bits);
  const after = both(bitsetOf(ordinals, capacity), voters.active.bits);
  return {
    ordinals,
    count: countBits(after),
    came: ordinalsOf(without(after, before)),
    went: ordinalsOf(without(before, after)),
  };
}

/** Runs a list's filters on today's voters. The list stays as it is. */
export async function matchList(
  reader: ListReader,
  id: string,
): Promise<ListChange> {
  const { filters, inZips } = await reader.transact(async (scope) => {
    const { filters } = await readList(scope, id);
    if (!filters)
      throw refuse(
        "BAD_REQUEST",
        "This list was made from chosen voters, so it has no filters to run again.",
      );
    return { filters, inZips: await inTappedZips(scope, filters, id) };
  });
  return withFilters(reader, filters, ({ index, matching, lifting }) => {
    checkSourcesRemain(index, filters);
    const staying = both(
      lifting("selection"),
      bitsetOf(inZips, index.capacity),
    );
    return changeBetween(index, id, ordinalsOf(either(matching, staying)));
  });
}

/** Whom a refresh would put on the list, in ascending order. */
export async function matchListFilters(
  reader: ListReader,
  id: string,
): Promise<number[]> {
  return Array.from((await matchList(reader, id)).ordinals);
}

/** A ZIP point stands only for voters with no pin. Those listed by it have not moved just because they now have one. */
async function inTappedZips(
  scope: CampaignScope,
  { areaIds = [] }: Filters,
  listId: string,
): Promise<number[]> {
  const zips = areaIds.flatMap((id) => /^z:(.+)/.exec(id)?.[1] ?? []);
  if (zips.length === 0) return [];
  const listed = found(await readListOrdinals(scope, listId), "list");
  const [row] = await scope.db
    .select({ ordinals: sql<number[] | null>`json_agg(${voter.ordinal})` })
    .from(voter)
    .where(
      ofCampaign(
        scope,
        voter,
        isAnyOf(voter.ordinal, listed),
        isAnyOf(voter.zip, zips),
      ),
    );
  return row?.ordinals ?? [];
}

/** Without this, deleting a layer or another list would quietly empty or swell this one. */
function checkSourcesRemain(
  index: VoterIndex,
  { areaIds = [], inLists = [], notInLists = [] }: Filters,
): void {
  const prefixes = areaLayers(index).map(({ info }) => info.areaPrefix);
  const layerIsGone = areaIds.some(
    (area) => !prefixes.some((prefix) => area.startsWith(prefix)),
  );
  const listIsGone = [...inLists, ...notInLists].some(
    (id) => !index.lists.some((list) => list.id === id),
  );
  if (!layerIsGone && !listIsGone) return;
  throw refuse(
    "CONFLICT",
    `This list's filters use a ${layerIsGone ? "map layer" : "list"} that has been deleted. Open it on the map and save it again.`,
  );
}
