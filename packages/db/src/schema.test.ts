import { execSync } from "node:child_process";
import { cpSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";

import { listTables, openDatabase } from ".";
import { emptySnapshot } from "./testing";

let database, tables;
beforeAll(async () => {
  database = await openDatabase({ snapshot: await emptySnapshot() });
  tables = await listTables(database);
});
afterAll(() => database.close());

const names = async (query) =>
  (await database.sql(query)).map(({ name }) => name);

test("only the tables that are known to be global lack row-level security", () => {
  expect(
    tables
      .filter((table) => !table.perCampaign)
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    "auth_account",
    "auth_session",
    "auth_user",
    "auth_verification",
    "installation_fact",
    "invite_code",
    "rate_limit",
    "removal",
    "request_receipt",
    "user_campaign",
  ]);
});

test("every campaign table's primary key starts with the campaign", () => {
  expect(
    tables.filter(
      ({ perCampaign, primaryKey }) =>
        perCampaign && primaryKey[0] !== "campaign_id",
    ),
  ).toEqual([]);
});

test("every unique index of a campaign table includes the campaign", async () => {
  expect(
    await names(`select indexrelid::regclass::text as name from pg_index join pg_class c on c.oid = indrelid
                 where c.relrowsecurity and indisunique and pg_get_indexdef(indexrelid) not like '%(campaign_id%'`),
  ).toEqual([]);
});

test("foreign keys stay inside one campaign, or among global tables, and use no action that Citus refuses", async () => {
  expect(
    await names(`select conname::text as name from pg_constraint k
                 join pg_class child on child.oid = conrelid join pg_class parent on parent.oid = confrelid
                 where contype = 'f' and (child.relrowsecurity <> parent.relrowsecurity or child.relrowsecurity and (
                   pg_get_constraintdef(k.oid) not like 'FOREIGN KEY (campaign_id, %(campaign_id, %'
                   or confdeltype in ('n', 'd') or confupdtype <> 'a'))`),
  ).toEqual([]);
});

test("no table has a trigger, a sequence or a generated column, which sharding and backups do not carry", async () => {
  expect(
    await names(`select tgname::text as name from pg_trigger where not tgisinternal
                 union select sequencename::text from pg_sequences where schemaname = 'public'
                 union select column_name::text from information_schema.columns where table_schema = 'public' and is_generated <> 'NEVER'`),
  ).toEqual([]);
});

test("the migrations are up to date with the schema", () => {
  const out = ".cache/migration-check";
  rmSync(out, { recursive: true, force: true });
  mkdirSync(out, { recursive: true });
  cpSync("drizzle", out, { recursive: true });
  const printed = execSync(
    `drizzle-kit generate --dialect=postgresql --casing=snake_case --schema="./src/schema/*/*.ts" --out=${out}`,
  );
  expect(String(printed)).toContain("No schema changes");
  expect(readdirSync(out)).toEqual(readdirSync("drizzle"));
});
