import { subHours } from "date-fns";

import { HOUR_MS } from "@field/rules/platform/durations";

import type { Chore } from "../../platform/jobs/job";
import { transactIn } from "../../platform/services";
import { startActBlueSync } from "./actblue/start-sync";
import { hasPlaid } from "./plaid/client";
import { startBankSync } from "./plaid/sync-job";

const DUE = "(last_sync_at is null or last_sync_at < $1)";

/** Webhooks get lost, and never reach a server with no public address. A sync that fails stays due, and is tried each hour. */
export const dailySyncChore: Chore = {
  name: "donor sync",
  everyMs: HOUR_MS,
  async run(services) {
    const due = (query: string) =>
      services.database.sql<{ campaign_id: string; id: string }>(query, [
        subHours(services.now(), 24),
      ]);
    for (const { campaign_id } of await due(
      `select campaign_id from actblue_connection where sealed_keys is not null and sync_id is null and ${DUE}`,
    ))
      await transactIn(
        services,
        campaign_id,
      )((scope) => startActBlueSync(services, scope));

    if (!hasPlaid(services.settings)) return;
    for (const { campaign_id, id } of await due(
      `select campaign_id, id from bank_connection where not syncing and not needs_reconnect and ${DUE}`,
    ))
      await transactIn(
        services,
        campaign_id,
      )((scope) => startBankSync(services, scope, id));
  },
};
