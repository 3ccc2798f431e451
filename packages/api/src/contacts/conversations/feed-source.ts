import type { FeedFilters } from "@field/validators/contacts/conversations";

import type { IndexReader } from "../../map";
import { CALL_ID } from "../attempts/call-id";
import { feedPrecincts } from "./feed-precincts";
import { IN_FEED } from "./in-feed";

const CONDITIONS: Record<keyof FeedFilters, (value: string) => string> = {
  // As an inequality, the planner expects most rows to pass, and reads the index in order without sorting them all.
  status: (value) =>
    `case when f.done_at is null then 'done' else 'open' end <> ${value}`,
  reason: (value) =>
    `(${value} = any(a.quality_reasons) or a.outcome = ${value} or (a.quality and ${value} = 'quality'))`,
  callerId: (value) => `a.member_id = ${value}`,
  ownerId: (value) => `f.owner_id = ${value}`,
  assignmentId: (value) => `a.assignment_id = ${value}`,
  precinct: (value) => `a.voter_ordinal = any (${value})`,
  from: (value) => `a.captured_at >= ${value}`,
  until: (value) => `a.captured_at < ${value}`,
};

/** The FROM and WHERE of the filtered feed: attempt `a`, voter `v` and follow-up `f`. */
export interface FeedSource {
  source: string;
  params: unknown[];
}

async function feedVotersIn(
  reader: IndexReader,
  precinct: string,
): Promise<number[]> {
  return [...(await feedPrecincts(reader))]
    .filter(([, theirs]) => theirs === precinct)
    .map(([ordinal]) => ordinal);
}

/** Never call it inside a transaction. */
export async function feedSource(
  reader: IndexReader,
  { precinct, ...others }: FeedFilters,
): Promise<FeedSource> {
  const filters = {
    ...others,
    precinct:
      precinct === undefined ? undefined : await feedVotersIn(reader, precinct),
  };
  const given = (Object.keys(CONDITIONS) as (keyof FeedFilters)[]).filter(
    (name) => filters[name] !== undefined,
  );
  const conditions = given.map((name, place) =>
    CONDITIONS[name](`$${place + 2}`),
  );
  return {
    source: `
      from attempt a
      left join voter v on v.campaign_id = $1 and v.id = a.voter_id
      left join follow_up f on f.campaign_id = $1 and f.call_id = ${CALL_ID}
      where ${[IN_FEED, ...conditions].join(" and ")}`,
    params: [reader.member.campaignId, ...given.map((name) => filters[name])],
  };
}
