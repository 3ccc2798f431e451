import { desc, eq, sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { importRejection, voterImport } from "@field/db/schema/voters/imports";
import { EMPTY_TALLY } from "@field/validators/voters/import-fields";
import type { ImportTally } from "@field/validators/voters/import-fields";
import type {
  ImportReport,
  ImportSummary,
} from "@field/validators/voters/imports";

import { found } from "../../platform/errors";
import { isImport, isRejectionOf, stands } from "./import-record";

const RECENT_IMPORTS = 20;
const { id, name, status, message, progress, position } = voterImport;
const SUMMARY = {
  id,
  name,
  status,
  message,
  progress,
  rowsRead: position,
  // An earlier release kept fewer counts.
  tally: sql<ImportTally>`${JSON.stringify(EMPTY_TALLY)}::jsonb || ${voterImport.tally}`,
};

export function recentImports({
  db,
  campaignId,
}: CampaignScope): Promise<ImportSummary[]> {
  return db
    .select(SUMMARY)
    .from(voterImport)
    .where(eq(voterImport.campaignId, campaignId))
    .orderBy(desc(voterImport.createdAt))
    .limit(RECENT_IMPORTS);
}

export async function importReport(
  scope: CampaignScope,
  importId: string,
  rejectedLimit: number,
): Promise<ImportReport> {
  const [row] = await scope.db
    .select({ ...SUMMARY, sequence: voterImport.sequence })
    .from(voterImport)
    .where(isImport(scope, importId));
  const { sequence, ...summary } = found(row, "import");
  const rejected = await scope.db
    .select({ row: importRejection.row, reason: importRejection.reason })
    .from(importRejection)
    .where(isRejectionOf(scope, importId))
    .orderBy(importRejection.position)
    .limit(rejectedLimit);
  return {
    ...summary,
    created: summary.tally.created,
    updated: summary.tally.updated,
    unchanged: summary.tally.unchanged,
    canUndo: sequence !== null && stands(summary),
    rejected,
  };
}
