import { z } from "zod";

import { member } from "@field/db/schema/team/campaigns";
import { fileReply } from "@field/validators/platform/replies";
import { PHOTO_MAX_BYTES } from "@field/validators/team/account-options";
import {
  contactChangeSchema,
  contactDetailsSchema,
  deleteAccountSchema,
  meSchema,
  myMembershipSchema,
  profileSchema,
} from "@field/validators/team/accounts";

import { receiveWholeUpload } from "../../platform/files/receive-upload";
import { transactIn } from "../../platform/services";
import {
  memberProcedure,
  publicProcedure,
  rest,
  router,
  userProcedure,
} from "../../platform/trpc";
import {
  readContactDetails,
  saveContactDetails,
} from "../members/contact-details";
import {
  deletePhoto,
  photoPath,
  photoReply,
  savePhoto,
} from "../members/photos";
import { isThisMember } from "../members/team";
import { deleteAccount } from "./delete-account";
import { readMe } from "./read-me";

export const meRouter = router({
  get: userProcedure
    .meta(rest("GET", "/me"))
    .output(meSchema)
    .query(({ ctx }) => readMe(ctx, ctx.user)),

  update: memberProcedure()
    .meta(rest("PATCH", "/me"))
    .input(profileSchema)
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact((scope) =>
        scope.db
          .update(member)
          .set({ ...input, lastSeenAt: scope.now })
          .where(isThisMember(scope, ctx.member.id)),
      );
    }),

  contact: memberProcedure()
    .meta(rest("GET", "/me/contact"))
    .output(contactDetailsSchema)
    .query(({ ctx }) =>
      ctx.transact((scope) => readContactDetails(scope, ctx.member.id)),
    ),

  setContact: memberProcedure()
    .meta(rest("PATCH", "/me/contact"))
    .input(contactChangeSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => saveContactDetails(scope, ctx.member.id, input)),
    ),

  setPhoto: memberProcedure()
    .meta(rest("POST", "/me/photo"))
    .output(myMembershipSchema.pick({ photoUrl: true }))
    .mutation(async ({ ctx }) => {
      const { file } = await receiveWholeUpload(ctx.request, PHOTO_MAX_BYTES);
      return {
        photoUrl: photoPath(
          ctx.member.campaignId,
          await savePhoto(ctx.transact, ctx.member.id, file),
        ),
      };
    }),

  removePhoto: memberProcedure()
    .meta(rest("DELETE", "/me/photo"))
    .output(z.void())
    .mutation(({ ctx }) =>
      ctx.transact((scope) => deletePhoto(scope, ctx.member.id)),
    ),

  photo: publicProcedure
    .meta(rest("GET", "/photos/{campaignId}/{id}"))
    .input(z.object({ campaignId: z.uuid(), id: z.uuid() }))
    .output(fileReply("image/*"))
    .query(async ({ ctx, input }) =>
      ctx.replyRaw(
        await transactIn(
          ctx.services,
          input.campaignId,
        )((scope) => photoReply(scope, input.id)),
      ),
    ),

  remove: userProcedure
    .meta(rest("DELETE", "/me"))
    .input(deleteAccountSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      deleteAccount(ctx.services, ctx.user, input?.eraseCampaigns ?? false),
    ),
});
