// The mark of a quality conversation, the same wherever a call shows.
import type { ReactElement } from "react";

import { Badge } from "~/components/ui";

export function QualityBadge(): ReactElement {
  return <Badge label="Quality conversation" tone="good" icon="star" />;
}
