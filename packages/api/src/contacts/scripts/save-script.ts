import { randomUUID } from "node:crypto";
import { and, eq, isNull } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { script, scriptVersion } from "@field/db/schema/contacts/scripts";
import type {
  ScriptContent,
  ScriptVersion,
} from "@field/validators/contacts/scripts";

import { found, refuse } from "../../platform/errors";
import { recordAction } from "../../team";
import { loadScript } from "./load-script";

const isListed = ({ campaignId }: CampaignScope, id: string) =>
  and(
    eq(script.campaignId, campaignId),
    eq(script.id, id),
    isNull(script.deletedAt),
  );

async function insertVersion(
  { db, campaignId, now }: CampaignScope,
  saved: ScriptVersion,
): Promise<ScriptVersion> {
  const { id: scriptId, versionId: id, ...content } = saved;
  await db
    .insert(scriptVersion)
    .values({ ...content, campaignId, id, scriptId, createdAt: now });
  return saved;
}

export async function createScript(
  scope: CampaignScope,
  content: ScriptContent,
): Promise<ScriptVersion> {
  const { db, campaignId, now } = scope;
  const [id, versionId] = [randomUUID(), randomUUID()];
  await db
    .insert(script)
    .values({ campaignId, id, currentVersionId: versionId, createdAt: now });
  return insertVersion(scope, { ...content, id, versionId, version: 1 });
}

/** Adds a version. Earlier ones stay as they were, so an old answer keeps its meaning. */
export async function reviseScript(
  scope: CampaignScope,
  {
    id,
    baseVersionId,
    ...content
  }: ScriptContent & { id: string; baseVersionId?: string },
): Promise<ScriptVersion> {
  const [locked] = await scope.db
    .select({ id: script.id })
    .from(script)
    .where(isListed(scope, id))
    .for("update");
  const current = await loadScript(scope, found(locked, "script").id);
  if (baseVersionId && baseVersionId !== current.versionId)
    throw refuse(
      "CONFLICT",
      "Someone else saved this script while you were editing it.",
    );
  const versionId = randomUUID();
  await scope.db
    .update(script)
    .set({ currentVersionId: versionId })
    .where(isListed(scope, id));
  return insertVersion(scope, {
    ...content,
    id,
    versionId,
    version: current.version + 1,
  });
}

export async function deleteScript(
  scope: CampaignScope,
  memberId: string,
  id: string,
): Promise<void> {
  const [deleted] = await scope.db
    .update(script)
    .set({ deletedAt: scope.now })
    .where(isListed(scope, id))
    .returning({ id: script.id });
  const { title } = await loadScript(scope, found(deleted, "script").id);
  await recordAction(
    scope,
    memberId,
    "deletion",
    `Deleted the script “${title}”`,
  );
}
