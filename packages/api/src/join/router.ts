import { inviteEntrySchema, joinSchema } from "@field/validators/invites";

import { publicProcedure, rest, router } from "../trpc";
import { joinCampaign } from "./join-campaign";
import { lookUpInvite } from "./look-up";

export const joinRouter = router({
  lookUp: publicProcedure
    .meta(rest("POST", "/join/look-up"))
    .input(inviteEntrySchema)
    .query(({ ctx, input }) => lookUpInvite(ctx, input)),

  accept: publicProcedure
    .meta(rest("POST", "/join"))
    .input(joinSchema)
    .mutation(({ ctx, input }) => joinCampaign(ctx, input)),
});
