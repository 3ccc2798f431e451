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

/** An assignment's attempts, narrowed by a condition on `a` in which `$3` onward are `params`. */
export interface CallSelection {
  assignmentId: string;
  where: string;
  params?: unknown[];
}

/** Pages of rows in the order of the calls, each read in its own short transaction. */
export async function* exportedCalls(
  transact: Transact,
  { assignmentId, where, params = [] }: CallSelection,
  columns: CallColumn[],
): AsyncGenerator<CsvCell[][]> {
  const [start, end, last] = [3, 4, 5].map(
    (place) => `$${params.length + place}`,
  );
  const lastTime = `coalesce((select captured_at from attempt where campaign_id = $1 and id = ${last}), ${start})`;
  const text = `
    select a.id, a.captured_at as "capturedAt", a.phone_dialled as phone, a.outcome, a.support, a.quality,
      a.quality_reasons as "qualityReasons", a.notes, a.call_back_at as "callBackAt", a.script_version_id as "versionId",
      ${storedAnswers("a.answers")} as answers,
      (select display_name from member where campaign_id = $1 and id = a.member_id) as caller, v.*
    from (
      select * from attempt a
      where a.campaign_id = $1 and a.assignment_id = $2 and (${where})
        and a.captured_at >= ${lastTime} and a.captured_at < ${end}
        and (${last}::uuid is null or a.captured_at > ${lastTime} or a.id > ${last})
      order by a.captured_at, a.id limit ${PAGE_SIZE}) a,
    lateral (
      select external_id as "externalId", van_id as "vanId", first_name as "firstName", last_name as "lastName", precinct, time_zone as "timeZone"
      from voter where campaign_id = $1 and id = a.voter_id limit 1) v
    order by a.captured_at, a.id`;
  for await (const span of everySpan(transact, assignmentId, CALLS_SEARCHED)) {
    let page: ExportedCall[] = [];
    do {
      const lastId = page.at(-1)?.id ?? null;
      page = await transact(({ sql, campaignId }) =>
        sql<ExportedCall>(text, [
          campaignId,
          assignmentId,
          ...params,
          span.start,
          span.end,
          lastId,
        ]),
      );
      yield page.map((call) => columns.map(({ cell }) => cell(call)));
    } while (page.length === PAGE_SIZE);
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
