import type { Layout } from "./layout";

/** Whoever exports these picks the columns, so most fields list alternatives. */
export const VENDORS: Layout[] = [
  {
    id: "van",
    name: "VAN",
    signature: "Voter File VANID | VANID",
    fields: {
      externalId: "Voter File VANID | VANID",
      address:
        "vAddress | Address | StreetNo + StreetNoHalf + StreetPrefix + StreetName + StreetType + StreetSuffix",
      unit: "AptType + AptNo | Adress2",
    },
  },
  {
    id: "l2",
    name: "L2",
    signature: "LALVOTERID",
    fields: {
      externalId: "LALVOTERID",
      firstName: "Voters_FirstName",
      lastName: "Voters_LastName",
      address:
        "Residence_Addresses_AddressLine | Residence_Addresses_HouseNumber + Residence_Addresses_PrefixDirection + Residence_Addresses_StreetName + Residence_Addresses_Designator + Residence_Addresses_SuffixDirection",
      unit: "Residence_Addresses_ApartmentType + Residence_Addresses_ApartmentNum | Residence_Addresses_ExtraAddressLine",
      city: "Residence_Addresses_City",
      state: "Residence_Addresses_State",
      zip: "Residence_Addresses_Zip",
      lat: "Residence_Addresses_Latitude",
      lng: "Residence_Addresses_Longitude",
      dob: "Voters_BirthDate",
      age: "Voters_Age",
      gender: "Voters_Gender",
      party: "Parties_Description",
      phone:
        "VoterTelephones_FullPhone + VoterTelephones_CellPhoneFormatted + VoterTelephones_LandlineFormatted",
    },
    districts: { federal: "US_Congressional_District" },
    dateOrder: "month_first",
  },
  {
    id: "targetsmart",
    name: "TargetSmart",
    signature: "vb.voterbase_id",
    fields: {
      externalId: "vb.voterbase_id",
      firstName: "vb.tsmart_first_name",
      lastName: "vb.tsmart_last_name",
      address: "vb.vf_reg_address_1 | vb.vf_reg_cass_address_full",
      unit: "vb.vf_reg_address_2",
      city: "vb.vf_reg_city | vb.vf_reg_cass_city",
      zip: "vb.vf_reg_zip | vb.vf_reg_cass_zip",
      lat: "vb.reg_latitude | vb.tsmart_latitude",
      lng: "vb.reg_longitude | vb.tsmart_longitude",
      dob: "vb.voterbase_dob",
      age: "vb.voterbase_age",
      gender: "vb.voterbase_gender",
      party: "vb.vf_party",
      phone: "vb.voterbase_phone_wireless + vb.voterbase_phone",
      status: "vb.voterbase_registration_status | vb.vf_voter_status",
    },
    districts: { federal: "vb.vf_cd", state: "vb.vf_hd" },
  },
  {
    id: "nationbuilder",
    name: "NationBuilder",
    signature: "nationbuilder_id",
    fields: {
      externalId: "nationbuilder_id",
      address: "registered_address1 | primary_address1",
      unit: "registered_address2 | primary_address2",
      city: "registered_city | primary_city",
      state: "registered_state | primary_state",
      zip: "registered_zip | primary_zip",
      dob: "born_at",
    },
    districts: { local: "city_district" },
    supportScale: "one_is_strong",
  },
];
