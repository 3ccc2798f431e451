import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import type { Shift } from "@field/validators/team/invites";

import { Column, Text } from "~/components/ui";
import { formatSpan } from "~/lib/format";

export function ShiftFacts({ shift }: { shift: Shift }): ReactElement {
  return (
    <Column gap="none" style={{ flexShrink: 1 }}>
      <Text>{shift.name}</Text>
      <Text variant="small" tone="muted">
        {formatSpan(shift)}
        {"\n"}
        {shift.place ?? t("From home")}
      </Text>
    </Column>
  );
}
