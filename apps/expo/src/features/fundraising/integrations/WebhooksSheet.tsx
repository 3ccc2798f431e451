// What to give ActBlue when asking for webhooks. The password cannot be shown again.
import type { ReactElement } from "react";

import type { ActBlueWebhooks } from "@field/validators/fundraising/integrations";

import {
  Banner,
  Button,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
  toast,
} from "~/components/ui";
import { copyText } from "~/platform/share";

export function WebhooksSheet({
  login,
  onClose,
}: {
  login: ActBlueWebhooks;
  onClose: () => void;
}): ReactElement {
  const { donation, refund, cancellation } = login.webhookUrls;
  const values = {
    Username: login.username,
    Password: login.password,
    "ActBlue Default": donation,
    "ActBlue Default Refunds": refund,
    "ActBlue Default Cancellations": cancellation,
  };
  const copy = async (text: string) => {
    await copyText(text);
    toast("Copied");
  };
  return (
    <Sheet
      title="ActBlue webhooks"
      subtitle="Request these three webhooks in ActBlue's dashboard, each with this username and password."
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Banner
        tone="caution"
        message="Copy the password now. It is not shown again."
      />
      {!donation.startsWith("https:") && (
        <Banner
          tone="caution"
          message="ActBlue delivers only to a public https:// address, which this server does not have yet."
        />
      )}
      {Object.entries(values).map(([label, value]) => (
        <Row key={label}>
          <Column fill gap="none">
            <Text variant="smallStrong">{label}</Text>
            <Text variant="small" tone="muted" selectable testID={label}>
              {value}
            </Text>
          </Column>
          <IconButton
            icon="copy"
            label={`Copy ${label}`}
            onPress={() => copy(value)}
          />
        </Row>
      ))}
    </Sheet>
  );
}
