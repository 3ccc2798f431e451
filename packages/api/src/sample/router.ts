import { z } from "zod";

import { fileReply } from "@field/validators/platform/replies";
import { joinedSchema } from "@field/validators/team/invites";

import { refuse } from "../platform/errors";
import {
  memberProcedure,
  publicProcedure,
  rest,
  router,
  userProcedure,
} from "../platform/trpc";
import { mayCreateCampaigns } from "../team";
import { startFirstRun } from "./first-run";
import { openSample } from "./open-sample";
import { PRACTICE_FILES } from "./practice-files";

export const sampleRouter = router({
  open: userProcedure
    .meta(rest("POST", "/sample"))
    .output(z.object({ campaignId: z.string() }))
    .mutation(async ({ ctx: { services, user } }) => {
      if (!(await mayCreateCampaigns(services, user.id)))
        throw refuse(
          "FORBIDDEN",
          "Only this server's organizers can open the sample campaign.",
        );
      return { campaignId: await openSample(services, user.id) };
    }),

  start: publicProcedure
    .meta(rest("POST", "/sample/start"))
    .input(z.object({ key: z.string().max(100) }))
    .output(joinedSchema.pick({ token: true, campaignId: true }))
    .mutation(({ ctx, input }) => startFirstRun(ctx.services, input.key)),

  files: memberProcedure("admin")
    .meta(rest("GET", "/sample/files"))
    .output(
      z.object({
        files: z.array(
          z.object({ label: z.string(), name: z.string(), path: z.string() }),
        ),
      }),
    )
    .query(() => ({
      files: Object.entries(PRACTICE_FILES).map(([kind, { label, name }]) => ({
        label,
        name,
        path: `/sample/files/${kind}`,
      })),
    })),

  file: memberProcedure("admin")
    .meta(rest("GET", "/sample/files/{kind}"))
    .input(z.object({ kind: z.enum(["voters", "streets", "precincts"]) }))
    .output(fileReply("*/*"))
    .query(({ ctx, input }) =>
      ctx.replyRaw(PRACTICE_FILES[input.kind].download()),
    ),
});
