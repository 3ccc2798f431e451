// The single-use link that the server prints: it opens the sample campaign as the first account.
import type { ReactElement } from "react";
import { useEffect } from "react";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { EmptyState, Loading, Screen } from "~/components/ui";
import { signIn } from "~/lib/account";
import { api, errorMessage } from "~/lib/api";
import { useSession } from "~/lib/session";

async function openSample(key: string): Promise<void> {
  const { token, campaignId } = await api.sample.start.mutate({ key });
  await signIn(token, campaignId);
  router.replace("/map");
}

export function FirstRunScreen(): ReactElement {
  const { key = "" } = useLocalSearchParams<{ key?: string }>();
  const isSignedIn = useSession((session) => session.token !== null);
  const { mutate, error } = useMutation({ mutationFn: openSample });
  useEffect(() => mutate(key), [key, mutate]);
  return (
    <Screen title="A sample campaign" emphasis="sample" width="narrow">
      {error ? (
        <EmptyState
          icon="link"
          title="This link didn't open"
          message={errorMessage(error)}
          action={{
            label: isSignedIn ? "Go to Home" : "Sign in",
            onPress: () => router.replace(isSignedIn ? "/" : "/sign-in"),
          }}
        />
      ) : (
        <Loading label="Building an invented town, with voters, precincts and a phone bank…" />
      )}
    </Screen>
  );
}
