import { z } from "zod";

import { DO_NOT_CALL_LIMITS } from "@field/validators/contacts/contact-options";
import {
  addDoNotCallSchema,
  doNotCallLoadSchema,
  doNotCallNumberSchema,
  doNotCallPageSchema,
  listDoNotCallSchema,
} from "@field/validators/contacts/do-not-call";

import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { creating, creatingFromUpload } from "../../platform/repeats/creating";
import { transactRacing } from "../../platform/transact-racing";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { addNumber, removeNumber } from "./edit-numbers";
import { listNumbers } from "./list-numbers";
import { loadNumbers } from "./load-numbers";

const admin = memberProcedure("admin");

export const doNotCallRouter = router({
  list: admin
    .meta(rest("GET", "/do-not-call"))
    .input(listDoNotCallSchema)
    .output(doNotCallPageSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => listNumbers(scope, input ?? {})),
    ),

  add: admin
    .meta(rest("POST", "/do-not-call"))
    .concat(creating(addDoNotCallSchema))
    .output(z.object({ phone: z.string() }))
    .mutation(({ ctx, input }) =>
      transactRacing(
        ctx.transact,
        ctx.once((scope) => addNumber(scope, ctx.member.id, input)),
      ),
    ),

  remove: admin
    .meta(rest("POST", "/do-not-call/remove"))
    .input(doNotCallNumberSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        removeNumber(scope, ctx.member.id, input.phone),
      ),
    ),

  upload: admin
    .meta(rest("POST", "/do-not-call/upload"))
    .concat(creatingFromUpload)
    .output(doNotCallLoadSchema)
    .mutation(async ({ ctx }) =>
      loadNumbers(
        ctx.transact,
        ctx.member.id,
        await ctx.unlessRepeated(
          receiveWholeUpload(ctx.request, DO_NOT_CALL_LIMITS.fileBytes),
        ),
      ),
    ),
});
