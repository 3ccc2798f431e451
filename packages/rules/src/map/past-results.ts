import { maxBy } from "es-toolkit/array/maxBy";

import type {
  Candidacy,
  Candidate,
  Contest,
} from "@field/validators/map/contests";

export interface PastResult {
  contest: Contest;
  candidate: Candidate;
}

export function candidacyOf({ contest, candidate }: PastResult): Candidacy {
  return { contestId: contest.id, candidate: candidate.name };
}

export function resultName({ contest, candidate }: PastResult): string {
  return `${candidate.name}, ${contest.name}`;
}

/** The same person if they ran, or else their party's candidate, or else the winner. */
export function likeliestIn(contest: Contest, like?: Candidate): PastResult {
  const { candidates } = contest;
  const allies = candidates.filter(
    ({ party }) => party && party === like?.party,
  );
  const candidate =
    candidates.find(({ name }) => name === like?.name) ??
    maxBy(allies.length > 0 ? allies : candidates, ({ votes }) => votes)!;
  return { contest, candidate };
}

function find(contests: Contest[], chosen?: Candidacy): PastResult | undefined {
  const contest = contests.find(({ id }) => id === chosen?.contestId);
  const candidate = contest?.candidates.find(
    ({ name }) => name === chosen?.candidate,
  );
  return contest && candidate && { contest, candidate };
}

/** What was chosen, if the layer has it. Otherwise the top of the latest ticket, against that office in another election. */
export function shownResults(
  contests: Contest[],
  chosen: { result?: Candidacy; earlier?: Candidacy },
): { result?: PastResult; earlier?: PastResult } {
  if (!contests[0]) return {};
  const result = find(contests, chosen.result) ?? likeliestIn(contests[0]);
  const others = contests.filter((contest) => contest !== result.contest);
  const against =
    others.find(({ office }) => office === result.contest.office) ?? others[0];
  return {
    result,
    earlier:
      find(others, chosen.earlier) ??
      (against && likeliestIn(against, result.candidate)),
  };
}
