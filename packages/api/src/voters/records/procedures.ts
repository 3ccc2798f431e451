import { z } from "zod";

import { correctVoterSchema } from "@field/validators/voters/voter-correction";
import {
  movePinSchema,
  voterDetailSchema,
  voterIdSchema,
  voterSchema,
} from "@field/validators/voters/voters";

import { memberProcedure, rest } from "../../platform/trpc";
import { correctVoter, movePin } from "./correct-voter";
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
    .output(z.object({ voter: voterSchema }))
    .mutation(async ({ ctx, input }) => ({
      voter: await correctVoter(
        ctx.transact,
        ctx.member.id,
        input.id,
        input.changes,
      ),
    })),

  move: admin
    .meta(rest("POST", "/voters/{id}/move"))
    .input(movePinSchema)
    .output(z.object({ voter: voterSchema }))
    .mutation(async ({ ctx, input }) => ({
      voter: await ctx.transact((scope) => movePin(scope, input)),
    })),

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
