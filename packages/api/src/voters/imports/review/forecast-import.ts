import type { Forecast } from "@field/validators/voters/import-results";

import type { Transact } from "../../../platform/services";
import { hasDeletedVoters } from "../../records/delete-voters";
import { forecastBallots } from "../ballots/ballot-count";
import { getImport } from "../import-record";
import type { ImportRecord } from "../import-record";
import { readingLookups } from "../matching/voter-lookups";
import type { FileRow } from "../rows/prepare-batch";
import { openRun } from "../saving/import-run";
import { decideBatch, tallyWith } from "../saving/save-batch";
import { reviewImport } from "./review-import";
import type { ImportSettings } from "./review-import";

const FORECAST_ROWS = 1_000;

/** What a run would do with the file's first rows, decided as the run decides. Changes nothing. */
export async function forecastImport(
  transact: Transact,
  settings: ImportSettings,
): Promise<Forecast> {
  const { mapping, choices, kind } = await reviewImport(transact, settings);
  const stored = await transact((scope) => getImport(scope, settings.id));
  const record = { ...stored, mapping, choices };
  const rows = record.sample
    .slice(0, FORECAST_ROWS)
    .map((cells, at) => ({ cells, position: at + 1, number: at + 1 }));
  const forecast = kind === "ballots" ? forecastBallots : forecastVoters;
  return {
    rows: rows.length,
    isWholeFile:
      record.outline.sampleIsWhole && rows.length === record.sample.length,
    hasDeleted: kind === "voters" && (await transact(hasDeletedVoters)),
    tally: await forecast(transact, record, rows),
  };
}

async function forecastVoters(
  transact: Transact,
  record: ImportRecord,
  rows: FileRow[],
): Promise<Forecast["tally"]> {
  const run = await openRun(transact, record);
  const batch = await run.prepare(rows);
  return tallyWith(
    await transact((scope) => decideBatch(readingLookups(scope), run, batch)),
  );
}
