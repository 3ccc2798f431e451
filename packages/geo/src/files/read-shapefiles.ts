// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- packages that import this file need the declaration too
/// <reference path="./libraries.d.ts" />
import type { Feature, Geometry } from "geojson";
import { parseDbf, parseShp } from "shpjs";

import { GeoFileError } from "./geo-file-error";
import { toLngLat } from "./to-lng-lat";

/** The features of each shapefile among a zip's files, by path, with polygons in longitude and latitude if it has a .prj. */
export function readShapefiles(
  files: Map<string, Uint8Array>,
): Map<string, Feature<Geometry | null>[]> {
  const read = new Map<string, Feature<Geometry | null>[]>();
  for (const [path, shp] of files) {
    if (!path.endsWith(".shp")) continue;
    const part = (ending: string) => files.get(path.slice(0, -3) + ending);
    const dbf = part("dbf");
    try {
      const shapes = parseShp(shp);
      toLngLat(shapes, new TextDecoder().decode(part("prj")));
      // The reader makes as many rows as the header claims, even billions.
      if (dbf && claimedRows(dbf) > shapes.length) throw new Error("Cut short");
      const rows = dbf ? parseDbf(dbf, part("cpg")) : [];
      const features = shapes.map((geometry, at) => ({
        type: "Feature" as const,
        geometry,
        properties: rows[at] ?? {},
      }));
      read.set(path, features);
    } catch {
      throw new GeoFileError(
        `The shapefile ${path} is damaged. Download it again and retry.`,
      );
    }
  }
  return read;
}

function claimedRows({ buffer, byteOffset, length }: Uint8Array): number {
  return new DataView(buffer, byteOffset, length).getUint32(4, true);
}
