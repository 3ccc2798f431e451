// Where a device's QR code and the operator's link lead. It waits for a tap, so that a link preview spends nothing.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { t } from "@field/rules/platform/translate";

import { Banner, Button, Screen } from "~/components/ui";
import { enterAccount } from "~/features/team/auth";
import { api, errorMessage } from "~/lib/api";
import { useSession } from "~/lib/session";
import { OpenInAppButton } from "./OpenInAppButton";
import { TrustServerStep } from "./TrustServerStep";
import { untrustedServer } from "./untrusted-server";

async function signInWithLink(key: string): Promise<void> {
  const { token } = await api.auth.link.mutate({ key });
  await enterAccount(token);
  router.replace("/");
}

export function SignInLinkScreen(): ReactElement {
  const { key = "", server } = useLocalSearchParams<{
    key?: string;
    server?: string;
  }>();
  const newServer = useSession(() => untrustedServer(server));
  const { mutate, isPending, error } = useMutation({
    mutationFn: signInWithLink,
  });
  if (newServer) return <TrustServerStep origin={newServer} />;
  return (
    <Screen
      back
      title={t("Sign in here")}
      emphasis="here"
      subtitle={t(
        "This link works once. Use it only if it came from your own device, or from whoever runs your campaign's server.",
      )}
      width="narrow"
    >
      {error && <Banner tone="error" message={errorMessage(error)} />}
      <Button
        label={t("Sign in on this device")}
        busy={isPending}
        onPress={() => mutate(key)}
      />
      <OpenInAppButton route="sign-in-link" params={{ key }} />
    </Screen>
  );
}
