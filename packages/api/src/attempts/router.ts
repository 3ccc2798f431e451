import {
  attemptBatchSchema,
  batchReceiptSchema,
} from "@field/validators/attempts";

import { captureProcedure } from "../members";
import { rest, router } from "../trpc";
import { receiveBatch } from "./receive-batch";

export const attemptsRouter = router({
  batch: captureProcedure
    .meta(rest("POST", "/attempts/batch"))
    .input(attemptBatchSchema)
    .output(batchReceiptSchema)
    .mutation(({ ctx, input }) =>
      receiveBatch(ctx.transact, ctx.member, input.attempts),
    ),
});
