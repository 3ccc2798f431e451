import type { CampaignScope } from "@field/db";
import type { Settings } from "@field/env";
import type { Connections } from "@field/validators/fundraising/integrations";

import { readActBlue } from "./actblue/connection";
import { countDepositsToReview } from "./deposits/list-deposits";
import { LINK_IS_ENDING, readBanks } from "./plaid/banks";
import { hasPlaid } from "./plaid/client";

/** How each connection is doing. No credential leaves the server. */
export async function readConnections(
  scope: CampaignScope,
  settings: Settings,
): Promise<Connections> {
  const actBlue = await readActBlue(scope);
  return {
    actBlue: actBlue
      ? {
          hasWebhooks: actBlue.webhookDigest !== null,
          lastWebhookAt: actBlue.lastWebhookAt?.toISOString() ?? null,
          hasKeys: actBlue.sealedKeys !== null,
          entityId: actBlue.entityId,
          syncing: actBlue.syncId !== null,
          lastSyncAt: actBlue.lastSyncAt?.toISOString() ?? null,
          lastError: actBlue.lastError,
        }
      : null,
    canLinkBanks: hasPlaid(settings),
    banks: (await readBanks(scope)).map(
      ({
        id,
        name,
        needsReconnect,
        isEnding,
        syncing,
        lastSyncAt,
        lastError,
      }) => ({
        id,
        name,
        needsReconnect: needsReconnect || isEnding,
        syncing,
        lastSyncAt: lastSyncAt?.toISOString() ?? null,
        lastError: lastError ?? (isEnding ? LINK_IS_ENDING : null),
      }),
    ),
    depositsToReview: await countDepositsToReview(scope),
  };
}
