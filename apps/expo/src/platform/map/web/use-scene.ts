import { useEffect } from "react";
import type { Feature } from "geojson";
import type { GeoJSONSource, Map as LibreMap } from "maplibre-gl";

import { AREA_OPACITY } from "../map-metrics";
import type { MapScene } from "../types";
import type { SourceName } from "./map-style";
import { areaOpacity } from "./map-style";
import {
  areaFeatures,
  draftFeatures,
  labelFeatures,
  lineFeatures,
  pinFeatures,
  selectedFeatures,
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

/** Keeps each source in step with its own prop, so a tap uploads the selection and nothing else. */
export function useScene(map: LibreMap | undefined, scene: MapScene): void {
  const { areas, areaLooks, selected, previewed, pins, lines, draft } = scene;
  const dimmed = !!selected?.length;

  useEffect(() => fillSource(map, "areas", areaFeatures(areas)), [map, areas]);
  useEffect(() => {
    areas?.forEach((area, id) =>
      map?.setFeatureState(
        { source: "areas", id },
        { fill: areaLooks?.get(area.id)?.fill ?? null },
      ),
    );
    fillSource(map, "labels", labelFeatures(areas, areaLooks));
  }, [map, areas, areaLooks]);
  useEffect(
    () => fillSource(map, "selected", selectedFeatures(selected, areaLooks)),
    [map, selected, areaLooks],
  );
  useEffect(() => {
    const opacity = dimmed ? AREA_OPACITY.dimmed : AREA_OPACITY.normal;
    map?.setPaintProperty("area-fills", "fill-opacity", areaOpacity(opacity));
  }, [map, dimmed]);
  useEffect(
    () => fillSource(map, "previewed", areaFeatures(previewed && [previewed])),
    [map, previewed],
  );
  useEffect(() => fillSource(map, "pins", pinFeatures(pins)), [map, pins]);
  useEffect(() => fillSource(map, "lines", lineFeatures(lines)), [map, lines]);
  useEffect(() => fillSource(map, "draft", draftFeatures(draft)), [map, draft]);
}
