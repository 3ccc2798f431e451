import { setImmediate as letOthersRun } from "node:timers/promises";
import { maxBy, sumBy } from "es-toolkit";

import { cutText } from "@field/rules/platform/wording";
import { TABLE_LIMITS } from "@field/validators/platform/table-limits";

import { PARSE_LIMITS, TOO_SLOW } from "../parsing/parse-limits";
import { checkLimit, unreadable } from "../parsing/table-limits";
import { withFileParts } from "./file-parts";
import type { Bytes, FilePart } from "./file-parts";
import { findHeader } from "./find-header";
import type { TableRow, TableStart } from "./find-header";
import { peek } from "./peek";

export interface Table {
  columns: string[];
  hasHeader: boolean;
  /** The data rows, a few hundred at a time, trimmed and without the empty ones. Can be read once. */
  batches: AsyncIterable<TableRow[]>;
  /** Bytes read so far, and in all where the file is a zip. */
  progress: { read: number; total: number };
  /** The names of a zip's other members, which have different columns. */
  otherParts: string[];
  /** The first rows of one of those. */
  peekAt: (name: string) => Promise<string[][]>;
}

const HEAD_ROWS = 40;
/** Line ends that were converted twice leave a gap after every row. */
const EMPTY_ROWS_PER_ROW = 2;
/** Spaces of any kind, control characters, and the marks that keep a spreadsheet from reading a formula. */
const NEEDS_CLEANING = /[^!-~ ]| {2}|^[ '=]| $/;

/**
 * Streams a CSV in any separator and encoding, a workbook, or a zip of either, to `use`. Of a
 * zip it reads the largest table and every other with the same columns, in name order.
 * Other requests are served between batches. A fault in the file is a BAD_REQUEST error that says what to do.
 */
export async function readTable<Result>(
  bytes: Bytes,
  use: (table: Table) => Promise<Result>,
  { seconds = PARSE_LIMITS.seconds } = {},
): Promise<Result> {
  return withFileParts(bytes, async (found) => {
    const deadline = performance.now() + seconds * 1000;
    const parts = found.map((part) => paced(part, deadline));
    const chosen =
      parts.length === 1 ? parts : await partsLikeTheLargest(parts);
    const progress = {
      read: 0,
      total: sumBy(chosen, ({ size }) => size),
    };
    const open = (part: FilePart) =>
      openPart(part, chosen.length > 1, (count) => (progress.read += count));
    const first = await open(chosen[0]!);
    if (!first) throw unreadable("This file is empty.");

    async function* batches(): AsyncGenerator<TableRow[]> {
      let count = 0;
      for (const part of chosen) {
        const { rows, firstDataRow } =
          part === chosen[0] ? first! : (await open(part))!;
        for await (const batch of rows) {
          checkLimit("rows", (count += batch.length));
          yield batch.filter(({ number }) => number >= firstDataRow);
        }
      }
    }

    return use({
      columns: first.columns,
      hasHeader: first.hasHeader,
      batches: batches(),
      progress,
      otherParts: parts
        .filter((part) => !chosen.includes(part))
        .map(({ name }) => name),
      peekAt: async (name) =>
        (await headOf(parts.find((part) => part.name === name)!)).map(
          ({ cells }) => cells,
        ),
    });
  });
}

function paced(part: FilePart, deadline: number): FilePart {
  return {
    ...part,
    async *records(onBytes) {
      for await (const records of part.records(onBytes)) {
        if (performance.now() > deadline) throw unreadable(TOO_SLOW);
        yield records;
        await letOthersRun();
      }
    },
  };
}

async function partsLikeTheLargest(parts: FilePart[]): Promise<FilePart[]> {
  const columns = new Map<FilePart, string>();
  for (const part of parts) {
    const head = await headOf(part);
    columns.set(
      part,
      head.length > 0 ? findHeader(head).columns.join("\t") : "",
    );
  }
  const largest = maxBy(parts, ({ size }) => size)!;
  return parts
    .filter((part) => columns.get(part) === columns.get(largest))
    .toSorted((a, b) => a.name.localeCompare(b.name, "en", { numeric: true }));
}

async function headOf(part: FilePart): Promise<TableRow[]> {
  const head: TableRow[] = [];
  for await (const rows of numberedRows(part.records())) {
    if (head.push(...rows.slice(0, HEAD_ROWS - head.length)) >= HEAD_ROWS)
      break;
  }
  return head;
}

async function openPart(
  part: FilePart,
  isOneOfSeveral: boolean,
  onBytes: (count: number) => void,
): Promise<(TableStart & { rows: AsyncIterable<TableRow[]> }) | null> {
  const rows = numberedRows(
    part.records(onBytes),
    isOneOfSeveral ? part.name : undefined,
  );
  const { head, all } = await peek(
    rows,
    (batches) => batches.flat().length >= HEAD_ROWS,
  );
  const firstRows = head.flat().slice(0, HEAD_ROWS);
  return firstRows.length > 0 ? { ...findHeader(firstRows), rows: all } : null;
}

async function* numberedRows(
  batches: AsyncIterable<string[][]>,
  part?: string,
): AsyncGenerator<TableRow[]> {
  let number = 0;
  let filled = 0;
  for await (const records of batches) {
    const rows: TableRow[] = [];
    for (const record of records) {
      number++;
      checkLimit("columns", record.length);
      const cells = record.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ number, cells, part });
    }
    filled += rows.length;
    checkLimit("emptyRows", number - filled * (1 + EMPTY_ROWS_PER_ROW));
    if (rows.length > 0) yield rows;
  }
}

function cleanCell(written: string): string {
  const cell =
    written.length > TABLE_LIMITS.cellLength
      ? `${cutText(written, TABLE_LIMITS.cellLength)}...`
      : written;
  if (!NEEDS_CLEANING.test(cell)) return cell;
  return plainCharacters(cell)
    .replace(/[\s\p{Cc}\u200B]+/gu, " ")
    .trim()
    .replace(/^'(?=[=+\-@\d])|^="(.*)"$/, "$1");
}

/** Undoes a word processor's punctuation. */
export function plainCharacters(text: string): string {
  return text
    .replace(/ ?½/g, " 1/2")
    .normalize("NFKC")
    .replace(/[‘’]/g, "'")
    .replace(/[\u2010-\u2015−]/g, "-");
}
