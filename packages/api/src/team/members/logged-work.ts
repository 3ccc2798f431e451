// SQL about when members worked, in campaign `$1`. It reads the results that stand, so voids, merges and late uploads need no upkeep.

const RESULTS = [
  "attempt w where w.campaign_id = $1 and w.stands and w.member_id",
  "signature w where w.campaign_id = $1 and w.void_ids = '{}' and w.captured_by",
];

/** Work this long after a member's first is a second visit. */
export const VISIT_GAP = "interval '12 hours'";

/** Work a little before or after shift `s` still counts. */
export const DURING_SHIFT =
  "between s.starts_at - interval '30 minutes' and s.ends_at + interval '30 minutes'";

function eachKind(memberId: string, value: string): string {
  return RESULTS.map(
    (results) => `(select ${value} from ${results} = ${memberId})`,
  ).join();
}

export function firstWorkAt(memberId: string): string {
  return `least(${eachKind(memberId, "min(w.captured_at)")})`;
}

export function cameBack(memberId: string): string {
  return `greatest(${eachKind(memberId, "max(w.captured_at)")}) >= ${firstWorkAt(memberId)} + ${VISIT_GAP}`;
}

/** Whether they logged any work during shift `s`. */
export function cameToShift(memberId: string): string {
  return `(${RESULTS.map(
    (results) =>
      `exists (select from ${results} = ${memberId} and w.captured_at ${DURING_SHIFT})`,
  ).join(" or ")})`;
}
