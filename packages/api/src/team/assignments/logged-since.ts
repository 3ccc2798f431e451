interface HandOut {
  voterId: string;
  assignmentId: string;
  handedAt: string;
}

/** SQL: how many captures member `$2` has uploaded for a hand-out. It must run in a later statement than the one that locks the member. */
export function loggedSince({
  voterId,
  assignmentId,
  handedAt,
}: HandOut): string {
  return `(select count(*) from (
      select member_id, assignment_id, synced_at from attempt where campaign_id = $1 and voter_id = ${voterId} offset 0) earlier
    where earlier.member_id = $2 and earlier.assignment_id = ${assignmentId} and earlier.synced_at >= ${handedAt})`;
}
