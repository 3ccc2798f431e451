import { difference } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import type { Building } from "@field/rules/doors/households";
import { groupHouseholds } from "@field/rules/doors/households";
import { isComplete, turfProgress } from "@field/rules/doors/turf-progress";
import type { TurfProgress, TurfSummary } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import type { TurfHead, TurfRow } from "./find-turfs";
import type { TurfResident } from "./read-residents";
import { readResidents } from "./read-residents";
import { reachOf, stillInTurf } from "./still-in-turf";

interface Knock {
  /** The voter's ordinal. */
  voterId: number;
  outcome: DoorOutcome;
  support: number | null;
}

export interface TurfSurvey {
  summary: TurfSummary;
  buildings: Building<TurfResident>[];
  /** The results that stand, oldest first. */
  knocks: Knock[];
  /** The ordinals of those who now live beyond it. A result about one from an offline phone is still taken. */
  movedAway: number[];
}

const KNOCKS = `
  select assignment_id as "turfId", json_agg(json_build_object(
    'voterId', voter_ordinal, 'outcome', outcome, 'support', support) order by captured_at) as items
  from attempt where campaign_id = $1 and assignment_id = any ($2::uuid[]) and stands group by assignment_id`;

// A door that arrives from a phone shows that the turf was opened, even if that was offline.
const ASSIGNEES = `
  select assignment_id as "turfId", json_agg(json_build_object('id', member.id, 'displayName', display_name, 'hasOpened',
    exists (select from turf_holder holder where holder.campaign_id = $1 and turf_id = given.assignment_id
              and holder.member_id = member.id and opened_at is not null)
    or exists (select from attempt where attempt.campaign_id = $1 and attempt.member_id = member.id
              and attempt.assignment_id = given.assignment_id)) order by display_name) as items
  from assignee given join member on member.campaign_id = given.campaign_id and member.id = given.member_id
  where given.campaign_id = $1 and assignment_id = any ($2::uuid[]) group by assignment_id`;

type Assignees = Map<string, TurfSummary["assignees"]>;

async function readByTurf<Item>(
  { sql, campaignId }: CampaignScope,
  query: string,
  turfs: TurfHead[],
): Promise<Map<string, Item[]>> {
  const rows = await sql<{ turfId: string; items: Item[] }>(query, [
    campaignId,
    turfs.map(({ id }) => id),
  ]);
  return new Map(rows.map(({ turfId, items }) => [turfId, items]));
}

export function readAssignees(
  scope: CampaignScope,
  turfs: TurfHead[],
): Promise<Assignees> {
  return readByTurf(scope, ASSIGNEES, turfs);
}

export function summarizeTurf(
  { id, name, listId, scriptId, dispatchedAt }: TurfHead,
  progress: TurfProgress,
  assignees: Assignees,
): TurfSummary {
  const underWay = isComplete(progress) ? "complete" : "dispatched";
  return {
    id,
    name,
    listId,
    scriptId,
    status: dispatchedAt ? underWay : "draft",
    progress,
    assignees: assignees.get(id) ?? [],
  };
}

/** Where each turf stands now. Home, the admin's view, the canvass map and the assistant all start from this. */
export async function surveyTurfs(
  scope: CampaignScope,
  turfs: TurfRow[],
): Promise<TurfSurvey[]> {
  if (!turfs.length) return [];
  const allKnocks = await readByTurf<Knock>(scope, KNOCKS, turfs);
  const assignees = await readAssignees(scope, turfs);
  const everyone = await readResidents(
    scope,
    turfs.flatMap(({ voterOrdinals }) => voterOrdinals),
  );
  const residents = new Map(everyone.map((each) => [each.ordinal, each]));

  return turfs.map((row) => {
    const knocks = allKnocks.get(row.id) ?? [];
    const settled = new Set(
      knocks
        .filter(({ outcome }) => hasTrait(outcome, "closesDoor"))
        .map(({ voterId }) => voterId),
    );
    const given = row.voterOrdinals.flatMap(
      (ordinal) => residents.get(ordinal) ?? [],
    );
    const staying = stillInTurf(reachOf(row.polygon), given);
    // A door that this turf settled keeps its pin, so that its result still counts and can be corrected.
    const buildings = groupHouseholds(
      staying.filter(
        ({ ordinal, active, needsNoKnock }) =>
          !needsNoKnock || (active && settled.has(ordinal)),
      ),
    );
    const doors = buildings
      .flatMap(({ households }) => households)
      .map((household) => household.map(({ ordinal }) => ordinal));
    const summary = summarizeTurf(row, turfProgress(doors, knocks), assignees);
    const movedAway = difference(given, staying).map(({ ordinal }) => ordinal);
    return { summary, buildings, knocks, movedAway };
  });
}

export async function surveyTurf(
  scope: CampaignScope,
  turf: TurfRow,
): Promise<TurfSurvey> {
  return (await surveyTurfs(scope, [turf]))[0]!;
}
