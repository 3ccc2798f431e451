import type { Transact } from "../../platform/services";

/** Whole hours, with the end left out. */
export interface Span {
  start: Date;
  end: Date;
}

const hourOfCall = (from: string, order: string) => `(
  select date_bin('1 hour', captured_at, 'epoch') from attempt
  where campaign_id = $1 and assignment_id = $2 and captured_at >= ${from} order by captured_at ${order} limit 1)`;

const NEXT_SPAN = `
  select ${hourOfCall("$3", "")} as start,
    coalesce(${hourOfCall("$3", "offset $4")}, ${hourOfCall("$3", "desc")}) + interval '1 hour' as end`;

/** An assignment's hours in order, about `calls` at a time, so that no transaction keeps callers waiting for long. */
export async function* everySpan(
  transact: Transact,
  assignmentId: string,
  calls: number,
): AsyncGenerator<Span, void> {
  let from = new Date(0);
  while (true) {
    const [span] = await transact(({ sql, campaignId }) =>
      sql<Span | { start: null }>(NEXT_SPAN, [
        campaignId,
        assignmentId,
        from,
        calls,
      ]),
    );
    if (!span?.start) return;
    yield span;
    from = span.end;
  }
}
