// Who on a list is left out of its turfs, and why.
import type { ReactElement } from "react";

import { counted } from "@field/rules/platform/wording";
import type { ListCoverage } from "@field/validators/doors/turfs";

import { Text } from "~/components/ui";

export function CoverageNote({
  inNoTurf,
  withoutDoor,
}: ListCoverage): ReactElement {
  return (
    <Text variant="small" tone="muted">
      {inNoTurf
        ? `${counted(inNoTurf, "voter is", "voters are")} in no turf.`
        : "Every voter with a door is in a turf."}
      {withoutDoor > 0 &&
        ` ${counted(withoutDoor, "voter has", "voters have")} no door, being placed by ZIP area only.`}
    </Text>
  );
}
