import type { KeptValue } from "@field/validators/voters/voters";

import { foldText } from "../platform/fold-text";
import { nameCase } from "../platform/name-case";
import { keptText } from "../voters/kept-values";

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
const OTHERWISE_IN: Record<string, Partial<Record<MergeField, string>>> = {
  es: { city: "su zona", precinct: "su precinto", campaignName: "la campaña" },
};

export type MergeValues = Partial<Record<MergeField, string | null>> & {
  kept?: KeptValue[];
  /** Set while a translation is read. */
  translation?: string;
};

export interface MergedPart {
  text: string;
  /** True for a filled-in value, which screens set in bold. */
  merged: boolean;
}

const PLACEHOLDER = /\{\{?([^{}]*)\}\}?/g;

/** Case, spaces and a leading "voter" are forgiven: `{{voter.first_name}}` is `{firstName}`. */
function fieldNamed(written: string): MergeField | undefined {
  const name = written.toLowerCase().replace(/^\W*voter|[^a-z\d]/g, "");
  return (Object.keys(MERGE_FIELDS) as MergeField[]).find((field) =>
    [name, `${name}name`].includes(field.toLowerCase()),
  );
}

/** `{Polling place}` and `{column.polling_place}` both name the kept column whose key is `polling_place`. */
function columnNamed(written: string): string {
  return foldText(written.replace(/^\W*(voter|column)\./i, "")).replace(
    /[^a-z\d]/g,
    "",
  );
}

/** What to write between braces for a kept column, whose key may be a built-in field's name. */
export function columnField(key: string): string {
  return fieldNamed(key) ? `column.${key}` : key;
}

/** The kept columns that any passage of a script may name: their keys, without underscores. */
export function columnsNamedIn(script: unknown): string[] {
  if (typeof script === "string") return unknownFields(script).map(columnNamed);
  return Object.values(script ?? {}).flatMap(columnsNamedIn);
}

function findColumn<Column extends { key: string }>(
  written: string,
  columns: Column[] = [],
): Column | undefined {
  return (
    columns.find(({ key }) => key === written) ??
    columns.find(({ key }) => columnNamed(key) === columnNamed(written))
  );
}

function valueFor(written: string, values: MergeValues): string {
  const field = fieldNamed(written);
  const column = !field && findColumn(written, values.kept);
  if (column) return keptText(column);
  // An unknown or empty one becomes a prompt to the reader, since dropping it would change the sentence unnoticed.
  if (!field) return written.trim() && `[${written.trim()}]`;
  const { isName, otherwise } = MERGE_FIELDS[field];
  const value = values[field]?.trim();
  if (value) return isName ? nameCase(value) : value;
  if (!otherwise || !values.translation) return otherwise;
  return OTHERWISE_IN[values.translation]?.[field] ?? `[${otherwise}]`;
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
export function unknownFields(
  text: string,
  columns: { key: string }[] = [],
): string[] {
  const written = [...text.matchAll(PLACEHOLDER)].map(([, name = ""]) => name);
  return [
    ...new Set(
      written.filter((name) => !fieldNamed(name) && !findColumn(name, columns)),
    ),
  ];
}
