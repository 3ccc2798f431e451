// A spinner, centred in the room it is given.
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { t } from "@field/rules/platform/translate";

import { palette, space } from "~/styles";
import { Text } from "./Text";

export function Loading({ label }: { label?: string }): ReactElement {
  return (
    <View role="status" style={styles.frame}>
      <ActivityIndicator
        aria-label={label ?? t("Loading")}
        color={palette.muted}
      />
      {label ? (
        <Text tone="muted" center>
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
});
