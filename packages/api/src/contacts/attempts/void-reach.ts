// What a void reaches. Voiding and both upload paths share it, so that a capture is judged alike whenever it arrives.
import type { CampaignScope } from "@field/db";
import type { Channel } from "@field/validators/platform/enums";

/** SQL for each of a capture's values. */
interface CaptureSql {
  id: string;
  memberId: string;
  capturedAt: string;
}

/** SQL for when an attempt itself was made, which for a correction is later than its call. */
export function madeAt(attempt: string): string {
  return `coalesce(${attempt}.corrected_at, ${attempt}.captured_at)`;
}

/** A condition: void `v` reaches the capture. */
export function reaches({ id, memberId, capturedAt }: CaptureSql): string {
  return `v.member_id = ${memberId} and coalesce(${id} = any (v.capture_ids),
    ${capturedAt} between coalesce(v.since, '-infinity') and v.created_at)`;
}

/** SQL for the `void_ids` of a capture that is arriving. `$1` is the campaign. */
export function voidsAwaiting(capture: CaptureSql): string {
  return `array(select v.id from result_void v where v.campaign_id = $1 and v.undone_at is null and ${reaches(capture)})`;
}

const COUNT_COLUMNS = {
  phone: "calls",
  door: "doors",
  signature: "signatures",
} as const;

/** Adds a result that was voided on arrival to its voids' figures. */
export async function countLateResult(
  scope: CampaignScope,
  kind: Channel | "signature",
  voidIds: string[],
): Promise<void> {
  if (!voidIds.length) return;
  const column = COUNT_COLUMNS[kind];
  await scope.prepared(
    `update result_void set ${column} = ${column} + 1 where campaign_id = $1 and id = any ($2)`,
    [scope.campaignId, voidIds],
  );
}

export interface VoidStep {
  voidId: string;
  /** Who has the captures now, which a merge can change. */
  memberId: string;
}

/** Keeps each transaction short. */
const CAPTURES_PER_STEP = 250;

/** A stored capture `c`, by its table. */
export const STORED_CAPTURES = {
  attempt: { id: "c.id", memberId: "c.member_id", capturedAt: madeAt("c") },
  signature: {
    id: "c.id",
    memberId: "c.captured_by",
    capturedAt: "c.captured_at",
  },
} satisfies Record<string, CaptureSql>;

/** The ids of some captures that the void reaches but does not hold yet or, once it is undone, that it still holds. */
export async function capturesBehind(
  scope: CampaignScope,
  table: keyof typeof STORED_CAPTURES,
  { voidId, memberId }: VoidStep,
): Promise<string[]> {
  const capture = STORED_CAPTURES[table];
  const rows = await scope.sql<{ id: string }>(
    `select c.id from result_void v, ${table} c
     where v.campaign_id = $1 and v.id = $2 and c.campaign_id = $1 and ${capture.memberId} = $3
       and case when v.id = any (c.void_ids) then v.undone_at is not null
         else v.undone_at is null and ${reaches(capture)} end
     limit ${CAPTURES_PER_STEP}`,
    [scope.campaignId, voidId, memberId],
  );
  return rows.map(({ id }) => id);
}

/** For `SET`, on captures that are behind void `$2`. */
export const TOGGLE_VOID =
  "void_ids = case when $2::uuid = any (void_ids) then array_remove(void_ids, $2) else array_append(void_ids, $2) end";
