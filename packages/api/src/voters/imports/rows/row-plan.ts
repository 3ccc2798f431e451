import type { FileOutline } from "@field/db/schema/voters/imports";
import { BALLOT_FIELDS } from "@field/validators/voters/import-fields";
import type {
  FileKind,
  ImportField,
  Mapping,
} from "@field/validators/voters/import-fields";
import type { ImportChoices } from "@field/validators/voters/imports";

import { isBlank } from "../cells/read-values";
import type { Layout } from "../layouts/layout";
import { layoutById } from "../layouts/recognize-layout";

/** How to read the rows of one file. */
export interface RowPlan {
  outline: FileOutline;
  layout: Layout | undefined;
  mapping: Mapping;
  choices: ImportChoices;
  kind: FileKind;
  /** The field whose dates the order of day and month is about. */
  dateField: ImportField;
  thisYear: number;
  /** The cells of a field's columns, in the mapping's order. */
  cellsOf: (row: string[], field: ImportField) => string[];
  /** The cell of a one-column field; "" where it is blank, a placeholder or not mapped. */
  cellOf: (row: string[], field: ImportField) => string;
}

export function planRows(
  {
    outline,
    mapping,
    choices,
  }: Pick<RowPlan, "outline" | "mapping" | "choices">,
  now: Date,
): RowPlan {
  const positions = new Map(
    Object.entries(mapping).map(([field, columns]) => [
      field,
      columns.map((name) => outline.columns.indexOf(name)),
    ]),
  );
  return {
    outline,
    layout: layoutById(outline.layoutId),
    mapping,
    choices,
    kind: BALLOT_FIELDS.some((field) => mapping[field])
      ? "ballots"
      : kindOf(mapping),
    dateField: mapping.electionDate ? "electionDate" : "dob",
    thisYear: now.getUTCFullYear(),
    cellsOf: (row, field) =>
      positions.get(field)?.map((at) => row[at] ?? "") ?? [],
    cellOf: (row, field) => {
      const at = positions.get(field)?.[0];
      const cell = at === undefined ? "" : (row[at] ?? "");
      return isBlank(cell) ? "" : cell;
    },
  };
}

function kindOf({
  electionDate,
  firstName,
  lastName,
  fullName,
  address,
  lat,
}: Mapping): FileKind {
  if (electionDate) return "history";
  return (firstName ?? lastName ?? fullName) && (address ?? lat)
    ? "voters"
    : "update";
}

/** Drops the fields that have no column. */
export function withoutEmptyFields(mapping: Mapping): Mapping {
  return Object.fromEntries(
    Object.entries(mapping).filter(([, columns]) => columns?.length),
  );
}
