import type { Geometry } from "geojson";

import {
  approximateOutlines,
  pointsPerOutline,
} from "@field/geo/boundaries/approximate-outlines";
import { packShapes } from "@field/geo/boundaries/pack-shapes";
import type { LayerShapes } from "@field/validators/layers";

import type { AreaLayer, VoterIndex } from "../voter-index";
import { ordinalsOf, without } from "../voter-index";

/** Kept for as long as the index is, by the column that they were drawn from. */
const drawn = new WeakMap<object, { revision: string; shapes: LayerShapes }>();

/** Outlines drawn from the voters' own precinct or district values, or a point for each ZIP area. */
export function approximateShapes(
  index: VoterIndex,
  layer: AreaLayer,
): LayerShapes {
  const { revision } = layer.info;
  const kept = drawn.get(layer.column);
  if (kept?.revision === revision) return kept.shapes;

  const areas = layer.areas();
  const samples = samplePins(index, layer);
  const pins = areas.map(({ label }) => samples.get(label) ?? []);
  const geometries: (Geometry | null)[] =
    layer.info.kind === "zip"
      ? pins.map(([pin]) => ({ type: "Point", coordinates: pin! }))
      : approximateOutlines(pins);
  const shapes = { areas, topology: packShapes(geometries) };
  drawn.set(layer.column, { revision, shapes });
  return shapes;
}

/** An even sample of each area's pins. ZIP points count only in the ZIP layer. */
function samplePins(
  { voters }: VoterIndex,
  { column, info }: AreaLayer,
): Map<string, [number, number][]> {
  const pinned =
    info.kind === "zip"
      ? column.known()
      : without(column.known(), voters.zip.known());
  const sizes = column.tally(pinned);
  const wanted = pointsPerOutline(sizes.size);
  const samples = new Map(
    [...sizes.keys()].map((area) => [area, [] as [number, number][]]),
  );
  const seen = new Int32Array(column.values.length);
  for (const ordinal of ordinalsOf(pinned)) {
    const area = column.get(ordinal)!;
    if (
      seen[column.codes[ordinal]!]!++ % Math.ceil(sizes.get(area)! / wanted) !==
      0
    )
      continue;
    samples.get(area)!.push([voters.lng[ordinal]!, voters.lat[ordinal]!]);
  }
  return samples;
}
