import { z } from "zod";

import { correctVoterSchema } from "@field/validators/voters/voter-correction";
import {
  inactiveSearchSchema,
  movePinSchema,
  voterDetailSchema,
  voterIdSchema,
  voterPairSchema,
  voterSchema,
} from "@field/validators/voters/voters";

import { transactRacing } from "../../platform/transact-racing";
import { memberProcedure, rest } from "../../platform/trpc";
import { correctVoter, movePin } from "./correct-voter";
import { findInactive, restoreVoter } from "./inactive-voters";
import { mergeVoters } from "./merge-voters";
import { removeVoter } from "./remove-voter";
import { voterDetail } from "./voter-detail";

const admin = memberProcedure("admin");

export const voterRecordProcedures = {
  get: admin
    .meta(rest("GET", "/voters/{id}"))
    .input(voterIdSchema)
    .output(voterDetailSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => voterDetail(scope, input.id)),
    ),

  correct: admin
    .meta(rest("PATCH", "/voters/{id}"))
    .input(correctVoterSchema)
    .output(z.object({ voter: voterSchema, needsPin: z.boolean() }))
    .mutation(({ ctx, input }) =>
      correctVoter(ctx, ctx.member.id, input.id, input.changes),
    ),

  move: admin
    .meta(rest("POST", "/voters/{id}/move"))
    .input(movePinSchema)
    .output(z.object({ voter: voterSchema }))
    .mutation(async ({ ctx, input }) => ({
      voter: await movePin(ctx, input),
    })),

  merge: admin
    .meta(rest("POST", "/voters/{id}/merge"))
    .input(voterPairSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        mergeVoters(scope, ctx.member.id, input.id, input.otherId),
      ),
    ),

  inactive: admin
    .meta(rest("POST", "/voters/inactive"))
    .input(inactiveSearchSchema)
    .output(
      z.object({
        voters: z.array(voterSchema),
        nextCursor: z.string().nullable(),
      }),
    )
    .query(({ ctx, input }) =>
      ctx.transact((scope) => findInactive(scope, input), { readOnly: true }),
    ),

  restore: admin
    .meta(rest("POST", "/voters/{id}/restore"))
    .input(voterIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => restoreVoter(scope, ctx.member.id, input.id)),
    ),

  remove: admin
    .meta(rest("DELETE", "/voters/{id}"))
    .input(voterIdSchema)
    .output(z.object({ result: z.enum(["inactive", "deleted"]) }))
    .mutation(async ({ ctx, input }) => ({
      result: await ctx.transact((scope) =>
        removeVoter(scope, ctx.member.id, input.id),
      ),
    })),
};
