// Asked before an installed app sends anything to a server that it has not used.
import type { ReactElement } from "react";

import { Banner, Button, Card, goBack, Text } from "~/components/ui";
import { changeServer, useSession } from "~/lib/session";
import { JoinStep } from "./JoinStep";

export function TrustServerStep({ origin }: { origin: string }): ReactElement {
  const account = useSession((session) => session.account);
  return (
    <JoinStep
      step={1}
      title="Trust this server?"
      emphasis="server?"
      message="Continue only if this link came from a campaign that you know."
    >
      <Card>
        <Text variant="strong">{origin}</Text>
      </Card>
      {origin.startsWith("http:") && (
        <Banner
          tone="caution"
          message="This address is not encrypted. Use it only on your campaign's own Wi-Fi."
        />
      )}
      {account && (
        <Banner
          tone="caution"
          message={`This signs you out of your current campaign.${account.codeOnly ? " You have no email there, so you would need a return code to get back in." : ""}`}
        />
      )}
      <Button label="Trust and continue" onPress={() => changeServer(origin)} />
      <Button label="Cancel" variant="secondary" onPress={() => goBack()} />
    </JoinStep>
  );
}
