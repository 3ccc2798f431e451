import { useEffect, useMemo } from "react";
import type { Feature } from "geojson";
import type { GeoJSONSource, Map as LibreMap } from "maplibre-gl";

import { MAP_THEMES } from "@field/rules/platform/map-themes";

import type { MapCanvasProps } from "../types";
import type { SourceName } from "./map-style";
import {
  areaFeatures,
  dotFeatures,
  draftFeatures,
  labelFeatures,
} from "./scene-features";

export function fillSource(
  map: LibreMap | undefined,
  source: SourceName,
  features: Feature[],
): void {
  void map
    ?.getSource<GeoJSONSource>(source)
    ?.setData({ type: "FeatureCollection", features });
}

/** Keeps each source in step with its own prop, so that only what changed is uploaded. */
export function useScene(
  map: LibreMap | undefined,
  scene: MapCanvasProps,
): void {
  const { areas, areaLooks, pins, draft, view, themeName } = scene;
  const labelZoom = Math.ceil((view?.zoom ?? 0) * 4) / 4;
  // Plain dots come by the ten thousand, which takes WebGL. Without any, a change of pins leaves MapLibre alone.
  const dots = useMemo(() => {
    const plain = pins?.filter((pin) => !pin.symbol);
    return plain?.length ? plain : undefined;
  }, [pins]);

  useEffect(() => fillSource(map, "areas", areaFeatures(areas)), [map, areas]);
  useEffect(() => {
    areas?.forEach((area, id) =>
      map?.setFeatureState(
        { source: "areas", id },
        { fill: areaLooks?.get(area.id)?.fill ?? null },
      ),
    );
  }, [map, areas, areaLooks]);
  useEffect(
    () => fillSource(map, "labels", labelFeatures(areas, areaLooks, labelZoom)),
    [map, areas, areaLooks, labelZoom],
  );
  useEffect(
    () => fillSource(map, "dots", dotFeatures(MAP_THEMES[themeName], dots)),
    [map, themeName, dots],
  );
  useEffect(() => fillSource(map, "draft", draftFeatures(draft)), [map, draft]);
}
