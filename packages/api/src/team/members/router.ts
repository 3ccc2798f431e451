import { z } from "zod";

import {
  changeRoleSchema,
  memberIdSchema,
  rosterMemberSchema,
} from "@field/validators/team/accounts";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { changeRole, removeMember } from "./manage-members";
import { readRoster } from "./roster";

const admin = memberProcedure("admin");

export const membersRouter = router({
  list: admin
    .meta(rest("GET", "/members"))
    .output(z.object({ members: z.array(rosterMemberSchema) }))
    .query(async ({ ctx }) => ({ members: await ctx.transact(readRoster) })),

  changeRole: admin
    .meta(rest("PATCH", "/members/{id}"))
    .input(changeRoleSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) =>
        changeRole(scope, ctx.member.id, input.id, input.role),
      ),
    ),

  remove: admin
    .meta(rest("DELETE", "/members/{id}"))
    .input(memberIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => removeMember(scope, ctx.member.id, input.id)),
    ),
});
