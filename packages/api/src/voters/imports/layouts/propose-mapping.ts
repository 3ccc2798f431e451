import { pick } from "es-toolkit";

import type { OfficeLevel } from "@field/validators/platform/enums";
import {
  hasIdColumn,
  ID_SOURCES,
  idField,
  IMPORT_FIELDS,
} from "@field/validators/voters/import-fields";
import type { Mapping } from "@field/validators/voters/import-fields";

import { holdsIds } from "./cell-looks";
import {
  columnsNamed,
  fileColumns,
  isAboutOther,
  mostlyLooks,
} from "./file-columns";
import type { FileColumn } from "./file-columns";
import { findFields } from "./find-fields";
import { findHome } from "./find-home";
import type { Layout } from "./layout";
import { alternatives } from "./recognize-layout";

/** Proposes each field's columns: those that a known layout names, and the rest by their headers and cells. */
export function proposeMapping(
  names: string[],
  layout: Layout | undefined,
  level: OfficeLevel,
  sample: string[][],
): Mapping {
  const all = fileColumns(names, sample);
  const mapping = layout ? layoutMapping(all, layout, level) : {};
  const taken = new Set(Object.values(mapping).flat());
  const columns = all.filter(({ name }) => !taken.has(name));
  const found = { ...findFields(columns, level), ...findHome(columns, sample) };
  for (const field of IMPORT_FIELDS)
    if (found[field]?.length) mapping[field] ??= found[field];

  settleUnnamedId(mapping, columns);
  if (mapping.lastName) delete mapping.fullName;
  const wards = layout ? [] : wardColumns(mapping, all, sample);
  if (wards.length > 0) mapping.county = [...(mapping.county ?? []), ...wards];
  if (!mapping.precinct) delete mapping.county;
  // Beside a home address, an election date is only the last one voted in.
  if (mapping.address) {
    delete mapping.electionDate;
    delete mapping.electionType;
  }
  return mapping.electionDate
    ? pick(mapping, [
        ...ID_SOURCES.map(idField),
        "electionDate",
        "electionType",
        "voteMethod",
      ])
    : mapping;
}

function layoutMapping(
  columns: FileColumn[],
  layout: Layout,
  level: OfficeLevel,
): Mapping {
  const byKey = new Map(
    columns.toReversed().map(({ key, name }) => [key, name]),
  );
  const sources = { ...layout.fields, district: layout.districts?.[level] };
  const mapping: Mapping = {};
  for (const field of IMPORT_FIELDS) {
    const source = sources[field];
    const found = (source ? alternatives(source) : [])
      .map((keys) => keys.flatMap((key) => byKey.get(key) ?? []))
      .find((present) => present.length > 0);
    if (found) mapping[field] = found;
  }
  return mapping;
}

/** The town and the ward, where each ward numbers its precincts afresh. The first rows may all be of one ward. */
function wardColumns(
  mapping: Mapping,
  columns: FileColumn[],
  sample: string[][],
): string[] {
  const precinct = columns.find(({ name }) => name === mapping.precinct?.[0]);
  const [ward] = columnsNamed(columns, "ward | ward number | city ward");
  if (!precinct || !ward?.cells.length) return [];
  if (!mostlyLooks(precinct, (cell) => /^(0*\d\d?|[A-Z])$/i.test(cell)))
    return [];
  const distinct = (...some: FileColumn[]): number =>
    new Set(sample.map((row) => some.map(({ at }) => row[at]).join())).size;
  if (distinct(ward) > 1 && distinct(ward, precinct) === distinct(precinct))
    return [];
  const [town] = columnsNamed(columns, "municipality | town", ["name"]);
  return town ? [town.name, ward.name] : [ward.name];
}

/** Judges an id whose header does not say whose numbering it is. */
function settleUnnamedId(mapping: Mapping, columns: FileColumn[]): void {
  const { externalId, ...others } = mapping;
  const id = columns.find(({ name }) => name === externalId?.[0]);
  if (!id) {
    const likely = !hasIdColumn(others) && columns.find(isLikelyId);
    if (likely) mapping.externalId = [likely.name];
    return;
  }
  const isStateFile =
    !!others.address && !(others.stateId ?? others.vanId ?? others.vendorId);
  const isStateId = isStateFile && id.words.includes("voter");
  const numbersRows = id.key === "id" && hasIdColumn(others);
  if (isStateId) mapping.stateId = externalId;
  if (isStateId || numbersRows) delete mapping.externalId;
}

const isLikelyId = (column: FileColumn): boolean =>
  /(voter|vtr|reg|person|vr).*(id|key|ref|no|nbr|num|number)$/.test(
    column.key,
  ) &&
  !/phone|house|zip|addr|str?(eet)?n/.test(column.key) &&
  !isAboutOther(column) &&
  holdsIds(column);

export function isMailingColumn(column: string): boolean {
  return /(?<!e.?)mail.*(add|street)|^m_?address/i.test(column);
}
