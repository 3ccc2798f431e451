import type { FileOutline } from "@field/db/schema/voters/imports";

import type { Table } from "../../../platform/tables/read-table";
import { electionColumns } from "../history/election-columns";
import { headerlessNames, recognizeLayout } from "../layouts/recognize-layout";
import { mayHoldSecrets, withheldColumns, withholder } from "../rows/withhold";

/** Thousands of rows of a narrow file, and still a hundred of the widest. */
const SAMPLE = {
  cells: 60_000,
  minRows: 100,
  characters: 2e6,
  cellLength: 2_000,
};

/** Reads the start of a file, to learn its layout and keep a sample for the questions and the preview. */
export async function outlineFile(
  table: Table,
  thisYear: number,
): Promise<{
  outline: FileOutline;
  sample: string[][];
  holdsSecrets: boolean;
}> {
  const sampleRows = Math.max(
    SAMPLE.minRows,
    Math.ceil(SAMPLE.cells / table.columns.length),
  );
  const sample: string[][] = [];
  let characters = 0;
  const isFull = () =>
    sample.length >= sampleRows || characters > SAMPLE.characters;
  for await (const batch of table.batches) {
    for (const { cells } of batch) {
      if (isFull()) break;
      sample.push(
        cells.map((cell) => (cell.length > SAMPLE.cellLength ? "" : cell)),
      );
      characters += cells.join().length;
    }
    if (isFull()) break;
  }

  const columns = table.hasHeader
    ? table.columns
    : (headerlessNames(table.columns.length, sample) ?? table.columns);
  const layout = recognizeLayout(columns);
  const mapName = table.otherParts.find((name) =>
    layout?.electionMap?.test(name),
  );
  const usualWidth =
    sample.map((cells) => cells.length).sort((a, b) => a - b)[
      Math.floor(sample.length / 4)
    ] ?? 0;
  const outline = {
    columns,
    width: Math.max(columns.length, sample.length > 1 ? usualWidth : 0),
    layoutId: layout?.id ?? null,
    electionColumns: electionColumns(
      columns,
      mapName ? await table.peekAt(mapName) : [],
      thisYear,
    ),
    otherParts: table.otherParts.filter((name) => name !== mapName),
    withheld: withheldColumns(columns, sample),
    sampleIsWhole: !isFull(),
  };
  const holdsSecrets = mayHoldSecrets(outline, sample);
  sample.forEach(withholder(outline));
  return { outline, sample, holdsSecrets };
}
