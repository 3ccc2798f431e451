import { eq } from "drizzle-orm";
import { z } from "zod";

import { ofCampaign } from "@field/db";
import { keptField } from "@field/db/schema/voters/kept";
import { keptFieldSchema } from "@field/validators/voters/kept-fields";

import { found } from "../../platform/errors";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { recordAction } from "../../team";
import { listKeptFields } from "./kept-fields";

export const fieldsRouter = router({
  list: memberProcedure("admin")
    .meta(rest("GET", "/fields"))
    .output(z.object({ fields: z.array(keptFieldSchema) }))
    .query(async ({ ctx }) => ({ fields: await ctx.transact(listKeptFields) })),

  show: memberProcedure("admin")
    .meta(rest("PATCH", "/fields/{key}"))
    .input(z.object({ key: z.string().max(200), isShown: z.boolean() }))
    .output(keptFieldSchema)
    .mutation(({ ctx, input: { key, isShown } }) =>
      ctx.transact(async (scope) => {
        const [row] = await scope.db
          .update(keptField)
          .set({ isShown })
          .where(ofCampaign(scope, keptField, eq(keptField.key, key)))
          .returning();
        const field = found(row, "column");
        await recordAction(
          scope,
          ctx.member.id,
          "change",
          isShown
            ? `Showed "${field.label}" to volunteers`
            : `Hid "${field.label}" from volunteers`,
        );
        return field;
      }),
    ),
});
