import { sortBy } from "es-toolkit";

import type { MorningReport } from "@field/validators/overview/morning";

import type { VoterIndex } from "../../map";
import { countStandings } from "../../phone";
import type { DaysAgo } from "./local-days";

const DAYS_OF_WARNING = 2;

// Counted in the index alone. No day can have been busier.
const OPEN_BANKS = `
  select b.id, b.name, (
    select count(*) from attempt where campaign_id = $1 and assignment_id = b.id and captured_at >= $2) as captures
  from phone_assignment b where campaign_id = $1 and status = 'open'`;

const BUSIEST_DAY = `
  select count(distinct voter_ordinal) as voters from attempt
  where campaign_id = $1 and assignment_id = $2 and stands and captured_at >= $3
  group by date_bin('1 day', captured_at, $3) order by 1 desc limit 1`;

/** Paced by the week's busiest day, since many banks are called on only a night or two. */
export async function findDryBanks(
  { services, campaignId, transact }: VoterIndex,
  daysAgo: DaysAgo,
): Promise<MorningReport["dryBanks"]> {
  const since = daysAgo(7).start;
  const banks = await transact(
    ({ sql }) =>
      sql<{ id: string; name: string; captures: number }>(OPEN_BANKS, [
        campaignId,
        since,
      ]),
    { readOnly: true },
  );
  const dry = [];
  for (const { captures, ...bank } of banks) {
    const { voters, groups } = await countStandings(
      services,
      campaignId,
      bank.id,
    );
    const left = voters - groups.done.count - groups.excluded.count;
    const runsDry = (pace: number): boolean =>
      left === 0 || left < pace * DAYS_OF_WARNING;
    if (!runsDry(captures)) continue;
    const [day] = await transact(({ sql }) =>
      sql<{ voters: number }>(BUSIEST_DAY, [campaignId, bank.id, since]),
    );
    const busiestDay = day?.voters ?? 0;
    if (runsDry(busiestDay)) dry.push({ ...bank, busiestDay, left });
  }
  return sortBy(dry, [
    ({ left, busiestDay }) => left && left / busiestDay,
    "name",
  ]);
}
