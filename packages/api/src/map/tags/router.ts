import { z } from "zod";

import {
  tagCountSchema,
  taggedSchema,
  taggingSchema,
} from "@field/validators/map/tags";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { changeTag, listTags } from "./change-tag";

const admin = memberProcedure("admin");

export const tagsRouter = router({
  list: admin
    .meta(rest("GET", "/tags"))
    .output(z.object({ tags: z.array(tagCountSchema) }))
    .query(async ({ ctx }) => ({ tags: await listTags(ctx) })),

  add: admin
    .meta(rest("PUT", "/tags"))
    .input(taggingSchema)
    .output(taggedSchema)
    .mutation(({ ctx, input }) => changeTag(ctx, "add", input)),

  remove: admin
    .meta(rest("POST", "/tags/remove"))
    .input(taggingSchema)
    .output(taggedSchema)
    .mutation(({ ctx, input }) => changeTag(ctx, "remove", input)),
});
