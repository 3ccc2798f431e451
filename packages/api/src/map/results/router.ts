import { z } from "zod";

import {
  addedResultsSchema,
  contestDetailSchema,
  contestIdSchema,
  contestSchema,
} from "@field/validators/map/contests";
import { layerIdSchema } from "@field/validators/map/layers";
import { MAP_LIMITS } from "@field/validators/map/map-options";

import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { creatingFromUpload } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { addResults } from "./add-results";
import { listContests, readContest, removeResults } from "./stored-contests";

const admin = memberProcedure("admin");
const ofLayer = z.object({ id: layerIdSchema });

export const contestsRouter = router({
  list: admin
    .meta(rest("GET", "/contests"))
    .output(z.object({ contests: z.array(contestSchema) }))
    .query(async ({ ctx }) => ({ contests: await ctx.transact(listContests) })),

  get: admin
    .meta(rest("GET", "/contests/{id}"))
    .input(contestIdSchema)
    .output(contestDetailSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readContest(scope, input.id)),
    ),

  upload: admin
    .meta(rest("POST", "/layers/{id}/results"))
    .concat(creatingFromUpload)
    .input(ofLayer)
    .output(addedResultsSchema)
    .mutation(async ({ ctx, input }) => {
      const upload = await ctx.unlessRepeated(
        receiveWholeUpload(ctx.request, MAP_LIMITS.resultsFileBytes),
      );
      return addResults(ctx, input.id, upload, ctx.once);
    }),

  remove: admin
    .meta(rest("POST", "/layers/{id}/results/remove"))
    .input(ofLayer.extend({ source: z.string().max(200) }))
    .output(z.void())
    .mutation(({ ctx, input: { id, source } }) =>
      ctx.transact((scope) =>
        removeResults(scope, ctx.member.id, { layerId: id, source }),
      ),
    ),
});
