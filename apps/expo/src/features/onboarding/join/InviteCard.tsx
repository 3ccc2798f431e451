// Which campaign a code is for.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Card, Column, Text } from "~/components/ui";
import { ShiftFacts } from "~/features/team/shifts";
import { palette } from "~/styles";
import type { InviteDetails } from "./use-invite";

const JOINING_AS = {
  volunteer: /* i18n */ "Joining as a volunteer with code {code}",
  admin: /* i18n */ "Joining as an admin with code {code}",
  finance: /* i18n */ "Joining on the finance team with code {code}",
};

export function InviteCard({
  code,
  details,
}: {
  code: string;
  details?: InviteDetails;
}): ReactElement {
  return (
    <Card accent={palette.phone}>
      <Column gap="none" aria-live="polite">
        <Text variant="heading">
          {details?.campaignName ?? t("Your campaign")}
        </Text>
        <Text variant="small" tone="muted">
          {details
            ? t(JOINING_AS[details.role], { code })
            : t("Joining with code {code}", { code })}
        </Text>
      </Column>
      {details?.shift && <ShiftFacts shift={details.shift} />}
    </Card>
  );
}
