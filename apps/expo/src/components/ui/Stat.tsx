// A figure with what it counts. Several share a wrapping Row.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "~/lib/format";
import type { Tone } from "~/styles";
import { textSize } from "~/styles";
import { Text } from "./Text";

interface StatProps {
  label: string;
  value: string | number;
  detail?: string;
  tone?: Tone;
  testID?: string;
}

export function Stat({
  label,
  value,
  detail,
  tone,
  testID,
}: StatProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.stat}>
      <Text variant="title" tone={tone} style={styles.value}>
        {typeof value === "number" ? formatCount(value) : value}
      </Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: 84, maxWidth: "100%" },
  value: { ...textSize(26, 32), fontVariant: ["tabular-nums"] },
});
