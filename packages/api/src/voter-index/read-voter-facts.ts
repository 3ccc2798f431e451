import type { CampaignScope } from "@field/db";
import type { Outcome } from "@field/validators/enums";

export interface AttemptFacts {
  outcome: Outcome;
  support: number | null;
  quality: boolean;
  answers: Record<string, string | string[]>;
  day: string;
  phone: string | null;
}

export interface VoterFacts {
  ordinal: number;
  firstName: string;
  lastName: string;
  birth: number | null;
  gender: string | null;
  party: string | null;
  address: string;
  unit: string | null;
  buildingKey: string;
  lat: number;
  lng: number;
  zipArea: string | null;
  precinct: string | null;
  district: string | null;
  /** The main number, then any spares. */
  phones: string[] | null;
  voteHistoryCount: number | null;
  supportScore: number | null;
  alreadyVoted: boolean;
  departed: boolean;
  /** Newest first. */
  attempts: AttemptFacts[] | null;
}

const FACTS = `
  select v.ordinal, v.first_name as "firstName", v.last_name as "lastName",
    coalesce(
      (date_part('year', v.dob) * 10000 + date_part('month', v.dob) * 100 + date_part('day', v.dob))::int,
      v.birth_year * 10000) as birth,
    v.gender, v.party, v.address, v.unit, v.building_key as "buildingKey", v.lat, v.lng,
    case when v.placement = 'zip' then coalesce(v.zip, 'Unknown') end as "zipArea",
    v.precinct, v.district, case when v.phone is not null then array_to_json(v.phone || v.spare_phones) end as phones,
    v.vote_history_count as "voteHistoryCount",
    v.support_score as "supportScore", v.already_voted as "alreadyVoted", v.departed is not null as departed,
    (select json_agg(
        json_build_object('outcome', a.outcome, 'support', a.support, 'quality', a.quality,
          'answers', a.answers, 'phone', a.phone_dialled,
          'day', (a.captured_at at time zone v.time_zone)::date)
        order by a.captured_at desc, a.synced_at desc, a.id)
      from attempt a where a.campaign_id = $1 and a.voter_id = v.id and a.stands) as attempts
  from voter v
  where v.campaign_id = $1 and v.active and v.ordinal between $2 and $3
    and ($4::int[] is null or v.ordinal = any($4))`;

/** The active voters among these ascending ordinals, each with their attempts as of the same instant. */
export async function readVoterFacts(
  scope: CampaignScope,
  ordinals: number[],
): Promise<Map<number, VoterFacts>> {
  const [first, last] = [ordinals[0]!, ordinals.at(-1)!];
  const unbroken = last - first + 1 === ordinals.length;
  const rows = await scope.sql<VoterFacts>(FACTS, [
    scope.campaignId,
    first,
    last,
    unbroken ? null : ordinals,
  ]);
  return new Map(rows.map((row) => [row.ordinal, row]));
}
