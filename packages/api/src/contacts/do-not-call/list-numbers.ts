import type { CampaignScope } from "@field/db";
import type {
  DoNotCallEntry,
  DoNotCallPage,
} from "@field/validators/contacts/do-not-call";

const PAGE_SIZE = 100;

const MATCHING = "do_not_call where campaign_id = $1 and strpos(phone, $2) > 0";

/** Newest first. */
export async function listNumbers(
  scope: CampaignScope,
  { search = "", cursor }: { search?: string; cursor?: number | null },
): Promise<DoNotCallPage> {
  const params = [scope.campaignId, search.replace(/[\s()+.-]/g, "")];
  const skipped = cursor ?? 0;
  const rows = await scope.sql<
    Omit<DoNotCallEntry, "createdAt"> & { createdAt: Date }
  >(
    `select phone, source, note, created_at as "createdAt",
            (select display_name from member where campaign_id = $1 and id = page.member_id) as "memberName"
     from (select * from ${MATCHING} order by created_at desc, phone limit ${PAGE_SIZE} offset $3) page
     order by created_at desc, phone`,
    [...params, skipped],
  );
  const [counted] = await scope.sql<{ total: number }>(
    `select count(*) as total from ${MATCHING}`,
    params,
  );
  const { total } = counted!;
  return {
    entries: rows.map((row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    })),
    total,
    nextCursor: skipped + PAGE_SIZE < total ? skipped + PAGE_SIZE : null,
  };
}
