import { z } from "zod";

import {
  areaTableRequestSchema,
  areaTableSchema,
  goalSchema,
  latestConversationSchema,
  pastTurnoutSchema,
  setGoalSchema,
} from "@field/validators/map/plan";
import { fileReply } from "@field/validators/platform/replies";

import { memberProcedure, rest, router } from "../../platform/trpc";
import { openIndex } from "../voter-index/open-index";
import { areaTable, exportAreas } from "./area-table";
import { latestConversations } from "./latest-conversations";
import { pastTurnouts } from "./past-turnouts";
import { readGoal } from "./read-goal";
import { setGoal } from "./stored-goal";

const admin = memberProcedure("admin");

export const planRouter = router({
  goal: admin
    .meta(rest("GET", "/goal"))
    .output(goalSchema)
    .query(({ ctx }) => readGoal(ctx)),

  setGoal: admin
    .meta(rest("PUT", "/goal"))
    .input(setGoalSchema)
    .output(goalSchema)
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) => setGoal(scope, input));
      return readGoal(ctx);
    }),

  turnouts: admin
    .meta(rest("GET", "/goal/turnouts"))
    .output(z.object({ turnouts: z.array(pastTurnoutSchema) }))
    .query(async ({ ctx: { services, member } }) => ({
      turnouts: await pastTurnouts(
        await openIndex(services, member.campaignId),
      ),
    })),

  areas: admin
    .meta(rest("POST", "/areas/table"))
    .input(areaTableRequestSchema)
    .output(areaTableSchema)
    .query(({ ctx, input }) => areaTable(ctx, input)),

  exportAreas: admin
    .meta(rest("POST", "/areas/export"))
    .input(areaTableRequestSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(await exportAreas(ctx, input)),
    ),

  conversations: admin
    .meta(rest("POST", "/areas/conversations"))
    .input(areaTableRequestSchema.pick({ filters: true }))
    .output(z.object({ conversations: z.array(latestConversationSchema) }))
    .query(async ({ ctx, input }) => ({
      conversations: await latestConversations(ctx, input.filters),
    })),
});
