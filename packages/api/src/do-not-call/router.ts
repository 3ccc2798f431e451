import {
  addDoNotCallSchema,
  doNotCallNumberSchema,
  listDoNotCallSchema,
} from "@field/validators/do-not-call";
import { PHONE_LIMITS } from "@field/validators/phone-options";

import { receiveWholeUpload } from "../files";
import { transactRacing } from "../transact-racing";
import { memberProcedure, rest, router } from "../trpc";
import { addNumber, removeNumber } from "./edit-numbers";
import { listNumbers } from "./list-numbers";
import { loadNumbers } from "./load-numbers";

const admin = memberProcedure("admin");

export const doNotCallRouter = router({
  list: admin
    .meta(rest("GET", "/do-not-call"))
    .input(listDoNotCallSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => listNumbers(scope, input ?? {})),
    ),

  add: admin
    .meta(rest("POST", "/do-not-call"))
    .input(addDoNotCallSchema)
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        addNumber(scope, ctx.member.id, input),
      ),
    ),

  remove: admin
    .meta(rest("POST", "/do-not-call/remove"))
    .input(doNotCallNumberSchema)
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        removeNumber(scope, ctx.member.id, input.phone),
      ),
    ),

  upload: admin
    .meta(rest("POST", "/do-not-call/upload"))
    .mutation(async ({ ctx }) =>
      loadNumbers(
        ctx.transact,
        ctx.member.id,
        await receiveWholeUpload(ctx.request, PHONE_LIMITS.doNotCallFileBytes),
      ),
    ),
});
