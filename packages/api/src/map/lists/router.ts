import { z } from "zod";

import { savedList } from "@field/db/schema/map/lists";
import {
  createdListSchema,
  createListSchema,
  listIdSchema,
  listRefreshSchema,
  listVoterIdsSchema,
  readListSchema,
  renameListSchema,
  savedListDetailSchema,
  savedListSchema,
} from "@field/validators/map/lists";
import { fileReply } from "@field/validators/platform/replies";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { recordAction } from "../../team";
import { matchingOrdinals } from "../voter-index/evaluate-filters";
import { exportList } from "./export-list";
import { pageVoterIds } from "./page-voter-ids";
import { isList, readList, readLists } from "./read-lists";
import { refreshList } from "./refresh-list";
import { saveList } from "./save-list";

const admin = memberProcedure("admin");

export const listsRouter = router({
  list: memberProcedure("admin", "finance")
    .meta(rest("GET", "/lists"))
    .output(z.object({ lists: z.array(savedListSchema) }))
    .query(async ({ ctx }) => ({ lists: await ctx.transact(readLists) })),

  get: admin
    .meta(rest("GET", "/lists/{id}"))
    .input(readListSchema)
    .output(savedListDetailSchema.extend(listVoterIdsSchema.shape))
    .query(({ ctx, input }) =>
      ctx.transact(
        async (scope) => ({
          ...(await readList(scope, input.id)),
          ...(await pageVoterIds(scope, input.id, input)),
        }),
        { readOnly: true, keyed: true },
      ),
    ),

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
    .mutation(({ ctx, input: { id, name } }) =>
      ctx.transact(async (scope) => {
        await scope.db.update(savedList).set({ name }).where(isList(scope, id));
        return readList(scope, id);
      }),
    ),

  refresh: admin
    .meta(rest("POST", "/lists/{id}/refresh"))
    .input(listIdSchema)
    .output(listRefreshSchema)
    .mutation(({ ctx, input }) => refreshList(ctx, input.id)),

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
