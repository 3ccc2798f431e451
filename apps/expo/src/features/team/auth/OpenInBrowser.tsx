// Leads from another app's browser to the phone's own, with the session if there is one.
import type { ReactElement } from "react";
import { useMutation } from "@tanstack/react-query";

import { t } from "@field/rules/platform/translate";

import { Banner, Column, toast } from "~/components/ui";
import { useSyncStatus } from "~/features/platform/outbox";
import { api, errorMessage } from "~/lib/api";
import { useSession } from "~/lib/session";
import { openAppLink } from "~/platform/app-link";
import { copyText } from "~/platform/share";

export interface OpenInBrowserProps {
  reason: "session" | "google";
}

/** Gives the plain link too, since an app is free to ignore the request. */
async function openInBrowser(): Promise<string> {
  const { token, server } = useSession.getState();
  const link = token
    ? (await api.devices.link.mutate()).url
    : `${server}/app/sign-in`;
  openAppLink(
    navigator.userAgent.includes("Android")
      ? link.replace(/^(\w+)(.*)/, "intent$2#Intent;scheme=$1;end")
      : `x-safari-${link}`,
  );
  return link;
}

export default function OpenInBrowser({
  reason,
}: OpenInBrowserProps): ReactElement | null {
  const {
    data: link,
    error,
    mutate,
  } = useMutation({
    mutationFn: openInBrowser,
  });
  // Results that have not uploaded would be left behind.
  if (useSyncStatus().pending > 0) return null;
  return (
    <Column gap="sm">
      <Banner
        title={t("You're in another app's browser")}
        message={
          reason === "google"
            ? t("Google doesn't allow its sign-in here.")
            : t("Move to your own browser, so you can come back signed in.")
        }
        action={{ label: t("Open in my browser"), onPress: () => mutate() }}
      />
      {error && <Banner tone="error" message={errorMessage(error)} />}
      {link && (
        <Banner
          message={t("Nothing opened? Paste the link into your browser.")}
          action={{
            label: t("Copy link"),
            onPress: () => copyText(link).then(() => toast(t("Link copied"))),
          }}
        />
      )}
    </Column>
  );
}
