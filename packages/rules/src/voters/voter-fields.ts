import type { Voter } from "@field/validators/voters/voters";

import { formatPhone } from "../platform/format-phone";
import { languageName } from "../platform/spoken-languages";
import { counted } from "../platform/wording";
import { normalizeGender, normalizeParty } from "./party-and-gender";
import { normalizeLanguage, normalizeSuffix } from "./suffix-and-language";

export type VoterFieldName = Exclude<
  keyof Voter,
  "id" | "campaignId" | "placement" | "active"
>;

export interface VoterField {
  label: string;
  /** Its label on a form, where that must say more. */
  asked?: string;
  kind: "text" | "choice" | "number" | "date" | "zip" | "phone";
  /** A plain field has a column of its own, which any file that states it replaces. Each other part has its own rules. */
  stored: "plain" | "id" | "name" | "birth" | "home" | "phones";
  /** The one spelling of what a file or an admin wrote, or null where it means nothing. */
  read?: (text: string) => string | null;
  /** What an admin is told when `read` makes nothing of their correction. */
  hint?: string;
  /** Its line on the voter's page, where that is not the bare value. False for none. */
  shown?: false | ((voter: Voter) => string | null);
  /** Its cell in an export, where that is not the bare value. */
  exported?: (voter: Voter) => string | number | null;
}

const coordinate = (label: string, name: "lat" | "lng") =>
  ({
    label,
    kind: "number",
    stored: "home",
    shown: false,
    // A ZIP area's point is not where the voter lives.
    exported: (voter) => (voter.placement === "zip" ? null : voter[name]),
  }) satisfies VoterField;

/** Every built-in field of a voter, in the order of an export. */
export const VOTER_FIELDS = {
  externalId: { label: "Voter ID", kind: "text", stored: "id" },
  firstName: {
    label: "First name",
    kind: "text",
    stored: "name",
    shown: false,
  },
  lastName: { label: "Last name", kind: "text", stored: "name", shown: false },
  dob: { label: "Date of birth", kind: "date", stored: "birth", shown: false },
  age: { label: "Age", kind: "number", stored: "birth" },
  gender: {
    label: "Gender",
    kind: "choice",
    stored: "plain",
    read: normalizeGender,
    hint: "Enter Female, Male or Nonbinary, or leave the gender empty.",
  },
  party: {
    label: "Party",
    kind: "choice",
    stored: "plain",
    read: normalizeParty,
  },
  address: {
    label: "Street address",
    kind: "text",
    stored: "home",
    shown: false,
  },
  unit: { label: "Unit", kind: "text", stored: "home", shown: false },
  city: { label: "City", kind: "text", stored: "home", shown: false },
  state: { label: "State", kind: "text", stored: "home", shown: false },
  zip: { label: "ZIP code", kind: "zip", stored: "home", shown: false },
  lat: coordinate("Latitude", "lat"),
  lng: coordinate("Longitude", "lng"),
  precinct: { label: "Precinct", kind: "choice", stored: "plain" },
  district: { label: "District", kind: "choice", stored: "plain" },
  phone: {
    label: "Phone",
    kind: "phone",
    stored: "phones",
    shown: ({ phone }) => phone && formatPhone(phone),
    // A spreadsheet would read a leading plus sign as a formula.
    exported: ({ phone }) => phone && formatPhone(phone),
  },
  voteHistoryCount: {
    label: "Vote history",
    asked: "Elections voted in",
    kind: "number",
    stored: "plain",
    shown: ({ voteHistoryCount: count }) =>
      count === null ? null : counted(count, "election"),
  },
  supportScore: {
    label: "Support score",
    asked: "Support score (0 to 100)",
    kind: "number",
    stored: "plain",
    shown: ({ supportScore: score }) =>
      score === null ? null : `${score} of 100`,
  },
  suffix: {
    label: "Suffix",
    kind: "text",
    stored: "plain",
    read: normalizeSuffix,
    shown: false,
  },
  language: {
    label: "Language",
    kind: "choice",
    stored: "plain",
    read: normalizeLanguage,
    shown: ({ language }) => language && languageName(language),
    hint: "Enter a language's name, such as Spanish, or leave it empty.",
  },
  stateId: { label: "State ID", kind: "text", stored: "id" },
  countyId: { label: "County ID", kind: "text", stored: "id" },
  vanId: { label: "VANID", kind: "text", stored: "id" },
  vendorId: { label: "Vendor ID", kind: "text", stored: "id" },
} as const satisfies Record<VoterFieldName, VoterField>;

export const VOTER_FIELD_NAMES = Object.keys(VOTER_FIELDS) as VoterFieldName[];

export const voterField = (name: VoterFieldName): VoterField =>
  VOTER_FIELDS[name];

type NamesOf<Like> = {
  [Name in VoterFieldName]: (typeof VOTER_FIELDS)[Name] extends Like
    ? Name
    : never;
}[VoterFieldName];

export type PlainField = NamesOf<{ stored: "plain" }>;

export const PLAIN_FIELDS = VOTER_FIELD_NAMES.filter(
  (name): name is PlainField => VOTER_FIELDS[name].stored === "plain",
);
