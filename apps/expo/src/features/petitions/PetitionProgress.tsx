// Valid signatures against the threshold.
import type { ReactElement } from "react";

import { petitionProgress } from "@field/rules/petitions/petition-progress";
import { t } from "@field/rules/platform/translate";
import type { Petition } from "@field/validators/petitions/petitions";

import { Column, ProgressBar, Row, Text } from "~/components/ui";
import { palette } from "~/styles";

export function PetitionProgress({
  validCount,
  threshold,
}: Pick<Petition, "validCount" | "threshold">): ReactElement {
  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text variant="small" tone="muted">
          {t("Valid signatures")}
        </Text>
        <Text variant="strong" testID="petition-progress">
          {petitionProgress(validCount, threshold)}
        </Text>
      </Row>
      <ProgressBar
        label={t("Valid signatures")}
        value={validCount}
        total={threshold}
        color={palette.petitions}
      />
    </Column>
  );
}
