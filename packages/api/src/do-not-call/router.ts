import { z } from "zod";

import {
  addDoNotCallSchema,
  doNotCallLoadSchema,
  doNotCallNumberSchema,
  doNotCallPageSchema,
  listDoNotCallSchema,
} from "@field/validators/do-not-call";
import { PHONE_LIMITS } from "@field/validators/phone-options";

import { receiveWholeUpload } from "../files";
import { creating, creatingFromUpload } from "../repeats";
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
          receiveWholeUpload(ctx.request, PHONE_LIMITS.doNotCallFileBytes),
        ),
      ),
    ),
});
