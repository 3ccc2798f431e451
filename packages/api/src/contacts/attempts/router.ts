import {
  attemptBatchSchema,
  batchReceiptSchema,
} from "@field/validators/contacts/attempts";

import { rest, router } from "../../platform/trpc";
import { captureProcedure } from "../../team";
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
