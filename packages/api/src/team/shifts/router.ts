import { z } from "zod";

import { fileReply } from "@field/validators/platform/replies";
import {
  cancelShiftSchema,
  changeShiftSchema,
  createdShiftSchema,
  createShiftSchema,
  listedShiftSchema,
  offeredShiftSchema,
  shiftDetailSchema,
  shiftIdSchema,
} from "@field/validators/team/shifts";

import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { listShifts, readShift } from "./attendance";
import { calendarFile } from "./calendar-file";
import { cancelShift, changeShift, createShift } from "./plan-shifts";
import { offerShifts, signerOf, signUp, withdraw } from "./sign-ups";

const admin = memberProcedure("admin");

export const shiftsRouter = router({
  list: admin
    .meta(rest("GET", "/shifts"))
    .output(z.object({ shifts: z.array(listedShiftSchema) }))
    .query(async ({ ctx }) => ({
      shifts: await ctx.transact((scope) => listShifts(ctx.services, scope)),
    })),

  create: admin
    .meta(rest("POST", "/shifts"))
    .concat(creating(createShiftSchema))
    .output(createdShiftSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once((scope) =>
          createShift(ctx.services, scope, ctx.member.id, input),
        ),
      ),
    ),

  get: admin
    .meta(rest("GET", "/shifts/{id}"))
    .input(shiftIdSchema)
    .output(shiftDetailSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readShift(ctx.services, scope, input.id)),
    ),

  change: admin
    .meta(rest("PUT", "/shifts/{id}"))
    .input(changeShiftSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => changeShift(scope, input)),
    ),

  cancel: admin
    .meta(rest("DELETE", "/shifts/{id}"))
    .input(cancelShiftSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => cancelShift(scope, ctx.member.id, input)),
    ),

  offered: memberProcedure()
    .meta(rest("GET", "/me/shifts"))
    .output(z.object({ shifts: z.array(offeredShiftSchema) }))
    .query(async ({ ctx }) => ({
      shifts: await ctx.transact((scope) => offerShifts(scope, ctx.member.id)),
    })),

  signUp: memberProcedure()
    .meta(rest("PUT", "/me/shifts/{id}"))
    .input(shiftIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) =>
        signUp(scope, input.id, signerOf(ctx, ctx.member.id)),
      ),
    ),

  withdraw: memberProcedure()
    .meta(rest("DELETE", "/me/shifts/{id}"))
    .input(shiftIdSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => withdraw(scope, input.id, ctx.member.id)),
    ),

  calendar: memberProcedure()
    .meta(rest("GET", "/shifts/{id}/calendar"))
    .input(shiftIdSchema)
    .output(fileReply("text/calendar"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(
        await ctx.transact((scope) =>
          calendarFile(ctx.services, scope, input.id, ctx.member),
        ),
      ),
    ),
});
