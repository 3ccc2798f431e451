import { z } from "zod";

import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type { DonorPage } from "@field/validators/fundraising/donors";
import {
  addGiftSchema,
  createDonorSchema,
  donorDetailSchema,
  donorImportSchema,
  donorPageSchema,
  donorPairSchema,
  fundraisingFiguresSchema,
  giftAnswersSchema,
  giftQuestionsSchema,
  pastDonorImportSchema,
  searchDonorsSchema,
  updateDonorSchema,
} from "@field/validators/fundraising/donors";
import { createdSchema } from "@field/validators/platform/replies";

import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { creating, creatingFromUpload } from "../../platform/repeats/creating";
import { financeProcedure, rest, router } from "../../platform/trpc";
import { addGift, removeGift } from "./edit-gifts";
import { fundraisingFigures } from "./fundraising-figures";
import {
  answerGiftQuestions,
  readGiftQuestions,
} from "./import/gift-questions";
import { importDonors } from "./import/import-donors";
import { readDonorFile } from "./import/read-donor-file";
import { listDonorImports, undoDonorImport } from "./import/undo-donor-import";
import { deleteDonor, mergeDonors, splitDonor } from "./merge-donors";
import { readDonor } from "./read-donor";
import { saveDonor } from "./save-donor";
import { findDonors } from "./search/find-donors";

const byId = z.object({ id: z.uuid() });

export const donorsRouter = router({
  search: financeProcedure
    .meta(rest("GET", "/donors"))
    .input(searchDonorsSchema)
    .output(donorPageSchema)
    .query(async ({ ctx, input }): Promise<DonorPage> => {
      const all = await findDonors(ctx.services, ctx.member.campaignId, input);
      const start = input.cursor ?? 0;
      const end = start + input.limit;
      return {
        donors: all.slice(start, end),
        total: all.length,
        nextCursor: end < all.length ? end : null,
      };
    }),

  figures: financeProcedure
    .meta(rest("GET", "/fundraising"))
    .output(fundraisingFiguresSchema)
    .query(({ ctx }) => ctx.transact(fundraisingFigures)),

  get: financeProcedure
    .meta(rest("GET", "/donors/{id}"))
    .input(byId)
    .output(donorDetailSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => readDonor(scope, input.id)),
    ),

  create: financeProcedure
    .meta(rest("POST", "/donors"))
    .concat(creating(createDonorSchema, { correctable: true }))
    .output(createdSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once<{ id: string }>((scope, earlier) =>
          saveDonor(scope, { ...input, ...earlier }),
        ),
      ),
    ),

  update: financeProcedure
    .meta(rest("PUT", "/donors/{id}"))
    .input(updateDonorSchema)
    .output(createdSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => saveDonor(scope, input)),
    ),

  merge: financeProcedure
    .meta(rest("POST", "/donors/{id}/merge"))
    .input(donorPairSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => mergeDonors(scope, ctx.member.id, input)),
    ),

  split: financeProcedure
    .meta(rest("POST", "/donors/{id}/split"))
    .concat(creating(donorPairSchema))
    .output(createdSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once((scope) => splitDonor(scope, ctx.member.id, input)),
      ),
    ),

  remove: financeProcedure
    .meta(rest("DELETE", "/donors/{id}"))
    .input(byId)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => deleteDonor(scope, ctx.member.id, input.id)),
    ),

  addGift: financeProcedure
    .meta(rest("POST", "/donors/{donorId}/gifts"))
    .concat(creating(addGiftSchema, { correctable: true }))
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact(
        ctx.once<string>((scope, earlier) => addGift(scope, input, earlier)),
      );
    }),

  removeGift: financeProcedure
    .meta(rest("DELETE", "/gifts/{id}"))
    .input(byId)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => removeGift(scope, ctx.member.id, input.id)),
    ),

  upload: financeProcedure
    .meta(rest("POST", "/donors/import"))
    .concat(creatingFromUpload)
    .output(donorImportSchema)
    .mutation(async ({ ctx }) => {
      const { name, file } = await ctx.unlessRepeated(
        receiveWholeUpload(ctx.request, DONOR_LIMITS.fileBytes),
      );
      return importDonors(
        ctx.transact,
        ctx.member.id,
        name,
        await readDonorFile(file, ctx.services.now()),
      );
    }),

  imports: financeProcedure
    .meta(rest("GET", "/donor-imports"))
    .output(z.object({ imports: z.array(pastDonorImportSchema) }))
    .query(async ({ ctx }) => ({
      imports: await ctx.transact(listDonorImports),
    })),

  undoImport: financeProcedure
    .meta(rest("DELETE", "/donor-imports/{id}"))
    .input(byId)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      undoDonorImport(ctx.transact, ctx.member.id, input.id),
    ),

  giftQuestions: financeProcedure
    .meta(rest("GET", "/gift-questions"))
    .output(giftQuestionsSchema)
    .query(({ ctx }) => ctx.transact(readGiftQuestions)),

  answerGifts: financeProcedure
    .meta(rest("PATCH", "/gift-questions"))
    .input(giftAnswersSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => answerGiftQuestions(scope, input)),
    ),
});
