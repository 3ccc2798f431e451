// A few blocks of a town, with a walk half done.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Circle, G, Path, Rect, Svg } from "~/platform/svg";
import { palette } from "~/styles";

const COLUMNS = [30, 126, 222];
const ROWS = [34, 98, 162];
const DOORS = [
  { x: 62, y: 90, color: palette.good },
  { x: 118, y: 122, color: palette.good },
  { x: 166, y: 154, color: palette.good },
  { x: 262, y: 90, color: palette.muted },
  { x: 310, y: 56, color: palette.muted },
];

export function TurfPicture(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        viewBox="0 0 340 244"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <G transform="rotate(-8 170 122)">
          {ROWS.flatMap((y, row) =>
            COLUMNS.map((x, column) => (
              <Rect
                key={`${x} ${y}`}
                x={x}
                y={y}
                width={80}
                height={48}
                rx={10}
                fill={
                  row === 1 && column < 2
                    ? `${palette.phone}40`
                    : palette.lineFaint
                }
                stroke={palette.line}
              />
            )),
          )}
          <G
            fill="none"
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M22 90h96v64h96v-32" stroke={palette.phone} />
            <Path
              d="M214 122V90h96V56"
              stroke={palette.muted}
              strokeDasharray="1 8"
            />
          </G>
          {DOORS.map(({ x, y, color }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={7}
              fill={color}
              stroke={palette.page}
              strokeWidth={3}
            />
          ))}
          <Circle cx={214} cy={122} r={22} fill={`${palette.phone}50`} />
          <Circle
            cx={214}
            cy={122}
            r={8}
            fill={palette.phone}
            stroke={palette.text}
            strokeWidth={3}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 120, maxHeight: 340 },
});
