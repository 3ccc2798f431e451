declare module "shpjs" {
  import type { GeoJsonProperties, Geometry } from "geojson";

  export function parseShp(shp: Uint8Array): (Geometry | null)[];
  export function parseDbf(
    dbf: Uint8Array,
    cpg?: Uint8Array,
  ): GeoJsonProperties[];
}

declare module "@esri/proj-codes" {
  export function lookup(code: number): { wkt: string } | undefined;
}
