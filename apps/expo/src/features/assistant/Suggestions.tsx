// The reports and drafts that the member's role may ask for, a tap each.
import type { ReactElement } from "react";

import { SUGGESTIONS } from "@field/rules/assistant/assistant-request";
import { t } from "@field/rules/platform/translate";
import { reportsFor } from "@field/validators/assistant/assistant-options";

import { Chip, ChipRow } from "~/components/ui";
import { useMember } from "~/lib/session";

interface SuggestionsProps {
  onAsk: (message: string) => void;
  onChooseTurf: () => void;
  disabled: boolean;
  scroll?: boolean;
}

export function Suggestions({
  onAsk,
  onChooseTurf,
  disabled,
  scroll,
}: SuggestionsProps): ReactElement {
  const { role } = useMember();
  return (
    <ChipRow label={t("Suggestions")} scroll={scroll}>
      {[...reportsFor(role), ...(["script", "message"] as const)].map(
        (request) => (
          <Chip
            key={request}
            label={t(SUGGESTIONS[request])}
            disabled={disabled}
            onPress={
              request === "turf"
                ? onChooseTurf
                : () => onAsk(SUGGESTIONS[request])
            }
          />
        ),
      )}
    </ChipRow>
  );
}
