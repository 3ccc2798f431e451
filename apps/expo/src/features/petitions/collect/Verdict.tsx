// What became of the signature just added.
import type { ReactElement } from "react";

import { SIGNATURE_WORDS } from "@field/rules/petitions/petition-progress";
import { t } from "@field/rules/platform/translate";

import { Banner } from "~/components/ui";
import { retryCapture, useSyncStatus } from "~/features/platform/outbox";
import type { Capture } from "~/features/platform/outbox";

const verdicts = () =>
  ({
    valid: { tone: "good", message: t("Matches the voter file, and counts.") },
    duplicate: {
      tone: "caution",
      message: t("This voter has already signed, so it does not count again."),
    },
    invalid: {
      tone: "error",
      message: t(
        "No match in the voter file. Kept, but not counted. If it was mistyped, add it again.",
      ),
    },
    pending: {
      tone: "info",
      message: t(
        "Saved on this device. It will be checked once you are back online.",
      ),
    },
  }) as const;

export function Verdict({
  id,
  payload: { name },
  state,
  reason,
  reply,
}: Capture<"signature">): ReactElement {
  const { isStalled } = useSyncStatus();
  if (state === "refused")
    return (
      <Banner
        tone="error"
        title={t("Not accepted: {name}", { name })}
        message={t("{reason} It is still on this device.", { reason })}
        action={{ label: t("Try again"), onPress: () => retryCapture(id) }}
      />
    );
  // Another tab of this browser got the reply.
  if (state === "synced" && !reply)
    return (
      <Banner
        title={t("Sent: {name}", { name })}
        message={t("Your organizer can see its status.")}
      />
    );
  if (!reply && !isStalled)
    return (
      <Banner
        title={t("Checking: {name}", { name })}
        message={t("Looking in the voter file…")}
      />
    );
  const status = reply?.status ?? "pending";
  return (
    <Banner
      {...verdicts()[status]}
      title={`${t(SIGNATURE_WORDS[status])}: ${name}`}
    />
  );
}
