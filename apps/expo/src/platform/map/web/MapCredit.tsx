// The strip along a map's foot that credits its base map. Google's policy sets its name's sizes and clear space.
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { MapTheme } from "@field/rules/platform/map-themes";

import { space, typeface } from "~/styles";
import type { BaseMapSource } from "./use-base-map";

const GOOGLE_MAPS = "Google Maps";
const GOOGLE_TYPE = {
  font: "400 14px/16px Roboto, sans-serif",
  whiteSpace: "nowrap",
  color: "#FFFFFF",
  background: "#1F1F1F",
  boxShadow: "0 0 0 3px #1F1F1F",
};

export function MapCredit({
  notice,
  google,
  theme,
  bottom,
}: BaseMapSource & { theme: MapTheme; bottom: number }): ReactElement {
  const colors = { color: theme.streetName, backgroundColor: theme.land };
  return (
    <View style={[styles.strip, { bottom }]}>
      {google && (
        <View style={styles.google}>
          {google.logoUrl ? (
            <img src={google.logoUrl} alt={GOOGLE_MAPS} height={16} />
          ) : (
            <span translate="no" style={GOOGLE_TYPE}>
              {GOOGLE_MAPS}
            </span>
          )}
        </View>
      )}
      {notice ? <Text style={[styles.notice, colors]}>{notice}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  google: { marginHorizontal: 10, marginBottom: 5 },
  notice: {
    flexShrink: 1,
    marginLeft: "auto",
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopLeftRadius: space.sm,
    ...typeface.body,
    fontSize: 10,
  },
});
