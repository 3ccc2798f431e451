import { z } from "zod";

import { keptFieldSchema } from "@field/validators/voters/kept-fields";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { listKeptFields } from "./kept-fields";

export const fieldsRouter = router({
  list: memberProcedure("admin")
    .meta(rest("GET", "/fields"))
    .output(z.object({ fields: z.array(keptFieldSchema) }))
    .query(async ({ ctx }) => ({ fields: await ctx.transact(listKeptFields) })),
});
