import { ballotsOfVoter } from "../voters/elections/read-ballots";
import type { TestCampaign } from "./test-campaign";
import { votersOf } from "./voters-of";

/** Each voter's ballots under their elections' names, in the order in which the voters were added. */
export async function ballotsOf(
  campaign: TestCampaign,
): Promise<Record<string, string>[]> {
  const ballots: Record<string, string>[] = [];
  for (const { ordinal } of await votersOf(campaign)) {
    const own = await campaign.transact((scope) =>
      ballotsOfVoter(scope, ordinal),
    );
    ballots.push(
      Object.fromEntries(own.map(({ name, status }) => [name, status])),
    );
  }
  return ballots;
}
