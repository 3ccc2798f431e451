import { randomUUID } from "node:crypto";

import { insertRows, reserveOrdinals } from "@field/db";
import type { CampaignScope } from "@field/db";
import { importRejection } from "@field/db/schema/voters/imports";
import { voter } from "@field/db/schema/voters/voters";
import type { ImportTally } from "@field/validators/voters/import-fields";

import { votersChanged } from "../../events";
import type { PreparedBatch } from "../rows/prepare-batch";
import type { RowPlan } from "../rows/row-plan";
import { settleBatch } from "./settle-batch";
import { lockMatches } from "./voter-matcher";

/** Further rejected rows are only counted. So many mean a wrong mapping or a wrong file. */
const MAX_REJECTIONS_KEPT = 200_000;

/** Saves a batch's voters and rejected rows, and returns the import's tally with them added. `onWriting` tells when the database has long work in hand. */
export async function saveBatch(
  scope: CampaignScope,
  { id, tally }: { id: string; tally: ImportTally },
  plan: RowPlan,
  batch: PreparedBatch,
  onWriting?: () => void,
): Promise<ImportTally> {
  // Takes the counter's lock, so that two imports cannot both find someone missing and add them.
  let ordinal = await reserveOrdinals(scope, 0);
  const matcher = await lockMatches(
    scope,
    batch.people.map(({ person }) => person),
  );
  // Ids that start alike land together in the primary key, which keeps a large import steady.
  const idStart = randomUUID().slice(0, 8);
  const settled = settleBatch(plan, batch, matcher, () => ({
    campaignId: scope.campaignId,
    id: idStart + randomUUID().slice(8),
    ordinal: ordinal++,
  }));

  const voters = [...settled.added, ...settled.changed];
  const writing = insertRows(
    scope,
    voter,
    voters,
    settled.changed.length > 0
      ? { key: ["campaignId", "id"], replace: true }
      : "fail",
  );
  onWriting?.();
  await writing;
  if (settled.added.length > 0)
    await reserveOrdinals(scope, settled.added.length);
  scope.touchVoters(voters.map((one) => one.ordinal));
  await votersChanged.announce(
    scope,
    settled.changed.map((one) => one.ordinal),
  );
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
