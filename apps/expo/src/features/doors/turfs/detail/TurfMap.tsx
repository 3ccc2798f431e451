// The turf's doors as its canvassers see them.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { markStops } from "@field/rules/doors/door-status";
import type { TurfPacket } from "@field/validators/doors/turfs";

import { useIsWide } from "~/components/ui";
import { FieldMap } from "~/platform/map";
import { corner, palette } from "~/styles";
import { stopPin, turfBounds } from "../../canvass";

export function TurfMap({ turf }: { turf: TurfPacket }): ReactElement {
  const { stops, results } = turf;
  const pins = useMemo(
    () => markStops(stops, results).map((stop) => stopPin(stop)),
    [stops, results],
  );
  return (
    <View style={[styles.frame, { height: useIsWide() ? 640 : 280 }]}>
      <FieldMap
        label={`Map of ${turf.name}`}
        bounds={turfBounds(turf)}
        pins={pins}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.line,
  },
});
