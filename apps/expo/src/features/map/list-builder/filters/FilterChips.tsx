import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LinearGradient } from "expo-linear-gradient";

import type { FilterChip } from "@field/rules/map/filter-kinds";

import { Button, Chip, ChipRow, useIsWide } from "~/components/ui";
import { palette, space } from "~/styles";
import { clearFilters, useBuilder } from "../builder-store";
import { FilterFinder } from "./FilterFinder";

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
  // Read from the store, so that a filter which the server refuses can still be cleared.
  const hasFilters = useBuilder((state) => Object.keys(state.chips).length > 0);
  const shown = chips.filter(
    (chip, at) =>
      ((!isWide || unfolded) && !chip.isRare) ||
      at < ALWAYS_SHOWN ||
      chip.value !== undefined ||
      chip.id === openId,
  );
  const finder = chips.some(({ isRare }) => isRare) && (
    <FilterFinder chips={chips} onOpen={onOpen} />
  );
  const row = (
    <ChipRow label="Filters" scroll={!isWide}>
      {!isWide && finder}
      {shown.map(({ id, title, value }) => (
        <Chip
          key={id}
          label={value === undefined ? title : `${title}: ${value}`}
          selected={value !== undefined}
          expanded={id === openId}
          onPress={() => onOpen(id === openId ? undefined : id)}
        />
      ))}
      {isWide && finder}
      {isWide && chips.length > 0 && (
        <Button
          label={unfolded ? "Fewer" : "More"}
          aria-label={unfolded ? "Fewer filters" : "More filters"}
          variant="link"
          compact
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {hasFilters && (
        <Button
          label="Clear"
          aria-label="Clear filters"
          variant="link"
          compact
          onPress={clearFilters}
        />
      )}
      {!isWide && <View style={styles.pastFade} />}
    </ChipRow>
  );
  if (isWide) return row;
  // Four chips can fill a phone exactly, and only the fade then shows that there are more.
  return (
    <View>
      {row}
      <LinearGradient
        colors={[`${palette.page}00`, palette.page]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: space.xl,
    pointerEvents: "none",
  },
  pastFade: { width: space.lg },
});
