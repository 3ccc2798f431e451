import { z } from "zod";

import {
  assignmentSchema,
  openWorkSchema,
  setupProgressSchema,
} from "@field/validators/team/assignments";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { assignmentsOf, openWork } from "../../team";
import { setupProgress } from "./setup-progress";

export const assignmentsRouter = router({
  list: memberProcedure()
    .meta(rest("GET", "/assignments"))
    .output(z.object({ assignments: z.array(assignmentSchema) }))
    .query(async ({ ctx }) => ({
      assignments: await ctx.transact((scope) =>
        assignmentsOf(scope, ctx.member, ctx.services),
      ),
    })),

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
