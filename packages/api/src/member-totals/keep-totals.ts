import type { CampaignScope } from "@field/db";

const adding = (rows: string): string => `
  insert into member_total (campaign_id, member_id, channel, outcome, results, quality, latest_at)
  ${rows}
  on conflict (campaign_id, member_id, channel, outcome) do update set
    results = member_total.results + excluded.results, quality = member_total.quality + excluded.quality,
    latest_at = greatest(member_total.latest_at, excluded.latest_at)`;

const ADD = adding(`
  select campaign_id, member_id, channel, outcome, $3::int * count(*), $3::int * count(*) filter (where quality), max(captured_at)
  from attempt where campaign_id = $1 and id = any ($2::uuid[]) and outcome is not null group by 1, 2, 3, 4`);

const MOVE = adding(`
  select campaign_id, $3, channel, outcome, results, quality, latest_at
  from member_total where campaign_id = $1 and member_id = $2`);

/** Counts newly stored attempts. A `sign` of -1 takes away those that stopped standing. */
export async function addToTotals(
  scope: CampaignScope,
  attempts: { id: string }[],
  sign: 1 | -1 = 1,
): Promise<void> {
  if (!attempts.length) return;
  await scope.prepared(ADD, [
    scope.campaignId,
    attempts.map(({ id }) => id),
    sign,
  ]);
}

/** Gives one member's totals to another, who is taking over their attempts. */
export async function moveTotals(
  { sql, campaignId }: CampaignScope,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql(MOVE, [campaignId, fromId, toId]);
  await sql(
    "delete from member_total where campaign_id = $1 and member_id = $2",
    [campaignId, fromId],
  );
}
