import type { ReactElement } from "react";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { chunk } from "es-toolkit/array/chunk";

import type { ShadeStep } from "@field/rules/map/shading";
import { METRICS, metricText } from "@field/rules/map/shading-metrics";
import type { Layer } from "@field/validators/map/layers";
import type { ShadingMetric } from "@field/validators/map/map-options";

import { Icon, Row, Text, Touchable } from "~/components/ui";
import { MapPanel } from "~/platform/map";
import { palette, TOUCH_SIZE } from "~/styles";
import { useBuilder } from "../builder-store";
import type { Shading } from "../use-shading";
import { ShadingSheet } from "./ShadingSheet";

interface LegendProps {
  layer: Layer;
  /** What `steps` measure; it lags the choice while new figures load. */
  shading: Shading | undefined;
  steps: ShadeStep[];
}

/** Each figure stands where its shade begins. */
function Scale({
  metric,
  steps,
}: {
  metric: ShadingMetric;
  steps: ShadeStep[];
}) {
  const { scale } = METRICS[metric];
  const isTenths = scale === "share" || scale === "score";
  return chunk(steps, isTenths ? 2 : 1).map((group, at) => (
    <View key={at} style={styles.step}>
      <View style={styles.scale}>
        {group.map(({ from, color }) => (
          <View
            key={from}
            style={[styles.swatch, { backgroundColor: color }]}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" style={styles.figure}>
        {scale === "swing" && at === 0
          ? "pts"
          : metricText(metric, group[0]!.from)}
      </Text>
    </View>
  ));
}

/** The shading's scale. Tapping it chooses what to shade by. */
export function Legend({ layer, shading, steps }: LegendProps): ReactElement {
  const isShaded = useBuilder((state) => state.metric !== null);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={styles.button}>
        <MapPanel style={styles.panel}>
          <Row gap="xs" spread>
            <Text variant="caption" numberOfLines={2} style={styles.title}>
              Shading: {isShaded ? shading?.title : "none"}
            </Text>
            <Icon name="chevron-down" size={14} color={palette.muted} />
          </Row>
          <View style={styles.scale} testID="legend">
            {shading && <Scale metric={shading.metric} steps={steps} />}
          </View>
        </MapPanel>
      </Touchable>
      {choosing && (
        <ShadingSheet layer={layer} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "100%" },
  panel: {
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    gap: 3,
    paddingVertical: 4,
  },
  title: { flexShrink: 1, maxWidth: 250 },
  scale: { flexDirection: "row", gap: 1 },
  step: { flexGrow: 1, minWidth: 34 },
  swatch: { flex: 1, height: 6 },
  figure: { paddingRight: 4 },
});
