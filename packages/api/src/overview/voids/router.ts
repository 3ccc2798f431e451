import { z } from "zod";

import {
  madeVoidSchema,
  memberResultsSchema,
  resultCountsSchema,
  resultIdSchema,
  voidableMemberSchema,
  voidIdSchema,
  voidPageSchema,
  voidQuerySchema,
} from "@field/validators/contacts/voids";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { countResults } from "./count-results";
import { listVoids } from "./list-voids";
import { createVoid, undoVoid } from "./manage-voids";
import { reachOfResult } from "./reach-of-result";
import { settleVoid } from "./settle-void";
import { findMember, voidableMembers } from "./voidable-members";

const admin = memberProcedure("admin");

export const voidsRouter = router({
  list: admin
    .meta(rest("GET", "/voids"))
    .input(voidQuerySchema)
    .output(voidPageSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => listVoids(scope, input.cursor ?? 0)),
    ),

  members: admin
    .meta(rest("GET", "/voids/members"))
    .output(z.object({ members: z.array(voidableMemberSchema) }))
    .query(async ({ ctx }) => ({
      members: await ctx.transact(voidableMembers),
    })),

  count: admin
    .meta(rest("GET", "/members/{id}/result-counts"))
    .input(memberResultsSchema)
    .output(resultCountsSchema)
    .query(({ ctx, input: { id, since } }) =>
      ctx.transact(async (scope) =>
        countResults(scope, {
          memberId: (await findMember(scope, id)).id,
          since,
        }),
      ),
    ),

  voidMember: admin
    .meta(rest("POST", "/members/{id}/void"))
    .concat(creating(memberResultsSchema))
    .output(madeVoidSchema)
    .mutation(async ({ ctx, input: { id, since } }) => {
      const made = await ctx.transact(
        ctx.once((scope) =>
          createVoid(scope, ctx.member.id, { memberId: id, since }),
        ),
      );
      await settleVoid(ctx.services, ctx.member.campaignId, made.id);
      return made;
    }),

  voidResult: admin
    .meta(rest("POST", "/results/{id}/void"))
    .concat(creating(resultIdSchema))
    .output(madeVoidSchema)
    .mutation(async ({ ctx, input }) => {
      const made = await ctx.transact(
        ctx.once(async (scope) =>
          createVoid(
            scope,
            ctx.member.id,
            await reachOfResult(scope, input.id),
          ),
        ),
      );
      await settleVoid(ctx.services, ctx.member.campaignId, made.id);
      return made;
    }),

  undo: admin
    .meta(rest("DELETE", "/voids/{id}"))
    .input(voidIdSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) => undoVoid(scope, ctx.member.id, input.id));
      await settleVoid(ctx.services, ctx.member.campaignId, input.id);
    }),
});
