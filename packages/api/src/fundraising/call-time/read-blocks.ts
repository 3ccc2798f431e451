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
} from "@field/validators/fundraising/call-time";
import type { CallTimeOutcome } from "@field/validators/fundraising/donor-options";

import { found } from "../../platform/errors";
import { IS_CALLABLE } from "./callable";

// Someone who has since asked not to be called drops out, unless their call is already logged.
const PROSPECTS = `
  select k.id as "blockId", d.id, d.name, l.outcome, l.pledge_cents as "pledgeCents"
  from call_block k cross join unnest(k.prospect_ids) with ordinality as p (id, place)
  join donor d on d.campaign_id = $1 and d.id = p.id
  left join call_log l on l.campaign_id = $1 and l.block_id = k.id and l.donor_id = d.id
  where k.campaign_id = $1 and k.id = any($2) and (l.outcome is not null or ${IS_CALLABLE}) order by p.place`;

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
  const called = rows.flatMap(({ outcome }) => outcome ?? []);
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
  return {
    ...toBlock(found(block, "call block"), rows),
    campaignId,
    prospectIds: rows.map(({ id }) => id),
    prospects: rows.map(({ id, name, outcome, pledgeCents }) => ({
      id,
      name,
      outcome,
      pledge: pledgeCents === null ? null : toDollars(pledgeCents),
    })),
  };
}
