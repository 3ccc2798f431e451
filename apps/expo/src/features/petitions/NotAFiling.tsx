import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Text } from "~/components/ui";

export function NotAFiling(): ReactElement {
  return (
    <Text variant="small" tone="muted">
      {t(
        "This tracks a petition drive. It is not a legal filing: ask your election office what it accepts.",
      )}
    </Text>
  );
}
