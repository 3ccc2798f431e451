import { z } from "zod";

import {
  createPhoneAssignmentSchema,
  listPhoneAssignmentsSchema,
  listPreviewSchema,
  phoneAssignmentDetailSchema,
  phoneAssignmentIdSchema,
  phoneAssignmentSummarySchema,
  previewListSchema,
  priorityOrderSchema,
  readPhoneAssignmentSchema,
  setPhoneStatusSchema,
  standingsSchema,
  updatePhoneAssignmentSchema,
} from "@field/validators/phone/banks";
import { createdSchema } from "@field/validators/platform/replies";

import { creating } from "../../platform/repeats/creating";
import { transactRacing } from "../../platform/transact-racing";
import { memberProcedure, rest } from "../../platform/trpc";
import { countStandings } from "../standings/count-standings";
import { setStatus, startPass, updateAssignment } from "./change-assignment";
import { createAssignment } from "./create-assignment";
import { describeAssignment, listAssignments } from "./describe-assignments";
import { previewList } from "./preview-list";
import { syncList } from "./sync-list";

const admin = memberProcedure("admin");

export const assignmentProcedures = {
  list: admin
    .meta(rest("GET", "/phone-assignments"))
    .input(listPhoneAssignmentsSchema)
    .output(z.object({ assignments: z.array(phoneAssignmentSummarySchema) }))
    .query(async ({ ctx, input }) => ({
      assignments: await ctx.transact((scope) =>
        listAssignments(scope, input?.listId),
      ),
    })),

  get: admin
    .meta(rest("GET", "/phone-assignments/{id}"))
    .input(readPhoneAssignmentSchema)
    .output(phoneAssignmentDetailSchema.extend(priorityOrderSchema.shape))
    .query(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) => describeAssignment(scope, input)),
    ),

  standings: admin
    .meta(rest("GET", "/phone-assignments/{id}/standings"))
    .input(phoneAssignmentIdSchema)
    .output(standingsSchema)
    .query(({ ctx, input }) =>
      countStandings(ctx.services, ctx.member.campaignId, input.id),
    ),

  previewList: admin
    .meta(rest("GET", "/lists/{listId}/phone-preview"))
    .input(previewListSchema)
    .output(listPreviewSchema)
    .query(({ ctx, input }) => previewList(ctx, input.listId)),

  create: admin
    .meta(rest("POST", "/phone-assignments"))
    .concat(creating(createPhoneAssignmentSchema))
    .output(createdSchema)
    .mutation(async ({ ctx, input }) => ({
      id: await createAssignment(ctx.transact, input, ctx.once),
    })),

  update: admin
    .meta(rest("PATCH", "/phone-assignments/{id}"))
    .input(updatePhoneAssignmentSchema)
    .output(z.void())
    .mutation(({ ctx, input }) => updateAssignment(ctx.transact, input)),

  setStatus: admin
    .meta(rest("POST", "/phone-assignments/{id}/status"))
    .input(setPhoneStatusSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) => setStatus(scope, input)),
    ),

  startPass: admin
    .meta(rest("POST", "/phone-assignments/{id}/passes"))
    .concat(creating(phoneAssignmentIdSchema))
    .output(z.object({ woken: z.number() }))
    .mutation(async ({ ctx, input }) => ({
      woken: await startPass(ctx.transact, input.id),
    })),

  syncList: admin
    .meta(rest("POST", "/phone-assignments/{id}/sync-list"))
    .input(phoneAssignmentIdSchema)
    .output(
      z.object({
        added: z.number(),
        removed: z.number(),
        keptForCallBack: z.number(),
      }),
    )
    .mutation(({ ctx, input }) => syncList(ctx, input.id)),
};
