import type { Layout } from "./layout";

/** Whoever exports these picks the columns, so only an id marks each. */
export const VENDORS: Layout[] = [
  {
    id: "van",
    name: "VAN",
    signature: "Voter File VANID | VANID",
    fields: {},
  },
  {
    id: "l2",
    name: "L2",
    signature: "LALVOTERID",
    fields: {},
    dateOrder: "month_first",
  },
  {
    id: "targetsmart",
    name: "TargetSmart",
    signature: "vb.voterbase_id",
    fields: {
      vendorId: "vb.voterbase_id",
      stateId: "vb.voterid",
      status: "vb.voterbase_registration_status",
    },
  },
  {
    id: "nationbuilder",
    name: "NationBuilder",
    signature: "nationbuilder_id",
    fields: {
      address: "registered_address1 | primary_address1",
      unit: "registered_address2 | primary_address2",
      city: "registered_city | primary_city",
      state: "registered_state | primary_state",
      zip: "registered_zip | primary_zip",
    },
    districts: { local: "city_district" },
    supportScale: "one_is_strong",
  },
];
