// What the member asked.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { fromServer, t } from "@field/rules/platform/translate";

import { Text } from "~/components/ui";
import { corner, palette, space, tint } from "~/styles";

export function Question({ text }: { text: string }): ReactElement {
  return (
    <View role="group" aria-label={t("You asked")} style={styles.bubble}>
      <Text>{fromServer(text)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: corner.card,
    backgroundColor: tint(palette.phone),
  },
});
