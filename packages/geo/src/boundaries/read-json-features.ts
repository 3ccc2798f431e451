import { arcgisToGeoJSON } from "@terraformer/arcgis";
import type { FeatureCollection } from "geojson";
import { feature } from "topojson-client";
import type {
  GeometryObject,
  MultiPolygon,
  Topology,
} from "topojson-specification";

import { GeoFileError } from "../files/geo-file-error";
import { toLngLat, wktOfCode } from "../files/to-lng-lat";
import type { RawFeature } from "./to-boundaries";
import { checkLimit, shapesIn } from "./to-boundaries";

interface MapJson {
  type?: unknown;
  features?: unknown;
  coordinates?: unknown;
  /** ArcGIS's mark on a reply that it cut off, which its GeoJSON may carry in `properties`. */
  exceededTransferLimit?: unknown;
  properties?: { exceededTransferLimit?: unknown } | null;
  spatialReference?: { wkid?: number; wkt?: string } | null;
}

/** The features of GeoJSON (a collection, a feature or a bare geometry), TopoJSON or Esri JSON. */
export async function readJsonFeatures(text: string): Promise<RawFeature[]> {
  let json: MapJson;
  try {
    json = JSON.parse(text) as MapJson;
  } catch {
    throw new GeoFileError(
      "This file is not valid JSON; it may have been cut short. Download it again and retry.",
    );
  }
  if (json.exceededTransferLimit ?? json.properties?.exceededTransferLimit) {
    throw new GeoFileError(
      "This file holds only part of its layer, because ArcGIS stopped at its limit for one request. Download the whole layer as a shapefile or GeoPackage instead.",
    );
  }
  if (json.type === "Topology") return topologyFeatures(json as Topology);
  if (json.type === "FeatureCollection" && Array.isArray(json.features)) {
    return json.features.filter(Boolean) as RawFeature[];
  }
  if (json.type === "Feature") return [json];
  if (json.coordinates ?? json.type === "GeometryCollection") {
    return [{ geometry: json as RawFeature["geometry"] }];
  }
  if (Array.isArray(json.features)) return esriFeatures(json);
  throw new GeoFileError(
    "This JSON file is not GeoJSON, TopoJSON or Esri JSON. Export it as GeoJSON and retry.",
  );
}

async function esriFeatures(json: MapJson): Promise<RawFeature[]> {
  const { wkid, wkt } = json.spatialReference ?? {};
  const system = wkid ? await wktOfCode(wkid) : wkt;
  try {
    const { features } = arcgisToGeoJSON({
      features: json.features,
    } as never) as unknown as FeatureCollection;
    toLngLat(
      features.map(({ geometry }) => geometry),
      system,
    );
    return features;
  } catch {
    throw new GeoFileError("A shape in this file has damaged coordinates.");
  }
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
