import { useMemo } from "react";
import type { Position } from "geojson";

import type { Bounds } from "@field/rules/platform/bounds";
import { boundsOfPoints, polygonsOf } from "@field/rules/platform/bounds";

import type { MapArea, MapPin, MapScene, MapStreet } from "../types";
import { nearestInView } from "./nearest-in-view";

export const NATIVE_LIMITS = {
  islands: 300,
  pins: 250,
  labels: 40,
  streets: 300,
};

/** One native polygon. An area of many islands costs one for each. */
export interface Island {
  key: string;
  area: MapArea;
  rings: Position[][];
  bounds: Bounds;
}

export function islandsOfAreas(areas: readonly MapArea[] = []): Island[] {
  return areas.flatMap((area) =>
    polygonsOf(area.geometry).map((rings, index) => ({
      key: `${area.id}/${index}`,
      area,
      rings,
      bounds: boundsOfPoints(rings[0] ?? []),
    })),
  );
}

function useIslandsInView(areas: MapScene["areas"], view: Bounds) {
  const islands = useMemo(() => islandsOfAreas(areas), [areas]);
  return useMemo(
    () =>
      nearestInView(
        islands,
        (island) => island.bounds,
        view,
        NATIVE_LIMITS.islands,
      ),
    [islands, view],
  );
}

interface VisibleScene {
  islands: Island[];
  selectedIslands: Island[];
  labelled: MapArea[];
  pins: MapPin[];
  streets: MapStreet[];
  /** Whether something in view was left undrawn. It can still be tapped. */
  crowded: boolean;
}

export function useVisibleScene(scene: MapScene, view: Bounds): VisibleScene {
  const areas = useIslandsInView(scene.areas, view);
  const selected = useIslandsInView(scene.selected, view);
  const pins = useMemo(
    () =>
      nearestInView(
        scene.pins ?? [],
        ({ at }) => [...at, ...at],
        view,
        NATIVE_LIMITS.pins,
      ),
    [scene.pins, view],
  );
  const keptStreets = scene.offline ? scene.keptStreets : undefined;
  const streets = useMemo(
    () =>
      nearestInView(
        keptStreets ?? [],
        ({ line }) => boundsOfPoints(line),
        view,
        NATIVE_LIMITS.streets,
      ),
    [keptStreets, view],
  );
  const inView = [...new Set(areas.shown.map(({ area }) => area))];
  return {
    islands: areas.shown,
    selectedIslands: selected.shown,
    labelled:
      inView.length > NATIVE_LIMITS.labels
        ? []
        : inView.filter(({ label }) => label),
    pins: pins.shown,
    streets: streets.shown,
    crowded: areas.hidden + selected.hidden + pins.hidden > 0,
  };
}
