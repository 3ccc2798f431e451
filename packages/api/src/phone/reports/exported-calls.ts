import { chunk } from "es-toolkit";

import type { QualityReason } from "@field/validators/platform/enums";
import type { PhoneOutcome } from "@field/validators/platform/outcomes";

import type { CsvCell } from "../../platform/files/downloads";
import type { Transact } from "../../platform/services";
import { storedAnswers } from "../../voters";
import type { AskedQuestion } from "./asked-questions";
import { everySpan } from "./spans";

const PAGE_SIZE = 2_000;
const CALLS_SEARCHED = 20_000;

export interface ExportedCall {
  id: string;
  capturedAt: Date;
  caller: string;
  externalId: string | null;
  vanId: string | null;
  firstName: string;
  lastName: string;
  precinct: string | null;
  timeZone: string;
  phone: string | null;
  outcome: PhoneOutcome;
  support: number | null;
  quality: boolean;
  qualityReasons: QualityReason[];
  notes: string;
  callBackAt: Date | null;
  versionId: string | null;
  answers: Record<string, string | string[]>;
}

export interface CallColumn {
  title: string;
  cell: (call: ExportedCall) => CsvCell;
}

const describing = (attempts: string): string => `
    select a.id, a.captured_at as "capturedAt", a.phone_dialled as phone, a.outcome, a.support, a.quality,
      a.quality_reasons as "qualityReasons", a.notes, a.call_back_at as "callBackAt", a.script_version_id as "versionId",
      ${storedAnswers("a.answers")} as answers,
      (select display_name from member where campaign_id = $1 and id = a.member_id) as caller, v.*
    from (${attempts}) a,
    lateral (
      select external_id as "externalId", van_id as "vanId", first_name as "firstName", last_name as "lastName", precinct, time_zone as "timeZone"
      from voter where campaign_id = $1 and id = a.voter_id limit 1) v
    order by a.captured_at, a.id`;

const LAST_TIME =
  "coalesce((select captured_at from attempt where campaign_id = $1 and id = $5), $3)";

const pageWhere = (where: string): string =>
  describing(`
  select * from attempt a
  where a.campaign_id = $1 and a.assignment_id = $2 and (${where})
    and a.captured_at >= ${LAST_TIME} and a.captured_at < $4
    and ($5::uuid is null or a.captured_at > ${LAST_TIME} or a.id > $5)
  order by a.captured_at, a.id limit ${PAGE_SIZE}`);

const IN_FILE = `
  select a.id from van_export_row r, lateral (
    select id, captured_at, void_ids from attempt where campaign_id = $1 and id = r.attempt_id offset 0) a
  where r.campaign_id = $1 and export_id = $2 and void_ids = '{}' order by captured_at, a.id`;

const BY_ID = describing(
  "select * from attempt where campaign_id = $1 and id = any ($2::uuid[])",
);

function rowsOf(calls: ExportedCall[], columns: CallColumn[]): CsvCell[][] {
  return calls.map((call) => columns.map(({ cell }) => cell(call)));
}

/** The calls that meet a condition on `a`, in order, as pages of rows, each read in its own short transaction. */
export async function* exportedCalls(
  transact: Transact,
  { assignmentId, where }: { assignmentId: string; where: string },
  columns: CallColumn[],
): AsyncGenerator<CsvCell[][]> {
  for await (const span of everySpan(transact, assignmentId, CALLS_SEARCHED)) {
    let page: ExportedCall[] = [];
    do {
      const lastId = page.at(-1)?.id ?? null;
      page = await transact(({ sql, campaignId }) =>
        sql<ExportedCall>(pageWhere(where), [
          campaignId,
          assignmentId,
          span.start,
          span.end,
          lastId,
        ]),
      );
      yield rowsOf(page, columns);
    } while (page.length === PAGE_SIZE);
  }
}

/** The same for the calls in a file for VAN, less any voided since. */
export async function* filedCalls(
  transact: Transact,
  fileId: string,
  columns: CallColumn[],
): AsyncGenerator<CsvCell[][]> {
  const calls = await transact(({ sql, campaignId }) =>
    sql<{ id: string }>(IN_FILE, [campaignId, fileId]),
  );
  for (const page of chunk(calls, PAGE_SIZE)) {
    const ids = page.map(({ id }) => id);
    yield rowsOf(
      await transact(({ sql, campaignId }) =>
        sql<ExportedCall>(BY_ID, [campaignId, ids]),
      ),
      columns,
    );
  }
}

/** What was answered in a call whose script asked this question. */
export function answersTo(
  { key, versionIds }: AskedQuestion,
  call: ExportedCall,
): string[] {
  const wasAsked = call.versionId !== null && versionIds.has(call.versionId);
  return wasAsked && Object.hasOwn(call.answers, key)
    ? [call.answers[key]!].flat()
    : [];
}
