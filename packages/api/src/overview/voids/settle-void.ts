import { eq, not } from "drizzle-orm";

import { giveWay, ofCampaign } from "@field/db";
import type { CampaignScope } from "@field/db";
import { resultVoid } from "@field/db/schema/contacts/voids";

import { voidAttempts } from "../../contacts";
import { voidSignatures } from "../../petitions";
import { found } from "../../platform/errors";
import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import type { Services } from "../../platform/services";
import { transactRacing } from "../../platform/transact-racing";
import { lockMember } from "./voidable-members";

/** Applies a void, or its undoing, in short transactions, so that calls go on between them. */
export async function settleVoid(
  services: Services,
  campaignId: string,
  voidId: string,
): Promise<void> {
  const transact = transactIn(services, campaignId);
  while (await transactRacing(transact, (scope) => takeStep(scope, voidId)))
    await giveWay(services.database);
}

/** Waits its turn among the uploads and the other voids of the void's member, and returns that member. */
export async function lockVoid(
  scope: CampaignScope,
  voidId: string,
): ReturnType<typeof lockMember> {
  const [row] = await scope.db
    .select({ memberId: resultVoid.memberId })
    .from(resultVoid)
    .where(ofCampaign(scope, resultVoid, eq(resultVoid.id, voidId)));
  return lockMember(scope, found(row, "void").memberId);
}

async function takeStep(
  scope: CampaignScope,
  voidId: string,
): Promise<boolean> {
  const step = { voidId, memberId: (await lockVoid(scope, voidId)).id };
  if ((await voidAttempts(scope, step)) || (await voidSignatures(scope, step)))
    return true;
  await scope.db
    .update(resultVoid)
    .set({ settled: true })
    .where(ofCampaign(scope, resultVoid, eq(resultVoid.id, voidId)));
  return false;
}

/** Finishes those that a crash or an outage left part-way. */
export const settleVoidsChore: Chore = {
  name: "settle voids",
  everyMs: 60_000,
  atStart: true,
  async run(services) {
    const waiting = await services.database.db
      .select({ campaignId: resultVoid.campaignId, id: resultVoid.id })
      .from(resultVoid)
      .where(not(resultVoid.settled));
    for (const { campaignId, id } of waiting)
      await settleVoid(services, campaignId, id);
  },
};
