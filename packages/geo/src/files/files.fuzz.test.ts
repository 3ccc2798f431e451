import shapefile from "@mapbox/shp-write";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { topology } from "topojson-server";
import { expect, test } from "vitest";

import { damagedBytes, damagedJson, runs } from "@field/rules/testing/fuzz";

import { labelFields } from "../boundaries/label-fields";
import { packShapes } from "../boundaries/pack-shapes";
import { readBoundaries } from "../boundaries/read-boundaries";
import { refuseTangle } from "../boundaries/refuse-tangle";
import { readStreetFile } from "../streets/read-street-file";
import { GeoFileError } from "./geo-file-error";

const RING = [
  [-87.05, 30.6],
  [-87.05, 30.7],
  [-87, 30.7],
  [-87.05, 30.6],
];
const TRIANGLE = { type: "Polygon", coordinates: [RING] };
const collection = (properties, ...geometries) => ({
  type: "FeatureCollection",
  features: geometries.map((geometry) => ({
    type: "Feature",
    properties,
    geometry,
  })),
});
const AREAS = collection(
  { name: "North", n: 7 },
  TRIANGLE,
  { type: "MultiPolygon", coordinates: [[RING]] },
  { type: "GeometryCollection", geometries: [TRIANGLE] },
);
const KML = strToU8(
  `<kml><Placemark><name>North</name><description><![CDATA[<td>n</td><td>7</td>]]></description><Polygon><outerBoundaryIs><LinearRing><coordinates>${RING.join(" ")}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`,
);

/** A sound zip around a shapefile with one damaged part. */
function damagedShapefile(row, type, points) {
  const parts = {};
  shapefile.write([row, row, row], type, Array(3).fill([points]), (_, made) => {
    for (const ending of ["shp", "dbf"])
      parts[`a.${ending}`] = new Uint8Array(made[ending].buffer);
    parts["a.prj"] = strToU8(made.prj);
  });
  return fc.oneof(
    ...Object.keys(parts).map((name) =>
      damagedBytes(parts[name]).map((bytes) =>
        zipSync({ ...parts, [name]: bytes }, { level: 0 }),
      ),
    ),
  );
}

async function expectReadOrRefused(files, check) {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(files, async (file) => {
      try {
        await check(file);
        outcomes.add("read");
      } catch (error) {
        if (!(error instanceof GeoFileError)) throw error;
        outcomes.add("refused");
      }
    }),
    runs(400),
  );
  expect(outcomes).toEqual(new Set(["read", "refused"]));
}

const isPlace = ([lng, lat]) => Math.abs(lng) <= 200 && Math.abs(lat) <= 90;

test.each([
  ["GeoJSON", damagedJson(AREAS).map(strToU8)],
  ["TopoJSON", damagedJson(topology({ AREAS }, 1e4)).map(strToU8)],
  [
    "Esri JSON",
    damagedJson({
      spatialReference: { wkid: 4267 },
      features: [
        { attributes: { name: "North" }, geometry: { rings: [RING] } },
      ],
    }).map(strToU8),
  ],
  ["KML", damagedBytes(KML)],
  ["KMZ", damagedBytes(zipSync({ "doc.kml": KML }, { mtime: "2026-01-01" }))],
  ["shapefile", damagedShapefile({ name: "North" }, "POLYGON", RING)],
])(
  "a damaged %s gives shapes that can be drawn, or says what is wrong",
  async (_, files) => {
    await expectReadOrRefused(files, async (file) => {
      const boundaries = await readBoundaries(file);
      const shapes = boundaries.map(({ shape }) => shape);
      expect(
        shapes.flatMap(({ coordinates }) => coordinates.flat(2)).every(isPlace),
      ).toBe(true);
      refuseTangle(shapes);
      expect(packShapes(shapes).objects.areas.geometries).toHaveLength(
        shapes.length,
      );
      expect(JSON.stringify(labelFields(boundaries))).not.toContain("\\u0000");
    });
  },
);

test("a damaged street file gives streets that can be stored, or says what is wrong", async () => {
  const street = { FULLNAME: "Oak St", LFROMHN: "1", LTOHN: "99" };
  await expectReadOrRefused(
    damagedShapefile(street, "POLYLINE", RING.slice(0, 2)),
    async (file) => {
      const { edges } = await readStreetFile(file);
      for (const edge of edges) {
        expect(edge.line.length).toBeGreaterThan(1);
        expect(edge.line.every(isPlace)).toBe(true);
      }
      expect(JSON.stringify(edges)).not.toContain("\\u0000");
    },
  );
});
