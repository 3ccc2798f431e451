import { feature } from "topojson-client";
import type {
  GeometryObject,
  MultiPolygon,
  Topology,
} from "topojson-specification";

import { GeoFileError } from "../files/geo-file-error";
import type { RawFeature } from "./to-boundaries";
import { checkLimit, shapesIn } from "./to-boundaries";

/** The features of GeoJSON (a collection, a feature or a bare geometry) or of TopoJSON. */
export function readJsonFeatures(text: string): RawFeature[] {
  let json: { type?: unknown; features?: unknown; coordinates?: unknown };
  try {
    json = JSON.parse(text) as typeof json;
  } catch {
    throw new GeoFileError(
      "This file is not valid JSON; it may have been cut short. Download it again and retry.",
    );
  }
  if (json.type === "Topology") return topologyFeatures(json as Topology);
  if (json.type === "FeatureCollection" && Array.isArray(json.features)) {
    return json.features.filter(Boolean) as RawFeature[];
  }
  if (json.type === "Feature") return [json as RawFeature];
  if (json.coordinates ?? json.type === "GeometryCollection") {
    return [{ geometry: json as RawFeature["geometry"] }];
  }
  throw new GeoFileError(
    "This JSON file is neither GeoJSON nor TopoJSON. Export it as GeoJSON and retry.",
  );
}

/** A topology often carries outlines beside its areas; the object with the most areas is taken. */
function topologyFeatures(topology: Topology): RawFeature[] {
  try {
    const sets = (Object.values(topology.objects) as GeometryObject[]).map(
      areasOf,
    );
    const areas = sets.sort((a, b) => b.length - a.length)[0] ?? [];
    // Counted before unpacking, since a line that is stored once may be used any number of times.
    let vertices = 0;
    for (const arc of areas.flatMap(({ arcs }) => arcs.flat(2)))
      vertices += Math.max(1, topology.arcs[arc < 0 ? ~arc : arc]!.length - 1);
    checkLimit("vertices", vertices);
    if (!topology.arcs.every((line) => line.every(isPosition)))
      throw new Error("Not a line");
    return areas.map((area) => feature(topology, area));
  } catch (error) {
    if (error instanceof GeoFileError) throw error;
    throw new GeoFileError(
      "This TopoJSON file is damaged: its shapes refer to lines that it does not hold.",
    );
  }
}

function isPosition(point: unknown): boolean {
  return Array.isArray(point) && point.length <= 4;
}

function areasOf(object: GeometryObject): MultiPolygon[] {
  const members =
    object.type === "GeometryCollection" ? object.geometries : [object];
  return members
    .map((member): MultiPolygon => ({
      type: "MultiPolygon",
      id: member.id,
      properties: member.properties,
      arcs: shapesIn(member).flatMap((shape) =>
        shape.type === "Polygon" ? [shape.arcs] : shape.arcs,
      ),
    }))
    .filter(({ arcs }) => arcs.length > 0);
}
