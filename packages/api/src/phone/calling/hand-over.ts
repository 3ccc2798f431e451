import { uniqBy } from "es-toolkit";

import { VOTER_COLUMNS } from "@field/db";
import type { CampaignScope } from "@field/db";
import { isContact } from "@field/rules/contacts/is-contact";
import { callingHoursEnd } from "@field/rules/phone/calling-hours";
import { whyNext } from "@field/rules/phone/why-next";
import type {
  AdminCall,
  EarlierContact,
} from "@field/validators/phone/calling";
import { BALLOT_STATUSES } from "@field/validators/voters/ballot-options";
import type { KeptValue } from "@field/validators/voters/voters";

import { keptOnCards } from "../../contacts";
import { currentBallotCodeSql, toVoter } from "../../voters";
import type { VoterRow } from "../../voters";
import { CALLING_ORDER, isDue, isOnCall } from "../queue/calling-order";
import type { Lane } from "../queue/calling-order";
import type { Hold } from "./renew-holds";
import type { Seat } from "./take-seat";

interface Person extends Lane {
  onFirstList: boolean;
  number: string;
  timeZone: string;
  due: boolean;
  tries: number;
  callBackAt: Date | null;
  voter: VoterRow;
  ballotCode: number;
  kept?: KeptValue[];
  history: EarlierContact[] | null;
}

const RECENT_CONTACTS = 5;
/** More than any voter gets in a race. It keeps a claim small when someone has flooded one. */
const CONTACTS_READ = 100;

const HISTORY = `
  select json_agg(json_build_object(
    'id', id, 'channel', channel, 'outcome', outcome, 'support', support, 'quality', quality,
    'qualityReasons', quality_reasons, 'notes', notes, 'capturedAt', captured_at,
    'memberName', (select display_name from member where campaign_id = $1 and id = attempt.member_id))
    order by captured_at desc, id)
  from (select * from (select * from attempt where campaign_id = $1 and voter_id = v.id and stands offset 0) standing
        order by captured_at desc, id limit ${CONTACTS_READ}) attempt`;

const HAND_OVER = `
  with people as (
    select held.call_id, entry.* from unnest($5::text[], $6::uuid[]) as held (phone, call_id), lateral (
      select phone, ${CALLING_ORDER}, on_first_list, time_zone, language, needs_speaker, tries, due_at, call_back_by, finished
      from queue_entry
      where campaign_id = $1 and phone = held.phone and assignment_id = $2 offset 0) entry
    where ${isOnCall("held.phone", "$7")}),
  handed as (
    insert into handout (campaign_id, assignment_id, member_id, voter_ordinal, phone, call_id, script_version_id, handed_at)
    select $1, $2, $3, voter_ordinal, phone, call_id, $8, $4 from people
    on conflict (campaign_id, assignment_id, member_id, voter_ordinal, phone) do update
    set call_id = excluded.call_id, script_version_id = $8, handed_at = $4, skipped_until = null
    where handout.call_id <> excluded.call_id)
  select people.phone as number, time_zone as "timeZone", ${isDue("$4")} as due, tries,
         people.language, needs_speaker as "needsSpeaker", on_first_list as "onFirstList",
         case when call_back_by is not null then due_at end as "callBackAt",
         row_to_json(v) as voter, (${HISTORY}) as history,
         ${currentBallotCodeSql("people.voter_ordinal")} as "ballotCode"
  from people, lateral (
    select ${VOTER_COLUMNS} from voter where campaign_id = $1 and ordinal = people.voter_ordinal offset 0) v
  order by due desc, ${CALLING_ORDER}`;

/** Turns holds into calls, in calling order, and records who was shown. A hold with nobody left to call gives none. */
export async function handOver(
  scope: CampaignScope,
  seat: Seat,
  holds: Hold[],
  mayHaveBegun: (hold: Hold) => boolean,
): Promise<AdminCall[]> {
  if (!holds.length) return [];
  const people = await scope.prepared<Person>(HAND_OVER, [
    scope.campaignId,
    seat.assignment.id,
    seat.memberId,
    scope.now,
    holds.map(({ phone }) => phone),
    holds.map(({ callId }) => callId),
    seat.openZones,
    seat.assignment.scriptVersionId,
  ]);
  const keptOf = await keptOnCards(
    scope,
    [seat.assignment.scriptVersionId],
    people.map(({ voter }) => voter.ordinal),
  );
  for (const person of people) person.kept = keptOf(person.voter.ordinal);
  const holdOf = ({ number }: Person) =>
    holds.find(({ phone }) => phone === number)!;
  const isOffered = ({ language, needsSpeaker }: Person) =>
    seat.lanes.some(
      (lane) =>
        lane.language === language && lane.needsSpeaker === needsSpeaker,
    );
  const leads = people.filter(
    (person) =>
      person.due && (isOffered(person) || mayHaveBegun(holdOf(person))),
  );
  return uniqBy(leads, ({ number }) => number).map((lead) => {
    const others = people.filter(
      (person) => person !== lead && person.number === lead.number,
    );
    return toCall(seat, holdOf(lead), [lead, ...others], scope.now);
  });
}

function toCall(
  seat: Seat,
  hold: Hold,
  people: Person[],
  now: Date,
): AdminCall {
  const { voter, history, tries, callBackAt, timeZone, language, onFirstList } =
    people[0]!;
  return {
    id: hold.callId,
    phone: hold.phone,
    voters: people.map((person) => ({
      ...toVoter(person.voter, now),
      ballot: BALLOT_STATUSES[person.ballotCode],
      kept: person.kept,
      history: (person.history ?? []).filter(
        ({ quality }, position) => quality || position < RECENT_CONTACTS,
      ),
    })),
    timeZone,
    language,
    why: whyNext(seat.assignment.order, {
      supportScore: voter.supportScore,
      voteHistoryCount: voter.voteHistoryCount,
      statedSupport: history?.find(({ support }) => support)?.support ?? null,
      contactedBefore: !!history?.some(isContact),
      tries,
      onFirstList,
      isCallBack: callBackAt !== null,
    }),
    callBackAt: callBackAt?.toISOString() ?? null,
    heldUntil: hold.heldUntil.toISOString(),
    hoursEndAt:
      callingHoursEnd(
        seat.assignment.callingHours,
        timeZone,
        now,
      )?.toISOString() ?? null,
  };
}
