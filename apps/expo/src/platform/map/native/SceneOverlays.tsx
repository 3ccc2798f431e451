import { StyleSheet, Text, View } from "react-native";
import { Polyline } from "react-native-maps";

import type { LngLat } from "@field/rules/platform/bounds";
import { innerPointOf } from "@field/rules/platform/inner-point";
import type { MapTheme } from "@field/rules/platform/map-themes";
import { t } from "@field/rules/platform/translate";

import { corner, typeface } from "~/styles";
import { inkOn } from "../map-metrics";
import { pinLook } from "../pin-look";
import type { MapPin, MapScene } from "../types";
import { IslandPolygon } from "./IslandPolygon";
import { MapMarker } from "./MapMarker";
import { toLatLng } from "./regions";
import type { useVisibleScene } from "./use-visible-scene";
import { islandsOfAreas, NATIVE_LIMITS } from "./use-visible-scene";

interface Props {
  scene: MapScene;
  visible: ReturnType<typeof useVisibleScene>;
  theme: MapTheme;
  /** Markers swallow the map's own tap, so each passes its position on. */
  onPress: (at: LngLat) => void;
}

/** Google's street map lies under the fills, and must show through. */
const AREA_OPACITY = { normal: 0.5, dimmed: 0.25 };

export function SceneOverlays({ scene, visible, theme, onPress }: Props) {
  const { areaLooks, selected, previewed, lines, draft = [], user } = scene;
  const opacity = selected?.length ? AREA_OPACITY.dimmed : AREA_OPACITY.normal;
  return (
    <>
      {visible.streets.map(({ line, major }, index) => (
        <Polyline
          key={index}
          coordinates={line.map(toLatLng)}
          strokeColor={theme.street}
          strokeWidth={major ? 6 : 4}
        />
      ))}
      {visible.islands.map(({ key, area, rings }) => (
        <IslandPolygon
          key={key}
          rings={rings}
          fill={areaLooks?.get(area.id)?.fill ?? theme.area}
          opacity={opacity}
          stroke={theme.border}
          strokeWidth={1}
          zIndex={1}
        />
      ))}
      {visible.selectedIslands.map(({ key, area, rings }) => (
        <IslandPolygon
          key={`selected/${key}`}
          rings={rings}
          fill={areaLooks?.get(area.id)?.fill ?? theme.selected}
          opacity={AREA_OPACITY.dimmed}
          stroke={theme.selected}
          strokeWidth={3}
          zIndex={3}
        />
      ))}
      {islandsOfAreas(previewed && [previewed])
        .slice(0, NATIVE_LIMITS.islands)
        .map(({ key, rings }) => (
          <IslandPolygon
            key={`previewed/${key}`}
            rings={rings}
            fill={theme.text}
            opacity={0.1}
            stroke={theme.text}
            strokeWidth={2}
            zIndex={2}
          />
        ))}
      {lines?.map(({ id, path, color = theme.route }) => (
        <Polyline
          key={id}
          coordinates={path.map(toLatLng)}
          strokeColor={color}
          strokeWidth={3}
          zIndex={4}
        />
      ))}
      {draft.length >= 2 && (
        <IslandPolygon
          rings={[[...draft]]}
          fill={theme.selected}
          opacity={0.18}
          stroke={theme.selected}
          strokeWidth={2.5}
          zIndex={5}
        />
      )}
      {draft.map((at, index) => (
        <MapMarker key={index} at={at} zIndex={8} onPress={onPress}>
          <PinFace pin={{ id: "", at, color: theme.selected }} theme={theme} />
        </MapMarker>
      ))}
      {visible.labelled.map(({ id, label, geometry }) => {
        const text = [label, areaLooks?.get(id)?.caption]
          .filter(Boolean)
          .join("\n");
        return (
          <MapMarker
            key={`label/${id}/${text}`}
            at={innerPointOf(geometry)}
            zIndex={6}
            onPress={onPress}
          >
            <Text
              style={[
                styles.text,
                styles.label,
                { color: theme.text, textShadowColor: theme.halo },
              ]}
            >
              {text}
            </Text>
          </MapMarker>
        );
      })}
      {visible.pins.map((pin) => (
        <MapMarker
          key={[pin.id, pin.color, pin.symbol, pin.active].join("/")}
          at={pin.at}
          label={pin.label}
          zIndex={7}
          onPress={onPress}
        >
          <PinFace pin={pin} theme={theme} />
        </MapMarker>
      ))}
      {user && (
        <MapMarker
          at={user.at}
          label={t("Your position")}
          zIndex={9}
          onPress={onPress}
        >
          {user.avatar}
        </MapMarker>
      )}
    </>
  );
}

function PinFace({ pin, theme }: { pin: MapPin; theme: MapTheme }) {
  const { color, radius, ringColor } = pinLook(pin, theme);
  const size = 2 * radius + 4;
  return (
    <View
      style={[
        styles.pin,
        {
          width: size,
          height: size,
          backgroundColor: color,
          borderColor: ringColor,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.text, { color: inkOn(pin.color) }]}
      >
        {pin.symbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: 2,
  },
  text: { ...typeface.strong, fontSize: 12, textAlign: "center" },
  label: { textShadowRadius: 3 },
});
