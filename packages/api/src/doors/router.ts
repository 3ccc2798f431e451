import { z } from "zod";

import {
  adminTurfDetailSchema,
  buildingDotSchema,
  changeTurfSchema,
  drawTurfSchema,
  listCoverageSchema,
  plannedCutSchema,
  splitListSchema,
  splitResultSchema,
  turfDetailSchema,
  turfIdSchema,
  turfListSchema,
  turfOutlineSchema,
  turfOverlapSchema,
  turfPacketSchema,
  turfSummarySchema,
} from "@field/validators/doors/turfs";
import { createdSchema, unchecked } from "@field/validators/platform/replies";

import { refuse } from "../platform/errors";
import { creating } from "../platform/repeats/creating";
import { memberProcedure, outputByRole, rest, router } from "../platform/trpc";
import { drawTurf, splitList } from "./cut-turfs";
import { lockTurf, readableTurf, turfOutlines } from "./find-turfs";
import { listCoverage, turfOverlaps } from "./list-coverage";
import { buildingDots } from "./list-doors";
import {
  changeTurf,
  dispatchDrafts,
  noteOpened,
  removeDraft,
} from "./manage-turfs";
import { packTurf, votersOf } from "./pack-turf";
import { surveyTurf } from "./survey-turfs";
import { listTurfs } from "./turf-board";

const admin = memberProcedure("admin");

export const turfsRouter = router({
  list: admin
    .meta(rest("GET", "/turfs"))
    .output(z.object({ turfs: z.array(turfSummarySchema) }))
    .query(async ({ ctx }) => ({
      turfs: await listTurfs(ctx.services, ctx.member.campaignId),
    })),

  outlines: admin
    .meta(rest("GET", "/turf-outlines"))
    .output(z.object({ outlines: z.array(turfOutlineSchema) }))
    .query(async ({ ctx }) => ({ outlines: await ctx.transact(turfOutlines) })),

  overlaps: admin
    .meta(rest("POST", "/lists/{listId}/turf-overlaps"))
    .input(plannedCutSchema)
    .output(z.object({ overlaps: z.array(turfOverlapSchema) }))
    .query(async ({ ctx, input }) => ({
      overlaps: await turfOverlaps(ctx, input),
    })),

  coverage: admin
    .meta(rest("GET", "/lists/{listId}/turf-coverage"))
    .input(turfListSchema)
    .output(listCoverageSchema)
    .query(({ ctx, input }) => listCoverage(ctx, input.listId)),

  buildings: admin
    .meta(rest("GET", "/lists/{listId}/buildings"))
    .input(turfListSchema)
    .output(z.object({ dots: unchecked(z.array(buildingDotSchema)) }))
    .query(async ({ ctx, input }) => ({
      dots: await buildingDots(ctx.transact, input.listId),
    })),

  create: admin
    .meta(rest("POST", "/turfs"))
    .concat(creating(drawTurfSchema))
    .output(createdSchema)
    .mutation(async ({ ctx, input }) => ({
      id: await drawTurf(ctx.transact, input, ctx.once),
    })),

  split: admin
    .meta(rest("POST", "/turfs/split"))
    .concat(creating(splitListSchema))
    .output(splitResultSchema)
    .mutation(({ ctx, input }) => splitList(ctx.transact, input, ctx.once)),

  update: admin
    .meta(rest("PATCH", "/turfs/{id}"))
    .input(changeTurfSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => changeTurf(scope, input)),
    ),

  dispatch: admin
    .meta(rest("POST", "/turfs/{id}/dispatch"))
    .input(turfIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        await lockTurf(scope, input.id);
        await dispatchDrafts(scope, "id", input.id);
      }),
    ),

  dispatchAll: admin
    .meta(rest("POST", "/lists/{listId}/dispatch-turfs"))
    .input(turfListSchema)
    .output(z.object({ dispatched: z.number() }))
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const count = await dispatchDrafts(scope, "listId", input.listId);
        if (!count) throw refuse("NOT_FOUND", "That list has no draft turfs.");
        return { dispatched: count };
      }),
    ),

  remove: admin
    .meta(rest("DELETE", "/turfs/{id}"))
    .input(turfIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => removeDraft(scope, input.id, ctx.member.id)),
    ),

  get: memberProcedure()
    .meta(rest("GET", "/turfs/{id}"))
    .input(turfIdSchema)
    .concat(
      outputByRole({ admin: adminTurfDetailSchema, others: turfDetailSchema }),
    )
    .query(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const turf = await readableTurf(scope, ctx.member, input.id);
        const survey = await surveyTurf(scope, turf);
        return {
          ...survey.summary,
          campaignId: turf.campaignId,
          polygon: turf.polygon,
          assigneeIds: survey.summary.assignees.map(({ id }) => id),
          voters: [...(await votersOf(scope, survey))]
            .sort(([a], [b]) => a - b)
            .map(([, voter]) => voter),
        };
      }),
    ),

  packet: memberProcedure()
    .meta(rest("GET", "/turfs/{id}/packet"))
    .input(turfIdSchema)
    .output(turfPacketSchema)
    .query(({ ctx, input }) =>
      ctx.transact(async (scope) =>
        packTurf(
          scope,
          await readableTurf(scope, ctx.member, input.id),
          ctx.member.id,
          ctx.services.settings,
        ),
      ),
    ),

  opened: memberProcedure()
    .meta(rest("POST", "/turfs/{id}/opened"))
    .input(turfIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const { id, dispatchedAt } = await readableTurf(
          scope,
          ctx.member,
          input.id,
        );
        if (dispatchedAt) await noteOpened(scope, id, ctx.member.id);
      }),
    ),
});
