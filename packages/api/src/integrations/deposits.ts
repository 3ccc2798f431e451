import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { donation } from "@field/db/schema/donors";
import { bankDeposit } from "@field/db/schema/integrations";
import { toDollars } from "@field/rules/money";
import type { Deposit, DepositPage } from "@field/validators/integrations";

import { lockDonors, readDonorRow, recomputeTotals } from "../donors";
import { found, refuse } from "../errors";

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

const isDeposit = ({ campaignId }: CampaignScope, id: string) =>
  and(eq(bankDeposit.campaignId, campaignId), eq(bankDeposit.id, id));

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

/** Makes a deposit this donor's gift, once. */
export async function nameDeposit(
  scope: CampaignScope,
  id: string,
  donorId: string,
): Promise<void> {
  const { db, campaignId } = scope;
  const locked = await lockDonors(scope);
  const { cents, date, sourceRef } = found(
    (await db.select().from(bankDeposit).where(isDeposit(scope, id)))[0],
    "deposit",
  );
  await readDonorRow(scope, donorId);
  const [named] = await db
    .select()
    .from(donation)
    .where(
      and(
        eq(donation.campaignId, campaignId),
        eq(donation.sourceRef, sourceRef),
      ),
    );
  if (named?.donorId === donorId) return;
  if (named)
    throw refuse("CONFLICT", "This deposit is already another donor's gift.");
  await db
    .insert(donation)
    .values({ campaignId, donorId, cents, date, sourceRef, source: "plaid" });
  await recomputeTotals(locked, [donorId]);
}

export async function setDepositAside(
  scope: CampaignScope,
  id: string,
  setAside: boolean,
): Promise<void> {
  found(
    (
      await scope.db
        .update(bankDeposit)
        .set({ setAside })
        .where(isDeposit(scope, id))
        .returning()
    )[0],
    "deposit",
  );
}
