import type { CampaignScope } from "@field/db";
import type { Outcome } from "@field/validators/platform/outcomes";

import type { Choices, SurveyQuestion } from "./read-questions";
import { offeredChoices } from "./read-questions";

export interface AttemptFacts {
  ordinal: number;
  outcome: Outcome;
  support: number | null;
  quality: boolean;
  choices: Choices;
  day: string;
  phone: string | null;
}

/** Some voters, as a list for each fact. That is parsed and stored several times faster than a row for each voter. */
export interface VoterFacts {
  ordinal: number[];
  firstName: string[];
  lastName: string[];
  birth: (number | null)[];
  gender: (string | null)[];
  party: (string | null)[];
  address: string[];
  unit: (string | null)[];
  buildingKey: string[];
  lat: number[];
  lng: number[];
  zipArea: (string | null)[];
  precinct: (string | null)[];
  district: (string | null)[];
  /** The digits of the main number. */
  phone: (number | null)[];
  voteHistoryCount: (number | null)[];
  supportScore: (number | null)[];
  alreadyVoted: boolean[];
  departed: boolean[];
  saysVoted: boolean[];
  /** Null where there are none. */
  sparePhones: (string[] | null)[];
  /** By ordinal, newest first. */
  attempts: Map<number, AttemptFacts[]>;
}

type Lists = Omit<VoterFacts, "attempts">;

const SOURCES: Record<keyof Lists, string> = {
  ordinal: "ordinal",
  firstName: "first_name",
  lastName: "last_name",
  birth: `coalesce(
    (date_part('year', dob) * 10000 + date_part('month', dob) * 100 + date_part('day', dob))::int, birth_year * 10000)`,
  gender: "gender",
  party: "party",
  address: "address",
  unit: "unit",
  buildingKey: "building_key",
  lat: "lat",
  lng: "lng",
  zipArea: "case when placement = 'zip' then coalesce(zip, 'Unknown') end",
  precinct: "precinct",
  district: "district",
  phone: "phone::bigint",
  voteHistoryCount: "vote_history_count",
  supportScore: "support_score",
  alreadyVoted: "already_voted",
  departed: "departed is not null",
  saysVoted: "says_voted",
  sparePhones: "case when cardinality(spare_phones) > 0 then spare_phones end",
};

const ASKED_FOR = `v.campaign_id = $1 and v.active and v.ordinal between $2 and $3
  and ($4::int[] is null or v.ordinal = any($4))`;

const ATTEMPTS = `
  select json_agg(
    json_build_object('ordinal', v.ordinal, 'outcome', a.outcome, 'support', a.support, 'quality', a.quality,
      'choices', ${offeredChoices("a.answers", "$5::jsonb")},
      'phone', a.phone_dialled, 'day', (a.captured_at at time zone v.time_zone)::date)
    order by a.captured_at desc, a.synced_at desc, a.id)
  from voter v, lateral (
    select id, outcome, support, quality, answers, phone_dialled, captured_at, synced_at
    from attempt where campaign_id = $1 and voter_id = v.id and stands offset 0) a
  where ${ASKED_FOR}`;

export const FACTS = `
  select ${Object.entries(SOURCES)
    .map(([name, source]) => `coalesce(json_agg(${source}), '[]') as "${name}"`)
    .join(", ")},
    coalesce((${ATTEMPTS}), '[]') as attempts
  from voter v where ${ASKED_FOR}`;

/** The active voters among these ascending ordinals, with their attempts as of the same instant. */
export async function readVoterFacts(
  scope: CampaignScope,
  ordinals: number[],
  questions: SurveyQuestion[],
): Promise<VoterFacts> {
  const [first, last] = [ordinals[0]!, ordinals.at(-1)!];
  const unbroken = last - first + 1 === ordinals.length;
  const [row] = await scope.sql<Lists & { attempts: AttemptFacts[] }>(FACTS, [
    scope.campaignId,
    first,
    last,
    unbroken ? null : ordinals,
    JSON.stringify(questions),
  ]);
  const attempts = new Map<number, AttemptFacts[]>();
  for (const attempt of row!.attempts) {
    if (!attempts.has(attempt.ordinal)) attempts.set(attempt.ordinal, []);
    attempts.get(attempt.ordinal)!.push(attempt);
  }
  return { ...row!, attempts };
}
