import { useEffect, useImperativeHandle, useRef, useState } from "react";
import {
  Platform,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from "react-native";
import Constants from "expo-constants";
import NativeMap, { PROVIDER_GOOGLE } from "react-native-maps";

import type { LngLat } from "@field/rules/platform/bounds";
import { googleMapStyle, MAP_THEMES } from "@field/rules/platform/map-themes";
import { t } from "@field/rules/platform/translate";

import { corner, space, typeface } from "~/styles";
import { CAMERA_MS, CREDIT_ROOM, FOLLOW_CAMERA } from "./map-metrics";
import { MapMessage } from "./MapMessage";
import {
  flatProjection,
  regionOf,
  toLatLng,
  toLngLat,
  viewOf,
} from "./native/regions";
import { SceneOverlays } from "./native/SceneOverlays";
import { useVisibleScene } from "./native/use-visible-scene";
import type { MapCanvasProps } from "./types";

const GOOGLE_STYLES = {
  day: googleMapStyle("day"),
  night: googleMapStyle("night"),
};
/** Apple's map takes a height in metres where Google's takes a zoom, which it counts one higher than we do. */
const FOLLOW = {
  pitch: FOLLOW_CAMERA.pitch,
  zoom: FOLLOW_CAMERA.zoom + 1,
  altitude: 250,
};

function hasGoogleKey(): boolean {
  const platforms = Constants.expoConfig?.extra?.hasGoogleMapsKey as
    Record<string, boolean> | undefined;
  return platforms?.[Platform.OS] ?? false;
}

/** The phones' back end: react-native-maps. Without a Google key, iOS shows Apple's map, and Android's would crash. */
export function MapCanvas(props: MapCanvasProps) {
  if (Platform.OS === "ios" || hasGoogleKey())
    return <NativeCanvas {...props} />;
  return (
    <MapMessage
      themeName={props.themeName}
      text={t(
        "This copy of the app was built without a map. To see it, open your campaign in a browser.",
      )}
    />
  );
}

function NativeCanvas(props: MapCanvasProps) {
  const { ref, themeName, initialBounds, insets, follow } = props;
  const theme = MAP_THEMES[themeName];
  const map = useRef<NativeMap>(null);
  const { width } = useWindowDimensions();
  // Its own, since `props.view` outlives the map when day turns to night.
  const [ready, setReady] = useState(false);
  const initialView = viewOf(regionOf(initialBounds), width);
  const view = props.view ?? initialView;
  const visible = useVisibleScene(props, view.bounds);
  const press = (at: LngLat) => props.onPress(at, flatProjection(view.zoom));

  useImperativeHandle(ref, () => ({
    fitTo: (bounds) =>
      map.current?.animateToRegion(regionOf(bounds), CAMERA_MS),
    zoomBy: (steps) =>
      void map.current?.getCamera().then(({ zoom, altitude }) =>
        map.current?.animateCamera(
          {
            zoom: zoom && zoom + steps,
            altitude: altitude && altitude / 2 ** steps,
          },
          { duration: CAMERA_MS },
        ),
      ),
  }));

  const [lng, lat] = follow?.at ?? [];
  const heading = follow?.heading ?? 0;
  useEffect(() => {
    if (!ready) return;
    const camera =
      lng !== undefined && lat !== undefined
        ? { ...FOLLOW, center: toLatLng([lng, lat]), heading }
        : { pitch: 0, heading: 0 };
    map.current?.animateCamera(camera, { duration: CAMERA_MS });
  }, [ready, lng, lat, heading]);

  const padding = {
    top: insets.top ?? 0,
    bottom:
      (insets.bottom ?? 0) +
      (insets.toolbar ? insets.toolbar + CREDIT_ROOM : 0),
    left: 0,
    right: 0,
  };

  return (
    <View style={styles.fill}>
      <NativeMap
        ref={map}
        testID="map"
        accessibilityLabel={props.label}
        style={styles.fill}
        provider={hasGoogleKey() ? PROVIDER_GOOGLE : undefined}
        customMapStyle={GOOGLE_STYLES[themeName]}
        userInterfaceStyle={themeName === "night" ? "dark" : "light"}
        initialRegion={regionOf(initialBounds)}
        // Android crashes on a padding that changes before the map is ready.
        mapPadding={ready ? padding : undefined}
        rotateEnabled={!!follow}
        pitchEnabled={!!follow}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        zoomTapEnabled={false}
        onMapReady={() => {
          setReady(true);
          props.onViewChange(initialView);
        }}
        onRegionChangeComplete={(region) =>
          props.onViewChange(viewOf(region, width))
        }
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== "marker-press")
            press(toLngLat(nativeEvent.coordinate));
        }}
        onLongPress={({ nativeEvent }) =>
          props.onPoint(toLngLat(nativeEvent.coordinate))
        }
      >
        <SceneOverlays
          scene={props}
          visible={visible}
          theme={theme}
          onPress={press}
        />
      </NativeMap>
      {visible.crowded && (
        <Text
          style={[
            styles.crowded,
            {
              top: (insets.top ?? 0) + space.sm,
              color: theme.text,
              backgroundColor: theme.halo,
            },
          ]}
        >
          {t("Zoom in to see everything here")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  crowded: {
    position: "absolute",
    alignSelf: "center",
    overflow: "hidden",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.input,
    ...typeface.body,
  },
});
