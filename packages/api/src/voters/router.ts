import { z } from "zod";

import { correctVoterSchema } from "@field/validators/voter-correction";
import type { VoterCount } from "@field/validators/voters";
import {
  areaShadingSchema,
  countVotersSchema,
  householdDotsSchema,
  householdsSchema,
  movePinSchema,
  searchVotersSchema,
  shadeAreasSchema,
  summarizeVotersSchema,
  voterCountSchema,
  voterDetailSchema,
  voterIdSchema,
  voterPageSchema,
  voterSchema,
  voterSummarySchema,
} from "@field/validators/voters";

import { memberProcedure, rest, router } from "../trpc";
import {
  countByArea,
  findLayer,
  householdDots,
  profileVoters,
  shadeAreas,
  withFilters,
} from "../voter-index";
import { correctVoter, movePin } from "./correct-voter";
import { removeVoter } from "./remove-voter";
import { searchVoters } from "./search-voters";
import { voterDetail } from "./voter-detail";

const admin = memberProcedure("admin");

export const votersRouter = router({
  count: admin
    .meta(rest("POST", "/voters/count"))
    .input(countVotersSchema)
    .output(voterCountSchema)
    .query(({ ctx, input: { filters, layerId } }) =>
      withFilters(ctx, filters, ({ index, count, lifting }): VoterCount => ({
        count,
        byArea: layerId
          ? countByArea(findLayer(index, layerId), lifting("selection"))
          : undefined,
      })),
    ),

  summary: admin
    .meta(rest("POST", "/voters/summary"))
    .input(summarizeVotersSchema)
    .output(voterSummarySchema)
    .query(({ ctx, input: { filters, withPrecincts } }) =>
      profileVoters(ctx, filters, { withPrecincts }),
    ),

  shading: admin
    .meta(rest("POST", "/voters/shading"))
    .input(shadeAreasSchema)
    .output(areaShadingSchema)
    .query(({ ctx, input: { filters, layerId, metric } }) =>
      withFilters(ctx, filters, (evaluation) =>
        shadeAreas(evaluation, findLayer(evaluation.index, layerId), metric),
      ),
    ),

  search: admin
    .meta(rest("POST", "/voters/search"))
    .input(searchVotersSchema)
    .output(voterPageSchema)
    .query(({ ctx, input }) => searchVoters(ctx, input)),

  households: admin
    .meta(rest("POST", "/voters/households"))
    .input(householdsSchema)
    .output(householdDotsSchema)
    .query(({ ctx, input: { filters, bounds, limit } }) =>
      withFilters(ctx, filters, (evaluation) =>
        householdDots(evaluation, bounds, limit),
      ),
    ),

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
});
