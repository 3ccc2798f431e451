// Voters contacted, with those attempted as the lighter part of the bar.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { PhoneProgress } from "@field/validators/phone/banks";

import { Column, ProgressBar, Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";

export function ContactProgress({
  contacted,
  attempted,
  total,
  color,
}: PhoneProgress & { color?: string }): ReactElement {
  return (
    <Column gap="sm">
      <ProgressBar
        label={t("Voters contacted")}
        value={contacted}
        secondary={attempted}
        total={total}
        color={color}
      />
      <Row spread wrap>
        <Text variant="smallStrong">
          {t("{contacted} of {total} contacted", {
            contacted: formatCount(contacted),
            total: formatCount(total),
          })}
        </Text>
        <Text variant="small" tone="muted">
          {t("{attempted} attempted", { attempted: formatCount(attempted) })}
        </Text>
      </Row>
    </Column>
  );
}
