import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";

import { notice } from "@field/db/schema/team/notices";
import { noticeSchema } from "@field/validators/team/notices";

import type { Membership } from "../../platform/identify";
import { memberProcedure, rest, router } from "../../platform/trpc";

const sentTo = ({ campaignId, id }: Membership) =>
  and(eq(notice.campaignId, campaignId), eq(notice.memberId, id));

export const noticesRouter = router({
  list: memberProcedure()
    .meta(rest("GET", "/notices"))
    .output(z.object({ notices: z.array(noticeSchema) }))
    .query(async ({ ctx }) => ({
      notices: await ctx.transact(({ db }) =>
        db
          .select({
            id: notice.id,
            text: notice.text,
            path: notice.path,
            createdAt: notice.createdAt,
          })
          .from(notice)
          .where(sentTo(ctx.member))
          .orderBy(desc(notice.createdAt))
          .limit(20),
      ),
    })),

  dismiss: memberProcedure()
    .meta(rest("DELETE", "/notices/{id}"))
    .input(z.object({ id: z.uuid() }))
    .output(z.void())
    .mutation(async ({ ctx, input }) => {
      await ctx.transact(({ db }) =>
        db
          .delete(notice)
          .where(and(sentTo(ctx.member), eq(notice.id, input.id))),
      );
    }),
});
