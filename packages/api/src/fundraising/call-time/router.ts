import { z } from "zod";

import {
  callBlockDetailSchema,
  callBlockSchema,
  createBlockSchema,
  dueCallbackSchema,
  logCallSchema,
} from "@field/validators/fundraising/call-time";
import { createdSchema } from "@field/validators/platform/replies";

import { creating } from "../../platform/repeats/creating";
import { financeProcedure, rest, router } from "../../platform/trpc";
import { createBlock } from "./create-block";
import { logCall } from "./log-call";
import { readBlock, readBlocks, readDueCallbacks } from "./read-blocks";

export const callTimeRouter = router({
  list: financeProcedure
    .meta(rest("GET", "/call-blocks"))
    .output(
      z.object({
        blocks: z.array(callBlockSchema),
        due: z.array(dueCallbackSchema),
      }),
    )
    .query(async ({ ctx }) => ({
      blocks: await ctx.transact(readBlocks),
      due: await ctx.transact(readDueCallbacks),
    })),

  get: financeProcedure
    .meta(rest("GET", "/call-blocks/{id}"))
    .input(z.object({ id: z.uuid() }))
    .output(callBlockDetailSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readBlock(scope, input.id)),
    ),

  create: financeProcedure
    .meta(rest("POST", "/call-blocks"))
    .concat(creating(createBlockSchema))
    .output(createdSchema)
    .mutation(({ ctx, input }) => createBlock(ctx, input, ctx.once)),

  log: financeProcedure
    .meta(rest("PUT", "/call-blocks/{id}/calls/{donorId}"))
    .input(logCallSchema)
    .output(callBlockDetailSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        await logCall(scope, ctx.member.id, input);
        return readBlock(scope, input.id);
      }),
    ),
});
