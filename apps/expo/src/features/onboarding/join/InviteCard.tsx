// Which campaign a code is for.
import type { ReactElement } from "react";

import { Card, Column, Text } from "~/components/ui";
import { palette } from "~/styles";
import type { InviteDetails } from "./use-invite";

const AS_ROLE = {
  volunteer: "as a volunteer",
  admin: "as an admin",
  finance: "on the finance team",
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
          {details?.campaignName ?? "Your campaign"}
        </Text>
        <Text variant="small" tone="muted">
          {details ? `Joining ${AS_ROLE[details.role]}` : "Joining"} with code{" "}
          {code}
        </Text>
      </Column>
    </Card>
  );
}
