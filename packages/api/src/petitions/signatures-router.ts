import { z } from "zod";

import {
  signatureCaptureSchema,
  signatureIdSchema,
  signatureMatchSchema,
  signaturePageSchema,
  signatureQuerySchema,
  signatureReplySchema,
} from "@field/validators/petitions/petitions";
import { fileReply } from "@field/validators/platform/replies";

import { watchMember } from "../contacts";
import { progressed } from "../platform/live";
import { transactRacing } from "../platform/transact-racing";
import { memberProcedure, rest, router } from "../platform/trpc";
import { announceIfLate, captureProcedure, madeAsMember } from "../team";
import { addSignature } from "./add-signature";
import { decideMatch } from "./match-signatures";
import { readSignatureImage, readSignatures } from "./read-signatures";
import { openPetition } from "./review-petition";

const admin = memberProcedure("admin");

export const signaturesRouter = router({
  add: captureProcedure
    .meta(rest("POST", "/signatures"))
    .input(signatureCaptureSchema)
    .output(signatureReplySchema.or(z.object({ status: z.literal("pending") })))
    .mutation(({ ctx: { transact, services, member }, input }) =>
      transactRacing(transact, async (scope) => {
        const timely = madeAsMember(member, [input]);
        const reply = await addSignature(scope, member, input);
        await announceIfLate(scope, member, timely);
        scope.afterCommit(() => watchMember(services, member));
        progressed(scope, input.petitionId, "signatures");
        // A verdict says who is in the voter file.
        return member.removal ? { status: "pending" as const } : reply;
      }),
    ),

  list: admin
    .meta(rest("GET", "/petitions/{id}/signatures"))
    .input(signatureQuerySchema)
    .output(signaturePageSchema)
    .query(async ({ ctx, input }) => {
      const opened = await openPetition(ctx, input.id);
      return ctx.transact((scope) => readSignatures(scope, opened, input));
    }),

  match: admin
    .meta(rest("PUT", "/signatures/{id}/match"))
    .input(signatureMatchSchema)
    .output(z.void())
    .mutation(({ ctx: { transact, member }, input }) =>
      transactRacing(transact, (scope) => decideMatch(scope, member.id, input)),
    ),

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
