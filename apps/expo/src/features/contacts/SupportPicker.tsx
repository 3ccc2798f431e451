// What a voter told us, chosen in words and never as a bare number.
import type { ReactElement } from "react";

import { SUPPORT_WORDS } from "@field/rules/wording";

import { Chip, ChipRow, Column, Text } from "~/components/ui";

const LEVELS = Object.entries(SUPPORT_WORDS)
  .map(([level, label]) => ({ level: Number(level), label }))
  .reverse();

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
        {LEVELS.map(({ level, label }) => (
          <Chip
            key={level}
            role="radio"
            label={label}
            selected={level === value}
            onPress={() => onChange(level === value ? null : level)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
