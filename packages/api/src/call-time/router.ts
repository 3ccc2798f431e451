import { z } from "zod";

import { createBlockSchema, logCallSchema } from "@field/validators/call-time";

import { financeProcedure, rest, router } from "../trpc";
import { createBlock } from "./create-block";
import { logCall } from "./log-call";
import { readBlock, readBlocks } from "./read-blocks";

export const callTimeRouter = router({
  list: financeProcedure
    .meta(rest("GET", "/call-blocks"))
    .query(async ({ ctx }) => ({ blocks: await ctx.transact(readBlocks) })),

  get: financeProcedure
    .meta(rest("GET", "/call-blocks/{id}"))
    .input(z.object({ id: z.uuid() }))
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readBlock(scope, input.id)),
    ),

  create: financeProcedure
    .meta(rest("POST", "/call-blocks"))
    .input(createBlockSchema)
    .mutation(({ ctx, input }) => createBlock(ctx, input)),

  log: financeProcedure
    .meta(rest("PUT", "/call-blocks/{id}/calls/{donorId}"))
    .input(logCallSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        await logCall(scope, input);
        return readBlock(scope, input.id);
      }),
    ),
});
