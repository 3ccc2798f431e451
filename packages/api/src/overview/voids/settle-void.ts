import { giveWay } from "@field/db";
import type { CampaignScope } from "@field/db";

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
  const [row] = await scope.sql<{ memberId: string }>(
    `select member_id as "memberId" from result_void where campaign_id = $1 and id = $2`,
    [scope.campaignId, voidId],
  );
  return lockMember(scope, found(row, "void").memberId);
}

async function takeStep(
  scope: CampaignScope,
  voidId: string,
): Promise<boolean> {
  const step = { voidId, memberId: (await lockVoid(scope, voidId)).id };
  if ((await voidAttempts(scope, step)) || (await voidSignatures(scope, step)))
    return true;
  await scope.sql(
    "update result_void set settled = true where campaign_id = $1 and id = $2",
    [scope.campaignId, voidId],
  );
  return false;
}

/** Finishes those that a crash or an outage left part-way. */
export const settleVoidsChore: Chore = {
  name: "settle voids",
  everyMs: 60_000,
  atStart: true,
  async run(services) {
    const waiting = await services.database.sql<{
      campaignId: string;
      id: string;
    }>(
      `select campaign_id as "campaignId", id from result_void where not settled`,
    );
    for (const { campaignId, id } of waiting)
      await settleVoid(services, campaignId, id);
  },
};
