// A pin's colour and symbol beside its words, which also makes the list the map's key.
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { DoorStatus } from "@field/rules/doors/door-status";

import { Text } from "~/components/ui";
import { corner } from "~/styles";
import { statusLook } from "./stop-pin";

interface StatusMarkProps {
  status: DoorStatus;
  /** A place on the route, shown instead of the symbol. */
  place?: number;
}

export function StatusMark({ status, place }: StatusMarkProps): ReactElement {
  const { color, symbol } = statusLook(status);
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: color }]}>
      <Text
        variant="smallStrong"
        tone={status === "unknocked" ? "default" : "onLight"}
      >
        {place ?? symbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
  },
});
