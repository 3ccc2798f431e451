import { pick } from "es-toolkit";

import { insertRows } from "@field/db";
import { donorImportChange } from "@field/db/schema/fundraising/donor-imports";

import type { DonorScope } from "./lock-donors";

export type ImportChange = Pick<
  typeof donorImportChange.$inferInsert,
  "of" | "rowId" | "before" | "after"
> & { importId?: string | null };

/** Keeps, for Undo, the fields in which each `after` differs from its `before`. */
export function noteChanges(
  scope: DonorScope,
  changes: ImportChange[],
): Promise<void> {
  const rows = changes.flatMap(({ importId, before, after, ...row }) => {
    const changed = Object.keys(after).filter(
      (field) => field !== "version" && after[field] !== before[field],
    );
    if (!importId || changed.length === 0) return [];
    return {
      ...row,
      campaignId: scope.campaignId,
      importId,
      before: pick(before, changed),
      after: pick(after, changed),
    };
  });
  return insertRows(scope, donorImportChange, rows);
}
