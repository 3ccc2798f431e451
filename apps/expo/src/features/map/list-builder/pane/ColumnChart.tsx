import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FilterChart } from "@field/rules/map/filter-charts";
import { MAP_THEMES } from "@field/rules/platform/map-themes";
import type { Filters } from "@field/validators/map/filters";

import { Column, Row, SectionLabel, Text, Touchable } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { palette, space, typeface } from "~/styles";

const TALLEST = 48;

interface ColumnChartProps {
  chart: FilterChart;
  onPress: (change: Filters) => void;
}

/** Upright bars, short enough for three charts to share the pane. Tapping one filters to it. */
export function ColumnChart({
  chart,
  onPress,
}: ColumnChartProps): ReactElement {
  const most = Math.max(1, ...chart.bars.map(({ count }) => count));
  return (
    <Column gap="xs" role="group" aria-label={`${chart.title} chart`}>
      <Row spread>
        <SectionLabel>{chart.title}</SectionLabel>
        {chart.rest > 0 && (
          <Text variant="caption" tone="muted">
            {formatCount(chart.rest)} {chart.restLabel}
          </Text>
        )}
      </Row>
      <View style={styles.bars}>
        {chart.bars.map(({ label, count, chosen, change }) => (
          <Touchable
            key={label}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${label}: ${formatCount(count)}`}
            onPress={() => onPress(change)}
            style={styles.column}
          >
            <View style={styles.plot}>
              <Text
                variant="caption"
                tone={count ? "default" : "muted"}
                center
                numberOfLines={1}
              >
                {formatCount(count)}
              </Text>
              <View
                style={[
                  styles.bar,
                  { height: 2 + (TALLEST * count) / most },
                  !count && styles.empty,
                  chosen && styles.chosen,
                ]}
              />
            </View>
            <Text
              variant="caption"
              tone={chosen ? "default" : "muted"}
              center
              numberOfLines={label.includes(" ") ? 2 : 1}
              style={typeface.body}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "flex-start" },
  column: { flex: 1, gap: space.xs },
  plot: { minHeight: TALLEST + 20, justifyContent: "flex-end", gap: 2 },
  bar: {
    marginHorizontal: space.xs,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    // The map's own hue: one colour for every party.
    backgroundColor: MAP_THEMES.night.shades[3],
  },
  empty: { backgroundColor: palette.lineStrong },
  chosen: { backgroundColor: palette.text },
});
