import { fileURLToPath } from "node:url";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { PgDialect } from "drizzle-orm/pg-core";
import type { PgSession } from "drizzle-orm/pg-core";
import type pg from "pg";

const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../drizzle", import.meta.url)),
};

/** The plain role that campaign transactions take on, since the tables' owner bypasses row-level security. */
export const CAMPAIGN_ROLE = "field_app";

const ensureRole = `
  do $$ begin
    if not exists (select from pg_roles where rolname = '${CAMPAIGN_ROLE}') then
      create role ${CAMPAIGN_ROLE} login;
    end if;
    if not (select rolsuper from pg_roles where rolname = current_user) then
      grant ${CAMPAIGN_ROLE} to current_user;
    end if;
  exception
    -- Roles span the cluster: another database made it first, or the operator made it for us.
    when unique_violation or duplicate_object or insufficient_privilege then null;
  end $$`;

/** Runs `work` while no other server process changes the schema. */
export async function withSchemaLock(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<unknown>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('campaign-field schema'))",
    );
    await work(client);
  } finally {
    await client
      .query("select pg_advisory_unlock_all()")
      .finally(() => client.release());
  }
}

/** The hash of each migration in this release, oldest first. */
export function migrationHashes(): string[] {
  return readMigrationFiles(MIGRATIONS).map(({ hash }) => hash);
}

/** Applies the migrations that the database lacks; with `count`, only among the oldest so many. */
export async function migrate(pool: pg.Pool, count?: number): Promise<void> {
  const migrations = readMigrationFiles(MIGRATIONS).slice(0, count);
  await withSchemaLock(pool, async (client) => {
    await new PgDialect().migrate(
      migrations,
      drizzle({ client })._.session as unknown as PgSession,
      MIGRATIONS,
    );
    const applied = await client.query(
      "select from drizzle.__drizzle_migrations",
    );
    if (count === undefined && applied.rows.length > migrations.length)
      throw new Error(
        "This database was written by a newer Campaign Field. Upgrade before starting.",
      );
    await client.query(ensureRole);
    await client.query(
      `grant select, insert, update, delete on all tables in schema public to ${CAMPAIGN_ROLE}`,
    );
  });
}
