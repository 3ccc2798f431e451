import type { Queries } from "@field/db";

export interface Limit {
  /** What is being limited, such as `email-code:ADDRESS`. */
  key: string;
  windowSeconds: number;
}

/** Adds to a fixed window's count and returns the new count. It lives in the database, so every process agrees. */
export async function countUse(
  queries: Queries,
  now: Date,
  { key, windowSeconds }: Limit,
  amount = 1,
): Promise<number> {
  const [row] = await queries.prepared<{ used: number }>(
    `insert into rate_limit as l (key, used, resets_at) values ($1, $2, $3)
     on conflict (key) do update set
       used = case when l.resets_at <= $4 then excluded.used else l.used + excluded.used end,
       resets_at = case when l.resets_at <= $4 then excluded.resets_at else l.resets_at end
     returning used`,
    [key, amount, new Date(now.getTime() + windowSeconds * 1000), now],
  );
  return row!.used;
}

export async function usesSoFar(
  queries: Queries,
  now: Date,
  { key }: Limit,
): Promise<number> {
  const [row] = await queries.prepared<{ used: number }>(
    "select used from rate_limit where key = $1 and resets_at > $2",
    [key, now],
  );
  return row?.used ?? 0;
}
