import { sumBy } from "es-toolkit";

import { chipId } from "@field/rules/map/filter-chips";
import { shareOut } from "@field/rules/map/vote-goal";

import type { ValueColumn } from "../voter-index/columns/value-column";
import type { Cell } from "../voter-index/read-cells";
import type { AreaLayer } from "../voter-index/reading/area-layers";
import { areaLayers } from "../voter-index/reading/area-layers";
import type { Sources } from "../voter-index/reading/open-sources";
import type { VoterIndex } from "../voter-index/voter-index";
import type { PastRace, StoredGoal } from "./stored-goal";
import type { Amounts } from "./sum-by-area";
import { amountsOf, keptSumByArea } from "./sum-by-area";

/** A voter of unknown history counts as an average one. */
function byHistory({ voters }: VoterIndex): Amounts {
  const known = [...voters.voteHistoryCount.inUse()];
  const mean =
    sumBy(known, ([votes, count]) => votes * count) /
    sumBy(known, ([, count]) => count);
  return amountsOf(voters.voteHistoryCount, (votes) => votes ?? (mean || 0));
}

/** A contest's ballots are spread over each area's voters, so that they carry over to any other layer. */
function byPastRace(
  { index, columns }: Sources,
  { id, contest }: PastRace,
): Amounts | undefined {
  if (!contest) {
    const ballots: ValueColumn<Cell> = columns.get(chipId("ballots", id))!;
    return amountsOf(ballots, (status) => Number(status === "accepted"));
  }
  const layer = areaLayers(index).find(
    ({ info }) => info.id === contest.layerId,
  );
  const sizes = layer?.column.inUse();
  return (
    layer &&
    amountsOf(layer.column, (area) => {
      const voters = area !== null && sizes!.get(area);
      const result = contest.byArea[layer.idStart + area];
      return voters && result ? result.ballots / voters : 0;
    })
  );
}

/** Each area's part of the goal, by expected turnout. The parts add up to the goal, less that of voters in no area. */
export function shareGoal(
  sources: Sources,
  { column }: AreaLayer,
  areaCodes: (number | undefined)[],
  { votes, past }: StoredGoal,
): number[] {
  const { index } = sources;
  let turnouts: Float64Array = new Float64Array(1);
  for (const expected of [
    past && byPastRace(sources, past),
    byHistory(index),
    amountsOf(column, () => 1),
  ]) {
    if (!expected) continue;
    turnouts = keptSumByArea(column, expected, index.voters.active.bits);
    if (turnouts.some(Boolean)) break;
  }
  return shareOut(votes, [
    ...areaCodes.map((code) => (code ? turnouts[code]! : 0)),
    turnouts[0]!,
  ]).slice(0, -1);
}
