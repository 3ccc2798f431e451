import type { CampaignScope } from "@field/db";

import { currentElection } from "../../elections/read-elections";
import { ensureElections } from "../../elections/save-elections";
import { writeBallots } from "../../elections/write-ballots";
import type { StatedBallot } from "../../elections/write-ballots";
import { readFlag } from "../cells/read-values";
import type { RowPlan } from "../rows/row-plan";
import { electionMarkReader, hasElections } from "./election-marks";
import { namedElection, unnamedElection } from "./named-election";

interface ListedRow {
  ordinal: number;
  cells: string[];
}

/** Saves the votes that rows of a voter or history file state, and returns the voters for whom they were news. */
export async function saveVotes(
  scope: CampaignScope,
  importId: string,
  plan: RowPlan,
  rows: ListedRow[],
): Promise<Set<number>> {
  const byElection = new Map<string, StatedBallot[]>();
  for (const [id, ballots] of [
    ...(await pastVotes(scope, plan, rows)),
    ...(await currentVotes(scope, plan, rows)),
  ])
    byElection.set(id, [...(byElection.get(id) ?? []), ...ballots]);
  return writeBallots(scope, byElection, importId);
}

async function pastVotes(
  scope: CampaignScope,
  plan: RowPlan,
  rows: ListedRow[],
): Promise<[string, StatedBallot[]][]> {
  if (!hasElections(plan)) return [];
  const marksOf = electionMarkReader(plan);
  const byKey: Record<string, StatedBallot[]> = {};
  for (const { ordinal, cells } of rows)
    for (const { election, counted } of marksOf(cells))
      if (counted) (byKey[election] ??= []).push([ordinal, "accepted"]);
  const dated = Object.entries(byKey).flatMap(([key, votes]) => {
    const named = namedElection(key);
    return named ? { named, votes } : [];
  });
  const ids = await ensureElections(
    scope,
    dated.map(({ named }) => named),
    "history",
  );
  return dated.map(({ votes }, at) => [ids[at]!, votes]);
}

/** "Already voted" speaks of the current election. */
async function currentVotes(
  scope: CampaignScope,
  plan: RowPlan,
  rows: ListedRow[],
): Promise<[string, StatedBallot[]][]> {
  if (!plan.choices.everyoneVoted && !plan.mapping.alreadyVoted) return [];
  const ballots = rows.flatMap(({ ordinal, cells }): StatedBallot[] => {
    const hasVoted = plan.choices.everyoneVoted
      ? true
      : readFlag(plan.cellOf(cells, "alreadyVoted"));
    return hasVoted === null
      ? []
      : [[ordinal, hasVoted ? "accepted" : "not_accepted"]];
  });
  if (ballots.length === 0) return [];
  const current =
    (await currentElection(scope)) ?? unnamedElection(plan.thisYear);
  const [id] = await ensureElections(scope, [current], "ballots");
  return [[id!, ballots]];
}
