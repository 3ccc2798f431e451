import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
} from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { omit } from "es-toolkit";

import type { CampaignScope } from "@field/db";
import { importRejection, voterImport } from "@field/db/schema/voters/imports";

import { found } from "../../platform/errors";
import { deleteFile } from "../../platform/files/stored-files";

export type ImportRecord = typeof voterImport.$inferSelect;

export const isImport = (
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined =>
  and(eq(voterImport.campaignId, campaignId), eq(voterImport.id, id));

export const isRejectionOf = (
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined =>
  and(
    eq(importRejection.campaignId, campaignId),
    eq(importRejection.importId, id),
  );

export async function getImport(
  scope: CampaignScope,
  id: string,
  { lock = false } = {},
): Promise<ImportRecord> {
  const query = scope.db.select().from(voterImport).where(isImport(scope, id));
  const [record] = await (lock ? query.for("no key update") : query);
  return found(record, "import");
}

export type Run = Omit<ImportRecord, "sample">;

/** The imports that have an undo record, in the order in which they started or were undone. */
export function listRuns({ db, campaignId }: CampaignScope): Promise<Run[]> {
  return db
    .select(omit(getTableColumns(voterImport), ["sample"]))
    .from(voterImport)
    .where(
      and(
        eq(voterImport.campaignId, campaignId),
        isNotNull(voterImport.sequence),
      ),
    )
    .orderBy(voterImport.sequence);
}

/** It has ended, and what it saved is in effect. */
export const stands = ({ status }: Pick<Run, "status">): boolean =>
  status === "done" || status === "failed";

/** The latest run of a file with the same columns, whose settings the next one starts from. */
export async function lastImportLike(
  { db, campaignId }: CampaignScope,
  fingerprint: string,
): Promise<Pick<ImportRecord, "mapping" | "choices"> | undefined> {
  const [last] = await db
    .select({ mapping: voterImport.mapping, choices: voterImport.choices })
    .from(voterImport)
    .where(
      and(
        eq(voterImport.campaignId, campaignId),
        eq(voterImport.fingerprint, fingerprint),
        inArray(voterImport.status, ["running", "done"]),
      ),
    )
    .orderBy(desc(voterImport.startedAt))
    .limit(1);
  return last;
}

export async function updateImport(
  scope: CampaignScope,
  id: string,
  changes: Partial<ImportRecord>,
): Promise<void> {
  await scope.db.update(voterImport).set(changes).where(isImport(scope, id));
}

/** Ends a running import, as done or with the reason why it failed, and lets go of its upload. */
export async function endImport(
  scope: CampaignScope,
  id: string,
  failure?: string,
): Promise<void> {
  const { status, fileId } = await getImport(scope, id, { lock: true });
  if (status !== "running") return;
  const ending = failure
    ? { status: "failed" as const, message: failure }
    : { status: "done" as const, progress: 1 };
  await updateImport(scope, id, { ...ending, fileId: null });
  if (fileId) await deleteFile(scope, fileId);
}
