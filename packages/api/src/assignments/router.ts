import { memberProcedure, rest, router } from "../trpc";
import { assignmentsOf, openWork } from "./member-work";
import { setupProgress } from "./setup-progress";

export const assignmentsRouter = router({
  list: memberProcedure()
    .meta(rest("GET", "/assignments"))
    .query(async ({ ctx }) => ({
      assignments: await ctx.transact((scope) =>
        assignmentsOf(scope, ctx.member, ctx.services),
      ),
    })),

  open: memberProcedure("admin")
    .meta(rest("GET", "/assignments/open"))
    .query(async ({ ctx }) => ({ assignments: await ctx.transact(openWork) })),

  setup: memberProcedure("admin")
    .meta(rest("GET", "/assignments/setup"))
    .query(({ ctx }) =>
      ctx.transact(async (scope) =>
        setupProgress(scope, (await openWork(scope)).length > 0),
      ),
    ),
});
