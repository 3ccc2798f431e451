import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";

import { auditEntry } from "@field/db/schema/team/audit";
import { member } from "@field/db/schema/team/campaigns";
import { auditPageSchema } from "@field/validators/team/audit";

import { memberProcedure, rest, router } from "../../platform/trpc";

const PAGE_SIZE = 100;

export const auditRouter = router({
  list: memberProcedure("admin")
    .meta(rest("GET", "/activity"))
    .input(z.object({ cursor: z.int().min(0).nullish() }))
    .output(auditPageSchema)
    .query(async ({ ctx, input }) => {
      const skipped = input.cursor ?? 0;
      const { id, kind, summary, createdAt } = auditEntry;
      const entries = await ctx.transact(({ db, campaignId }) =>
        db
          .select({
            id,
            kind,
            summary,
            createdAt,
            memberName: member.displayName,
          })
          .from(auditEntry)
          .innerJoin(
            member,
            and(
              eq(member.campaignId, auditEntry.campaignId),
              eq(member.id, auditEntry.memberId),
            ),
          )
          .where(eq(auditEntry.campaignId, campaignId))
          .orderBy(desc(createdAt), id)
          .limit(PAGE_SIZE)
          .offset(skipped),
      );
      return {
        entries,
        nextCursor: entries.length === PAGE_SIZE ? skipped + PAGE_SIZE : null,
      };
    }),
});
