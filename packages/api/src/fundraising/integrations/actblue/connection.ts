import type { SQL } from "drizzle-orm";
import { eq } from "drizzle-orm";

import type { CampaignScope } from "@field/db";
import { actBlueConnection } from "@field/db/schema/fundraising/integrations";

type Connection = typeof actBlueConnection.$inferSelect;

export function isOurs({ campaignId }: CampaignScope): SQL {
  return eq(actBlueConnection.campaignId, campaignId);
}

export async function readActBlue(
  scope: CampaignScope,
): Promise<Connection | undefined> {
  return (
    await scope.db.select().from(actBlueConnection).where(isOurs(scope))
  )[0];
}

/** Changes the connection, making it first if there is none. */
export async function saveActBlue(
  { db, campaignId }: CampaignScope,
  changes: Partial<Connection>,
): Promise<void> {
  await db
    .insert(actBlueConnection)
    .values({ ...changes, campaignId })
    .onConflictDoUpdate({ target: actBlueConnection.campaignId, set: changes });
}

/** Changes the connection, unless it has been disconnected meanwhile. */
export async function updateActBlue(
  scope: CampaignScope,
  changes: Partial<Connection>,
): Promise<void> {
  await scope.db.update(actBlueConnection).set(changes).where(isOurs(scope));
}
