import type { Outcome } from "@field/validators/platform/outcomes";
import { hasTrait } from "@field/validators/platform/outcomes";

import { MINUTE_MS } from "../platform/durations";

export const SUSPECT = {
  /** This many numbers, buildings or signatures within `rushMinutes`. */
  rushStops: 25,
  rushMinutes: 2,
  removalHouseholds: 20,
  removalShare: 0.9,
  inviteDraws: 100,
  drawsPerResult: 5,
} as const;

export interface Logged {
  capturedAt: Date;
  /** What takes time to reach. A locked building's many doors are honestly logged with one tap. */
  stop: string;
  household: string;
  /** Null for a signature. */
  outcome: Outcome | null;
  /** An answer marked the voter as having voted, which takes them out of every queue. */
  saysVoted?: boolean | null;
}

export interface Suspicion {
  since: Date;
  count: number;
}

/** The stops made faster than a person can work. `logged` is newest first. */
export function findRush(logged: Logged[]): Suspicion | undefined {
  const stops = earliestOfEach(logged, "stop");
  const rushed = new Set<Logged>();
  stops.forEach((last, position) => {
    const run = stops.slice(position, position + SUSPECT.rushStops);
    const tookMs = last.capturedAt.getTime() - run.at(-1)!.capturedAt.getTime();
    if (
      run.length === SUSPECT.rushStops &&
      tookMs <= SUSPECT.rushMinutes * MINUTE_MS
    )
      for (const stop of run) rushed.add(stop);
  });
  const first = [...rushed].at(-1);
  return first && { since: first.capturedAt, count: rushed.size };
}

/** The latest stretch in which nearly every household was removed, and how many were. `logged` is newest first. */
export function findRemovals(logged: Logged[]): Suspicion | undefined {
  const households = earliestOfEach(logged, "household");
  let found: Suspicion | undefined;
  let [count, bestLead] = [0, 0];
  for (const [position, result] of households.entries()) {
    const { outcome, saysVoted, capturedAt } = result;
    if (!saysVoted && !hasTrait(outcome, "suspectInBulk")) continue;
    const seen = position + 1;
    // Where removals lead by the most is where they began. Going further back would take in honest work.
    const lead = 2 * ++count - seen;
    if (
      count < SUSPECT.removalHouseholds ||
      count < seen * SUSPECT.removalShare ||
      lead <= bestLead
    )
      continue;
    [found, bestLead] = [{ since: capturedAt, count }, lead];
  }
  return found;
}

function earliestOfEach(logged: Logged[], key: "stop" | "household"): Logged[] {
  const earliest = new Map(logged.map((each) => [each[key], each]));
  return logged.filter((each) => earliest.get(each[key]) === each);
}
