import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { RangeFilter } from "@field/rules/map/filter-chips";

import { Column, Field, Row } from "~/components/ui";
import { space } from "~/styles";
import { changeFilters, useBuilder } from "../builder-store";

const ENDS = [
  ["min", "From"],
  ["max", "To"],
] as const;

/** A range of the admin's own, where no ready-made one fits. Either end may be left open. */
export function RangeFields({ filter }: { filter: RangeFilter }): ReactElement {
  const band = useBuilder((state) => state.chips[filter]) ?? {};
  const backwards = (band.min ?? 0) > (band.max ?? Infinity);

  const setEnd = (end: "min" | "max", text: string) => {
    const digits = text.replace(/\D/g, "");
    const next = { ...band, [end]: digits ? Number(digits) : undefined };
    changeFilters({
      [filter]: (next.min ?? next.max) === undefined ? undefined : next,
    });
  };
  return (
    <Row gap="md" style={styles.row}>
      {ENDS.map(([end, label]) => (
        <Column key={end} fill>
          <Field
            label={label}
            placeholder="Any"
            inputMode="numeric"
            maxLength={3}
            value={String(band[end] ?? "")}
            error={
              end === "max" && backwards
                ? `Enter ${band.min} or more.`
                : undefined
            }
            onChangeText={(text) => setEnd(end, text)}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: space.sm },
});
