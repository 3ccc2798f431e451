import { fileTypeFromBuffer } from "file-type";
import type { Feature, Geometry } from "geojson";

import type { County } from "@field/validators/voters/streets";

import { countyAt, countyByFips } from "../counties";
import { GeoFileError } from "../files/geo-file-error";
import { readShapefiles } from "../files/read-shapefiles";
import { unzipWithin } from "../files/unzip-within";
import { couldBeInUs } from "../point";
import type { HouseRange, StreetEdge } from "./street-edge";

/** Los Angeles, the largest county, is well under this. */
const MAX_UNZIPPED_BYTES = 500e6;

export interface FileEdge extends StreetEdge {
  /** The same for each name and range of one block. */
  blockId: string;
  /** A primary or secondary road. */
  major: boolean;
}

const NOT_IN_A_COUNTY = "These streets are not in any US county.";
const NOT_STREETS =
  "This is not a Census address range file. Its name should look like tl_2024_12113_addrfeat.zip.";

/** Reads one county's zipped Census ADDRFEAT shapefile. */
export async function readStreetFile(zip: Uint8Array): Promise<{
  county: County;
  edges: FileEdge[];
}> {
  const type = await fileTypeFromBuffer(zip.subarray(0, 4));
  if (type?.ext !== "zip") throw new GeoFileError(NOT_STREETS);
  // Census coordinates are already longitude and latitude, so the .prj is not needed.
  const shapefiles = readShapefiles(
    await unzipWithin(zip, {
      maxBytes: MAX_UNZIPPED_BYTES,
      wanted: /\.(shp|dbf|cpg)$/,
    }),
  );
  if (shapefiles.size > 1)
    throw new GeoFileError(
      "This zip holds several shapefiles. Add one county's streets at a time.",
    );
  const [name = "", features = []] = [...shapefiles][0] ?? [];
  const edges = features.flatMap((feature, at) => toEdge(feature, at) ?? []);
  const middle = edges[edges.length >> 1]?.line[0];
  if (!middle) throw new GeoFileError(NOT_STREETS);
  const point = { lng: middle[0], lat: middle[1] };
  const county =
    couldBeInUs(point) &&
    (countyByFips(/_(\d{5})_addrfeat/.exec(name)?.[1] ?? "") ??
      countyAt(point));
  if (!county) throw new GeoFileError(NOT_IN_A_COUNTY);
  return { county, edges };
}

function toEdge(
  { properties, geometry: shape }: Feature<Geometry | null>,
  position: number,
): FileEdge | null {
  if (shape?.type !== "LineString" && shape?.type !== "MultiLineString")
    return null;
  const text = (key: string): string =>
    String(properties?.[key] ?? "")
      .replaceAll("\0", "")
      .trim();
  const range = (side: "L" | "R"): HouseRange | null => {
    const [from, to] = [text(`${side}FROMHN`), text(`${side}TOHN`)];
    return from && to ? { from, to, zip: text(`ZIP${side}`) } : null;
  };
  const [left, right] = [range("L"), range("R")];
  if (!text("FULLNAME") || !(left ?? right)) return null;
  const points =
    shape.type === "LineString" ? shape.coordinates : shape.coordinates.flat();
  if (points.length < 2) return null;
  if (
    !points.every(([lng, lat]) => Math.abs(lng!) <= 180 && Math.abs(lat!) <= 90)
  )
    throw new GeoFileError(NOT_IN_A_COUNTY);
  return {
    name: text("FULLNAME"),
    line: points.map(([lng, lat]) => [sixPlaces(lng!), sixPlaces(lat!)]),
    left,
    right,
    blockId: text("TLID") || `${position}`,
    major: ["S1100", "S1200"].includes(text("ROAD_MTFCC")),
  };
}

const sixPlaces = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
