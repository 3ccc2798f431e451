// Voters contacted, with those attempted as the lighter part of the bar.
import type { ReactElement } from "react";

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
        label="Voters contacted"
        value={contacted}
        secondary={attempted}
        total={total}
        color={color}
      />
      <Row spread wrap>
        <Text variant="smallStrong">
          {formatCount(contacted)} of {formatCount(total)} contacted
        </Text>
        <Text variant="small" tone="muted">
          {formatCount(attempted)} attempted
        </Text>
      </Row>
    </Column>
  );
}
