import { z } from "zod";

import {
  assignmentSchema,
  openWorkSchema,
  setupProgressSchema,
} from "@field/validators/team/assignments";

import { floorsOf } from "../../phone";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { assignmentsOf, openWork } from "../../team";
import { setupProgress } from "./setup-progress";

export const assignmentsRouter = router({
  list: memberProcedure()
    .meta(rest("GET", "/assignments"))
    .output(
      z.object({
        assignments: z.array(assignmentSchema),
        /** The phone banks that they are the captain of. */
        floors: z.array(openWorkSchema.omit({ kind: true })).optional(),
      }),
    )
    .query(({ ctx }) =>
      ctx.transact(async (scope) => {
        const floors = await floorsOf(scope, ctx.member.id);
        return {
          assignments: await assignmentsOf(scope, ctx.member, ctx.services),
          ...(floors.length > 0 && { floors }),
        };
      }),
    ),

  open: memberProcedure("admin")
    .meta(rest("GET", "/assignments/open"))
    .output(z.object({ assignments: z.array(openWorkSchema) }))
    .query(async ({ ctx }) => ({ assignments: await ctx.transact(openWork) })),

  setup: memberProcedure("admin")
    .meta(rest("GET", "/assignments/setup"))
    .output(setupProgressSchema)
    .query(({ ctx }) =>
      ctx.transact(async (scope) =>
        setupProgress(scope, (await openWork(scope)).length > 0),
      ),
    ),
});
