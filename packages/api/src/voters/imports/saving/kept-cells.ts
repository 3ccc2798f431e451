import { remember } from "@field/rules/platform/remember";
import type { KeptKind } from "@field/validators/voters/import-fields";

import { keptKeys } from "../../kept/kept-fields";
import type { KeptFieldRow } from "../../kept/kept-fields";
import { CELL_SEPARATOR } from "../../kept/kept-rows";
import { readDate } from "../cells/read-date";
import { readCode, readNumber } from "../cells/read-values";
import type { RowPlan } from "../rows/row-plan";

const WITH_THOUSANDS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
/** A two-digit year may be a coming election's. */
const YEARS_AHEAD = 2;

export interface KeptReader {
  slots: number[];
  /** A row's value for each slot. One that is not of its field's kind stays as written. */
  read: (row: string[]) => string[];
}

/** The field of each kept column. Before the run, one that the campaign lacks is given a slot that nobody has filled. */
export function fieldsOfColumns(
  { kept = [] }: RowPlan["choices"],
  fields: KeptFieldRow[],
): Pick<KeptFieldRow, "slot" | "kind">[] {
  const unused = (fields.at(-1)?.slot ?? 0) + 1;
  return keptKeys(kept).map(
    (key, at) =>
      fields.find((field) => field.key === key) ?? {
        slot: unused + at,
        kind: kept[at]!.kind,
      },
  );
}

export function keptReader(
  { outline, choices, thisYear }: RowPlan,
  campaignFields: KeptFieldRow[],
): KeptReader {
  const asText = (cell: string): string =>
    cell.includes(CELL_SEPARATOR) ? cell.replaceAll(CELL_SEPARATOR, " ") : cell;
  const readers: Record<KeptKind, (cell: string) => string> = {
    text: asText,
    choice: (cell) => asText(readCode(cell)),
    number: remember((cell) => {
      const bare = cell.replace("$", "");
      return `${readNumber(WITH_THOUSANDS.test(bare) ? bare.replaceAll(",", "") : bare) ?? asText(cell)}`;
    }),
    date: remember(
      (cell) =>
        readDate(
          cell,
          choices.dateOrder ?? "month_first",
          thisYear + YEARS_AHEAD,
        ) ?? asText(cell),
    ),
  };
  const fields = fieldsOfColumns(choices, campaignFields);
  const columns = fields.map(({ kind }, at) => ({
    place: outline.columns.indexOf(choices.kept![at]!.column),
    read: readers[kind],
  }));
  return {
    slots: fields.map(({ slot }) => slot),
    read: (row) =>
      columns.map(({ place, read }) => (row[place] ? read(row[place]) : "")),
  };
}
