import { randomUUID } from "node:crypto";
import { eq, isNull } from "drizzle-orm";

import { ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { resultVoid } from "@field/db/schema/contacts/voids";
import { describeResults, totalResults } from "@field/rules/team/result-counts";
import type { MadeVoid } from "@field/validators/contacts/voids";

import { recordAction } from "../../team";
import { countResults } from "./count-results";
import type { Reach } from "./count-results";
import { lockVoid } from "./settle-void";
import { lockMember } from "./voidable-members";

/** Records the order. `settleVoid` then carries it out. */
export async function createVoid(
  scope: CampaignScope,
  actorId: string,
  { since, captureIds, ...asked }: Reach,
): Promise<MadeVoid> {
  const { id: memberId, displayName } = await lockMember(scope, asked.memberId);
  const counts = await countResults(scope, { memberId, since, captureIds });
  const id = randomUUID();
  await scope.db.insert(resultVoid).values({
    ...counts,
    campaignId: scope.campaignId,
    id,
    memberId,
    since: since ? new Date(since) : null,
    captureIds,
    createdBy: actorId,
    createdAt: scope.now,
  });
  await recordAction(
    scope,
    actorId,
    "deletion",
    `Voided ${describeResults(counts)} by ${displayName}`,
  );
  return { id, voided: totalResults(counts) };
}

/** Withdraws the order; a second time, it does nothing. `settleVoid` then brings the results back. */
export async function undoVoid(
  scope: CampaignScope,
  actorId: string,
  id: string,
): Promise<void> {
  const { displayName } = await lockVoid(scope, id);
  const [counts] = await scope.db
    .update(resultVoid)
    .set({ undoneAt: scope.now, settled: false })
    .where(
      ofCampaign(
        scope,
        resultVoid,
        eq(resultVoid.id, id),
        isNull(resultVoid.undoneAt),
      ),
    )
    .returning({
      calls: resultVoid.calls,
      doors: resultVoid.doors,
      signatures: resultVoid.signatures,
    });
  if (counts)
    await recordAction(
      scope,
      actorId,
      "change",
      `Undid the void of ${describeResults(counts)} by ${displayName}`,
    );
}
