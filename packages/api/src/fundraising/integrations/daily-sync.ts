import { subHours } from "date-fns";
import { and, isNotNull, isNull, lt, not, or } from "drizzle-orm";

import {
  actBlueConnection,
  bankConnection,
} from "@field/db/schema/fundraising/integrations";
import { HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import { startActBlueSync } from "./actblue/start-sync";
import { hasPlaid } from "./plaid/client";
import { startBankSync } from "./plaid/sync-job";

/** Webhooks get lost, and never reach a server with no public address. A sync that fails stays due, and is tried each hour. */
export const dailySyncChore: Chore = {
  name: "donor sync",
  everyMs: HOUR_MS,
  async run(services) {
    const { db } = services.database;
    const isDue = ({
      lastSyncAt,
    }: typeof actBlueConnection | typeof bankConnection) =>
      or(isNull(lastSyncAt), lt(lastSyncAt, subHours(services.now(), 24)));
    for (const { campaignId } of await db
      .select({ campaignId: actBlueConnection.campaignId })
      .from(actBlueConnection)
      .where(
        and(
          isNotNull(actBlueConnection.sealedKeys),
          isNull(actBlueConnection.syncId),
          isDue(actBlueConnection),
        ),
      ))
      await transactIn(
        services,
        campaignId,
      )((scope) => startActBlueSync(services, scope));

    if (!hasPlaid(services.settings)) return;
    for (const { campaignId, id } of await db
      .select({ campaignId: bankConnection.campaignId, id: bankConnection.id })
      .from(bankConnection)
      .where(
        and(
          not(bankConnection.syncing),
          not(bankConnection.needsReconnect),
          isDue(bankConnection),
        ),
      ))
      await transactIn(
        services,
        campaignId,
      )((scope) => startBankSync(services, scope, id));
  },
};
