import { z } from "zod";

import {
  areaShadingSchema,
  countVotersSchema,
  householdDotsSchema,
  householdsSchema,
  loadingReplySchema,
  searchVotersSchema,
  shadeAreasSchema,
  summarizeVotersSchema,
  voterCountSchema,
  voterPageSchema,
  voterSummarySchema,
} from "@field/validators/map/search";
import type { VoterCount } from "@field/validators/map/search";
import { idPageSchema } from "@field/validators/platform/pages";
import {
  duplicatePageSchema,
  voterPairSchema,
} from "@field/validators/voters/voters";

import { memberProcedure, rest } from "../../platform/trpc";
import { shadeAreas } from "../plan/shade-areas";
import { profileVoters, withFilters } from "../voter-index/evaluate-filters";
import { voterIndexes } from "../voter-index/open-index";
import { countByArea, findLayer } from "../voter-index/reading/area-layers";
import { householdDots } from "../voter-index/reading/household-dots";
import { listDuplicates, tellApart } from "./duplicates";
import { searchVoters } from "./search-voters";

const admin = memberProcedure("admin");

export const voterSearchProcedures = {
  count: admin
    .meta(rest("POST", "/voters/count"))
    .input(countVotersSchema)
    .output(voterCountSchema)
    .query(({ ctx, input: { filters, layerId } }) =>
      withFilters(
        ctx,
        filters,
        ({ index, count, lifting }): VoterCount => ({
          count,
          byArea: layerId
            ? countByArea(findLayer(index, layerId), lifting("selection"))
            : undefined,
        }),
        { figuresOnly: true },
      ),
    ),

  loading: admin
    .meta(rest("GET", "/voter-index"))
    .output(loadingReplySchema)
    .query(({ ctx: { services, member } }) => ({
      loading: voterIndexes.held(services, member.campaignId)?.loading ?? null,
    })),

  summary: admin
    .meta(rest("POST", "/voters/summary"))
    .input(summarizeVotersSchema)
    .output(voterSummarySchema)
    .query(
      ({ ctx, input: { filters, withPrecincts, openChip, optionSearch } }) =>
        profileVoters(ctx, filters, {
          openChip: withPrecincts ? "precincts" : openChip,
          optionSearch,
        }),
    ),

  shading: admin
    .meta(rest("POST", "/voters/shading"))
    .input(shadeAreasSchema)
    .output(areaShadingSchema)
    .query(({ ctx, input }) => shadeAreas(ctx, input)),

  search: admin
    .meta(rest("POST", "/voters/search"))
    .input(searchVotersSchema)
    .output(voterPageSchema)
    .query(({ ctx, input }) => searchVoters(ctx, input)),

  duplicates: admin
    .meta(rest("GET", "/duplicates"))
    .input(idPageSchema.pick({ cursor: true }))
    .output(duplicatePageSchema)
    .query(({ ctx, input }) => listDuplicates(ctx, input.cursor)),

  tellApart: admin
    .meta(rest("POST", "/voters/{id}/tell-apart"))
    .input(voterPairSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => tellApart(scope, input.id, input.otherId)),
    ),

  households: admin
    .meta(rest("POST", "/voters/households"))
    .input(householdsSchema)
    .output(householdDotsSchema)
    .query(({ ctx, input: { filters, ...view } }) =>
      withFilters(ctx, filters, (evaluation) =>
        householdDots(evaluation, view),
      ),
    ),
};
