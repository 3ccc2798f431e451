import { desc, eq } from "drizzle-orm";
import { sumBy } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { callBlock } from "@field/db/schema/fundraising/donors";
import { member } from "@field/db/schema/team/campaigns";
import { toDollars } from "@field/rules/fundraising/money";
import type {
  CallBlock,
  CallBlockDetail,
  DueCallback,
} from "@field/validators/fundraising/call-time";
import { DONOR_LIMITS } from "@field/validators/fundraising/donor-options";
import type { CallTimeOutcome } from "@field/validators/fundraising/donor-options";

import { found } from "../../platform/errors";
import { CALLBACK_AT, IS_CALLABLE } from "./callable";

const CALLS_IN_BLOCK =
  "from call_log where campaign_id = $1 and block_id = k.id and donor_id = d.id";

// Someone who has since asked not to be called drops out, unless their call is already logged.
const PROSPECTS = `
  select k.id as "blockId", d.id, d.name, l.id as "callId", l.outcome, ${CALLBACK_AT} as "callbackAt",
    (select pledge_cents ${CALLS_IN_BLOCK} and pledge_cents is not null order by logged_at desc limit 1) as "pledgeCents"
  from call_block k cross join unnest(k.prospect_ids) with ordinality as p (id, place)
  join donor d on d.campaign_id = $1 and d.id = p.id
  left join lateral (select id, outcome ${CALLS_IN_BLOCK} order by logged_at desc limit 1) l on true
  where k.campaign_id = $1 and k.id = any($2) and (l.outcome is not null or ${IS_CALLABLE}) order by p.place`;

const DUE = `
  select d.id as "donorId", d.name, l.block_id as "blockId", l.callback_at as "callbackAt"
  from call_log l join donor d on d.campaign_id = $1 and d.id = l.donor_id
  where l.campaign_id = $1 and l.callback_at <= $2 and ${IS_CALLABLE}
    and not exists (select from call_log c where c.campaign_id = $1 and c.donor_id = d.id and c.logged_at > l.logged_at)
  order by l.callback_at, d.name limit ${DONOR_LIMITS.prospects}`;

type BlockRow = Pick<CallBlock, "id" | "title" | "ownerId" | "ownerName"> & {
  start: Date;
  end: Date;
};

interface ProspectRow {
  blockId: string;
  id: string;
  name: string;
  outcome: CallTimeOutcome | null;
  pledgeCents: number | null;
  callId: string | null;
  callbackAt: Date | null;
}

function latestBlocks(
  scope: CampaignScope,
  onlyId?: string,
): Promise<BlockRow[]> {
  return scope.db
    .select({
      id: callBlock.id,
      title: callBlock.title,
      ownerId: callBlock.ownerId,
      ownerName: member.displayName,
      start: callBlock.startsAt,
      end: callBlock.endsAt,
    })
    .from(callBlock)
    .innerJoin(
      member,
      ofCampaign(scope, member, eq(member.id, callBlock.ownerId)),
    )
    .where(
      ofCampaign(
        scope,
        callBlock,
        onlyId ? eq(callBlock.id, onlyId) : undefined,
      ),
    )
    .orderBy(desc(callBlock.startsAt), callBlock.id)
    .limit(100);
}

function toBlock(block: BlockRow, rows: ProspectRow[]): CallBlock {
  const outcomes = { no_answer: 0, pledged: 0, declined: 0, callback: 0 };
  const called = rows.flatMap(({ outcome, pledgeCents }) =>
    pledgeCents ? "pledged" : (outcome ?? []),
  );
  for (const outcome of called) outcomes[outcome]++;
  const pledged = toDollars(sumBy(rows, ({ pledgeCents }) => pledgeCents ?? 0));
  return {
    ...block,
    start: block.start.toISOString(),
    end: block.end.toISOString(),
    totals: {
      prospects: rows.length,
      called: called.length,
      pledged,
      outcomes,
    },
  };
}

/** The latest 100. */
export async function readBlocks(scope: CampaignScope): Promise<CallBlock[]> {
  const { sql, campaignId } = scope;
  const blocks = await latestBlocks(scope);
  const rows = await sql<ProspectRow>(PROSPECTS, [
    campaignId,
    blocks.map(({ id }) => id),
  ]);
  return blocks.map((block) =>
    toBlock(
      block,
      rows.filter(({ blockId }) => blockId === block.id),
    ),
  );
}

export async function readBlock(
  scope: CampaignScope,
  blockId: string,
): Promise<CallBlockDetail> {
  const { sql, campaignId } = scope;
  const [block] = await latestBlocks(scope, blockId);
  const rows = await sql<ProspectRow>(PROSPECTS, [campaignId, [blockId]]);
  const prospects = rows
    .map(({ pledgeCents, callbackAt, ...row }) => ({
      ...row,
      pledge: pledgeCents === null ? null : toDollars(pledgeCents),
      callbackAt: callbackAt?.toISOString() ?? null,
      isDue: callbackAt !== null && callbackAt <= scope.now,
    }))
    .sort((a, b) => Number(b.isDue) - Number(a.isDue));
  return {
    ...toBlock(found(block, "call block"), rows),
    campaignId,
    prospectIds: prospects.map(({ id }) => id),
    prospects,
  };
}

/** The longest overdue first. */
export async function readDueCallbacks({
  sql,
  campaignId,
  now,
}: CampaignScope): Promise<DueCallback[]> {
  const rows = await sql<
    Omit<DueCallback, "callbackAt"> & { callbackAt: Date }
  >(DUE, [campaignId, now]);
  return rows.map((row) => ({
    ...row,
    callbackAt: row.callbackAt.toISOString(),
  }));
}
