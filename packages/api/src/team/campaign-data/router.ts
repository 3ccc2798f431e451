import { z } from "zod";

import { fileReply } from "@field/validators/platform/replies";

import { refuse } from "../../platform/errors";
import { fileDownload } from "../../platform/files/downloads";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { recordAction } from "../audit/record-action";
import { readCampaign } from "../campaigns/read-campaign";
import { eraseCampaign } from "./erase-campaign";
import { exportCampaign } from "./export-campaign";

export const campaignDataRouter = router({
  export: memberProcedure("admin")
    .meta(rest("GET", "/campaign/export"))
    .output(fileReply("application/zip"))
    .query(async ({ ctx }) => {
      await ctx.transact((scope) =>
        recordAction(
          scope,
          ctx.member.id,
          "export",
          "Exported the whole campaign",
        ),
      );
      // On the embedded database's one connection, callers would wait behind each page.
      const pagesAtOnce = ctx.services.database.engine === "embedded" ? 1 : 3;
      ctx.replyRaw(
        fileDownload(
          "campaign.zip",
          "application/zip",
          exportCampaign(ctx.transact, pagesAtOnce),
        ),
      );
    }),

  erase: memberProcedure("admin")
    .meta(rest("DELETE", "/campaign"))
    .input(z.object({ name: z.string().trim().max(200) }))
    .output(z.void())
    .mutation(({ ctx, input }) =>
      eraseCampaign(ctx.services, ctx.member.campaignId, async (scope) => {
        if ((await readCampaign(scope)).name !== input.name)
          throw refuse(
            "BAD_REQUEST",
            "Type the campaign's name exactly, to confirm.",
          );
        return true;
      }),
    ),
});
