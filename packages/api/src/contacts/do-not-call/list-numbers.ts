import { desc, eq, sql } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { doNotCall } from "@field/db/schema/phone/banks";
import { member } from "@field/db/schema/team/campaigns";
import type { DoNotCallPage } from "@field/validators/contacts/do-not-call";

const PAGE_SIZE = 100;

/** Newest first. */
export async function listNumbers(
  scope: CampaignScope,
  { search = "", cursor }: { search?: string; cursor?: number | null },
): Promise<DoNotCallPage> {
  const digits = search.replace(/[\s()+.-]/g, "");
  const matching = ofCampaign(
    scope,
    doNotCall,
    sql`strpos(${doNotCall.phone}, ${digits}) > 0`,
  );
  const skipped = cursor ?? 0;
  const rows = await scope.db
    .select({
      phone: doNotCall.phone,
      source: doNotCall.source,
      note: doNotCall.note,
      createdAt: doNotCall.createdAt,
      memberName: member.displayName,
    })
    .from(doNotCall)
    .innerJoin(
      member,
      ofCampaign(scope, member, eq(member.id, doNotCall.memberId)),
    )
    .where(matching)
    .orderBy(desc(doNotCall.createdAt), doNotCall.phone)
    .limit(PAGE_SIZE)
    .offset(skipped);
  const total = await scope.db.$count(doNotCall, matching);
  return {
    entries: rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    total,
    nextCursor: skipped + PAGE_SIZE < total ? skipped + PAGE_SIZE : null,
  };
}
