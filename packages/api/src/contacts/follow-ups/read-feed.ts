import type { CampaignScope } from "@field/db";
import { naturalOrder } from "@field/rules/platform/natural-order";
import { languageName } from "@field/rules/platform/spoken-languages";
import { QUALITY_REASON_WORDS } from "@field/rules/platform/wording";
import type {
  FeedChoices,
  FeedCounts,
  FeedPerson,
  FollowUp,
  FollowUpList,
} from "@field/validators/contacts/follow-ups";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { refuse } from "../../platform/errors";
import { isBlocked } from "../do-not-call/is-blocked";
import { FEED } from "./feed-source";
import type { FeedSource } from "./feed-source";

const PAGE_SIZE = 30;
const LIST_SIZE = 1_000;
const DAYS_ALLOWED = 3;
const dueOn = (timeZone: string): string =>
  `coalesce(f.due_on, (a.captured_at at time zone ${timeZone})::date + ${DAYS_ALLOWED})`;

const nameOf = (memberId: string) =>
  `(select display_name from member where campaign_id = $1 and id = ${memberId})`;

const COLUMNS = `
  f.id, f.title, case when f.title <> '' then 'answer' when a.quality then 'quality' else 'outcome' end as source,
  a.captured_at as "capturedAt", a.channel, a.outcome, a.support, a.quality_reasons as reasons, a.notes, a.language,
  ${nameOf("a.member_id")} as "callerName", a.voter_id as "voterId", v.first_name as "firstName",
  v.last_name as "lastName", v.precinct, concat_ws(' ', v.address, v.unit) as address, coalesce(a.phone_dialled, v.phone) as phone,
  ${dueOn("v.time_zone")}::text as "dueOn",
  ${isBlocked("coalesce(a.phone_dialled, v.phone)", "a.voter_id")} as "isBlocked",
  f.owner_id as "ownerId", ${nameOf("f.owner_id")} as "ownerName", f.done_at is not null as done`;

function titleOf({
  source,
  title,
  outcome,
  reasons,
  language,
}: FollowUp): string {
  if (source === "answer") return title;
  if (source === "outcome")
    return (
      OUTCOME_WORDS[outcome] + (language ? `: ${languageName(language)}` : "")
    );
  return (
    reasons.map((reason) => QUALITY_REASON_WORDS[reason]).join(", ") ||
    "Quality conversation"
  );
}

export async function readFollowUps(
  { sql }: CampaignScope,
  source: string,
  params: unknown[],
): Promise<FollowUp[]> {
  const rows = await sql<FollowUp>(`select ${COLUMNS} ${source}`, params);
  return rows.map((row) => ({ ...row, title: titleOf(row) }));
}

/** Newest first. */
export async function feedPage(
  scope: CampaignScope,
  { source, params }: FeedSource,
  cursor?: string | null,
): Promise<{ conversations: FollowUp[]; nextCursor: string | null }> {
  const last = (column: string) =>
    `(select ${column} from follow_up where campaign_id = $1 and id = $${params.length + 1})`;
  const before = `and (f.captured_at, f.call_id, f.title) < (${["captured_at", "call_id", "title"].map(last).join()})`;
  const rows = await readFollowUps(
    scope,
    `${source} ${cursor ? before : ""} order by f.captured_at desc, f.call_id desc, f.title desc limit ${PAGE_SIZE + 1}`,
    cursor ? [...params, cursor] : params,
  );
  const page = rows.slice(0, PAGE_SIZE);
  return {
    conversations: page,
    nextCursor: rows.length > PAGE_SIZE ? page.at(-1)!.id : null,
  };
}

/** Open ones first, and of those the oldest. */
export async function listFollowUps(
  scope: CampaignScope,
  { source, params }: FeedSource,
  offset: number,
): Promise<FollowUpList> {
  const order =
    "order by f.done_at desc nulls first, f.captured_at, f.call_id, f.title";
  const rows = await readFollowUps(
    scope,
    `${FEED} and f.id = any (array(select f.id ${source} ${order} limit ${LIST_SIZE + 1} offset $${params.length + 1})) ${order}`,
    [...params, offset],
  );
  return {
    followUps: rows.slice(0, LIST_SIZE),
    nextOffset: rows.length > LIST_SIZE ? offset + LIST_SIZE : null,
  };
}

export async function feedCounts(
  { sql }: CampaignScope,
  { source, params }: FeedSource,
): Promise<FeedCounts> {
  const [counts] = await sql<FeedCounts>(
    `select count(*) - count(f.done_at) as open, count(f.done_at) as done ${source}`,
    params,
  );
  return counts!;
}

/** The ordinals of the active voters in the filtered feed, each once. */
export async function feedVoters(
  { sql }: CampaignScope,
  { source, params }: FeedSource,
): Promise<number[]> {
  const [row] = await sql<{ ordinals: number[] | null }>(
    `select array_agg(distinct a.voter_ordinal) as ordinals ${source} and v.active`,
    params,
  );
  if (!row?.ordinals)
    throw refuse("BAD_REQUEST", "No follow-up matches these filters.");
  return row.ordinals;
}

/** The people, precincts and titles that appear in the feed, removed members included. */
export async function feedChoices(
  { sql, campaignId }: CampaignScope,
  precincts: Iterable<string | null>,
): Promise<FeedChoices> {
  const peopleIn = async (column: string): Promise<FeedPerson[]> => {
    const people = await sql<FeedPerson>(
      `select id, display_name as name from member where campaign_id = $1 and id in (select distinct ${column} ${FEED})`,
      [campaignId],
    );
    return people.sort((a, b) => naturalOrder.compare(a.name, b.name));
  };
  const titled = await sql<{ title: string }>(
    `select distinct f.title ${FEED} and f.title <> ''`,
    [campaignId],
  );
  return {
    callers: await peopleIn("a.member_id"),
    owners: await peopleIn("f.owner_id"),
    precincts: [...new Set(precincts)]
      .filter((name) => name !== null)
      .sort(naturalOrder.compare),
    titles: titled.map(({ title }) => title).sort(naturalOrder.compare),
  };
}

/** The ordinals of the voters with an open follow-up that is due by that date. */
export async function votersDueFollowUp(
  { sql, campaignId }: CampaignScope,
  date: string,
): Promise<number[]> {
  // An older one is due in every time zone, so its voter is not looked up.
  const timeZone = `case when a.captured_at < $2::date - ${DAYS_ALLOWED} then 'UTC'
    else (select time_zone from voter where campaign_id = $1 and id = a.voter_id) end`;
  const [due] = await sql<{ ordinals: number[] }>(
    `select coalesce(json_agg(distinct a.voter_ordinal), '[]') as ordinals
     ${FEED} and f.done_at is null and ${dueOn(timeZone)} <= $2::date`,
    [campaignId, date],
  );
  return due!.ordinals;
}
