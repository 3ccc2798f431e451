import type { ReactElement } from "react";

import type { TurfStatus } from "@field/validators/doors/turf-options";

import { Badge } from "~/components/ui";

const LOOKS = {
  draft: { label: "Draft", tone: "muted" },
  dispatched: { label: "Dispatched", tone: "link" },
  complete: { label: "Complete", tone: "good" },
} as const;

export function TurfStatusBadge({
  status,
}: {
  status: TurfStatus;
}): ReactElement {
  return <Badge {...LOOKS[status]} />;
}
