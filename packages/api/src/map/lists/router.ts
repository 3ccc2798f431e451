import { eq } from "drizzle-orm";
import { z } from "zod";

import { ofCampaign } from "@field/db";
import { listRefresh, savedList } from "@field/db/schema/map/lists";
import {
  createdListSchema,
  createListSchema,
  listAreaSchema,
  listIdSchema,
  listRefreshSchema,
  listVoterIdsSchema,
  pastRefreshSchema,
  readListSchema,
  renameListSchema,
  savedListDetailSchema,
  savedListSchema,
  shownChangeSchema,
} from "@field/validators/map/lists";
import { fileReply } from "@field/validators/platform/replies";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { recordAction } from "../../team";
import { matchingOrdinals } from "../voter-index/evaluate-filters";
import { exportList } from "./export-list";
import { pageVoterIds } from "./page-voter-ids";
import {
  countingActive,
  isList,
  readList,
  readListAreas,
  readLists,
} from "./read-lists";
import { readRefresh, readRefreshes } from "./read-refreshes";
import { previewRefresh, refreshList, undoRefresh } from "./refresh-list";
import { saveList } from "./save-list";

const admin = memberProcedure("admin");

export const listsRouter = router({
  list: memberProcedure("admin", "finance")
    .meta(rest("GET", "/lists"))
    .output(z.object({ lists: z.array(savedListSchema) }))
    .query(async ({ ctx }) => ({
      lists: await countingActive(ctx, await ctx.transact(readLists)),
    })),

  get: admin
    .meta(rest("GET", "/lists/{id}"))
    .input(readListSchema)
    .output(savedListDetailSchema.extend(listVoterIdsSchema.shape))
    .query(async ({ ctx, input }) => {
      const list = await ctx.transact(
        async (scope) => ({
          ...(await readList(scope, input.id)),
          ...(await pageVoterIds(scope, input.id, input)),
        }),
        { readOnly: true, keyed: true },
      );
      return (await countingActive(ctx, [list]))[0]!;
    }),

  areas: admin
    .meta(rest("GET", "/lists/{id}/areas"))
    .input(listIdSchema)
    .output(z.object({ areas: z.array(listAreaSchema) }))
    .query(async ({ ctx, input }) => ({
      areas: await readListAreas(ctx, input.id),
    })),

  create: admin
    .meta(rest("POST", "/lists"))
    .concat(creating(createListSchema))
    .output(createdListSchema)
    .mutation(async ({ ctx, input }) => {
      const ordinals = await matchingOrdinals(ctx, input.filters);
      return ctx.transact(
        ctx.once((scope) =>
          saveList(scope, { ...input, ordinals, createdBy: ctx.member.id }),
        ),
      );
    }),

  rename: admin
    .meta(rest("PATCH", "/lists/{id}"))
    .input(renameListSchema)
    .output(savedListDetailSchema)
    .mutation(async ({ ctx, input: { id, name } }) => {
      const list = await ctx.transact(async (scope) => {
        await scope.db.update(savedList).set({ name }).where(isList(scope, id));
        return readList(scope, id);
      });
      return (await countingActive(ctx, [list]))[0]!;
    }),

  previewRefresh: admin
    .meta(rest("GET", "/lists/{id}/refresh"))
    .input(listIdSchema)
    .output(shownChangeSchema)
    .query(({ ctx, input }) => previewRefresh(ctx, input.id)),

  refresh: admin
    .meta(rest("POST", "/lists/{id}/refresh"))
    .input(listIdSchema)
    .output(listRefreshSchema)
    .mutation(({ ctx, input }) => refreshList(ctx, input.id)),

  refreshes: admin
    .meta(rest("GET", "/lists/{id}/refreshes"))
    .input(listIdSchema)
    .output(z.object({ refreshes: z.array(pastRefreshSchema) }))
    .query(async ({ ctx, input }) => ({
      refreshes: await ctx.transact((scope) => readRefreshes(scope, input.id)),
    })),

  pastRefresh: admin
    .meta(rest("GET", "/list-refreshes/{id}"))
    .input(listIdSchema)
    .output(shownChangeSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readRefresh(scope, input.id)),
    ),

  undoRefresh: admin
    .meta(rest("POST", "/list-refreshes/{id}/undo"))
    .input(listIdSchema)
    .output(listRefreshSchema)
    .mutation(({ ctx, input }) => undoRefresh(ctx, input.id)),

  export: admin
    .meta(rest("GET", "/lists/{id}/export"))
    .input(listIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(await exportList(ctx.transact, ctx.member.id, input.id)),
    ),

  remove: admin
    .meta(rest("DELETE", "/lists/{id}"))
    .input(listIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const { name } = await readList(scope, input.id);
        await scope.db
          .delete(listRefresh)
          .where(
            ofCampaign(scope, listRefresh, eq(listRefresh.listId, input.id)),
          );
        await scope.db.delete(savedList).where(isList(scope, input.id));
        await recordAction(
          scope,
          ctx.member.id,
          "deletion",
          `Deleted the list "${name}"`,
        );
      }),
    ),
});
