import { clamp } from "es-toolkit/math/clamp";
import type { Feature, Geometry } from "geojson";

import type { LngLat } from "@field/rules/platform/bounds";
import { boundsOf } from "@field/rules/platform/bounds";
import { innerPointOf } from "@field/rules/platform/inner-point";
import type { MapTheme } from "@field/rules/platform/map-themes";
import type { Town } from "@field/validators/map/basemap";

import type { RouterOutputs } from "~/lib/api";
import { pinLook } from "../pin-look";
import type { MapArea, MapPin, MapScene } from "../types";
import { pixelsPerDegree } from "./camera";

type Looks = MapScene["areaLooks"];

function feature(geometry: Geometry, properties: object = {}): Feature {
  return { type: "Feature", geometry, properties };
}

function point(coordinates: LngLat, properties?: object): Feature {
  return feature({ type: "Point", coordinates }, properties);
}

/** Numbered by position, so that shading can change without sending the shapes again. */
export function areaFeatures(areas: readonly MapArea[] = []): Feature[] {
  return areas.map(({ geometry }, id) => ({ ...feature(geometry), id }));
}

const PIXELS_NEEDED = { label: 40, caption: 76 };

/** Only for areas that are wide enough at this zoom to hold a label, and perhaps a caption. */
export function labelFeatures(
  areas: readonly MapArea[] = [],
  looks: Looks,
  zoom: number,
): Feature[] {
  return areas.flatMap(({ id, label, geometry }) => {
    const [west, , east] = boundsOf(geometry);
    const width = (east - west) * pixelsPerDegree(zoom);
    if (!label || width < PIXELS_NEEDED.label) return [];
    const caption = width >= PIXELS_NEEDED.caption && looks?.get(id)?.caption;
    return point(innerPointOf(geometry), {
      label,
      caption: caption ? `\n${caption}` : "",
    });
  });
}

const UNCROWDED_DOTS = 200;

export function dotFeatures(
  theme: MapTheme,
  dots: readonly MapPin[] = [],
): Feature[] {
  // At full size, a town's dots run together into one blot. A few need not shrink.
  const farScale = clamp(Math.sqrt(UNCROWDED_DOTS / dots.length), 0.5, 1);
  return dots.map((dot) =>
    point(dot.at, { id: dot.id, farScale, ...pinLook(dot, theme) }),
  );
}

export function streetFeatures(
  streets: RouterOutputs["basemap"]["streets"]["streets"] = [],
): Feature[] {
  return streets.map(({ line, ...properties }) =>
    feature({ type: "LineString", coordinates: line }, properties),
  );
}

export function townFeatures(towns: readonly Town[] = []): Feature[] {
  return towns.map(({ name, at }, rank) => point(at, { name, rank }));
}

export function draftFeatures(corners: readonly LngLat[] = []): Feature[] {
  const edge =
    corners.length >= 3
      ? feature({ type: "Polygon", coordinates: [[...corners, corners[0]!]] })
      : feature({ type: "LineString", coordinates: [...corners] });
  return [
    ...(corners.length >= 2 ? [edge] : []),
    ...corners.map((corner) => point(corner)),
  ];
}
