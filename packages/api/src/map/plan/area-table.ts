import { isNotNil, mapValues, pickBy, round } from "es-toolkit";

import type { AreaColumn, AreaRow } from "@field/rules/map/area-table";
import {
  AREA_COLUMNS,
  areaRows,
  columnsOf,
  sortAreas,
} from "@field/rules/map/area-table";
import type { AreaTable, AreaTableRequest } from "@field/validators/map/plan";

import type { RawReply } from "../../platform/context";
import type { CsvCell } from "../../platform/files/downloads";
import { csvDownload } from "../../platform/files/downloads";
import type { Transact } from "../../platform/services";
import { recordAction } from "../../team";
import type { IndexReader } from "../voter-index/evaluate-filters";
import { withFigures } from "./area-figures";

/** Every area of a layer with its figures. Never call it inside a transaction. */
export function areaTable(
  reader: IndexReader,
  request: AreaTableRequest,
): Promise<AreaTable> {
  return withFigures(reader, request, ({ areas, figures }) => ({
    areaIds: areas.map(({ id }) => id),
    labels: areas.map(({ label }) => label),
    figures: pickBy(
      mapValues(figures, (figure) => figure()),
      isNotNil,
    ),
  }));
}

function cellOf(row: AreaRow, column: AreaColumn): CsvCell {
  const value = row[column];
  return column === "pastShare" && value ? round(value * 100, 2) : value;
}

export async function exportAreas(
  reader: IndexReader & { transact: Transact; member: { id: string } },
  request: AreaTableRequest,
): Promise<RawReply> {
  const table = await areaTable(reader, request);
  await reader.transact((scope) =>
    recordAction(
      scope,
      reader.member.id,
      "export",
      "Exported the table of areas",
    ),
  );
  const columns = columnsOf(table);
  const headings = {
    ...AREA_COLUMNS,
    quality: "Quality conversations",
    pastShare: `Past share: ${request.result?.candidate} (%)`,
  };
  const rows = sortAreas(areaRows(table), { by: "label", descending: false });
  return csvDownload(
    "Areas",
    ["Area", ...columns.map((column) => headings[column])],
    [
      rows.map((row) => [
        row.label,
        ...columns.map((column) => cellOf(row, column)),
      ]),
    ],
  );
}
