// What a voter told us, chosen in words and never as a bare number.
import type { ReactElement } from "react";

import { t } from "@field/rules/platform/translate";
import { SUPPORT_LEVELS, SUPPORT_WORDS } from "@field/rules/platform/wording";

import { Chip, ChipRow, Column, Text } from "~/components/ui";

interface SupportPickerProps {
  label?: string;
  value: number | null | undefined;
  /** Tapping the chosen level clears it. */
  onChange: (support: number | null) => void;
}

export function SupportPicker({
  label = t("Where do they stand?"),
  value,
  onChange,
}: SupportPickerProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="strong">{label}</Text>
      <ChipRow label={t("Support")}>
        {SUPPORT_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={t(SUPPORT_WORDS[level]!)}
            selected={level === value}
            onPress={() => onChange(level === value ? null : level)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
