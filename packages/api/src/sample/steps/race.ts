import { groupBy, sumBy } from "es-toolkit";

import { TOWN } from "@field/geo/sample-town/town-grid";
import { votesFor } from "@field/rules/map/vote-goal";
import { DAY_MS } from "@field/rules/platform/durations";
import type { BallotStatus } from "@field/validators/voters/ballot-options";

import { addResults, setGoal } from "../../map";
import { addElection, followCurrentElection, setBallots } from "../../voters";
import type { SampleStep } from "../sample-step";

const DAYS_LEFT = 28;
const SHARE_WANTED = 52;
const MAIL_BALLOTS: BallotStatus[] = [
  ...Array<BallotStatus>(10).fill("sent"),
  ...Array<BallotStatus>(7).fill("accepted"),
  "requested",
  "requested",
  "rejected",
];

/** An election four weeks off, with its first ballots, the last race's results, and a goal worked out from them. */
export const sampleRace: SampleStep = async ({
  services,
  transact,
  admin,
  random,
  voters,
  made,
}) => {
  const now = services.now();
  const { id } = await transact((scope) =>
    addElection(scope, {
      name: `${TOWN.name} mayoral election`,
      date: new Date(now.getTime() + DAYS_LEFT * DAY_MS)
        .toISOString()
        .slice(0, 10),
    }),
  );
  await followCurrentElection(transact);
  const regulars = voters.filter(
    ({ voteHistoryCount }) => voteHistoryCount === 4,
  );
  await transact((scope) =>
    setBallots(
      scope,
      id,
      regulars
        .filter(() => random.chance(0.3))
        .map(({ ordinal }) => [ordinal, random.pick(MAIL_BALLOTS)]),
    ),
  );

  const rows = Object.entries(
    groupBy(regulars, ({ precinct }) => precinct!),
  ).map(([precinct, voted]) => {
    const ours = Math.round(
      sumBy(voted, ({ supportScore }) => supportScore ?? 50) / 110,
    );
    return [precinct, ours, voted.length - ours].join();
  });
  await addResults({ services, member: admin }, made.precinctLayerId!, {
    name: `Mayor ${now.getUTCFullYear() - 4}.csv`,
    file: Buffer.from(["Precinct,Fable,Mockwell", ...rows].join("\n")),
  });
  const turnout = regulars.length;
  await transact((scope) =>
    setGoal(scope, {
      turnout,
      percent: SHARE_WANTED,
      votes: votesFor(turnout, SHARE_WANTED),
    }),
  );
};
