import type { ReactElement, Ref } from "react";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Bounds } from "@field/rules/platform/bounds";
import { MAP_THEMES } from "@field/rules/platform/map-themes";
import { t } from "@field/rules/platform/translate";

import { Column, IconButton, useIsWide } from "~/components/ui";
import { space } from "~/styles";
import { areaAt, hitTest } from "./hit-test";
import { CREDIT_ROOM } from "./map-metrics";
import { MapCanvas } from "./MapCanvas";
import type {
  MapArea,
  MapHandle,
  MapInsets,
  MapScene,
  MapTap,
  MapView,
} from "./types";
import { useMapThemeName } from "./use-map-theme";

export interface FieldMapProps extends MapScene {
  ref?: Ref<MapHandle>;
  /** The map's name for screen readers. */
  label: string;
  /** Shown at first, on Recenter, and again whenever these numbers change. */
  bounds: Bounds;
  insets?: MapInsets;
  onTap?: (tap: MapTap) => void;
  /** The area under a mouse or a long press; undefined once there is none. */
  onPreview?: (area: MapArea | undefined) => void;
  /** Called when the map comes to rest. */
  onViewChange?: (view: MapView) => void;
}

/** The one map of the app. It fills its parent, and follows the member's day, night or auto setting. */
export function FieldMap(props: FieldMapProps): ReactElement {
  const {
    ref,
    bounds,
    insets = {},
    onTap,
    onPreview,
    onViewChange,
    ...scene
  } = props;
  const themeName = useMapThemeName();
  const isWide = useIsWide();
  const canvas = useRef<MapHandle>(null);
  const [view, setView] = useState<MapView>();

  useImperativeHandle(ref, () => ({
    fitTo: (target) => canvas.current?.fitTo(target),
    zoomBy: (steps) => canvas.current?.zoomBy(steps),
  }));

  const [west, south, east, north] = bounds;
  useEffect(() => {
    canvas.current?.fitTo([west, south, east, north]);
  }, [west, south, east, north]);

  return (
    <View
      style={[styles.frame, { backgroundColor: MAP_THEMES[themeName].land }]}
    >
      {/* Android reads its light or dark setting only when the map is created. */}
      <MapCanvas
        {...scene}
        key={themeName}
        ref={canvas}
        themeName={themeName}
        initialBounds={bounds}
        insets={insets}
        view={view}
        onPress={(at, toScreen) => onTap?.(hitTest(scene, at, toScreen))}
        onPoint={(at) => onPreview?.(at && areaAt(scene.areas ?? [], at))}
        onViewChange={(next) => {
          setView(next);
          onViewChange?.(next);
        }}
      />
      {!scene.follow && (
        <Column
          gap="sm"
          style={[
            styles.controls,
            {
              bottom:
                (insets.bottom ?? 0) + (insets.buttons ?? 0) + CREDIT_ROOM,
            },
          ]}
        >
          {isWide && (
            <IconButton
              icon="plus"
              label={t("Zoom in")}
              onPress={() => canvas.current?.zoomBy(1)}
            />
          )}
          {isWide && (
            <IconButton
              icon="minus"
              label={t("Zoom out")}
              onPress={() => canvas.current?.zoomBy(-1)}
            />
          )}
          <IconButton
            icon="maximize"
            label={t("Recenter")}
            onPress={() => canvas.current?.fitTo(bounds)}
          />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  controls: { position: "absolute", right: space.md },
});
