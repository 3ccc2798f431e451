import { feature } from "topojson-client";
import type { Topology } from "topojson-specification";

import { GeoFileError } from "../files/geo-file-error";
import type { RawFeature } from "./to-boundaries";
import { hasArea } from "./to-boundaries";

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
    const sets = Object.values(topology.objects).map((object) => {
      const unpacked = feature(topology, object);
      const all = "features" in unpacked ? unpacked.features : [unpacked];
      return all.filter(hasArea);
    });
    return sets.sort((a, b) => b.length - a.length)[0] ?? [];
  } catch {
    throw new GeoFileError(
      "This TopoJSON file is damaged: its shapes refer to lines that it does not hold.",
    );
  }
}
