import type { Layout } from "./layout";

export const STATES_WITH_HEADERS: Layout[] = [
  {
    id: "nc",
    name: "North Carolina",
    signature: "ncid + res_street_address",
    fields: {
      externalId: "ncid",
      address: "res_street_address",
      city: "res_city_desc",
      state: "state_cd",
      gender: "gender_code",
      party: "party_cd",
      phone: "full_phone_number",
      precinct: "precinct_abbrv",
      county: "county_desc",
      status: "status_cd",
      protected: "confidential_ind",
    },
    districts: {
      federal: "cong_dist_abbrv",
      state: "nc_house_abbrv",
      local: "county_commiss_abbrv",
    },
    removedStatuses: ["R", "D"],
  },
  {
    id: "oh",
    name: "Ohio",
    signature: "SOS_VOTERID + RESIDENTIAL_ADDRESS1",
    fields: {
      externalId: "SOS_VOTERID",
      address: "RESIDENTIAL_ADDRESS1",
      unit: "RESIDENTIAL_SECONDARY_ADDR",
      precinct: "PRECINCT_CODE",
      county: "COUNTY_NUMBER",
    },
    districts: { state: "STATE_REPRESENTATIVE_DISTRICT" },
    parties: { "": "Unaffiliated", C: "Constitution", N: "Other", S: "Other" },
  },
  {
    id: "mi",
    name: "Michigan",
    signature: "VOTER_IDENTIFICATION_NUMBER + STREET_NAME",
    fields: {
      externalId: "VOTER_IDENTIFICATION_NUMBER",
      address:
        "STREET_NUMBER_PREFIX + STREET_NUMBER + STREET_NUMBER_SUFFIX + DIRECTION_PREFIX + STREET_NAME + STREET_TYPE + DIRECTION_SUFFIX",
      unit: "EXTENSION",
      county: "COUNTY_NAME + JURISDICTION_NAME + WARD",
      status: "VOTER_STATUS_TYPE_CODE",
    },
    districts: {
      federal: "US_CONGRESS_DISTRICT_CODE",
      state: "STATE_HOUSE_DISTRICT_CODE",
      local: "COUNTY_COMMISSIONER_DISTRICT_CODE",
    },
    removedStatuses: ["C", "R"],
  },
  {
    id: "wa",
    name: "Washington",
    signature: "StateVoterID + RegStName",
    fields: {
      address:
        "RegStNum + RegStFrac + RegStPreDirection + RegStName + RegStType + RegStPostDirection",
      unit: "RegUnitType + RegStUnitNum + RegUnitNum",
      city: "RegCity",
      state: "RegState",
      zip: "RegZipCode",
      status: "StatusCode",
    },
    dateOrder: "month_first",
  },
  {
    id: "co",
    name: "Colorado",
    signature: "VOTER_ID + ADDRESS_LIBRARY_ID",
    fields: {
      address:
        "HOUSE_NUM + HOUSE_SUFFIX + PRE_DIR + STREET_NAME + STREET_TYPE + POST_DIR + ADDRESS_NON_STD",
      zip: "RESIDENTIAL_ZIP_CODE",
      phone: "PHONE_NUM",
    },
    districts: { federal: "CONGRESSIONAL", state: "STATE_HOUSE" },
    parties: { UNI: "Other", APV: "Other" },
  },
  {
    id: "ga",
    name: "Georgia",
    signature: "Voter Registration Number + Residence Street Name",
    fields: {
      address:
        "Residence Street Number + Residence Pre Direction + Residence Street Name + Residence Street Type + Residence Post Direction",
      unit: "Residence Apt Unit Number",
      zip: "Residence Zipcode",
      precinct: "County Precinct",
    },
    idDigits: 8,
  },
  {
    id: "dc",
    name: "District of Columbia",
    signature: "RES_HOUSE + RES STREET",
    fields: {
      address: "RES_HOUSE + RES_FRAC + RES STREET",
      unit: "RES_APT",
      city: "RES_CITY",
      state: "RES_STATE",
      zip: "RES_ZIP",
    },
    districts: { federal: "WARD", state: "WARD" },
    notVoted: ["E", "N"],
  },
];
