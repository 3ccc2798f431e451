import { minBy } from "es-toolkit";
import type {
  Feature,
  FeatureCollection,
  MultiPolygon,
  Polygon,
} from "geojson";
import { merge } from "topojson-client";
import { topology } from "topojson-server";
import type { Polygon as TopoPolygon } from "topojson-specification";

import { sideBetween, townBlocks } from "./town-grid";
import type { Block, LngLat } from "./town-grid";

/** Each ward's polling places, on the grid. A block votes at the nearest. */
// prettier-ignore
const WARDS: LngLat[][] = [
  [[5, 14], [8, 18], [12, 19], [9, 13], [12, 15]],
  [[16, 18], [20, 16], [15, 13], [22, 12], [18, 12]],
  [[3, 9], [7, 9], [6, 5], [11, 10], [10, 6]],
  [[15, 9], [19, 7], [13, 3], [15, 5], [22, 7]],
];

const POLLING_PLACES = WARDS.flatMap((places, ward) =>
  places.map(([x, y], at) => ({
    x,
    y,
    district: `Ward ${ward + 1}`,
    precinct: `${ward + 1}0${at + 1}`,
  })),
);

export function areasOf({ column, row }: Block): {
  precinct: string;
  district: string;
} {
  const distance = ({ x, y }: { x: number; y: number }): number =>
    Math.hypot(x - column - 0.37, y - row - 0.61);
  const { precinct, district } = minBy(POLLING_PLACES, distance)!;
  return { precinct, district };
}

function outline({ column: x, row: y }: Block): Polygon {
  const corners: LngLat[] = [
    [x, y],
    [x + 1, y],
    [x + 1, y + 1],
    [x, y + 1],
  ];
  const ring = corners.flatMap((corner, at) =>
    sideBetween(corner, corners[(at + 1) % 4]!).slice(0, -1),
  );
  return { type: "Polygon", coordinates: [[...ring, ring[0]!]] };
}

/** The town's precincts or wards, each the union of its blocks, labelled in `name`. */
export function townBoundaries(
  kind: "precinct" | "district",
): FeatureCollection<MultiPolygon, { name: string }> {
  const blocks = townBlocks();
  const town = topology(Object.fromEntries(blocks.map(outline).entries()));
  const shapes = Object.values(town.objects) as TopoPolygon[];
  const names = blocks.map((block) => areasOf(block)[kind]);
  return {
    type: "FeatureCollection",
    features: [...new Set(names)]
      .sort()
      .map((name): Feature<MultiPolygon, { name: string }> => ({
        type: "Feature",
        properties: { name },
        geometry: merge(
          town,
          shapes.filter((_, at) => names[at] === name),
        ),
      })),
  };
}
