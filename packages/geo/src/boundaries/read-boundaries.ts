import { decodeBuffer } from "encoding-sniffer";
import { fileTypeFromBuffer } from "file-type";

import { GeoFileError } from "../files/geo-file-error";
import { readShapefiles } from "../files/read-shapefiles";
import { unzipWithin } from "../files/unzip-within";
import type { Boundary } from "./boundary";
import { BOUNDARY_LIMITS } from "./boundary";
import { readGeoPackage } from "./read-geopackage";
import { readJsonFeatures } from "./read-json-features";
import { readKmlFeatures } from "./read-kml-features";
import type { RawFeature } from "./to-boundaries";
import { hasArea, toBoundaries } from "./to-boundaries";

const FORMATS =
  "a zipped shapefile, GeoPackage, GeoJSON, Esri JSON, TopoJSON, KML or KMZ";
const WHOLE_FILES = /\.(gpkg|kml|geojson|topojson|json)$/;
/** Too few for the detector to start unpacking an archive, which is done here within limits. */
const SIGNATURE_BYTES = 16;

/** By the name of a zip's member or a GeoPackage's table. */
type FeatureSets = Map<string, RawFeature[]>;

/** Reads a boundary file, judging its format by its content. Throws a `GeoFileError` that names the cause. */
export async function readBoundaries(bytes: Uint8Array): Promise<Boundary[]> {
  const type = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES));
  const sets = await (type?.ext === "zip" ? readZip(bytes) : readFile(bytes));
  const withAreas = [...sets].filter(([, features]) => features.some(hasArea));
  if (withAreas.length > 1) {
    const names = withAreas.slice(0, 5).map(([name]) => name);
    throw new GeoFileError(
      `This file holds several sets of boundaries (${names.join(", ")}). Upload one at a time.`,
    );
  }
  return toBoundaries(withAreas[0]?.[1] ?? []);
}

async function readFile(bytes: Uint8Array, name = ""): Promise<FeatureSets> {
  const type = await fileTypeFromBuffer(bytes.subarray(0, SIGNATURE_BYTES));
  if (type?.ext === "shp") {
    throw new GeoFileError(
      "This is one part of a shapefile. Zip it together with its .dbf and .prj files, and upload the zip.",
    );
  }
  return type?.ext === "sqlite"
    ? readGeoPackage(bytes)
    : new Map([[name, await readText(bytes)]]);
}

async function readText(bytes: Uint8Array): Promise<RawFeature[]> {
  const text = decodeBuffer(Buffer.from(bytes), {
    defaultEncoding: "utf-8",
  }).trim();
  if (!text) throw new GeoFileError("This file is empty.");
  if (/^[{[]/.test(text)) return readJsonFeatures(text);
  if (/^<[\s\S]*?<(\w+:)?Placemark\b/.test(text)) return readKmlFeatures(text);
  throw new GeoFileError(`This is not a boundary file. Upload ${FORMATS}.`);
}

async function readZip(bytes: Uint8Array): Promise<FeatureSets> {
  const files = await unzipWithin(bytes, {
    maxBytes: BOUNDARY_LIMITS.unzippedBytes,
    wanted: /\.(shp|dbf|prj|cpg|gpkg|kml|geojson|topojson|json)$/,
  });
  const sets: FeatureSets = readShapefiles(files);
  if (sets.size === 0) {
    for (const [path, file] of files) {
      if (!WHOLE_FILES.test(path)) continue;
      for (const set of await readFile(file, path)) sets.set(...set);
    }
  }
  if (sets.size === 0) {
    throw new GeoFileError(
      "This zip holds no .shp, .gpkg, .geojson, .topojson or .kml file.",
    );
  }
  return sets;
}
