import { desc, eq, gte, sql } from "drizzle-orm";
import { countBy, keyBy } from "es-toolkit";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { attempt } from "@field/db/schema/contacts/attempts";
import { member } from "@field/db/schema/team/campaigns";
import { voter } from "@field/db/schema/voters/voters";
import { callerState, dialsPerHour } from "@field/rules/phone/caller-state";
import type { CallerSigns } from "@field/rules/phone/caller-state";
import { HOUR_MS } from "@field/rules/platform/durations";
import type {
  Floor,
  FloorCaller,
  FloorProgress,
} from "@field/validators/phone/floor";
import { FLOOR_LIMITS } from "@field/validators/phone/floor-options";
import { traitSql } from "@field/validators/platform/outcomes";

import { currentMember } from "../../team";
import type { OpenFloor } from "./open-floor";
import { handsLapseAt } from "./presence";

type Counts = FloorProgress["today"];
type Present = Omit<FloorCaller, keyof Counts | "dialsPerHour">;

const CONVERSATIONS_SHOWN = 20;

const TODAY =
  "attempt where campaign_id = $1 and assignment_id = $2 and captured_at >= $3 and stands";
const COUNTS = `count(*) as dials, count(*) filter (where ${traitSql("conversation")}) as conversations,
  count(*) filter (where quality) as "qualityConversations"`;

// A caller who uses the API alone has a seat and no presence.
const CALLERS = `
  select seat.member_id as "memberId", who.display_name as "displayName",
         greatest(seat.last_seen_at, said.reported_at) as "heardAt", said.left_at as "leftAt",
         coalesce(said.hand_raised_at > $4, false) as "isHandRaised",
         case when exists (
           select from phone_hold
           where campaign_id = $1 and assignment_id = $2 and member_id = seat.member_id and call_id = said.call_id)
         then said.activity else 'idle' end as activity
  from phone_caller seat
  join member who on who.campaign_id = $1 and who.id = seat.member_id and who.removed_at is null
  left join floor_presence said on said.campaign_id = $1 and said.assignment_id = $2 and said.member_id = seat.member_id
  where seat.campaign_id = $1 and seat.assignment_id = $2 and greatest(seat.last_seen_at, said.reported_at) >= $3
  order by lower(who.display_name), who.created_at`;

const WORK = `
  select id, work.* from unnest($4::uuid[]) as caller (id), lateral (
    select ${COUNTS}, count(*) filter (where captured_at > $5) as "pastHour",
           min(captured_at) filter (where captured_at > $5) as "firstAt"
    from ${TODAY} and member_id = caller.id) work`;

export async function floorProgress(
  scope: CampaignScope,
  floor: OpenFloor,
): Promise<FloorProgress> {
  const [today] = await scope.sql<Counts>(`select ${COUNTS} from ${TODAY}`, [
    scope.campaignId,
    floor.id,
    floor.dayStart,
  ]);
  return { ...floor, today: today! };
}

export async function describeFloor(
  scope: CampaignScope,
  floor: OpenFloor,
): Promise<Floor> {
  const callers = await todaysCallers(scope, floor);
  const captain = floor.captainId
    ? await currentMember(scope, { id: floor.captainId })
    : null;
  return {
    ...(await floorProgress(scope, floor)),
    captain: captain ?? null,
    states: countBy(callers, ({ state }) => state),
    callers: await withWork(
      scope,
      floor,
      callers.slice(0, FLOOR_LIMITS.callersShown),
    ),
    qualityConversations: await qualityConversations(scope, floor),
  };
}

/** By name, so that a row stays put as its state changes, but with raised hands first and the offline last. */
async function todaysCallers(
  scope: CampaignScope,
  { id, dayStart }: OpenFloor,
): Promise<Present[]> {
  const rows = await scope.sql<CallerSigns & Omit<Present, "state">>(CALLERS, [
    scope.campaignId,
    id,
    dayStart,
    handsLapseAt(scope),
  ]);
  const rank = ({ isHandRaised, state }: Present): number =>
    isHandRaised ? -1 : Number(state === "offline");
  return rows
    .map((row) => ({ ...row, state: callerState(row, scope.now) }))
    .sort((a, b) => rank(a) - rank(b));
}

async function withWork(
  scope: CampaignScope,
  { id, dayStart }: OpenFloor,
  callers: Present[],
): Promise<FloorCaller[]> {
  const rows = await scope.sql<
    Counts & { id: string; pastHour: number; firstAt: Date | null }
  >(WORK, [
    scope.campaignId,
    id,
    dayStart,
    callers.map(({ memberId }) => memberId),
    new Date(scope.now.getTime() - HOUR_MS),
  ]);
  const workOf = keyBy(rows, (row) => row.id);
  return callers.map((caller) => {
    const work = workOf[caller.memberId]!;
    return {
      ...caller,
      ...work,
      dialsPerHour: dialsPerHour(work.pastHour, work.firstAt, scope.now),
    };
  });
}

async function qualityConversations(
  scope: CampaignScope,
  floor: OpenFloor,
): Promise<Floor["qualityConversations"]> {
  const { id, capturedAt, support, qualityReasons, notes } = attempt;
  const rows = await scope.db
    .select({
      id,
      capturedAt,
      support,
      qualityReasons,
      notes,
      callerName: member.displayName,
      voterName: sql<string>`${voter.firstName} || ' ' || ${voter.lastName}`,
    })
    .from(attempt)
    .innerJoin(
      member,
      ofCampaign(scope, member, eq(member.id, attempt.memberId)),
    )
    .innerJoin(voter, ofCampaign(scope, voter, eq(voter.id, attempt.voterId)))
    .where(
      ofCampaign(
        scope,
        attempt,
        eq(attempt.assignmentId, floor.id),
        gte(capturedAt, floor.dayStart),
        attempt.stands,
        attempt.quality,
      ),
    )
    .orderBy(desc(capturedAt))
    .limit(CONVERSATIONS_SHOWN);
  return rows.map((row) => ({
    ...row,
    capturedAt: row.capturedAt.toISOString(),
  }));
}
