import { hash } from "node:crypto";
import { eq } from "drizzle-orm";
import { deburr, snakeCase } from "es-toolkit";

import { advanceCounter } from "@field/db";
import type { CampaignScope } from "@field/db";
import { keptField } from "@field/db/schema/voters/kept";
import type { KeptColumn } from "@field/validators/voters/imports";

export type KeptFieldRow = typeof keptField.$inferSelect;

export function listKeptFields({
  db,
  campaignId,
}: CampaignScope): Promise<KeptFieldRow[]> {
  return db
    .select()
    .from(keptField)
    .where(eq(keptField.campaignId, campaignId))
    .orderBy(keptField.slot);
}

/** Each column's field key. Headers of one file that differ only in punctuation still get a key each. */
export function keptKeys(columns: KeptColumn[]): string[] {
  const keys = new Set<string>();
  return columns.map(({ column }) => {
    const slug = snakeCase(
      deburr(column)
        .toLowerCase()
        .replace(/[^a-z\d]/g, " "),
    ).slice(0, 50);
    const key =
      slug && !keys.has(slug)
        ? slug
        : `${slug || "column"}_${hash("md5", column).slice(0, 6)}`;
    keys.add(key);
    return key;
  });
}

/** Adds the fields that the campaign lacks. One that it has keeps its kind, since its values were read by that. */
export async function addKeptFields(
  scope: CampaignScope,
  columns: KeptColumn[],
): Promise<void> {
  const had = new Set((await listKeptFields(scope)).map(({ key }) => key));
  const keys = keptKeys(columns);
  const fields = columns
    .map(({ column, kind }, at) => ({ key: keys[at]!, label: column, kind }))
    .filter(({ key }) => !had.has(key));
  if (fields.length === 0) return;
  const last = await advanceCounter(scope, "kept_slot", fields.length);
  await scope.db
    .insert(keptField)
    .values(
      fields.map((field, at) => ({
        ...field,
        campaignId: scope.campaignId,
        slot: last - fields.length + at + 1,
      })),
    )
    .onConflictDoNothing();
}
