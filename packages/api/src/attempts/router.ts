import {
  attemptBatchSchema,
  batchReceiptSchema,
} from "@field/validators/attempts";

import { memberProcedure, rest, router } from "../trpc";
import { receiveBatch } from "./receive-batch";

export const attemptsRouter = router({
  batch: memberProcedure()
    .meta(rest("POST", "/attempts/batch"))
    .input(attemptBatchSchema)
    .output(batchReceiptSchema)
    .mutation(({ ctx, input }) =>
      receiveBatch(ctx.transact, ctx.member, input.attempts),
    ),
});
