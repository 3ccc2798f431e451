import type { CampaignScope } from "@field/db";
import { outcomesWith, traitSql } from "@field/validators/platform/outcomes";

import {
  CALL_BACK_TIER,
  HAS_PHONE,
  JOIN_VOTER,
  LANGUAGE,
  ORDER_COLUMNS,
  PRIORITY,
  replacing,
  SORT_VALUE,
  sqlList,
  TIER,
  VOTER_EXCLUSION,
} from "./entry-rules";

export interface EntryKey {
  assignmentId: string;
  ordinal: number;
  onFirstList: boolean;
}

/** What an assignment keeps a sum or a list of. */
export interface EntryFacts {
  assignmentId: string;
  timeZone: string;
  language: string;
  hasPhone: boolean;
}

const HERE = "assignment_id = a.id";
const IS_MISS = `${HERE} and ${traitSql("usesTry")}`;
const IS_CONTACT = traitSql("contact");
const FINISHING = `array[${sqlList(outcomesWith("finishes"))}]`;
// Other language finishes a voter only when it does not say which.
const IS_ENDING = `${HERE} and ${traitSql("finishes")} and language is null`;
const IS_CALL_BACK = `${HERE} and ${traitSql("callsBack")}`;
const latest = (column: string, filter: string): string =>
  `(array_agg(${column} order by captured_at desc, id) filter (where ${filter}))[1]`;

export const OWN_RESULTS = `
  select coalesce(bool_or(${HERE}), false) as attempted,
         coalesce(bool_or(${HERE} and ${IS_CONTACT}), false) as contacted,
         coalesce(bool_or(${IS_CONTACT}), false) as contacted_anywhere,
         (count(*) filter (where ${IS_MISS}))::int as misses,
         (${FINISHING})[
           min(array_position(${FINISHING}, outcome)) filter (where ${IS_ENDING})] as ended,
         max(captured_at) filter (where ${IS_ENDING}) as ended_at,
         bool_or(${traitSql("blocks")} and not block_lifted) as asked_for_no_calls,
         ${latest("language", "language is not null")} as language,
         max(captured_at) filter (where ${HERE} and language is not null) as language_heard_at,
         ${latest("support", "support is not null")} as stated,
         ${latest("call_back_at", IS_CALL_BACK)} as call_back_at,
         ${latest("member_id", IS_CALL_BACK)} as call_back_by,
         max(captured_at) filter (where ${IS_CALL_BACK}) as promised_at,
         coalesce(array_agg(phone_dialled) filter (where ${traitSql("dropsNumberForVoter")}), '{}') as wrong_numbers
  from attempt where campaign_id = $1 and voter_id = v.id and stands`;

// A miss logged at one instant for several people on the number is one dial.
const FIRST_GOOD_NUMBER = `
  select listed.phone, dials.*
  from unnest(array[v.phone] || v.spare_phones) with ordinality as listed (phone, position), lateral (
    select max(captured_at) as last_dial,
           max(captured_at) filter (where not ${HERE} or a.pass_started_at is null or captured_at > a.pass_started_at)
             + a.rest_hours * interval '1 hour' as rests_until,
           (count(distinct captured_at) filter (where ${IS_MISS}))::int as misses,
           bool_or(${traitSql("dropsNumberForAll")}) as disconnected
    from attempt where campaign_id = $1 and phone_dialled = listed.phone and stands) dials
  where listed.phone is not null and listed.phone <> all (own.wrong_numbers) and dials.disconnected is not true
  order by position limit 1`;

// A call-back is pending until the number is dialled again at or after its time.
const STATE = `
  select case when not coalesce(number.last_dial > own.promised_at and number.last_dial >= own.call_back_at, false)
           then own.call_back_at end as call_back_at,
         own.language is not null and ${LANGUAGE} <> 'en' as needs_speaker,
         greatest(own.misses, number.misses) as tries,
         (select true from do_not_call where campaign_id = $1 and phone = number.phone) as blocked,
         (select held_until from phone_hold where campaign_id = $1 and phone = number.phone) as held_until
  offset 0`;

// A call that only found out the language starts no rest, so that a speaker can follow it at once.
const DUE_AT = `coalesce(state.call_back_at,
  case when (state.needs_speaker and own.language_heard_at >= number.last_dial) is not true then number.rests_until end)`;

const DERIVED_COLUMNS = [
  "on_first_list",
  ...ORDER_COLUMNS,
  "phone",
  "time_zone",
  "language",
  "needs_speaker",
  "finished",
  "due_at",
  "wakes_at",
  "call_back_by",
  "tries",
  "scored",
  "attempted",
  "contacted",
  "has_phone",
];

const DERIVE = `
  insert into queue_entry (campaign_id, assignment_id, voter_ordinal, ${DERIVED_COLUMNS.join(", ")})
  select $1, a.id, key.ordinal, key.on_first_list,
    case when state.call_back_at is null then ${TIER} else ${CALL_BACK_TIER} end,
    case when state.call_back_at is null then ${SORT_VALUE} else 0 end,
    coalesce((extract(epoch from state.call_back_at) / 60)::int - (1 << 30), ${PRIORITY}),
    number.phone,
    coalesce(v.time_zone, 'UTC'),
    ${LANGUAGE},
    state.needs_speaker,
    coalesce(case when (own.promised_at > own.ended_at) is not true then own.ended end, ${VOTER_EXCLUSION}, case
      when own.asked_for_no_calls then 'do_not_call'
      when number.phone is null then 'bad_number'
      when state.blocked then 'do_not_call'
      when state.tries >= a.max_tries and state.call_back_at is null then 'out_of_tries' end),
    ${DUE_AT},
    nullif(greatest(${DUE_AT}, state.held_until, $2::timestamptz), $2),
    case when state.call_back_at is not null then own.call_back_by end,
    least(state.tries, 255), v.support_score is not null, own.attempted, own.contacted, ${HAS_PHONE} or own.attempted
  from unnest($3::uuid[], $4::int[], $5::boolean[]) as key (assignment_id, ordinal, on_first_list)
  cross join lateral (
    select id, queue_order, order_by, order_slot, order_version, rest_hours, max_tries, pass_started_at
    from phone_assignment where campaign_id = $1 and id = key.assignment_id offset 0) a
  ${JOIN_VOTER}
  cross join lateral (${OWN_RESULTS}) own
  left join lateral (${FIRST_GOOD_NUMBER}) number on true
  cross join lateral (${STATE}) state
  on conflict (campaign_id, assignment_id, voter_ordinal) do update
  set ${replacing(DERIVED_COLUMNS)}
  returning assignment_id as "assignmentId", time_zone as "timeZone", language, has_phone as "hasPhone"`;

/**
 * Works these entries out afresh from what is true now, so that no event needs rules of its own and an undo
 * needs no inverse. Lock entries that exist first, or two transactions can each miss the other's change.
 */
export async function deriveEntries(
  scope: CampaignScope,
  keys: EntryKey[],
): Promise<EntryFacts[]> {
  if (!keys.length) return [];
  return scope.prepared<EntryFacts>(DERIVE, [
    scope.campaignId,
    scope.now,
    keys.map(({ assignmentId }) => assignmentId),
    keys.map(({ ordinal }) => ordinal),
    keys.map(({ onFirstList }) => onFirstList),
  ]);
}
