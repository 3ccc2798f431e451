import { groupBy, sumBy } from "es-toolkit";

import { isCallingTime } from "@field/rules/phone/calling-hours";
import type { StandingCount, Standings } from "@field/validators/phone/banks";
import { STANDING_REASONS } from "@field/validators/phone/phone-options";
import type { StandingReason } from "@field/validators/phone/phone-options";

import type { Chore } from "../../platform/jobs/job";
import { inMemory } from "../../platform/memory/in-memory";
import { keepWarm } from "../../platform/memory/keep-warm";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { activeCallers } from "../banks/active-callers";
import { largeOpenAssignments, loadAssignment } from "../banks/load-assignment";
import { queueProgress } from "../queue/queue-progress";
import { EntryStates } from "./entry-states";
import type { EntryState } from "./entry-states";

interface HeldEntry {
  ordinal: number;
  isHere: boolean;
}

const HELD_ENTRIES = `
  select entry.voter_ordinal as ordinal, hold.assignment_id = $2 as "isHere" from phone_hold hold, lateral (
    select voter_ordinal from queue_entry
    where campaign_id = $1 and assignment_id = $2 and phone = hold.phone offset 0) entry
  where hold.campaign_id = $1 and held_until > $3`;

/** What time and holds add to an entry's state. */
const WAITS = ["none", "not_due", "held_here", "held_elsewhere"] as const;

interface StateCount {
  state: EntryState;
  wait: (typeof WAITS)[number];
  count: number;
}

export const queues = inMemory(
  "standings",
  (services, campaignId, id) =>
    new EntryStates(transactIn(services, campaignId), id),
);

export const warmStandingsChore: Chore = keepWarm(
  "standings",
  queues,
  ["admin"],
  { partsOf: largeOpenAssignments },
);

function reasonFor(
  { finished, isCallBack, needsSpeaker, tried }: EntryState,
  wait: (typeof WAITS)[number],
  isOpenHours: boolean,
): StandingReason {
  if (finished) return finished;
  if (wait === "not_due")
    return isCallBack ? "call_back_later" : "recently_dialled";
  if (wait !== "none") return wait;
  if (needsSpeaker) return "needs_speaker";
  if (!isOpenHours) return "outside_hours";
  if (isCallBack) return "call_back_due";
  return tried ? "retry" : "first_try";
}

/** The number of entries in each state with each wait. */
function countStates(
  { states, stateOf, dueAt }: EntryStates,
  held: HeldEntry[],
  now: number,
): StateCount[] {
  const waitOf = new Uint8Array(stateOf.length);
  for (const { ordinal, isHere } of held)
    waitOf[ordinal] = WAITS.indexOf(isHere ? "held_here" : "held_elsewhere");
  const counts = new Int32Array(states.length * WAITS.length);
  for (let ordinal = 0; ordinal < stateOf.length; ordinal++) {
    const wait = waitOf[ordinal]! || +(dueAt[ordinal]! > now);
    counts[stateOf[ordinal]! * WAITS.length + wait]!++;
  }
  return states.flatMap((state, code) =>
    WAITS.flatMap((wait, at) => {
      const count = counts[code * WAITS.length + at]!;
      return state && count ? { state, wait, count } : [];
    }),
  );
}

function groupOf(
  counts: Map<StandingReason, number>,
  members: readonly StandingReason[],
): StandingCount {
  const reasons = members
    .map((reason) => ({ reason, count: counts.get(reason) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count || a.reason.localeCompare(b.reason));
  return { count: sum(reasons), reasons };
}

function byLanguage(counted: StateCount[]): Standings["languages"] {
  const waiting = counted.filter(
    ({ state, wait }) =>
      !state.finished && state.language !== "en" && wait !== "held_here",
  );
  return Object.entries(groupBy(waiting, ({ state }) => state.language))
    .map(([language, counts]) => ({
      language,
      waiting: sum(counts),
      needSpeaker: sum(counts.filter(({ state }) => state.needsSpeaker)),
    }))
    .sort(
      (a, b) => b.waiting - a.waiting || a.language.localeCompare(b.language),
    );
}

function sum(counts: { count: number }[]): number {
  return sumBy(counts, ({ count }) => count);
}

/** Where every voter of the assignment stands now. Each has one reason, so the groups always add up. */
export async function countStandings(
  services: Services,
  campaignId: string,
  id: string,
): Promise<Standings> {
  const transact = transactIn(services, campaignId);
  const assignment = await transact((scope) => loadAssignment(scope, id));
  const queue = await queues.open(services, campaignId, id);
  return transact(async (scope) => {
    const { sql, now } = scope;
    const held = await sql<HeldEntry>(HELD_ENTRIES, [campaignId, id, now]);
    const counted = countStates(queue, held, now.getTime());
    const byReason = new Map<StandingReason, number>();
    for (const { state, wait, count } of counted) {
      const isOpenHours = isCallingTime(
        assignment.callingHours,
        state.timeZone,
        now,
      );
      const reason = reasonFor(state, wait, isOpenHours);
      byReason.set(reason, (byReason.get(reason) ?? 0) + count);
    }
    return {
      ...(await queueProgress(scope, assignment)),
      voters: sum(counted),
      languages: byLanguage(counted),
      status: assignment.status,
      groups: Object.fromEntries(
        Object.entries(STANDING_REASONS).map(([group, members]) => [
          group,
          groupOf(byReason, members),
        ]),
      ) as Standings["groups"],
      callers: await activeCallers(scope, assignment),
      hasScores: counted.some(({ state }) => state.scored),
    };
  });
}
