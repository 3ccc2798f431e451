import type { Feature, Point } from "geojson";
import { feature } from "topojson-client";
import type { GeometryObject, Topology } from "topojson-specification";

import type { Layer, LayerShapes } from "@field/validators/map/layers";

import type { Shape } from "../platform/bounds";

export interface DrawableArea {
  id: string;
  label: string;
  /** A point in the ZIP layer; null where an area can be picked only from the checklist. */
  geometry: Shape | Point | null;
}

const KIND_WORDS = { precinct: "Precinct", district: "District", zip: "ZIP" };

/** A label as it reads in a sentence: "Precinct 12" where the map says "12". */
export function areaName(kind: Layer["kind"], label: string): string {
  return /^\d/.test(label) ? `${KIND_WORDS[kind]} ${label}` : label;
}

/** Unpacks the TopoJSON in which a layer travels. */
export function layerAreas({ areas, topology }: LayerShapes): DrawableArea[] {
  const { geometries } = topology.objects.areas;
  return areas.map((area, at) => ({
    ...area,
    geometry: geometryOf(topology, geometries[at]),
  }));
}

function geometryOf(
  topology: Topology,
  packed: GeometryObject | undefined,
): Shape | Point | null {
  if (!packed?.type || packed.type === "GeometryCollection") return null;
  return (feature(topology, packed) as Feature<Shape | Point>).geometry;
}
