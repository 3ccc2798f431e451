import { VOTER_COLUMNS } from "@field/db";
import type { CampaignScope } from "@field/db";
import type { RecentCall, Tally } from "@field/validators/phone/calling";
import { traitSql } from "@field/validators/platform/outcomes";

import { keptOnCards } from "../../contacts";
import type { Membership } from "../../platform/identify";
import type { Services } from "../../platform/services";
import { storedAnswers, toVoter } from "../../voters";
import type { VoterRow } from "../../voters";
import { teamProgress } from "../queue/queue-progress";
import { mayCall, permitted } from "./take-seat";

const RECENT_CALLS = 50;

const OWN_RESULTS =
  "attempt where campaign_id = $1 and assignment_id = $2 and member_id = $3 and stands";

async function readableAssignment(
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<{ id: string; phoneCount: number }> {
  const [row] = await scope.prepared<{ phoneCount: number; allowed: boolean }>(
    `select phone_count as "phoneCount", ${mayCall("$3")} as allowed
     from phone_assignment a where campaign_id = $1 and id = $2`,
    [scope.campaignId, id, member.id],
  );
  return { id, phoneCount: permitted(row).phoneCount };
}

export async function callerTally(
  services: Services,
  scope: CampaignScope,
  member: Membership,
  id: string,
): Promise<Tally> {
  const assignment = await readableAssignment(scope, member, id);
  return countTally(services, scope, member, assignment);
}

export async function countTally(
  services: Services,
  scope: CampaignScope,
  member: Membership,
  assignment: { id: string; phoneCount: number },
): Promise<Tally> {
  const [mine] = await scope.prepared<Tally["mine"]>(
    `select count(*) as dials, count(*) filter (where ${traitSql("conversation")}) as conversations,
            count(*) filter (where quality) as "qualityConversations"
     from ${OWN_RESULTS}`,
    [scope.campaignId, assignment.id, member.id],
  );
  return { mine: mine!, team: await teamProgress(services, scope, assignment) };
}

const RECENT = `
  select row_to_json(v) as voter, json_build_object(
    'id', own.id, 'phone', phone_dialled, 'outcome', outcome, 'answers', ${storedAnswers("answers")}, 'support', support,
    'quality', quality, 'qualityReasons', quality_reasons, 'notes', notes, 'scriptVersionId', script_version_id,
    'timeZone', v."timeZone", 'callBackAt', call_back_at, 'language', own.language, 'capturedAt', captured_at) as call
  from (select * from ${OWN_RESULTS} order by captured_at desc, id offset 0) own,
  lateral (select ${VOTER_COLUMNS} from voter where campaign_id = $1 and ordinal = own.voter_ordinal offset 0) v
  where right(phone_dialled, length($4)) = $4 and not exists (
    select from unnest($5::text[]) as word where strpos(lower(v."firstName" || ' ' || v."lastName"), lower(word)) = 0)
  order by captured_at desc, own.id limit ${RECENT_CALLS}`;

/** The caller's own results, newest first. A search is by a number's last digits or, with any letter in it, by name. */
export async function recentCalls(
  scope: CampaignScope,
  member: Membership,
  { id, search = "" }: { id: string; search?: string },
): Promise<RecentCall[]> {
  await readableAssignment(scope, member, id);
  const byName = /[^\d\s()+.-]/.test(search);
  const rows = await scope.prepared<{
    voter: VoterRow;
    call: Omit<RecentCall, "voter">;
  }>(RECENT, [
    scope.campaignId,
    id,
    member.id,
    byName ? "" : search.replace(/\D/g, ""),
    byName ? search.split(/\s+/) : [],
  ]);
  const keptOf = await keptOnCards(
    scope,
    rows.flatMap(({ call }) => call.scriptVersionId ?? []),
    rows.map(({ voter }) => voter.ordinal),
  );
  return rows.map(({ voter, call }) => ({
    ...call,
    voter: { ...toVoter(voter, scope.now), kept: keptOf(voter.ordinal) },
  }));
}
