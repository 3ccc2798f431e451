import type { OfficeLevel } from "@field/validators/platform/enums";

import type { FieldSources } from "./layout";

/** What any file may call each field, whatever the case, spaces or underscores. No mailing column is here. */
export const COMMON_NAMES: FieldSources = {
  externalId:
    "externalId | voter id | state voter id | VANID | voter number | voter registration number | registration number | id",
  stateId: "stateId",
  countyId: "countyId",
  vendorId: "vendorId",
  suffix: "suffix",
  firstName: "firstName | first | fname | given name | name first",
  lastName: "lastName | last | lname | surname | family name | name last",
  fullName: "fullName | name | voter name",
  address:
    "address | home address | residential address | residence address | street address | address 1 | address line 1 | full address | house number + street number + house suffix + pre direction + street + street name + street type + post direction",
  unit: "unit | unit type + unit number + unit num | apt | apartment | apt number | apartment number | address 2 | address line 2",
  city: "residential city | residence city | home city | city | town",
  state: "residential state | residence state | home state | state",
  zip: "residential zip | residence zip | home zip | zip | zip5 | zip code | postal code",
  lat: "lat | latitude",
  lng: "lng | lon | long | longitude",
  dob: "dob | date of birth | birth date | birthday | born | birth year | year of birth | yob",
  age: "age",
  gender: "gender | sex",
  party: "party | party affiliation | political party | party code",
  phone:
    "preferred phone + phone + phone number + telephone + phone 1 + cell + cell phone + mobile + mobile phone + mobile number + home phone + landline + phone 2 + phone 3 + work phone",
  precinct: "precinct | precinct code | precinct name | pct",
  county: "county | county name | county code",
  supportScore: "supportScore | support | score | support level",
  voteHistoryCount: "voteHistoryCount | votes cast | times voted",
  alreadyVoted:
    "alreadyVoted | voted | has voted | ballot returned | voted early | early voted",
  status: "voter status | registration status | status",
  deceased: "deceased | is deceased",
  protected: "protected | confidential",
  electionList: "voter history",
  electionDate: "election date",
  electionType: "election type",
};

export const COMMON_DISTRICTS: Record<OfficeLevel, string> = {
  federal: "district | congressional district | CD",
  state:
    "district | state house district | house district | legislative district | HD | SD",
  local: "district | council district | county commission district | ward",
};
