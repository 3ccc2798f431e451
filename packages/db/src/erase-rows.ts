import { errorCode } from "./database-error";
import { isDiskNearlyFull, usingDiskReserve } from "./embedded/disk-guard";
import { giveWay } from "./embedded/give-way";
import { shrinkTables } from "./embedded/vacuum";
import { inCampaign } from "./in-campaign";
import { listTables } from "./list-tables";
import type { TableFacts } from "./list-tables";
import type { Database } from "./open-database";
import { BYTES_PER_PAGE, storedBytes } from "./row-sizes";

const ROWS_PER_BATCH = 1_000;
const STILL_REFERRED_TO = "23503";

/** Empties every table of one campaign while the others carry on. It may be stopped, and run again later. */
export async function eraseRows(
  database: Database,
  campaignId: string,
  signal?: AbortSignal,
): Promise<void> {
  const childrenFirst = (await listTables(database))
    .filter(({ perCampaign }) => perCampaign)
    .reverse();
  const emptied = new Set<TableFacts>();
  // A request that was under way may add a row behind the sweep, so it ends only on finding nothing.
  for (let foundAny = true; foundAny;) {
    foundAny = false;
    try {
      for (const table of await withRows(database, campaignId, childrenFirst))
        while (
          !signal?.aborted &&
          (await eraseBatch(database, campaignId, table))
        ) {
          foundAny = true;
          emptied.add(table);
        }
    } catch (error) {
      if (errorCode(error) !== STILL_REFERRED_TO) throw error;
      foundAny = true;
    }
  }
  if (isDiskNearlyFull(database.pool)) await shrinkTables(database, emptied);
}

async function withRows(
  database: Database,
  campaignId: string,
  tables: TableFacts[],
): Promise<TableFacts[]> {
  const checks = tables.map(
    ({ name }) =>
      `exists (select from "${name}" where campaign_id = $1) as "${name}"`,
  );
  const [has] = await inCampaign(
    database,
    campaignId,
    { now: new Date(), keyed: true, readOnly: true },
    ({ sql }) =>
      sql<Record<string, boolean>>(`select ${checks.join()}`, [campaignId]),
  );
  return tables.filter(({ name }) => has![name]);
}

/** On a database server a long statement holds up nobody, so a batch is all the rows. */
function inBatch({ engine }: Database, table: TableFacts): string {
  if (engine === "citus") return "campaign_id = $1";
  // By address, each page is written once. In an index's order, a table larger than the cache is written over and over.
  if (engine !== "embedded")
    return `ctid = any (array(select ctid from "${table.name}" where campaign_id = $1))`;
  return `ctid = any (array(
    select ctid from (
      select ctid, sum(${storedBytes(table)}) over (rows between unbounded preceding and 1 preceding) as bytes_before
      from "${table.name}" where campaign_id = $1 limit ${ROWS_PER_BATCH}) as first_rows
    where coalesce(bytes_before, 0) < ${BYTES_PER_PAGE}))`;
}

/** False once the table has no row of the campaign. */
async function eraseBatch(
  database: Database,
  campaignId: string,
  table: TableFacts,
): Promise<boolean> {
  const [erased] = await usingDiskReserve(database.pool, () =>
    inCampaign(
      database,
      campaignId,
      { now: new Date(), keyed: true },
      ({ sql }) =>
        sql<{ count: number }>(
          `with erased as (delete from "${table.name}" where ${inBatch(database, table)} returning 1) select count(*) from erased`,
          [campaignId],
        ),
    ),
  );
  if (!erased?.count) return false;
  // Deleting writes to the log too, whose files can be used again after a checkpoint.
  if (isDiskNearlyFull(database.pool)) await database.sql("checkpoint");
  await giveWay(database);
  return true;
}
