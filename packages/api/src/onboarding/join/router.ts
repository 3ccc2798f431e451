import {
  flyerWordsSchema,
  inviteEntrySchema,
  invitePreviewSchema,
  joinedSchema,
  joinSchema,
} from "@field/validators/team/invites";

import { publicProcedure, rest, router } from "../../platform/trpc";
import { readFlyer } from "./flyer";
import { joinCampaign } from "./join-campaign";
import { lookUpInvite } from "./look-up";

export const joinRouter = router({
  lookUp: publicProcedure
    .meta(rest("POST", "/join/look-up"))
    .input(inviteEntrySchema)
    .output(invitePreviewSchema)
    .query(({ ctx, input }) => lookUpInvite(ctx, input)),

  flyer: publicProcedure
    .meta(rest("POST", "/join/flyer"))
    .input(inviteEntrySchema.required())
    .output(flyerWordsSchema)
    .query(({ ctx, input }) => readFlyer(ctx, input)),

  accept: publicProcedure
    .meta(rest("POST", "/join"))
    .input(joinSchema)
    .output(joinedSchema)
    .mutation(({ ctx, input }) => joinCampaign(ctx, input)),
});
