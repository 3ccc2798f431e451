// The turf's pins and route, flat or tilted to follow the member.
import type { ReactElement } from "react";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { centreOf } from "@field/rules/platform/bounds";
import { t } from "@field/rules/platform/translate";
import type { TurfPacket } from "@field/validators/doors/turfs";

import { Avatar, Text } from "~/components/ui";
import { useMember } from "~/lib/session";
import { FieldMap, MapPanel } from "~/platform/map";
import { corner, palette, space } from "~/styles";
import { stopPin, turfBounds } from "./stop-pin";
import type { DeviceLocation } from "./use-location";
import type { Walk } from "./use-walk";
import { WeatherChip } from "./weather/WeatherChip";

interface CanvassMapProps {
  turf: TurfPacket;
  walk: Walk;
  location: DeviceLocation;
  is3d: boolean;
  offline: boolean;
  onOpen: (stopId: string) => void;
}

export function CanvassMap({
  turf,
  walk,
  location,
  is3d,
  offline,
  onOpen,
}: CanvassMapProps): ReactElement {
  const { displayName, photoUrl } = useMember();
  const { fix, isLost } = location;
  const bounds = useMemo(() => turfBounds(turf), [turf]);
  const scene = useMemo(() => {
    const { stops, route, start } = walk;
    const [next] = route;
    const path = [...(start ? [start] : []), ...route.map(({ at }) => at)];
    return {
      // The next stop comes last, so that it is drawn on top.
      pins: [
        ...stops.filter((stop) => stop !== next).map((stop) => stopPin(stop)),
        ...(next ? [stopPin(next, true)] : []),
      ],
      lines: path.length > 1 ? [{ id: "route", path }] : [],
    };
  }, [walk]);
  const avatar = (
    <View style={styles.avatar}>
      <Avatar name={displayName} photoUrl={photoUrl} size={is3d ? 44 : 28} />
    </View>
  );
  return (
    <View style={styles.fill}>
      <FieldMap
        {...scene}
        label={t("Map of {name}", { name: turf.name })}
        bounds={bounds}
        keptStreets={turf.streets}
        offline={offline}
        user={fix && { at: fix.at, avatar }}
        follow={is3d ? fix : undefined}
        onTap={({ pin }) => pin && onOpen(pin.id)}
      />
      {is3d && (
        <View style={styles.overlay}>
          <WeatherChip baseUrl={turf.weatherUrl} at={centreOf(bounds)} />
          {!fix && (
            <MapPanel>
              <Text variant="small" role="status">
                {isLost
                  ? t("No position yet. Check that location services are on.")
                  : t("Finding your position…")}
              </Text>
            </MapPanel>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: "absolute",
    top: 12,
    left: space.md,
    right: space.md,
    alignItems: "flex-start",
    gap: space.sm,
    pointerEvents: "none",
  },
  avatar: {
    borderRadius: corner.pill,
    borderWidth: 3,
    borderColor: palette.text,
    backgroundColor: palette.page,
  },
});
