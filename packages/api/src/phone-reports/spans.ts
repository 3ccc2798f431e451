import type { CampaignScope } from "@field/db";
import { HOUR_MS } from "@field/rules/durations";

import type { Transact } from "../services";
import { hourOf } from "./tally-hours";
import type { Span } from "./tally-hours";

const hourOfCall = (from: string, order: string) => `(
  select ${hourOf("captured_at")} from attempt
  where campaign_id = $1 and assignment_id = $2 and captured_at >= ${from} order by captured_at ${order} limit 1)`;

const NEXT_SPAN = `
  select ${hourOfCall("$3", "")} as start,
    coalesce(${hourOfCall("$3", "offset $4")}, ${hourOfCall("$3", "desc")}) + interval '1 hour' as end`;

// A new capture also changes the hours of those that it corrects, and of other corrections of the same call.
const CHANGED_HOURS = `
  with recent as materialized (
    select captured_at, voter_id, supersedes from attempt
    where campaign_id = $1 and assignment_id = $2 and synced_at >= $3)
  select ${hourOf("captured_at")} as hour from recent
  union
  select ${hourOf("other.captured_at")} from recent, lateral (
    select captured_at from attempt
    where campaign_id = $1 and voter_id = any(array[
      recent.voter_id, (select voter_id from attempt where campaign_id = $1 and id = recent.supersedes)])
    offset 0) other
  where recent.supersedes is not null`;

/** An assignment's hours in order, about `calls` at a time, so that no transaction keeps callers waiting for long. */
export async function* everySpan(
  transact: Transact,
  assignmentId: string,
  calls: number,
): AsyncGenerator<Span, void> {
  let from = new Date(0);
  while (true) {
    const [span] = await transact(({ sql, campaignId }) =>
      sql<Span | { start: null }>(NEXT_SPAN, [
        campaignId,
        assignmentId,
        from,
        calls,
      ]),
    );
    if (!span?.start) return;
    yield span;
    from = span.end;
  }
}

/** The hours whose counts may have changed through captures uploaded `since`. */
export async function changedHours(
  { sql, campaignId }: CampaignScope,
  assignmentId: string,
  since: Date,
): Promise<Span[]> {
  const rows = await sql<{ hour: Date }>(CHANGED_HOURS, [
    campaignId,
    assignmentId,
    since,
  ]);
  return rows.map(({ hour }) => ({
    start: hour,
    end: new Date(hour.getTime() + HOUR_MS),
  }));
}
