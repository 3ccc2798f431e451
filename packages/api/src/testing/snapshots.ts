import { openIndex } from "../map/voter-index/open-index";
import { takeSnapshot } from "../map/voter-index/snapshot/take-snapshot";
import type { TestCampaign } from "./test-campaign";

/** Takes one however small the campaign is. */
export async function snapshotVoters({
  server,
  id,
}: TestCampaign): Promise<void> {
  await takeSnapshot(await openIndex(server.services, id));
}

export function forgetSnapshots({ transact }: TestCampaign): Promise<void> {
  return transact(async ({ sql, campaignId }) => {
    for (const table of ["voter_snapshot_chunk", "voter_snapshot"])
      await sql(`delete from ${table} where campaign_id = $1`, [campaignId]);
  });
}
