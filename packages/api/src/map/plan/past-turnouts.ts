import { sumBy } from "es-toolkit";

import type { PastTurnout } from "@field/validators/map/plan";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";

import { daysUntil, listElections, readBallotCodes } from "../../voters";
import { findContest, listContests } from "../results/stored-contests";
import { hasBit } from "../voter-index/columns/bitset";
import { areaLayers, countByArea } from "../voter-index/reading/area-layers";
import type { VoterIndex } from "../voter-index/voter-index";

const ACCEPTED = BALLOT_STATUSES.indexOf("accepted");
const MOST_ELECTIONS = 30;

async function votedIn(index: VoterIndex, electionId: string): Promise<number> {
  const blocks = await index.transact((scope) =>
    readBallotCodes(scope, electionId),
  );
  const active = index.voters.active.bits;
  let voted = 0;
  for (const { first, codes } of blocks)
    for (let at = 0; at < codes.length; at++)
      if (codes[at] === ACCEPTED && hasBit(active, first + at)) voted++;
  return voted;
}

/** The turnouts from which a goal can be worked out, latest first within each kind. */
export async function pastTurnouts(index: VoterIndex): Promise<PastTurnout[]> {
  const turnouts: PastTurnout[] = [];
  const past = (await index.transact(listElections)).filter(
    (one) => !one.current && daysUntil(one, index.services.now()) < 0,
  );
  for (const { id, name } of past.slice(0, MOST_ELECTIONS)) {
    const turnout = await votedIn(index, id);
    turnouts.push({ id, name, kind: "election", turnout });
  }

  const contests = await index.transact(listContests);
  for (const layer of areaLayers(index)) {
    const voters = countByArea(layer, index.voters.active.bits);
    for (const { id, name, layerId } of contests) {
      if (layerId !== layer.info.id) continue;
      const contest = await index.transact((scope) => findContest(scope, id));
      const turnout = sumBy(
        Object.entries(contest?.byArea ?? {}),
        ([areaId, { ballots }]) => (voters[areaId] ? ballots : 0),
      );
      turnouts.push({ id, name, kind: "contest", turnout });
    }
  }
  return turnouts.filter(({ turnout }) => turnout > 0);
}
