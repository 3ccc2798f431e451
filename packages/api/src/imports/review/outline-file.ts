import type { FileOutline } from "@field/db/schema/imports";

import type { Table } from "../../tables";
import { electionColumns } from "../history/election-columns";
import { headerlessNames, recognizeLayout } from "../layouts/recognize-layout";

/** Thousands of rows of a narrow file, and still a hundred of the widest. */
const SAMPLE = { cells: 60_000, minRows: 100 };

/** Reads the start of a file, to learn its layout and keep a sample for the questions and the preview. */
export async function outlineFile(
  table: Table,
  thisYear: number,
): Promise<{ outline: FileOutline; sample: string[][] }> {
  const sampleRows = Math.max(
    SAMPLE.minRows,
    Math.ceil(SAMPLE.cells / table.columns.length),
  );
  const rows: string[][] = [];
  for await (const batch of table.batches) {
    for (const { cells } of batch) rows.push(cells);
    if (rows.length > sampleRows) break;
  }
  const sample = rows.slice(0, sampleRows);

  const columns =
    (!table.hasHeader && headerlessNames(table.columns.length, sample)) ||
    table.columns;
  const layout = recognizeLayout(columns);
  const mapName = table.otherParts.find((name) =>
    layout?.electionMap?.test(name),
  );
  const usualWidth =
    sample.map((cells) => cells.length).sort((a, b) => a - b)[
      Math.floor(sample.length / 4)
    ] ?? 0;
  return {
    sample,
    outline: {
      columns,
      width: Math.max(columns.length, sample.length > 1 ? usualWidth : 0),
      layoutId: layout?.id ?? null,
      electionColumns: electionColumns(
        columns,
        mapName ? await table.peekAt(mapName) : [],
        thisYear,
      ),
      otherParts: table.otherParts.filter((name) => name !== mapName),
      sampleIsWhole: rows.length <= sampleRows,
    },
  };
}
