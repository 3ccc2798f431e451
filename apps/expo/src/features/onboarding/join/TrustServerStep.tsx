// Asked before an installed app sends anything to a server that it has not used.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Banner, Button, Card, goBack, Text } from "~/components/ui";
import { EXPOSED_MESSAGE, isExposed } from "~/lib/server-origin";
import { changeServer, useSession } from "~/lib/session";
import { JoinStep } from "./JoinStep";

export function TrustServerStep({ origin }: { origin: string }): ReactElement {
  const account = useSession((session) => session.account);
  const address = (
    <Card>
      <Text variant="strong">{origin}</Text>
    </Card>
  );
  const cancel = (
    <Button label={t("Cancel")} variant="secondary" onPress={() => goBack()} />
  );
  if (isExposed(origin))
    return (
      <JoinStep
        step={1}
        title={t("This link is not safe")}
        emphasis="safe"
        message={t(EXPOSED_MESSAGE)}
      >
        {address}
        {cancel}
      </JoinStep>
    );
  return (
    <JoinStep
      step={1}
      title={t("Trust this server?")}
      emphasis="server?"
      message={t(
        "Continue only if this link came from a campaign that you know.",
      )}
    >
      {address}
      {origin.startsWith("http:") && (
        <Banner
          tone="caution"
          message={t(
            "This address is not encrypted. Use it only on your campaign's own Wi-Fi.",
          )}
        />
      )}
      {account && (
        <Banner
          tone="caution"
          message={
            account.codeOnly
              ? t(
                  "This signs you out of your current campaign. You have no email there, so you would need a return code to get back in.",
                )
              : t("This signs you out of your current campaign.")
          }
        />
      )}
      <Button
        label={t("Trust and continue")}
        onPress={() => changeServer(origin)}
      />
      {cancel}
    </JoinStep>
  );
}
