// The mark of a quality conversation, the same wherever a call shows.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";

import { Badge } from "~/components/ui";

export function QualityBadge(): ReactElement {
  return <Badge label={t("Quality conversation")} tone="good" icon="star" />;
}
