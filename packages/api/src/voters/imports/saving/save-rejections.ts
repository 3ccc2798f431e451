import { insertRows } from "@field/db";
import type { CampaignScope } from "@field/db";
import { importRejection } from "@field/db/schema/voters/imports";

import type { FileRow } from "../rows/prepare-batch";

/** Further rejected rows are only counted. So many mean a wrong mapping or a wrong file. */
export const MAX_REJECTIONS_KEPT = 200_000;

export interface Rejection extends Partial<
  Pick<typeof importRejection.$inferSelect, "kind" | "ordinal">
> {
  source: FileRow;
  reason: string;
}

/** `earlier` is how many the import has rejected before these. */
export function saveRejections(
  scope: CampaignScope,
  importId: string,
  rejections: Rejection[],
  earlier = 0,
): Promise<void> {
  return insertRows(
    scope,
    importRejection,
    rejections
      .slice(0, Math.max(0, MAX_REJECTIONS_KEPT - earlier))
      .map(({ source, reason, kind, ordinal }) => ({
        campaignId: scope.campaignId,
        importId,
        position: source.position,
        row: source.number,
        kind: kind ?? ("other" as const),
        ordinal,
        reason: source.part ? `${source.part}: ${reason}` : reason,
        cells: source.cells,
      })),
  );
}
