import type { ReactElement } from "react";

import { SIGNATURE_WORDS } from "@field/rules/petitions/petition-progress";
import { t } from "@field/rules/platform/translate";

import { Badge } from "~/components/ui";

const TONES = {
  valid: "good",
  duplicate: "caution",
  invalid: "error",
  outside: "caution",
  doubtful: "caution",
  pending: "muted",
} as const;

export function StatusBadge({
  status,
}: {
  status: keyof typeof SIGNATURE_WORDS;
}): ReactElement {
  return <Badge label={t(SIGNATURE_WORDS[status])} tone={TONES[status]} />;
}
