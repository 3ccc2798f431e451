import type { Geometry } from "geojson";
import initSqlJs from "sql.js";
import type { Database, ParamsObject } from "sql.js";
import wkx from "wkx";

import { GeoFileError } from "../files/geo-file-error";
import { toLngLat } from "../files/to-lng-lat";
import type { RawFeature } from "./to-boundaries";

/** A shape is WKB after a header of eight bytes and an envelope, whose kind the header's flags give. */
const WKB_STARTS = [8, 40, 56, 56, 72];

/** The features of each table in a GeoPackage, by name, in longitude and latitude. */
export async function readGeoPackage(
  bytes: Uint8Array,
): Promise<Map<string, RawFeature[]>> {
  const database = new (await initSqlJs()).Database(bytes);
  try {
    const tables = rowsOf(
      database,
      "select table_name as name, column_name as shapeColumn, definition from gpkg_geometry_columns left join gpkg_spatial_ref_sys using (srs_id)",
    ) as Record<"name" | "shapeColumn" | "definition", string>[];
    return new Map(
      tables.map(({ name, shapeColumn, definition }) => {
        const features = rowsOf(
          database,
          `select * from "${name.replaceAll('"', '""')}"`,
        ).map(({ [shapeColumn]: shape, ...properties }) => ({
          geometry: shape instanceof Uint8Array ? readShape(shape) : null,
          properties,
        }));
        toLngLat(
          features.map(({ geometry }) => geometry),
          definition,
        );
        return [name, features];
      }),
    );
  } catch {
    throw new GeoFileError(
      "This GeoPackage is damaged, or has curved shapes. Download it again, or export it as GeoJSON.",
    );
  } finally {
    database.close();
  }
}

function rowsOf(database: Database, query: string): ParamsObject[] {
  const statement = database.prepare(query);
  const rows: ParamsObject[] = [];
  while (statement.step()) rows.push(statement.getAsObject());
  return rows;
}

function readShape(blob: Uint8Array): Geometry {
  const wkb = blob.subarray(WKB_STARTS[(blob[3]! >> 1) & 7]);
  return wkx.Geometry.parse(Buffer.from(wkb)).toGeoJSON() as Geometry;
}
