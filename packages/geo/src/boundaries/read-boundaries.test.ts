import shapefile from "@mapbox/shp-write";
import { strToU8, zipSync } from "fflate";
import initSqlJs from "sql.js";
import { expect, test } from "vitest";
import wkx from "wkx";

import { GeoFileError } from "../files/geo-file-error";
import { unzipWithin } from "../files/unzip-within";
import { metresBetween } from "../point";
import { readBoundaries } from "./read-boundaries";

const square = {
  type: "Polygon",
  coordinates: [
    [
      [-87, 30],
      [-86, 30],
      [-86, 31],
      [-87, 30],
    ],
  ],
};
const geoJson = (geometry: unknown = square) =>
  JSON.stringify({
    type: "FeatureCollection",
    features: [
      { type: "Feature", properties: { name: "Peña", n: 7 }, geometry },
    ],
  });
const KML = `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Placemark><name>Peña</name>
  <description><![CDATA[<table><tr><td>n</td><td>7</td></tr></table>]]></description>
  <Polygon><outerBoundaryIs><LinearRing><coordinates>-87,30,0 -86,30,0 -86,31,0</coordinates></LinearRing></outerBoundaryIs></Polygon>
  </Placemark></kml>`;
const TOPOJSON = JSON.stringify({
  type: "Topology",
  arcs: square.coordinates,
  objects: {
    areas: { type: "Polygon", arcs: [[0]], properties: { name: "Peña", n: 7 } },
  },
});
const zip = (files: Record<string, string>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, text]) => [name, strToU8(text)]),
    ),
  );
const esriJson = (wkid, ring) =>
  strToU8(
    JSON.stringify({
      spatialReference: { wkid },
      features: [
        { attributes: { name: "Peña", n: 7 }, geometry: { rings: [ring] } },
      ],
    }),
  );

const { Database } = await initSqlJs();
function geoPackage(...tables: string[]) {
  const database = new Database();
  const headerWithEnvelope = Buffer.from("GP\0\x03".padEnd(40, "\0"));
  const shape = Buffer.concat([
    headerWithEnvelope,
    wkx.Geometry.parseGeoJSON(square).toWkb(),
  ]);
  database.run(
    "create table gpkg_geometry_columns (table_name, column_name, srs_id); create table gpkg_spatial_ref_sys (srs_id, definition); insert into gpkg_spatial_ref_sys values (0, 'undefined')",
  );
  for (const table of tables) {
    database.run("insert into gpkg_geometry_columns values (?, 'geom', 0)", [
      table,
    ]);
    database.run(
      `create table ${table} as select ? as geom, 'Peña' as name, 7 as n`,
      [shape],
    );
  }
  return database.export();
}

test.each([
  ["GeoJSON", strToU8(geoJson())],
  ["GeoJSON with a byte order mark", strToU8(`\uFEFF${geoJson()}`)],
  ["GeoJSON in UTF-16", Buffer.from(`\uFEFF${geoJson()}`, "utf16le")],
  [
    "GeoJSON zipped on a Mac",
    zip({ "a/B.GEOJSON": geoJson(), "__MACOSX/a/._B.GEOJSON": "x" }),
  ],
  ["TopoJSON", strToU8(TOPOJSON)],
  ["GeoPackage", geoPackage("wards")],
  ["zipped GeoPackage", zipSync({ "wards.gpkg": geoPackage("wards") })],
  ["Esri JSON", esriJson(undefined, square.coordinates[0].toReversed())],
  ["KML", strToU8(KML)],
  ["KMZ", zip({ "doc.kml": KML })],
])("%s gives the same shape and fields", async (_, bytes) => {
  expect(await readBoundaries(bytes)).toEqual([
    {
      shape: { type: "MultiPolygon", coordinates: [square.coordinates] },
      fields: new Map([
        ["name", "Peña"],
        ["n", "7"],
      ]),
    },
  ]);
});

