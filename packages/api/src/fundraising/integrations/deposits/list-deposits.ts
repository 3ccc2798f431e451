import type { CampaignScope } from "@field/db";
import { toDollars } from "@field/rules/fundraising/money";
import type {
  Deposit,
  DepositPage,
} from "@field/validators/fundraising/integrations";

const PAGE = 50;

const UNNAMED = `from bank_deposit d where d.campaign_id = $1 and d.set_aside = $2
  and not exists (select from donation g where g.campaign_id = $1 and g.source_ref = d.source_ref)`;

// ActBlue often pays by paper check, so a payout is known by its amount rather than its description.
const LIST = `
  with page as (select d.* ${UNNAMED} order by d.date desc, d.id limit ${PAGE + 1} offset $3),
    payout as materialized (
      select sum(payout_cents) as cents from donation
      where campaign_id = $1 and payout_id is not null and not other_committee group by payout_id),
    recorded as materialized (select cents, date from donation where campaign_id = $1 and source <> 'actblue' and cents in (select cents from page))
  select id, cents, date, description, case
    when description ~* 'act ?blue' or cents in (select cents from payout) then 'actblue_payout'
    when exists (select from recorded g where g.cents = page.cents and abs(g.date - page.date) <= 10) then 'recorded_gift'
  end as resembles from page order by date desc, id`;

/** Deposits that are not gifts, newest first: those awaiting review, or those set aside. */
export async function listDeposits(
  { sql, campaignId }: CampaignScope,
  setAside: boolean,
  offset: number,
): Promise<DepositPage> {
  const rows = await sql<Omit<Deposit, "amount"> & { cents: number }>(LIST, [
    campaignId,
    setAside,
    offset,
  ]);
  return {
    deposits: rows.slice(0, PAGE).map(({ cents, ...deposit }) => ({
      ...deposit,
      amount: toDollars(cents),
    })),
    nextCursor: rows.length > PAGE ? offset + PAGE : null,
  };
}

export async function countDepositsToReview({
  sql,
  campaignId,
}: CampaignScope): Promise<number> {
  return (
    await sql<{ count: number }>(`select count(*) ${UNNAMED}`, [
      campaignId,
      false,
    ])
  )[0]!.count;
}
