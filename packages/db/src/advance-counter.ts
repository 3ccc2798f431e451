import type { CampaignScope } from "./in-campaign";
import type { counter } from "./schema/voters/voters";

/** Adds to one of the campaign's counters, which start at 0, and returns its new value. */
export async function advanceCounter(
  scope: CampaignScope,
  name: typeof counter.$inferSelect.name,
  step = 1,
): Promise<number> {
  const [row] = await scope.prepared<{ value: number }>(
    `insert into counter (campaign_id, name, value) values ($1, $2, $3)
     on conflict (campaign_id, name) do update set value = counter.value + excluded.value returning value`,
    [scope.campaignId, name, step],
  );
  return row!.value;
}
