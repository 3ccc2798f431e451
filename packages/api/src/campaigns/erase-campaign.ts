import type { CampaignScope } from "@field/db";

/** Deletes every row of the campaign. The tables come from the catalog, so a new one cannot be forgotten. */
export async function eraseCampaign(scope: CampaignScope): Promise<void> {
  const tables = await scope.sql<{ name: string }>(
    `select quote_ident(table_name) as name from information_schema.columns
     where table_schema = 'public' and column_name = 'campaign_id'`,
  );
  // Foreign keys are checked at the end of a statement, so within one the order does not matter.
  const deletions = tables.map(
    ({ name }, index) =>
      `t${index} as (delete from ${name} where campaign_id = $1)`,
  );
  await scope.sql(`with ${deletions.join(", ")} select`, [scope.campaignId]);
}
