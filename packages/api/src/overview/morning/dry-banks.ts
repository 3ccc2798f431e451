import { sortBy } from "es-toolkit";

import type { MorningReport } from "@field/validators/overview/morning";

import type { VoterIndex } from "../../map";
import { countStandings } from "../../phone";
import type { DaysAgo } from "./local-days";

const DAYS_OF_WARNING = 2;

const OPEN_BANKS = `
  select b.id, b.name, coalesce((
    select count(distinct voter_id) from attempt
    where campaign_id = $1 and assignment_id = b.id and stands and captured_at >= $2
    group by date_bin('1 day', captured_at, $2) order by 1 desc limit 1), 0) as "busiestDay"
  from phone_assignment b where campaign_id = $1 and status = 'open'`;

/** Paced by the week's busiest day, since many banks are called on only a night or two. */
export async function findDryBanks(
  { services, campaignId, transact }: VoterIndex,
  daysAgo: DaysAgo,
): Promise<MorningReport["dryBanks"]> {
  const banks = await transact(
    ({ sql }) =>
      sql<{ id: string; name: string; busiestDay: number }>(OPEN_BANKS, [
        campaignId,
        daysAgo(7).start,
      ]),
    { readOnly: true },
  );
  const dry = [];
  for (const bank of banks) {
    const { voters, groups } = await countStandings(
      services,
      campaignId,
      bank.id,
    );
    const left = voters - groups.done.count - groups.excluded.count;
    if (left === 0 || left < bank.busiestDay * DAYS_OF_WARNING)
      dry.push({ ...bank, left });
  }
  return sortBy(dry, [
    ({ left, busiestDay }) => left && left / busiestDay,
    "name",
  ]);
}
