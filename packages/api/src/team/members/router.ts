import { z } from "zod";

import { likelyTwins } from "@field/rules/team/likely-twins";
import { fileReply } from "@field/validators/platform/replies";
import {
  changeRoleSchema,
  memberIdSchema,
  memberPairSchema,
  rosterExportSchema,
  rosterMemberSchema,
  twinsSchema,
} from "@field/validators/team/accounts";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { exportRoster } from "./export-roster";
import { changeRole, removeMember } from "./manage-members";
import { readRoster } from "./roster";
import { mergeTwins, tellTwinsApart } from "./twins";

const admin = memberProcedure("admin");

export const membersRouter = router({
  list: admin
    .meta(rest("GET", "/members"))
    .output(
      z.object({
        members: z.array(rosterMemberSchema),
        twins: z.array(twinsSchema),
      }),
    )
    .query(async ({ ctx }) => {
      const members = await ctx.transact(readRoster);
      return { members, twins: likelyTwins(members) };
    }),

  export: admin
    .meta(rest("GET", "/members/export"))
    .input(rosterExportSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(
        await ctx.transact((scope) =>
          exportRoster(scope, ctx.member.id, input.group),
        ),
      ),
    ),

  merge: admin
    .meta(rest("PUT", "/members/{id}/merged/{twinId}"))
    .input(memberPairSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => mergeTwins(scope, ctx.member.id, input)),
    ),

  tellApart: admin
    .meta(rest("PUT", "/members/{id}/not-twins/{twinId}"))
    .input(memberPairSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => tellTwinsApart(scope, input)),
    ),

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
