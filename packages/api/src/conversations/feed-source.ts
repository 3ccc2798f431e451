import type { FeedFilters } from "@field/validators/conversations";

import { CALL_ID } from "../phone-reports";

/** Worded exactly as the partial index on `attempt` is, so that the feed never reads other calls. */
const IN_FEED =
  "a.campaign_id = $1 and a.stands and (a.quality or a.outcome = 'other_language')";

const CONDITIONS: Record<keyof FeedFilters, (value: string) => string> = {
  // As an inequality, the planner expects most rows to pass, and reads the index in order without sorting them all.
  status: (value) =>
    `case when f.done_at is null then 'done' else 'open' end <> ${value}`,
  reason: (value) =>
    `(${value} = any(a.quality_reasons) or a.outcome = ${value} or (a.quality and ${value} = 'quality'))`,
  callerId: (value) => `a.member_id = ${value}`,
  ownerId: (value) => `f.owner_id = ${value}`,
  assignmentId: (value) => `a.assignment_id = ${value}`,
  precinct: (value) => `v.precinct = ${value}`,
  from: (value) => `a.captured_at >= ${value}`,
  until: (value) => `a.captured_at < ${value}`,
};

/** The FROM and WHERE of the filtered feed: attempt `a`, voter `v` and follow-up `f`. */
export function feedSource(
  campaignId: string,
  filters: FeedFilters,
): { source: string; params: unknown[] } {
  const given = (Object.keys(CONDITIONS) as (keyof FeedFilters)[]).filter(
    (name) => filters[name] !== undefined,
  );
  const conditions = given.map((name, place) =>
    CONDITIONS[name](`$${place + 2}`),
  );
  return {
    source: `
      from attempt a
      left join voter v on v.campaign_id = $1 and v.id = a.voter_id
      left join follow_up f on f.campaign_id = $1 and f.call_id = ${CALL_ID}
      where ${[IN_FEED, ...conditions].join(" and ")}`,
    params: [campaignId, ...given.map((name) => filters[name])],
  };
}
