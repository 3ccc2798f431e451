// What a voter told us, chosen in words and never as a bare number.
import type { ReactElement } from "react";

import { SUPPORT_LEVELS, SUPPORT_WORDS } from "@field/rules/platform/wording";

import { Chip, ChipRow, Column, Text } from "~/components/ui";

interface SupportPickerProps {
  value: number | null | undefined;
  /** Tapping the chosen level clears it. */
  onChange: (support: number | null) => void;
}

export function SupportPicker({
  value,
  onChange,
}: SupportPickerProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="strong">Where do they stand?</Text>
      <ChipRow label="Support">
        {SUPPORT_LEVELS.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={SUPPORT_WORDS[level]!}
            selected={level === value}
            onPress={() => onChange(level === value ? null : level)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
