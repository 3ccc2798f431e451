import { createdSchema } from "@field/validators/platform/replies";
import {
  campaignSchema,
  createCampaignSchema,
} from "@field/validators/team/accounts";

import { refuse } from "../../platform/errors";
import { creating } from "../../platform/repeats/creating";
import {
  memberProcedure,
  rest,
  router,
  userProcedure,
} from "../../platform/trpc";
import { mayCreateCampaigns } from "../auth/first-account";
import { createCampaign } from "./create-campaign";
import { readCampaign } from "./read-campaign";

export const campaignsRouter = router({
  get: memberProcedure("admin")
    .meta(rest("GET", "/campaign"))
    .output(campaignSchema)
    .query(async ({ ctx }) => {
      const campaign = await ctx.transact(readCampaign);
      return { ...campaign, createdAt: campaign.createdAt.toISOString() };
    }),

  create: userProcedure
    .meta(rest("POST", "/campaigns"))
    .concat(creating(createCampaignSchema))
    .output(createdSchema)
    .mutation(async ({ ctx: { services, user, once }, input }) => {
      if (!(await mayCreateCampaigns(services, user.id)))
        throw refuse(
          "FORBIDDEN",
          "Only this server's organizers can create campaigns. Ask whoever runs it to add your email to ORGANIZER_EMAILS.",
        );
      return {
        id: (await createCampaign(services, user.id, input, once)).campaignId,
      };
    }),
});
