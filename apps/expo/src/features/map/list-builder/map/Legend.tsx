import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ShadeStep } from "@field/rules/map/shading";
import { METRICS, metricText } from "@field/rules/map/shading-metrics";
import type { ShadingMetric } from "@field/validators/map/map-options";
import { PLAIN_METRICS } from "@field/validators/map/map-options";

import { CheckRow, Icon, Row, Sheet, Text, Touchable } from "~/components/ui";
import { MapPanel } from "~/platform/map";
import { palette, TOUCH_SIZE } from "~/styles";
import { shadeBy, useBuilder } from "../builder-store";

interface LegendProps {
  /** What `steps` measure; it lags the chosen metric while new figures load. */
  metric: ShadingMetric | undefined;
  steps: ShadeStep[];
}

/** The shading's scale. Tapping it chooses what to shade by. */
export function Legend({ metric, steps }: LegendProps): ReactElement {
  const chosen = useBuilder((state) => state.metric);
  const [choosing, setChoosing] = useState(false);
  const title = chosen
    ? `Shading: ${METRICS[metric ?? chosen].title}`
    : "Shading: none";
  const choose = (next: ShadingMetric | null) => {
    shadeBy(next);
    setChoosing(false);
  };
  return (
    <>
      <Touchable onPress={() => setChoosing(true)}>
        <MapPanel style={styles.panel}>
          <Row gap="xs" spread>
            <Text variant="caption">{title}</Text>
            <Icon name="chevron-down" size={14} color={palette.muted} />
          </Row>
          <View style={styles.scale} testID="legend">
            {metric &&
              steps.map(({ from, color }) => (
                <View key={from} style={styles.step}>
                  <View style={[styles.swatch, { backgroundColor: color }]} />
                  <Text variant="caption" tone="muted" style={styles.figure}>
                    {metricText(metric, from)}
                  </Text>
                </View>
              ))}
          </View>
        </MapPanel>
      </Touchable>
      <Sheet
        open={choosing}
        title="Shade areas by"
        onClose={() => setChoosing(false)}
      >
        <View role="radiogroup" aria-label="Shade areas by">
          {PLAIN_METRICS.map((each) => (
            <CheckRow
              key={each}
              role="radio"
              label={METRICS[each].title}
              hint={METRICS[each].hint}
              checked={each === chosen}
              onChange={() => choose(each)}
            />
          ))}
          <CheckRow
            role="radio"
            label="No shading"
            checked={chosen === null}
            onChange={() => choose(null)}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    gap: 3,
    paddingVertical: 4,
  },
  scale: { flexDirection: "row", gap: 1 },
  step: { flexGrow: 1, minWidth: 34 },
  swatch: { height: 6 },
  figure: { paddingRight: 4 },
});
