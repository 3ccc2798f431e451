import { z } from "zod";

import {
  changePetitionSchema,
  newPetitionSchema,
  petitionIdSchema,
  petitionReviewSchema,
  petitionSchema,
} from "@field/validators/petitions/petitions";
import { createdSchema, fileReply } from "@field/validators/platform/replies";

import { openIndex } from "../map";
import { creating } from "../platform/repeats/creating";
import { memberProcedure, rest, router } from "../platform/trpc";
import { districtNames } from "./districts";
import { exportSignatures } from "./export-signatures";
import {
  readPetition,
  readPetitions,
  requireCollector,
} from "./read-petitions";
import { openPetition, reviewPetition } from "./review-petition";
import { changePetition, createPetition } from "./save-petition";

const admin = memberProcedure("admin");

export const petitionsRouter = router({
  list: admin
    .meta(rest("GET", "/petitions"))
    .output(z.object({ petitions: z.array(petitionSchema) }))
    .query(async ({ ctx }) => ({
      petitions: await ctx.transact((scope) => readPetitions(scope)),
    })),

  districts: admin
    .meta(rest("GET", "/petition-districts"))
    .output(z.object({ districts: z.array(z.string()) }))
    .query(async ({ ctx }) => ({
      districts: districtNames(
        await openIndex(ctx.services, ctx.member.campaignId),
      ),
    })),

  create: admin
    .meta(rest("POST", "/petitions"))
    .concat(creating(newPetitionSchema))
    .output(createdSchema)
    .mutation(async ({ ctx, input }) => ({
      id: await ctx.transact(ctx.once((scope) => createPetition(scope, input))),
    })),

  update: admin
    .meta(rest("PATCH", "/petitions/{id}"))
    .input(changePetitionSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => changePetition(scope, input)),
    ),

  get: admin
    .meta(rest("GET", "/petitions/{id}"))
    .input(petitionIdSchema)
    .output(petitionReviewSchema)
    .query(({ ctx, input }) => reviewPetition(ctx, input.id)),

  progress: memberProcedure()
    .meta(rest("GET", "/petitions/{id}/progress"))
    .input(petitionIdSchema)
    .output(petitionSchema)
    .query(({ ctx, input }) =>
      ctx.transact(async (scope) => {
        const petition = await readPetition(scope, input.id);
        await requireCollector(scope, ctx.member, input.id);
        return petition;
      }),
    ),

  export: admin
    .meta(rest("GET", "/petitions/{id}/export"))
    .input(petitionIdSchema)
    .output(fileReply("text/csv"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(
        await exportSignatures(
          ctx.transact,
          ctx.member.id,
          await openPetition(ctx, input.id),
        ),
      ),
    ),
});
