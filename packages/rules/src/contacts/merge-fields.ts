import { nameCase } from "../platform/name-case";

/** What a script may name between braces, and what is said when there is no value. */
export const MERGE_FIELDS = {
  firstName: { label: "Voter's first name", isName: true, otherwise: "" },
  lastName: { label: "Voter's last name", isName: true, otherwise: "" },
  city: { label: "Voter's city", isName: true, otherwise: "your area" },
  precinct: { label: "Precinct", isName: false, otherwise: "your precinct" },
  callerName: {
    label: "Volunteer's name",
    isName: true,
    otherwise: "a volunteer",
  },
  campaignName: { label: "Campaign", isName: false, otherwise: "the campaign" },
} as const;

type MergeField = keyof typeof MERGE_FIELDS;
export type MergeValues = Partial<Record<MergeField, string | null>>;

export interface MergedPart {
  text: string;
  /** True for a filled-in value, which screens set in bold. */
  merged: boolean;
}

const PLACEHOLDER = /\{\{?([^{}]*)\}\}?/g;

/** Case, spaces and a leading "voter" are forgiven: `{{voter.first_name}}` is `{firstName}`. */
function fieldNamed(written: string): MergeField | undefined {
  const name = written.toLowerCase().replace(/^\W*voter|[^a-z]/g, "");
  return (Object.keys(MERGE_FIELDS) as MergeField[]).find((field) =>
    [name, `${name}name`].includes(field.toLowerCase()),
  );
}

function valueFor(written: string, values: MergeValues): string {
  const field = fieldNamed(written);
  // An unknown field becomes a prompt to the reader, since dropping it would change the sentence unnoticed.
  if (!field) return written.trim() && `[${written.trim()}]`;
  const { isName, otherwise } = MERGE_FIELDS[field];
  const value = values[field]?.trim();
  if (!value) return otherwise;
  return isName ? nameCase(value) : value;
}

/** A passage with its merge fields filled in, as runs of written and merged text. */
export function mergeParts(text: string, values: MergeValues): MergedPart[] {
  const parts: MergedPart[] = [];
  text.split(PLACEHOLDER).forEach((piece, position) => {
    const merged = position % 2 === 1;
    const part = { merged, text: merged ? valueFor(piece, values) : piece };
    const before = parts.at(-1);
    // "Hi {firstName}, ..." reads "Hi, ..." when there is no name.
    if (merged && !part.text && before)
      before.text = before.text.replace(/,? $/, "");
    if (part.text) parts.push(part);
  });
  return parts;
}

export function mergeText(text: string, values: MergeValues): string {
  return mergeParts(text, values)
    .map((part) => part.text)
    .join("");
}

/** The names between braces that are not merge fields, for the editor to point out. */
export function unknownFields(text: string): string[] {
  const written = [...text.matchAll(PLACEHOLDER)].map(([, name = ""]) => name);
  return [...new Set(written.filter((name) => !fieldNamed(name)))];
}
