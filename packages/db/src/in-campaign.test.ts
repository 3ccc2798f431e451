import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, beforeAll, expect, test } from "vitest";

import { inCampaign, openDatabase } from ".";
import { emptySnapshot, postgresForTests, scratchPostgres } from "./testing";

let database, scratch;
beforeAll(async () => {
  scratch = postgresForTests && (await scratchPostgres(postgresForTests));
  database = await openDatabase(
    scratch ? { url: scratch.url } : { snapshot: await emptySnapshot() },
  );
});
afterAll(async () => {
  await database.close();
  if (scratch) await scratch.drop();
});

const transact = (id, work, options) =>
  inCampaign(database, id, { now: new Date(), ...options }, work);
const addCampaign = (id) => (scope) =>
  scope.sql(
    "insert into campaign (campaign_id, name, level, state, created_at) values ($1, 'Test', 'local', 'FL', now())",
    [id],
  );

test("row-level security alone stops a query that forgot its campaign", async () => {
  const [ours, theirs] = [randomUUID(), randomUUID()];
  await transact(ours, addCampaign(ours));
  await transact(theirs, addCampaign(theirs));
  expect(
    await transact(ours, ({ sql }) => sql("select campaign_id from campaign")),
  ).toEqual([{ campaign_id: ours }]);
  await transact(ours, ({ sql }) =>
    sql("update campaign set name = 'Changed'"),
  );
  expect(
    await transact(theirs, ({ sql }) => sql("select name from campaign")),
  ).toEqual([{ name: "Test" }]);
  await expect(transact(ours, addCampaign(randomUUID()))).rejects.toThrow(
    "row-level security",
  );
});

test("the server that holds a campaign's rows compiles no plans, and keeps time in UTC", async () => {
  const id = randomUUID();
  await transact(id, addCampaign(id));
  expect(
    await transact(id, ({ sql }) =>
      sql(
        "select current_setting('jit') as jit, current_setting('timezone') as zone from campaign where campaign_id = $1",
        [id],
      ),
    ),
  ).toEqual([{ jit: "off", zone: "UTC" }]);
});

test("a read-only transaction cannot write", async () => {
  const id = randomUUID();
  await expect(
    transact(id, addCampaign(id), { readOnly: true }),
  ).rejects.toThrow("read-only");
});

test("a transaction whose failed query was swallowed is not reported as committed", async () => {
  const id = randomUUID();
  const work = async (scope) => {
    await addCampaign(id)(scope);
    await scope.sql("select 1 / 0").catch(() => undefined);
  };
  await expect(transact(id, work)).rejects.toThrow();
});

test("the change log numbers commits in order, with no gap for a slow or failed one", async () => {
  const id = randomUUID();
  const touch = (ordinal, after) =>
    transact(id, async (scope) => {
      scope.touchVoters([ordinal]);
      await after();
    });
  await Promise.allSettled([
    touch(1, () => sleep(200)),
    touch(2, () => Promise.reject(new Error("no"))),
    touch(3, () => sleep(0)),
  ]);
  const log = await transact(id, ({ sql }) =>
    sql("select version, ordinals from voter_change order by version"),
  );
  expect(log.map(({ version }) => version)).toEqual([1, 2]);
  expect(log.flatMap(({ ordinals }) => ordinals).sort()).toEqual([1, 3]);
});

test("a failed query leaves the connection usable", async () => {
  await database.prepared("select $1::int", [1]);
  await expect(database.sql("select 1 / 0")).rejects.toThrow(
    "division by zero",
  );
  expect(await database.prepared("select $1::int", [2])).toEqual([{ int4: 2 }]);
});
