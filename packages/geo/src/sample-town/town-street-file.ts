import shapefile from "@mapbox/shp-write";
import { zipSync } from "fflate";

import { TOWN } from "./town-grid";
import { townStreets } from "./town-streets";

/** The town's streets as the Census Bureau would publish them: a zipped ADDRFEAT shapefile. */
export function townStreetFile(name = "sampleton"): Uint8Array {
  const streets = townStreets();
  const rows = streets.map(({ name, major, hundred }, at) => ({
    TLID: `${at + 1}`,
    FULLNAME: name,
    LFROMHN: `${hundred + 1}`,
    LTOHN: `${hundred + 99}`,
    RFROMHN: `${hundred}`,
    RTOHN: `${hundred + 98}`,
    ZIPL: TOWN.zip,
    ZIPR: TOWN.zip,
    ROAD_MTFCC: major ? "S1200" : "S1400",
  }));
  const files: Record<string, Uint8Array> = {};
  shapefile.write(
    rows,
    "POLYLINE",
    streets.map(({ line }) => [line]),
    (_error, parts) => {
      for (const ending of ["shp", "shx", "dbf"] as const)
        files[`${name}_addrfeat.${ending}`] = new Uint8Array(
          (parts[ending] as DataView).buffer,
        );
    },
  );
  return zipSync(files);
}
