import type { Chore } from "../platform/jobs/job";

const CALLING_TABLES = [
  "assignee",
  "attempt",
  "do_not_call",
  "handout",
  "phone_caller",
  "phone_hold",
  "queue_entry",
];

/** From this size on, statistics tell a table's indexes apart, and ordinary upkeep is enough. */
const SETTLED_PAGES = 50;

/**
 * While a table counts as empty, all its indexes look alike and a cached plan may pick the wrong one.
 * Autovacuum would take a minute to notice a first shift; this takes a second.
 */
export const statisticsChore: Chore = {
  name: "calling statistics",
  everyMs: 1_000,
  async run({ database }) {
    const outgrown = await database.prepared<{ name: string }>(
      `select oid::regclass::text as name from pg_class
       where oid = any ($1::regclass[]) and relpages < $2 and pg_relation_size(oid) / 8192 > 2 * relpages + 1`,
      [CALLING_TABLES, SETTLED_PAGES],
    );
    for (const { name } of outgrown) await database.sql(`analyze ${name}`);
  },
};
