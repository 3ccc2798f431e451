import type { CampaignScope } from "@field/db";
import { SUPPORTER_LEVELS } from "@field/rules/map/vote-goal";
import type { DayFigure } from "@field/validators/overview/morning";
import { outcomesWith } from "@field/validators/platform/outcomes";

import type { LocalDay } from "./local-days";

const CONDITIONS: Record<DayFigure, string> = {
  called: "channel = 'phone'",
  knocked: "channel = 'door'",
  contacted: "outcome = any ($4)",
  quality: "quality",
  newSupporters: `support is not null and support = any ($5) and not exists (
    select from attempt earlier where campaign_id = $1 and voter_id = a.voter_id
      and stands and support = any ($5) and captured_at < $2)`,
};

const DAY_WORK = `
  select ${Object.entries(CONDITIONS)
    .map(
      ([figure, condition]) =>
        `coalesce(json_agg(distinct voter_ordinal) filter (where ${condition}), '[]') as "${figure}"`,
    )
    .join(", ")}
  from attempt a where campaign_id = $1 and stands and captured_at >= $2 and captured_at < $3`;

/** The ordinals of the voters behind each of a day's figures. */
export async function readDayWork(
  { sql, campaignId }: CampaignScope,
  { start, end }: LocalDay,
): Promise<Record<DayFigure, number[]>> {
  const [work] = await sql<Record<DayFigure, number[]>>(DAY_WORK, [
    campaignId,
    start,
    end,
    outcomesWith("contact"),
    SUPPORTER_LEVELS,
  ]);
  return work!;
}
