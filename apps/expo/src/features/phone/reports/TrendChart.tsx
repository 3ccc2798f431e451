// A small chart over time: columns for a count, a line for a percentage.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { Row, Text } from "~/components/ui";
import { formatCount } from "~/lib/format";
import { palette, space } from "~/styles";

/** The least round number that holds the value and halves into a whole one. */
function axisTop(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  const tops = [10, 12, 16, 20, 30, 40, 60, 80, 100].map(
    (tenths) => (tenths * magnitude) / 10,
  );
  return tops.find((top) => top >= value && top % 2 === 0)!;
}

const HEIGHT = 112;
const INSET = 8;
const FEWEST_SLOTS = 4;

interface TrendPoint {
  label: string;
  /** Null where a rate has nothing to divide by. */
  value: number | null;
}

interface TrendChartProps {
  label: string;
  points: TrendPoint[];
  kind: "count" | "percent";
  color: string;
}

export function TrendChart({
  label,
  points,
  kind,
  color,
}: TrendChartProps): ReactElement {
  const top = axisTop(Math.max(...points.map(({ value }) => value ?? 0)));
  const ticks = [top, top / 2, 0];
  const slot = 100 / points.length;
  const barWidth = Math.min(slot, 100 / FEWEST_SLOTS) * 0.66;
  const y = (value: number) => INSET + (1 - value / top) * (HEIGHT - 2 * INSET);
  const marks = points.flatMap(({ value }, place) =>
    value === null ? [] : [{ x: (place + 0.5) * slot, y: y(value) }],
  );
  const ends = points.filter(
    (_, place) => place === 0 || place === points.length - 1,
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.axis}>
        {ticks.map((tick) => (
          <Text key={tick} variant="caption" tone="muted">
            {kind === "percent" ? `${tick}%` : formatCount(tick)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={HEIGHT}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x1="0"
              x2="100%"
              y1={y(tick)}
              y2={y(tick)}
              stroke={palette.line}
            />
          ))}
          {marks.map((mark, place) => {
            if (kind === "count")
              return (
                <Rect
                  key={place}
                  x={`${mark.x - barWidth / 2}%`}
                  width={`${barWidth}%`}
                  y={mark.y}
                  height={y(0) - mark.y}
                  rx={2}
                  fill={color}
                />
              );
            const from = marks[place - 1] ?? mark;
            return [
              <Line
                key={`to ${place}`}
                x1={`${from.x}%`}
                y1={from.y}
                x2={`${mark.x}%`}
                y2={mark.y}
                stroke={color}
                strokeWidth={2}
              />,
              <Circle
                key={place}
                cx={`${mark.x}%`}
                cy={mark.y}
                r={3}
                fill={color}
              />,
            ];
          })}
        </Svg>
        <Row style={points.length > 2 ? styles.ends : styles.each}>
          {ends.map((point, place) => (
            <Text key={place} variant="caption" tone="muted">
              {point.label}
            </Text>
          ))}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: space.sm },
  axis: {
    height: HEIGHT,
    justifyContent: "space-between",
    alignItems: "flex-end",
  },
  plot: { flex: 1, minWidth: 0 },
  ends: { justifyContent: "space-between" },
  each: { justifyContent: "space-around" },
});
