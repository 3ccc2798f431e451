import type { Position } from "geojson";
import type { LatLng, Region } from "react-native-maps";

import type { Bounds, LngLat } from "@field/rules/platform/bounds";
import { centreOf } from "@field/rules/platform/bounds";

import type { MapView, ToScreen } from "../types";

const WORLD_POINTS = 512;
/** About 300 m, so that fitting a single house does not zoom past its street. */
const SMALLEST_SPAN = 0.003;

export function toLatLng([longitude, latitude]: Position): LatLng {
  return { latitude: latitude!, longitude: longitude! };
}

export function toLngLat({ longitude, latitude }: LatLng): LngLat {
  return [longitude, latitude];
}

export function regionOf(bounds: Bounds): Region {
  return {
    ...toLatLng(centreOf(bounds)),
    longitudeDelta: Math.max(SMALLEST_SPAN, (bounds[2] - bounds[0]) * 1.15),
    latitudeDelta: Math.max(SMALLEST_SPAN, (bounds[3] - bounds[1]) * 1.15),
  };
}

export function viewOf(region: Region, width: number): MapView {
  const { longitude, latitude, longitudeDelta, latitudeDelta } = region;
  return {
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((360 * width) / (WORLD_POINTS * longitudeDelta)),
  };
}

/** Web Mercator at a zoom. The native map projects only asynchronously, and a tap needs just the gaps. */
export function flatProjection(zoom: number): ToScreen {
  const perRadian = (WORLD_POINTS * 2 ** zoom) / (2 * Math.PI);
  return ([lng, lat]) => ({
    x: ((lng * Math.PI) / 180) * perRadian,
    y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) * perRadian,
  });
}
