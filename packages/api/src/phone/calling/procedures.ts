import { z } from "zod";

import { phoneAssignmentIdSchema } from "@field/validators/phone/banks";
import {
  adminClaimSchema,
  adminNextSchema,
  claimRequestSchema,
  claimSchema,
  dialAnswerSchema,
  heldNumberSchema,
  leaveRequestSchema,
  nextRequestSchema,
  nextSchema,
  recentCallSchema,
  recentCallsSchema,
  tallySchema,
} from "@field/validators/phone/calling";

import { watchMember } from "../../contacts";
import { transactRacing } from "../../platform/transact-racing";
import { transactTogether } from "../../platform/transact-together";
import { memberProcedure, outputByRole, rest } from "../../platform/trpc";
import { claimCalls, nextCall } from "./claim-calls";
import { dialNumber } from "./dial-number";
import { skipCall, stopCalling } from "./give-back";
import { callerTally, recentCalls } from "./own-calls";
import { takeSeat } from "./take-seat";

const READ = { readOnly: true, keyed: true };

export const callingProcedures = {
  claim: memberProcedure()
    .meta(rest("POST", "/phone-assignments/{id}/claim"))
    .input(claimRequestSchema)
    .concat(outputByRole({ admin: adminClaimSchema, others: claimSchema }))
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, async (scope) =>
        claimCalls(scope, await takeSeat(scope, ctx.member, input.id), input),
      ),
    ),

  next: memberProcedure()
    .meta(rest("POST", "/phone-assignments/{id}/next"))
    .input(nextRequestSchema)
    .concat(outputByRole({ admin: adminNextSchema, others: nextSchema }))
    .mutation(async ({ ctx, input }) => {
      const reply = await transactTogether(ctx.services, ctx.member, (scope) =>
        nextCall(ctx.services, scope, ctx.member, input),
      );
      if (input.attempts?.length) watchMember(ctx.services, ctx.member);
      return reply;
    }),

  dial: memberProcedure()
    .meta(rest("POST", "/phone-assignments/{id}/dial"))
    .input(heldNumberSchema)
    .output(dialAnswerSchema)
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        dialNumber(scope, ctx.member, input),
      ),
    ),

  skip: memberProcedure()
    .meta(rest("POST", "/phone-assignments/{id}/skip"))
    .input(heldNumberSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        skipCall(scope, ctx.member, input),
      ),
    ),

  leave: memberProcedure()
    .meta(rest("POST", "/phone-assignments/{id}/leave"))
    .input(leaveRequestSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        stopCalling(scope, {
          memberId: ctx.member.id,
          assignmentId: input.id,
          except: input.keep,
          keepDialled: true,
        }),
      ),
    ),

  tally: memberProcedure()
    .meta(rest("GET", "/phone-assignments/{id}/tally"))
    .input(phoneAssignmentIdSchema)
    .output(tallySchema)
    .query(({ ctx, input }) =>
      ctx.transact(
        (scope) => callerTally(ctx.services, scope, ctx.member, input.id),
        READ,
      ),
    ),

  recent: memberProcedure()
    .meta(rest("GET", "/phone-assignments/{id}/recent"))
    .input(recentCallsSchema)
    .output(z.object({ calls: z.array(recentCallSchema) }))
    .query(async ({ ctx, input }) => ({
      calls: await ctx.transact(
        (scope) => recentCalls(scope, ctx.member, input),
        READ,
      ),
    })),
};
