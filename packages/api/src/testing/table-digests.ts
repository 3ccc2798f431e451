import { listTables } from "@field/db";
import type { Queries } from "@field/db";

/** Each table's row count and a hash of its contents, for comparing two databases or two moments. */
export async function tableDigests(
  queries: Queries,
  campaignId?: string,
): Promise<Record<string, string>> {
  const digests: Record<string, string> = {};
  for (const { name, perCampaign } of await listTables(queries)) {
    if (campaignId && !perCampaign) continue;
    const [row] = await queries.sql<{ digest: string }>(
      `select count(*) || ' rows ' || coalesce(md5(string_agg(hash, '' order by hash collate "C")), '') as digest
       from (select md5(whole::text) as hash from "${name}" as whole ${campaignId ? "where campaign_id = $1" : ""}) as hashes`,
      campaignId ? [campaignId] : [],
    );
    digests[name] = row!.digest;
  }
  return digests;
}
