// What is still on this device, and why the server refused anything that it did.
import type { ReactElement } from "react";

import { counted } from "@field/rules/platform/wording";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Button, Card, ListRow } from "~/components/ui";
import { formatDateTime } from "~/lib/format";
import type { Capture } from "./captures";
import { useCaptures, useSyncStatus } from "./hooks";
import { retryCapture } from "./save-capture";
import { syncNow } from "./sync";

function describe(payload: Capture["payload"]): string {
  if (!("outcome" in payload)) return `Signature of ${payload.name}`;
  return payload.outcome ? OUTCOME_WORDS[payload.outcome] : "Undo";
}

export function SyncStatusCard(): ReactElement {
  const { pending, isSyncing } = useSyncStatus();
  const refused = [
    ...useCaptures("attempt"),
    ...useCaptures("signature"),
  ].filter(({ state }) => state === "refused");
  return (
    <Card rows>
      <ListRow
        icon={pending > 0 ? "cloud-off" : "check-circle"}
        title={
          pending > 0
            ? `${counted(pending, "result")} waiting to upload`
            : "Up to date"
        }
        subtitle={
          pending > 0
            ? "Safe on this device until the server has them."
            : "0 pending"
        }
        trailing={
          pending > 0 && (
            <Button
              label="Sync now"
              variant="secondary"
              compact
              busy={isSyncing}
              onPress={syncNow}
            />
          )
        }
      />
      {refused.map(({ id, payload, reason }) => (
        <ListRow
          key={id}
          icon="alert-triangle"
          title={`${describe(payload)}, ${formatDateTime(payload.capturedAt)}`}
          subtitle={`Not accepted: ${reason}`}
          trailing={
            <Button
              label="Try again"
              variant="secondary"
              compact
              onPress={() => retryCapture(id)}
            />
          }
        />
      ))}
    </Card>
  );
}
