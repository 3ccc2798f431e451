import { listTables } from "./list-tables";
import type { Database } from "./open-database";

/** Shards every campaign table by campaign across a Citus cluster. Returns those that were not sharded yet. */
export async function distributeTables(database: Database): Promise<string[]> {
  if (database.engine !== "citus")
    throw new Error(
      "This needs POSTGRES_URL to name a Citus coordinator, with the citus extension created and its workers added.",
    );
  const done = await database.sql<{ name: string }>(
    "select logicalrelid::text as name from pg_dist_partition",
  );
  const waiting = (await listTables(database))
    .filter(
      ({ name, perCampaign }) =>
        perCampaign && !done.some((table) => table.name === name),
    )
    .map(({ name }) => name);
  for (const name of waiting)
    await database.sql("select create_distributed_table($1, 'campaign_id')", [
      name,
    ]);
  return waiting;
}
