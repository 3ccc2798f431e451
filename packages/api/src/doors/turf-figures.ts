import { inArray } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { turf } from "@field/db/schema/doors/turfs";
import type { TurfStatus } from "@field/validators/doors/turf-options";
import type { TurfProgress } from "@field/validators/doors/turfs";
import type { DoorOutcome } from "@field/validators/platform/outcomes";

import type { Membership } from "../platform/identify";
import type { TurfHead } from "./find-turfs";
import { dispatchedTo, findTurfs, turfHeads } from "./find-turfs";
import { surveyTurfs } from "./survey-turfs";

/** Counts alone: nothing here names a voter. */
export interface TurfFigures extends TurfProgress {
  id: string;
  name: string;
  status: TurfStatus;
  volunteers: number;
  /** Volunteers who have not opened it. */
  unopened: number;
  outcomes: Partial<Record<DoorOutcome, number>>;
  /** Voters by the level, 1 to 5, that they last stated at this turf's doors. */
  support: Partial<Record<number, number>>;
}

function tally<Key extends string | number>(
  keys: Iterable<Key>,
): Partial<Record<Key, number>> {
  const counts: Partial<Record<Key, number>> = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** Every turf for an admin, and a member's own for anyone else. */
export function visibleTurfs(
  scope: CampaignScope,
  member: Membership,
): Promise<TurfHead[]> {
  return member.role === "admin"
    ? turfHeads(scope)
    : dispatchedTo(scope, member.id);
}

/** For the turfs that the member may see. `choose` narrows them before their voters are read. */
export async function turfFigures(
  scope: CampaignScope,
  member: Membership,
  choose = (turfs: TurfHead[]): TurfHead[] => turfs,
): Promise<TurfFigures[]> {
  const ids = choose(await visibleTurfs(scope, member)).map(({ id }) => id);
  const turfs = await findTurfs(scope, inArray(turf.id, ids));
  turfs.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return (await surveyTurfs(scope, turfs)).map(({ summary, knocks }) => {
    const { id, name, status, progress, assignees } = summary;
    const stated = new Map<number, number>();
    for (const { voterId, support } of knocks)
      if (support) stated.set(voterId, support);
    return {
      id,
      name,
      status,
      ...progress,
      volunteers: assignees.length,
      unopened: assignees.filter(({ hasOpened }) => !hasOpened).length,
      outcomes: tally(knocks.map(({ outcome }) => outcome)),
      support: tally(stated.values()),
    };
  });
}
