import type { SQL } from "drizzle-orm";
import { and, eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { bankConnection } from "@field/db/schema/fundraising/integrations";

import { found } from "../../../platform/errors";

export type Bank = typeof bankConnection.$inferSelect;

export const NEEDS_RECONNECT = {
  needsReconnect: true,
  isEnding: false,
  lastError: "The bank needs you to sign in again. Choose Reconnect.",
};

export const LINK_IS_ENDING =
  "The bank will end this link within a week. Choose Reconnect to keep it.";

export function isBank(
  { campaignId }: CampaignScope,
  id: string,
): SQL | undefined {
  return and(
    eq(bankConnection.campaignId, campaignId),
    eq(bankConnection.id, id),
  );
}

export function readBanks({ db, campaignId }: CampaignScope): Promise<Bank[]> {
  return db
    .select()
    .from(bankConnection)
    .where(eq(bankConnection.campaignId, campaignId))
    .orderBy(bankConnection.name, bankConnection.id);
}

/** The bank, or a 404. */
export async function readBank(
  scope: CampaignScope,
  id: string,
): Promise<Bank> {
  return found(
    (await scope.db.select().from(bankConnection).where(isBank(scope, id)))[0],
    "bank link",
  );
}

export async function updateBank(
  scope: CampaignScope,
  id: string,
  changes: Partial<Bank>,
): Promise<void> {
  await scope.db.update(bankConnection).set(changes).where(isBank(scope, id));
}
