// What became of the signature just added.
import type { ReactElement } from "react";

import { SIGNATURE_WORDS } from "@field/rules/petitions/petition-progress";

import { Banner } from "~/components/ui";
import { retryCapture, useSyncStatus } from "~/features/platform/outbox";
import type { Capture } from "~/features/platform/outbox";

const VERDICTS = {
  valid: { tone: "good", message: "Matches the voter file, and counts." },
  duplicate: {
    tone: "caution",
    message: "This voter has already signed, so it does not count again.",
  },
  invalid: {
    tone: "error",
    message:
      "No match in the voter file. Kept, but not counted. If it was mistyped, add it again.",
  },
  pending: {
    tone: "info",
    message:
      "Saved on this device. It will be checked once you are back online.",
  },
} as const;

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
        title={`Not accepted: ${name}`}
        message={`${reason} It is still on this device.`}
        action={{ label: "Try again", onPress: () => retryCapture(id) }}
      />
    );
  // Another tab of this browser got the reply.
  if (state === "synced" && !reply)
    return (
      <Banner
        title={`Sent: ${name}`}
        message="Your organizer can see its status."
      />
    );
  if (!reply && !isStalled)
    return (
      <Banner
        title={`Checking: ${name}`}
        message="Looking in the voter file…"
      />
    );
  const status = reply?.status ?? "pending";
  return (
    <Banner
      {...VERDICTS[status]}
      title={`${SIGNATURE_WORDS[status]}: ${name}`}
    />
  );
}
