import { StyleSheet, Text } from "react-native";

import { MAP_THEMES } from "@field/rules/platform/map-themes";
import type { MapThemeName } from "@field/validators/platform/enums";

import { space, typeface } from "~/styles";

/** Says why there is no map, in the place of one. */
export function MapMessage(props: { themeName: MapThemeName; text: string }) {
  const color = MAP_THEMES[props.themeName].text;
  return (
    <Text role="alert" style={[styles.message, { color }]}>
      {props.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: {
    position: "absolute",
    top: "25%",
    alignSelf: "center",
    maxWidth: 340,
    padding: space.lg,
    ...typeface.body,
    fontSize: 16,
    textAlign: "center",
  },
});
