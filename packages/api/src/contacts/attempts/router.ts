import {
  attemptBatchSchema,
  batchReceiptSchema,
} from "@field/validators/contacts/attempts";

import { rest, router } from "../../platform/trpc";
import { captureProcedure } from "../../team";
import { watchMember } from "../warnings/watch-members";
import { receiveBatch } from "./receive-batch";

export const attemptsRouter = router({
  batch: captureProcedure
    .meta(rest("POST", "/attempts/batch"))
    .input(attemptBatchSchema)
    .output(batchReceiptSchema)
    .mutation(async ({ ctx, input }) => {
      const reply = await receiveBatch(
        ctx.transact,
        ctx.member,
        input.attempts,
      );
      watchMember(ctx.services, ctx.member);
      return reply;
    }),
});
