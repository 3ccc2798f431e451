// Labelled horizontal bars, each of which can be tapped.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "~/lib/format";
import { corner, palette, space, TOUCH_SIZE } from "~/styles";
import { percentOf } from "./progress";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Bar {
  key: string;
  label: string;
  value: number;
  /** Shown in place of the plain count. */
  display?: string;
  color?: string;
}

interface BarChartProps {
  /** The chart's name for screen readers. */
  label: string;
  bars: readonly Bar[];
  /** What a full bar stands for. Left out: the largest value. */
  total?: number;
  onPress?: (bar: Bar) => unknown;
  color?: string;
}

export function BarChart({
  label,
  bars,
  total,
  onPress,
  color = palette.phone,
}: BarChartProps): ReactElement {
  const longest = total ?? Math.max(...bars.map((bar) => bar.value));
  return (
    <View role="group" aria-label={label}>
      {bars.map((bar) => {
        const figure = bar.display ?? formatCount(bar.value);
        const content = (
          <>
            <Row spread>
              <Text variant="small" style={styles.label}>
                {bar.label}
              </Text>
              <Text variant="smallStrong">{figure}</Text>
            </Row>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${percentOf(bar.value, longest)}%`,
                    backgroundColor: bar.color ?? color,
                  },
                ]}
              />
            </View>
          </>
        );
        return onPress ? (
          <Touchable
            key={bar.key}
            aria-label={`${bar.label}: ${figure}`}
            onPress={() => onPress(bar)}
            style={styles.item}
          >
            {content}
          </Touchable>
        ) : (
          <View key={bar.key} accessible style={styles.item}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TOUCH_SIZE, justifyContent: "center", gap: space.xs },
  label: { flexShrink: 1 },
  track: { borderRadius: corner.pill, backgroundColor: palette.lineFaint },
  bar: { height: 8, borderRadius: corner.pill },
});
