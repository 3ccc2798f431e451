import type { ReactElement } from "react";

import { counted } from "@field/rules/platform/wording";
import type { TurfOverlap } from "@field/validators/doors/turfs";

import { Banner } from "~/components/ui";

const NAMED = 3;

export function OverlapWarning({
  overlaps,
}: {
  overlaps: TurfOverlap[];
}): ReactElement | null {
  if (!overlaps.length) return null;
  const named = overlaps
    .slice(0, NAMED)
    .map(({ name, doors }) => `${name} (${counted(doors, "door")})`)
    .join(", ");
  const rest =
    overlaps.length > NAMED
      ? ` and ${counted(overlaps.length - NAMED, "other")}`
      : "";
  return (
    <Banner
      tone="caution"
      title={`This overlaps ${counted(overlaps.length, "open turf")} from another list`}
      message={`${named}${rest}. Those doors could be knocked twice.`}
    />
  );
}
