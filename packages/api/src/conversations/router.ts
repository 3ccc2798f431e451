import {
  feedListSchema,
  feedPageSchema,
  feedQuerySchema,
  followUpSchema,
} from "@field/validators/conversations";

import { saveList } from "../lists";
import { memberProcedure, rest, router } from "../trpc";
import { feedChoices } from "./feed-choices";
import { feedCounts } from "./feed-counts";
import { feedPage } from "./feed-page";
import { feedVoters } from "./feed-voters";
import { updateFollowUp } from "./update-follow-up";

const admin = memberProcedure("admin");

export const conversationsRouter = router({
  list: admin
    .meta(rest("POST", "/conversations/search"))
    .input(feedPageSchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => feedPage(scope, input.filters, input.cursor)),
    ),

  counts: admin
    .meta(rest("POST", "/conversations/count"))
    .input(feedQuerySchema)
    .query(({ ctx, input }) =>
      ctx.transact((scope) => feedCounts(scope, input.filters)),
    ),

  choices: admin
    .meta(rest("GET", "/conversations/choices"))
    .query(({ ctx }) => ctx.transact(feedChoices)),

  followUp: admin
    .meta(rest("PATCH", "/conversations/{id}"))
    .input(followUpSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => updateFollowUp(scope, input)),
    ),

  saveList: admin
    .meta(rest("POST", "/conversations/list"))
    .input(feedListSchema)
    .mutation(({ ctx, input }) =>
      ctx.transact(async (scope) =>
        saveList(scope, {
          name: input.name,
          createdBy: ctx.member.id,
          ordinals: await feedVoters(scope, input.filters),
        }),
      ),
    ),
});
