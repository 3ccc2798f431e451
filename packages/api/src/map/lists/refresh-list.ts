import { sql } from "drizzle-orm";

import { savedList } from "@field/db/schema/map/lists";
import type { Filters } from "@field/validators/map/filters";
import type { ListRefresh } from "@field/validators/map/lists";

import { domainEvent } from "../../platform/domain-event";
import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";
import { readVoters } from "../../voters";
import { bitsetOf, ordinalsOf, without } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { withFilters } from "../voter-index/evaluate-filters";
import { readListOrdinals } from "../voter-index/read-list-ordinals";
import { areaLayers } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";
import { isList, readList } from "./read-lists";
import { listMembers } from "./save-list";

/** A refresh brought these voters. The answer is how many of them joined a turf. */
export const listGrew = domainEvent<
  [transact: Transact, listId: string, ordinals: Int32Array],
  number
>();

const VOTERS_SHOWN = 100;

/** Runs a list's filters again, keeps the result, gives its turfs their newcomers, and says who came and went. */
export async function refreshList(
  reader: IndexReader & { transact: Transact },
  id: string,
): Promise<ListRefresh> {
  const filters = await filtersOf(reader.transact, id);
  // As stored: the index's own copy still has the bits of deleted voters, which no filter can see.
  const listed = found(
    await reader.transact((scope) => readListOrdinals(scope, id)),
    "list",
  );
  const { members, came, went } = await withFilters(
    reader,
    filters,
    ({ index, matching }) => {
      checkSourcesRemain(index, filters);
      const before = bitsetOf(listed, index.capacity);
      return {
        members: listMembers(ordinalsOf(matching)),
        came: ordinalsOf(without(matching, before)),
        went: ordinalsOf(without(before, matching)),
      };
    },
  );

  // First, since once the list is saved a repeat finds no newcomers. Joining twice adds nobody.
  const [joinedTurfs = 0] = await listGrew.announce(reader.transact, id, came);
  return reader.transact(async (scope) => {
    await scope.db
      .update(savedList)
      .set({
        ...members,
        refreshedAt: scope.now,
        revision: sql`${savedList.revision} + 1`,
      })
      .where(isList(scope, id));
    const shown = async (ordinals: Int32Array) => ({
      count: ordinals.length,
      voters: await readVoters(scope, [...ordinals.subarray(0, VOTERS_SHOWN)]),
    });
    return {
      count: members.count,
      came: await shown(came),
      went: await shown(went),
      joinedTurfs,
    };
  });
}

/** Whom a refresh would put on the list, in ascending order. The list stays as it is. */
export async function matchListFilters(
  reader: IndexReader & { transact: Transact },
  id: string,
): Promise<number[]> {
  const filters = await filtersOf(reader.transact, id);
  return withFilters(reader, filters, ({ index, matching }) => {
    checkSourcesRemain(index, filters);
    return Array.from(ordinalsOf(matching));
  });
}

async function filtersOf(transact: Transact, id: string): Promise<Filters> {
  const { filters } = await transact((scope) => readList(scope, id));
  if (filters) return filters;
  throw refuse(
    "BAD_REQUEST",
    "This list was made from chosen voters, so it has no filters to run again.",
  );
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
