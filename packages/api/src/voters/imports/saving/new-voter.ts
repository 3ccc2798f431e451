import type { Location } from "../../streets/locate";
import { shownId } from "../rows/person";
import type { Person, Voter } from "../rows/person";

export type VoterKeys = Pick<Voter, "campaignId" | "id" | "ordinal">;

export function newVoter(
  person: Person,
  location: Location,
  keys: VoterKeys,
): Voter {
  const { ids, plain, home, birth, phones } = person;
  // Written out, because spreading objects this wide costs more than the rest of the row.
  return {
    campaignId: keys.campaignId,
    id: keys.id,
    ordinal: keys.ordinal,
    externalId: shownId(ids),
    stateId: ids.stateId,
    countyId: ids.countyId,
    vanId: ids.vanId,
    vendorId: ids.vendorId,
    otherId: ids.otherId,
    idKind: person.idKind,
    matchKey: person.matchKey,
    firstName: person.firstName,
    lastName: person.lastName,
    suffix: plain.suffix,
    dob: birth?.dob ?? null,
    birthYear: birth?.birthYear ?? null,
    isYearFromAge: birth?.fromAge ?? false,
    gender: plain.gender,
    party: plain.party,
    language: plain.language,
    address: home.address,
    unit: home.unit,
    city: home.city,
    state: home.state,
    zip: location.zip,
    buildingKey: location.buildingKey,
    lat: location.lat,
    lng: location.lng,
    placement: location.placement,
    timeZone: location.timeZone,
    precinct: plain.precinct,
    isPrecinctFromMap: false,
    district: plain.district,
    phone: phones[0] ?? null,
    sparePhones: phones.slice(1),
    voteHistoryCount:
      plain.voteHistoryCount ?? (person.hasBlankHistory ? 0 : null),
    votedIn: null,
    supportScore: plain.supportScore,
    alreadyVoted: false,
    active: true,
    missingFrom: null,
    departed: null,
    saysVoted: false,
    correctedFields: [],
  };
}
