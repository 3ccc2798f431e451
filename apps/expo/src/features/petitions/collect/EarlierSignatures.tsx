// The collector's last few signatures, so that those taken offline show their status once it arrives.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Badge, Column, ListRow, Section } from "~/components/ui";
import type { Capture } from "~/features/platform/outbox";
import { formatTime } from "~/lib/format";
import { StatusBadge } from "../StatusBadge";

const SHOWN = 20;

export function EarlierSignatures({
  captures,
}: {
  captures: Capture<"signature">[];
}): ReactElement | null {
  if (!captures.length) return null;
  return (
    <Section label={t("Earlier")}>
      <Column gap="none">
        {captures
          .slice(-SHOWN)
          .reverse()
          .map((capture) => (
            <ListRow
              key={capture.id}
              divider
              testID="earlier-signature"
              title={capture.payload.name}
              subtitle={
                capture.reason ?? formatTime(capture.payload.capturedAt)
              }
              trailing={badgeFor(capture)}
            />
          ))}
      </Column>
    </Section>
  );
}

function badgeFor({ state, reply }: Capture<"signature">): ReactElement {
  if (state === "refused")
    return <Badge label={t("Not accepted")} tone="error" />;
  if (state === "synced" && !reply) return <Badge label={t("Sent")} />;
  return <StatusBadge status={reply?.status ?? "pending"} />;
}
