import { useEffect } from "react";
import type { Feature } from "geojson";
import type { GeoJSONSource, Map as LibreMap } from "maplibre-gl";

import type { MapCanvasProps } from "../types";
import type { SourceName } from "./map-style";
import {
  areaFeatures,
  draftFeatures,
  labelFeatures,
  lineFeatures,
  pinFeatures,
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
  const { areas, areaLooks, pins, lines, draft, view } = scene;
  const labelZoom = Math.ceil((view?.zoom ?? 0) * 4) / 4;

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
  useEffect(() => fillSource(map, "pins", pinFeatures(pins)), [map, pins]);
  useEffect(() => fillSource(map, "lines", lineFeatures(lines)), [map, lines]);
  useEffect(() => fillSource(map, "draft", draftFeatures(draft)), [map, draft]);
}
