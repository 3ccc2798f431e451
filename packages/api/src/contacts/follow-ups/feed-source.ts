import { partition } from "es-toolkit";

import type { FeedFilters } from "@field/validators/contacts/follow-ups";

import { hasBit, openIndex } from "../../map";
import type { IndexReader } from "../../map";

/** Follow-ups `f` with attempt `a` and voter `v`. The joins are outer, so that a query which reads neither skips them. */
export const FEED = `
  from follow_up f
  left join attempt a on a.campaign_id = $1 and a.id = f.attempt_id
  left join voter v on v.campaign_id = $1 and v.id = a.voter_id
  where f.campaign_id = $1 and f.attempt_id is not null`;

const CONDITIONS: Record<keyof FeedFilters, (value: string) => string> = {
  // As an inequality, the planner expects most rows to pass, and reads the index in order without sorting them all.
  status: (value) =>
    `case when f.done_at is null then 'done' else 'open' end <> ${value}`,
  reason: (value) =>
    `f.title = '' and (${value} = any(a.quality_reasons) or a.outcome = ${value} or (a.quality and ${value} = 'quality'))`,
  title: (value) => `f.title = ${value}`,
  callerId: (value) => `a.member_id = ${value}`,
  ownerId: (value) => `f.owner_id = ${value}`,
  assignmentId: (value) => `a.assignment_id = ${value}`,
  precinct: (value) => `a.voter_ordinal = any (${value})`,
  from: (value) => `f.captured_at >= ${value}`,
  until: (value) => `f.captured_at < ${value}`,
};

/** The FROM and WHERE of the filtered feed. */
export interface FeedSource {
  source: string;
  params: unknown[];
}

/** The precinct of each voter in the feed, by ordinal. Looking thousands up in the database would be slow. */
export async function feedPrecincts(
  reader: IndexReader,
): Promise<Map<number, string | null>> {
  const index = await openIndex(reader.services, reader.member.campaignId);
  return index.transact(async ({ sql, campaignId }) => {
    const [feed] = await sql<{ ordinals: number[] }>(
      `select coalesce(json_agg(a.voter_ordinal), '[]') as ordinals ${FEED}`,
      [campaignId],
    );
    const { active, precinct } = index.voters;
    const inactive = await sql<{ ordinal: number; precinct: string | null }>(
      "select ordinal, precinct from voter where campaign_id = $1 and ordinal = any ($2)",
      [campaignId, feed!.ordinals.filter((each) => !hasBit(active.bits, each))],
    );
    return new Map([
      ...feed!.ordinals.map((each) => [each, precinct.get(each)] as const),
      ...inactive.map((each) => [each.ordinal, each.precinct] as const),
    ]);
  });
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
  const condition = (name: keyof FeedFilters) =>
    CONDITIONS[name](`$${given.indexOf(name) + 2}`);
  const [whys, limits] = partition(
    given,
    (name) => name === "reason" || name === "title",
  );
  const anyWhy = `(${whys.map(condition).join(" or ") || "true"})`;
  return {
    source: [FEED, anyWhy, ...limits.map(condition)].join(" and "),
    params: [reader.member.campaignId, ...given.map((name) => filters[name])],
  };
}
