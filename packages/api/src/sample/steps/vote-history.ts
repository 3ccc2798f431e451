import { ensureElections, namedElection, setBallots } from "../../voters";
import type { SampleStep } from "../sample-step";

const GENERALS = 4;

/** Each voter's votes fall in the latest generals. */
export const sampleVoteHistory: SampleStep = ({ transact, voters }) =>
  transact(async (scope) => {
    const lastYear = scope.now.getUTCFullYear() - 1;
    const generals = Array.from({ length: GENERALS }, (_, back) =>
      namedElection(`${lastYear - (lastYear % 2) - 2 * back}-11 general`)!,
    );
    const ids = await ensureElections(scope, generals, "history");
    for (const [back, id] of ids.entries())
      await setBallots(
        scope,
        id,
        voters
          .filter(({ voteHistoryCount }) => (voteHistoryCount ?? 0) > back)
          .map(({ ordinal }) => [ordinal, "accepted"]),
      );
  });
