import {
  signatureCaptureSchema,
  signatureIdSchema,
  signaturePageSchema,
  signatureQuerySchema,
  signatureReplySchema,
} from "@field/validators/petitions";
import { fileReply } from "@field/validators/replies";

import { transactRacing } from "../transact-racing";
import { memberProcedure, rest, router } from "../trpc";
import { addSignature } from "./add-signature";
import { readSignatureImage, readSignatures } from "./read-signatures";
import { openPetition } from "./review-petition";

const admin = memberProcedure("admin");

export const signaturesRouter = router({
  add: memberProcedure()
    .meta(rest("POST", "/signatures"))
    .input(signatureCaptureSchema)
    .output(signatureReplySchema)
    .mutation(({ ctx, input }) =>
      transactRacing(ctx.transact, (scope) =>
        addSignature(scope, ctx.member, input),
      ),
    ),

  list: admin
    .meta(rest("GET", "/petitions/{id}/signatures"))
    .input(signatureQuerySchema)
    .output(signaturePageSchema)
    .query(async ({ ctx, input }) => {
      const opened = await openPetition(ctx, input.id);
      return ctx.transact((scope) => readSignatures(scope, opened, input));
    }),

  image: admin
    .meta(rest("GET", "/signatures/{id}/image"))
    .input(signatureIdSchema)
    .output(fileReply("image/png"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(
        await ctx.transact((scope) => readSignatureImage(scope, input.id)),
      ),
    ),
});
