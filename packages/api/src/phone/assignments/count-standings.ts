import type { CampaignScope } from "@field/db";
import { isCallingTime } from "@field/rules/calling-hours";
import type { StandingCount, Standings } from "@field/validators/phone";
import { STANDING_REASONS } from "@field/validators/phone-options";
import type { StandingReason } from "@field/validators/phone-options";

import { queueProgress } from "../queue/queue-progress";
import { activeCallers } from "./active-callers";
import { loadAssignment } from "./load-assignment";

interface ReasonCount {
  reason: StandingReason;
  count: number;
  scored: boolean;
}

const LIVE_HOLDS =
  "select phone from phone_hold where campaign_id = $1 and held_until > $3";

const COUNT_BY_REASON = `
  select case
      when finished is not null then finished
      when phone in (${LIVE_HOLDS}) then
        case when phone in (${LIVE_HOLDS} and assignment_id = $2) then 'held_here' else 'held_elsewhere' end
      when due_at > $3 then case when call_back_by is null then 'recently_dialled' else 'call_back_later' end
      when time_zone = any ($4) then 'outside_hours'
      when call_back_by is not null then 'call_back_due'
      when tries > 0 or attempted then 'retry'
      else 'first_try' end as reason,
    count(*) as count, bool_or(scored) as scored
  from queue_entry where campaign_id = $1 and assignment_id = $2
  group by 1 order by 2 desc, 1`;

function groupOf(
  counts: ReasonCount[],
  members: readonly StandingReason[],
): StandingCount {
  const reasons = counts
    .filter(({ reason }) => members.includes(reason))
    .map(({ reason, count }) => ({ reason, count }));
  return { count: sum(reasons), reasons };
}

function sum(counts: { count: number }[]): number {
  return counts.reduce((total, { count }) => total + count, 0);
}

/** Where every voter of the assignment stands now. One query gives each one reason, so the groups always add up. */
export async function countStandings(
  scope: CampaignScope,
  id: string,
): Promise<Standings> {
  const assignment = await loadAssignment(scope, id);
  const closedZones = assignment.timeZones.filter(
    (zone) => !isCallingTime(assignment.callingHours, zone, scope.now),
  );
  const counts = await scope.sql<ReasonCount>(COUNT_BY_REASON, [
    scope.campaignId,
    id,
    scope.now,
    closedZones,
  ]);
  return {
    ...(await queueProgress(scope, { id, voterCount: sum(counts) })),
    status: assignment.status,
    groups: Object.fromEntries(
      Object.entries(STANDING_REASONS).map(([group, members]) => [
        group,
        groupOf(counts, members),
      ]),
    ) as Standings["groups"],
    callers: await activeCallers(scope, assignment),
    hasScores: counts.some(({ scored }) => scored),
  };
}
