import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { script, scriptVersion } from "@field/db/schema/contacts/scripts";
import type {
  ScriptSummary,
  ScriptVersion,
} from "@field/validators/contacts/scripts";

import { found } from "../../platform/errors";

const versionColumns = {
  id: scriptVersion.scriptId,
  versionId: scriptVersion.id,
  version: scriptVersion.version,
  title: scriptVersion.title,
  body: scriptVersion.body,
  questions: scriptVersion.questions,
  closing: scriptVersion.closing,
  voicemail: scriptVersion.voicemail,
  paidForBy: scriptVersion.paidForBy,
  talkingPoints: scriptVersion.talkingPoints,
  textMessage: scriptVersion.textMessage,
  translations: scriptVersion.translations,
};

const isCurrentVersion = and(
  eq(scriptVersion.campaignId, script.campaignId),
  eq(scriptVersion.id, script.currentVersionId),
);

/** A script's current version, or a 404. A deleted script still loads, for the work that uses it. */
export async function loadScript(
  { db, campaignId }: CampaignScope,
  id: string,
): Promise<ScriptVersion> {
  const [row] = await db
    .select(versionColumns)
    .from(script)
    .innerJoin(scriptVersion, isCurrentVersion)
    .where(and(eq(script.campaignId, campaignId), eq(script.id, id)));
  return found(row, "script");
}

/** These versions, newest first. Unknown ids are left out. */
export async function loadScriptVersions(
  { db, campaignId }: CampaignScope,
  versionIds: string[],
): Promise<ScriptVersion[]> {
  if (versionIds.length === 0) return [];
  return db
    .select(versionColumns)
    .from(scriptVersion)
    .where(
      and(
        eq(scriptVersion.campaignId, campaignId),
        inArray(scriptVersion.id, versionIds),
      ),
    )
    .orderBy(desc(scriptVersion.version));
}

export async function listScripts({
  db,
  campaignId,
}: CampaignScope): Promise<ScriptSummary[]> {
  const rows = await db
    .select({
      id: script.id,
      title: scriptVersion.title,
      version: scriptVersion.version,
      questionCount: sql<number>`jsonb_array_length(${scriptVersion.questions})`,
      updatedAt: scriptVersion.createdAt,
    })
    .from(script)
    .innerJoin(scriptVersion, isCurrentVersion)
    .where(and(eq(script.campaignId, campaignId), isNull(script.deletedAt)))
    .orderBy(desc(scriptVersion.createdAt), scriptVersion.title);
  return rows.map((row) => ({
    ...row,
    updatedAt: row.updatedAt.toISOString(),
  }));
}
