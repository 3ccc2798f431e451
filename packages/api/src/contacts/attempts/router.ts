import {
  attemptBatchSchema,
  batchReceiptSchema,
} from "@field/validators/contacts/attempts";

import { transactRacing } from "../../platform/transact-racing";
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
      const reply = await transactRacing(ctx.transact, (scope) =>
        receiveBatch(scope, ctx.member, input.attempts),
      );
      watchMember(ctx.services, ctx.member);
      return reply;
    }),
});
