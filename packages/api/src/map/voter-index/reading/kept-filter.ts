import { range } from "es-toolkit";

import { naturalOrder } from "@field/rules/platform/natural-order";
import { isDay } from "@field/rules/voters/kept-values";
import type { Chosen, FieldFilter } from "@field/validators/map/filters";
import type { Band } from "@field/validators/map/map-options";
import { isValues, listBands } from "@field/validators/map/map-options";
import type { FilterOptions } from "@field/validators/map/search";

import { refuse } from "../../../platform/errors";
import type { Bitset } from "../columns/bitset";
import type { ValueColumn } from "../columns/value-column";
import { findField, openField } from "../on-demand-columns";
import type { Cell } from "../read-cells";
import type { FieldHead } from "../read-head";
import { bandFacet, countUnknown, selectAny, valueFacet } from "./facets";
import type { IndexedFilter } from "./filter-kinds";
import { ranges } from "./filter-kinds";

const MOST_VALUES = 100;
const MOST_BANDS = 6;

type FieldOptions = FilterOptions["fields"][number];

/** A kept column of any kind takes values or ranges. Its chip offers ranges for numbers and dates. */
export const keptFilter: IndexedFilter<Chosen["fields"], FieldOptions[]> = {
  onDemand: { open: openField, partsOf: Object.keys },

  select: (chosen, { index, columnOf }) =>
    Object.entries(chosen).map(([part, filter]) => {
      const [field, column] = [findField(index, part), columnOf(part)];
      if (isValues(filter)) {
        const values = filter.values.map((value) =>
          value === null ? null : asKind(field, value),
        );
        return { part, voters: selectAny(index, valueFacet(column), values) };
      }
      const bands = bandsOf(field, filter);
      // Choices such as wards are held as text, and a range of them is in numbers.
      const scale = isRanged(field)
        ? undefined
        : { name: "as numbers", of: Number };
      return {
        part,
        voters: selectAny(index, bandFacet<Cell>(column, [], scale), bands),
      };
    }),

  count: (counting, chosen = {}) =>
    counting.index.fields.map((field) => {
      const { key, label, kind } = field;
      if (!counting.isOpen(key)) return { key, label, kind };
      const [column, among] = [counting.columnOf(key), counting.among(key)];
      const filter = Object.hasOwn(chosen, key) ? chosen[key]! : [];
      const counts = isRanged(field)
        ? {
            bands: ranges(() =>
              bandFacet<Cell>(column, offerBands(column, field)),
            ).count(
              { ...counting, among: () => among },
              bandsOf(field, filter),
            ),
          }
        : commonValues(column, among, valuesOf(filter), counting.search);
      return { key, label, kind, ...counts };
    }),
};

function isRanged({ kind }: FieldHead): boolean {
  return kind === "number" || kind === "date";
}

function valuesOf(filter: FieldFilter): (Cell | null)[] {
  return isValues(filter) ? filter.values : [];
}

function bandsOf(field: FieldHead, filter: FieldFilter): (Band<Cell> | null)[] {
  const end = (given?: Cell) =>
    given === undefined
      ? undefined
      : asKind(isRanged(field) ? field : { ...field, kind: "number" }, given);
  return listBands(isValues(filter) ? [] : filter).map(
    (band) => band && { min: end(band.min), max: end(band.max) },
  );
}

function asKind({ kind, label }: FieldHead, given: Cell): Cell {
  if (kind === "date" && !isDay(given))
    throw refuse("BAD_REQUEST", `Filter "${label}" by dates, as YYYY-MM-DD.`);
  if (kind !== "number") return String(given);
  if (given === "" || !Number.isFinite(Number(given)))
    throw refuse(
      "BAD_REQUEST",
      `"${given}" is not a number, in the filter on "${label}".`,
    );
  return Number(given);
}

/** A column may have a value for each voter, so only the commonest that fit the search are offered, with those chosen. */
function commonValues(
  column: ValueColumn<Cell>,
  among: Bitset,
  chosen: (Cell | null)[],
  search = "",
): Pick<FieldOptions, "values" | "more"> {
  const [counts, wanted] = [column.tallyCodes(among), search.toLowerCase()];
  const textOf = (code: number) => String(column.values[code]);
  const { codes, fitting } = column.commonest(
    counts,
    MOST_VALUES,
    wanted
      ? (value) => String(value).toLowerCase().includes(wanted)
      : undefined,
  );
  const offered = new Set([
    ...codes,
    ...chosen.flatMap((value) =>
      value === null ? [] : (column.codeOf(String(value)) ?? []),
    ),
  ]);
  const values = [...offered]
    .map((code) => ({ value: textOf(code), count: counts[code]! }))
    .sort((a, b) => naturalOrder.compare(a.value, b.value));
  return {
    values: [...values, countUnknown(column.known(), among)],
    more: Math.max(0, fitting - MOST_VALUES),
  };
}

const offeredBands = new WeakMap<
  object,
  { revision: string; bands: Band<Cell>[] }
>();

function offerBands(column: ValueColumn<Cell>, field: FieldHead): Band<Cell>[] {
  const { revision } = column;
  if (offeredBands.get(column)?.revision !== revision)
    offeredBands.set(column, { revision, bands: coveringBands(column, field) });
  return offeredBands.get(column)!.bands;
}

/** Round ranges that cover every value. Dates go by years. */
function coveringBands(
  column: ValueColumn<Cell>,
  { kind }: FieldHead,
): Band<Cell>[] {
  const values = column.codesInUse().map((code) => column.values[code]!);
  if (kind === "number") return roundBands(values as number[]);
  return roundBands(values.map((day) => parseInt(day as string))).map(
    ({ min, max }) => ({
      min: `${min}-01-01`,
      max: `${max}-12-31`,
    }),
  );
}

function roundBands(values: number[]): Required<Band>[] {
  if (values.length === 0) return [];
  // Ends are inclusive, so the sums are done in units of the column's last decimal place.
  let [least, most, units] = [Infinity, -Infinity, 1];
  for (const value of values) {
    least = Math.min(least, value);
    most = Math.max(most, value);
    while (units < 1e9 && Math.round(value * units) / units !== value)
      units *= 10;
  }
  const [low, high] = [Math.round(least * units), Math.round(most * units)];
  const rough = Math.max(1, (high - low) / MOST_BANDS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((times) => times * power >= rough)!;
  // A top score of 100 joins the range below it.
  const last = step > 2 ? Math.ceil(high / step) - 1 : Math.floor(high / step);
  return range(Math.floor(low / step), last + 1).map((nth) => ({
    min: (nth * step) / units,
    max:
      Math.max((nth + 1) * step - 1, nth === last ? high : -Infinity) / units,
  }));
}
