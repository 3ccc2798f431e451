import { compact } from "es-toolkit";

import { normalizeLanguage } from "@field/rules/voters/suffix-and-language";
import {
  hasIdColumn,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  MANY_COLUMN_FIELDS,
} from "@field/validators/voters/import-fields";

import { scoreValue } from "../cells/read-values";
import { holdsPhones } from "../layouts/cell-looks";
import { mostlyLooks } from "../layouts/file-columns";
import type { FileColumn } from "../layouts/file-columns";
import { isMailingColumn } from "../layouts/propose-mapping";
import type { RowPlan } from "../rows/row-plan";

/** What stops an import from starting, or null. */
export function mappingProblem({
  mapping,
  choices,
  outline,
  kind,
}: RowPlan): string | null {
  const named = [
    ...Object.values(mapping).flat(),
    ...(choices.keepOnly ? [choices.keepOnly.column] : []),
  ];
  const missing = named.find((name) => !outline.columns.includes(name));
  if (missing !== undefined)
    return `This file has no column named "${missing}".`;
  const withheld = named.find((name) => outline.withheld?.includes(name));
  if (withheld)
    return `"${withheld}" may hold Social Security or license numbers, which are never stored. Choose another column.`;
  const crowded = IMPORT_FIELDS.find(
    (field) =>
      !MANY_COLUMN_FIELDS.includes(field) && mapping[field]?.[1] !== undefined,
  );
  if (crowded) return `Choose one column for ${IMPORT_FIELD_LABELS[crowded]}.`;
  if (choices.keepOnly?.values.length === 0)
    return `Say which values of "${choices.keepOnly.column}" to keep.`;
  if (!mapping.lat !== !mapping.lng)
    return "Choose columns for both latitude and longitude, or for neither.";
  if (kind === "history" && !hasIdColumn(mapping))
    return "Choose the voter id column, which joins each vote to its voter.";
  if (
    kind === "ballots" &&
    !hasIdColumn(mapping) &&
    !(
      (mapping.lastName ?? mapping.fullName) &&
      (mapping.address ?? mapping.dob)
    )
  )
    return "Choose the voter id column, or those for name and address, to join each ballot to its voter.";
  if (kind === "update" && !hasIdColumn(mapping)) {
    return "Choose the columns for name and home address. To update voters that you already have, choose the voter id instead.";
  }
  return null;
}

export function mappingWarnings({ mapping, outline, kind }: RowPlan): string[] {
  const warnings: string[] = [];
  if (mapping.address?.some(isMailingColumn)) {
    warnings.push(
      "The home address comes from a mailing column. Mail often goes somewhere other than the voter's door.",
    );
  } else if (!mapping.address && outline.columns.some(isMailingColumn)) {
    warnings.push(
      "This file's only address is a mailing address, which may not be the voter's door. Export it again with the home address.",
    );
  }
  if (kind === "voters" && !mapping.zip && !mapping.lat) {
    warnings.push(
      "With no ZIP column and no coordinates, an address must include its ZIP code or be on a street that you have added.",
    );
  }
  return [...warnings, ...unreadParts({ outline })];
}

const SCORE_HEADER =
  /score|support|partisan|propensity|likelihood|probab|model/;
/** A ten-digit id can pass for a phone number. */
const ID_HEADER = /id$|fax/;

/** Points out what the mapping would leave unused. */
export function columnWarnings(
  { mapping, kind }: RowPlan,
  columns: FileColumn[],
): string[] {
  if (kind === "history") return [];
  const mapped = new Set(Object.values(mapping).flat());
  const unmapped = (isLikely: (column: FileColumn) => boolean): string =>
    columns
      .filter((column) => !mapped.has(column.name) && isLikely(column))
      .slice(0, 3)
      .map(({ name }) => `"${name}"`)
      .join(", ");
  const phones = unmapped(
    (column) => !ID_HEADER.test(column.key) && holdsPhones(column),
  );
  const scores = unmapped(
    (column) =>
      SCORE_HEADER.test(column.key) &&
      mostlyLooks(column, (cell) => scoreValue(cell) !== null),
  );
  const language = columns
    .find(({ name }) => name === mapping.language?.[0])
    ?.cells.find((cell) => !normalizeLanguage(cell));
  return compact([
    phones &&
      `${phones} may hold phone numbers. Only the columns chosen for Phones are dialed.`,
    scores &&
      `${scores} may hold a score. If it measures support for you, choose it for Support score.`,
    language &&
      `"${language}" is not a known language, so those voters will have none.`,
  ]);
}

export function unreadParts({
  outline: { otherParts },
}: Pick<RowPlan, "outline">): string[] {
  if (otherParts.length === 0) return [];
  const names = otherParts.slice(0, 3).join(", ");
  return [
    `Other files in this zip have different columns and are not read: ${names}${otherParts.length > 3 ? " and more" : ""}.`,
  ];
}
