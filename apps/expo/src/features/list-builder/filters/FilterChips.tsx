import type { ReactElement } from "react";
import { useState } from "react";

import type { FilterChip } from "@field/rules/filter-chips";

import { Button, Chip, ChipRow, useIsWide } from "~/components/ui";
import { changeFilters } from "../builder-store";

interface FilterChipsProps {
  chips: FilterChip[];
  openId: FilterChip["id"] | undefined;
  onOpen: (id: FilterChip["id"] | undefined) => void;
}

const ALWAYS_SHOWN = 6;

/** One chip for each filter. A phone scrolls through them all; a wide screen folds the rarer ones away. */
export function FilterChips({
  chips,
  openId,
  onOpen,
}: FilterChipsProps): ReactElement {
  const isWide = useIsWide();
  const [unfolded, setUnfolded] = useState(false);
  const inUse = chips.filter(({ value }) => value !== undefined);
  const shown = chips.filter(
    (chip, at) =>
      !isWide ||
      unfolded ||
      at < ALWAYS_SHOWN ||
      inUse.includes(chip) ||
      chip.id === openId,
  );
  return (
    <ChipRow label="Filters" scroll={!isWide}>
      {shown.map(({ id, title, value }) => (
        <Chip
          key={id}
          label={value === undefined ? title : `${title}: ${value}`}
          selected={value !== undefined}
          expanded={id === openId}
          onPress={() => onOpen(id === openId ? undefined : id)}
        />
      ))}
      {isWide && chips.length > 0 && (
        <Button
          label={unfolded ? "Fewer" : "More"}
          aria-label={unfolded ? "Fewer filters" : "More filters"}
          variant="link"
          compact
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {inUse.length > 1 && (
        <Button
          label="Clear filters"
          variant="link"
          compact
          onPress={() => inUse.forEach(({ cleared }) => changeFilters(cleared))}
        />
      )}
    </ChipRow>
  );
}
