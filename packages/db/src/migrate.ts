import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate as runMigrations } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

export const MIGRATIONS_FOLDER = fileURLToPath(
  new URL("../drizzle", import.meta.url),
);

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

export async function migrate(pool: pg.Pool): Promise<void> {
  await withSchemaLock(pool, async (client) => {
    await runMigrations(drizzle({ client }), {
      migrationsFolder: MIGRATIONS_FOLDER,
    });
    await client.query(ensureRole);
    await client.query(
      `grant select, insert, update, delete on all tables in schema public to ${CAMPAIGN_ROLE}`,
    );
  });
}
