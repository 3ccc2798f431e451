// What is still on this device, and why the server refused anything that it did.
import type { ReactElement } from "react";

import { plural, t } from "@field/rules/platform/translate";
import { OUTCOME_WORDS } from "@field/validators/platform/outcomes";

import { Button, Card, ListRow } from "~/components/ui";
import { formatDateTime } from "~/lib/format";
import type { Capture } from "./captures";
import { useCaptures, useSyncStatus } from "./hooks";
import { retryCapture } from "./save-capture";
import { syncNow } from "./sync";

function describe(payload: Capture["payload"]): string {
  if (!("outcome" in payload))
    return t("Signature of {name}", { name: payload.name });
  return payload.outcome ? t(OUTCOME_WORDS[payload.outcome]) : t("Undo");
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
            ? plural(
                pending,
                "# result waiting to upload",
                "# results waiting to upload",
              )
            : t("Up to date")
        }
        subtitle={
          pending > 0
            ? t("Safe on this device until the server has them.")
            : t("0 pending")
        }
        trailing={
          pending > 0 && (
            <Button
              label={t("Sync now")}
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
          subtitle={t("Not accepted: {reason}", { reason })}
          trailing={
            <Button
              label={t("Try again")}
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
