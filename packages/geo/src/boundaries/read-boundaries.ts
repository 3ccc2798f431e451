import { decodeBuffer } from "encoding-sniffer";

import { GeoFileError } from "../files/geo-file-error";
import { readShapefiles } from "../files/read-shapefiles";
import { isZip, unzipWithin } from "../files/unzip-within";
import type { Boundary } from "./boundary";
import { BOUNDARY_LIMITS } from "./boundary";
import { readJsonFeatures } from "./read-json-features";
import { readKmlFeatures } from "./read-kml-features";
import type { RawFeature } from "./to-boundaries";
import { hasArea, toBoundaries } from "./to-boundaries";

const FORMATS = "a zipped shapefile, GeoJSON, TopoJSON, KML or KMZ";
const TEXT_FORMATS = /\.(kml|geojson|topojson|json)$/;
const SHP_FILE_CODE = "0,0,39,10";

/** Reads a boundary file, judging its format by its content. Throws a `GeoFileError` that names the cause. */
export function readBoundaries(bytes: Uint8Array): Boundary[] {
  return toBoundaries(isZip(bytes) ? readZip(bytes) : readText(bytes));
}

function readText(bytes: Uint8Array): RawFeature[] {
  if (bytes.subarray(0, 4).join() === SHP_FILE_CODE) {
    throw new GeoFileError(
      "This is one part of a shapefile. Zip it together with its .dbf and .prj files, and upload the zip.",
    );
  }
  const text = decodeBuffer(Buffer.from(bytes), {
    defaultEncoding: "utf-8",
  }).trim();
  if (!text) throw new GeoFileError("This file is empty.");
  if (/^[{[]/.test(text)) return readJsonFeatures(text);
  if (/^<[\s\S]*?<(\w+:)?Placemark\b/.test(text)) return readKmlFeatures(text);
  throw new GeoFileError(`This is not a boundary file. Upload ${FORMATS}.`);
}

function readZip(bytes: Uint8Array): RawFeature[] {
  const files = unzipWithin(bytes, {
    maxBytes: BOUNDARY_LIMITS.unzippedBytes,
    wanted: /\.(shp|dbf|prj|cpg|kml|geojson|topojson|json)$/,
  });
  const sets = new Map<string, RawFeature[]>(readShapefiles(files));
  if (sets.size === 0) {
    for (const [path, file] of files) {
      if (TEXT_FORMATS.test(path)) sets.set(path, readText(file));
    }
  }
  if (sets.size === 0) {
    throw new GeoFileError(
      "This zip holds no .shp, .geojson, .topojson or .kml file.",
    );
  }
  const withAreas = [...sets].filter(([, features]) => features.some(hasArea));
  if (withAreas.length > 1) {
    const paths = withAreas.slice(0, 5).map(([path]) => path);
    throw new GeoFileError(
      `This zip holds several sets of boundaries (${paths.join(", ")}). Upload one at a time.`,
    );
  }
  return withAreas[0]?.[1] ?? [];
}
