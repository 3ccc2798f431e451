import { dailyPace, SUPPORTER_LEVELS } from "@field/rules/map/vote-goal";
import type { Goal } from "@field/validators/map/plan";

import { currentElection, daysUntil } from "../../voters";
import type { Bitset } from "../voter-index/columns/bitset";
import { countBits, countBoth } from "../voter-index/columns/bitset";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { openIndex } from "../voter-index/open-index";
import type { VoterIndex } from "../voter-index/voter-index";
import { readStoredGoal } from "./stored-goal";

export function supportersOf({ contacts }: VoterIndex): Bitset {
  return contacts.statedSupport.oneOf(SUPPORTER_LEVELS);
}

/** The current election's goal, and how far along the campaign is. Never call it inside a transaction. */
export async function readGoal({
  services,
  member,
}: IndexReader): Promise<Goal> {
  const index = await openIndex(services, member.campaignId);
  const { goal, election } = await index.transact(
    async (scope) => ({
      goal: await readStoredGoal(scope),
      election: await currentElection(scope),
    }),
    { readOnly: true },
  );
  const supporters = countBits(supportersOf(index));
  const days = election?.isDateExact ? daysUntil(election, services.now()) : -1;
  return {
    votes: goal?.votes ?? null,
    turnout: goal?.turnout ?? null,
    percent: goal?.percent ?? null,
    past: goal?.past ? { id: goal.past.id, name: goal.past.name } : null,
    election: election ?? null,
    supporters,
    supportersVoted: countBoth(
      supportersOf(index),
      index.voters.alreadyVoted.bits,
    ),
    daysLeft: days < 0 ? null : days,
    dailyPace:
      goal && days >= 0 ? dailyPace(goal.votes - supporters, days) : null,
  };
}
