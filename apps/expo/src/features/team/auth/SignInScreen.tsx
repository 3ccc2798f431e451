import type { ReactElement } from "react";
import { router } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Button, Column, Screen } from "~/components/ui";
import { useLanguage } from "~/lib/language";
import { useSession } from "~/lib/session";
import { EmailCodeForm } from "./EmailCodeForm";
import { ProviderButtons } from "./ProviderButtons";
import { ServerChoice } from "./ServerChoice";
import { enterAccount } from "./shared-device";

async function enter(token: string): Promise<void> {
  router.replace((await enterAccount(token)) ? "/campaigns" : "/");
}

export function SignInScreen(): ReactElement {
  useLanguage();
  const server = useSession((session) => session.server);
  return (
    <Screen
      back
      title={t("Sign in")}
      emphasis="in"
      subtitle={t("For organizers, and volunteers who added an email.")}
      width="narrow"
    >
      {server !== "" && (
        <Column key={server}>
          <EmailCodeForm onSignedIn={({ token }) => enter(token)} />
          <ProviderButtons onToken={enter} />
        </Column>
      )}
      <Button
        label={t("I have an invite code")}
        variant="link"
        onPress={() => router.replace("/join")}
      />
      <ServerChoice />
    </Screen>
  );
}
