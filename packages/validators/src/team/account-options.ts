// Free of zod, so that the app can use these without loading it.

export const NAME_MAX_LENGTH = 80;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;

export const INVITE_DAYS = 14;
export const DEFAULT_INVITE_USES = 250;
export const MAX_INVITE_USES = 10_000;
export const INVITE_USES_MESSAGE = "Enter a number from 1 to 10,000.";

export const MAX_SHIFT_WEEKS = 26;

export const ROSTER_GROUPS = [
  "everyone",
  "came_once",
  "missed",
  "unscheduled",
] as const;
export type RosterGroup = (typeof ROSTER_GROUPS)[number];

export const SIGN_IN_PROVIDERS = ["apple", "google"] as const;
export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];

export const US_STATES = {
  AL: "Alabama",
  AK: "Alaska",
  AS: "American Samoa",
  AZ: "Arizona",
  AR: "Arkansas",
  CA: "California",
  CO: "Colorado",
  CT: "Connecticut",
  DE: "Delaware",
  DC: "District of Columbia",
  FL: "Florida",
  GA: "Georgia",
  GU: "Guam",
  HI: "Hawaii",
  ID: "Idaho",
  IL: "Illinois",
  IN: "Indiana",
  IA: "Iowa",
  KS: "Kansas",
  KY: "Kentucky",
  LA: "Louisiana",
  ME: "Maine",
  MD: "Maryland",
  MA: "Massachusetts",
  MI: "Michigan",
  MN: "Minnesota",
  MS: "Mississippi",
  MO: "Missouri",
  MT: "Montana",
  NE: "Nebraska",
  NV: "Nevada",
  NH: "New Hampshire",
  NJ: "New Jersey",
  NM: "New Mexico",
  NY: "New York",
  NC: "North Carolina",
  ND: "North Dakota",
  MP: "Northern Mariana Islands",
  OH: "Ohio",
  OK: "Oklahoma",
  OR: "Oregon",
  PA: "Pennsylvania",
  PR: "Puerto Rico",
  RI: "Rhode Island",
  SC: "South Carolina",
  SD: "South Dakota",
  TN: "Tennessee",
  TX: "Texas",
  VI: "U.S. Virgin Islands",
  UT: "Utah",
  VT: "Vermont",
  VA: "Virginia",
  WA: "Washington",
  WV: "West Virginia",
  WI: "Wisconsin",
  WY: "Wyoming",
} as const;

export const INVITE_STATUSES = [
  "open",
  "revoked",
  "expired",
  "used_up",
] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];
