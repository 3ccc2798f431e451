// Apple and Google sign-in, where the server has them set up.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { t } from "@field/rules/platform/translate";
import type { SignInProvider } from "@field/validators/team/account-options";
import { SIGN_IN_PROVIDERS } from "@field/validators/team/account-options";

import { Banner, Button, Column, Text } from "~/components/ui";
import { errorMessage } from "~/lib/api";
import { useServerOptions } from "~/lib/use-server-options";
import { isInAnotherApp } from "~/platform/app-link";
import { hasAppleSheet } from "~/platform/provider-sign-in";
import { InAppBrowserNotice } from "./InAppBrowserNotice";
import {
  finishFromBrowser,
  signInWithAppleSheet,
  startInBrowser,
} from "./provider-flows";

const NAMES: Record<SignInProvider, string> = {
  apple: "Apple",
  google: "Google",
};

export function ProviderButtons({
  onToken,
}: {
  onToken: (token: string) => Promise<void>;
}): ReactElement | null {
  const providers = useServerOptions().data?.providers;
  const { handoff, error } = useLocalSearchParams<{
    handoff?: string;
    error?: string;
  }>();
  const attempt = useMutation({
    mutationFn: async (getToken: () => Promise<string | null>) => {
      const token = await getToken();
      if (token) await onToken(token);
    },
  });
  const { mutate } = attempt;
  useEffect(() => {
    if (handoff) mutate(() => finishFromBrowser(handoff));
  }, [handoff, mutate]);

  if (!providers) return null;
  const usesAppleSheet = hasAppleSheet && providers.appleNative;
  const offered = {
    apple: usesAppleSheet || providers.apple,
    google: providers.google,
  };
  const missing = SIGN_IN_PROVIDERS.filter((provider) => !offered[provider]);

  async function start(provider: SignInProvider) {
    if (provider === "apple" && usesAppleSheet) return signInWithAppleSheet();
    const returned = await startInBrowser(provider);
    if (returned) router.setParams(returned);
    return null;
  }

  return (
    <Column gap="sm">
      {(attempt.error ?? error) ? (
        <Banner
          tone="error"
          title={t("Sign-in didn't finish")}
          message={
            attempt.error
              ? errorMessage(attempt.error)
              : t("Try again, or use an email code.")
          }
        />
      ) : null}
      {missing.length < 2 && (
        <Text variant="small" tone="muted" center>
          {t("or")}
        </Text>
      )}
      {SIGN_IN_PROVIDERS.map(
        (provider) =>
          offered[provider] && (
            <Button
              key={provider}
              label={t("Continue with {provider}", {
                provider: NAMES[provider],
              })}
              variant="secondary"
              disabled={
                attempt.isPending || (provider === "google" && isInAnotherApp)
              }
              onPress={() => mutate(() => start(provider))}
            />
          ),
      )}
      {offered.google && <InAppBrowserNotice reason="google" />}
      {missing.length > 0 && (
        <Text variant="small" tone="muted" center>
          {missing.length > 1
            ? t("Apple and Google sign-in is not set up on this server.")
            : t("{provider} sign-in is not set up on this server.", {
                provider: NAMES[missing[0]!],
              })}
        </Text>
      )}
    </Column>
  );
}
