import { z } from "zod";

import {
  feedChoicesSchema,
  feedCountsSchema,
  feedListSchema,
  feedPageSchema,
  feedQuerySchema,
  feedReplySchema,
  followUpChangeSchema,
  followUpIdSchema,
  followUpListQuerySchema,
  followUpListSchema,
} from "@field/validators/contacts/follow-ups";
import { createdListSchema } from "@field/validators/map/lists";

import { saveList } from "../../map";
import { creating } from "../../platform/repeats/creating";
import { memberProcedure, rest, router } from "../../platform/trpc";
import { linkTo } from "../../team";
import { feedPrecincts, feedSource } from "./feed-source";
import { inviteVoter, referToFinance } from "./grant-wishes";
import {
  feedChoices,
  feedCounts,
  feedPage,
  feedVoters,
  listFollowUps,
} from "./read-feed";
import { updateFollowUp } from "./update-follow-up";

const admin = memberProcedure("admin");

// The paths under /conversations were released before answers opened follow-ups.
export const followUpsRouter = router({
  list: memberProcedure()
    .meta(rest("GET", "/follow-ups"))
    .input(followUpListQuerySchema)
    .output(followUpListSchema)
    .query(async ({ ctx, input }) => {
      const seesAll = ctx.member.role === "admin" && !input.mine;
      const feed = await feedSource(
        ctx,
        seesAll ? {} : { ownerId: ctx.member.id, status: "open" },
      );
      return ctx.transact((scope) => listFollowUps(scope, feed, input.offset));
    }),

  search: admin
    .meta(rest("POST", "/conversations/search"))
    .input(feedPageSchema)
    .output(feedReplySchema)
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

  update: memberProcedure()
    .meta(rest("PATCH", "/conversations/{id}"))
    .input(followUpChangeSchema)
    .output(z.void())
    .mutation(({ ctx, input }) =>
      ctx.transact((scope) => updateFollowUp(scope, ctx.member, input)),
    ),

  invite: memberProcedure()
    .meta(rest("POST", "/follow-ups/{id}/invite"))
    .concat(creating(followUpIdSchema))
    .output(z.object({ url: z.string() }))
    .mutation(async ({ ctx, input }) => {
      const code = await ctx.transact(
        ctx.once((scope) =>
          inviteVoter(scope, ctx.services.secretKey, ctx.member, input.id),
        ),
      );
      return { url: linkTo(ctx.services, code) };
    }),

  refer: memberProcedure()
    .meta(rest("POST", "/follow-ups/{id}/prospect"))
    .concat(creating(followUpIdSchema))
    .output(z.object({ donorId: z.string() }))
    .mutation(({ ctx, input }) =>
      ctx.transact(
        ctx.once((scope) => referToFinance(scope, ctx.member, input.id)),
      ),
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