test.each([
  ["is empty", strToU8(" \n")],
  ["not a boundary file", strToU8("name,address\n")],
  ["not valid JSON", strToU8(geoJson().slice(0, 80))],
  ["not GeoJSON, TopoJSON or Esri JSON", strToU8('{"rings":[]}')],
  [
    "only part of its layer",
    strToU8(geoJson().replace("{", '{"exceededTransferLimit":true,')),
  ],
  [
    "only part of its layer",
    strToU8(
      geoJson().replace("{", '{"properties":{"exceededTransferLimit":true},'),
    ),
  ],
  ["GeoPackage is damaged", geoPackage("wards").subarray(0, 5000)],
  ["several sets of boundaries (wards, towns)", geoPackage("wards", "towns")],
  ["not valid XML", strToU8(KML.slice(0, -30))],
  ["TopoJSON file is damaged", strToU8(TOPOJSON.replace("[[0]]", "[[5]]"))],
  ["holds no areas", strToU8(geoJson({ type: "Point", coordinates: [0, 0] }))],
  [
    "damaged coordinates",
    strToU8(geoJson({ type: "Polygon", coordinates: [1, 2] })),
  ],
  ["not numbers", strToU8(geoJson().replace("-86", "null"))],
  ["not longitude and latitude", strToU8(geoJson().replace("-86", "1186000"))],
  ["one part of a shapefile", Uint8Array.of(0, 0, 39, 10, 0, 0)],
  ["zip is damaged", zip({ "a.geojson": geoJson() }).subarray(0, 60)],
  ["holds no .shp", zip({ "a.pdf": "x" })],
  ["a.shp is damaged", zip({ "a.shp": "x" })],
  ["several sets of boundaries", zip({ "a.kml": KML, "b.kml": KML })],
])("a bad file is refused with the cause: %s", async (cause, bytes) => {
  await expect(readBoundaries(bytes)).rejects.toThrow(GeoFileError);
  await expect(readBoundaries(bytes)).rejects.toThrow(cause);
});

test("a zip that unpacks past the limit is refused", async () => {
  const bytes = zip({ "a.json": " ".repeat(2e6) });
  await expect(
    unzipWithin(bytes, { maxBytes: 1e6, wanted: /json/ }),
  ).rejects.toThrow("more than 1 MB");
});

const triangleAt = (x, y, side) => [
  [x, y],
  [x, y + side],
  [x + side, y],
  [x, y],
];

function nad27Shapefile(ring) {
  const parts = {
    "a.prj": strToU8(
      'GEOGCS["GCS_North_American_1927",DATUM["D_North_American_1927",SPHEROID["Clarke_1866",6378206.4,294.9786982]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]]',
    ),
  };
  shapefile.write([{}], "POLYGON", [[ring]], (_, { shp }) => {
    parts["a.shp"] = new Uint8Array(shp.buffer);
  });
  return zipSync(parts);
}

// Around San Francisco Bay, a NAD27 position is corrected by 0.26" southward and 3.90" westward.
const ON_THE_BAY = { lng: -122.4 - 3.9 / 3600, lat: 37.8 - 0.26 / 3600 };

test.each([
  [
    "A shapefile in NAD27",
    nad27Shapefile(triangleAt(-122.4, 37.8, 0.01)),
    ON_THE_BAY,
  ],
  [
    "Esri JSON in NAD27",
    esriJson(4267, triangleAt(-122.4, 37.8, 0.01)),
    ON_THE_BAY,
  ],
  [
    "Esri JSON in Web Mercator",
    esriJson(102100, triangleAt(-10018754.17, 3503549.84, 900)),
    { lng: -90, lat: 30 },
  ],
  [
    "Esri JSON in state plane feet",
    esriJson(102660, triangleAt(1968500, 0, 900)),
    { lng: -84.5, lat: 29 },
  ],
])("%s is right to 10 m", async (_, bytes, corner) => {
  const [{ shape }] = await readBoundaries(bytes);
  const [lng, lat] = shape.coordinates[0][0][0];
  expect(metresBetween({ lng, lat }, corner)).toBeLessThan(10);
});
