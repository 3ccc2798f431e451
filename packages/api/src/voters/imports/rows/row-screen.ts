import {
  ID_SOURCES,
  idField,
  IMPORT_FIELDS,
} from "@field/validators/voters/import-fields";

import { codeKey, readCode } from "../cells/read-values";
import { ambiguityFinder } from "./ambiguity-finder";
import type { RowPlan } from "./row-plan";

const MAX_CELL_LENGTH = 200;
const SHORTENED = /^\d([.,]\d+)?E\+\d+$/i;

/** Gives the reason why a row cannot be trusted at all, or null. */
export function rowFaultFinder(
  plan: RowPlan,
): (row: string[]) => string | null {
  const { columns, width } = plan.outline;
  const kept = IMPORT_FIELDS.flatMap((field) =>
    field === "electionList" ? [] : (plan.mapping[field] ?? []),
  ).map((name) => columns.indexOf(name));
  const idFields = ID_SOURCES.map(idField).filter(
    (field) => plan.mapping[field],
  );
  const ambiguityOf = ambiguityFinder(plan);
  return (row) => {
    if (row.length > width && row.slice(width).some(Boolean)) {
      return "This row has more cells than the header. Look for a separator inside one of its values.";
    }
    const tooLong = kept.find((at) => (row[at]?.length ?? 0) > MAX_CELL_LENGTH);
    if (tooLong !== undefined)
      return `"${columns[tooLong]}" is longer than ${MAX_CELL_LENGTH} characters.`;
    for (const field of idFields) {
      const id = readCode(plan.cellOf(row, field));
      if (SHORTENED.test(id))
        return `A spreadsheet shortened the id to ${id}. Import the original file, or format that column as text.`;
    }
    return ambiguityOf(row);
  };
}

/** Tells whether a row passes "keep only". */
export function keepOnlyTest({
  outline,
  choices: { keepOnly },
}: RowPlan): (row: string[]) => boolean {
  if (!keepOnly?.values.length) return () => true;
  const at = outline.columns.indexOf(keepOnly.column);
  const wanted = new Set(keepOnly.values.map(codeKey));
  return (row) => wanted.has(codeKey(row[at] ?? ""));
}
