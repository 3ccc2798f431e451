import type { CampaignScope } from "@field/db";

/** The voters changed after one version, up to another, in ascending order. Null if part of that log has been pruned. */
export async function readChanges(
  scope: CampaignScope,
  after: number,
  upTo: number,
): Promise<number[] | null> {
  const changes = await scope.prepared<{ ordinals: number[] }>(
    `select to_json(ordinals) as ordinals from voter_change
     where campaign_id = $1 and version > $2 and version <= $3`,
    [scope.campaignId, after, upTo],
  );
  if (changes.length !== upTo - after) return null;
  const changed = new Set(changes.flatMap(({ ordinals }) => ordinals));
  return [...changed].sort((a, b) => a - b);
}

/** The log's present version, and the voters changed since an earlier one. `changed` is null where everyone must be read again. */
export async function changesSince(
  scope: CampaignScope,
  earlier: number | null,
): Promise<{ version: number; changed: number[] | null }> {
  const [counter] = await scope.prepared<{ value: number }>(
    "select value from counter where campaign_id = $1 and name = 'voter_change'",
    [scope.campaignId],
  );
  const version = counter?.value ?? 0;
  return {
    version,
    changed:
      earlier === null ? null : await readChanges(scope, earlier, version),
  };
}
