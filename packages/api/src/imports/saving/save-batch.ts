import { insertRows, insertVoters, reserveOrdinals } from "@field/db";
import type { CampaignScope } from "@field/db";
import { importRejection } from "@field/db/schema/imports";
import { voter } from "@field/db/schema/voters";
import type { ImportTally } from "@field/validators/import-fields";

import { followVoters } from "../../phone";
import type { PreparedBatch } from "../rows/prepare-batch";
import type { RowPlan } from "../rows/row-plan";
import { settleBatch } from "./settle-batch";
import { lockMatches } from "./voter-matcher";

/** Further rejected rows are only counted. So many mean a wrong mapping or a wrong file. */
export const MAX_REJECTIONS_KEPT = 200_000;

/** Saves a batch's voters and rejected rows, and returns the import's tally with them added. */
export async function saveBatch(
  scope: CampaignScope,
  { id, tally }: { id: string; tally: ImportTally },
  plan: RowPlan,
  batch: PreparedBatch,
): Promise<ImportTally> {
  // Takes the counter's lock, so that two imports cannot both find someone missing and add them.
  await reserveOrdinals(scope, 0);
  const matcher = await lockMatches(
    scope,
    batch.people.map(({ person }) => person),
  );
  const settled = settleBatch(plan, batch, matcher);

  if (settled.added.length > 0) await insertVoters(scope, settled.added);
  await insertRows(scope, voter, settled.changed, {
    replaceBy: ["campaignId", "id"],
  });
  const changed = settled.changed.map(({ ordinal }) => ordinal);
  scope.touchVoters(changed);
  await followVoters(scope, changed);
  await insertRows(
    scope,
    importRejection,
    settled.rejections
      .slice(0, Math.max(0, MAX_REJECTIONS_KEPT - tally.rejected))
      .map(({ source, reason, kind }) => ({
        campaignId: scope.campaignId,
        importId: id,
        position: source.position,
        row: source.number,
        kind: kind ?? ("other" as const),
        reason: source.part ? `${source.part}: ${reason}` : reason,
        cells: source.cells,
      })),
  );

  const sum = { ...tally };
  for (const key of Object.keys(sum) as (keyof ImportTally)[])
    sum[key] += settled.tally[key];
  return sum;
}
