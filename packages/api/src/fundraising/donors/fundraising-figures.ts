import { sumBy } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { BAND_FLOORS } from "@field/rules/fundraising/capacity-band";
import { toDollars } from "@field/rules/fundraising/money";
import {
  CAPACITY_BANDS,
  GIFT_SOURCES,
} from "@field/validators/fundraising/donor-options";
import type { FundraisingFigures } from "@field/validators/fundraising/donors";

const GIVING = `
  select source, count(*) filter (where not refunded) as gifts,
    coalesce(sum(cents) filter (where not refunded), 0)::bigint as raised,
    coalesce(sum(cents) filter (where not refunded and date > $2::date - 30), 0)::bigint as recent,
    coalesce(sum(cents) filter (where refunded), 0)::bigint as refunded
  from donation where campaign_id = $1 and not other_committee group by source`;

const BANDS = `
  select coalesce(band_by_hand, ($2::text[])[width_bucket(total_cents, $3::bigint[]) + 1]) as band,
    count(*) as donors, count(*) filter (where total_cents > 0) as gave
  from donor where campaign_id = $1 group by 1`;

const CALLS = `
  select (select count(*) from call_log where campaign_id = $1) as calls,
    count(*) as pledges, coalesce(sum(pledge_cents), 0)::bigint as pledged
  from (select distinct on (block_id, donor_id) pledge_cents from call_log
    where campaign_id = $1 and pledge_cents is not null order by block_id, donor_id, logged_at desc) latest`;

type Counts<Name extends string> = Record<Name, number>;

function byKey<Key extends string, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<
    Key,
    Value
  >;
}

/** The campaign's fundraising in aggregate, with nothing about any one donor. Only reads. */
export async function fundraisingFigures({
  sql,
  campaignId,
  now,
}: CampaignScope): Promise<FundraisingFigures> {
  const giving = await sql<
    { source: string } & Counts<"gifts" | "raised" | "recent" | "refunded">
  >(GIVING, [campaignId, now.toISOString().slice(0, 10)]);
  const bands = await sql<{ band: string } & Counts<"donors" | "gave">>(BANDS, [
    campaignId,
    CAPACITY_BANDS,
    BAND_FLOORS,
  ]);
  const [calls] = await sql<Counts<"calls" | "pledges" | "pledged">>(CALLS, [
    campaignId,
  ]);
  const [gifts, raised] = [
    sumBy(giving, (row) => row.gifts),
    sumBy(giving, (row) => row.raised),
  ];
  return {
    donors: sumBy(bands, (row) => row.donors),
    donorsWhoGave: sumBy(bands, (row) => row.gave),
    gifts,
    raised: toDollars(raised),
    raisedInLast30Days: toDollars(sumBy(giving, (row) => row.recent)),
    averageGift: toDollars(gifts && Math.round(raised / gifts)),
    refunded: toDollars(sumBy(giving, (row) => row.refunded)),
    raisedBySource: byKey(GIFT_SOURCES, (key) =>
      toDollars(giving.find(({ source }) => source === key)?.raised ?? 0),
    ),
    donorsByBand: byKey(
      CAPACITY_BANDS,
      (key) => bands.find(({ band }) => band === key)?.donors ?? 0,
    ),
    callTime: { ...calls!, pledged: toDollars(calls!.pledged) },
  };
}
