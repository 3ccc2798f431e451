import { intersectionBy, lowerCase, uniqBy } from "es-toolkit";

import type { KeptKind, Mapping } from "@field/validators/voters/import-fields";
import type { KeptColumn } from "@field/validators/voters/imports";

import type { ImportRecord } from "../import-record";
import { holdsDates, holdsFlags } from "../layouts/cell-looks";
import { mostlyLooks } from "../layouts/file-columns";
import type { FileColumn } from "../layouts/file-columns";
import { headerKey } from "../layouts/header-words";
import { REJECTION_COLUMNS } from "../rejected-rows";
import type { RowPlan } from "../rows/row-plan";

const DATE = /date|\bdt\b/;
const MEASURE =
  /score|propensity|turnout|probab|percent|amount|total|income|\b(count|age|years?|votes)\b/;
/** Digits that name something, and are never compared by size. */
const CODE =
  /dist|ward|precinct|congress|senat|house\b|assembly|legisl|council|commiss|school|court|judic|county|munic|town|juris|split|race|ethnic|code|abbrv|type|status|\b(cd|sd|hd|ld|ad|ed|pct|vtd|fips)\b/;
const PERSONAL =
  /middle|\b(mid|m) ?name|maiden|former|nick|e ?mail|addr|note|comment|phone|zip|\b(voter|van|hh)?id\b/;
const NUMBER =
  /^[-+]?\$?(?!0\d)(\d{1,9}|\d{1,3}(,\d{3})+|(?=\.))([.,]\d+)?(E[+-]\d\d?)? ?%?$/i;
const SPREADSHEET_DAY = /^[1-4]\d{4}(\.\d+)?$/;
const FEW_CHOICES = 30;
const LONGEST_CHOICE = 80;

function kindOf(column: FileColumn): KeptKind {
  const header = lowerCase(column.name);
  // North Carolina masks some dates as ##/##/####.
  const cells = column.cells.filter(
    (cell) => !/^[#X]{2}\W[#X]{2}\W/i.test(cell),
  );
  if (
    cells.length > 0
      ? holdsDates({ ...column, cells }) &&
        (DATE.test(header) || !PERSONAL.test(header))
      : DATE.test(header)
  )
    return "date";
  if (
    /\b(date|dt)\b/.test(header) &&
    mostlyLooks(column, (cell) => SPREADSHEET_DAY.test(cell))
  )
    return "date";
  const holdsNumbers = mostlyLooks(column, (cell) => NUMBER.test(cell));
  if (MEASURE.test(header) && (holdsNumbers || cells.length === 0))
    return "number";
  if (holdsFlags(column)) return "choice";
  if (PERSONAL.test(header)) return "text";
  if (CODE.test(header)) return "choice";
  if (holdsNumbers) return "number";
  const repeats =
    new Set(cells).size <= Math.max(FEW_CHOICES, cells.length * 0.7);
  return repeats && mostlyLooks(column, (cell) => cell.length <= LONGEST_CHOICE)
    ? "choice"
    : "text";
}

/** The status and the county are read, but are not on a voter's record unless they are kept as well. */
const storedColumns = ({
  status: _status,
  county: _county,
  ...stored
}: Mapping): string[] => Object.values(stored).flat();

/** The columns that would otherwise be lost, each with its likely kind, or with that of the campaign's field of its name. */
export function keepableColumns(
  { kind, mapping, outline }: RowPlan,
  columns: FileColumn[],
  fields: { label: string; kind: KeptKind }[],
): KeptColumn[] {
  if (kind !== "voters" && kind !== "update") return [];
  const taken = new Set([
    ...storedColumns(mapping),
    ...Object.keys(outline.electionColumns),
    ...(outline.withheld ?? []),
    ...REJECTION_COLUMNS,
  ]);
  const kinds = new Map(
    fields.map((field) => [headerKey(field.label), field.kind]),
  );
  return (
    columns
      .filter(({ name }) => !taken.has(name))
      // A separator at the end of each line makes a column with no header and no cells.
      .filter(
        ({ name, at, cells }) =>
          cells.length > 0 || name !== `Column ${at + 1}`,
      )
      .map((column) => ({
        column: column.name,
        kind: kinds.get(column.key) ?? kindOf(column),
      }))
  );
}

/** Those asked for that can be kept. By default all, but for those unticked in the last file with the same columns. */
export function settleKept(
  keepable: KeptColumn[],
  asked: KeptColumn[] | undefined,
  last: Pick<ImportRecord, "mapping" | "choices"> | undefined,
): KeptColumn[] {
  const nameOf = ({ column }: KeptColumn) => column;
  if (asked) return intersectionBy(uniqBy(asked, nameOf), keepable, nameOf);
  if (!last?.choices.kept) return keepable;
  const wanted = new Set([
    ...storedColumns(last.mapping),
    ...last.choices.kept.map(nameOf),
  ]);
  return keepable.filter(({ column }) => wanted.has(column));
}
