// A connection's last sync and last error.
import type { ReactElement } from "react";

import type { SyncState } from "@field/validators/fundraising/integrations";

import { Banner, Text } from "~/components/ui";
import { formatAgo } from "~/lib/format";

export function SyncStatus({
  state: { syncing, lastSyncAt, lastError },
}: {
  state: SyncState;
}): ReactElement {
  return (
    <>
      <Text variant="small" tone="muted" role="status">
        {syncing && "Syncing, which can take a few minutes. "}
        {lastSyncAt
          ? `Last synced ${formatAgo(lastSyncAt)}.`
          : "Not synced yet."}
      </Text>
      {lastError && <Banner tone="error" message={lastError} />}
    </>
  );
}
