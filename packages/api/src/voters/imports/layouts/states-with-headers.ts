import type { Layout } from "./layout";

export const STATES_WITH_HEADERS: Layout[] = [
  {
    id: "nc",
    name: "North Carolina",
    signature: "ncid + res_street_address",
    fields: { countyId: "voter_reg_num", status: "status_cd" },
    districts: { state: "nc_house_abbrv" },
    removedStatuses: ["R", "D"],
  },
  {
    id: "oh",
    name: "Ohio",
    signature: "SOS_VOTERID + RESIDENTIAL_ADDRESS1",
    fields: { countyId: "COUNTY_ID" },
    parties: { "": "Unaffiliated", C: "Constitution", N: "Other", S: "Other" },
  },
  {
    id: "mi",
    name: "Michigan",
    signature: "VOTER_IDENTIFICATION_NUMBER + STREET_NAME",
    fields: {
      stateId: "VOTER_IDENTIFICATION_NUMBER",
      unit: "EXTENSION",
      county: "COUNTY_NAME + JURISDICTION_NAME + WARD",
    },
    removedStatuses: ["C", "R"],
  },
  {
    id: "wa",
    name: "Washington",
    signature: "StateVoterID + RegStName",
    fields: {},
    dateOrder: "month_first",
  },
  {
    id: "co",
    name: "Colorado",
    signature: "VOTER_ID + ADDRESS_LIBRARY_ID",
    fields: {
      stateId: "VOTER_ID",
      address:
        "HOUSE_NUM + HOUSE_SUFFIX + PRE_DIR + STREET_NAME + STREET_TYPE + POST_DIR + ADDRESS_NON_STD",
    },
    parties: { UNI: "Other", APV: "Other" },
  },
  {
    id: "ga",
    name: "Georgia",
    signature: "Voter Registration Number + Residence Street Name",
    fields: {},
    idDigits: 8,
  },
  {
    id: "wi",
    name: "Wisconsin",
    signature: "Voter Reg Number + Voter Status + Voter Status Reason",
    fields: { precinct: "Ward" },
    districts: { local: "Aldermanic" },
    removedStatuses: ["INACTIVE"],
  },
  {
    id: "az",
    name: "Arizona",
    signature: "RegistrantID + PEVL | RegistrantID + AEVL | VRAZVoterID",
    fields: {},
    removedStatuses: ["SUSPENSE"],
  },
  {
    id: "nj",
    name: "New Jersey",
    signature: "municipality + ward + district + freeholder",
    fields: { precinct: "district", county: "county + municipality + ward" },
    districts: { local: "ward" },
  },
  {
    id: "dc",
    name: "District of Columbia",
    signature: "RES_HOUSE + RES STREET",
    fields: {},
    districts: { federal: "WARD", state: "WARD" },
    notVoted: ["E", "N"],
  },
];
