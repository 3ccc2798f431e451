import { eq } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { listRefresh, savedList } from "@field/db/schema/map/lists";
import type { ListRefresh, ShownChange } from "@field/validators/map/lists";

import { domainEvent } from "../../platform/domain-event";
import { found, refuse } from "../../platform/errors";
import type { Transact } from "../../platform/services";
import { openIndex } from "../voter-index/open-index";
import { readListOrdinals } from "../voter-index/read-list-ordinals";
import type { ListChange } from "./match-list";
import { changeBetween, matchList } from "./match-list";
import type { ListReader } from "./read-lists";
import { isList } from "./read-lists";
import { isRefresh, showChange } from "./read-refreshes";
import { listMembers } from "./save-list";

/** A refresh brought these voters. The answer is how many of them joined a turf. */
export const listGrew = domainEvent<
  [transact: Transact, listId: string, ordinals: Int32Array],
  number
>();

type ListState = Pick<
  typeof savedList.$inferSelect,
  "revision" | "count" | "refreshedAt"
>;

async function lockList(scope: CampaignScope, id: string): Promise<ListState> {
  const { revision, count, refreshedAt } = savedList;
  const [list] = await scope.db
    .select({ revision, count, refreshedAt })
    .from(savedList)
    .where(isList(scope, id))
    .for("update");
  return found(list, "list");
}

/** `record` runs just before the list is saved, and gives its new date. If the list changed meanwhile, it is planned again. */
async function changeList(
  { transact }: ListReader,
  id: string,
  plan: () => Promise<ListChange>,
  record: (
    scope: CampaignScope,
    change: ListChange,
    list: ListState,
  ) => Promise<Date | null>,
): Promise<ListRefresh> {
  for (;;) {
    const seen = await transact((scope) => lockList(scope, id));
    const change = await plan();
    // First, since once the list is saved a repeat finds no newcomers. Joining twice adds nobody.
    const [joinedTurfs = 0] = await listGrew.announce(
      transact,
      id,
      change.came,
    );
    const shown = await transact(async (scope) => {
      const list = await lockList(scope, id);
      if (list.revision !== seen.revision || list.count !== seen.count) return;
      const refreshedAt = await record(scope, change, list);
      await scope.db
        .update(savedList)
        .set({
          ...listMembers(change.ordinals),
          refreshedAt,
          revision: list.revision + 1,
        })
        .where(isList(scope, id));
      return showChange(scope, change);
    });
    if (shown) return { ...shown, joinedTurfs };
  }
}

export async function previewRefresh(
  reader: ListReader,
  id: string,
): Promise<ShownChange> {
  const change = await matchList(reader, id);
  return reader.transact((scope) => showChange(scope, change));
}

/** Runs a list's filters again, keeps the result, gives its turfs their newcomers, and says who came and went. */
export function refreshList(
  reader: ListReader,
  listId: string,
): Promise<ListRefresh> {
  return changeList(
    reader,
    listId,
    () => matchList(reader, listId),
    async (scope, { came, went, count }, { revision, refreshedAt }) => {
      // One that changes nothing leaves the last real one to be undone.
      if (came.length + went.length === 0) return scope.now;
      const earlier = await readListOrdinals(scope, listId);
      await scope.db
        .update(listRefresh)
        .set({ earlierOrdinals: null })
        .where(ofCampaign(scope, listRefresh, eq(listRefresh.listId, listId)));
      await scope.db.insert(listRefresh).values({
        campaignId: scope.campaignId,
        listId,
        revision,
        count,
        came: listMembers(came).voterOrdinals,
        went: listMembers(went).voterOrdinals,
        refreshedAt: scope.now,
        earlierOrdinals: listMembers(earlier!).voterOrdinals,
        earlierRefreshedAt: refreshedAt,
      });
      return scope.now;
    },
  );
}

export async function undoRefresh(
  reader: ListReader,
  id: string,
): Promise<ListRefresh> {
  const read = () =>
    reader.transact(async (scope) => {
      const [row] = await scope.db
        .select()
        .from(listRefresh)
        .where(isRefresh(scope, id));
      return found(row, "refresh");
    });
  const { listId, earlierRefreshedAt } = await read();
  return changeList(
    reader,
    listId,
    async () => {
      const { earlierOrdinals, undoneAt } = await read();
      if (!earlierOrdinals)
        throw refuse(
          "CONFLICT",
          undoneAt
            ? "This refresh has already been undone."
            : "Only a list's latest refresh can be undone.",
        );
      const index = await openIndex(reader.services, reader.member.campaignId);
      return changeBetween(index, listId, Int32Array.from(earlierOrdinals));
    },
    async (scope) => {
      await scope.db
        .update(listRefresh)
        .set({ earlierOrdinals: null, undoneAt: scope.now })
        .where(isRefresh(scope, id));
      return earlierRefreshedAt;
    },
  );
}
