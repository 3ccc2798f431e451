import type { CampaignScope } from "@field/db";
import { ofCampaign } from "@field/db";
import { voteGoal } from "@field/db/schema/map/plan";
import { goalArithmetic, votesFor } from "@field/rules/map/vote-goal";
import type { NewGoal } from "@field/validators/map/plan";

import { found, refuse } from "../../platform/errors";
import type { ElectionRow } from "../../voters";
import {
  currentElection,
  currentElectionStart,
  keepElection,
  listElections,
} from "../../voters";
import type { ContestRow } from "../results/stored-contests";
import { contestName, findContest } from "../results/stored-contests";

const NO_ELECTION = "00000000-0000-0000-0000-000000000000";

/** An election in the voters' history or, with `contest`, a race in a results file. */
export interface PastRace {
  id: string;
  name: string;
  contest?: ContestRow;
}

export interface StoredGoal {
  votes: number;
  turnout: number | null;
  percent: number | null;
  past?: PastRace;
}

async function findPastRace(
  scope: CampaignScope,
  elections: ElectionRow[],
  id: string,
): Promise<PastRace | undefined> {
  const election = elections.find((one) => one.id === id);
  if (election) return { id, name: election.name };
  const contest = await findContest(scope, id);
  return contest && { id, name: contestName(contest), contest };
}

/** The current election's. A goal that was set before there was any belongs to the first that follows it. */
export async function readStoredGoal(
  scope: CampaignScope,
): Promise<StoredGoal | undefined> {
  const goals = await scope.db
    .select()
    .from(voteGoal)
    .where(ofCampaign(scope, voteGoal));
  if (goals.length === 0) return undefined;
  const elections = await listElections(scope);
  const currentId = elections.find(({ current }) => current)?.id;
  let goal = goals.find(({ electionId }) => electionId === currentId);
  if (!goal) {
    const start = await currentElectionStart(scope);
    goal = goals.find(
      ({ electionId, setAt }) => electionId === NO_ELECTION && setAt >= start,
    );
  }
  if (!goal?.pastId) return goal;
  return { ...goal, past: await findPastRace(scope, elections, goal.pastId) };
}

export async function setGoal(
  scope: CampaignScope,
  { votes, turnout = null, percent = null, pastId = null }: NewGoal,
): Promise<void> {
  if (!turnout !== !percent)
    throw refuse("BAD_REQUEST", "Give both turnout and percent, or neither.");
  if (turnout && percent && votesFor(turnout, percent) !== votes)
    throw refuse("BAD_REQUEST", `votes: ${goalArithmetic(turnout, percent)}.`);
  if (pastId)
    found(
      await findPastRace(scope, await listElections(scope), pastId),
      "past election",
    );
  const electionId = (await currentElection(scope))?.id ?? NO_ELECTION;
  if (electionId !== NO_ELECTION) await keepElection(scope, electionId);
  const set = { votes, turnout, percent, pastId, setAt: scope.now };
  await scope.db
    .insert(voteGoal)
    .values({ ...set, campaignId: scope.campaignId, electionId })
    .onConflictDoUpdate({
      target: [voteGoal.campaignId, voteGoal.electionId],
      set,
    });
}
