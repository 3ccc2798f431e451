import type { CampaignScope } from "@field/db";

const adding = (rows: string): string => `
  insert into member_total (campaign_id, member_id, channel, outcome, results, quality, latest_at)
  ${rows}
  on conflict (campaign_id, member_id, channel, outcome) do update set
    results = member_total.results + excluded.results, quality = member_total.quality + excluded.quality,
    latest_at = greatest(member_total.latest_at, excluded.latest_at)`;

/** SQL that counts the attempts in `source`, for the statement that stores them. A `sign` of -1 takes them away. */
export function totalling(source: string, sign: 1 | -1 = 1): string {
  return adding(`
    select campaign_id, member_id, channel, outcome, ${sign} * count(*), ${sign} * count(*) filter (where quality), max(captured_at)
    from ${source} where outcome is not null group by 1, 2, 3, 4`);
}

const LISTED =
  "(select * from attempt where campaign_id = $1 and id = any ($2::uuid[])) listed";

/** The same for attempts that are stored already. */
export async function addToTotals(
  scope: CampaignScope,
  attempts: { id: string }[],
  sign: 1 | -1 = 1,
): Promise<void> {
  if (!attempts.length) return;
  await scope.prepared(totalling(LISTED, sign), [
    scope.campaignId,
    attempts.map(({ id }) => id),
  ]);
}

const MOVE = adding(`
  select campaign_id, $3, channel, outcome, results, quality, latest_at
  from member_total where campaign_id = $1 and member_id = $2`);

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
