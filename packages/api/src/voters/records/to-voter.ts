import type { voter } from "@field/db/schema/voters/voters";
import { ageOf } from "@field/rules/voters/age";
import type { Voter } from "@field/validators/voters/voters";

export type VoterRow = typeof voter.$inferSelect;

/** A voter as the API shows them. */
export function toVoter(row: VoterRow, now: Date): Voter {
  return {
    id: row.id,
    campaignId: row.campaignId,
    externalId: row.externalId,
    firstName: row.firstName,
    lastName: row.lastName,
    dob: row.dob,
    age: ageOf(row, now),
    gender: row.gender,
    party: row.party,
    address: row.address,
    unit: row.unit,
    city: row.city,
    state: row.state,
    zip: row.zip,
    lat: row.lat,
    lng: row.lng,
    placement: row.placement,
    precinct: row.precinct,
    district: row.district,
    phone: row.phone,
    voteHistoryCount: row.voteHistoryCount,
    supportScore: row.supportScore,
    active: row.active,
  };
}
