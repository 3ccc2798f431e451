import { z } from "zod";

import {
  conversationPageSchema,
  feedChoicesSchema,
  feedCountsSchema,
  feedListSchema,
  feedPageSchema,
  feedQuerySchema,
  followUpSchema,
} from "@field/validators/contacts/conversations";
import { createdListSchema } from "@field/validators/map/lists";

import { saveList } from "../../map";
import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { feedChoices } from "./feed-choices";
import { feedCounts } from "./feed-counts";
import { feedPage } from "./feed-page";
import { feedPrecincts } from "./feed-precincts";
import { feedSource } from "./feed-source";
import { feedVoters } from "./feed-voters";
import { updateFollowUp } from "./update-follow-up";

const admin = memberProcedure("admin");

export const conversationsRouter = router({
  list: admin
    .meta(rest("POST", "/conversations/search"))
    .input(feedPageSchema)
    .output(conversationPageSchema)
    .query(async ({ ctx, input }) => {
      const feed = await feedSource(ctx, input.filters);
      return ctx.transact((scope) => feedPage(scope, feed, input.cursor));
    }),

  counts: admin
    .meta(rest("POST", "/conversations/count"))
    .input(feedQuerySchema)
    .output(feedCountsSchema)
    .query(async ({ ctx, input }) => {
      const bothStatuses = await feedSource(ctx, {
        ...input.filters,
        status: undefined,
      });
      return ctx.transact((scope) => feedCounts(scope, bothStatuses));
    }),

  choices: admin
    .meta(rest("GET", "/conversations/choices"))
    .output(feedChoicesSchema)
    .query(async ({ ctx }) => {
      const precincts = await feedPrecincts(ctx);
      return ctx.transact((scope) => feedChoices(scope, precincts.values()));
    }),

  followUp: admin
    .meta(rest("PATCH", "/conversations/{id}"))
    .input(followUpSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => updateFollowUp(scope, input)),
    ),

  saveList: admin
    .meta(rest("POST", "/conversations/list"))
    .concat(creating(feedListSchema))
    .output(createdListSchema)
    .mutation(async ({ ctx, input }) => {
      const feed = await feedSource(ctx, input.filters);
      return ctx.transact(
        ctx.once(async (scope) =>
          saveList(scope, {
            name: input.name,
            createdBy: ctx.member.id,
            ordinals: await feedVoters(scope, feed),
          }),
        ),
      );
    }),
});
