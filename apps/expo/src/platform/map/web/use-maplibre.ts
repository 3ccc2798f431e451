import type { RefObject } from "react";
import { useEffect, useRef, useState } from "react";
import type { Map as LibreMap } from "maplibre-gl";

import type { MapCanvasProps } from "../types";
import { createMap } from "./create-map";

interface MapLibreState {
  /** The map from its first moment: it can place a coordinate on screen long before it draws. */
  camera?: LibreMap;
  /** Set once the style has loaded and sources can be filled. */
  map?: LibreMap;
  unsupported?: boolean;
}

export function useMapLibre(
  container: RefObject<HTMLDivElement | null>,
  props: MapCanvasProps,
): MapLibreState {
  const [state, setState] = useState<MapLibreState>({});
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  useEffect(() => {
    const element = container.current!;
    try {
      const map = createMap(element, () => latest.current);
      setState({ camera: map });
      map.on("load", () => {
        // Browser tests project coordinates and wait for drawing through this.
        Object.assign(element, { map });
        setState({ camera: map, map });
      });
      return () => map.remove();
    } catch {
      setState({ unsupported: true });
    }
  }, [container]);

  return state;
}
