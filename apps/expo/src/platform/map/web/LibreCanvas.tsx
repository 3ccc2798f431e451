import { useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { MAP_THEMES } from "@field/rules/platform/map-themes";
import { t } from "@field/rules/platform/translate";

import { CAMERA_MS, FOLLOW_CAMERA } from "../map-metrics";
import { MapMessage } from "../MapMessage";
import type { MapCanvasProps } from "../types";
import { fitOptions } from "./fit-options";
import { MapCredit } from "./MapCredit";
import { PaintedScene } from "./PaintedScene";
import { useBaseMap } from "./use-base-map";
import { useMapLibre } from "./use-maplibre";
import { useScene } from "./use-scene";
import { UserMarker } from "./UserMarker";

const NO_WEBGL =
  /* i18n */ "This browser cannot draw maps, because WebGL is off or missing. Everything else on this screen still works.";

/** The browser's back end. Reach it only through MapCanvas, or every route will load MapLibre. */
export function LibreCanvas(props: MapCanvasProps) {
  const { ref, themeName, insets, view, follow, user, draft, previewed } =
    props;
  const theme = MAP_THEMES[themeName];
  const container = useRef<HTMLDivElement>(null);
  const { camera, map, unsupported } = useMapLibre(container, props);
  const credit = useBaseMap(map, themeName, view, props.keptStreets);
  useScene(map, props);

  useImperativeHandle(ref, () => ({
    fitTo: (bounds) =>
      map?.fitBounds(bounds, {
        ...fitOptions(insets),
        duration: CAMERA_MS,
      }),
    zoomBy: (steps) =>
      map?.zoomTo(map.getZoom() + steps, { duration: CAMERA_MS }),
  }));

  const [lng, lat] = follow?.at ?? [];
  const bearing = follow?.heading ?? 0;
  useEffect(() => {
    if (lng !== undefined && lat !== undefined)
      map?.easeTo({
        ...FOLLOW_CAMERA,
        center: [lng, lat],
        bearing,
        duration: CAMERA_MS,
      });
    else if (map?.getPitch())
      map.easeTo({ pitch: 0, bearing: 0, duration: CAMERA_MS });
  }, [map, lng, lat, bearing]);

  const cursor = draft ? "crosshair" : previewed ? "pointer" : "grab";
  return (
    <View style={styles.fill}>
      <div
        ref={container}
        data-testid="map"
        style={{ position: "absolute", inset: 0, cursor, userSelect: "none" }}
      />
      {camera && <PaintedScene map={camera} theme={theme} scene={props} />}
      {camera && user && <UserMarker map={camera} {...user} />}
      {credit && (
        <MapCredit {...credit} theme={theme} bottom={insets.bottom ?? 0} />
      )}
      {unsupported && <MapMessage themeName={themeName} text={t(NO_WEBGL)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
});
