// SQL that both ways of writing a queue entry share. It reads `a` (the assignment), `v` (the voter, all null
// once deleted) and `own` (the voter's results).

import type { OrderField } from "@field/validators/phone/phone-options";

import { keptCellSql } from "../../voters";

/** Under the turnout order, the score from which someone who has not told us counts as a supporter. */
const SUPPORTER_SCORE = 60;

const SCORE_FALLING = "coalesce(100 - v.support_score, 101)";
const VOTES = "least(v.vote_history_count, 254)";
const UNKNOWN_VOTES = "when v.vote_history_count is null then 255";

const SUPPORTERS_FIRST = `case
  when own.stated >= 4 then 0 when own.stated = 3 then 1 when own.stated <= 2 then 2
  when v.support_score >= ${SUPPORTER_SCORE} then 0 when v.support_score is null then 1 else 2 end`;

/** The sort keys packed into one number, the weightiest in the highest bits. An unknown value comes last. */
export const PRIORITY = `(
    (case a.queue_order
      when 'support' then ${SCORE_FALLING}
      when 'persuasion' then coalesce(abs(v.support_score - 50), 101)
      else (${SUPPORTERS_FIRST}) * 256 + case ${UNKNOWN_VOTES} else ${VOTES} end end << 20)
  + (own.contacted_anywhere::int << 19)
  + (coalesce(case a.queue_order when 'persuasion' then abs(own.stated - 3) else 5 - own.stated end, 5) << 16)
  + (case when a.queue_order = 'turnout' then ${SCORE_FALLING} ${UNKNOWN_VOTES} else 254 - ${VOTES} end << 8)
  + least(own.misses, 255))`;

/** Each new order has two tiers ahead of all earlier ones, so entries that it has not reached yet wait behind those that it has. */
export const TIER = "(-2 * a.order_version - key.on_first_list::int)";

export const CALL_BACK_TIER = -(2 ** 30);

const BUILT_IN_NUMBERS = Object.entries({
  age: "-v.birth_year",
  supportScore: "v.support_score",
  voteHistoryCount: "v.vote_history_count",
} satisfies Record<OrderField, string>)
  .map(([field, value]) => `when '${field}' then ${value}`)
  .join(" ");

/** The voter's number in the column that the assignment is ordered by. An unknown one comes last. */
export const SORT_VALUE = `case when a.order_by is null then 0 else coalesce(
  case when a.order_slot is null then case a.order_by ->> 'field' ${BUILT_IN_NUMBERS} end else (
    select case when cell ~ '^-?[0-9]{1,30}([.][0-9]{1,30})?$' then cell::float8 end
    from kept_row, ${keptCellSql("a.order_slot")} as cell where campaign_id = $1 and ordinal = v.ordinal) end
  * case a.order_by ->> 'direction' when 'desc' then -1 else 1 end, 1e99) end`;

/** The columns that place an entry in the calling order, weightiest first. */
export const ORDER_COLUMNS = ["tier", "sort_value", "priority"];

export const baseLanguage = (tag: string): string =>
  `lower(split_part(${tag}, '-', 1))`;

/** What a caller heard counts for more than what the file says. */
export const LANGUAGE = baseLanguage(
  "coalesce(own.language, v.language, 'en')",
);

export const HAS_PHONE = "(coalesce(v.phone, v.spare_phones[1]) is not null)";

/** Why the voter's own record keeps them out of every queue; null where it does not. */
export const VOTER_EXCLUSION = `case
  when v.id is null then 'deleted'
  when v.departed is not null then v.departed
  when not v.active then 'inactive'
  when v.already_voted or v.says_voted then 'already_voted'
  when not ${HAS_PHONE} then 'no_phone' end`;

export const HAS_RESULTS =
  "exists (select from attempt where campaign_id = $1 and voter_id = v.id offset 0)";

/** Stands for `own` where the voter has none. */
export const NO_RESULTS =
  "select null::int as stated, false as contacted_anywhere, 0 as misses, null::text as language";

/** Joins `v` to `key`. `offset 0` keeps it a lookup by key, whatever the statistics suggest. */
export const JOIN_VOTER = `left join lateral (
  select id, ordinal, language, phone, spare_phones, time_zone, birth_year, support_score, vote_history_count,
    departed, active, already_voted, says_voted
  from voter where campaign_id = $1 and ordinal = key.ordinal offset 0) v on true`;

/** A list of the code's own constants, for `in (…)`. Never for a user's text. */
export function sqlList(constants: readonly string[]): string {
  return constants.map((constant) => `'${constant}'`).join(", ");
}

/** For `on conflict … do update set`. */
export function replacing(columns: string[]): string {
  return columns.map((column) => `${column} = excluded.${column}`).join(", ");
}
