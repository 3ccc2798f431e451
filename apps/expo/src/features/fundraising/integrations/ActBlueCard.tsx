// The ActBlue connection: webhooks for new gifts, and API keys for history.
import type { ReactElement } from "react";
import { useState } from "react";

import type {
  ActBlueStatus,
  ActBlueWebhooks,
} from "@field/validators/fundraising/integrations";

import {
  Button,
  Card,
  Column,
  confirm,
  ListRow,
  Row,
  Text,
} from "~/components/ui";
import { api } from "~/lib/api";
import { formatAgo } from "~/lib/format";
import { useAction } from "../donors/use-action";
import { EntitySheet, KeysSheet } from "./ActBlueForms";
import { SyncStatus } from "./SyncStatus";
import { WebhooksSheet } from "./WebhooksSheet";

const REPLACE = {
  title: "Make a new webhook password?",
  message:
    "The old one stops working at once, so ActBlue must be given the new one.",
  confirmLabel: "Make a new one",
  danger: true,
};
const DISCONNECT = {
  title: "Disconnect ActBlue?",
  message:
    "Its webhooks stop working and the API keys are erased. Donors and gifts stay.",
  confirmLabel: "Disconnect",
  danger: true,
};

function describeWebhooks(status: ActBlueStatus | null): string {
  if (!status?.hasWebhooks) return "Set up, to get each gift as it is made";
  return status.lastWebhookAt
    ? `Last delivery ${formatAgo(status.lastWebhookAt)}`
    : "Waiting for the first delivery";
}

export function ActBlueCard({
  status,
}: {
  status: ActBlueStatus | null;
}): ReactElement {
  const [form, setForm] = useState<"keys" | "entity" | null>(null);
  const [login, setLogin] = useState<ActBlueWebhooks | null>(null);
  const { run, busy } = useAction();

  const issueWebhooks = async () => {
    if (!busy && (!status?.hasWebhooks || (await confirm(REPLACE))))
      run(() => api.actBlue.issueWebhooks.mutate().then(setLogin));
  };
  const disconnect = async () =>
    (await confirm(DISCONNECT)) && run(() => api.actBlue.disconnect.mutate());

  return (
    <Card aria-label="ActBlue">
      <Text variant="heading" level={2}>
        ActBlue
      </Text>
      {status?.hasKeys && <SyncStatus state={status} />}
      <Column gap="none">
        <ListRow
          divider
          icon="zap"
          title="Webhooks"
          subtitle={describeWebhooks(status)}
          onPress={issueWebhooks}
        />
        <ListRow
          divider
          icon="key"
          title="API keys"
          subtitle={
            status?.hasKeys
              ? "Saved"
              : "Add, to sync two years of gifts and refunds"
          }
          onPress={() => setForm("keys")}
        />
        <ListRow
          icon="hash"
          title="Entity ID"
          subtitle={
            status?.entityId ?? "Not set, so every approved gift counts"
          }
          onPress={() => setForm("entity")}
        />
      </Column>
      {status && (
        <Row wrap>
          {status.hasKeys && (
            <Button
              compact
              variant="secondary"
              label="Sync now"
              busy={status.syncing}
              onPress={() => run(() => api.actBlue.sync.mutate())}
            />
          )}
          <Button
            compact
            variant="danger"
            label="Disconnect"
            onPress={disconnect}
          />
        </Row>
      )}
      {login && <WebhooksSheet login={login} onClose={() => setLogin(null)} />}
      {form === "keys" && <KeysSheet onClose={() => setForm(null)} />}
      {form === "entity" && (
        <EntitySheet
          entityId={status?.entityId}
          onClose={() => setForm(null)}
        />
      )}
    </Card>
  );
}
