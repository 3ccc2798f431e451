import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";

import { GeoFileError } from "../files/geo-file-error";
import { unzipWithin } from "../files/unzip-within";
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

test.each([
  ["GeoJSON", strToU8(geoJson())],
  ["GeoJSON with a byte order mark", strToU8(`\uFEFF${geoJson()}`)],
  ["GeoJSON in UTF-16", Buffer.from(`\uFEFF${geoJson()}`, "utf16le")],
  [
    "GeoJSON zipped on a Mac",
    zip({ "a/B.GEOJSON": geoJson(), "__MACOSX/a/._B.GEOJSON": "x" }),
  ],
  ["TopoJSON", strToU8(TOPOJSON)],
  ["KML", strToU8(KML)],
  ["KMZ", zip({ "doc.kml": KML })],
])("%s gives the same shape and fields", (_, bytes) => {
  expect(readBoundaries(bytes)).toEqual([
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
  ["neither GeoJSON nor TopoJSON", strToU8('{"rings":[]}')],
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
])("a bad file is refused with the cause: %s", (cause, bytes) => {
  expect(() => readBoundaries(bytes)).toThrow(GeoFileError);
  expect(() => readBoundaries(bytes)).toThrow(cause);
});

test("a zip that unpacks past the limit is refused", () => {
  const bytes = zip({ "a.json": " ".repeat(2e6) });
  expect(() => unzipWithin(bytes, { maxBytes: 1e6, wanted: /json/ })).toThrow(
    "more than 1 MB",
  );
});
